import type { Species } from '../anatomy/types';
import { sampleNoise } from '../math/noise';
import { smoothstep } from '../math/scalar';
import type { Mask } from '../surface/finish';
import { maskMidline, maskSpeckles, maskSpots, scaleMask } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const copper = { ...createMetallicMaterial('#e8944c', '#b85c2c', '#4c4424'), roughness: 0.08, gloss: 0.6 };
const darkBronze = { ...createMetallicMaterial('#70381c', '#482414', '#1c1614'), gloss: 0.5 };
const dust = createMatteMaterial('#ecd08a', '#b89450');

/** `count` wandering lengthwise ridges per side, with one more on the midline. */
function maskRidges(count: number): Mask {
  return ({ x, y, halfWidth }) => {
    const distance = Math.abs(x);
    const wander = 0.2 * sampleNoise(distance / 46, y / 90, 0) * smoothstep(0, 30, distance);
    const position = (distance / Math.max(halfWidth, 1)) * count + wander;
    const width = 0.25 + 0.12 * sampleNoise(distance / 24, y / 60, 5) + 0.05 * sampleNoise(distance / 6, y / 9, 9);
    return smoothstep(width + 0.09, width - 0.09, Math.abs(position - Math.round(position)));
  };
}

// prettier-ignore
const maskDepressions = maskSpots([[62, 176, 19], [76, 400, 21]], { feather: 10, irregularity: 8 });
const maskUnbrokenRidges = maskRidges(4.3);
const maskElytralRidges: Mask = (point) => maskUnbrokenRidges(point) * (1 - maskDepressions(point));
const maskPronotalRidges = maskRidges(3.2);
const maskDust = scaleMask(maskSpeckles(7, 3.2, { feather: 1.5 }), 0.5);

/** Pine jewel beetle: a long copper boat with raised dark ridges like wood grain and yellowish dust in the grooves. */
// prettier-ignore
export const chalcophoraJaponica: Species = {
  speciesId: 'chalcophora-japonica',
  elytra: {
    outline: [
      [0, -34], [84, -26], [140, -4], [160, 48], [156, 170], [162, 340], [136, 480], [80, 610], [24, 676], [0, 678, 'corner'],
    ],
    height: 122,
    rim: 3.5,
    bumps: [[128, 44, 24, 40, 9], [62, 176, 26, 30, -5], [76, 400, 28, 32, -5]],
    material: copper,
    markings: [[maskDust, dust], [scaleMask(maskDepressions, 0.6), dust], [maskElytralRidges, darkBronze]],
    relief: [carveSuture(), (point) => 1.3 * maskElytralRidges(point), (point) => carvePunctures(6, 0.5)(point) * (1 - maskElytralRidges(point))],
  },
  pronotum: {
    outline: [[0, -170], [48, -172], [88, -182, 'corner'], [128, -124], [138, -60], [142, 6, 'corner'], [74, 12], [0, 28]],
    height: 88,
    squareness: 2.2,
    elevation: 10,
    rim: 3,
    material: copper,
    markings: [[maskDust, dust], [maskPronotalRidges, darkBronze]],
    relief: [(point) => 1.3 * maskPronotalRidges(point), carvePunctures(7, 0.3)],
  },
  head: {
    outline: [[0, -266], [36, -260], [68, -234], [82, -188], [60, -140], [0, -130]],
    height: 60,
    elevation: 4,
    bumps: [[0, -230, 11, 44, -12]],
    material: copper,
    markings: [[maskDust, dust], [maskMidline(5, { feather: 4, irregularity: 3 }), darkBronze]],
    relief: [carvePunctures(8, 0.8)],
  },
  eye: { position: [61, -214, 22, 25] },
  antenna: {
    kind: 'serrate',
    path: [[32, -252, 6], [84, -298, 10], [152, -314, 10], [220, -296, 10]],
    radius: 8,
    material: createGlossyMaterial('#54321e', '#20120c'),
  },
  legs: {
    front: [[50, -60, -30], [194, -72, -20], [264, -150, -32], [346, -196, -54]],
    middle: [[50, 90, -36], [222, 120, -22], [296, 208, -36], [376, 260, -54]],
    hind: [[50, 220, -36], [216, 330, -24], [232, 456, -36], [266, 562, -54]],
    radius: 23,
    tarsus: 'padded',
    material: { ...createMetallicMaterial('#b06c38', '#7c4626', '#30221a'), gloss: 0.7 },
    relief: [carvePunctures(6, 0.4)],
  },
};
