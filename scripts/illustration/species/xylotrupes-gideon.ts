import type { Species } from '../anatomy/types';
import { maskMargin, maskMidline } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const redBrown = { ...createGlossyMaterial('#74241a', '#280a08'), gloss: 1.15 };
const blackBrown = { ...createGlossyMaterial('#4c1e19', '#160807'), gloss: 1.35 };

/** Gideon beetle: a smooth, dark red-brown oval with two equally long, forked horns, one above the other. */
// prettier-ignore
export const xylotrupesGideon: Species = {
  speciesId: 'xylotrupes-gideon',
  view: { azimuth: 50, elevation: 18, roll: 20, lightRoll: 54 },
  frameCoverage: 0.94,
  elytra: {
    outline: [[0, -52], [82, -38], [148, 6], [182, 92], [190, 200], [166, 320], [100, 408], [0, 438]],
    height: 170,
    depth: 30,
    squareness: 2,
    rim: 4,
    bumps: [[136, 56, 34, 44, 7]],
    material: redBrown,
    markings: [[maskMidline(5, { feather: 20 }), blackBrown], [maskMargin(2, { feather: 8 }), blackBrown]],
    relief: [carveSuture(), carvePunctures(6, 0.05), carveWrinkles(36, 0.15)],
  },
  scutellum: { halfWidth: 32, y: -8, length: 52, material: blackBrown },
  pronotum: {
    outline: [[0, -198], [62, -206, 'corner'], [124, -160], [158, -86], [148, -6, 'corner'], [78, 18], [0, 28]],
    height: 160,
    depth: 58,
    elevation: [[-206, 0], [28, 14]],
    rim: 4,
    horns: [
      { path: [[0, -88, 110, 72], [0, -156, 204, 46], [0, -256, 278, 31], [0, -376, 312, 23], [0, -476, 304, 20]] },
      { path: [[6, -478, 304, 16], [36, -518, 296, 14], [72, -560, 276, 4]] },
    ],
    fillet: 26,
    material: blackBrown,
    relief: [carvePunctures(7, 0.04)],
  },
  head: {
    outline: [[0, -300], [40, -292], [62, -258], [68, -206], [50, -162], [0, -152]],
    height: 50,
    depth: 40,
    elevation: -16,
    horns: [
      { path: [[0, -250, -4, 42], [0, -344, -6, 29], [0, -444, 10, 24], [0, -528, 54, 21], [0, -566, 94, 19]] },
      { path: [[6, -566, 96, 15], [36, -580, 132, 14], [70, -580, 182, 4]] },
    ],
    fillet: 18,
    material: blackBrown,
  },
  eye: { position: [55, -250, -4, 21] },
  antenna: {
    kind: 'lamellate',
    path: [[42, -274, -30], [80, -308, -46], [96, -350, -58], [100, -400, -64]],
    radius: 7.5,
    material: createGlossyMaterial('#9a4a1c', '#40190a'),
  },
  legs: {
    front: [[54, -84, -46], [176, -160, -86], [190, -262, -212], [190, -398, -252]],
    middle: [[64, 46, -68], [214, 36, -84], [248, 20, -220], [330, -56, -254]],
    hind: [[64, 160, -68], [212, 280, -80], [236, 346, -210], [262, 452, -252]],
    farSide: {
      front: [[54, -84, -46], [104, -90, -124], [104, -176, -224], [100, -310, -252]],
      middle: [[40, 80, -68], [70, 176, -126], [50, 160, -232], [20, 70, -254]],
      hind: [[40, 210, -68], [56, 340, -120], [30, 336, -230], [14, 410, -254]],
    },
    radius: 27,
    toothCounts: [3, 2, 2],
    tarsus: 'slender',
    material: blackBrown,
    relief: [carvePunctures(9, 0.18)],
  },
  fringeColor: '#c98a35',
};
