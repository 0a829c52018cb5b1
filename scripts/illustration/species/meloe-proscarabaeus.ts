import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask, Relief, SurfacePoint } from '../surface/finish';
import { maskMottling } from '../surface/masks';
import { createSatinMaterial } from '../surface/material';
import { carvePunctures, carveWrinkles } from '../surface/relief';

const blueBlack = { ...createSatinMaterial('#252e62', '#0b0d20'), roughness: 0.17, gloss: 1.3 };
const violet = { ...createSatinMaterial('#342a66', '#100e24'), roughness: 0.17, gloss: 1.3 };
const membrane = createSatinMaterial('#22243e', '#0c0c18');

const SEGMENT_LENGTH = 88;

/** 0 in the fold between two abdominal segments and 1 midway along a segment. The folds arch toward the tail. */
function getSegmentSwell({ y, z }: SurfacePoint): number {
  return Math.abs(Math.sin(((y - 0.22 * z) / SEGMENT_LENGTH) * Math.PI));
}

const carveFolds: Relief = (point) => 9 * getSegmentSwell(point) ** 0.6 - 3;

/** The hard plate on top of each segment. */
const maskTergites: Mask = (point) =>
  smoothstep(0.15, 0.4, getSegmentSwell(point)) *
  smoothstep(0.8, 0.6, Math.abs(point.x) / Math.max(point.halfWidth, 1));

/** Black oil beetle: an ant-like head, beaded antennae and a swollen abdomen behind short, gaping elytra. */
// prettier-ignore
export const meloeProscarabaeus: Species = {
  speciesId: 'meloe-proscarabaeus',
  view: { azimuth: 180, elevation: 90, roll: -32, lightRoll: -20 },
  elytra: {
    outline: [[6, -24], [66, -24], [116, 14], [160, 110], [192, 230], [176, 312], [126, 304], [58, 214], [8, 110], [-4, 30]],
    height: 62,
    depth: 40,
    elevation: [[-24, 44], [120, 92], [310, 112]],
    bumps: [[200, 190, 84, 260, -84]],
    rim: 3,
    material: blueBlack,
    markings: [[maskMottling(70, 0.7), violet]],
    relief: [carveWrinkles(9, 0.8), carveWrinkles(24, 0.8)],
  },
  abdomen: {
    outline: [[0, -20], [70, 0], [132, 120], [196, 290], [218, 440], [186, 600], [98, 724], [0, 768]],
    height: 140,
    depth: 80,
    elevation: -14,
    material: membrane,
    markings: [[maskTergites, blueBlack]],
    relief: [carveFolds, carveWrinkles(7, 0.2)],
  },
  pronotum: {
    outline: [[0, -146], [46, -144], [76, -116], [74, -60], [60, -4], [30, 6], [0, 0]],
    height: 70,
    elevation: 36,
    squareness: 2.3,
    rim: 3,
    material: blueBlack,
    relief: [carvePunctures(11, 1.1)],
  },
  head: {
    outline: [[0, -316], [34, -308], [64, -268], [90, -214], [84, -168], [44, -150], [0, -152]],
    height: 72,
    elevation: [[-316, 4], [-150, 38]],
    material: blueBlack,
    markings: [[maskMottling(50, 0.6), violet]],
    relief: [carvePunctures(11, 1)],
  },
  core: { path: [[0, -190, 30, 34], [0, 20, 20, 48]] },
  eye: { position: [64, -250, 44, 20] },
  antenna: {
    kind: 'moniliform',
    path: [[40, -284, 30], [104, -336, 40], [172, -366, 40], [204, -430, 40], [206, -510, 40]],
    radius: 13,
    material: violet,
  },
  palps: { paths: [[[22, -300, -4], [34, -332, -6], [22, -356, -8]]], radius: 7, material: blueBlack },
  legs: {
    front: [[40, -70, -10], [176, -104, 0], [262, -200, -56], [366, -248, -100]],
    middle: [[50, 30, -30], [230, 30, -10], [328, 128, -60], [440, 176, -100]],
    hind: [[60, 140, -40], [276, 246, -14], [326, 402, -60], [402, 516, -100]],
    radius: 24,
    tarsus: 'slender',
    material: blueBlack,
    relief: [carvePunctures(8, 0.2)],
  },
};
