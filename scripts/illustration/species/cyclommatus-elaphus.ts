import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline, maskPatch, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const greenGold = { ...createMetallicMaterial('#c0b444', '#648c34', '#164a38'), roughness: 0.1 };
const satinGreen = { ...createMetallicMaterial('#a0a63e', '#4e7e36', '#143c30'), roughness: 0.2 };
const darkGreen = createMetallicMaterial('#44602c', '#244028', '#10221c');
const yellow = createGlossyMaterial('#f4b828', '#b06c14');

/** Emerald stag: green-gold, with a very wide hollowed head, a narrow waist and thick, bent, jagged mandibles. */
// prettier-ignore
export const cyclommatusElaphus: Species = {
  speciesId: 'cyclommatus-elaphus',
  view: { azimuth: 180, elevation: 90, roll: -32, lightRoll: -20 },
  elytra: {
    outline: [[0, -12], [62, -10], [112, 2], [130, 52], [130, 156], [112, 266], [68, 342], [0, 372]],
    height: 98,
    rim: 4,
    bumps: [[94, 32, 24, 30, 9]],
    material: greenGold,
    markings: [[maskMidline(2, { feather: 5 }), darkGreen], [maskMargin(3, { feather: 5 }), darkGreen]],
    relief: [carveSuture(3.5), carvePunctures(5, 0.05)],
  },
  scutellum: { halfWidth: 19, y: -3, length: 30, material: darkGreen },
  pronotum: {
    outline: [
      [0, -122], [56, -120], [112, -128, 'corner'], [118, -102], [130, -78, 'corner'], [98, -44], [78, -8, 'corner'],
      [40, -5], [0, -2],
    ],
    height: 72,
    rim: 4,
    material: satinGreen,
    markings: [[maskMargin(3, { feather: 5 }), darkGreen]],
    relief: [carvePunctures(4, -0.1)],
  },
  head: {
    outline: [
      [0, -282, 'corner'], [30, -260, 'corner'], [96, -276], [168, -292, 'corner'], [174, -246], [158, -192],
      [122, -134], [64, -104], [0, -100],
    ],
    height: 70,
    squareness: 2.3,
    rim: 3,
    bumps: [[0, -226, 78, 54, -34], [120, -232, 28, 46, 14]],
    horns: [{ path: [[0, -150, 56, 6], [64, -166, 56, 8], [116, -218, 58, 10], [146, -282, 44, 7]] }],
    fillet: 16,
    material: satinGreen,
    relief: [carvePunctures(4, -0.12)],
  },
  mandibles: {
    outline: [
      [88, -250, 'corner'], [156, -250, 'corner'], [186, -330], [222, -430], [230, -520], [204, -624], [158, -722],
      [80, -806, 'corner'], [112, -746, 'corner'], [74, -744, 'corner'], [124, -716, 'corner'], [104, -702, 'corner'],
      [136, -692, 'corner'], [116, -676, 'corner'], [146, -668, 'corner'], [92, -640, 'corner'], [154, -620],
      [174, -560], [176, -488], [158, -444], [88, -436, 'corner'], [132, -396], [126, -358, 'corner'],
      [100, -350, 'corner'], [112, -326, 'corner'], [86, -316, 'corner'], [98, -294, 'corner'],
    ],
    height: 36,
    depth: 24,
    elevation: [[-810, -34], [-660, -4], [-480, 26], [-360, 22], [-250, 8]],
    material: satinGreen,
    markings: [
      [maskGradient('y', -320, -460), greenGold],
      [maskGradient('y', -600, -860), darkGreen],
      [maskPatch([[112, -280], [140, -284], [160, -342], [164, -392], [130, -338]], { feather: 10 }), yellow],
      [maskMargin(1, { feather: 4 }), darkGreen],
    ],
  },
  core: { path: [[0, -130, -20, 70], [0, 20, -20, 62]], section: [1, 1, 0.42] },
  eye: { position: [165, -240, 22, 19] },
  antenna: {
    kind: 'lamellate',
    path: [[156, -272, -8], [262, -318, 0], [298, -360, 0], [316, -416, 0]],
    radius: 6.5,
    material: createGlossyMaterial('#2a2c1c', '#0e100a'),
  },
  legs: {
    front: [[46, -62, -30], [206, -62, -16], [334, -150, -30], [416, -270, -60]],
    middle: [[50, 42, -34], [216, 54, -16], [286, 176, -32], [362, 284, -60]],
    hind: [[50, 126, -34], [188, 216, -16], [208, 356, -32], [236, 482, -60]],
    radius: 19,
    toothCounts: [1, 0, 0],
    tarsus: 'slender',
    material: satinGreen,
    markings: [
      [maskGradient('z', -24, -42), darkGreen],
      [maskSpots([[156, -62, 28], [168, 50, 28], [148, 190, 28]], { feather: 12 }), yellow],
    ],
  },
  fringeColor: '#f0c860',
};
