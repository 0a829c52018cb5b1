import type { Species } from '../anatomy/types';
import { maskGradient } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const softBlack = { ...createSatinMaterial('#25252f', '#0a0a0e'), roughness: 0.18, gloss: 1.2 };
const polishedBlack = { ...createGlossyMaterial('#23222c', '#09090d'), gloss: 1.25 };

/** Black diamond stag: thick, broad and softly glossy. Crescent mandibles form a ring, each with one forward tooth. */
// prettier-ignore
export const dorcusHopei: Species = {
  speciesId: 'dorcus-hopei',
  view: { azimuth: 180, elevation: 90, roll: -13, lightRoll: -13 },
  elytra: {
    outline: [[0, -14], [100, -12], [172, 0, 'corner'], [188, 60], [188, 190], [168, 320], [104, 414], [0, 448]],
    height: 126,
    squareness: 2.15,
    rim: 5.5,
    bumps: [[140, 38, 32, 40, 10]],
    material: { ...polishedBlack, roughness: 0.12 },
    relief: [carveSuture(), carveStriae({ count: 9, depth: 0.08, pitSpacing: 10 })],
  },
  scutellum: { halfWidth: 30, y: -4, length: 40, material: polishedBlack },
  pronotum: {
    outline: [
      [0, -178], [84, -172], [150, -184], [186, -188, 'corner'], [198, -162], [188, -134, 'corner'],
      [208, -112, 'corner'], [204, -74], [192, -40, 'corner'], [160, -10, 'corner'], [80, -6], [0, -2],
    ],
    height: 104,
    squareness: 2.25,
    rim: 5.5,
    material: softBlack,
    relief: [carvePunctures(4.5, -0.06)],
  },
  head: {
    outline: [
      [0, -300], [44, -304, 'corner'], [58, -290, 'corner'], [104, -298], [146, -290, 'corner'], [172, -256],
      [168, -222], [152, -180], [90, -150], [0, -146],
    ],
    height: 80,
    squareness: 2.3,
    rim: 3,
    bumps: [[0, -284, 60, 32, -12]],
    horns: [{ path: [[84, -256, 46, 16], [84, -288, 56, 5]] }],
    fillet: 12,
    material: softBlack,
    relief: [carvePunctures(4.5, -0.08)],
  },
  mandibles: {
    outline: [
      [74, -264, 'corner'], [150, -264, 'corner'], [184, -336], [190, -416], [160, -500], [100, -564],
      [24, -588, 'corner'], [66, -548], [100, -512], [122, -468, 'corner'], [88, -478], [50, -492, 'corner'],
      [72, -446], [106, -404], [110, -350],
    ],
    height: 46,
    depth: 28,
    squareness: 1.9,
    elevation: 10,
    material: softBlack,
    markings: [[maskGradient('y', -290, -420), polishedBlack]],
  },
  eye: { position: [156, -250, 30, 19] },
  antenna: {
    kind: 'lamellate',
    path: [[150, -278, -6], [240, -296, 0], [266, -334, 0], [274, -382, 0]],
    radius: 8.5,
    material: polishedBlack,
  },
  legs: {
    front: [[80, -84, -40], [252, -78, -24], [336, -180, -40], [372, -294, -64]],
    middle: [[80, 50, -44], [252, 66, -26], [306, 190, -42], [366, 286, -64]],
    hind: [[80, 170, -44], [230, 260, -28], [244, 400, -42], [268, 516, -64]],
    radius: 29,
    toothCounts: [5, 1, 1],
    tarsus: 'slender',
    material: polishedBlack,
    relief: [carvePunctures(8, 0.2)],
  },
  fringeColor: '#cf9140',
  hair: [
    {
      path: [[4, -296, -8, 3], [14, -296, -8, 3]],
      direction: [0.15, -1, 0],
      spread: 0.25,
      length: 36,
      count: 150,
      color: '#ee9a34',
    },
  ],
};
