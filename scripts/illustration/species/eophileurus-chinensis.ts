import type { Species } from '../anatomy/types';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const black = { ...createGlossyMaterial('#2c2a34', '#0b0a0f'), gloss: 1.45 };

/** Little rhinoceros beetle: a flat, glossy black oblong with a tiny head spike, a round dimple and pitted grooves. */
// prettier-ignore
export const eophileurusChinensis: Species = {
  speciesId: 'eophileurus-chinensis',
  view: { azimuth: 180, elevation: 66 },
  frameCoverage: 0.8,
  elytra: {
    outline: [[0, -30], [104, -26], [172, -2], [194, 70], [200, 220], [190, 370], [132, 476], [0, 514]],
    height: 128,
    depth: 30,
    squareness: 2.3,
    rim: 5,
    bumps: [[152, 48, 32, 42, 9], [112, 420, 44, 40, 8]],
    material: black,
    relief: [
      carveSuture(),
      carveStriae({ count: 8, depth: 1.8, width: 0.7 }),
      carveStriae({ count: 8, depth: 2.6, width: 0.55, pitSpacing: 21 }),
    ],
  },
  scutellum: { halfWidth: 30, y: 10, length: 48, material: black },
  pronotum: {
    outline: [[0, -242], [52, -246], [94, -262, 'corner'], [160, -208], [190, -116], [174, -10, 'corner'], [92, 4], [0, 14]],
    height: 124,
    depth: 54,
    squareness: 2.25,
    elevation: 8,
    rim: 5,
    cuts: [{ point: [0, -136, 90], normal: [0, -0.15, 1], scoopRadius: 88, bevel: 16 }],
    material: black,
    relief: [carvePunctures(13, 0.6)],
  },
  head: {
    outline: [[0, -392, 'corner'], [40, -366], [72, -322], [82, -268], [62, -214], [0, -204]],
    height: 52,
    depth: 38,
    elevation: -4,
    rim: 4,
    horns: [{ path: [[0, -322, 26, 30], [0, -362, 84, 19], [0, -378, 124, 12], [0, -380, 158, 4]] }],
    fillet: 18,
    material: black,
    relief: [carvePunctures(9, 0.3)],
  },
  eye: { position: [69, -298, 14, 21], color: '#4a2610' },
  antenna: {
    kind: 'lamellate',
    path: [[48, -340, -16], [100, -372, -10], [132, -406, -6], [148, -448, -2]],
    radius: 8.5,
    material: createGlossyMaterial('#9a4c1e', '#3c1c0c'),
  },
  legs: {
    front: [[60, -120, -40], [236, -150, -20], [300, -278, -44], [326, -390, -74]],
    middle: [[70, 50, -50], [256, 90, -22], [312, 200, -46], [376, 284, -74]],
    hind: [[70, 200, -50], [240, 340, -22], [258, 474, -46], [276, 590, -74]],
    radius: 30,
    toothCounts: [3, 2, 2],
    tarsus: 'slender',
    material: black,
    relief: [carvePunctures(9, 0.25)],
  },
  fringeColor: '#b8742c',
};
