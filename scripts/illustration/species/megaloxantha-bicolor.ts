import type { Species } from '../anatomy/types';
import type { Outline } from '../geometry/outline';
import { maskGradient, maskMidline, maskPatch, scaleMask } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const deepGreen = { ...createMetallicMaterial('#24cc4c', '#04a068', '#084890'), gloss: 0.6 };
const limeGreen = { ...createMetallicMaterial('#7cd830', '#18a850', '#086078'), gloss: 0.6 };
const blueBlack = createMetallicMaterial('#0c4058', '#0c2858', '#0c1440');
const orange = createGlossyMaterial('#fc9420', '#c04c10');

// prettier-ignore
const ovalSpot: Outline = [[30, 416], [52, 384], [96, 376], [136, 388], [148, 414], [128, 442], [88, 452], [48, 444]];
// prettier-ignore
const pronotalCorner: Outline = [[124, -140, 'corner'], [210, -100, 'corner'], [210, 40, 'corner'], [78, 40, 'corner'], [92, -50]];

/** Two-spot jewel beetle: a very long deep green body, swollen orange pronotal corners and two pale yellow oval spots. */
// prettier-ignore
export const megaloxanthaBicolor: Species = {
  speciesId: 'megaloxantha-bicolor',
  frameCoverage: 0.97,
  elytra: {
    outline: [
      [0, -34], [86, -26], [146, 2], [170, 62], [166, 190], [176, 380], [158, 540], [100, 686], [24, 772, 'corner'],
      [0, 762, 'corner'],
    ],
    height: 134,
    rim: 3.5,
    bumps: [[134, 58, 26, 44, 11]],
    material: deepGreen,
    markings: [
      [scaleMask(maskGradient('y', 300, 0), 0.6), limeGreen],
      [scaleMask(maskMidline(3, { feather: 12 }), 0.6), blueBlack],
      [maskPatch(ovalSpot, { feather: 11, spread: 10 }), blueBlack],
      [maskPatch(ovalSpot, { feather: 1.2, irregularity: 1.5 }), createGlossyMaterial('#ffe070', '#e0a838')],
    ],
    relief: [carveSuture(), carveStriae({ count: 4, depth: -0.5, width: 0.28 }), carvePunctures(5, 0.14)],
  },
  pronotum: {
    outline: [
      [0, -176], [42, -178], [76, -184, 'corner'], [96, -136], [136, -106], [176, -72], [182, -26], [152, 8], [78, 16],
      [0, 34],
    ],
    height: 100,
    elevation: 12,
    rim: 3,
    bumps: [[130, -44, 44, 54, 13]],
    material: deepGreen,
    markings: [
      [maskPatch(pronotalCorner, { feather: 12, spread: 6 }), limeGreen],
      [maskPatch(pronotalCorner, { feather: 5, irregularity: 3 }), orange],
    ],
    relief: [carvePunctures(6.5, 0.2)],
  },
  head: {
    outline: [[0, -278], [32, -272], [62, -244], [74, -196], [54, -146], [0, -136]],
    height: 64,
    elevation: 6,
    bumps: [[0, -246, 13, 42, -11]],
    material: limeGreen,
    relief: [carvePunctures(5.5, 0.45)],
  },
  eye: { position: [53, -224, 26, 31], color: '#6a3412' },
  antenna: {
    kind: 'serrate',
    path: [[26, -264, 6], [78, -322, 10], [154, -350, 10], [236, -340, 10]],
    radius: 9,
    material: createGlossyMaterial('#1e2c38'),
  },
  legs: {
    front: [[50, -70, -30], [214, -130, -22], [290, -216, -36], [382, -268, -58]],
    middle: [[50, 100, -38], [242, 124, -24], [304, 242, -38], [374, 330, -58]],
    hind: [[50, 250, -38], [236, 384, -26], [262, 526, -38], [306, 640, -58]],
    radius: 25,
    tarsus: 'padded',
    material: deepGreen,
    markings: [[maskGradient('z', -32, -50), createMetallicMaterial('#0c7868', '#0a4870', '#141c50')]],
    relief: [carvePunctures(6, 0.25)],
  },
};
