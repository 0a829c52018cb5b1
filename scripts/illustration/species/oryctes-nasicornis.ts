import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline, maskMottling } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture, carveWrinkles } from '../surface/relief';

const chestnut = { ...createGlossyMaterial('#b04e1a', '#4a1608'), gloss: 1.15 };
const darkChestnut = { ...createGlossyMaterial('#6a2a14', '#220c07'), gloss: 1.25 };
const GINGER = '#e8913a';

/**
 * European rhinoceros beetle: a chestnut barrel with one backswept head horn, a scooped pronotum under a ridge of
 * three knobs, and ginger hair beneath.
 */
// prettier-ignore
export const oryctesNasicornis: Species = {
  speciesId: 'oryctes-nasicornis',
  view: { azimuth: 303, elevation: 14, roll: -3, lightRoll: 38 },
  elytra: {
    outline: [[0, -54], [104, -42], [174, 0], [198, 90], [206, 240], [190, 380], [124, 476], [0, 508]],
    height: 204,
    depth: 36,
    squareness: 2.3,
    rim: 5,
    bumps: [[150, 56, 36, 46, 9], [108, 410, 50, 44, 9]],
    material: chestnut,
    markings: [
      [maskMottling(80, 0.25), darkChestnut],
      [maskMidline(5, { feather: 20 }), darkChestnut],
      [maskMargin(0, { feather: 4 }), darkChestnut],
    ],
    relief: [carveSuture(), carveStriae({ count: 5, depth: 0.3 }), carvePunctures(9, 0.1), carveWrinkles(34, 0.2)],
  },
  scutellum: { halfWidth: 38, y: 6, length: 58, material: darkChestnut },
  pronotum: {
    outline: [[0, -236], [56, -238], [104, -250, 'corner'], [164, -190], [192, -100], [176, -4, 'corner'], [96, 22], [0, 32]],
    height: 216,
    depth: 60,
    squareness: 2.25,
    elevation: [[-250, -12], [30, 12]],
    rim: 5,
    cuts: [{ point: [0, -150, 112], normal: [0, -0.8, 0.6], scoopRadius: 230, bevel: 26 }],
    horns: [
      { path: [[0, -60, 186, 38], [0, -96, 232, 25], [0, -108, 252, 20]] },
      { path: [[64, -60, 166, 38], [76, -92, 208, 24], [82, -104, 226, 19]] },
    ],
    fillet: 18,
    material: { ...createGlossyMaterial('#8c3816', '#2e0f08'), gloss: 1.25 },
    markings: [[maskGradient('z', 170, 240), darkChestnut]],
    relief: [carvePunctures(9, 0.14)],
  },
  head: {
    outline: [[0, -372], [34, -368], [62, -326], [80, -270], [62, -206], [0, -196]],
    height: 54,
    depth: 42,
    elevation: [[-372, -34], [-196, -10]],
    horns: [{ path: [[0, -312, -4, 47], [0, -366, 70, 36], [0, -386, 166, 27], [0, -358, 264, 18], [0, -286, 340, 6]] }],
    fillet: 22,
    material: darkChestnut,
    relief: [carvePunctures(8, 0.16)],
  },
  eye: { position: [68, -288, -2, 23] },
  antenna: {
    kind: 'lamellate',
    path: [[44, -330, -44], [78, -372, -58], [96, -410, -66], [104, -452, -70]],
    radius: 9,
    material: chestnut,
  },
  legs: {
    front: [[60, -110, -50], [140, -190, -104], [146, -270, -204], [150, -380, -236]],
    middle: [[50, 40, -80], [96, 180, -124], [84, 164, -222], [70, 80, -244]],
    hind: [[50, 200, -80], [86, 410, -116], [60, 410, -220], [36, 480, -244]],
    // The camera is on the right, so this override poses the near legs.
    farSide: {
      front: [[60, -110, -50], [190, -170, -88], [204, -258, -198], [214, -366, -236]],
      middle: [[70, 50, -80], [228, 66, -92], [256, 78, -208], [340, 36, -238]],
      hind: [[70, 190, -80], [224, 310, -92], [240, 402, -200], [262, 504, -236]],
    },
    radius: 34,
    toothCounts: [3, 2, 2],
    tarsus: 'slender',
    shapes: { front: { tarsusRadius: 28 }, middle: { tarsusRadius: 28 }, hind: { tarsusRadius: 28 } },
    material: darkChestnut,
    relief: [carvePunctures(9, 0.2)],
  },
  fringeColor: GINGER,
  hair: [
    {
      path: [[84, -236, -30, 10], [148, -170, -28, 12], [168, -80, -26, 12], [164, 30, -36, 16], [174, 150, -40, 16], [172, 280, -40, 12]],
      direction: [0.45, 0.2, -1],
      spread: 0.4,
      length: 52,
      count: 5000,
      color: GINGER,
    },
  ],
};
