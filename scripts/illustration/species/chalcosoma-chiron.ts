import type { Species } from '../anatomy/types';
import { maskGradient, maskMottling } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const black = { ...createGlossyMaterial('#2a3534', '#090c0d'), gloss: 1.35 };
const greenBlack = { ...createMetallicMaterial('#345a3e', '#1b3e30', '#0a171e'), gloss: 0.95 };

/** Caucasus beetle: three thick, bowed horns, a large tooth on the head horn, long forelegs and a green-black body. */
// prettier-ignore
export const chalcosomaChiron: Species = {
  speciesId: 'chalcosoma-chiron',
  view: { azimuth: 82, elevation: 55, roll: 42, lightRoll: 30 },
  frameCoverage: 0.96,
  elytra: {
    outline: [[0, -36], [104, -28], [186, 4], [222, 84], [226, 204], [196, 334], [118, 428], [0, 460]],
    height: 178,
    depth: 30,
    squareness: 2.2,
    rim: 5,
    bumps: [[170, 56, 40, 48, 13], [104, 366, 44, 44, 7]],
    material: greenBlack,
    markings: [[maskMottling(130, 0.45), { ...createMetallicMaterial('#4a4c26', '#24402a', '#0c1c1c'), gloss: 0.95 }]],
    relief: [carveSuture(), carvePunctures(13, 0.05), carveWrinkles(44, 0.25)],
  },
  scutellum: { halfWidth: 38, y: 2, length: 56, material: { ...greenBlack, gloss: 0.4 } },
  pronotum: {
    outline: [[0, -206], [72, -212, 'corner'], [138, -178], [172, -104], [152, -12, 'corner'], [80, 8], [0, 16]],
    height: 150,
    depth: 60,
    elevation: 12,
    rim: 4,
    horns: [
      {
        path: [
          [88, -100, 72, 66], [184, -166, 96, 53], [266, -284, 108, 43], [288, -440, 106, 34], [252, -588, 96, 22],
          [162, -694, 84, 4],
        ],
      },
      // The spike between the thoracic horns.
      { path: [[0, -172, 90, 30], [0, -226, 134, 17], [0, -284, 176, 3]] },
    ],
    fillet: 38,
    material: { ...createMetallicMaterial('#2a4434', '#1a322a', '#0a1418'), gloss: 1.1 },
    markings: [[maskGradient('y', -130, -280), black]],
    relief: [carvePunctures(9, 0.06)],
  },
  head: {
    outline: [[0, -332], [42, -324], [68, -288], [76, -230], [56, -172], [0, -160]],
    height: 52,
    depth: 42,
    elevation: -16,
    horns: [
      {
        path: [
          [0, -284, -6, 46], [0, -384, -18, 38], [0, -488, -10, 36], [0, -594, 16, 29], [0, -684, 66, 22],
          [0, -744, 132, 13], [0, -770, 200, 3.5],
        ],
      },
      // The middle tooth, which the Atlas beetle lacks.
      { path: [[0, -504, 0, 38], [0, -494, 76, 24], [0, -476, 166, 4]], section: [0.8, 1, 1] },
    ],
    fillet: 22,
    material: black,
  },
  eye: { position: [63, -274, 2, 21], color: '#4a2610' },
  antenna: {
    kind: 'lamellate',
    path: [[46, -308, -20], [84, -328, 6], [104, -352, 20], [114, -384, 28]],
    radius: 8,
    material: createGlossyMaterial('#8a461c', '#3c1c0c'),
  },
  legs: {
    front: [[60, -76, -46], [290, -56, -30], [450, -196, -96], [510, -380, -130]],
    middle: [[70, 60, -58], [286, 76, -26], [366, 176, -102], [452, 262, -130]],
    hind: [[70, 180, -58], [256, 300, -26], [280, 444, -102], [306, 580, -130]],
    farSide: {
      front: [[60, -76, -46], [330, -46, 40], [500, -186, -10], [580, -370, -60]],
      middle: [[70, 60, -58], [310, 80, 30], [410, 190, -20], [520, 280, -70]],
      hind: [[70, 180, -58], [280, 310, 20], [330, 450, -40], [380, 586, -100]],
    },
    radius: 31,
    toothCounts: [3, 2, 2],
    tarsus: 'slender',
    shapes: { front: { tibia: { curve: [20] } } },
    material: black,
    relief: [carvePunctures(9, 0.2)],
  },
  fringeColor: '#c98a35',
};
