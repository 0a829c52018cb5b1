import type { Species } from '../anatomy/types';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const satinBlack = { ...createSatinMaterial('#282832', '#0b0b0f'), roughness: 0.2, gloss: 1.25 };
const polishedBlack = { ...createGlossyMaterial('#28242e', '#0c0a0e'), gloss: 1.4 };

/** Antler stag: knobbly mandibles that arch up and bend sharply in to forked tips, and a scalloped pronotum. */
// prettier-ignore
export const rhaetulusCrenatus: Species = {
  speciesId: 'rhaetulus-crenatus',
  view: { azimuth: 180, elevation: 72 },
  elytra: {
    outline: [[0, -20], [78, -16], [134, 0], [152, 56], [154, 176], [132, 296], [78, 380], [0, 410]],
    height: 112,
    rim: 5,
    bumps: [[112, 40, 28, 36, 10]],
    material: polishedBlack,
    relief: [carveSuture(), carvePunctures(6, 0.05)],
  },
  scutellum: { halfWidth: 24, y: -2, length: 36, material: satinBlack },
  pronotum: {
    outline: [
      [0, -160], [54, -158], [100, -170, 'corner'], [122, -160], [124, -146, 'corner'], [142, -138], [140, -124, 'corner'],
      [158, -114], [153, -100, 'corner'], [170, -88], [162, -74, 'corner'], [182, -54, 'corner'], [150, -38],
      [130, -8, 'corner'], [66, -4], [0, 2],
    ],
    height: 92,
    squareness: 2.05,
    rim: 4,
    material: satinBlack,
    relief: [carvePunctures(5, -0.14)],
  },
  head: {
    outline: [[0, -290, 'corner'], [24, -268], [56, -270], [96, -274, 'corner'], [110, -240], [104, -196], [84, -156], [0, -134]],
    height: 62,
    squareness: 2.3,
    rim: 3,
    bumps: [[0, -248, 40, 28, -12], [68, -240, 24, 26, 10]],
    material: satinBlack,
    relief: [carvePunctures(5, -0.16)],
  },
  mandibles: {
    outline: [[44, -244, 'corner'], [96, -244, 'corner'], [102, -286], [54, -290]],
    height: 26,
    elevation: 8,
    horns: [
      { path: [[70, -258, 10, 31], [94, -316, 58, 29], [146, -378, 96, 27], [186, -444, 100, 26]] },
      { path: [[186, -444, 100, 26], [176, -510, 82, 22], [136, -574, 54, 18], [104, -606, 38, 15]] },
      // The two tines of the fork, the upright basal tooth, the outer knob, then the denticles.
      { path: [[108, -602, 40, 15], [80, -644, 26, 10], [44, -678, 14, 3]] },
      { path: [[116, -594, 44, 14], [74, -596, 34, 10], [30, -594, 26, 3]] },
      { path: [[98, -322, 62, 21], [76, -346, 96, 13], [54, -366, 122, 4]] },
      { path: [[184, -436, 102, 20], [216, -440, 122, 7]] },
      { path: [[144, -384, 96, 14], [112, -414, 104, 4]] },
      { path: [[168, -418, 100, 13], [136, -446, 104, 4]] },
      { path: [[180, -472, 94, 13], [142, -480, 96, 4]] },
      { path: [[170, -514, 80, 12], [134, -512, 80, 4]] },
      { path: [[152, -550, 66, 11], [118, -542, 64, 3]] },
    ],
    fillet: 11,
    material: polishedBlack,
    relief: [carveWrinkles(12, 0.5)],
  },
  eye: { position: [101, -232, 24, 18] },
  antenna: {
    kind: 'lamellate',
    path: [[96, -258, -6], [204, -284, 0], [248, -316, 0], [278, -364, 0]],
    radius: 7.5,
    material: polishedBlack,
  },
  legs: {
    front: [[60, -80, -36], [240, -96, -20], [356, -204, -50], [420, -330, -76]],
    middle: [[64, 50, -40], [236, 60, -22], [326, 164, -50], [424, 240, -76]],
    hind: [[64, 150, -40], [214, 244, -24], [262, 382, -50], [322, 494, -76]],
    radius: 22,
    toothCounts: [6, 1, 1],
    tarsus: 'slender',
    material: polishedBlack,
    relief: [carvePunctures(8, 0.2)],
  },
  fringeColor: '#d8a048',
};
