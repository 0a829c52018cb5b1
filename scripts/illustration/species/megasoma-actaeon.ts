import type { Species } from '../anatomy/types';
import { maskGradient, maskMottling } from '../surface/masks';
import { createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const charcoal = { ...createSatinMaterial('#45464e', '#17181d'), roughness: 0.42, gloss: 0.85 };
const polishedBlack = { ...createSatinMaterial('#2a2a32', '#0c0c10'), roughness: 0.14, gloss: 1.25 };

/** Actaeon beetle: wide, boxy and matte charcoal, with two thick, forward-pointing horns and a forked head horn. */
// prettier-ignore
export const megasomaActaeon: Species = {
  speciesId: 'megasoma-actaeon',
  view: { azimuth: 138, elevation: 60, roll: -4, lightRoll: 0 },
  frameCoverage: 0.96,
  elytra: {
    outline: [[0, -40], [130, -34], [226, -4], [266, 80], [274, 220], [256, 360], [168, 462], [0, 492]],
    height: 190,
    depth: 32,
    squareness: 2.5,
    rim: 6,
    bumps: [[208, 56, 46, 54, 16], [150, 394, 54, 48, 11]],
    material: charcoal,
    markings: [[maskMottling(90, 0.5), { ...createSatinMaterial('#3c3836', '#161414'), roughness: 0.5, gloss: 0.7 }]],
    relief: [carveSuture(5), carvePunctures(7, 0.16), carveWrinkles(22, 0.4)],
  },
  scutellum: { halfWidth: 44, y: 14, length: 62, material: charcoal },
  pronotum: {
    outline: [[0, -224], [96, -232, 'corner'], [190, -204], [228, -112], [212, -8, 'corner'], [110, 16], [0, 26]],
    height: 184,
    depth: 62,
    squareness: 2.3,
    elevation: [[-230, 0], [30, 16]],
    rim: 5,
    bumps: [[0, -130, 60, 60, 16]],
    horns: [{ path: [[146, -140, 70, 74], [180, -244, 88, 54], [196, -350, 96, 32], [196, -456, 98, 6]] }],
    fillet: 34,
    material: charcoal,
    markings: [[maskGradient('y', -220, -360), polishedBlack]],
    relief: [carvePunctures(7, 0.12), carveWrinkles(24, 0.25)],
  },
  head: {
    outline: [[0, -344], [50, -336], [80, -296], [88, -236], [64, -184], [0, -172]],
    height: 60,
    depth: 46,
    elevation: 2,
    horns: [
      { path: [[0, -290, 4, 52], [0, -390, 4, 40], [0, -490, 24, 32], [0, -570, 70, 28], [0, -610, 116, 26]] },
      // The fork, then the spike at the base.
      { path: [[6, -606, 112, 22], [44, -640, 148, 20], [86, -668, 196, 5]] },
      { path: [[0, -356, 24, 32], [0, -364, 100, 19], [0, -390, 172, 4]] },
    ],
    fillet: 20,
    material: polishedBlack,
  },
  eye: { position: [70, -300, 26, 23], color: '#5a2e12' },
  antenna: {
    kind: 'lamellate',
    path: [[50, -322, -10], [80, -384, 10], [92, -424, 18], [98, -466, 22]],
    radius: 9,
    material: createSatinMaterial('#8a461c', '#3c1c0c'),
  },
  legs: {
    front: [[70, -100, -50], [310, -110, -6], [400, -250, -56], [420, -410, -96]],
    middle: [[80, 60, -70], [352, 64, -6], [440, 166, -58], [540, 240, -96]],
    hind: [[80, 200, -70], [336, 312, -6], [380, 460, -58], [420, 596, -96]],
    radius: 37,
    toothCounts: [3, 3, 3],
    tarsus: 'slender',
    material: polishedBlack,
    relief: [carvePunctures(9, 0.22)],
  },
  fringeColor: '#a8642a',
};
