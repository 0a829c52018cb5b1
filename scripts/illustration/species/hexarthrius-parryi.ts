import type { Species } from '../anatomy/types';
import type { Outline } from '../geometry/outline';
import { maskMargin, maskMidline, maskPatch } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const satinBlack = { ...createSatinMaterial('#28252c', '#0c0a0d'), roughness: 0.2, gloss: 1.2 };
const polishedBlack = { ...createGlossyMaterial('#272128', '#0b090c'), gloss: 1.25 };
const orange = { ...createGlossyMaterial('#f09420', '#b85410'), roughness: 0.14, gloss: 0.6 };

// prettier-ignore
const rearPatch: Outline = [
  [10, 186, 'corner'], [50, 126], [116, 92], [174, 116], [180, 220], [154, 320], [94, 398], [10, 432, 'corner'],
];

/** Orange-back stag: black with two orange rear patches, a humped head and thick down-curved forked mandibles. */
// prettier-ignore
export const hexarthriusParryi: Species = {
  speciesId: 'hexarthrius-parryi',
  view: { azimuth: 188, elevation: 80, roll: 16 },
  frameCoverage: 0.97,
  elytra: {
    outline: [[0, -22], [90, -16], [154, 0, 'corner'], [180, 62], [184, 184], [160, 310], [98, 402], [0, 438]],
    height: 120,
    rim: 5,
    bumps: [[122, 38, 28, 36, 10]],
    material: { ...polishedBlack, roughness: 0.13, gloss: 0.9 },
    markings: [
      [maskPatch(rearPatch, { feather: 12, spread: 10, irregularity: 3 }), createGlossyMaterial('#8c3010', '#3c1208')],
      [maskPatch(rearPatch, { feather: 10, spread: -4, irregularity: 3 }), orange],
      [maskMidline(6, { feather: 3 }), polishedBlack],
      [maskMargin(7, { feather: 4 }), polishedBlack],
    ],
    relief: [carveSuture(), carvePunctures(5, 0.06)],
  },
  scutellum: { halfWidth: 25, y: -2, length: 38, material: polishedBlack },
  pronotum: {
    outline: [
      [0, -156], [74, -154], [140, -166], [166, -144], [170, -100], [180, -56, 'corner'], [154, -38],
      [140, -6, 'corner'], [70, -2], [0, 2],
    ],
    height: 104,
    squareness: 2.2,
    rim: 5,
    material: satinBlack,
    relief: [carvePunctures(6, -0.3)],
  },
  head: {
    outline: [
      [0, -336, 'corner'], [24, -310], [50, -298, 'corner'], [138, -306, 'corner'], [158, -268], [156, -238],
      [162, -206], [134, -160], [76, -132], [0, -128],
    ],
    height: 92,
    squareness: 2.2,
    rim: 3,
    bumps: [[0, -280, 44, 46, -18], [70, -232, 38, 40, 30]],
    material: satinBlack,
    relief: [carvePunctures(7, -0.35)],
  },
  mandibles: {
    outline: [[70, -266, 'corner'], [134, -266, 'corner'], [136, -316], [80, -316]],
    height: 28,
    elevation: 14,
    horns: [
      {
        path: [
          [102, -280, 16, 42], [140, -366, 40, 39], [160, -460, 42, 34], [148, -550, 18, 28], [116, -620, -14, 21],
        ],
      },
      // The two tines of the fork, the main tooth, then the denticles.
      { path: [[120, -612, -10, 19], [108, -668, -26, 15], [88, -722, -40, 4]] },
      { path: [[118, -616, -10, 18], [80, -638, -16, 12], [38, -648, -22, 4]] },
      { path: [[150, -500, 34, 22], [106, -516, 34, 14], [56, -536, 30, 3]] },
      { path: [[142, -444, 42, 13], [106, -452, 44, 3]] },
      { path: [[134, -406, 42, 13], [94, -416, 44, 3]] },
      { path: [[112, -348, 34, 18], [62, -366, 36, 3]] },
    ],
    fillet: 13,
    material: { ...polishedBlack, roughness: 0.12 },
    relief: [carvePunctures(6, -0.12)],
  },
  eye: { position: [150, -254, 26, 20] },
  antenna: {
    kind: 'lamellate',
    path: [[138, -286, -4], [238, -322, 10], [270, -362, 10], [284, -416, 10]],
    radius: 8.5,
    material: polishedBlack,
  },
  legs: {
    front: [[66, -80, -36], [246, -90, -10], [330, -196, -46], [388, -306, -80]],
    middle: [[66, 50, -40], [264, 56, -10], [340, 150, -46], [430, 216, -80]],
    hind: [[66, 160, -40], [248, 250, -10], [268, 384, -46], [310, 490, -80]],
    radius: 28,
    toothCounts: [5, 1, 0],
    tarsus: 'slender',
    material: polishedBlack,
    relief: [carvePunctures(8, 0.2)],
  },
  fringeColor: '#d8963a',
};
