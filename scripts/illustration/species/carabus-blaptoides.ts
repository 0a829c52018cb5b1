import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture, carveWrinkles } from '../surface/relief';

const violet = { ...createMetallicMaterial('#6a50e0', '#3438b0', '#141c58'), roughness: 0.16 };
const blue = { ...createMetallicMaterial('#3c60d8', '#2c30a0', '#10143c'), roughness: 0.16 };
const black = { ...createGlossyMaterial('#262840', '#0a0a12'), gloss: 1.25 };

/** Snail-eating beetle: a lute outline, with a long blue-violet neck, pointed matte elytra and very long legs. */
// prettier-ignore
export const carabusBlaptoides: Species = {
  speciesId: 'carabus-blaptoides',
  elytra: {
    outline: [
      [0, -24], [46, -16], [92, 50], [142, 170], [158, 290], [134, 420], [72, 530], [34, 586], [20, 654, 'corner'], [0, 600, 'corner'],
    ],
    height: 124,
    rim: 4,
    material: { ...createSatinMaterial('#2a2a3e', '#0c0c14'), roughness: 0.24, gloss: 1.1 },
    markings: [[maskMargin(4, { feather: 5 }), blue]],
    relief: [carveSuture(3), carveStriae({ count: 9, depth: -0.7, width: 0.7, pitSpacing: 13 }), carvePunctures(5, -0.2)],
  },
  pronotum: {
    outline: [[0, -236], [36, -238, 'corner'], [54, -190], [68, -124], [58, -54], [66, 6, 'corner'], [0, 0]],
    height: 62,
    elevation: 14,
    rim: 4,
    material: violet,
    relief: [carveSuture(1.6), carveWrinkles(7, 0.35)],
  },
  head: {
    outline: [[0, -436], [24, -432], [32, -396], [38, -352], [31, -300], [33, -220], [0, -210]],
    height: 40,
    elevation: 12,
    material: violet,
    markings: [[maskGradient('y', -290, -400), blue]],
    relief: [carveWrinkles(7, 0.3)],
  },
  core: { path: [[0, -250, -2, 22], [0, 30, -8, 40]] },
  mandibles: {
    outline: [[6, -420, 'corner'], [30, -420, 'corner'], [30, -462], [5, -502, 'corner'], [11, -460]],
    height: 13,
    elevation: 6,
    material: black,
  },
  eye: { position: [35, -366, 26, 17] },
  antenna: {
    kind: 'filiform',
    path: [
      [26, -396, 18], [74, -432, 20], [98, -458, 20], [134, -494, 20], [168, -520, 20], [206, -540, 20], [246, -554, 20],
      [286, -560, 20], [324, -560, 20], [360, -554, 20], [394, -542, 20],
    ],
    radius: 8,
    material: black,
  },
  palps: { paths: [[[22, -424, 0], [50, -472, 0], [50, -528, 0]]], radius: 6.5, material: black },
  legs: {
    front: [[30, -90, -20], [196, -176, 10], [312, -318, -36], [444, -376, -80]],
    middle: [[40, 90, -26], [272, 44, 6], [412, 178, -36], [546, 246, -80]],
    hind: [[50, 210, -26], [300, 330, 6], [340, 576, -36], [442, 738, -80]],
    radius: 19,
    tarsus: 'slender',
    material: black,
  },
};
