import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const amber = { ...createGlossyMaterial('#eca030', '#a04c10'), roughness: 0.13 };
const orange = { ...createSatinMaterial('#dc7c20', '#80340c'), roughness: 0.19 };
const darkBrown = createGlossyMaterial('#341a12', '#120806');

/** Two-spot stag: slim and amber, with a black dot on each side of the pronotum and two tubercles on the forehead. */
// prettier-ignore
export const prosopocoilusAstacoides: Species = {
  speciesId: 'prosopocoilus-astacoides',
  elytra: {
    outline: [[0, -12], [66, -10], [114, 0], [130, 52], [131, 180], [114, 306], [68, 396], [0, 430]],
    height: 98,
    rim: 4,
    bumps: [[96, 36, 24, 34, 8]],
    material: amber,
    markings: [[maskMidline(5, { feather: 2.5 }), darkBrown], [maskMargin(4, { feather: 2.5 }), darkBrown]],
    relief: [carveSuture(3), carvePunctures(5, 0.06)],
  },
  scutellum: { halfWidth: 20, y: -4, length: 32, material: darkBrown },
  pronotum: {
    outline: [[0, -138], [60, -136], [116, -146, 'corner'], [132, -106], [138, -52, 'corner'], [108, -8, 'corner'], [54, -6], [0, -2]],
    height: 76,
    squareness: 2.25,
    rim: 4,
    material: orange,
    markings: [[maskSpots([[96, -60, 21]], { feather: 2 }), { ...darkBrown, gloss: 0.15 }], [maskMargin(4, { feather: 2.5 }), darkBrown]],
    relief: [carvePunctures(4.5, -0.1)],
  },
  head: {
    outline: [
      [0, -282, 'corner'], [22, -266], [56, -272], [106, -284, 'corner'], [126, -252], [124, -216], [128, -190], [108, -146],
      [60, -122], [0, -118],
    ],
    height: 66,
    squareness: 2.3,
    rim: 3,
    bumps: [[0, -258, 56, 26, -16]],
    horns: [{ path: [[24, -208, 42, 24], [28, -238, 60, 14], [30, -252, 66, 8]] }],
    fillet: 16,
    material: { ...createSatinMaterial('#c8621a', '#70280a'), roughness: 0.19 },
    markings: [[maskMargin(3, { feather: 3 }), darkBrown]],
    relief: [carvePunctures(4.5, -0.12)],
  },
  mandibles: {
    outline: [
      [58, -254, 'corner'], [110, -254, 'corner'], [130, -330], [138, -430], [126, -540], [94, -634], [38, -706, 'corner'],
      [64, -650, 'corner'], [42, -644, 'corner'], [76, -620, 'corner'], [54, -606, 'corner'], [88, -586, 'corner'],
      [54, -562, 'corner'], [98, -544, 'corner'], [102, -520, 'corner'], [84, -508, 'corner'], [104, -494, 'corner'], [102, -430],
      [92, -382, 'corner'], [42, -366, 'corner'], [74, -334], [70, -296],
    ],
    height: 26,
    squareness: 1.9,
    elevation: 6,
    material: createGlossyMaterial('#cc6418', '#66240a'),
    markings: [[maskGradient('y', -570, -730), darkBrown], [maskMargin(3, { feather: 4 }), darkBrown]],
  },
  eye: { position: [116, -236, 26, 17] },
  antenna: {
    kind: 'lamellate',
    path: [[112, -266, -6], [194, -334, 0], [208, -384, 0], [206, -438, 0]],
    radius: 7,
    material: darkBrown,
  },
  legs: {
    front: [[56, -70, -34], [200, -106, -20], [280, -240, -34], [310, -372, -60]],
    middle: [[56, 46, -38], [204, 84, -22], [246, 220, -38], [326, 316, -60]],
    hind: [[56, 146, -38], [168, 268, -24], [178, 420, -38], [222, 540, -60]],
    radius: 20,
    toothCounts: [4, 1, 0],
    tarsus: 'slender',
    shapes: {
      front: { tarsusFinish: { material: darkBrown } },
      middle: { tarsusFinish: { material: darkBrown } },
      hind: { tarsusFinish: { material: darkBrown } },
    },
    material: createGlossyMaterial('#d4741e', '#6c2c0c'),
    markings: [[maskMargin(18, { feather: 8 }), darkBrown]],
  },
  fringeColor: '#f0c870',
};
