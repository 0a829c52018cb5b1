import type { Species } from '../anatomy/types';
import type { Outline } from '../geometry/outline';
import { maskGradient, maskMargin, maskPatch } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const satinBlack = { ...createSatinMaterial('#27242c', '#0b0a0d'), roughness: 0.19, gloss: 1.2 };
const polishedBlack = { ...createGlossyMaterial('#262028', '#0b090c'), gloss: 1.2 };

// prettier-ignore
const suturalTriangle: Outline = [
  [0, -30, 'corner'], [140, -30, 'corner'], [122, 16, 'corner'], [84, 110], [48, 260], [10, 430, 'corner'], [0, 450, 'corner'],
];

/** Yellow-wing stag: yellow elytra with a long black triangle, a large black head and a spiked pronotum. */
// prettier-ignore
export const odontolabisBurmeisteri: Species = {
  speciesId: 'odontolabis-burmeisteri',
  elytra: {
    outline: [[0, -14], [84, -12], [146, 0], [176, 56], [184, 160], [160, 290], [94, 394], [0, 436]],
    height: 116,
    rim: 6,
    bumps: [[128, 42, 30, 38, 8]],
    material: createGlossyMaterial('#fcc434', '#d87814'),
    markings: [
      [maskPatch(suturalTriangle, { feather: 10, spread: 7 }), createGlossyMaterial('#e08418', '#a8500c')],
      [maskPatch(suturalTriangle, { feather: 2 }), polishedBlack],
      [maskMargin(4, { feather: 2 }), polishedBlack],
    ],
    relief: [carveSuture(), carvePunctures(6, 0.04)],
  },
  scutellum: { halfWidth: 24, y: -4, length: 34, material: satinBlack },
  pronotum: {
    outline: [
      [0, -150], [66, -148], [122, -158, 'corner'], [148, -128], [162, -98], [196, -70, 'corner'], [152, -52], [146, -34],
      [158, -8, 'corner'], [80, -8], [0, -2],
    ],
    height: 84,
    squareness: 2.15,
    rim: 4.5,
    material: satinBlack,
    relief: [carvePunctures(5, 0.1)],
  },
  head: {
    outline: [
      [0, -314], [54, -320], [112, -336, 'corner'], [150, -314], [160, -274], [158, -250, 'corner'], [186, -222, 'corner'],
      [148, -196], [122, -156], [70, -132], [0, -126],
    ],
    height: 80,
    squareness: 2.3,
    rim: 3,
    elevation: 6,
    bumps: [[0, -290, 70, 44, -20], [96, -276, 36, 40, 12]],
    material: satinBlack,
    relief: [carvePunctures(4.5, -0.12)],
  },
  mandibles: {
    outline: [
      [78, -296, 'corner'], [138, -296, 'corner'], [170, -380], [186, -470], [172, -566], [130, -646], [66, -700, 'corner'],
      [88, -660, 'corner'], [54, -656, 'corner'], [96, -632, 'corner'], [66, -618, 'corner'], [112, -600, 'corner'],
      [82, -574, 'corner'], [128, -562], [142, -490], [130, -426], [114, -398, 'corner'], [66, -392, 'corner'], [90, -354],
    ],
    height: 30,
    squareness: 1.9,
    elevation: 8,
    material: polishedBlack,
    markings: [[maskGradient('y', -400, -300), satinBlack]],
  },
  eye: { position: [146, -278, 32, 19] },
  antenna: {
    kind: 'lamellate',
    path: [[140, -312, -6], [246, -338, 0], [284, -378, 0], [304, -432, 0]],
    radius: 8,
    material: polishedBlack,
  },
  legs: {
    front: [[64, -76, -36], [250, -124, -22], [386, -222, -36], [446, -352, -60]],
    middle: [[70, 50, -40], [260, 44, -24], [368, 146, -40], [476, 214, -60]],
    hind: [[70, 150, -40], [242, 240, -26], [312, 382, -40], [396, 486, -60]],
    radius: 24,
    toothCounts: [3, 0, 0],
    tarsus: 'slender',
    shapes: { front: { tibia: { curve: [12] } } },
    material: polishedBlack,
    relief: [carvePunctures(8, 0.15)],
  },
  fringeColor: '#c89040',
};
