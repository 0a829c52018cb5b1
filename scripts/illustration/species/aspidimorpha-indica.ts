import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import { sampleCellDistance } from '../math/noise';
import type { Mask } from '../surface/finish';
import { maskGradient, maskMargin, maskMottling, maskPatch, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial, createTransparentMaterial } from '../surface/material';
import { carveStriae, carveSuture } from '../surface/relief';

const gold = { ...createMetallicMaterial('#ffdc38', '#f8b018', '#c07810'), metalness: 0.9 };
const greenGold = { ...createMetallicMaterial('#f0e848', '#d0c020', '#98880c'), metalness: 0.9 };
const brown = { ...createGlossyMaterial('#74300c', '#441806'), gloss: 0.6 };
const amber = createGlossyMaterial('#b86818', '#60300c');
const glass = { ...createTransparentMaterial('#e8a828', 0.76, '#b87014'), gloss: 1 };
const glassEdge = createGlossyMaterial('#b06814', '#70380c');

/** Clearer than the rest of the rim, so that the face shows through. */
const headWindow = { ...glass, opacity: 0.2 };

/** The fine mesh of cells inside the clear rim. */
const maskCells: Mask = ({ x, y }) => 0.22 * smoothstep(0.4, 0.62, sampleCellDistance(x / 15, y / 15, 0));

/** Golden tortoise beetle: a peaked gold dome with four brown spokes, in a clear disc that covers head and legs. */
// prettier-ignore
export const aspidimorphaIndica: Species = {
  speciesId: 'aspidimorpha-indica',
  view: { azimuth: 180, elevation: 90, roll: -10 },
  frameCoverage: 0.92,
  elytra: {
    outline: [[0, -44], [110, -28], [190, -8], [226, 80], [228, 210], [186, 346], [100, 440], [0, 474]],
    height: 170,
    bumps: [[0, 110, 66, 76, 36], [160, 36, 36, 40, 12]],
    material: gold,
    markings: [[maskMottling(110, 0.6), greenGold], [maskMargin(10, { feather: 12 }), brown]],
    relief: [carveSuture(3), carveStriae({ count: 6, depth: 0.9, width: 0.4, pitSpacing: 22 })],
  },
  flanges: {
    outline: [[0, -10], [170, -20], [350, -34, 'corner'], [400, 90], [402, 240], [334, 420], [190, 556], [0, 604]],
    height: 62,
    depth: 4,
    squareness: 1.5,
    elevation: -6,
    rim: 7,
    material: glass,
    markings: [
      [maskCells, glassEdge],
      [maskPatch([[170, -30, 'corner'], [366, -50, 'corner'], [410, 62, 'corner'], [290, 50], [200, 110, 'corner']], { feather: 7 }), brown],
      [maskPatch([[190, 270, 'corner'], [256, 360], [356, 410, 'corner'], [270, 516, 'corner'], [210, 420], [110, 392, 'corner']], { feather: 7 }), brown],
      [maskMargin(9, { feather: 7 }), glassEdge],
    ],
  },
  pronotum: {
    outline: [[0, -138], [64, -128], [126, -84], [156, -22, 'corner'], [80, 10], [0, 34]],
    height: 104,
    elevation: 14,
    material: gold,
    markings: [[maskMargin(7, { feather: 10 }), brown]],
  },
  // The clear front edge of the pronotum.
  extraParts: [
    {
      outline: [[0, -262], [130, -238], [250, -160], [318, -50], [296, -24], [160, -12], [0, 0]],
      height: 56,
      depth: 4,
      squareness: 1.5,
      elevation: 4,
      rim: 7,
      material: glass,
      markings: [
        [maskCells, glassEdge],
        [maskSpots([[30, -180, 62]], { feather: 30 }), headWindow],
        [maskMargin(9, { feather: 7 }), glassEdge],
      ],
    },
  ],
  head: {
    outline: [[0, -208], [36, -200], [60, -168], [62, -124], [44, -84], [0, -76]],
    height: 34,
    elevation: -34,
    material: amber,
  },
  eye: { position: [46, -184, -20, 27] },
  antenna: {
    kind: 'clavate',
    path: [[16, -200, -30], [44, -280, -26], [104, -356, -10], [180, -392, 0]],
    radius: 11,
    material: amber,
    markings: [[maskGradient('x', 126, 146), createGlossyMaterial('#30200f')]],
  },
  legs: {
    front: [[60, -50, -50], [190, -86, -50], [246, -172, -56], [312, -250, -66]],
    middle: [[80, 110, -54], [290, 110, -50], [388, 146, -56], [482, 160, -66]],
    hind: [[80, 200, -54], [280, 246, -50], [364, 322, -56], [446, 382, -66]],
    radius: 29,
    tarsus: 'padded',
    material: amber,
  },
};
