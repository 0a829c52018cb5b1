import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMottling } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const slate = { ...createSatinMaterial('#565c6a', '#22252e'), roughness: 0.36 };
const darkSlate = { ...createSatinMaterial('#3c404c', '#16181e'), roughness: 0.3 };
const black = { ...createGlossyMaterial('#2e2e38', '#0c0c10'), gloss: 1.35 };

/**
 * Little bull beetle: a round slate body, and a thin head horn that curves back to meet a thick, forked thoracic horn
 * lined with hair.
 */
// prettier-ignore
export const diloboderusAbderus: Species = {
  speciesId: 'diloboderus-abderus',
  view: { azimuth: 302, elevation: 14, roll: 5, lightRoll: 50 },
  frameCoverage: 0.86,
  elytra: {
    outline: [[0, -50], [104, -38], [176, 2], [208, 84], [212, 180], [184, 286], [112, 362], [0, 388]],
    height: 204,
    depth: 34,
    squareness: 2.1,
    rim: 5,
    bumps: [[154, 52, 36, 44, 10]],
    material: slate,
    markings: [[maskMottling(60, 0.4), darkSlate], [maskMargin(-0.5), black]],
    relief: [carveSuture(5), carvePunctures(5, 0.12), carveWrinkles(28, 0.3)],
  },
  scutellum: { halfWidth: 34, y: 4, length: 50, material: black },
  pronotum: {
    outline: [[0, -206], [86, -216, 'corner'], [152, -166], [184, -86], [170, -4, 'corner'], [92, 20], [0, 30]],
    height: 196,
    depth: 60,
    elevation: [[-216, -6], [30, 12]],
    rim: 5,
    cuts: [{ point: [0, -160, 104], normal: [0, -1, 0.3], scoopRadius: 130, bevel: 30 }],
    horns: [
      { path: [[0, -62, 152, 72], [0, -106, 232, 52], [0, -176, 286, 38], [0, -236, 308, 31]] },
      { path: [[6, -220, 304, 28], [44, -250, 342, 22], [74, -278, 398, 7]] },
    ],
    fillet: 22,
    material: slate,
    markings: [[maskGradient('z', 170, 290), black], [maskMargin(-0.5), black]],
    relief: [carvePunctures(6, 0.1)],
  },
  head: {
    outline: [[0, -350], [44, -344], [70, -300], [80, -240], [60, -184], [0, -174]],
    height: 52,
    depth: 40,
    elevation: [[-350, -32], [-174, -12]],
    rim: 4,
    horns: [
      {
        path: [
          [0, -300, -4, 36], [0, -384, 56, 23], [0, -448, 160, 18], [0, -464, 280, 14], [0, -442, 392, 11],
          [0, -380, 474, 4],
        ],
      },
    ],
    fillet: 20,
    material: black,
  },
  eye: { position: [67, -268, 0, 23], color: '#4a2610' },
  antenna: {
    kind: 'lamellate',
    path: [[46, -316, -42], [80, -356, -56], [98, -392, -64], [104, -434, -68]],
    radius: 9,
    material: createGlossyMaterial('#9a5020', '#3c1c0c'),
  },
  legs: {
    front: [[60, -100, -50], [136, -190, -110], [140, -280, -206], [144, -392, -238]],
    middle: [[50, 20, -80], [90, 136, -134], [76, 130, -228], [54, 66, -250]],
    hind: [[50, 150, -80], [90, 330, -122], [66, 326, -224], [40, 396, -248]],
    // The camera is on the right, so this override poses the near legs.
    farSide: {
      front: [[60, -100, -50], [190, -150, -90], [200, -246, -200], [210, -352, -238]],
      middle: [[70, 30, -80], [230, 40, -96], [256, 50, -210], [338, 20, -240]],
      hind: [[70, 140, -80], [224, 240, -94], [240, 322, -202], [260, 424, -238]],
    },
    radius: 31,
    toothCounts: [3, 2, 2],
    tarsus: 'slender',
    material: black,
    relief: [carvePunctures(9, 0.2)],
  },
  fringeColor: '#c07c34',
  hair: [
    {
      path: [[14, -150, 130, 16], [16, -146, 196, 16], [14, -192, 252, 12], [10, -236, 280, 7]],
      direction: [0.1, -0.8, -0.7],
      spread: 0.3,
      length: 36,
      count: 3400,
      color: '#e0923c',
    },
    {
      path: [[130, -170, -22, 8], [160, -60, -22, 10], [174, 60, -36, 12], [178, 180, -36, 10]],
      direction: [0.4, 0.2, -1],
      spread: 0.35,
      length: 34,
      count: 1800,
      color: '#a8682e',
    },
  ],
};
