import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline, maskMottling } from '../surface/masks';
import { createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const chocolate = { ...createSatinMaterial('#7a482c', '#2c160c'), roughness: 0.2 };
const darkChocolate = { ...createSatinMaterial('#412820', '#150c09'), roughness: 0.16, gloss: 1.2 };

/** Rabbit beetle: satin chocolate brown, with two flat, upright horns like ears, two side spikes and one head horn. */
// prettier-ignore
export const eupatorusBirmanicus: Species = {
  speciesId: 'eupatorus-birmanicus',
  view: { azimuth: 44, elevation: 14, roll: 0, lightRoll: 36 },
  frameCoverage: 0.94,
  elytra: {
    outline: [[0, -46], [92, -34], [162, 6], [196, 92], [206, 214], [184, 346], [112, 440], [0, 472]],
    height: 186,
    depth: 30,
    squareness: 2.1,
    rim: 4.5,
    bumps: [[148, 58, 36, 46, 9]],
    material: chocolate,
    markings: [
      [maskMottling(80, 0.3), darkChocolate],
      [maskMidline(5, { feather: 16 }), darkChocolate],
      [maskMargin(2, { feather: 6 }), darkChocolate],
    ],
    relief: [carveSuture(), carvePunctures(6, 0.12), carveWrinkles(26, 0.22)],
  },
  scutellum: { halfWidth: 32, y: -2, length: 54, material: darkChocolate },
  pronotum: {
    outline: [[0, -208], [68, -216, 'corner'], [136, -172], [170, -94], [156, -8, 'corner'], [82, 14], [0, 24]],
    height: 168,
    depth: 58,
    elevation: [[-216, -4], [24, 14]],
    rim: 4,
    horns: [
      // The ears: narrow at the base, then spatulate.
      {
        path: [
          [48, -94, 140, 38], [60, -92, 208, 29], [80, -88, 284, 42], [100, -92, 360, 50], [116, -104, 422, 38],
          [124, -116, 462, 19],
        ],
        section: [1, 0.56, 1],
      },
      { path: [[124, -122, 72, 32], [190, -126, 112, 18], [240, -136, 168, 3]] },
    ],
    fillet: 24,
    material: darkChocolate,
    markings: [[maskGradient('z', 190, 380), chocolate]],
    relief: [carvePunctures(7, 0.1)],
  },
  head: {
    outline: [[0, -314], [42, -306], [66, -270], [72, -218], [54, -172], [0, -160]],
    height: 54,
    depth: 40,
    elevation: -16,
    horns: [
      {
        path: [
          [0, -266, 0, 40], [0, -366, 16, 29], [0, -462, 70, 23], [0, -522, 156, 17], [0, -530, 244, 10],
          [0, -502, 308, 3],
        ],
      },
    ],
    fillet: 20,
    material: darkChocolate,
  },
  eye: { position: [58, -264, -2, 23] },
  antenna: {
    kind: 'lamellate',
    path: [[44, -288, -30], [82, -308, -46], [100, -332, -60], [108, -364, -70]],
    radius: 8,
    material: createSatinMaterial('#9a5220', '#46200c'),
  },
  legs: {
    front: [[58, -96, -48], [190, -170, -82], [186, -250, -200], [180, -372, -234]],
    middle: [[68, 50, -74], [234, 20, -80], [262, 10, -206], [346, -40, -236]],
    hind: [[68, 180, -74], [230, 270, -76], [258, 350, -198], [296, 456, -234]],
    farSide: {
      front: [[58, -96, -48], [160, -140, -96], [176, -204, -204], [200, -320, -234]],
      middle: [[50, 50, -74], [146, 24, -110], [146, 4, -214], [172, -70, -236]],
      hind: [[40, 240, -74], [40, 410, -122], [26, 416, -218], [14, 500, -236]],
    },
    radius: 28,
    toothCounts: [3, 2, 2],
    tarsus: 'slender',
    material: darkChocolate,
    relief: [carvePunctures(9, 0.2)],
  },
  fringeColor: '#c98a35',
};
