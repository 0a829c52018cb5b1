import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const satinBlack = { ...createSatinMaterial('#2a2328', '#0d0a0c'), roughness: 0.22, gloss: 1.15 };
const polishedBlack = { ...createGlossyMaterial('#2a2025', '#0c090b'), gloss: 1.2 };
const brickRed = { ...createSatinMaterial('#642218', '#260c09'), roughness: 0.17 };

/** Fork-jaw stag: long and black, brick red at the rear. Straight serrated mandibles with a middle tooth and a fork. */
// prettier-ignore
export const hexarthriusMandibularis: Species = {
  speciesId: 'hexarthrius-mandibularis',
  view: { azimuth: 180, elevation: 90, roll: -19, lightRoll: -19 },
  frameCoverage: 0.96,
  elytra: {
    outline: [[0, -14], [78, -12], [134, 0, 'corner'], [153, 60], [154, 190], [134, 324], [80, 422], [0, 460]],
    height: 110,
    squareness: 2.05,
    rim: 4.5,
    bumps: [[112, 36, 28, 36, 10]],
    material: { ...satinBlack, roughness: 0.17 },
    markings: [
      [maskGradient('y', 40, 400), brickRed],
      [maskMidline(3, { feather: 12 }), satinBlack],
      [maskMargin(4, { feather: 8 }), satinBlack],
    ],
    relief: [carveSuture(), carvePunctures(5, 0.07)],
  },
  scutellum: { halfWidth: 24, y: -4, length: 38, material: polishedBlack },
  pronotum: {
    outline: [
      [0, -156], [68, -154], [128, -166], [154, -148], [160, -104], [168, -56, 'corner'], [146, -40],
      [134, -9, 'corner'], [66, -6], [0, -2],
    ],
    height: 90,
    squareness: 2.2,
    rim: 4.5,
    material: satinBlack,
    relief: [carvePunctures(5, -0.2)],
  },
  head: {
    outline: [
      [0, -328, 'corner'], [18, -306, 'corner'], [40, -312, 'corner'], [50, -292, 'corner'], [130, -300, 'corner'],
      [148, -266], [144, -238], [150, -208], [126, -162], [72, -134], [0, -130],
    ],
    height: 76,
    squareness: 2.25,
    rim: 3,
    bumps: [[0, -276, 46, 36, -14], [78, -244, 34, 34, 13]],
    material: satinBlack,
    relief: [carvePunctures(5, -0.24)],
  },
  mandibles: {
    outline: [
      [66, -266, 'corner'], [130, -266, 'corner'], [146, -350], [154, -470], [152, -600], [144, -700], [124, -780],
      [82, -846, 'corner'], [88, -806], [94, -764, 'corner'], [34, -780, 'corner'], [88, -724], [104, -690, 'corner'],
      [92, -678, 'corner'], [107, -668, 'corner'], [94, -654, 'corner'], [109, -644, 'corner'], [95, -630, 'corner'],
      [109, -620, 'corner'], [94, -602], [32, -590, 'corner'], [38, -576], [84, -548], [104, -524, 'corner'],
      [90, -512, 'corner'], [103, -500, 'corner'], [88, -488, 'corner'], [101, -476, 'corner'], [86, -464, 'corner'],
      [99, -452, 'corner'], [84, -440, 'corner'], [96, -428, 'corner'], [81, -416, 'corner'], [93, -404, 'corner'],
      [78, -392, 'corner'], [88, -378, 'corner'], [56, -352, 'corner'], [76, -326],
    ],
    height: 36,
    depth: 24,
    squareness: 1.9,
    elevation: [[-840, -16], [-600, 14], [-420, 20], [-260, 8]],
    material: satinBlack,
    markings: [[maskGradient('y', -300, -460), { ...createGlossyMaterial('#401e1c', '#12090a'), gloss: 1.2 }]],
    relief: [carvePunctures(5, -0.07)],
  },
  eye: { position: [138, -252, 28, 19] },
  antenna: {
    kind: 'lamellate',
    path: [[130, -284, -6], [236, -330, 0], [272, -374, 0], [290, -432, 0]],
    radius: 8.5,
    material: polishedBlack,
  },
  legs: {
    front: [[64, -80, -36], [232, -76, -20], [346, -186, -36], [426, -304, -62]],
    middle: [[64, 52, -40], [232, 70, -22], [300, 202, -38], [378, 310, -62]],
    hind: [[64, 160, -40], [202, 256, -24], [226, 408, -38], [268, 532, -62]],
    radius: 25,
    toothCounts: [5, 1, 0],
    tarsus: 'slender',
    material: polishedBlack,
    relief: [carvePunctures(8, 0.2)],
  },
  fringeColor: '#d8963a',
};
