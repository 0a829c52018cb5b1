import type { Species } from '../anatomy/types';
import type { Outline } from '../geometry/outline';
import type { Relief } from '../surface/finish';
import { maskGradient, maskMargin, maskMidline, maskMottling, maskPatch } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture, carveWrinkles } from '../surface/relief';

const copperRed = createMetallicMaterial('#ff6c44', '#e83450', '#7a2468');
const copperGold = createMetallicMaterial('#ffb034', '#d89420', '#489038');
const green = createMetallicMaterial('#5cd840', '#10b068', '#087088');
const mirror = createMetallicMaterial('#84503c', '#54303c', '#243038');

// prettier-ignore
const mirrorSpot: Outline = [[40, -170, 'corner'], [66, -120], [98, 14, 'corner'], [44, 22, 'corner'], [32, -80]];
const maskMirrors = maskPatch(mirrorSpot, { feather: 11, irregularity: 6 });
const carvePronotalPits = carvePunctures(7, 0.45);
const carveAroundMirrors: Relief = (point) => carvePronotalPits(point) * (1 - maskMirrors(point));

/** Giant jewel beetle: a broad boat with wrinkled copper-red elytra edged in green, and two long bronze mirrors on the pronotum. */
// prettier-ignore
export const euchromaGiganteum: Species = {
  speciesId: 'euchroma-giganteum',
  frameCoverage: 0.97,
  elytra: {
    outline: [
      [0, -34], [100, -26], [168, -2], [194, 58], [192, 190], [194, 340], [160, 500], [92, 636], [30, 708, 'corner'],
      [14, 696], [0, 706, 'corner'],
    ],
    height: 140,
    rim: 4,
    bumps: [[154, 52, 30, 46, 12]],
    material: copperRed,
    markings: [
      [maskMottling(60, 0.3), copperGold],
      [maskMargin(34, { feather: 26, irregularity: 6 }), copperGold],
      [maskMidline(18, { feather: 20, irregularity: 6 }), copperGold],
      [maskGradient('y', 130, 40), copperGold],
      [maskMargin(20, { feather: 16, irregularity: 5 }), green],
      [maskMidline(8, { feather: 10, irregularity: 3 }), green],
      [maskGradient('y', 84, 20), green],
    ],
    relief: [carveSuture(), carveStriae({ count: 4, depth: -1.6, width: 0.4 }), carveWrinkles(11, 1.1), carvePunctures(8, 0.25)],
  },
  pronotum: {
    outline: [[0, -172], [50, -174], [92, -182, 'corner'], [138, -130], [166, -62], [174, 8, 'corner'], [92, 16], [0, 36]],
    height: 110,
    squareness: 2.1,
    elevation: 12,
    rim: 3.5,
    material: green,
    markings: [[maskMottling(50, 0.55), copperGold], [maskMirrors, mirror]],
    relief: [carveAroundMirrors],
  },
  head: {
    outline: [[0, -274], [36, -268], [70, -240], [84, -192], [62, -140], [0, -130]],
    height: 66,
    elevation: 6,
    bumps: [[0, -240, 14, 40, -9]],
    material: green,
    markings: [[maskMidline(8, { feather: 20 }), copperGold]],
    relief: [carvePunctures(6, 0.5)],
  },
  eye: { position: [57, -220, 26, 31], color: '#4a2610' },
  antenna: {
    kind: 'serrate',
    path: [[28, -260, 6], [74, -314, 10], [138, -348, 10], [210, -352, 10]],
    radius: 9.5,
    material: createGlossyMaterial('#243430'),
  },
  legs: {
    front: [[60, -60, -34], [222, -98, -22], [274, -206, -36], [326, -304, -60]],
    middle: [[60, 100, -42], [262, 90, -24], [346, 186, -40], [432, 248, -60]],
    hind: [[60, 240, -42], [258, 320, -26], [314, 450, -40], [376, 552, -60]],
    radius: 27,
    tarsus: 'padded',
    material: createMetallicMaterial('#48b040', '#108860', '#0a4060'),
    markings: [[maskGradient('z', -32, -50), createMetallicMaterial('#b85434', '#782840', '#2c1838')]],
    relief: [carvePunctures(6, 0.3)],
  },
};
