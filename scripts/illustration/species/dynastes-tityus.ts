import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask } from '../surface/finish';
import { maskMargin, maskMidline, maskMottling, maskSpeckles } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const black = { ...createGlossyMaterial('#30261f', '#0e0a08'), gloss: 1.3 };
const mustard = { ...createGlossyMaterial('#dcc866', '#867a32'), roughness: 0.13, gloss: 0.85 };
const olive = { ...createGlossyMaterial('#b4b25c', '#62682c'), roughness: 0.13, gloss: 0.85 };
const blotch = { ...createGlossyMaterial('#43220f', '#24120a'), gloss: 0.6 };

/** The middle thoracic horn, cut off by a plane at right angles to its base. */
const maskHorn: Mask = ({ y, z }) => smoothstep(252, 272, -0.8 * y + 0.6 * z);

/** A sphere around the tip of each side spike. */
const maskSideSpikes: Mask = ({ x, y, z }) => smoothstep(84, 68, Math.hypot(Math.abs(x) - 92, y + 250, z - 170));

/** Eastern Hercules beetle: plump and mustard-olive with large brown blotches. Two short black horns form a C. */
// prettier-ignore
export const dynastesTityus: Species = {
  speciesId: 'dynastes-tityus',
  view: { azimuth: 64, elevation: 17, roll: -5, lightRoll: 38 },
  frameCoverage: 0.94,
  elytra: {
    outline: [[0, -54], [96, -40], [170, 6], [208, 94], [218, 210], [192, 334], [118, 426], [0, 456]],
    height: 214,
    depth: 30,
    squareness: 2.15,
    rim: 5,
    bumps: [[156, 58, 38, 46, 9]],
    material: mustard,
    markings: [
      [maskMottling(80, 0.7), olive],
      [maskSpeckles(84, 30, { irregularity: 9 }), blotch],
      [maskSpeckles(47, 10, { irregularity: 4 }), blotch],
      [maskMidline(5, { irregularity: 3 }), blotch],
      [maskMargin(-0.5), black],
    ],
    relief: [carveSuture(), carvePunctures(10, 0.16), carveWrinkles(28, 0.25)],
  },
  scutellum: { halfWidth: 34, y: -6, length: 54, material: black },
  pronotum: {
    outline: [[0, -212], [70, -220, 'corner'], [136, -168], [174, -90], [164, -6, 'corner'], [86, 20], [0, 30]],
    height: 178,
    depth: 58,
    elevation: [[-220, 0], [30, 14]],
    rim: 5,
    horns: [
      { path: [[0, -110, 128, 60], [0, -190, 190, 38], [0, -276, 226, 26], [0, -362, 226, 17], [0, -428, 192, 4]] },
      // Paired side spikes.
      { path: [[70, -152, 118, 20], [84, -204, 150, 11], [92, -250, 170, 2.5]] },
    ],
    fillet: 22,
    material: mustard,
    markings: [[maskMottling(70, 0.6), olive], [maskHorn, black], [maskSideSpikes, black], [maskMargin(-0.5), black]],
    relief: [carvePunctures(8, 0.12)],
  },
  head: {
    outline: [[0, -312], [42, -304], [68, -268], [74, -216], [54, -170], [0, -160]],
    height: 54,
    depth: 42,
    elevation: -18,
    horns: [{ path: [[0, -262, -4, 42], [0, -336, 4, 29], [0, -400, 36, 21], [0, -440, 82, 13], [0, -450, 130, 3.5]] }],
    fillet: 18,
    material: black,
  },
  eye: { position: [59, -260, -6, 23], color: '#5a2e12' },
  antenna: {
    kind: 'lamellate',
    path: [[46, -286, -32], [84, -306, -48], [102, -334, -60], [108, -370, -68]],
    radius: 8,
    material: createGlossyMaterial('#8a461c', '#3c1c0c'),
  },
  legs: {
    front: [[56, -84, -48], [182, -150, -84], [206, -214, -196], [230, -326, -228]],
    middle: [[66, 50, -76], [234, 56, -84], [262, 58, -204], [346, 100, -230]],
    hind: [[66, 170, -76], [222, 296, -80], [240, 366, -192], [256, 472, -228]],
    farSide: {
      front: [[56, -84, -48], [110, -146, -118], [116, -226, -204], [120, -342, -228]],
      middle: [[50, 70, -76], [84, 124, -126], [70, 104, -216], [60, 8, -230]],
      hind: [[50, 200, -76], [70, 300, -126], [44, 304, -216], [14, 376, -230]],
    },
    radius: 29,
    toothCounts: [3, 3, 3],
    tarsus: 'slender',
    material: black,
    relief: [carvePunctures(9, 0.2)],
  },
  fringeColor: '#b9772e',
  hair: [
    {
      path: [[8, -216, 162, 6], [6, -280, 202, 5], [3, -356, 210, 3]],
      direction: [0, -0.3, -1],
      spread: 0.22,
      length: 20,
      count: 1100,
      color: '#e0903a',
    },
  ],
};
