import type { Species } from '../anatomy/types';
import { maskGradient, maskLines, maskMargin, maskPatch, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createGlowingMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSegments, carveStriae } from '../surface/relief';

const black = { ...createSatinMaterial('#2a2830', '#0c0b0f'), roughness: 0.22, gloss: 1.1 };
const pink = { ...createGlossyMaterial('#f8606c', '#b02838'), roughness: 0.16 };
const lanternEdge = createSatinMaterial('#84a818', '#4c6c10');

/** Genji firefly: soft black elytra parted over a glowing tail, large eyes and a pink pronotum with a black cross. */
// prettier-ignore
export const nipponoluciolaCruciata: Species = {
  speciesId: 'nipponoluciola-cruciata',
  frameCoverage: 0.86,
  elytra: {
    outline: [
      [2, -16, 'corner'], [80, -18], [138, 2], [162, 70], [186, 240], [210, 410], [198, 520], [150, 560], [96, 506], [48, 350], [12, 160],
    ],
    height: 52,
    depth: 20,
    elevation: 56,
    bumps: [[210, 260, 110, 600, -50], [124, 44, 28, 46, 10]],
    rim: 4,
    material: black,
    relief: [carveStriae({ count: 4, depth: -1.6, width: 0.4 }), carvePunctures(5, 0.3)],
  },
  abdomen: {
    outline: [[0, -10], [90, 10], [128, 160], [142, 380], [136, 530], [100, 640], [44, 700], [0, 710]],
    height: 62,
    depth: 50,
    elevation: -26,
    material: createSatinMaterial('#40302c', '#181010'),
    markings: [
      [maskGradient('y', 340, 440), createGlowingMaterial('#a8dc10', 0.95)],
      [maskSpots([[0, 580, 70]], { feather: 56 }), createGlowingMaterial('#f8ff90')],
      [maskLines([[[0, 532], [140, 532]], [[0, 608], [120, 608]]], 1.5, { feather: 3 }), lanternEdge],
      [maskMargin(4, { feather: 7 }), lanternEdge],
    ],
    relief: [carveSegments(76, 6)],
  },
  pronotum: {
    outline: [[0, -178], [60, -172], [110, -136], [132, -66], [142, 6, 'corner'], [70, -4], [0, 4]],
    height: 64,
    elevation: 50,
    rim: 5,
    material: pink,
    markings: [
      [maskPatch([
        [0, -186], [26, -182, 'corner'], [12, -140], [16, -112, 'corner'], [62, -102], [62, -80], [16, -68, 'corner'], [12, -40], [30, 10, 'corner'], [0, 12],
      ], { feather: 1.5 }), black],
      [maskMargin(2, { feather: 4 }), createSatinMaterial('#b83040')],
    ],
    relief: [carvePunctures(6, 0.25)],
  },
  head: {
    outline: [[0, -268], [30, -262], [56, -236], [66, -190], [54, -140], [0, -130]],
    height: 48,
    elevation: 22,
    material: black,
    relief: [carvePunctures(6, 0.25)],
  },
  eye: { position: [56, -206, 40, 36], color: '#2c2024' },
  antenna: {
    kind: 'filiform',
    path: [
      [20, -254, 30], [44, -296, 30], [60, -320, 30], [84, -350, 30], [112, -374, 30], [144, -392, 30], [178, -404, 30], [212, -408, 30],
      [246, -406, 30], [278, -398, 30],
    ],
    radius: 9,
    material: black,
  },
  legs: {
    front: [[50, -70, -20], [192, -96, -6], [262, -186, -34], [340, -236, -76]],
    middle: [[50, 80, -30], [236, 62, -14], [322, 150, -40], [410, 190, -76]],
    hind: [[50, 190, -30], [266, 244, -18], [334, 372, -40], [402, 458, -76]],
    radius: 22,
    tarsus: 'padded',
    material: black,
  },
};
