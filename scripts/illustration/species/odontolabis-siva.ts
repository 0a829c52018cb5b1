import type { Species } from '../anatomy/types';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const satinBlack = { ...createSatinMaterial('#262832', '#0a0b0f'), roughness: 0.22, gloss: 1.2 };
const lacquerBlack = { ...createGlossyMaterial('#1e202c', '#08090d'), roughness: 0.04, gloss: 1.6 };

/** Shiny black stag: a spike behind each eye, two on each side of the pronotum, sickle mandibles and oval elytra. */
// prettier-ignore
export const odontolabisSiva: Species = {
  speciesId: 'odontolabis-siva',
  elytra: {
    outline: [[0, -14], [80, -12], [138, 2], [176, 70], [190, 180], [166, 316], [96, 426], [0, 470]],
    height: 136,
    squareness: 1.95,
    rim: 7,
    material: lacquerBlack,
    relief: [carveSuture(3.5)],
  },
  scutellum: { halfWidth: 24, y: -4, length: 34, material: satinBlack },
  pronotum: {
    outline: [
      [0, -166], [60, -164], [112, -174, 'corner'], [142, -146], [164, -122], [212, -104, 'corner'], [162, -78], [154, -52],
      [190, -14, 'corner'], [128, -14], [66, -8], [0, -2],
    ],
    height: 92,
    squareness: 2.05,
    rim: 4,
    material: { ...satinBlack, roughness: 0.14 },
    relief: [carvePunctures(5, 0.07)],
  },
  head: {
    outline: [
      [0, -306], [46, -310], [96, -322, 'corner'], [130, -304], [138, -272], [136, -252, 'corner'], [184, -226, 'corner'],
      [130, -204], [106, -168], [60, -146], [0, -142],
    ],
    height: 70,
    squareness: 2.3,
    rim: 3,
    bumps: [[0, -290, 56, 34, -15]],
    material: satinBlack,
    relief: [carvePunctures(4.5, -0.13)],
  },
  mandibles: {
    outline: [
      [58, -288, 'corner'], [114, -288, 'corner'], [146, -356], [156, -440], [136, -528], [88, -598], [16, -640, 'corner'],
      [48, -602, 'corner'], [18, -592, 'corner'], [62, -576, 'corner'], [38, -554, 'corner'], [86, -542], [114, -470],
      [108, -400], [88, -366, 'corner'], [50, -358, 'corner'], [66, -330],
    ],
    height: 28,
    squareness: 1.85,
    elevation: 8,
    material: { ...lacquerBlack, roughness: 0.1, gloss: 1.3 },
  },
  eye: { position: [125, -276, 28, 18] },
  antenna: {
    kind: 'lamellate',
    path: [[118, -304, -6], [206, -358, 0], [226, -408, 0], [228, -464, 0]],
    radius: 7.5,
    material: lacquerBlack,
  },
  legs: {
    front: [[64, -80, -36], [236, -164, -24], [316, -306, -36], [338, -446, -60]],
    middle: [[70, 54, -40], [256, 92, -24], [300, 240, -40], [372, 352, -60]],
    hind: [[70, 170, -40], [218, 316, -26], [212, 474, -40], [238, 600, -60]],
    radius: 24,
    toothCounts: [4, 0, 0],
    tarsus: 'slender',
    material: { ...lacquerBlack, roughness: 0.1, gloss: 1.1 },
    relief: [carvePunctures(8, 0.15)],
  },
  fringeColor: '#b88840',
};
