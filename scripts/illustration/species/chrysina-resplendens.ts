import type { Species } from '../anatomy/types';
import { maskMargin } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carveStriae, carveSuture, carveWrinkles } from '../surface/relief';

const gold = { ...createMetallicMaterial('#ffdc5c', '#f4b828', '#7c5810'), roughness: 0.02, gloss: 0.8 };
const deepGold = { ...createMetallicMaterial('#e8b030', '#b87c18', '#54380c'), roughness: 0.04, gloss: 0.7 };

/** Golden scarab: a smooth, plump, hornless oval of mirror-polished gold, legs included. */
// prettier-ignore
export const chrysinaResplendens: Species = {
  speciesId: 'chrysina-resplendens',
  frameCoverage: 0.9,
  elytra: {
    outline: [[0, -60], [110, -54], [178, -10], [210, 80], [236, 220], [220, 360], [150, 470], [56, 514], [0, 520]],
    height: 160,
    rim: 6,
    bumps: [[156, 50, 32, 44, 12], [104, 420, 40, 36, 9]],
    material: gold,
    markings: [[maskMargin(5, { feather: 5 }), deepGold]],
    relief: [carveSuture(), carveStriae({ count: 6, depth: 0.25, width: 0.25, pitSpacing: 14 }), carveWrinkles(60, 0.5)],
  },
  scutellum: { halfWidth: 36, y: -10, length: 72, material: gold },
  pronotum: {
    outline: [[0, -170], [56, -172], [96, -190, 'corner'], [150, -132], [180, -62], [180, 4, 'corner'], [90, 10], [0, 24]],
    height: 96,
    elevation: [[-190, 14], [24, 38]],
    rim: 6,
    material: gold,
    markings: [[maskMargin(4, { feather: 4 }), deepGold]],
    relief: [carveWrinkles(50, 0.3)],
  },
  head: {
    outline: [[0, -296], [42, -290], [72, -260], [80, -210], [80, -150], [0, -130]],
    height: 58,
    elevation: 12,
    rim: 5,
    bumps: [[0, -242, 90, 5, -2.5]],
    material: gold,
  },
  eye: { position: [76, -208, 30, 22] },
  antenna: {
    kind: 'flabellate',
    path: [[60, -246, 0], [106, -266, 4], [130, -300, 8]],
    radius: 7,
    club: { length: 54, width: 16, leafCount: 3, fanAngle: 40 },
    material: createGlossyMaterial('#c88428', '#5c3410'),
  },
  legs: {
    front: [[70, -70, -26], [240, -82, -12], [326, -196, -32], [424, -270, -76]],
    middle: [[90, 80, -36], [298, 104, -18], [358, 236, -40], [446, 326, -76]],
    hind: [[90, 250, -36], [276, 384, -22], [278, 530, -40], [316, 656, -76]],
    radius: 29,
    toothCounts: [3, 1, 1],
    tarsus: 'slender',
    shapes: { hind: { radius: 33 } },
    material: deepGold,
  },
};
