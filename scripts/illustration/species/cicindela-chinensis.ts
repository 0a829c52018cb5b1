import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline, maskPatch, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const green = { ...createMetallicMaterial('#28d070', '#08a088', '#0858a8'), roughness: 0.16 };
const blue = { ...createMetallicMaterial('#20a0e0', '#1860c8', '#282888'), roughness: 0.16 };
const copper = { ...createMetallicMaterial('#f03c28', '#e04820', '#b08818'), roughness: 0.2 };
const indigo = { ...createMatteMaterial('#22207c', '#100c3c'), roughness: 0.34, gloss: 0.55 };
const ivory = createGlossyMaterial('#fff8e0', '#a08c60');

// prettier-ignore
const crossBand = [[0, 118], [60, 112], [160, 96, 'corner'], [160, 168, 'corner'], [70, 176], [0, 204]] as const;
// prettier-ignore
const shoulderBand = [[0, -20], [90, -20], [70, 22], [26, 48], [0, 90]] as const;

/** Rainbow tiger beetle: bulging eyes, white sickle mandibles, stilt legs and indigo elytra banded with copper. */
// prettier-ignore
export const cicindelaChinensis: Species = {
  speciesId: 'cicindela-chinensis',
  elytra: {
    outline: [[0, -10], [70, -10], [122, 8], [138, 70], [144, 220], [146, 350], [112, 452], [40, 500], [0, 504]],
    height: 96,
    squareness: 2.25,
    rim: 4,
    material: indigo,
    markings: [
      [maskMargin(13, { feather: 9 }), blue],
      [maskMidline(10, { feather: 8 }), blue],
      [maskPatch(crossBand, { spread: 10, feather: 6 }), green],
      [maskPatch(shoulderBand, { spread: 10, feather: 6 }), green],
      [maskMargin(7, { feather: 4 }), green],
      [maskMidline(5, { feather: 3 }), green],
      [maskPatch(crossBand, { spread: -3, feather: 6 }), copper],
      [maskPatch(shoulderBand, { spread: -3, feather: 6 }), copper],
      [maskPatch([[134, 268], [132, 300], [98, 296], [70, 302], [44, 314], [32, 294], [52, 276], [92, 276]]), ivory],
      [maskPatch([[130, 372], [120, 412], [94, 446], [62, 462], [60, 446], [88, 420], [100, 384]]), ivory],
      [maskSpots([[92, 64, 12], [96, 218, 8]]), ivory],
    ],
    relief: [carveSuture(3), carvePunctures(5, 0.2)],
  },
  pronotum: {
    outline: [[0, -156], [72, -156, 'corner'], [86, -112], [82, -50], [70, -20], [76, 4, 'corner'], [0, 8]],
    height: 72,
    elevation: 14,
    rim: 4,
    bumps: [[40, -80, 34, 46, 14]],
    material: green,
    markings: [[maskPatch([[10, -122], [70, -126], [72, -46], [12, -36]], { feather: 8 }), copper], [maskMargin(6, { feather: 5 }), blue]],
    relief: [carveSuture(2.5), carveWrinkles(5, 0.25)],
  },
  head: {
    outline: [[0, -304], [44, -300], [74, -268], [82, -220], [68, -150], [0, -136]],
    height: 62,
    elevation: 16,
    bumps: [[0, -240, 30, 44, -14]],
    material: green,
    markings: [[maskSpots([[0, -240, 30]], { feather: 20 }), blue], [maskGradient('y', -196, -150), copper]],
    relief: [carveWrinkles(5, 0.25)],
  },
  extraParts: [{
    outline: [[0, -336, 'corner'], [20, -326], [44, -316], [44, -290], [0, -284]],
    height: 18,
    elevation: 28,
    material: ivory,
    markings: [[maskMargin(3, { feather: 2 }), indigo]],
  }],
  mandibles: {
    outline: [
      [26, -290, 'corner'], [62, -284, 'corner'], [82, -340], [66, -402], [8, -448, 'corner'], [42, -398, 'corner'],
      [22, -392, 'corner'], [50, -372, 'corner'], [28, -360, 'corner'], [50, -342],
    ],
    height: 17,
    elevation: 8,
    material: ivory,
    markings: [[maskGradient('y', -404, -436), createGlossyMaterial('#243040')], [maskMargin(1.5, { feather: 2 }), createGlossyMaterial('#5c5040')]],
  },
  eye: { position: [80, -240, 50, 41], color: '#5a3820' },
  antenna: {
    kind: 'filiform',
    path: [
      [52, -286, 30], [104, -312, 30], [128, -336, 30], [158, -372, 30], [182, -408, 30], [206, -442, 30], [232, -472, 30],
      [262, -496, 30], [294, -512, 30], [328, -520, 30],
    ],
    radius: 7,
    material: blue,
    markings: [[maskGradient('x', 170, 200), indigo]],
  },
  legs: {
    front: [[40, -70, -20], [208, -118, 20], [318, -246, -60], [448, -308, -120]],
    middle: [[50, 60, -26], [278, 34, 20], [392, 202, -60], [540, 284, -120]],
    hind: [[50, 170, -26], [292, 304, 20], [322, 540, -60], [446, 700, -120]],
    radius: 17,
    tarsus: 'slender',
    material: green,
    markings: [[maskGradient('x', 220, 140), copper], [maskGradient('z', -10, -70), blue]],
  },
};
