import type { Species } from '../anatomy/types';
import type { Outline } from '../geometry/outline';
import { lerpVector, type Vector3 } from '../math/vector';
import type { Relief } from '../surface/finish';
import { maskGradient, maskLines, maskMargin, maskPatch, maskSpots, scaleMask, type Line } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const black = { ...createGlossyMaterial('#1c2032', '#08090f'), gloss: 1.25 };
const satinBlack = createSatinMaterial('#1c2032', '#08090f');
const white = createMatteMaterial('#ffffff', '#c4d6ea');
const paleBlue = createMatteMaterial('#b4dcf8', '#5c8cc8');
const legBlue = createMatteMaterial('#80aede', '#34528c');

// prettier-ignore
const antennaPath: Vector3[] = [
  [34, -206, 52], [92, -272, 62], [108, -284, 62], [226, -326, 64], [334, -298, 62], [418, -222, 60], [472, -122, 56],
  [498, -12, 52], [500, 100, 48], [482, 208, 44], [448, 310, 40], [390, 432, 36],
];

/** The basal part of each antennal segment after the pedicel. */
const antennaBands = antennaPath.slice(2, -1).map((joint, index): Line => {
  const [endX, endY] = lerpVector(joint, antennaPath[index + 3], 0.34);
  const [startX, startY] = lerpVector(joint, antennaPath[index + 3], 0.1);
  return [
    [startX, startY],
    [endX, endY],
  ];
});

// prettier-ignore
const largeSpots: Outline[] = [
  [[76, 122], [96, 110], [122, 118], [118, 140], [98, 138], [84, 146]],
  [[54, 238], [72, 222], [94, 228], [118, 220], [122, 246], [96, 250], [72, 260]],
  [[72, 346], [90, 334], [114, 342], [108, 364], [82, 368]],
  [[42, 440], [60, 426], [84, 432], [76, 454], [54, 460]],
];

const carveGranules = carvePunctures(15, -2.2);
const maskElytralBase = maskGradient('y', 120, 60);
const carveBasalGranules: Relief = (point) => carveGranules(point) * maskElytralBase(point);

/** Starry longhorn (gomadara-kamikiri): white spots on glossy black, banded antennae, thorax spikes and bluish legs. */
// prettier-ignore
export const anoplophoraChinensis: Species = {
  speciesId: 'anoplophora-chinensis',
  elytra: {
    outline: [
      [0, -4], [70, -10], [126, -6], [147, 30], [146, 140], [142, 280], [122, 410], [80, 500], [30, 534],
      [0, 526, 'corner'],
    ],
    height: 112,
    squareness: 2.15,
    rim: 3,
    bumps: [[112, 28, 30, 36, 14]],
    material: black,
    markings: [
      ...largeSpots.map((spot) => [maskPatch(spot, { irregularity: 3.5 }), white] as const),
      [maskSpots([
        [66, 54, 12], [116, 68, 7], [32, 128, 10], [52, 184, 6], [112, 182, 7], [24, 212, 6], [30, 300, 11],
        [86, 298, 6], [124, 298, 7], [28, 386, 7], [98, 402, 7], [30, 492, 10],
      ], { irregularity: 3 }), white],
    ],
    relief: [carveSuture(), carveBasalGranules, carveWrinkles(22, 0.15)],
  },
  scutellum: { halfWidth: 20, y: 2, length: 32, material: white },
  pronotum: {
    outline: [[0, -136], [76, -138, 'corner'], [80, -112], [94, -70], [82, -28], [84, 2, 'corner'], [0, 6]],
    height: 84,
    squareness: 2.2,
    elevation: 10,
    rim: 5,
    bumps: [[0, -46, 20, 20, 10], [0, -116, 90, 8, -5], [0, -16, 90, 8, -5]],
    horns: [{ path: [[70, -70, 34, 26], [112, -70, 42, 13], [152, -76, 50, 3]] }],
    fillet: 16,
    material: black,
    markings: [[maskPatch([[36, -104], [52, -106], [60, -78], [54, -44], [42, -66]], { irregularity: 5 }), legBlue]],
    relief: [carveWrinkles(10, 0.25)],
  },
  head: {
    outline: [[0, -232], [40, -230], [66, -206], [72, -160], [64, -118], [0, -108]],
    height: 64,
    bumps: [[0, -196, 10, 46, -12], [32, -204, 18, 18, 14]],
    material: black,
    markings: [[scaleMask(maskGradient('y', -200, -232), 0.7), legBlue]],
    relief: [carvePunctures(6, 0.15)],
  },
  mandibles: {
    outline: [[2, -216, 'corner'], [42, -212, 'corner'], [32, -246], [1, -262, 'corner'], [6, -242]],
    height: 16,
    material: black,
  },
  eye: { position: [56, -178, 26, 22] },
  antenna: {
    kind: 'filiform',
    path: antennaPath,
    radius: 13.5,
    material: satinBlack,
    markings: [[maskLines(antennaBands, 15, { feather: 2, irregularity: 2 }), paleBlue]],
  },
  legs: {
    front: [[44, -24, -26], [202, 0, -14], [270, -100, -30], [330, -168, -54]],
    middle: [[44, 90, -30], [232, 112, -16], [300, 224, -34], [366, 290, -54]],
    hind: [[44, 200, -30], [216, 326, -18], [238, 470, -34], [288, 556, -54]],
    radius: 24,
    tarsus: 'padded',
    material: legBlue,
    markings: [[maskMargin(26, { feather: 14, irregularity: 3 }), satinBlack]],
  },
};
