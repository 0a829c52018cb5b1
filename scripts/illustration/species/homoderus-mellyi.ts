import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask } from '../surface/finish';
import { maskGradient, maskMargin, maskMidline, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const ochre = { ...createSatinMaterial('#eca428', '#944c10'), roughness: 0.18, gloss: 0.7 };
const straw = { ...createGlossyMaterial('#f0b840', '#985818'), roughness: 0.14 };
const brownBlack = { ...createGlossyMaterial('#30201a', '#100a08'), gloss: 0.35 };

/** Opaque along the upper edge of the crest, which dips at the midline. */
const maskCrestEdge: Mask = ({ x, z }) => smoothstep(152, 166, z - 22 * smoothstep(0, 120, Math.abs(x)));

/** Mask stag: an oversized ochre head with an upright shield, short curved mandibles, black spots and a dark suture. */
// prettier-ignore
export const homoderusMellyi: Species = {
  speciesId: 'homoderus-mellyi',
  view: { azimuth: 180, elevation: 76, roll: 14 },
  frameCoverage: 0.96,
  elytra: {
    outline: [[0, -24], [84, -18], [144, 2], [162, 64], [162, 190], [138, 310], [82, 392], [0, 422]],
    height: 112,
    depth: 34,
    rim: 5,
    bumps: [[120, 40, 28, 36, 9]],
    material: straw,
    markings: [[maskMidline(10, { feather: 4 }), brownBlack], [maskMargin(6, { feather: 3 }), brownBlack], [maskSpots([[128, 36, 20]], { feather: 4 }), brownBlack]],
    relief: [carveSuture(), carvePunctures(5, 0.08)],
  },
  scutellum: { halfWidth: 26, y: 0, length: 40, material: { ...brownBlack, gloss: 0.2 } },
  pronotum: {
    outline: [[0, -160], [80, -158], [158, -166, 'corner'], [176, -116], [172, -62, 'corner'], [134, -6, 'corner'], [66, 0], [0, 6]],
    height: 100,
    depth: 44,
    squareness: 2.25,
    rim: 5,
    material: ochre,
    markings: [[maskSpots([[48, -74, 24], [132, -86, 20]], { feather: 2, irregularity: 2 }), brownBlack], [maskMargin(6, { feather: 2 }), brownBlack]],
    relief: [carvePunctures(5, 0.12)],
  },
  head: {
    outline: [[0, -404], [80, -406], [176, -412, 'corner'], [218, -354], [230, -276], [206, -196], [128, -150], [0, -134]],
    height: 92,
    depth: 44,
    squareness: 2.3,
    rim: 4,
    plates: [
      {
        outline: [[0, -152], [56, -160], [116, -180], [164, -176], [176, -130], [146, -60], [136, 10], [0, 20]],
        height: 20,
        depth: 34,
        elevation: [[-180, -14], [-90, 8], [20, 0]],
        origin: [0, -286, 52],
        pitch: 62,
      },
    ],
    fillet: 30,
    material: ochre,
    markings: [
      [maskCrestEdge, brownBlack],
      [maskSpots([[62, -214, 25], [176, -246, 22]], { feather: 2, irregularity: 2 }), brownBlack],
      [maskMargin(6, { feather: 3 }), brownBlack],
    ],
    relief: [carvePunctures(5, 0.14)],
  },
  mandibles: {
    outline: [
      [96, -376, 'corner'], [182, -376, 'corner'], [214, -460], [200, -550], [138, -620], [36, -652, 'corner'],
      [68, -614, 'corner'], [32, -598, 'corner'], [82, -582, 'corner'], [60, -554, 'corner'], [114, -550], [134, -508],
      [126, -480, 'corner'], [78, -470, 'corner'], [108, -432],
    ],
    height: 36,
    depth: 26,
    squareness: 1.9,
    material: createGlossyMaterial('#d88424', '#70300e'),
    markings: [[maskGradient('y', -510, -620), brownBlack], [maskMargin(4, { feather: 5 }), brownBlack]],
  },
  eye: { position: [208, -346, 30, 25] },
  antenna: {
    kind: 'lamellate',
    path: [[190, -392, -10], [284, -424, 0], [312, -468, 0], [318, -522, 0]],
    radius: 9,
    material: brownBlack,
  },
  legs: {
    front: [[70, -84, -36], [256, -84, -20], [350, -180, -50], [410, -286, -76]],
    middle: [[70, 50, -40], [250, 60, -20], [326, 156, -50], [410, 226, -76]],
    hind: [[70, 160, -40], [228, 250, -20], [250, 380, -50], [290, 480, -76]],
    radius: 27,
    toothCounts: [4, 1, 0],
    tarsus: 'slender',
    shapes: {
      front: { tarsusFinish: { material: brownBlack } },
      middle: { tarsusFinish: { material: brownBlack } },
      hind: { tarsusFinish: { material: brownBlack } },
    },
    material: createGlossyMaterial('#cc8028', '#602c10'),
    markings: [[maskMargin(22, { feather: 10 }), brownBlack]],
  },
  fringeColor: '#e8c070',
};
