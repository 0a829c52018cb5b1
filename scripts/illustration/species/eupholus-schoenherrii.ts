import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import { sampleNoise } from '../math/noise';
import type { Mask } from '../surface/finish';
import { maskGradient, maskMargin, maskMidline, maskMottling, maskSpeckles } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const turquoise = { ...createMetallicMaterial('#24e6d0', '#10c0dc', '#1468d8'), metalness: 0.45, roughness: 0.24 };
const green = { ...createMetallicMaterial('#6cf08c', '#20d8a8', '#1090c8'), metalness: 0.45, roughness: 0.24 };
const glitter = createSatinMaterial('#d8fff0', '#70e0ff');
const blue = createSatinMaterial('#1c8cff', '#1430b0');
const black = { ...createGlossyMaterial('#16162a', '#08080f'), gloss: 0.6, roughness: 0.2 };

const BANDS = [
  [66, 16],
  [176, 20],
  [294, 20],
  [408, 17],
  [500, 11],
];

/** Cross bands that arch with the dome. */
const maskBands: Mask = ({ x, y, z }) => {
  const position = y + 0.14 * (z - 130) + 3 * sampleNoise(x / 14, y / 14, 0);
  return Math.max(...BANDS.map(([center, halfWidth]) => smoothstep(1, -1, Math.abs(position - center) - halfWidth)));
};

/** Schoenherr's blue weevil: a pear-shaped turquoise body with black bands, a thick snout and padded blue legs. */
// prettier-ignore
export const eupholusSchoenherrii: Species = {
  speciesId: 'eupholus-schoenherrii',
  view: { azimuth: 180, elevation: 90, roll: 20, lightRoll: 10 },
  elytra: {
    outline: [[0, -30], [84, -24], [142, 4], [166, 60], [180, 190], [176, 320], [130, 456], [56, 556], [0, 586]],
    height: 176,
    rim: 3,
    bumps: [[132, 40, 28, 36, 12], [76, 466, 24, 30, 14]],
    material: turquoise,
    markings: [
      [maskMottling(90, 0.75), green],
      [maskMargin(8, { feather: 22 }), blue],
      [maskSpeckles(7, 1.7), glitter],
      [maskBands, black],
      [maskMidline(3), black],
    ],
    relief: [carveSuture(3), carveStriae({ count: 6, depth: 2.2, width: 0.5, pitSpacing: 19 }), carvePunctures(4, 0.2)],
  },
  pronotum: {
    outline: [[0, -186], [44, -186], [68, -182, 'corner'], [100, -124], [116, -50], [110, 6, 'corner'], [60, 18], [0, 24]],
    height: 112,
    elevation: 14,
    rim: 3,
    bumps: [[0, -80, 18, 70, -8]],
    material: turquoise,
    markings: [
      [maskMottling(60, 0.7), green],
      [maskMargin(6, { feather: 18 }), blue],
      [maskSpeckles(7, 1.7), glitter],
      [maskMidline(11, { irregularity: 2 }), black],
    ],
    relief: [carvePunctures(7, 0.5)],
  },
  head: {
    outline: [[0, -412], [32, -408], [47, -382], [38, -334], [38, -288], [56, -244], [62, -190], [46, -150], [0, -140]],
    height: 62,
    elevation: [[-412, -14], [-280, 8], [-140, 16]],
    bumps: [[0, -330, 9, 70, -9]],
    material: turquoise,
    markings: [
      [maskGradient('y', -280, -390), blue],
      [maskSpeckles(7, 1.5), glitter],
      [maskMidline(3, { feather: 2 }), black],
      [maskGradient('y', -394, -404), black],
    ],
    relief: [carvePunctures(5, 0.3)],
  },
  eye: { position: [46, -246, 36, 21] },
  antenna: {
    kind: 'geniculate',
    path: [[34, -376, 6], [150, -356, 20], [186, -420, 20], [204, -488, 20]],
    radius: 9.5,
    club: { length: 54, finish: { material: black } },
    material: turquoise,
  },
  legs: {
    front: [[60, -80, -30], [222, -104, -6], [292, -230, -36], [374, -310, -70]],
    middle: [[70, 60, -36], [266, 84, -10], [346, 204, -40], [440, 266, -70]],
    hind: [[70, 230, -36], [266, 350, -10], [276, 506, -40], [340, 606, -70]],
    radius: 27,
    tarsus: 'padded',
    shapes: {
      front: { tarsusRadius: 39, femur: { radii: [18, 20, 28, 33, 17] } },
      middle: { tarsusRadius: 37, femur: { radii: [18, 19, 25, 31, 17] } },
      hind: { tarsusRadius: 37, femur: { radii: [18, 19, 25, 31, 17] } },
    },
    material: blue,
    markings: [[maskSpeckles(8, 1.4), turquoise]],
  },
};
