import type { Species } from '../anatomy/types';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const polishedBlack = { ...createGlossyMaterial('#252530', '#0a0a0e'), gloss: 1.35 };
const softBlack = { ...polishedBlack, roughness: 0.13 };

/** Wide stag (short-jawed form): a head and pronotum far wider than the elytra, and thick plier-like mandibles. */
// prettier-ignore
export const dorcusAlcides: Species = {
  speciesId: 'dorcus-alcides',
  elytra: {
    outline: [[0, -14], [96, -12], [170, 0, 'corner'], [182, 56], [176, 160], [148, 276], [88, 362], [0, 394]],
    height: 116,
    squareness: 2.05,
    rim: 5,
    bumps: [[136, 36, 30, 36, 11]],
    material: polishedBlack,
    relief: [carveSuture(), carvePunctures(7, 0.05)],
  },
  scutellum: { halfWidth: 30, y: -4, length: 40, material: softBlack },
  pronotum: {
    outline: [
      [0, -198], [110, -194], [190, -204], [230, -216, 'corner'], [244, -180], [242, -150], [252, -126, 'corner'],
      [232, -80], [214, -44, 'corner'], [166, -10, 'corner'], [84, -6], [0, 0],
    ],
    height: 100,
    squareness: 2.15,
    rim: 6,
    bumps: [[0, -100, 30, 70, -4], [128, -96, 84, 70, 22]],
    material: softBlack,
    relief: [carvePunctures(5, 0.06)],
  },
  head: {
    outline: [
      [0, -366], [36, -374, 'corner'], [62, -358, 'corner'], [120, -368], [182, -366, 'corner'], [210, -330], [212, -296],
      [222, -262], [196, -204], [116, -170], [0, -164],
    ],
    height: 90,
    squareness: 2.2,
    rim: 4,
    bumps: [[0, -340, 70, 44, -18], [120, -272, 66, 64, 22]],
    material: softBlack,
    relief: [carvePunctures(5, -0.08)],
  },
  mandibles: {
    outline: [
      [82, -330, 'corner'], [182, -330, 'corner'], [200, -410], [180, -496], [120, -566], [26, -606, 'corner'], [64, -560],
      [80, -528, 'corner'], [46, -514, 'corner'], [62, -494, 'corner'], [32, -472, 'corner'], [56, -448], [92, -428], [94, -386],
    ],
    height: 52,
    squareness: 1.9,
    elevation: 10,
    material: polishedBlack,
  },
  eye: { position: [198, -312, 44, 21] },
  antenna: {
    kind: 'lamellate',
    path: [[186, -350, -6], [282, -380, 0], [308, -424, 0], [312, -476, 0]],
    radius: 9,
    material: polishedBlack,
  },
  legs: {
    front: [[90, -100, -40], [296, -96, -24], [384, -208, -38], [428, -326, -64]],
    middle: [[80, 46, -44], [256, 62, -26], [334, 176, -42], [424, 256, -64]],
    hind: [[76, 140, -44], [216, 236, -28], [242, 378, -42], [300, 482, -64]],
    radius: 29,
    toothCounts: [6, 1, 0],
    tarsus: 'slender',
    material: polishedBlack,
    relief: [carvePunctures(8, 0.2)],
  },
  fringeColor: '#d08c34',
  hair: [{ path: [[4, -362, -8, 4], [16, -362, -8, 4]], direction: [0.15, -1, 0], spread: 0.25, length: 44, count: 180, color: '#f09a30' }],
};
