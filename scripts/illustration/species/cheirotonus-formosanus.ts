import type { Species } from '../anatomy/types';
import { maskMargin, maskSpeckles, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const green = { ...createMetallicMaterial('#50a840', '#207848', '#0c3c38'), roughness: 0.13 };
const bronze = { ...createMetallicMaterial('#c0a038', '#788028', '#284828'), roughness: 0.13 };
const black = { ...createGlossyMaterial('#282a24', '#0a0c0a'), gloss: 1.3 };
const ochre = { ...createSatinMaterial('#e8a830', '#945814'), roughness: 0.12 };

/** Long-armed scarab (male): spiked forelegs longer than the body, a saw-edged green pronotum and yellow-flecked elytra. */
// prettier-ignore
export const cheirotonusFormosanus: Species = {
  speciesId: 'cheirotonus-formosanus',
  elytra: {
    outline: [[0, -30], [120, -28], [196, -2], [226, 90], [234, 220], [204, 360], [124, 456], [0, 486]],
    height: 152,
    rim: 5,
    bumps: [[174, 52, 36, 44, 12]],
    material: black,
    markings: [
      [maskSpeckles(44, 11, { irregularity: 6 }), ochre],
      [maskSpeckles(23, 4, { irregularity: 3 }), ochre],
      [maskMargin(6, { feather: 3 }), green],
    ],
    relief: [carveSuture(), carvePunctures(8, 0.1)],
  },
  scutellum: { halfWidth: 42, y: 10, length: 62, material: green },
  pronotum: {
    outline: [
      [0, -222], [54, -224], [92, -238, 'corner'], [110, -210, 'corner'], [140, -214, 'corner'], [146, -188, 'corner'], [178, -186, 'corner'],
      [176, -160, 'corner'], [208, -152, 'corner'], [198, -128, 'corner'], [228, -114, 'corner'], [210, -94, 'corner'], [236, -74, 'corner'],
      [208, -60, 'corner'], [222, -32, 'corner'], [180, -28], [150, 4], [80, 10], [0, 20],
    ],
    height: 112,
    elevation: 22,
    squareness: 1.9,
    rim: 3,
    bumps: [[0, -90, 18, 90, -13]],
    material: green,
    markings: [[maskSpots([[70, -110, 40]], { feather: 50 }), bronze], [maskMargin(8, { feather: 10 }), bronze]],
    relief: [carvePunctures(10, 0.55)],
  },
  head: {
    outline: [[0, -330], [36, -334], [58, -326, 'corner'], [64, -280], [70, -230], [56, -190], [0, -184]],
    height: 46,
    elevation: 14,
    rim: 5,
    bumps: [[0, -300, 34, 24, -14]],
    material: green,
    relief: [carvePunctures(8, 0.5)],
  },
  eye: { position: [66, -262, 30, 21] },
  antenna: {
    kind: 'flabellate',
    path: [[50, -298, 0], [94, -316, 4], [118, -350, 8]],
    radius: 8,
    club: { length: 50, width: 18, leafCount: 3, fanAngle: 44 },
    material: createGlossyMaterial('#68381c', '#20100a'),
  },
  legs: {
    front: [[90, -110, -30], [470, -216, -6], [330, -700, -30], [140, -826, -76]],
    middle: [[100, 70, -36], [316, 56, -16], [414, 204, -38], [520, 316, -76]],
    hind: [[100, 230, -36], [300, 338, -20], [350, 490, -38], [460, 596, -76]],
    radius: 30,
    toothCounts: [0, 3, 3],
    tarsus: 'slender',
    shapes: {
      front: {
        tarsusRadius: 33,
        femur: { radii: [28, 35, 38, 32, 24], spikes: [{ at: 0.62, length: 34, side: 'inner', radius: 15, lean: 10 }] },
        tibia: {
          radii: [23, 22, 23, 20, 19, 22],
          curve: [44, 76, 62],
          spikes: [
            { at: 0.36, length: 72, side: 'inner', radius: 13, lean: 10 },
            { at: 0.96, length: 92, side: 'inner', radius: 13, lean: -8 },
            ...[0.2, 0.36, 0.52, 0.68].map((at) => ({ at, length: 13, radius: 7 })),
          ],
        },
      },
    },
    material: { ...black, colors: createGlossyMaterial('#283428', '#0a0e0a').colors },
    relief: [carvePunctures(9, 0.3)],
  },
  fringeColor: '#dca850',
};
