import type { Species } from '../anatomy/types';
import { maskMargin, maskMottling, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createGlowingMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const brown = { ...createSatinMaterial('#623a22', '#22120a'), roughness: 0.15, gloss: 1.15 };
const darkBrown = { ...createSatinMaterial('#3c2418', '#180c08'), roughness: 0.15, gloss: 1.15 };

const LAMP = [108, -44] as const;

/** Headlight click beetle: a long tapered brown body, and a pronotum with pointed corners and two green lamps. */
// prettier-ignore
export const pyrophorusNoctilucus: Species = {
  speciesId: 'pyrophorus-noctilucus',
  view: { azimuth: 180, elevation: 90, roll: 38, lightRoll: 26 },
  elytra: {
    outline: [
      [0, -14], [70, -10], [122, 18], [140, 90], [136, 250], [116, 430], [74, 590], [12, 704, 'corner'], [0, 696, 'corner'],
    ],
    height: 108,
    rim: 4,
    material: brown,
    markings: [[maskMottling(80, 0.5), darkBrown], [maskMargin(4, { feather: 12 }), darkBrown]],
    relief: [carveSuture(), carveStriae({ count: 7, depth: 1.2, width: 0.4, pitSpacing: 10 }), carvePunctures(4, 0.08)],
  },
  scutellum: { halfWidth: 20, y: 14, length: 44, material: darkBrown },
  pronotum: {
    outline: [
      [0, -232], [44, -236], [76, -250, 'corner'], [122, -196], [142, -110], [150, -30], [178, 52, 'corner'], [118, 8],
      [60, -2], [0, 8],
    ],
    height: 108,
    elevation: 16,
    rim: 4,
    bumps: [[...LAMP, 26, 28, 14]],
    material: brown,
    markings: [
      [maskMottling(60, 0.5), darkBrown],
      [maskMargin(4, { feather: 10 }), darkBrown],
      [maskSpots([[...LAMP, 31]], { feather: 2 }), createGlowingMaterial('#6cf01c')],
      [maskSpots([[...LAMP, 17]], { feather: 11 }), createGlowingMaterial('#dcff8c')],
    ],
    relief: [carvePunctures(6, 0.16)],
  },
  head: {
    outline: [[0, -314], [34, -308], [58, -282], [64, -240], [48, -200], [0, -190]],
    height: 54,
    elevation: 10,
    bumps: [[0, -282, 20, 26, -8]],
    material: darkBrown,
    relief: [carvePunctures(6, 0.3)],
  },
  eye: { position: [52, -274, 26, 24] },
  antenna: {
    kind: 'serrate',
    path: [[32, -300, 10], [96, -348, 14], [176, -362, 14], [256, -336, 14]],
    radius: 11,
    material: createGlossyMaterial('#7a4420', '#2c160a'),
  },
  legs: {
    front: [[50, -110, -26], [190, -130, -16], [258, -196, -34], [344, -218, -58]],
    middle: [[50, 100, -34], [204, 122, -18], [274, 204, -36], [360, 254, -58]],
    hind: [[50, 230, -34], [192, 320, -20], [224, 436, -36], [276, 534, -58]],
    radius: 21,
    tarsus: 'slender',
    material: createGlossyMaterial('#6a381c', '#24120a'),
  },
};
