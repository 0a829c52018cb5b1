import type { Species } from '../anatomy/types';
import { maskGradient, maskMidline, maskMottling } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const redBrown = { ...createGlossyMaterial('#b03e1a', '#3c0e08'), gloss: 1.25 };
const oxblood = { ...createGlossyMaterial('#5c2016', '#1a0807'), gloss: 1.35 };

/** Ox beetle: three horns around a hollow in the pronotum, one in front and two blunt ones behind, and no head horn. */
// prettier-ignore
export const strategusAloeus: Species = {
  speciesId: 'strategus-aloeus',
  view: { azimuth: 54, elevation: 16, roll: 8, lightRoll: 40 },
  elytra: {
    outline: [[0, -44], [106, -34], [180, 4], [210, 90], [216, 210], [190, 340], [116, 432], [0, 462]],
    height: 172,
    depth: 30,
    squareness: 2.15,
    rim: 5,
    bumps: [[158, 58, 36, 46, 10]],
    material: redBrown,
    markings: [[maskMottling(90, 0.3), oxblood], [maskMidline(8, { feather: 20 }), oxblood]],
    relief: [carveSuture(5), carvePunctures(12, 0.06), carveWrinkles(40, 0.2)],
  },
  scutellum: { halfWidth: 38, y: 14, length: 58, material: oxblood },
  pronotum: {
    outline: [[0, -266], [56, -262], [98, -264, 'corner'], [166, -204], [198, -106], [180, -6, 'corner'], [98, 18], [0, 30]],
    height: 164,
    depth: 60,
    squareness: 2.3,
    elevation: 6,
    rim: 5,
    cuts: [{ point: [0, -136, 102], normal: [0, -0.35, 1], scoopRadius: 116, bevel: 26 }],
    horns: [
      { path: [[0, -224, 60, 46], [0, -316, 100, 32], [0, -408, 166, 23], [0, -466, 256, 16], [0, -480, 340, 6]] },
      { path: [[96, -66, 104, 54], [114, -88, 196, 38], [124, -126, 276, 29], [124, -180, 336, 17]], section: [0.75, 1, 1] },
    ],
    fillet: 30,
    material: { ...createGlossyMaterial('#8a2c18', '#2c0c08'), gloss: 1.35 },
    markings: [[maskGradient('z', 140, 320), oxblood]],
    relief: [carvePunctures(9, 0.07)],
  },
  head: {
    outline: [[0, -398], [30, -402, 'corner'], [58, -364], [80, -306], [66, -236], [0, -220]],
    height: 58,
    depth: 38,
    elevation: [[-400, -50], [-220, -16]],
    rim: 4,
    material: oxblood,
    relief: [carvePunctures(8, 0.4)],
  },
  eye: { position: [65, -316, -20, 25], color: '#4a2610' },
  antenna: {
    kind: 'lamellate',
    path: [[40, -364, -60], [66, -410, -76], [82, -452, -84], [88, -496, -86]],
    radius: 8.5,
    material: createGlossyMaterial('#a4501c', '#48200c'),
  },
  legs: {
    front: [[60, -130, -46], [200, -190, -84], [216, -286, -192], [222, -404, -230]],
    middle: [[70, 50, -70], [246, 44, -84], [282, 54, -202], [374, 10, -232]],
    hind: [[70, 170, -70], [238, 280, -80], [258, 372, -194], [284, 480, -230]],
    farSide: {
      front: [[60, -130, -46], [130, -140, -130], [124, -200, -220], [124, -320, -244]],
      middle: [[50, 60, -70], [90, 170, -126], [70, 150, -222], [50, 56, -244]],
      hind: [[50, 220, -70], [80, 400, -116], [50, 390, -220], [30, 450, -246]],
    },
    radius: 33,
    toothCounts: [4, 2, 2],
    tarsus: 'slender',
    material: oxblood,
    relief: [carvePunctures(9, 0.2)],
  },
  fringeColor: '#d8843a',
};
