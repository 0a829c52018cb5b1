import type { Species } from '../anatomy/types';
import { sampleNoise } from '../math/noise';
import { smoothstep } from '../math/scalar';
import type { Mask } from '../surface/finish';
import { maskGradient, maskMargin, maskMidline, maskMottling, maskPatch, scaleMask } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture, carveWrinkles } from '../surface/relief';

const ochre = { ...createSatinMaterial('#dca650', '#9c6424'), roughness: 0.36, gloss: 0.6 };
const grain = { ...createSatinMaterial('#4c2410', '#24100a'), roughness: 0.36, gloss: 0.6 };
const redBrown = { ...createGlossyMaterial('#863818', '#40140a'), roughness: 0.16 };
const darkBrown = { ...createGlossyMaterial('#3a1810', '#160806'), roughness: 0.16 };

/** Mirrored longitudinal streaks that follow the outline, waver and merge like wood grain. */
const maskWoodGrain: Mask = ({ x, y, halfWidth }) => {
  const lateralPosition = Math.abs(x) / Math.max(halfWidth * 0.6 + 80, 1);
  const phase = lateralPosition * 8 + 1.2 * sampleNoise(Math.abs(x) / 46, y / 130, 3);
  const breakup = sampleNoise(Math.abs(x) / 24, y / 70, 9) + 0.4 * sampleNoise(Math.abs(x) / 4, y / 20, 1);
  return smoothstep(-0.05, 0.45, Math.cos(phase * 2 * Math.PI) * 0.55 + breakup);
};

/** Sabertooth longhorn: long saw-toothed mandibles, a spiny rectangular thorax and flat, wood-grained ochre elytra. */
// prettier-ignore
export const macrodontiaCervicornis: Species = {
  speciesId: 'macrodontia-cervicornis',
  elytra: {
    outline: [
      [0, -14], [80, -14], [140, -4], [170, 46], [190, 170], [192, 310], [170, 440], [116, 534], [50, 566],
      [8, 564, 'corner'], [0, 550, 'corner'],
    ],
    height: 72,
    squareness: 2.3,
    rim: 4,
    bumps: [[124, 36, 30, 44, 10]],
    material: ochre,
    markings: [
      [maskMottling(36, 0.45), { ...ochre, colors: createSatinMaterial('#bc7430', '#80481c').colors }],
      [maskWoodGrain, grain],
      [maskMargin(5, { feather: 3 }), grain],
    ],
    relief: [carveSuture(), carveStriae({ count: 2, depth: -1.2, width: 0.25 }), carveWrinkles(4, 0.15)],
  },
  scutellum: { halfWidth: 24, y: -2, length: 40, material: darkBrown },
  pronotum: {
    outline: [
      [0, -146], [70, -150], [122, -156, 'corner'], [132, -120], [132, -70], [130, -26, 'corner'], [98, -4], [0, 4],
    ],
    height: 62,
    squareness: 2.4,
    elevation: 8,
    rim: 4,
    bumps: [[56, -84, 34, 44, 8]],
    horns: [
      { path: [[112, -138, 14, 17], [150, -156, 16, 9], [176, -186, 20, 2.5]] },
      { path: [[120, -92, 12, 14], [166, -104, 16, 2.5]] },
      { path: [[114, -44, 14, 18], [160, -48, 16, 9], [200, -60, 20, 2.5]] },
    ],
    fillet: 12,
    material: redBrown,
    markings: [
      [scaleMask(maskMidline(26, { feather: 12, irregularity: 5 }), 0.9), darkBrown],
      [maskGradient('x', 84, 128), darkBrown],
    ],
    relief: [carvePunctures(7, 0.35), carveWrinkles(12, 0.3)],
  },
  head: {
    outline: [[0, -262], [40, -268], [86, -274, 'corner'], [98, -232], [94, -172], [74, -130], [0, -124]],
    height: 52,
    squareness: 2.3,
    elevation: 4,
    bumps: [[0, -226, 32, 56, -14], [52, -222, 14, 54, 10]],
    material: redBrown,
    markings: [[maskPatch([[0, -280], [36, -270], [26, -190], [0, -130]], { feather: 10 }), darkBrown]],
    relief: [carvePunctures(7, 0.4)],
  },
  mandibles: {
    outline: [
      [40, -248, 'corner'], [92, -248, 'corner'], [108, -330], [120, -430], [120, -516, 'corner'],
      [146, -566, 'corner'], [108, -556, 'corner'], [82, -616], [22, -668, 'corner'], [54, -612], [66, -584, 'corner'],
      [46, -570, 'corner'], [74, -558, 'corner'], [54, -538, 'corner'], [81, -528, 'corner'], [58, -506, 'corner'],
      [83, -496, 'corner'], [58, -474, 'corner'], [81, -462, 'corner'], [22, -436, 'corner'], [74, -410, 'corner'],
      [48, -392, 'corner'], [70, -378, 'corner'], [42, -360, 'corner'], [64, -346, 'corner'], [36, -328, 'corner'],
      [56, -314, 'corner'], [32, -296, 'corner'], [48, -282, 'corner'],
    ],
    height: 26,
    squareness: 1.9,
    elevation: 8,
    material: redBrown,
    markings: [[scaleMask(maskMargin(7, { feather: 5 }), 0.8), darkBrown], [maskGradient('y', -560, -670), darkBrown]],
    relief: [carvePunctures(7, 0.2)],
  },
  eye: { position: [86, -222, 22, 22] },
  antenna: {
    kind: 'filiform',
    path: [
      [84, -256, 16], [136, -282, 22], [148, -290, 22], [208, -334, 24], [246, -372, 24], [278, -410, 24],
      [310, -444, 22], [344, -470, 20], [380, -488, 18], [416, -496, 16], [450, -496, 14], [488, -486, 12],
    ],
    radius: 9,
    material: redBrown,
    markings: [[maskMargin(8, { feather: 5 }), darkBrown]],
  },
  legs: {
    front: [[60, -20, -26], [270, 4, -18], [356, -136, -32], [446, -200, -52]],
    middle: [[60, 110, -30], [296, 140, -20], [392, 268, -34], [490, 322, -52]],
    hind: [[60, 220, -30], [272, 376, -22], [312, 530, -34], [392, 606, -52]],
    radius: 22,
    tarsus: 'padded',
    material: redBrown,
    markings: [[maskMargin(22, { feather: 16 }), darkBrown]],
  },
  fringeColor: '#dca650',
};
