import type { Species } from '../anatomy/types';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const lacquer = { ...createGlossyMaterial('#2f2733', '#0c090e'), roughness: 0.05, gloss: 1.5 };

/** Mars beetle: mirror black, with two slender thoracic horns in a wide V and a long, deeply forked head horn. */
// prettier-ignore
export const megasomaMars: Species = {
  speciesId: 'megasoma-mars',
  view: { azimuth: 196, elevation: 70, roll: 0 },
  frameCoverage: 0.96,
  elytra: {
    outline: [[0, -32], [110, -26], [196, 6], [234, 92], [242, 216], [212, 352], [128, 452], [0, 484]],
    height: 196,
    depth: 30,
    squareness: 2.1,
    rim: 6,
    bumps: [[180, 58, 40, 50, 14], [112, 388, 46, 44, 8]],
    material: lacquer,
    relief: [carveSuture(5), carveWrinkles(50, 0.2)],
  },
  scutellum: { halfWidth: 40, y: 10, length: 60, material: lacquer },
  pronotum: {
    outline: [[0, -214], [80, -220, 'corner'], [158, -184], [194, -102], [178, -10, 'corner'], [92, 12], [0, 22]],
    height: 164,
    depth: 60,
    elevation: 12,
    rim: 5,
    bumps: [[0, -120, 56, 60, 14]],
    horns: [{ path: [[116, -134, 76, 52], [182, -220, 108, 30], [244, -320, 134, 19], [296, -436, 150, 3.5]] }],
    fillet: 36,
    material: lacquer,
    relief: [carvePunctures(9, 0.04)],
  },
  head: {
    outline: [[0, -346], [44, -338], [70, -300], [78, -238], [58, -180], [0, -168]],
    height: 56,
    depth: 42,
    elevation: -6,
    horns: [
      { path: [[0, -296, 14, 42], [0, -390, 24, 28], [0, -490, 52, 22], [0, -570, 104, 21]] },
      // The fork, then the tooth at the base.
      { path: [[0, -560, 96, 20], [36, -616, 140, 18], [76, -664, 188, 12], [100, -700, 240, 3.5]] },
      { path: [[0, -320, 36, 24], [0, -322, 90, 14], [0, -336, 132, 3.5]] },
    ],
    fillet: 20,
    material: lacquer,
  },
  eye: { position: [65, -294, 14, 22], color: '#5a2e12' },
  antenna: {
    kind: 'lamellate',
    path: [[48, -322, -12], [92, -358, -8], [112, -392, -6], [120, -430, -4]],
    radius: 8,
    material: createGlossyMaterial('#8a461c', '#3c1c0c'),
  },
  legs: {
    front: [[64, -80, -46], [280, -76, -20], [404, -204, -60], [478, -356, -100]],
    middle: [[74, 64, -62], [312, 76, -20], [410, 172, -66], [516, 250, -100]],
    hind: [[74, 190, -62], [290, 300, -20], [330, 452, -66], [372, 590, -100]],
    radius: 33,
    toothCounts: [3, 3, 3],
    tarsus: 'slender',
    material: lacquer,
    relief: [carvePunctures(9, 0.16)],
  },
  fringeColor: '#b8702c',
};
