import type { Species } from '../anatomy/types';
import type { Tube } from '../geometry/tube';
import { maskGradient, maskMottling, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture, carveWrinkles } from '../surface/relief';

const redBrown = { ...createSatinMaterial('#a04818', '#481a0a'), roughness: 0.18 };
const black = { ...createGlossyMaterial('#282024', '#0c090a'), roughness: 0.12 };
const felt = createMatteMaterial('#f8cc48', '#c08c20');

const maskFeltSpots = maskSpots(
  [
    [58, -124, 30],
    [92, -52, 26],
  ],
  { irregularity: 2 },
);

// prettier-ignore
const marginalTeeth = [[142, -166], [157, -132], [167, -98], [173, -64], [172, -30]].map(
  ([x, y]): Tube => ({ path: [[x - 12, y, 14, 16], [x + 34, y - 6, 20, 3]] }),
);

/** Korean giant longhorn: upturned forked mandibles, a saw-edged thorax with yellow spots and gold-haired elytra. */
// prettier-ignore
export const callipogonRelictus: Species = {
  speciesId: 'callipogon-relictus',
  frameCoverage: 0.98,
  elytra: {
    outline: [
      [0, -24], [96, -22], [168, -6], [198, 48], [200, 200], [188, 370], [158, 520], [100, 616], [32, 648],
      [0, 640, 'corner'],
    ],
    height: 122,
    squareness: 2.3,
    rim: 5,
    bumps: [[152, 44, 34, 44, 12]],
    material: redBrown,
    markings: [[maskMottling(44, 0.4), createSatinMaterial('#b0702c', '#5c3014')]],
    relief: [carveSuture(5), carveStriae({ count: 2, depth: -1.4, width: 0.3 }), carveWrinkles(6, 0.2)],
    fur: [{ color: '#e0a040', length: 10, density: 0.7, lean: 0.9, mask: maskGradient('x', 4, 20) }],
  },
  scutellum: { halfWidth: 28, y: 6, length: 44, material: felt },
  pronotum: {
    outline: [
      [0, -176], [70, -180], [136, -180, 'corner'], [162, -116], [172, -50], [166, -12, 'corner'], [84, 2], [0, 8],
    ],
    height: 88,
    squareness: 2.3,
    elevation: 12,
    rim: 4,
    horns: marginalTeeth,
    fillet: 6,
    material: black,
    markings: [[maskFeltSpots, felt]],
    relief: [carvePunctures(7, 0.3)],
    fur: [{ color: '#f8cc48', length: 7, density: 8, mask: maskFeltSpots }],
  },
  head: {
    outline: [[0, -310], [56, -314], [108, -302], [122, -246], [116, -190], [88, -154], [0, -148]],
    height: 76,
    depth: 44,
    squareness: 2.3,
    elevation: 6,
    bumps: [[0, -250, 18, 56, -12]],
    material: black,
    markings: [[maskGradient('y', -296, -308), felt]],
    relief: [carvePunctures(7, 0.4)],
  },
  mandibles: {
    outline: [[40, -290, 'corner'], [110, -284, 'corner'], [120, -340], [86, -380], [52, -344]],
    height: 28,
    depth: 24,
    elevation: 8,
    horns: [
      { path: [[76, -304, 10, 42], [114, -384, 18, 41], [122, -466, 34, 34], [92, -544, 58, 22], [34, -596, 84, 5]] },
      // The upturned branch, then the inner teeth.
      { path: [[122, -456, 40, 28], [150, -524, 84, 20], [152, -596, 130, 5]] },
      { path: [[102, -388, 18, 24], [34, -410, 24, 4]] },
      { path: [[110, -474, 36, 19], [54, -484, 42, 4]] },
    ],
    fillet: 12,
    material: black,
    relief: [carvePunctures(7, 0.25)],
  },
  eye: { position: [102, -244, 36, 29] },
  antenna: {
    kind: 'filiform',
    path: [
      [104, -286, 26], [178, -322, 30], [194, -328, 30], [330, -376, 30], [390, -366, 26], [440, -334, 22],
      [478, -286, 18], [504, -228, 14], [520, -166, 10], [528, -102, 6], [528, -38, 2], [520, 36, 0],
    ],
    radius: 16,
    material: black,
    markings: [[maskGradient('x', 300, 540), redBrown]],
    relief: [carveWrinkles(5, 0.3)],
  },
  legs: {
    front: [[60, -50, -36], [270, -40, -14], [340, -140, -46], [392, -230, -72]],
    middle: [[60, 110, -40], [296, 130, -16], [372, 244, -46], [446, 326, -72]],
    hind: [[60, 260, -40], [276, 384, -18], [310, 524, -46], [364, 624, -72]],
    radius: 32,
    tarsus: 'padded',
    material: black,
    relief: [carvePunctures(8, 0.25)],
  },
  fringeColor: '#d8a038',
};
