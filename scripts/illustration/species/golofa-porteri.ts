import type { Species } from '../anatomy/types';
import type { Tube } from '../geometry/tube';
import { maskGradient, maskMargin, maskMidline, maskMottling } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const black = { ...createGlossyMaterial('#33262a', '#0e090a'), gloss: 1.35 };
const orangeBrown = { ...createGlossyMaterial('#dc7a26', '#7a3010'), roughness: 0.14 };
const russet = createGlossyMaterial('#a8481a', '#48180a');
const GOLD = '#ffbe48';

/** One of the paired teeth on the inner edge of the head horn, pointing up and back by `riseY` and `riseZ`. */
function createSawTooth(y: number, z: number, riseY: number, riseZ: number): Tube {
  return {
    path: [
      [5, y, z, 14],
      [12, y + riseY, z + riseZ, 2.5],
    ],
  };
}

/**
 * Saw-horn beetle: a thin vertical thoracic horn with gold fur in front, a long saw-toothed head horn, very long
 * forelegs and an orange-brown body.
 */
// prettier-ignore
export const golofaPorteri: Species = {
  speciesId: 'golofa-porteri',
  view: { azimuth: 68, elevation: 14, roll: 5, lightRoll: 40 },
  frameCoverage: 0.97,
  elytra: {
    outline: [[0, -48], [76, -36], [138, 2], [164, 80], [172, 200], [154, 326], [96, 416], [0, 446]],
    height: 164,
    depth: 30,
    squareness: 2.15,
    rim: 4.5,
    bumps: [[122, 52, 32, 42, 9]],
    material: orangeBrown,
    markings: [[maskMottling(70, 0.3), russet], [maskMidline(5, { feather: 5 }), black], [maskMargin(-0.5), black]],
    relief: [carveSuture(), carvePunctures(9, 0.16), carveWrinkles(26, 0.25)],
  },
  scutellum: { halfWidth: 30, y: -4, length: 50, material: black },
  pronotum: {
    outline: [[0, -192], [66, -194, 'corner'], [116, -150], [140, -80], [130, -6, 'corner'], [72, 16], [0, 26]],
    height: 146,
    depth: 56,
    elevation: 10,
    rim: 4,
    horns: [
      {
        path: [
          [0, -96, 104, 52], [0, -112, 200, 27], [0, -118, 330, 20], [0, -134, 460, 17], [0, -172, 570, 13],
          [0, -226, 634, 4],
        ],
      },
    ],
    fillet: 34,
    material: orangeBrown,
    markings: [[maskGradient('z', 90, 220), russet], [maskGradient('z', 190, 380), black], [maskMargin(-0.5), black]],
    relief: [carvePunctures(8, 0.1)],
  },
  head: {
    outline: [[0, -296], [36, -290], [58, -252], [64, -202], [48, -158], [0, -148]],
    height: 48,
    depth: 40,
    elevation: -10,
    horns: [
      {
        path: [
          [0, -244, 4, 38], [0, -336, 46, 25], [0, -422, 136, 21], [0, -476, 260, 18], [0, -490, 390, 14],
          [0, -466, 506, 9], [0, -428, 570, 3],
        ],
      },
      createSawTooth(-364, 72, 32, 36), createSawTooth(-398, 108, 38, 34), createSawTooth(-428, 150, 44, 28),
      createSawTooth(-452, 196, 48, 22), createSawTooth(-470, 244, 49, 15), createSawTooth(-482, 294, 48, 9),
      createSawTooth(-487, 344, 44, 3), createSawTooth(-486, 394, 38, -3),
    ],
    fillet: 8,
    material: black,
  },
  eye: { position: [51, -242, -2, 21], color: '#4a2610' },
  antenna: {
    kind: 'lamellate',
    path: [[38, -272, -24], [70, -310, -18], [92, -356, -4], [104, -404, 10]],
    radius: 7.5,
    material: russet,
  },
  legs: {
    front: [[50, -80, -44], [190, -290, -70], [214, -440, -236], [226, -680, -264]],
    middle: [[60, 40, -64], [196, 40, -84], [226, 10, -224], [300, -90, -264]],
    hind: [[60, 140, -64], [190, 270, -80], [206, 346, -216], [228, 462, -262]],
    farSide: {
      front: [[50, -80, -44], [150, -330, -116], [160, -480, -236], [160, -680, -264]],
      middle: [[50, 30, -64], [116, 40, -120], [116, -10, -232], [130, -116, -264]],
      hind: [[50, 170, -64], [116, 290, -100], [104, 280, -228], [110, 370, -264]],
    },
    radius: 27,
    toothCounts: [3, 2, 2],
    tarsus: 'slender',
    shapes: {
      front: {
        femur: { radii: [19, 25, 24, 17] },
        tibia: { curve: [14] },
        tarsusHair: { color: GOLD, length: 22, side: 'both', range: [0.1, 0.75] },
      },
    },
    material: black,
    relief: [carvePunctures(9, 0.2)],
  },
  fringeColor: GOLD,
  hair: [
    {
      path: [[6, -146, 176, 8], [6, -138, 260, 7], [5, -138, 340, 7], [5, -150, 456, 6], [3, -182, 560, 5], [0, -214, 612, 2]],
      direction: [0.1, -1, -0.1],
      spread: 0.28,
      length: 38,
      count: 3600,
      color: GOLD,
    },
    {
      path: [[120, -110, -16, 8], [134, 10, -28, 10], [146, 150, -30, 10]],
      direction: [0.4, 0.2, -1],
      spread: 0.35,
      length: 32,
      count: 1400,
      color: '#d89c48',
    },
  ],
};
