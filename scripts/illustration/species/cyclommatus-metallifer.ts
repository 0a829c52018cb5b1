import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const copper = { ...createMetallicMaterial('#d08a44', '#98552a', '#422618'), roughness: 0.14 };
const bronze = { ...createMetallicMaterial('#b8803e', '#7c5428', '#33261a'), roughness: 0.17 };
const darkBronze = createMetallicMaterial('#6c4424', '#42281a', '#1e1410');

/** Metallic stag: slender and copper-bronze. Thin mandibles as long as the body, with one tooth and serrated tips. */
// prettier-ignore
export const cyclommatusMetallifer: Species = {
  speciesId: 'cyclommatus-metallifer',
  view: { azimuth: 180, elevation: 90, roll: 40, lightRoll: 30 },
  elytra: {
    outline: [[0, -12], [56, -10], [100, 0, 'corner'], [113, 46], [112, 144], [98, 244], [60, 316], [0, 344]],
    height: 84,
    rim: 3.5,
    bumps: [[82, 28, 22, 28, 8]],
    material: copper,
    markings: [[maskMidline(2, { feather: 4 }), darkBronze], [maskMargin(3, { feather: 5 }), darkBronze]],
    relief: [carveSuture(3.5), carvePunctures(5, 0.05)],
  },
  scutellum: { halfWidth: 17, y: -3, length: 28, material: darkBronze },
  pronotum: {
    outline: [
      [0, -112], [50, -110], [96, -118, 'corner'], [104, -90], [116, -62, 'corner'], [96, -36], [84, -7, 'corner'],
      [42, -4], [0, -1],
    ],
    height: 66,
    rim: 3.5,
    material: bronze,
    markings: [[maskMargin(3, { feather: 5 }), darkBronze]],
    relief: [carvePunctures(4, -0.1)],
  },
  head: {
    outline: [
      [0, -244, 'corner'], [24, -228, 'corner'], [70, -240], [116, -246, 'corner'], [124, -208], [116, -166],
      [96, -120], [54, -94], [0, -90],
    ],
    height: 60,
    squareness: 2.2,
    rim: 3,
    bumps: [[0, -208, 52, 48, -22], [80, -208, 24, 36, 12]],
    material: bronze,
    relief: [carvePunctures(4, -0.12)],
  },
  mandibles: {
    outline: [
      [62, -216, 'corner'], [110, -216, 'corner'], [130, -300], [140, -420], [138, -540], [122, -660], [92, -756],
      [40, -826, 'corner'], [68, -768, 'corner'], [42, -760, 'corner'], [78, -742, 'corner'], [66, -730, 'corner'],
      [84, -722, 'corner'], [71, -709, 'corner'], [89, -701, 'corner'], [76, -688, 'corner'], [94, -680, 'corner'],
      [62, -658, 'corner'], [96, -642], [106, -590], [106, -536], [94, -508], [48, -500, 'corner'], [94, -470],
      [106, -424], [100, -350], [90, -318, 'corner'], [66, -306, 'corner'], [82, -284],
    ],
    height: 24,
    depth: 18,
    elevation: 8,
    material: copper,
    markings: [[maskGradient('y', -560, -900), darkBronze], [maskMargin(1, { feather: 4 }), darkBronze]],
  },
  eye: { position: [116, -204, 20, 17] },
  antenna: {
    kind: 'lamellate',
    path: [[108, -232, -6], [196, -300, 0], [216, -348, 0], [218, -402, 0]],
    radius: 6,
    material: createGlossyMaterial('#3c2618', '#160d08'),
  },
  legs: {
    front: [[46, -56, -30], [184, -78, -16], [274, -202, -30], [312, -340, -54]],
    middle: [[46, 40, -32], [186, 36, -18], [264, 138, -32], [346, 226, -54]],
    hind: [[46, 116, -32], [162, 186, -20], [194, 314, -32], [232, 430, -54]],
    radius: 17,
    toothCounts: [0, 0, 0],
    tarsus: 'slender',
    material: bronze,
    markings: [[maskGradient('z', -22, -40), createGlossyMaterial('#3c2618', '#160d08')]],
  },
  fringeColor: '#f0c870',
};
