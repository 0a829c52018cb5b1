import type { Species } from '../anatomy/types';
import { maskGradient } from '../surface/masks';
import { createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const charcoal = { ...createSatinMaterial('#484e62', '#14161e'), roughness: 0.22, gloss: 1.2 };
const polishedBlack = { ...createSatinMaterial('#2c2e3c', '#0c0c12'), roughness: 0.1, gloss: 1.4 };

/** Actaeon beetle: wide, boxy and satin charcoal, with two thick, forward-pointing horns and a forked head horn. */
// prettier-ignore
export const megasomaActaeon: Species = {
  speciesId: 'megasoma-actaeon',
  view: { azimuth: 304, elevation: 25, roll: -10, lightRoll: -24 },
  frameCoverage: 0.98,
  pitch: 6,
  elytra: {
    outline: [[0, -40], [130, -34], [226, -4], [266, 80], [274, 220], [256, 360], [168, 462], [0, 492]],
    height: 270,
    depth: 32,
    squareness: 2.35,
    rim: 6,
    bumps: [[208, 56, 46, 54, 16], [150, 394, 54, 48, 11]],
    material: charcoal,
    relief: [carveSuture(5), carvePunctures(7, 0.16), carveWrinkles(22, 0.2)],
  },
  scutellum: { halfWidth: 44, y: 14, length: 62, material: charcoal },
  pronotum: {
    outline: [[0, -224], [96, -232, 'corner'], [190, -204], [228, -112], [212, -8, 'corner'], [110, 16], [0, 26]],
    height: 236,
    depth: 62,
    squareness: 2.3,
    elevation: [[-230, 0], [30, 16]],
    rim: 5,
    bumps: [[0, -130, 60, 60, 16]],
    horns: [{ path: [[120, -130, 126, 84], [152, -264, 180, 66], [162, -410, 226, 42], [152, -556, 266, 8]] }],
    fillet: 34,
    material: charcoal,
    markings: [[maskGradient('y', -150, -260), polishedBlack]],
    relief: [carvePunctures(7, 0.12), carveWrinkles(24, 0.25)],
  },
  head: {
    outline: [[0, -344], [50, -336], [80, -296], [88, -236], [64, -184], [0, -172]],
    height: 60,
    depth: 46,
    elevation: -30,
    horns: [
      { path: [[0, -290, -22, 56], [0, -400, -30, 46], [0, -524, -16, 38], [0, -634, 36, 32], [0, -696, 116, 29]] },
      // The fork, then the spike at the base.
      { path: [[0, -694, 112, 27], [42, -716, 164, 22], [90, -722, 226, 6]] },
      { path: [[0, -372, -8, 30], [0, -386, 40, 19], [0, -410, 84, 5]] },
    ],
    fillet: 20,
    material: polishedBlack,
  },
  eye: { position: [76, -292, -16, 28], color: '#5a2e12' },
  antenna: {
    kind: 'lamellate',
    path: [[52, -316, -50], [88, -372, -104], [96, -416, -126], [100, -470, -136]],
    radius: 10,
    material: createSatinMaterial('#8a461c', '#3c1c0c'),
  },
  legs: {
    front: [[70, -100, -52], [130, -180, -150], [130, -280, -256], [130, -410, -304]],
    middle: [[60, 50, -84], [110, 10, -170], [90, -40, -262], [80, -150, -304]],
    hind: [[40, 260, -84], [30, 420, -190], [10, 410, -300], [0, 320, -312]],
    farSide: {
      front: [[70, -100, -52], [256, -150, -80], [280, -250, -250], [290, -390, -308]],
      middle: [[80, 56, -84], [310, 50, -90], [340, 40, -254], [420, -30, -308]],
      hind: [[80, 190, -84], [306, 310, -110], [324, 390, -252], [330, 490, -308]],
    },
    radius: 42,
    toothCounts: [3, 3, 3],
    tarsus: 'slender',
    material: polishedBlack,
    relief: [carvePunctures(9, 0.22)],
  },
  fringeColor: '#a8642a',
};
