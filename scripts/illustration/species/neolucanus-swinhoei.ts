import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const black = { ...createGlossyMaterial('#282228', '#0c0a0c'), roughness: 0.13, gloss: 1.25 };
const darkRed = createGlossyMaterial('#601a0e', '#240908');

/** Red round stag: an egg-shaped body with violin-red elytra, a black front and short, serrated scissor mandibles. */
// prettier-ignore
export const neolucanusSwinhoei: Species = {
  speciesId: 'neolucanus-swinhoei',
  frameCoverage: 0.9,
  elytra: {
    outline: [[0, -16], [100, -14], [176, 2], [218, 70], [230, 190], [198, 340], [114, 458], [0, 502]],
    height: 156,
    rim: 7,
    material: { ...createGlossyMaterial('#bc3812', '#5c1208'), roughness: 0.06, gloss: 1.2 },
    markings: [
      [maskGradient('y', 90, -20), darkRed],
      [maskMidline(3, { feather: 9 }), darkRed],
      [maskMargin(5, { feather: 6 }), black],
    ],
    relief: [carveSuture(3.5)],
  },
  scutellum: { halfWidth: 28, y: -4, length: 38, material: black },
  pronotum: {
    outline: [
      [0, -184], [64, -184], [120, -200, 'corner'], [174, -158], [204, -96], [210, -58, 'corner'], [184, -36],
      [178, -8, 'corner'], [90, -8], [0, 0],
    ],
    height: 108,
    squareness: 2.05,
    rim: 6,
    material: black,
    relief: [carvePunctures(5, 0.07)],
  },
  head: {
    outline: [[0, -296], [44, -302], [90, -310, 'corner'], [128, -288], [136, -248, 'corner'], [114, -212], [96, -178], [0, -156]],
    height: 66,
    squareness: 2.25,
    rim: 3,
    bumps: [[0, -282, 50, 30, -12]],
    material: { ...black, roughness: 0.2 },
    relief: [carvePunctures(5, 0.14)],
  },
  mandibles: {
    outline: [
      [32, -280, 'corner'], [98, -280, 'corner'], [106, -346], [86, -414], [28, -476, 'corner'], [38, -434, 'corner'],
      [18, -422, 'corner'], [40, -408, 'corner'], [18, -392, 'corner'], [42, -380, 'corner'], [18, -362, 'corner'],
      [42, -352, 'corner'], [20, -332, 'corner'], [40, -318],
    ],
    height: 32,
    squareness: 1.8,
    elevation: 6,
    material: black,
  },
  eye: { position: [111, -258, 30, 19] },
  antenna: {
    kind: 'lamellate',
    path: [[104, -296, -6], [194, -326, 0], [224, -366, 0], [236, -418, 0]],
    radius: 8,
    material: black,
  },
  legs: {
    front: [[76, -90, -38], [256, -116, -24], [352, -228, -38], [426, -326, -64]],
    middle: [[84, 56, -44], [294, 62, -26], [386, 176, -42], [484, 246, -64]],
    hind: [[84, 180, -44], [276, 290, -28], [332, 436, -42], [404, 540, -64]],
    radius: 27,
    toothCounts: [4, 0, 0],
    tarsus: 'slender',
    material: black,
    relief: [carvePunctures(8, 0.15)],
  },
  fringeColor: '#c08840',
};
