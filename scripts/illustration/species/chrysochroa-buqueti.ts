import type { Species } from '../anatomy/types';
import type { Outline } from '../geometry/outline';
import { maskMargin, maskMidline, maskPatch } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const cream = { ...createGlossyMaterial('#fcdc78', '#c88c24'), metalness: 0.3, gloss: 1.3 };
const ruby = { ...createMetallicMaterial('#ff3838', '#e01c48', '#c06018'), gloss: 0.55 };
const sapphire = { ...createMetallicMaterial('#2c60f4', '#3c30c8', '#3c1478'), gloss: 0.65 };
const blueBlack = { ...createMetallicMaterial('#1c34a0', '#181c68', '#140c38'), gloss: 0.9 };

// prettier-ignore
const middlePatch: Outline = [[24, 256], [54, 206], [110, 196], [176, 176, 'corner'], [176, 346, 'corner'], [110, 330], [52, 316]];
// prettier-ignore
const apicalPatch: Outline = [
  [0, 536, 'corner'], [40, 506], [84, 516], [160, 476, 'corner'], [160, 720, 'corner'], [0, 720, 'corner'],
];
// prettier-ignore
const pronotalCenter: Outline = [[0, -200], [40, -190, 'corner'], [46, -100], [70, -20], [78, 50, 'corner'], [0, 56]];

/** Red-neck jewel beetle: a ruby head and pronotum with a blue centre, and cream elytra with blue-black patches and tips. */
// prettier-ignore
export const chrysochroaBuqueti: Species = {
  speciesId: 'chrysochroa-buqueti',
  elytra: {
    outline: [[0, -34], [80, -26], [136, -2], [158, 54], [156, 170], [166, 330], [150, 480], [98, 610], [34, 678], [0, 684, 'corner']],
    height: 122,
    rim: 3.5,
    bumps: [[126, 48, 24, 40, 9]],
    material: cream,
    markings: [
      [maskMidline(1.5, { feather: 2 }), createGlossyMaterial('#7c5018')],
      [maskMargin(0, { feather: 3 }), createGlossyMaterial('#8c5c1c')],
      [maskPatch(middlePatch, { feather: 1.5, irregularity: 4 }), blueBlack],
      [maskPatch(apicalPatch, { feather: 1.5, irregularity: 4 }), blueBlack],
    ],
    relief: [carveSuture(), carveStriae({ count: 4, depth: -0.35, width: 0.3 }), carvePunctures(5, 0.1)],
  },
  pronotum: {
    outline: [[0, -172], [42, -174], [76, -180, 'corner'], [100, -126], [138, -66], [146, -24], [140, 8, 'corner'], [74, 18], [0, 34]],
    height: 96,
    squareness: 2.1,
    elevation: 10,
    rim: 3,
    bumps: [[104, -40, 28, 40, 8]],
    material: ruby,
    markings: [[maskPatch(pronotalCenter, { feather: 12 }), sapphire]],
    relief: [carvePunctures(6.5, 0.35)],
  },
  head: {
    outline: [[0, -268], [32, -262], [62, -236], [72, -190], [54, -142], [0, -132]],
    height: 62,
    elevation: 4,
    bumps: [[0, -238, 13, 40, -10]],
    material: ruby,
    relief: [carvePunctures(5.5, 0.45)],
  },
  eye: { position: [52, -216, 24, 28] },
  antenna: {
    kind: 'serrate',
    path: [[26, -254, 6], [56, -316, 10], [100, -370, 10], [162, -404, 10]],
    radius: 9,
    material: createGlossyMaterial('#222452'),
  },
  legs: {
    front: [[50, -60, -30], [186, -116, -20], [210, -220, -32], [252, -308, -54]],
    middle: [[50, 90, -36], [220, 66, -22], [296, 148, -36], [380, 190, -54]],
    hind: [[50, 220, -36], [226, 290, -24], [280, 404, -36], [348, 484, -54]],
    radius: 22,
    tarsus: 'padded',
    material: { ...createMetallicMaterial('#3450d0', '#34289c', '#241050'), gloss: 0.7 },
    relief: [carvePunctures(6, 0.25)],
  },
};
