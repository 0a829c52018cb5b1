import type { Species } from '../anatomy/types';
import type { Outline } from '../geometry/outline';
import { maskGradient, maskMargin, maskMidline, maskMottling, maskPatch } from '../surface/masks';
import { createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const green = createMetallicMaterial('#38d038', '#04a868', '#0868b0');
const teal = createMetallicMaterial('#10b8a0', '#0878c0', '#30289c');
const lime = createMetallicMaterial('#d8c818', '#38d038', '#04a868');
const gold = createMetallicMaterial('#ffd018', '#e8c018', '#58b828');
const flame = { ...createMetallicMaterial('#ff5a10', '#f03818', '#e88818'), metalness: 0.8 };
const crimson = { ...createMetallicMaterial('#d01048', '#b80c58', '#c83020'), metalness: 0.8 };

// prettier-ignore
const stripe: Outline = [[0, 20], [44, 44], [68, 130], [62, 250], [34, 370], [0, 440]];

/** Frog-legged leaf beetle (male): huge hind thighs, curved fringed shins and a flame-coloured stripe on green. */
// prettier-ignore
export const sagraBuqueti: Species = {
  speciesId: 'sagra-buqueti',
  elytra: {
    outline: [[0, -26], [70, -24], [128, -8], [154, 44], [152, 160], [136, 290], [88, 406], [0, 462]],
    height: 142,
    rim: 3,
    bumps: [[120, 34, 26, 36, 14], [76, 40, 16, 40, -7]],
    material: green,
    markings: [
      [maskMargin(4, { feather: 14 }), teal],
      [maskPatch(stripe, { feather: 16, spread: 18 }), gold],
      [maskPatch(stripe, { feather: 14 }), flame],
      [maskPatch(stripe, { feather: 18, spread: -32 }), crimson],
    ],
    relief: [carveSuture(), carveWrinkles(12, 0.25), carvePunctures(6, 0.12)],
  },
  pronotum: {
    outline: [[0, -170], [46, -170], [78, -156], [80, -112], [72, -60], [82, -2, 'corner'], [44, 12], [0, 16]],
    height: 84,
    elevation: 16,
    rim: 3,
    material: green,
    markings: [[maskMidline(8, { feather: 30 }), lime], [maskMargin(3, { feather: 10 }), teal]],
    relief: [carvePunctures(6, 0.08)],
  },
  head: {
    outline: [[0, -296], [24, -290], [38, -258], [52, -216], [48, -166], [0, -136]],
    height: 52,
    elevation: 10,
    bumps: [[18, -236, 7, 26, -6]],
    material: green,
    markings: [[maskGradient('y', -250, -296), teal]],
    relief: [carvePunctures(6, 0.2)],
  },
  eye: { position: [44, -222, 30, 21] },
  antenna: {
    kind: 'filiform',
    path: [
      [24, -254, 30], [46, -284, 34], [64, -306, 36], [86, -328, 38], [112, -348, 38], [142, -364, 38], [174, -376, 38],
      [208, -382, 38], [244, -382, 38], [282, -374, 38], [324, -358, 38],
    ],
    radius: 11,
    material: teal,
    markings: [[maskGradient('x', 90, 220), createMetallicMaterial('#2c3c9c', '#242470', '#141438')]],
  },
  legs: {
    front: [[40, -70, -26], [170, -96, -10], [226, -186, -36], [304, -226, -70]],
    middle: [[60, 60, -34], [226, 46, -14], [306, 96, -40], [392, 90, -70]],
    hind: [[84, 220, -36], [404, 392, 10], [226, 690, -40], [256, 790, -70]],
    radius: 23,
    tarsus: 'padded',
    shapes: {
      hind: {
        tarsusRadius: 28,
        femur: {
          radii: [30, 58, 82, 84, 62, 26],
          thickness: 0.72,
          spikes: [{ at: 0.8, length: 26, radius: 26, side: 'inner' }, { at: 0.66, length: 18, radius: 28, side: 'inner' }],
          finish: { material: green, markings: [[maskMottling(110, 0.3), gold]], relief: [carvePunctures(6, 0.08)] },
        },
        tibia: {
          radii: [21, 18, 17, 18, 16],
          curve: [40, 58, 48],
          spikes: [{ at: 0.7, length: 34 }, { at: 1, length: 30, side: 'inner' }],
          hair: { color: '#f09a30', length: 64, range: [0.38, 0.97], density: 8 },
        },
      },
    },
    material: green,
    markings: [[maskGradient('z', -10, -50), teal]],
    relief: [carvePunctures(6, 0.12)],
  },
};
