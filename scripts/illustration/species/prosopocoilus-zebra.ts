import type { Species } from '../anatomy/types';
import type { Outline } from '../geometry/outline';
import { maskPatch } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const polishedBlack = { ...createGlossyMaterial('#2a2024', '#0d0909'), gloss: 1.2 };
const satinBlack = { ...createSatinMaterial('#2a2226', '#0d0a0a'), roughness: 0.19, gloss: 1.15 };
const yellow = createGlossyMaterial('#fcb428', '#dc7814');
const orange = { ...createSatinMaterial('#f49424', '#c05c10'), roughness: 0.19 };

// prettier-ignore
const innerStripe: Outline = [
  [42, 26], [70, 18], [72, 100], [70, 220], [56, 340], [22, 420, 'corner'], [24, 330], [30, 220], [34, 110],
];
// prettier-ignore
const outerStripe: Outline = [
  [112, 58], [130, 62], [135, 170], [123, 290], [90, 378], [48, 422, 'corner'], [84, 340], [100, 250], [104, 150],
];
// prettier-ignore
const pronotalMark: Outline = [[78, -134], [116, -138], [136, -96], [132, -52], [104, -24], [70, -28], [86, -78]];

/** Zebra stag: lengthwise yellow and black stripes, orange sides on the pronotum and gently curved toothed mandibles. */
// prettier-ignore
export const prosopocoilusZebra: Species = {
  speciesId: 'prosopocoilus-zebra',
  elytra: {
    outline: [[0, -12], [76, -10], [130, 0], [150, 56], [153, 186], [136, 318], [82, 416], [0, 454]],
    height: 100,
    rim: 4.5,
    bumps: [[110, 36, 26, 34, 7]],
    // A full highlight would hide the black stripe under it.
    material: { ...polishedBlack, gloss: 0.3 },
    markings: [
      [maskPatch(innerStripe, { feather: 2, irregularity: 1.5 }), yellow],
      [maskPatch(outerStripe, { feather: 2, irregularity: 1.5 }), yellow],
    ],
    relief: [carveSuture(), carvePunctures(5, 0.05)],
  },
  scutellum: { halfWidth: 22, y: -4, length: 34, material: satinBlack },
  pronotum: {
    outline: [[0, -156], [64, -154], [120, -164, 'corner'], [144, -124], [154, -60, 'corner'], [122, -8, 'corner'], [60, -6], [0, -2]],
    height: 82,
    squareness: 2.2,
    rim: 4.5,
    material: satinBlack,
    markings: [[maskPatch(pronotalMark, { feather: 2, irregularity: 2 }), orange]],
    relief: [carvePunctures(5, 0.1)],
  },
  head: {
    outline: [[0, -268], [40, -274], [94, -290, 'corner'], [116, -258], [116, -222], [118, -196], [98, -160], [54, -138], [0, -134]],
    height: 64,
    squareness: 2.3,
    rim: 3,
    bumps: [[0, -252, 52, 36, -17]],
    material: satinBlack,
    relief: [carvePunctures(4.5, -0.12)],
  },
  mandibles: {
    outline: [
      [46, -254, 'corner'], [100, -254, 'corner'], [114, -330], [112, -410], [88, -490], [22, -566, 'corner'],
      [50, -510, 'corner'], [26, -500, 'corner'], [62, -480, 'corner'], [40, -464, 'corner'], [72, -448, 'corner'],
      [50, -430, 'corner'], [76, -416, 'corner'], [74, -376], [66, -352, 'corner'], [28, -338, 'corner'], [46, -320, 'corner'],
      [32, -304, 'corner'], [50, -288],
    ],
    height: 28,
    squareness: 1.85,
    elevation: 6,
    material: polishedBlack,
  },
  eye: { position: [107, -240, 26, 18] },
  antenna: {
    kind: 'lamellate',
    path: [[102, -272, -6], [194, -304, 0], [232, -340, 0], [256, -388, 0]],
    radius: 7,
    material: polishedBlack,
  },
  legs: {
    front: [[60, -76, -34], [214, -60, -20], [318, -160, -34], [402, -254, -60]],
    middle: [[64, 50, -38], [228, 40, -22], [326, 136, -38], [432, 186, -60]],
    hind: [[64, 156, -38], [216, 232, -24], [290, 362, -38], [376, 452, -60]],
    radius: 21,
    toothCounts: [5, 1, 1],
    tarsus: 'slender',
    material: polishedBlack,
    relief: [carvePunctures(8, 0.15)],
  },
  fringeColor: '#e0a848',
};
