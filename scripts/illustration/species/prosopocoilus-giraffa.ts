import type { Species } from '../anatomy/types';
import { maskGradient } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const satinBlack = { ...createSatinMaterial('#232634', '#0a0b10'), roughness: 0.2, gloss: 1.2 };
const polishedBlack = { ...createGlossyMaterial('#222330', '#09090e'), gloss: 1.3 };

/** Giraffe stag: long, slim and black. Very long wavy mandibles with many teeth, the largest below the hooked tip. */
// prettier-ignore
export const prosopocoilusGiraffa: Species = {
  speciesId: 'prosopocoilus-giraffa',
  frameCoverage: 0.96,
  elytra: {
    outline: [[0, -14], [70, -12], [124, 0, 'corner'], [139, 56], [139, 180], [122, 310], [74, 404], [0, 440]],
    height: 96,
    squareness: 2.1,
    rim: 4.5,
    bumps: [[102, 34, 26, 36, 9]],
    material: { ...polishedBlack, roughness: 0.13 },
    relief: [carveSuture(), carvePunctures(6, 0.06)],
  },
  scutellum: { halfWidth: 22, y: -4, length: 36, material: polishedBlack },
  pronotum: {
    outline: [
      [0, -150], [64, -148], [120, -162, 'corner'], [136, -142, 'corner'], [158, -132, 'corner'], [151, -94],
      [160, -46, 'corner'], [134, -30], [116, -8, 'corner'], [60, -5], [0, -2],
    ],
    height: 80,
    squareness: 2.2,
    rim: 4.5,
    bumps: [[0, -80, 20, 54, -2]],
    material: satinBlack,
    relief: [carvePunctures(4.5, -0.1)],
  },
  head: {
    outline: [
      [0, -296], [20, -292], [42, -274, 'corner'], [84, -284], [124, -286, 'corner'], [134, -252], [130, -226],
      [134, -200], [114, -156], [66, -128], [0, -124],
    ],
    height: 64,
    squareness: 2.25,
    rim: 3,
    bumps: [[0, -256, 46, 40, -14], [76, -250, 28, 26, 12]],
    material: satinBlack,
    relief: [carvePunctures(4.5, -0.13)],
  },
  mandibles: {
    outline: [
      [56, -254, 'corner'], [118, -254, 'corner'], [150, -322], [158, -392], [140, -470], [132, -540], [154, -612],
      [180, -682], [176, -758], [130, -830], [46, -876, 'corner'], [84, -832, 'corner'], [48, -816, 'corner'],
      [104, -804, 'corner'], [116, -786, 'corner'], [80, -764, 'corner'], [128, -756, 'corner'], [133, -740, 'corner'],
      [100, -720, 'corner'], [132, -708, 'corner'], [104, -682], [26, -668, 'corner'], [32, -652], [74, -618],
      [88, -572], [84, -546, 'corner'], [56, -528, 'corner'], [85, -512, 'corner'], [88, -494, 'corner'],
      [64, -474, 'corner'], [96, -460, 'corner'], [103, -420], [86, -378], [38, -358, 'corner'], [68, -320],
    ],
    height: 34,
    depth: 22,
    squareness: 1.9,
    elevation: 8,
    material: satinBlack,
    markings: [[maskGradient('y', -280, -400), polishedBlack]],
  },
  eye: { position: [124, -240, 24, 19] },
  antenna: {
    kind: 'lamellate',
    path: [[118, -272, -6], [216, -336, 0], [240, -386, 0], [244, -444, 0]],
    radius: 7.5,
    material: polishedBlack,
  },
  legs: {
    front: [[60, -76, -34], [218, -88, -20], [314, -218, -34], [366, -356, -60]],
    middle: [[60, 50, -38], [220, 50, -22], [304, 168, -38], [396, 258, -60]],
    hind: [[60, 150, -38], [192, 226, -24], [236, 370, -38], [306, 476, -60]],
    radius: 23,
    toothCounts: [5, 1, 0],
    tarsus: 'slender',
    material: polishedBlack,
    relief: [carvePunctures(8, 0.15)],
  },
  fringeColor: '#dba24a',
  hair: [
    {
      path: [[4, -286, -8, 3], [10, -286, -8, 3]],
      direction: [0.1, -1, 0],
      spread: 0.22,
      length: 38,
      count: 120,
      color: '#f09a30',
    },
  ],
};
