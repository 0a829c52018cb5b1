import type { Fur, Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline, maskMottling, maskSpeckles, scaleMask } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const ochre = createMatteMaterial('#c48a44', '#b87c3c');
const rust = createMatteMaterial('#a04c20', '#8c441e');
const umber = createMatteMaterial('#4a2814');
const darkBrown = { ...createGlossyMaterial('#70401f', '#24120a'), gloss: 1.2 };

const rustMottling = [
  [maskMottling(34, 0.95), rust],
  [scaleMask(maskSpeckles(30, 8, { feather: 4, irregularity: 4 }), 0.7), umber],
] as const;
const felt: Fur = { color: '#e6ae5e', length: 8, density: 8, lean: 0.6, markings: rustMottling };

/** Rusty rhinoceros beetle: a small round body in mottled felt, a short Y-shaped head horn and a stubby thoracic horn. */
// prettier-ignore
export const allomyrinaPfeifferi: Species = {
  speciesId: 'allomyrina-pfeifferi',
  view: { azimuth: 312, elevation: 14, roll: -2, lightRoll: 22 },
  frameCoverage: 0.88,
  elytra: {
    outline: [[0, -44], [108, -34], [188, 6], [224, 92], [230, 196], [198, 314], [120, 396], [0, 424]],
    height: 190,
    depth: 30,
    squareness: 2.1,
    rim: 5,
    bumps: [[166, 58, 38, 46, 12]],
    material: ochre,
    markings: [...rustMottling, [maskMidline(6), umber], [maskMargin(-0.5), umber]],
    fur: [{ ...felt, mask: (point) => 1 - maskMidline(7)(point) }],
    relief: [carveSuture(6)],
  },
  scutellum: { halfWidth: 36, y: 10, length: 58, material: umber },
  pronotum: {
    outline: [[0, -200], [52, -204], [96, -220, 'corner'], [158, -166], [188, -86], [172, -6, 'corner'], [94, 16], [0, 28]],
    height: 170,
    depth: 58,
    elevation: [[-220, -6], [30, 16]],
    rim: 5,
    horns: [
      { path: [[0, -98, 128, 46], [0, -116, 200, 28], [0, -146, 256, 22]] },
      // The flat, widened tip.
      { path: [[0, -136, 240, 26], [0, -172, 284, 46]], section: [1, 0.5, 0.5] },
    ],
    fillet: 20,
    material: ochre,
    markings: [...rustMottling, [maskGradient('z', 176, 216), darkBrown], [maskMargin(-0.5), umber]],
    fur: [{ ...felt, mask: maskGradient('z', 200, 170) }],
  },
  head: {
    outline: [[0, -316], [44, -308], [72, -270], [80, -216], [58, -170], [0, -160]],
    height: 56,
    depth: 40,
    elevation: -14,
    horns: [
      { path: [[0, -266, 6, 42], [0, -350, 36, 30], [0, -418, 100, 26], [0, -440, 150, 26]] },
      { path: [[0, -438, 140, 26], [46, -446, 180, 24], [88, -446, 222, 18], [112, -440, 264, 8]] },
    ],
    fillet: 18,
    material: darkBrown,
    markings: [[maskGradient('y', -360, -290), rust]],
    fur: [{ ...felt, length: 6, mask: maskGradient('y', -340, -280) }],
    relief: [carvePunctures(8, 0.2)],
  },
  eye: { position: [67, -262, 4, 24] },
  antenna: {
    kind: 'lamellate',
    path: [[50, -286, -28], [100, -316, -34], [130, -348, -38], [146, -390, -40]],
    radius: 8.5,
    material: createGlossyMaterial('#9a5020', '#3c1c0c'),
  },
  legs: {
    front: [[60, -100, -46], [156, -160, -104], [160, -250, -190], [160, -356, -216]],
    middle: [[50, 60, -74], [80, 190, -128], [56, 180, -212], [36, 96, -232]],
    hind: [[50, 220, -74], [70, 400, -112], [44, 430, -204], [24, 500, -228]],
    // The camera is on the right, so this override poses the near legs.
    farSide: {
      front: [[60, -100, -46], [196, -160, -82], [206, -240, -182], [206, -342, -216]],
      middle: [[70, 40, -74], [250, 20, -86], [276, 10, -190], [350, -40, -218]],
      hind: [[70, 160, -74], [250, 256, -82], [274, 336, -182], [304, 426, -216]],
    },
    radius: 31,
    toothCounts: [3, 2, 2],
    tarsus: 'slender',
    material: { ...darkBrown, roughness: 0.16 },
    markings: [[scaleMask(maskMottling(14, 1), 0.5), createSatinMaterial('#a8642c', '#4a2410')]],
    relief: [carvePunctures(8, 0.3)],
  },
  fringeColor: '#4a2814',
};
