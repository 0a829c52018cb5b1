import type { Species } from '../anatomy/types';
import type { Tube } from '../geometry/tube';
import { sampleSpline } from '../math/spline';
import { maskGradient, maskMargin, maskMidline, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const green = createMetallicMaterial('#78cc58', '#24a070', '#5c3ca0');
const purple = createMetallicMaterial('#c868b0', '#7844a8', '#285888');
const bronze = { ...createMetallicMaterial('#98a044', '#4c6c34', '#243428'), metalness: 0.7, gloss: 0.9 };

// prettier-ignore
const mandibleArch: Tube['path'] = [
  [52, -250, 26, 35], [66, -296, 112, 32], [88, -376, 196, 28], [108, -488, 228, 25], [112, -596, 196, 22],
  [100, -672, 122, 18], [82, -702, 50, 15],
];

const denticles = sampleSpline(mandibleArch, { spacing: 1 })
  .filter(([, y], index) => y < -370 && index % 46 === 0)
  .map(([x, y, z, radius]): Tube => ({
    path: [
      [x, y, z, radius * 0.62],
      [x - radius * 0.2, y + 8, z - radius - 21, 3.5],
    ],
  }));

/** Darwin's stag: long arched saw-edged mandibles over two tusks, a green and purple pronotum and very long forelegs. */
// prettier-ignore
export const chiasognathusGrantii: Species = {
  speciesId: 'chiasognathus-grantii',
  view: { azimuth: 58, elevation: 24, roll: 10, lightRoll: 36 },
  frameCoverage: 0.97,
  pitch: 24,
  elytra: {
    outline: [[0, -36], [92, -28], [160, 0], [188, 64], [192, 190], [162, 310], [94, 396], [0, 426]],
    height: 164,
    depth: 30,
    rim: 5,
    bumps: [[122, 44, 30, 38, 10]],
    material: { ...createGlossyMaterial('#c05820', '#521c12'), roughness: 0.11 },
    markings: [[maskMargin(1, { feather: 5 }), green], [maskMidline(2, { feather: 8 }), bronze]],
    relief: [carveSuture(), carvePunctures(5, 0.12), carveWrinkles(14, 0.15)],
  },
  scutellum: { halfWidth: 26, y: 4, length: 38, material: green },
  pronotum: {
    outline: [
      [0, -176], [40, -176], [70, -182, 'corner'], [112, -130], [146, -76], [184, -38, 'corner'], [148, -30, 'corner'],
      [152, 4, 'corner'], [76, 2], [0, 12],
    ],
    height: 138,
    depth: 50,
    rim: 5,
    bumps: [[108, -54, 20, 24, -9]],
    material: green,
    markings: [[maskSpots([[112, -60, 52]], { feather: 34 }), purple]],
    relief: [carvePunctures(6, 0.16)],
  },
  head: {
    outline: [[0, -276], [44, -278], [88, -280, 'corner'], [94, -226], [84, -176], [52, -144], [0, -138]],
    height: 66,
    depth: 46,
    rim: 3,
    material: green,
    relief: [carvePunctures(7, 0.3)],
  },
  mandibles: {
    outline: [[24, -240, 'corner'], [76, -240, 'corner'], [76, -284], [28, -284]],
    height: 22,
    horns: [
      { path: mandibleArch },
      // The hooked tip, then the tusk.
      { path: [[82, -702, 50, 15], [76, -696, 14, 12], [68, -656, -2, 4]] },
      { path: [[54, -262, -10, 27], [72, -330, -38, 20], [90, -404, -52, 13], [102, -476, -40, 4]] },
      ...denticles,
    ],
    fillet: 9,
    material: { ...createGlossyMaterial('#9c4820', '#34140e'), gloss: 1.2 },
    markings: [[maskGradient('y', -310, -250), green]],
  },
  eye: { position: [84, -222, 18, 27] },
  antenna: {
    kind: 'lamellate',
    path: [[76, -250, -20], [130, -296, -104], [140, -336, -136], [140, -390, -156]],
    radius: 8.5,
    material: createGlossyMaterial('#8c4420', '#30140c'),
  },
  legs: {
    front: [[60, -84, -44], [230, -110, -100], [270, -280, -262], [290, -420, -320]],
    middle: [[70, 50, -56], [250, 50, -110], [280, 30, -256], [360, -30, -320]],
    hind: [[70, 160, -56], [236, 250, -150], [250, 340, -266], [266, 430, -320]],
    farSide: {
      front: [[50, -84, -44], [90, -170, -140], [90, -330, -266], [100, -470, -320]],
      middle: [[40, 50, -56], [80, 40, -170], [70, 0, -270], [70, -100, -320]],
      hind: [[40, 190, -56], [50, 340, -200], [10, 340, -292], [0, 290, -324]],
    },
    radius: 32,
    toothCounts: [6, 3, 2],
    tarsus: 'slender',
    shapes: { front: { tibia: { curve: [18] } } },
    material: bronze,
    relief: [carvePunctures(8, 0.15)],
  },
  fringeColor: '#e8d098',
};
