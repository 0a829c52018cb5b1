import type { Fur, Species } from '../anatomy/types';
import type { Mask } from '../surface/finish';
import { maskGradient, maskMottling, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const peacockBlue = { ...createMetallicMaterial('#18b8d0', '#1074c0', '#1c3088'), gloss: 0.65 };
const seaGreen = { ...createMetallicMaterial('#18c898', '#0c84a8', '#1c3088'), gloss: 0.65 };

const yellowWax = createMatteMaterial('#ffd840');
const orangeWax = createMatteMaterial('#ff9424');
const brushes: Fur = { color: '#ffdc48', length: 58, density: 40, spread: 0.3, lean: 0.55 };

// prettier-ignore
const maskElytralTufts = maskSpots([
  [40, 76, 14], [42, 176, 14], [40, 276, 14], [38, 376, 13], [32, 470, 12],
  [112, 44, 13], [110, 134, 14], [112, 230, 14], [106, 326, 14], [92, 420, 12], [58, 530, 10],
  [178, 84, 10], [182, 184, 10], [178, 284, 10], [158, 384, 10], [120, 474, 9],
]);
// prettier-ignore
const maskPronotalTufts = maskSpots([[0, -138, 12], [0, -48, 13], [64, -116, 12], [84, -44, 13], [128, -112, 9], [160, -44, 9]]);

/** Top-view masks reach through the body, so this keeps the belly bare. */
function maskUpperSide(mask: Mask): Mask {
  return (point) => (point.z > 10 ? mask(point) : 0);
}

/** Brush jewel beetle: a fat, pitted blue-green bullet studded with upright tufts of yellow and orange hair. */
// prettier-ignore
export const julodisCirrosa: Species = {
  speciesId: 'julodis-cirrosa',
  frameCoverage: 0.9,
  elytra: {
    outline: [[0, -34], [100, -28], [172, -4], [198, 62], [202, 200], [194, 340], [150, 470], [74, 566], [0, 598]],
    height: 190,
    squareness: 2.05,
    rim: 3.5,
    material: peacockBlue,
    markings: [[maskMottling(80, 0.8), seaGreen], [maskElytralTufts, yellowWax]],
    fur: [{ ...brushes, direction: [0.3, 1, 0], mask: maskUpperSide(maskElytralTufts), markings: [[maskGradient('x', 110, 230), orangeWax]] }],
    relief: [carveSuture(), carvePunctures(13, 1), carveWrinkles(16, 0.6)],
  },
  pronotum: {
    outline: [[0, -178], [54, -178], [98, -180, 'corner'], [150, -128], [178, -60], [184, 8, 'corner'], [98, 14], [0, 44]],
    height: 160,
    depth: 70,
    elevation: [[-180, -2], [44, 24]],
    rim: 3.5,
    material: seaGreen,
    markings: [[maskMottling(60, 0.6), peacockBlue], [maskPronotalTufts, yellowWax]],
    fur: [
      {
        ...brushes,
        length: 46,
        lean: 0.45,
        mask: maskUpperSide(maskPronotalTufts),
        markings: [[maskGradient('y', -60, -240), orangeWax]],
      },
    ],
    relief: [carvePunctures(12, 1.3)],
  },
  head: {
    outline: [[0, -262], [44, -256], [80, -228], [92, -182], [66, -134], [0, -124]],
    height: 76,
    elevation: -2,
    material: seaGreen,
    relief: [carvePunctures(9, 0.8)],
  },
  eye: { position: [67, -214, 24, 29] },
  antenna: {
    kind: 'serrate',
    path: [[38, -248, 0], [72, -300, 4], [116, -338, 4], [172, -356, 4]],
    radius: 9.5,
    material: createGlossyMaterial('#20283c'),
  },
  legs: {
    front: [[60, -60, -44], [228, -108, -36], [288, -194, -56], [360, -256, -84]],
    middle: [[60, 80, -56], [272, 80, -40], [336, 170, -58], [410, 228, -84]],
    hind: [[60, 220, -56], [264, 316, -42], [310, 430, -58], [370, 518, -84]],
    radius: 26,
    tarsus: 'padded',
    material: createMetallicMaterial('#1890a8', '#14509c', '#1c1c60'),
    relief: [carvePunctures(7, 0.4)],
  },
};
