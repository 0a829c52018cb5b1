import type { Species } from '../anatomy/types';
import { maskMargin } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const brownishBlack = { ...createSatinMaterial('#3c2a26', '#140c0b'), roughness: 0.32 };
const polishedBrown = createGlossyMaterial('#362320', '#110a09');

/** Little stag: small, narrow and matte brownish black. Thin, nearly straight mandibles with one small tooth each. */
// prettier-ignore
export const dorcusRectus: Species = {
  speciesId: 'dorcus-rectus',
  view: { azimuth: 180, elevation: 90, roll: 22, lightRoll: 22 },
  frameCoverage: 0.86,
  elytra: {
    outline: [[0, -14], [76, -12], [132, 0, 'corner'], [144, 56], [146, 200], [132, 336], [82, 430], [0, 464]],
    height: 90,
    squareness: 2.2,
    rim: 4.5,
    bumps: [[106, 34, 26, 34, 8]],
    material: { ...createSatinMaterial('#3e261f', '#170c09'), roughness: 0.27 },
    markings: [[maskMargin(6, { feather: 8 }), polishedBrown]],
    relief: [carveSuture(), carvePunctures(5.5, 0.22)],
  },
  scutellum: { halfWidth: 23, y: -4, length: 34, material: polishedBrown },
  pronotum: {
    outline: [
      [0, -158], [64, -156], [112, -166], [136, -170, 'corner'], [154, -132], [154, -96], [160, -58, 'corner'],
      [142, -34], [128, -9, 'corner'], [64, -6], [0, -2],
    ],
    height: 74,
    squareness: 2.3,
    rim: 4.5,
    material: brownishBlack,
    relief: [carvePunctures(4.5, -0.13)],
  },
  head: {
    outline: [
      [0, -278], [34, -280, 'corner'], [44, -268, 'corner'], [100, -270, 'corner'], [122, -240], [120, -206],
      [108, -166], [64, -136], [0, -132],
    ],
    height: 56,
    squareness: 2.35,
    rim: 3,
    bumps: [[0, -258, 48, 30, -9]],
    material: brownishBlack,
    relief: [carvePunctures(4.5, -0.13)],
  },
  mandibles: {
    outline: [
      [56, -244, 'corner'], [102, -244, 'corner'], [116, -310], [120, -384], [108, -454], [82, -510],
      [38, -542, 'corner'], [60, -502], [79, -462], [86, -436, 'corner'], [46, -432, 'corner'], [76, -402], [84, -364],
      [76, -304],
    ],
    height: 25,
    depth: 18,
    elevation: 6,
    material: { ...polishedBrown, roughness: 0.14 },
  },
  eye: { position: [112, -232, 20, 18] },
  antenna: {
    kind: 'lamellate',
    path: [[104, -258, -6], [176, -306, 0], [212, -330, 0], [238, -370, 0]],
    radius: 7.5,
    material: polishedBrown,
  },
  legs: {
    front: [[60, -80, -32], [204, -76, -20], [282, -172, -34], [346, -256, -56]],
    middle: [[60, 56, -36], [206, 84, -22], [250, 200, -36], [312, 290, -56]],
    hind: [[60, 170, -36], [186, 262, -24], [202, 396, -36], [238, 506, -56]],
    radius: 22,
    toothCounts: [5, 1, 1],
    tarsus: 'slender',
    material: polishedBrown,
    relief: [carvePunctures(8, 0.2)],
  },
  fringeColor: '#c99450',
  hair: [
    {
      path: [[3, -274, -8, 3], [9, -274, -8, 3]],
      direction: [0.15, -1, 0],
      spread: 0.22,
      length: 30,
      count: 90,
      color: '#e89a3c',
    },
  ],
};
