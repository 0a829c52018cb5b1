import type { Species } from '../anatomy/types';
import { maskMottling, maskSpeckles } from '../surface/masks';
import { createMatteMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture, carveWrinkles } from '../surface/relief';

const black = { ...createSatinMaterial('#2c2e38', '#0c0c10'), roughness: 0.2, gloss: 1.25 };
const FRINGE_COLOR = '#4a3020';

/** Sacred scarab: a broad black body, a six-toothed shovel head, rake-like forelegs and a dung ball in its hind legs. */
// prettier-ignore
export const scarabaeusSacer: Species = {
  speciesId: 'scarabaeus-sacer',
  elytra: {
    outline: [[0, -24], [110, -24], [188, -4], [212, 70], [208, 180], [174, 290], [96, 356], [0, 370]],
    height: 112,
    elevation: 20,
    squareness: 2.15,
    rim: 5,
    material: black,
    relief: [carveSuture(), carveStriae({ count: 6, depth: 1.1, width: 0.3 }), carvePunctures(6, 0.12)],
  },
  pronotum: {
    outline: [[0, -222], [66, -224], [112, -240, 'corner'], [186, -192], [226, -110], [204, -30], [120, 2], [0, 14]],
    height: 116,
    elevation: 26,
    rim: 5,
    material: black,
    relief: [carvePunctures(11, -0.45)],
  },
  head: {
    outline: [
      [0, -352, 'corner'], [30, -408, 'corner'], [52, -346, 'corner'], [98, -384, 'corner'], [98, -320, 'corner'], [156, -332, 'corner'],
      [132, -272], [92, -238], [70, -200], [0, -190],
    ],
    height: 44,
    elevation: 24,
    rim: 4,
    material: black,
    relief: [carvePunctures(8, 0.45)],
  },
  eye: { position: [82, -264, 48, 22] },
  antenna: {
    kind: 'flabellate',
    path: [[90, -262, 0], [146, -270, 10], [184, -296, 14]],
    radius: 7,
    club: { length: 36, width: 17, leafCount: 3, fanAngle: 56 },
    material: createSatinMaterial('#8a5428', '#381c0c'),
  },
  legs: {
    front: [[110, -110, -26], [290, -208, -16], [216, -472, -50], [216, -472, -50]],
    middle: [[100, 70, -30], [306, 40, -10], [402, 190, -60], [470, 288, -110]],
    hind: [[100, 200, -24], [294, 312, 20], [236, 540, 66], [146, 660, 134]],
    radius: 30,
    toothCounts: [0, 2, 0],
    tarsus: 'slender',
    shapes: {
      front: {
        tarsus: 'none',
        tibia: {
          radii: [16, 20, 24, 24, 13],
          curve: [22],
          spikes: [0.36, 0.56, 0.76, 0.95].map((at) => ({ at, length: 26 + 30 * at, radius: 19, lean: 22 })),
          hair: { color: FRINGE_COLOR, length: 18 },
        },
      },
      middle: { tarsusRadius: 24, tibia: { hair: { color: FRINGE_COLOR, length: 22 } } },
      hind: {
        tarsusRadius: 27,
        tibia: { radii: [15, 14, 15, 18], curve: [30], hair: { color: FRINGE_COLOR, length: 30, side: 'outer' } },
      },
    },
    material: black,
  },
  props: [{
    path: [[0, 596, -50, 276]],
    section: [1, 1, 0.7],
    lumpiness: 4,
    material: { ...createMatteMaterial('#a87844', '#4c2e16'), roughness: 0.6 },
    markings: [[maskMottling(34, 0.7), createMatteMaterial('#7c5430', '#3c2410')], [maskSpeckles(26, 4, { irregularity: 3 }), createMatteMaterial('#dcbc74')]],
    relief: [carveWrinkles(30, 4), carveWrinkles(9, 1.4)],
  }],
};
