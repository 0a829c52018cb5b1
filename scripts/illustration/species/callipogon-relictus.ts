import type { Species } from '../anatomy/types';
import type { Tube } from '../geometry/tube';
import { maskGradient, maskMottling, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture, carveWrinkles } from '../surface/relief';

const redBrown = { ...createSatinMaterial('#8a4420', '#44200e'), gloss: 0.7 };
const black = { ...createGlossyMaterial('#282024', '#0c090a'), roughness: 0.12 };
const felt = createMatteMaterial('#f8cc48', '#c08c20');

const maskFeltSpots = maskSpots(
  [
    [50, -122, 28],
    [66, -48, 22],
  ],
  { irregularity: 2 },
);

// prettier-ignore
const marginalTeeth = [[116, -166], [130, -138], [139, -110], [145, -82], [148, -54], [146, -26]].map(
  ([x, y]): Tube => ({ path: [[x - 12, y, 14, 13], [x + 28, y - 4, 20, 2.5]] }),
);

/** Korean giant longhorn: upturned forked mandibles, a saw-edged thorax with yellow spots and gold-haired elytra. */
// prettier-ignore
export const callipogonRelictus: Species = {
  speciesId: 'callipogon-relictus',
  view: { azimuth: 66, elevation: 46, roll: -4, lightRoll: 40 },
  elytra: {
    outline: [
      [0, -24], [80, -22], [140, -6], [164, 44], [166, 200], [156, 380], [130, 540], [82, 640], [28, 672],
      [0, 664, 'corner'],
    ],
    height: 96,
    squareness: 2.3,
    rim: 5,
    bumps: [[124, 40, 32, 44, 12]],
    material: redBrown,
    markings: [[maskMottling(44, 0.4), createSatinMaterial('#b0702c', '#5c3014')]],
    relief: [carveSuture(5), carveStriae({ count: 2, depth: -1.4, width: 0.3 }), carveWrinkles(6, 0.2)],
    fur: [{ color: '#cc9444', length: 10, density: 1.6, lean: 0.9, mask: maskGradient('x', 4, 20) }],
  },
  scutellum: { halfWidth: 28, y: 6, length: 44, material: felt },
  pronotum: {
    outline: [
      [0, -176], [60, -180], [112, -180, 'corner'], [136, -116], [146, -50], [140, -12, 'corner'], [70, 2], [0, 8],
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
    outline: [[0, -300], [44, -302], [82, -290], [94, -240], [90, -190], [70, -154], [0, -148]],
    height: 64,
    depth: 44,
    squareness: 2.3,
    elevation: 6,
    bumps: [[0, -250, 18, 56, -12]],
    material: black,
    markings: [[maskGradient('y', -288, -300), felt]],
    relief: [carvePunctures(7, 0.4)],
  },
  mandibles: {
    outline: [[30, -280, 'corner'], [84, -274, 'corner'], [92, -330], [66, -372], [40, -336]],
    height: 28,
    depth: 24,
    elevation: 8,
    horns: [
      { path: [[58, -292, 10, 30], [76, -360, 14, 28], [76, -428, 30, 23], [62, -488, 56, 14], [38, -530, 88, 4]] },
      { path: [[76, -408, 26, 20], [80, -434, 80, 14], [76, -446, 136, 4]] },
      { path: [[66, -366, 14, 16], [24, -384, 20, 3]] },
    ],
    fillet: 12,
    material: black,
    relief: [carvePunctures(7, 0.25)],
  },
  eye: { position: [80, -244, 30, 24] },
  antenna: {
    kind: 'filiform',
    path: [
      [80, -280, 26], [140, -316, 34], [154, -322, 34], [286, -372, 44], [340, -380, 46], [392, -374, 46],
      [442, -356, 44], [488, -330, 42], [528, -296, 40], [562, -254, 38], [588, -208, 36], [606, -152, 34],
    ],
    radius: 12.5,
    material: black,
    markings: [[maskGradient('x', 300, 540), redBrown]],
    relief: [carveWrinkles(5, 0.3)],
  },
  legs: {
    front: [[60, -50, -36], [222, -30, -14], [278, -100, -90], [330, -160, -116]],
    middle: [[60, 110, -40], [262, 130, -16], [340, 200, -96], [440, 230, -116]],
    hind: [[60, 260, -40], [250, 370, -18], [310, 470, -96], [384, 530, -116]],
    farSide: {
      front: [[60, -70, -36], [250, -90, 0], [370, -140, -70], [460, -160, -116]],
      middle: [[60, 110, -40], [290, 110, 10], [410, 200, -70], [500, 250, -116]],
      hind: [[60, 260, -40], [270, 350, 10], [390, 500, -70], [470, 600, -116]],
    },
    radius: 27,
    tarsus: 'padded',
    material: black,
    relief: [carvePunctures(8, 0.25)],
  },
  fringeColor: '#d8a038',
};
