import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMottling, maskSpots, scaleMask } from '../surface/masks';
import { createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture, carveWrinkles } from '../surface/relief';

const green = { ...createMetallicMaterial('#1cb060', '#088c68', '#0a5470'), roughness: 0.14 };
const copper = { ...createMetallicMaterial('#e88c38', '#a8982c', '#2c8050'), roughness: 0.14 };
const blueGreen = createMetallicMaterial('#18a0a0', '#0c6c94', '#142c70');

/** Musk beetle, European form: slender and metallic green with copper glints, a bumpy thorax and long hind legs. */
// prettier-ignore
export const aromiaMoschata: Species = {
  speciesId: 'aromia-moschata',
  view: { azimuth: 180, elevation: 90, roll: 40, lightRoll: 30 },
  elytra: {
    outline: [
      [0, -6], [50, -10], [94, -4], [110, 30], [104, 150], [94, 320], [84, 480], [62, 580], [28, 612],
      [0, 596, 'corner'],
    ],
    height: 70,
    squareness: 2.2,
    rim: 3,
    bumps: [[82, 28, 22, 34, 12]],
    material: green,
    markings: [
      [scaleMask(maskSpots([[70, 50, 26], [40, 540, 34]], { feather: 44 }), 0.8), copper],
      [maskMottling(40, 0.22), copper],
      [scaleMask(maskMargin(10, { feather: 10 }), 0.7), blueGreen],
    ],
    relief: [carveSuture(), carveStriae({ count: 2, depth: -1.3, width: 0.3 }), carveWrinkles(4, 0.3)],
  },
  scutellum: { halfWidth: 17, y: 2, length: 34, material: blueGreen },
  pronotum: {
    outline: [[0, -152], [54, -152, 'corner'], [60, -128], [80, -80], [68, -32], [68, 0, 'corner'], [0, 6]],
    height: 66,
    elevation: 8,
    rim: 5,
    bumps: [[32, -104, 17, 17, 13], [34, -44, 18, 17, 16], [0, -74, 12, 22, 8], [0, -132, 70, 7, -5]],
    horns: [{ path: [[62, -78, 24, 21], [98, -78, 30, 10], [126, -80, 36, 3]] }],
    fillet: 14,
    material: green,
    markings: [[scaleMask(maskSpots([[32, -104, 14], [34, -44, 16]], { feather: 12 }), 0.8), copper]],
    relief: [carvePunctures(8, 0.4)],
  },
  head: {
    outline: [[0, -262], [26, -258], [46, -228], [52, -182], [46, -136], [0, -126]],
    height: 48,
    bumps: [[0, -214, 7, 40, -8], [22, -228, 14, 14, 11]],
    material: green,
    relief: [carvePunctures(7, 0.4)],
  },
  mandibles: {
    outline: [[2, -248, 'corner'], [28, -242, 'corner'], [23, -274], [1, -294, 'corner'], [6, -270]],
    height: 13,
    material: blueGreen,
  },
  eye: { position: [41, -200, 20, 21] },
  antenna: {
    kind: 'filiform',
    path: [
      [22, -230, 40], [62, -286, 50], [74, -298, 50], [156, -346, 52], [242, -344, 52], [316, -300, 50],
      [368, -230, 48], [402, -150, 44], [430, -68, 40], [466, 8, 36], [516, 72, 32], [596, 128, 28],
    ],
    radius: 11,
    material: blueGreen,
  },
  legs: {
    front: [[36, -34, -24], [170, -14, -14], [232, -122, -28], [270, -204, -50]],
    middle: [[36, 80, -28], [204, 110, -16], [284, 226, -30], [368, 280, -50]],
    hind: [[36, 180, -28], [222, 358, -16], [206, 590, -30], [226, 730, -50]],
    radius: 19,
    tarsus: 'padded',
    material: blueGreen,
    markings: [[maskGradient('x', 190, 110), green]],
  },
};
