import type { Species } from '../anatomy/types';
import type { Outline } from '../geometry/outline';
import { maskGradient, maskMargin, maskMottling, maskPatch, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const mint = createMatteMaterial('#d2f8ea', '#68b8b0');
const velvet = { ...createMatteMaterial('#20222e', '#08090c'), roughness: 0.42, gloss: 0.45 };
const black = createSatinMaterial('#20222e', '#08090c');
const pubescence = [maskMottling(2.2, 0.4), createMatteMaterial('#e8fff4', '#84ccbc')] as const;

// prettier-ignore
const jacket: Outline = [
  [150, -30, 'corner'], [150, 196, 'corner'], [96, 206], [44, 196], [-4, 204, 'corner'], [-4, 130, 'corner'],
  [24, 70], [52, -30, 'corner'],
];

// prettier-ignore
const apicalBlock: Outline = [
  [0, 296], [40, 282], [90, 288], [150, 274, 'corner'], [150, 384, 'corner'], [84, 376], [40, 392], [0, 380],
];

/** Panda longhorn (ramie-kamikiri): stocky mint-white velvet, two black thorax dots and a black "dinner jacket". */
// prettier-ignore
export const paragleneaFortunei: Species = {
  speciesId: 'paraglenea-fortunei',
  elytra: {
    outline: [
      [0, -8], [66, -12], [120, -10], [139, 22], [134, 130], [128, 270], [110, 380], [70, 446], [26, 460],
      [0, 450, 'corner'],
    ],
    height: 92,
    squareness: 2.4,
    rim: 3,
    bumps: [[108, 24, 26, 34, 12]],
    material: mint,
    markings: [
      pubescence,
      [maskPatch(jacket, { feather: 1.5, irregularity: 3 }), velvet],
      [maskPatch(apicalBlock, { feather: 1.5, irregularity: 3 }), velvet],
      [maskPatch([[70, 84], [96, 70], [112, 84], [92, 104]], { irregularity: 3 }), mint],
    ],
    relief: [carveSuture(3), carveWrinkles(2.5, 0.2), carvePunctures(11, 0.5)],
  },
  scutellum: { halfWidth: 22, y: 2, length: 30, material: mint },
  pronotum: {
    outline: [[0, -164], [80, -162, 'corner'], [96, -126], [101, -80], [94, -34], [90, 2, 'corner'], [0, 6]],
    height: 88,
    squareness: 2.3,
    elevation: 10,
    rim: 4,
    material: mint,
    markings: [pubescence, [maskSpots([[42, -84, 24]], { feather: 1.2, irregularity: 1.5 }), velvet]],
    relief: [carveWrinkles(2.5, 0.2)],
  },
  head: {
    outline: [[0, -252], [44, -248], [74, -222], [80, -180], [70, -142], [0, -132]],
    height: 66,
    bumps: [[0, -220, 10, 36, -6]],
    material: velvet,
    markings: [[maskGradient('y', -212, -228), mint]],
    relief: [carvePunctures(8, 0.4)],
  },
  mandibles: {
    outline: [[2, -238, 'corner'], [32, -234, 'corner'], [24, -260], [1, -270, 'corner'], [4, -256]],
    height: 14,
    material: createGlossyMaterial('#20222e', '#08090c'),
  },
  eye: { position: [64, -206, 26, 23] },
  antenna: {
    kind: 'filiform',
    path: [
      [36, -226, 48], [80, -290, 58], [90, -302, 58], [156, -360, 60], [226, -386, 60], [292, -384, 58],
      [350, -360, 56], [396, -320, 52], [430, -270, 48], [450, -214, 44], [458, -158, 40], [456, -100, 36],
    ],
    radius: 11,
    material: black,
  },
  legs: {
    front: [[46, -50, -26], [176, -80, -14], [226, -168, -30], [292, -214, -52]],
    middle: [[46, 80, -30], [218, 66, -16], [296, 156, -32], [372, 190, -52]],
    hind: [[46, 180, -30], [218, 262, -18], [262, 392, -32], [328, 460, -52]],
    radius: 23,
    tarsus: 'padded',
    material: createMatteMaterial('#94d0c4', '#387c7c'),
    markings: [[maskMargin(40, { feather: 12, irregularity: 3 }), black]],
  },
};
