import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const satinBlack = { ...createSatinMaterial('#28242a', '#0c0a0c'), roughness: 0.2, gloss: 1.15 };
const polishedBlack = createGlossyMaterial('#292226', '#0c090a');
const darkChestnut = createGlossyMaterial('#3c1710', '#160807');

/** European stag: red antlers with a large middle tooth and forked tips, a wide black head and chestnut elytra. */
// prettier-ignore
export const lucanusCervus: Species = {
  speciesId: 'lucanus-cervus',
  view: { azimuth: 180, elevation: 90, roll: 9, lightRoll: 9 },
  elytra: {
    outline: [[0, -14], [76, -12], [132, 0], [156, 56], [160, 180], [142, 304], [88, 396], [0, 430]],
    height: 118,
    rim: 4.5,
    bumps: [[116, 40, 28, 38, 10]],
    material: { ...createGlossyMaterial('#702c18', '#28100a'), roughness: 0.15 },
    markings: [[maskMidline(3, { feather: 12 }), darkChestnut], [maskMargin(4, { feather: 10 }), darkChestnut]],
    relief: [carveSuture(), carvePunctures(5, 0.08)],
  },
  scutellum: { halfWidth: 26, y: -4, length: 36, material: satinBlack },
  pronotum: {
    outline: [
      [0, -138], [56, -136], [104, -144, 'corner'], [124, -106], [136, -62, 'corner'], [112, -10, 'corner'], [56, -6],
      [0, -2],
    ],
    height: 84,
    squareness: 2.15,
    rim: 4.5,
    bumps: [[0, -70, 12, 50, -4]],
    material: satinBlack,
    relief: [carvePunctures(5, 0.16)],
  },
  head: {
    outline: [
      [0, -314, 'corner'], [26, -286, 'corner'], [90, -286], [154, -294, 'corner'], [160, -256], [176, -210],
      [170, -162], [128, -140], [70, -128], [0, -122],
    ],
    height: 76,
    squareness: 2.35,
    rim: 4,
    elevation: 12,
    bumps: [[0, -262, 110, 14, 10], [0, -170, 40, 40, -8], [136, -184, 34, 36, 20]],
    material: satinBlack,
    relief: [carvePunctures(5, 0.2), carveWrinkles(9, 0.12)],
  },
  mandibles: {
    outline: [[76, -260, 'corner'], [132, -260, 'corner'], [140, -304], [92, -306]],
    height: 26,
    elevation: 10,
    horns: [
      {
        path: [
          [104, -272, 10, 35], [160, -346, 18, 33], [198, -440, 22, 30], [192, -534, 18, 25], [152, -614, 10, 20],
          [122, -648, 6, 16],
        ],
      },
      // The two tines of the fork, the middle tooth, then the denticles.
      { path: [[126, -644, 6, 16], [102, -682, 4, 11], [70, -716, 0, 3]] },
      { path: [[134, -636, 6, 15], [94, -642, 4, 11], [52, -636, 0, 3]] },
      { path: [[194, -474, 20, 26], [146, -486, 20, 17], [94, -504, 18, 4]] },
      { path: [[182, -548, 16, 11], [148, -548, 16, 3]] },
      { path: [[168, -582, 14, 10], [136, -576, 14, 3]] },
      { path: [[178, -416, 20, 11], [146, -428, 20, 3]] },
      { path: [[164, -382, 20, 11], [132, -396, 20, 3]] },
    ],
    fillet: 13,
    material: createGlossyMaterial('#9e3818', '#45120a'),
    markings: [[maskGradient('y', -340, -270), darkChestnut], [maskGradient('y', -620, -760), darkChestnut]],
    relief: [carvePunctures(7, 0.06)],
  },
  eye: { position: [156, -258, 26, 19] },
  antenna: {
    kind: 'lamellate',
    path: [[144, -282, -4], [258, -326, 0], [286, -372, 0], [296, -430, 0]],
    radius: 8,
    material: polishedBlack,
  },
  legs: {
    front: [[56, -66, -34], [220, -66, -20], [338, -178, -34], [408, -300, -60]],
    middle: [[60, 50, -38], [234, 58, -22], [326, 180, -38], [410, 286, -60]],
    hind: [[60, 150, -38], [210, 244, -24], [246, 396, -38], [292, 520, -60]],
    radius: 22,
    toothCounts: [3, 3, 3],
    tarsus: 'slender',
    material: polishedBlack,
    relief: [carvePunctures(8, 0.2)],
  },
  fringeColor: '#d8a850',
  hair: [
    {
      path: [[5, -300, -6, 3], [12, -300, -6, 3]],
      direction: [0.15, -1, 0],
      spread: 0.2,
      length: 48,
      count: 130,
      color: '#f0a030',
    },
  ],
};
