import type { Species } from '../anatomy/types';
import { createGlossyMaterial } from '../surface/material';
import { carveSuture } from '../surface/relief';

const lacquer = { ...createGlossyMaterial('#171822', '#06060a'), roughness: 0.02, gloss: 1.9 };

/** Mirror stag: heavy and lacquer black. Stout, sharply elbowed mandibles with a raised forked plate between them. */
// prettier-ignore
export const mesotopusTarandus: Species = {
  speciesId: 'mesotopus-tarandus',
  view: { azimuth: 180, elevation: 90, roll: 30, lightRoll: 24 },
  elytra: {
    outline: [[0, -14], [94, -12], [158, 2], [186, 68], [188, 196], [164, 330], [100, 428], [0, 466]],
    height: 146,
    rim: 5.5,
    bumps: [[138, 46, 32, 42, 12]],
    material: lacquer,
    relief: [carveSuture()],
  },
  scutellum: { halfWidth: 28, y: 0, length: 40, material: lacquer },
  pronotum: {
    outline: [
      [0, -164], [76, -162], [148, -176, 'corner'], [180, -146], [186, -104], [200, -66, 'corner'], [170, -44],
      [152, -8, 'corner'], [76, -4], [0, 0],
    ],
    height: 120,
    squareness: 2.1,
    rim: 5.5,
    material: lacquer,
  },
  head: {
    outline: [
      [0, -304], [60, -300], [136, -308, 'corner'], [162, -276], [158, -244], [168, -212], [140, -166], [80, -138],
      [0, -134],
    ],
    height: 88,
    squareness: 2.15,
    rim: 3,
    bumps: [[100, -250, 36, 36, 9]],
    horns: [
      { path: [[0, -250, 58, 36], [0, -296, 76, 30], [0, -322, 86, 28]], section: [1.5, 1, 0.6] },
      { path: [[16, -316, 84, 26], [36, -346, 94, 18], [48, -374, 102, 6]], section: [1, 1, 0.7] },
    ],
    fillet: 12,
    material: lacquer,
  },
  mandibles: {
    outline: [
      [72, -272, 'corner'], [144, -272, 'corner'], [186, -344], [220, -420], [224, -462], [192, -510], [116, -580],
      [24, -632, 'corner'], [66, -580, 'corner'], [36, -566, 'corner'], [90, -550, 'corner'], [104, -532, 'corner'],
      [78, -508, 'corner'], [126, -504, 'corner'], [146, -476], [150, -452, 'corner'], [108, -436, 'corner'],
      [138, -408, 'corner'], [110, -346],
    ],
    height: 50,
    depth: 30,
    elevation: [[-640, -6], [-450, 26], [-270, 10]],
    material: lacquer,
  },
  eye: { position: [152, -260, 30, 20] },
  antenna: {
    kind: 'lamellate',
    path: [[144, -290, -8], [244, -306, 0], [282, -336, 0], [302, -382, 0]],
    radius: 8.5,
    material: lacquer,
  },
  legs: {
    front: [[76, -84, -40], [250, -84, -24], [352, -170, -40], [418, -276, -66]],
    middle: [[76, 56, -44], [256, 62, -26], [330, 176, -42], [410, 262, -66]],
    hind: [[76, 176, -44], [230, 268, -28], [262, 408, -42], [316, 520, -66]],
    radius: 29,
    toothCounts: [3, 1, 1],
    tarsus: 'slender',
    material: { ...lacquer, gloss: 1.4 },
  },
  fringeColor: '#e29a34',
};
