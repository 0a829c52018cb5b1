import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline, maskMottling } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const black = { ...createGlossyMaterial('#2b2730', '#0b090d'), gloss: 1.4 };
const seam = { ...createGlossyMaterial('#2c1a12'), gloss: 0.7 };

/** Five-horned beetle: one long, thin head horn and four thoracic horns, all black, before cream, dark-edged elytra. */
// prettier-ignore
export const eupatorusGracilicornis: Species = {
  speciesId: 'eupatorus-gracilicornis',
  view: { azimuth: 37, elevation: 15, roll: 2, lightRoll: 34 },
  frameCoverage: 0.96,
  elytra: {
    outline: [[0, -46], [90, -34], [160, 4], [192, 90], [200, 220], [178, 360], [108, 462], [0, 496]],
    height: 196,
    depth: 30,
    squareness: 2.15,
    rim: 5,
    bumps: [[146, 56, 36, 46, 10]],
    material: createGlossyMaterial('#fbe8b0', '#d0a658'),
    markings: [
      [maskMottling(90, 0.3), createGlossyMaterial('#f2d48c', '#c49848')],
      [maskGradient('z', 70, -70), createGlossyMaterial('#e6bc6c', '#a4742c')],
      [maskMidline(10, { feather: 2.5 }), seam],
      [maskMargin(1.5), seam],
    ],
    relief: [carveSuture(), carvePunctures(9, 0.07), carveWrinkles(34, 0.2)],
  },
  scutellum: { halfWidth: 36, y: -2, length: 60, material: black },
  pronotum: {
    outline: [[0, -204], [66, -212, 'corner'], [132, -168], [166, -92], [152, -8, 'corner'], [80, 14], [0, 24]],
    height: 158,
    depth: 58,
    elevation: [[-210, 0], [24, 14]],
    rim: 4,
    horns: [
      // The upper pair, then the lateral pair.
      { path: [[50, -88, 126, 40], [70, -100, 210, 24], [84, -126, 292, 15], [88, -174, 366, 3]] },
      { path: [[112, -116, 74, 40], [186, -122, 116, 24], [244, -132, 176, 14], [276, -156, 250, 3]] },
    ],
    fillet: 26,
    material: black,
    relief: [carvePunctures(8, 0.04)],
  },
  head: {
    outline: [[0, -310], [40, -302], [64, -266], [70, -214], [52, -168], [0, -158]],
    height: 52,
    depth: 40,
    elevation: -14,
    horns: [
      {
        path: [
          [0, -262, 0, 40], [0, -390, 14, 28], [0, -540, 74, 23], [0, -660, 190, 19], [0, -700, 334, 15],
          [0, -650, 466, 10], [0, -546, 550, 3],
        ],
      },
    ],
    fillet: 20,
    material: black,
  },
  eye: { position: [57, -258, 0, 22], color: '#5a2e12' },
  antenna: {
    kind: 'lamellate',
    path: [[44, -284, -28], [84, -312, -42], [104, -346, -50], [114, -388, -54]],
    radius: 8,
    material: createGlossyMaterial('#8a461c', '#3c1c0c'),
  },
  legs: {
    front: [[56, -90, -48], [184, -176, -88], [190, -280, -228], [186, -416, -272]],
    middle: [[66, 56, -70], [236, 56, -84], [270, 56, -236], [366, 20, -274]],
    hind: [[66, 190, -70], [236, 320, -74], [256, 410, -222], [280, 520, -272]],
    farSide: {
      front: [[56, -90, -48], [160, -170, -100], [176, -260, -230], [190, -390, -272]],
      middle: [[50, 60, -70], [136, 90, -116], [140, 84, -244], [170, 4, -274]],
      hind: [[40, 200, -70], [56, 320, -136], [36, 310, -250], [16, 210, -274]],
    },
    radius: 28,
    toothCounts: [3, 3, 3],
    tarsus: 'slender',
    material: black,
    relief: [carvePunctures(9, 0.2)],
  },
  fringeColor: '#b9772e',
};
