import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const blueGreen = { ...createMetallicMaterial('#2cc0c8', '#1880c4', '#1c3090'), roughness: 0.12, gloss: 0.55 };
const seaGreen = { ...createMetallicMaterial('#40cca8', '#1898b4', '#184090'), roughness: 0.12, gloss: 0.55 };
const blueBlack = { ...createGlossyMaterial('#1e2838', '#090c14'), gloss: 1.3 };
const orangeFemur = {
  finish: {
    material: createGlossyMaterial('#f49428', '#a84810'),
    markings: [[maskMargin(28, { feather: 6 }), blueBlack]] as const,
  },
};

/** Blue stag: a tiny, flat, pitted blue-green oblong with very short nipper mandibles and orange femora. */
// prettier-ignore
export const platycerusDelicatulus: Species = {
  speciesId: 'platycerus-delicatulus',
  frameCoverage: 0.86,
  elytra: {
    outline: [[0, -14], [90, -12], [150, -2], [168, 50], [170, 200], [168, 350], [138, 470], [74, 536], [0, 554]],
    height: 96,
    squareness: 2.25,
    rim: 6,
    bumps: [[128, 40, 28, 40, 10]],
    material: blueGreen,
    markings: [[maskMidline(10, { feather: 30 }), seaGreen]],
    relief: [carveSuture(), carveStriae({ count: 10, depth: 0.7, width: 0.6, pitSpacing: 13 }), carvePunctures(8, 0.3)],
  },
  scutellum: { halfWidth: 26, y: -4, length: 38, material: seaGreen },
  pronotum: {
    outline: [
      [0, -190], [56, -190], [104, -204, 'corner'], [148, -160], [168, -96], [154, -44], [128, -24], [126, -8, 'corner'],
      [64, -6], [0, -2],
    ],
    height: 82,
    squareness: 2.1,
    rim: 6,
    material: seaGreen,
    markings: [[maskGradient('x', 40, 140), blueGreen]],
    relief: [carvePunctures(10, 0.6)],
  },
  head: {
    outline: [[0, -306], [36, -314], [84, -324, 'corner'], [106, -290], [106, -240], [94, -196], [56, -170], [0, -164]],
    height: 60,
    squareness: 2.3,
    rim: 3,
    bumps: [[0, -292, 44, 34, -14]],
    material: blueGreen,
    relief: [carvePunctures(10, 0.7)],
  },
  mandibles: {
    outline: [
      [34, -294, 'corner'], [88, -294, 'corner'], [98, -350], [76, -406], [14, -446, 'corner'], [38, -406, 'corner'],
      [18, -394, 'corner'], [44, -382, 'corner'], [24, -366, 'corner'], [48, -354], [40, -326],
    ],
    height: 26,
    squareness: 1.9,
    elevation: 4,
    material: blueBlack,
  },
  eye: { position: [99, -268, 24, 20] },
  antenna: {
    kind: 'lamellate',
    path: [[92, -304, -6], [190, -340, 0], [214, -392, 0], [210, -452, 0]],
    radius: 9,
    material: blueBlack,
  },
  legs: {
    front: [[64, -90, -32], [250, -120, -18], [318, -252, -32], [384, -356, -56]],
    middle: [[70, 60, -36], [274, 84, -20], [342, 214, -36], [428, 304, -56]],
    hind: [[70, 190, -36], [262, 306, -22], [290, 468, -36], [346, 588, -56]],
    radius: 26,
    toothCounts: [5, 0, 0],
    tarsus: 'slender',
    shapes: { front: { femur: orangeFemur }, middle: { femur: orangeFemur }, hind: { femur: orangeFemur } },
    material: blueBlack,
  },
  fringeColor: '#d8d0a0',
};
