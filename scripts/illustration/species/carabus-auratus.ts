import type { Species } from '../anatomy/types';
import { lerp, smoothstep } from '../math/scalar';
import type { Mask, Relief } from '../surface/finish';
import { maskGradient, maskMargin, maskSpots, scaleMask } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const green = { ...createMetallicMaterial('#48a020', '#1c7c30', '#084838'), roughness: 0.17 };
const gold = createMetallicMaterial('#e0d030', '#98bc24', '#2c8038');
const copper = createMetallicMaterial('#f0a828', '#d07820', '#687818');
const orange = createGlossyMaterial('#e8641c', '#7c200a');
const darkBrown = createGlossyMaterial('#40241c', '#140a08');

/** 1 on the crest of the suture and of each of the three ribs, 0 between them. */
const maskRibs: Mask = ({ x, y, halfWidth, inset }) =>
  smoothstep(-0.95, 1, Math.cos((Math.abs(x) / Math.max(halfWidth, 110 * smoothstep(200, 60, y), 1)) * 7.7 * Math.PI)) *
  smoothstep(8, 30, inset);

const carveGranules = carvePunctures(5, -0.35);

/** Smooth ribs with granular furrows between them. */
const carveRibs: Relief = (point) => lerp(carveGranules(point), 4, maskRibs(point));

/** Golden ground beetle: long, oval, golden green elytra with three broad ribs each, and orange-red legs. */
// prettier-ignore
export const carabusAuratus: Species = {
  speciesId: 'carabus-auratus',
  elytra: {
    outline: [[0, -20], [76, -14], [134, 34], [170, 150], [180, 290], [154, 430], [88, 536], [24, 584], [0, 586]],
    height: 122,
    rim: 6,
    material: green,
    markings: [[scaleMask(maskRibs, 0.85), gold], [maskMargin(9, { feather: 6 }), copper]],
    relief: [carveSuture(3), carveRibs],
  },
  pronotum: {
    outline: [[0, -176], [46, -178], [84, -188, 'corner'], [122, -138], [120, -74], [100, -22], [102, 16, 'corner'], [60, 2], [0, 4]],
    height: 66,
    elevation: 22,
    rim: 6,
    bumps: [[70, -24, 18, 26, -9]],
    material: green,
    markings: [[maskSpots([[44, -100, 34]], { feather: 36 }), gold], [maskMargin(8, { feather: 7 }), copper]],
    relief: [carveSuture(1.8), carveWrinkles(6, 0.25)],
  },
  head: {
    outline: [[0, -324], [36, -320], [50, -286], [62, -240], [60, -170], [0, -156]],
    height: 52,
    elevation: 16,
    bumps: [[28, -286, 10, 26, -7]],
    material: green,
    markings: [[maskSpots([[0, -236, 24]], { feather: 28 }), gold]],
    relief: [carveWrinkles(6, 0.3)],
  },
  mandibles: {
    outline: [[12, -308, 'corner'], [46, -304, 'corner'], [46, -352], [6, -396, 'corner'], [20, -350]],
    height: 16,
    elevation: 8,
    material: orange,
    markings: [[maskGradient('y', -345, -385), darkBrown]],
  },
  eye: { position: [59, -252, 34, 21] },
  antenna: {
    kind: 'filiform',
    path: [
      [42, -288, 24], [98, -322, 24], [124, -346, 24], [164, -380, 24], [198, -404, 24], [236, -420, 24], [274, -428, 24],
      [312, -428, 24], [348, -420, 24], [382, -406, 24], [412, -386, 24],
    ],
    radius: 9,
    material: orange,
    markings: [[maskGradient('x', 186, 210), darkBrown]],
  },
  palps: { paths: [[[36, -312, 0], [70, -358, 0], [70, -410, 0]]], radius: 6.5, material: orange },
  legs: {
    front: [[50, -70, -20], [206, -84, 0], [296, -196, -34], [408, -236, -76]],
    middle: [[50, 90, -30], [266, 96, -2], [368, 226, -36], [488, 290, -76]],
    hind: [[60, 220, -30], [282, 376, -4], [286, 578, -36], [356, 730, -76]],
    radius: 23,
    tarsus: 'slender',
    material: orange,
    markings: [[maskGradient('z', -34, -60), darkBrown]],
  },
};
