import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const limeGold = { ...createMetallicMaterial('#ecdc3c', '#b0d028', '#3ca448'), roughness: 0.2, gloss: 0.6 };
const green = { ...createMetallicMaterial('#78b030', '#388838', '#104c44'), roughness: 0.16 };
const copper = createMetallicMaterial('#f47038', '#d03430', '#701c40');
const darkBronze = { ...createGlossyMaterial('#7c3c28', '#1c0e10'), gloss: 1.3 };

/** Papuan stag: a lime-gold oval, a tiny copper head, parallel upcurved hairy mandibles and fan-shaped foreleg spurs. */
// prettier-ignore
export const lamprimaAdolphinae: Species = {
  speciesId: 'lamprima-adolphinae',
  view: { azimuth: 80, elevation: 46, roll: 24, lightRoll: 46 },
  elytra: {
    outline: [[0, -40], [96, -30], [160, 2], [180, 70], [178, 190], [146, 320], [82, 412], [0, 444]],
    height: 132,
    depth: 34,
    rim: 5,
    bumps: [[134, 50, 30, 40, 9]],
    material: limeGold,
    markings: [[maskMargin(5, { feather: 8 }), green], [maskMidline(3, { feather: 7 }), green]],
    relief: [carveSuture(), carveWrinkles(16, 0.2), carvePunctures(6, 0.1)],
  },
  scutellum: { halfWidth: 26, y: 8, length: 42, material: green },
  pronotum: {
    outline: [[0, -196], [48, -198], [84, -208, 'corner'], [140, -158], [176, -76, 'corner'], [146, -6, 'corner'], [70, 6], [0, 16]],
    height: 130,
    depth: 50,
    rim: 5,
    bumps: [[134, -84, 14, 20, -6]],
    material: limeGold,
    markings: [[maskMargin(5, { feather: 8 }), green]],
    relief: [carvePunctures(7, 0.2)],
  },
  head: {
    outline: [[0, -290], [36, -292], [70, -294, 'corner'], [80, -250], [76, -204], [50, -168], [0, -160]],
    height: 62,
    depth: 36,
    squareness: 2.3,
    rim: 3,
    bumps: [[0, -262, 28, 34, -12]],
    material: copper,
    relief: [carvePunctures(8, 0.4)],
  },
  mandibles: {
    outline: [[20, -266, 'corner'], [64, -266, 'corner'], [64, -310], [24, -310]],
    height: 22,
    horns: [
      { path: [[42, -276, 4, 28], [54, -352, 4, 26], [62, -432, 24, 24], [66, -498, 70, 22], [64, -536, 124, 19]], section: [0.8, 1, 1] },
      // The three points of the tip.
      { path: [[64, -534, 120, 16], [62, -546, 152, 11], [58, -546, 180, 4]] },
      { path: [[64, -530, 112, 15], [60, -560, 126, 9], [56, -580, 140, 4]] },
      { path: [[64, -522, 104, 15], [60, -508, 128, 9], [56, -502, 146, 4]] },
    ],
    fillet: 10,
    material: darkBronze,
    markings: [[maskGradient('y', -520, -320), copper]],
    relief: [carvePunctures(8, 0.12)],
  },
  eye: { position: [72, -246, 20, 20] },
  antenna: {
    kind: 'lamellate',
    path: [[66, -276, -8], [156, -298, 0], [190, -334, 0], [208, -382, 0]],
    radius: 7.5,
    material: darkBronze,
  },
  legs: {
    front: [[60, -100, -44], [226, -96, -36], [336, -196, -92], [410, -300, -116]],
    middle: [[70, 50, -50], [250, 66, -36], [340, 150, -94], [446, 206, -116]],
    hind: [[70, 160, -50], [226, 262, -36], [272, 396, -92], [320, 510, -116]],
    farSide: {
      front: [[60, -100, -40], [256, -90, 10], [380, -170, -50], [490, -260, -96]],
      middle: [[70, 50, -40], [270, 70, 24], [380, 150, -44], [486, 236, -96]],
      hind: [[70, 160, -40], [240, 270, 20], [320, 390, -36], [380, 500, -104]],
    },
    radius: 25,
    toothCounts: [5, 2, 1],
    tarsus: 'slender',
    shapes: {
      front: {
        tibia: { spikes: [{ at: 0.94, length: 66, side: 'inner', lean: 20, fanAngle: 65 }] },
        tarsusFinish: { material: darkBronze },
      },
      middle: { tarsusFinish: { material: darkBronze } },
      hind: { tarsusFinish: { material: darkBronze } },
    },
    material: green,
    relief: [carvePunctures(8, 0.2)],
  },
  fringeColor: '#e8c868',
  hair: [
    {
      path: [[36, -324, 12, 7], [42, -380, 16, 7], [47, -432, 32, 7], [50, -484, 66, 7]],
      direction: [-1, 0.2, 0.6],
      spread: 0.35,
      length: 26,
      count: 900,
      color: '#f0c060',
    },
  ],
};
