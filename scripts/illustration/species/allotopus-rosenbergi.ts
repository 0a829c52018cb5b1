import type { LegShape, Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline, maskMottling } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const paleGold = { ...createMetallicMaterial('#fadc80', '#dcae48', '#846024'), metalness: 0.9, roughness: 0.22 };
const deepGold = { ...createMetallicMaterial('#e8bc54', '#c08e30', '#6c481c'), metalness: 0.9, roughness: 0.24 };
const black = createGlossyMaterial('#261d16', '#0d0907');
const blackTarsus: LegShape = { tarsusFinish: { material: black } };

/** Golden stag: stocky and satin pale gold with black seams. Mandibles angle inward and end in a cluster of teeth. */
// prettier-ignore
export const allotopusRosenbergi: Species = {
  speciesId: 'allotopus-rosenbergi',
  view: { azimuth: 180, elevation: 90, roll: -28, lightRoll: -20 },
  frameCoverage: 0.92,
  elytra: {
    outline: [[0, -14], [90, -12], [152, 2], [180, 66], [184, 190], [160, 320], [98, 414], [0, 450]],
    height: 134,
    rim: 5,
    bumps: [[134, 44, 30, 40, 11]],
    material: paleGold,
    markings: [[maskMottling(60, 0.4), deepGold], [maskMidline(4.5), black], [maskMargin(4), black]],
    relief: [carveSuture(), carvePunctures(4, 0.09)],
  },
  scutellum: { halfWidth: 25, y: 0, length: 40, material: black },
  pronotum: {
    outline: [
      [0, -158], [70, -156], [134, -168, 'corner'], [158, -126], [172, -84], [186, -54, 'corner'], [158, -36],
      [140, -8, 'corner'], [70, -4], [0, 0],
    ],
    height: 104,
    squareness: 2.15,
    rim: 5,
    bumps: [[0, -80, 22, 60, -2]],
    material: paleGold,
    markings: [[maskMottling(50, 0.4), deepGold], [maskMargin(5), black]],
    relief: [carvePunctures(4, 0.11)],
  },
  head: {
    outline: [
      [0, -296], [26, -290], [46, -282], [116, -296, 'corner'], [138, -262], [136, -230], [146, -204], [122, -162],
      [70, -134], [0, -130],
    ],
    height: 76,
    squareness: 2.25,
    rim: 3,
    bumps: [[0, -268, 44, 40, -16], [74, -250, 30, 30, 17]],
    material: paleGold,
    markings: [[maskMargin(3), black]],
    relief: [carvePunctures(4, 0.11)],
  },
  mandibles: {
    outline: [
      [56, -262, 'corner'], [120, -262, 'corner'], [148, -326], [158, -392], [132, -466], [92, -536],
      [34, -592, 'corner'], [52, -548, 'corner'], [18, -546, 'corner'], [58, -520, 'corner'], [22, -508, 'corner'],
      [68, -490, 'corner'], [36, -470, 'corner'], [82, -456, 'corner'], [100, -396], [92, -352], [58, -334, 'corner'],
      [72, -308],
    ],
    height: 38,
    depth: 24,
    squareness: 1.9,
    elevation: 10,
    material: paleGold,
    markings: [[maskGradient('y', -420, -580), deepGold], [maskMargin(3, { feather: 3 }), black]],
    relief: [carvePunctures(4, 0.08)],
  },
  eye: { position: [130, -248, 28, 20] },
  antenna: {
    kind: 'lamellate',
    path: [[122, -280, -6], [208, -322, 0], [232, -364, 0], [236, -414, 0]],
    radius: 8.5,
    material: black,
  },
  legs: {
    front: [[70, -80, -36], [228, -104, -18], [310, -216, -32], [338, -338, -64]],
    middle: [[70, 54, -40], [248, 46, -20], [332, 146, -34], [424, 222, -64]],
    hind: [[70, 166, -40], [230, 250, -20], [282, 380, -34], [354, 478, -64]],
    radius: 26,
    toothCounts: [4, 1, 0],
    tarsus: 'slender',
    material: deepGold,
    shapes: { front: blackTarsus, middle: blackTarsus, hind: blackTarsus },
    relief: [carvePunctures(6, 0.12)],
  },
  fringeColor: '#3a2a16',
};
