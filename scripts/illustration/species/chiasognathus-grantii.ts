import type { Species } from '../anatomy/types';
import type { Tube } from '../geometry/tube';
import { sampleSpline } from '../math/spline';
import { maskGradient, maskMargin, maskMidline, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const green = createMetallicMaterial('#78cc58', '#24a070', '#5c3ca0');
const purple = createMetallicMaterial('#c868b0', '#7844a8', '#285888');
const bronze = { ...createMetallicMaterial('#a07c44', '#5c5030', '#242c28'), metalness: 0.7, gloss: 0.9 };

// prettier-ignore
const mandibleArch: Tube['path'] = [
  [40, -226, 14, 28], [50, -274, 112, 25], [64, -368, 216, 21], [78, -504, 262, 18], [82, -640, 230, 15],
  [74, -740, 150, 13], [60, -784, 76, 11],
];

const denticles = sampleSpline(mandibleArch, { spacing: 1 })
  .filter(([, y], index) => y < -330 && index % 32 === 0)
  .map(([x, y, z, radius]): Tube => ({
    path: [
      [x, y, z, radius * 0.55],
      [x - radius * 0.2, y + 8, z - radius - 17, 2.6],
    ],
  }));

/** Darwin's stag: thin arched saw-edged mandibles over two tusks, a green and purple pronotum and very long forelegs. */
// prettier-ignore
export const chiasognathusGrantii: Species = {
  speciesId: 'chiasognathus-grantii',
  view: { azimuth: 52, elevation: 17, roll: 10, lightRoll: 38 },
  frameCoverage: 0.96,
  elytra: {
    outline: [[0, -36], [84, -28], [144, 0], [166, 64], [168, 190], [142, 310], [82, 392], [0, 420]],
    height: 134,
    depth: 30,
    rim: 5,
    bumps: [[122, 44, 30, 38, 10]],
    material: { ...createGlossyMaterial('#ac5022', '#481c12'), roughness: 0.11 },
    markings: [[maskMargin(1, { feather: 5 }), green], [maskMidline(2, { feather: 8 }), bronze]],
    relief: [carveSuture(), carvePunctures(5, 0.12), carveWrinkles(14, 0.15)],
  },
  scutellum: { halfWidth: 26, y: 4, length: 38, material: green },
  pronotum: {
    outline: [
      [0, -176], [40, -176], [70, -182, 'corner'], [112, -130], [146, -76], [184, -38, 'corner'], [148, -30, 'corner'],
      [152, 4, 'corner'], [76, 2], [0, 12],
    ],
    height: 116,
    depth: 50,
    rim: 5,
    bumps: [[108, -54, 20, 24, -9]],
    material: green,
    markings: [[maskSpots([[112, -60, 52]], { feather: 34 }), purple]],
    relief: [carvePunctures(6, 0.16)],
  },
  head: {
    outline: [[0, -240], [36, -242], [72, -246, 'corner'], [76, -206], [68, -170], [44, -144], [0, -138]],
    height: 54,
    depth: 36,
    rim: 3,
    material: green,
    markings: [[maskGradient('y', -200, -260), purple]],
    relief: [carvePunctures(7, 0.3)],
  },
  mandibles: {
    outline: [[18, -216, 'corner'], [60, -216, 'corner'], [60, -254], [22, -254]],
    height: 22,
    horns: [
      { path: mandibleArch },
      // The hooked tip, then the tusk.
      { path: [[60, -784, 76, 11], [56, -784, 42, 9], [50, -750, 26, 3]] },
      { path: [[42, -236, 0, 21], [46, -300, 12, 16], [44, -370, 18, 10], [38, -436, 38, 3]] },
      ...denticles,
    ],
    fillet: 7,
    material: { ...createGlossyMaterial('#763820', '#24100e'), gloss: 1.2 },
    markings: [[maskGradient('y', -520, -280), bronze], [maskGradient('y', -330, -220), green]],
  },
  eye: { position: [68, -204, 16, 20] },
  antenna: {
    kind: 'lamellate',
    path: [[66, -230, 0], [140, -290, -70], [158, -334, -96], [164, -390, -108]],
    radius: 6.5,
    material: createGlossyMaterial('#482820', '#180c0c'),
  },
  legs: {
    front: [[56, -84, -44], [210, -200, -110], [250, -430, -214], [270, -590, -236]],
    middle: [[66, 50, -56], [240, 30, -60], [280, 20, -200], [380, -40, -230]],
    hind: [[66, 160, -56], [220, 246, -60], [240, 330, -196], [268, 440, -230]],
    farSide: {
      front: [[50, -84, -44], [80, -220, -140], [90, -450, -216], [100, -610, -236]],
      middle: [[40, 50, -56], [70, 170, -124], [40, 120, -222], [10, 10, -246]],
      hind: [[40, 190, -56], [80, 360, -110], [50, 350, -220], [0, 380, -250]],
    },
    radius: 23,
    toothCounts: [6, 3, 2],
    tarsus: 'slender',
    shapes: { front: { tibia: { curve: [18] } } },
    material: bronze,
    relief: [carvePunctures(8, 0.15)],
  },
  fringeColor: '#e8d098',
};
