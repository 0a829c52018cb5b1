import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline, maskPatch, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSegments, carveStriae, carveSuture } from '../surface/relief';

const yellow = createGlossyMaterial('#f4b428', '#9c5410');
const black = { ...createSatinMaterial('#26242e', '#0b0a0e'), roughness: 0.18, gloss: 1.1 };
const brown = createGlossyMaterial('#8a4a18', '#381a08');

/** Bombardier beetle: a narrow yellow forebody, and ribbed, truncated black elytra with jagged yellow patches. */
// prettier-ignore
export const pheropsophusJessoensis: Species = {
  speciesId: 'pheropsophus-jessoensis',
  elytra: {
    outline: [[0, -16], [56, -12], [116, 20], [150, 110], [180, 260], [184, 380], [162, 446, 'corner'], [80, 458], [0, 444, 'corner']],
    height: 104,
    squareness: 2.2,
    rim: 4,
    material: black,
    markings: [
      [maskPatch([
        [184, 186, 'corner'], [140, 196, 'corner'], [122, 170, 'corner'], [102, 198, 'corner'], [80, 180, 'corner'], [66, 208, 'corner'],
        [34, 212, 'corner'], [44, 238, 'corner'], [30, 262, 'corner'], [66, 262, 'corner'], [84, 292, 'corner'], [106, 266, 'corner'],
        [132, 294, 'corner'], [148, 266, 'corner'], [190, 274, 'corner'],
      ], { spread: 3, irregularity: 2 }), yellow],
      [maskSpots([[96, 50, 27]], { irregularity: 4 }), yellow],
      [maskPatch([[0, 430], [80, 438], [170, 420], [176, 470], [0, 470]], { irregularity: 5 }), yellow],
      [maskMargin(4), yellow],
    ],
    relief: [carveSuture(3), carveStriae({ count: 7, depth: -2.6, width: 0.7 }), carvePunctures(4, 0.08)],
  },
  abdomen: {
    outline: [[0, 20], [90, 50], [146, 240], [156, 420], [122, 520], [56, 584], [0, 606]],
    height: 60,
    depth: 50,
    elevation: -26,
    material: { ...black, colors: createSatinMaterial('#44302a', '#140c0a').colors },
    markings: [[maskGradient('y', 560, 604), brown]],
    relief: [carveSegments(46, 5), carvePunctures(5, 0.15)],
  },
  pronotum: {
    outline: [[0, -180], [58, -184, 'corner'], [84, -136], [78, -76], [56, -30], [60, 2, 'corner'], [0, 4]],
    height: 64,
    elevation: 14,
    rim: 4,
    material: yellow,
    markings: [
      [maskMidline(9), black],
      [maskPatch([[0, -196], [76, -192], [56, -162], [22, -152], [0, -124]]), black],
      [maskPatch([[0, -62], [22, -36], [66, -22], [66, 12], [0, 14]]), black],
    ],
    relief: [carveSuture(1.5), carvePunctures(9, 0.15)],
  },
  head: {
    outline: [[0, -346], [32, -342], [50, -306], [62, -256], [52, -204], [46, -166], [0, -160]],
    height: 52,
    elevation: 12,
    material: yellow,
    markings: [[maskPatch([[0, -260, 'corner'], [26, -274], [28, -244], [0, -208, 'corner']]), black]],
  },
  core: { path: [[0, -200, -4, 30], [0, 30, -8, 42]] },
  mandibles: {
    outline: [[8, -330, 'corner'], [40, -326, 'corner'], [36, -368], [4, -398, 'corner'], [14, -364]],
    height: 15,
    elevation: 6,
    material: brown,
  },
  eye: { position: [57, -274, 32, 23] },
  antenna: {
    kind: 'filiform',
    path: [
      [40, -312, 20], [92, -348, 20], [114, -372, 20], [144, -408, 20], [166, -442, 20], [184, -478, 20], [196, -514, 20],
      [202, -550, 20], [202, -586, 20], [196, -620, 20],
    ],
    radius: 10,
    material: yellow,
    markings: [[maskGradient('y', -360, -500), brown]],
  },
  palps: { paths: [[[30, -332, 0], [58, -374, 0], [54, -420, 0]]], radius: 6, material: yellow },
  legs: {
    front: [[36, -80, -20], [180, -104, 0], [262, -214, -34], [352, -284, -76]],
    middle: [[50, 80, -30], [254, 66, -4], [344, 198, -36], [454, 268, -76]],
    hind: [[60, 200, -30], [286, 326, -6], [314, 512, -36], [410, 644, -76]],
    radius: 22,
    tarsus: 'slender',
    material: yellow,
    markings: [[maskSpots([[180, -104, 20], [254, 66, 24], [286, 326, 26]], { feather: 8 }), black], [maskGradient('z', -34, -90), brown]],
  },
};
