import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const black = { ...createGlossyMaterial('#2a2830', '#0c0b0e'), roughness: 0.15, gloss: 1.3 };
const orange = createGlossyMaterial('#f48c24', '#a8420c');
const rust = createGlossyMaterial('#8c3812', '#38140a');

/** Cape stag: a black figure-eight body, a tiny head, orange legs and long orange mandibles held together like a beak. */
// prettier-ignore
export const colophonPrimosi: Species = {
  speciesId: 'colophon-primosi',
  frameCoverage: 0.92,
  elytra: {
    outline: [[0, -20], [70, -16], [130, 8], [176, 76], [186, 164], [156, 266], [88, 338], [0, 362]],
    height: 140,
    rim: 6,
    material: black,
    relief: [carveSuture(), carvePunctures(6, 0.08), carveWrinkles(24, 0.2)],
  },
  scutellum: { halfWidth: 26, y: -2, length: 26, material: black },
  pronotum: {
    outline: [
      [0, -276], [50, -278], [94, -292, 'corner'], [164, -250], [204, -170], [194, -88], [148, -36], [108, -20],
      [100, -2, 'corner'], [50, 0], [0, 2],
    ],
    height: 138,
    rim: 6,
    material: black,
    relief: [carvePunctures(6, 0.1)],
  },
  head: {
    outline: [[0, -366], [36, -368], [72, -368, 'corner'], [88, -336], [86, -292], [60, -254], [0, -244]],
    height: 58,
    squareness: 2.25,
    rim: 3,
    bumps: [[0, -350, 34, 24, -10]],
    material: black,
    relief: [carvePunctures(6, 0.2)],
  },
  mandibles: {
    outline: [
      [12, -346, 'corner'], [68, -346, 'corner'], [70, -400], [62, -470], [52, -560], [38, -630], [6, -684, 'corner'],
      [6, -636, 'corner'], [14, -618], [12, -540], [14, -460], [6, -430, 'corner'], [16, -400],
    ],
    height: 28,
    squareness: 1.9,
    elevation: 6,
    material: orange,
    markings: [[maskGradient('y', -400, -346), rust], [maskMargin(1, { feather: 4 }), rust]],
  },
  eye: { position: [80, -328, 22, 17] },
  antenna: {
    kind: 'lamellate',
    path: [[74, -354, -6], [152, -392, 0], [174, -432, 0], [178, -480, 0]],
    radius: 7.5,
    material: rust,
  },
  legs: {
    front: [[76, -140, -40], [264, -186, -24], [318, -338, -38], [350, -452, -64]],
    middle: [[70, 30, -44], [246, 20, -26], [336, 130, -42], [428, 200, -64]],
    hind: [[70, 130, -44], [232, 228, -28], [264, 376, -42], [318, 484, -64]],
    radius: 27,
    toothCounts: [3, 1, 1],
    tarsus: 'slender',
    shapes: {
      front: { tibia: { radii: [13, 15, 19, 24], curve: [16] }, tarsusFinish: { material: rust } },
      middle: { tarsusFinish: { material: rust } },
      hind: { tarsusFinish: { material: rust } },
    },
    material: orange,
    markings: [[maskMargin(14, { feather: 10 }), rust]],
  },
};
