import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline, maskMottling, maskPatch } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const powder = { ...createMatteMaterial('#e8dfdc', '#948490'), roughness: 0.32, gloss: 0.8 };
const dusk = createMatteMaterial('#c4b0b0', '#85707a');
const bare = { ...createGlossyMaterial('#35201f', '#170c0e'), roughness: 0.16 };
const redBrown = createGlossyMaterial('#a83e1c', '#40120a');

/** Antlered flower beetle (male): two upcurved antlers, a powdered body with two dark stripes and raised forelegs. */
// prettier-ignore
export const dicronocephalusAdamsi: Species = {
  speciesId: 'dicronocephalus-adamsi',
  view: { azimuth: 180, elevation: 76 },
  elytra: {
    outline: [[0, -30], [100, -26], [172, -8], [200, 44], [194, 130], [184, 240], [150, 334], [84, 386], [0, 396]],
    height: 120,
    squareness: 2.25,
    rim: 4,
    bumps: [[158, 46, 32, 44, 16], [100, 306, 32, 34, 12]],
    material: powder,
    markings: [
      [maskMottling(60, 0.45), dusk],
      [maskPatch([[140, 18], [176, 16], [184, 60], [164, 112, 'corner'], [146, 66]], { irregularity: 3, feather: 2 }), bare],
      [maskPatch([[118, 270, 'corner'], [120, 310], [88, 346, 'corner'], [98, 308]], { irregularity: 3, feather: 2 }), bare],
      [maskMidline(2, { feather: 3 }), bare],
      [maskMargin(3, { feather: 4 }), bare],
    ],
    relief: [carveSuture(), carveStriae({ count: 2, depth: -2.2, width: 0.7 }), carvePunctures(6, 0.25)],
  },
  scutellum: { halfWidth: 42, y: 10, length: 84, material: dusk },
  pronotum: {
    outline: [[0, -240], [66, -236], [132, -196], [172, -116], [160, -36], [116, 12], [0, 28]],
    height: 124,
    elevation: 12,
    rim: 4,
    material: powder,
    markings: [
      [maskMottling(50, 0.3), dusk],
      [maskPatch([[20, -226], [42, -222], [68, -150], [72, -84], [52, -36, 'corner'], [36, -90], [28, -160]], { irregularity: 2, feather: 1.5 }), bare],
      [maskMargin(3, { feather: 4 }), bare],
    ],
    relief: [carvePunctures(6, 0.25)],
  },
  head: {
    outline: [[0, -338], [34, -340], [62, -322], [70, -270], [56, -210], [0, -200]],
    height: 48,
    elevation: 6,
    bumps: [[0, -320, 26, 34, -14]],
    horns: [
      { path: [[40, -300, 22, 25], [82, -366, 32, 21], [112, -440, 62, 19], [106, -506, 112, 15], [62, -548, 170, 5]] },
      { path: [[106, -424, 54, 16], [142, -452, 84, 12], [162, -484, 124, 4]] },
      { path: [[110, -488, 98, 13], [130, -526, 134, 9], [130, -556, 168, 4]] },
    ],
    fillet: 14,
    material: redBrown,
    markings: [[maskGradient('y', -330, -280), bare], [maskPatch([[0, -296], [26, -300], [34, -250], [0, -226]], { feather: 6, irregularity: 3 }), powder]],
    relief: [carvePunctures(7, 0.15)],
  },
  eye: { position: [62, -278, 26, 21] },
  antenna: {
    kind: 'lamellate',
    path: [[56, -304, -4], [102, -304, 0], [134, -318, 4], [164, -346, 6]],
    radius: 8,
    material: redBrown,
  },
  legs: {
    front: [[80, -110, -30], [262, -170, 0], [384, -350, 80], [400, -590, 170]],
    middle: [[90, 50, -36], [284, 44, -14], [372, 156, -40], [496, 236, -70]],
    hind: [[90, 190, -36], [264, 268, -16], [290, 412, -40], [372, 540, -70]],
    radius: 25,
    toothCounts: [2, 1, 1],
    tarsus: 'slender',
    shapes: { front: { tarsusRadius: 33, tarsusFinish: { material: redBrown } } },
    material: createGlossyMaterial('#74301c', '#240c0a'),
    relief: [carvePunctures(8, 0.2)],
  },
};
