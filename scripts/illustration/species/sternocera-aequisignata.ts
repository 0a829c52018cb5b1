import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline, maskSpeckles, maskSpots, scaleMask } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const mirrorGreen = { ...createMetallicMaterial('#38dc48', '#04b484', '#1050d0'), roughness: 0.05, gloss: 0.7 };
const blueSheen = { ...createMetallicMaterial('#0cc4b0', '#0c80dc', '#3428b0'), roughness: 0.05, gloss: 0.7 };
const goldenGreen = { ...createMetallicMaterial('#ecec30', '#84d42c', '#10a060'), gloss: 0.6 };
const gold = createMetallicMaterial('#ffd040', '#e0a828', '#78a028');

/** Green jewel beetle: a plump almond with a deeply pitted golden pronotum and mirror-green elytra with two dimples. */
// prettier-ignore
export const sternoceraAequisignata: Species = {
  speciesId: 'sternocera-aequisignata',
  frameCoverage: 0.92,
  elytra: {
    outline: [[0, -34], [104, -28], [180, -6], [206, 60], [212, 180], [192, 330], [138, 474], [64, 586], [16, 622], [0, 622, 'corner']],
    height: 196,
    squareness: 1.95,
    rim: 3.5,
    bumps: [[168, 56, 28, 46, 9], [128, 52, 14, 17, -4]],
    material: mirrorGreen,
    markings: [
      [scaleMask(maskGradient('y', 220, 640), 0.85), blueSheen],
      [scaleMask(maskMidline(6, { feather: 28 }), 0.6), blueSheen],
      [maskSpots([[128, 52, 10]], { feather: 3 }), gold],
    ],
    relief: [carveSuture(), carvePunctures(7, 0.07), carveWrinkles(40, 0.25)],
  },
  pronotum: {
    outline: [[0, -206], [50, -204], [92, -202, 'corner'], [146, -142], [182, -66], [196, 10, 'corner'], [104, 14], [44, 32], [0, 58, 'corner']],
    height: 172,
    depth: 70,
    elevation: [[-206, -6], [60, 26]],
    rim: 3.5,
    material: goldenGreen,
    markings: [
      [maskMargin(4, { feather: 14 }), mirrorGreen],
      [maskSpeckles(14, 5, { feather: 2 }), createMetallicMaterial('#58b028', '#209038', '#085050')],
    ],
    relief: [carvePunctures(14, 1.7)],
  },
  head: {
    outline: [[0, -284], [40, -278], [74, -250], [88, -204], [64, -156], [0, -146]],
    height: 74,
    elevation: -4,
    material: goldenGreen,
    relief: [carvePunctures(9, 0.8)],
  },
  eye: { position: [64, -234, 20, 28], color: '#5a2c10' },
  antenna: {
    kind: 'serrate',
    path: [[34, -270, -2], [80, -312, 2], [134, -330, 2], [190, -322, 2]],
    radius: 9.5,
    material: createGlossyMaterial('#28343c'),
  },
  legs: {
    front: [[60, -70, -44], [216, -112, -34], [256, -204, -54], [304, -286, -84]],
    middle: [[60, 80, -56], [262, 90, -38], [318, 186, -58], [384, 254, -84]],
    hind: [[60, 210, -56], [244, 306, -40], [264, 424, -58], [296, 524, -84]],
    radius: 26,
    tarsus: 'padded',
    material: createMetallicMaterial('#58c038', '#10986c', '#0a4888'),
    markings: [[maskGradient('z', -48, -70), createMetallicMaterial('#b08c28', '#58782c', '#143c48')]],
    relief: [carvePunctures(7, 0.3)],
  },
};
