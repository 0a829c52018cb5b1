import type { Species } from '../anatomy/types';
import type { Relief } from '../surface/finish';
import { maskLines, maskMargin, maskSpots, scaleMask } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const green = { ...createMetallicMaterial('#48c030', '#14984c', '#085858'), roughness: 0.12 };
const gold = { ...createMetallicMaterial('#d0c830', '#60b028', '#147850'), roughness: 0.12 };
const copper = createMetallicMaterial('#b09030', '#587828', '#283828');
const white = createMatteMaterial('#fffcec');

// prettier-ignore
const maskFlecks = maskLines([
  [[206, 268], [170, 262]], [[170, 262], [146, 278]], [[146, 278], [124, 270]], [[34, 322], [58, 312]], [[58, 312], [82, 324]],
  [[184, 358], [156, 348]], [[156, 348], [134, 360]], [[58, 226], [84, 218]], [[204, 180], [176, 186]], [[46, 408], [68, 402]],
  [[118, 140], [128, 142]],
], 4.5, { irregularity: 4 });

/** Curves the flat scutellum so that it reflects the light. */
const carveScutellumDome: Relief = ({ x, y }) => -(x ** 2) / 220 - (y - 70) ** 2 / 900;

/** Rose chafer: a squarish, flat-backed, golden green body with white cross flecks and a large scutellum. */
// prettier-ignore
export const cetoniaAurata: Species = {
  speciesId: 'cetonia-aurata',
  frameCoverage: 0.88,
  elytra: {
    outline: [[0, -30], [120, -30], [200, -4], [232, 52], [216, 128], [222, 240], [212, 364], [166, 440], [76, 462], [0, 464, 'corner']],
    height: 108,
    squareness: 2.5,
    rim: 4,
    bumps: [[180, 56, 36, 48, 15], [126, 384, 40, 34, 15], [52, 300, 34, 110, -7]],
    material: green,
    markings: [[scaleMask(maskSpots([[110, 150, 70]], { feather: 90 }), 0.8), gold], [maskFlecks, white]],
    relief: [carveSuture(), carveStriae({ count: 2, depth: -2, width: 0.6 }), carvePunctures(11, 0.4)],
  },
  abdomen: {
    outline: [[0, 0], [150, 10], [226, 130], [228, 280], [186, 420], [96, 494], [0, 516]],
    height: 40,
    depth: 60,
    elevation: -26,
    material: copper,
    relief: [carvePunctures(7, 0.5)],
  },
  scutellum: { halfWidth: 56, y: 0, length: 138, material: gold, relief: [carveScutellumDome] },
  pronotum: {
    outline: [[0, -226], [44, -226], [78, -220, 'corner'], [136, -150], [178, -66], [188, -6, 'corner'], [120, 14], [60, 20], [0, 14]],
    height: 84,
    elevation: [[-226, 14], [20, 52]],
    squareness: 2.15,
    rim: 5,
    material: green,
    markings: [[maskSpots([[0, -100, 60]], { feather: 70 }), gold], [maskMargin(3, { feather: 4 }), copper]],
    relief: [carvePunctures(9, 0.3)],
  },
  head: {
    outline: [[0, -338, 'corner'], [28, -346], [48, -332], [50, -288], [58, -240], [50, -196], [0, -190]],
    height: 40,
    elevation: 14,
    squareness: 2.4,
    rim: 4,
    material: green,
    relief: [carvePunctures(7, 0.6)],
  },
  eye: { position: [56, -260, 30, 20] },
  antenna: {
    kind: 'flabellate',
    path: [[44, -290, 0], [84, -302, 4], [112, -332, 8]],
    radius: 7,
    club: { length: 44, width: 16, leafCount: 3, fanAngle: 46 },
    material: createGlossyMaterial('#48301c', '#180e08'),
  },
  legs: {
    front: [[70, -90, -26], [222, -140, -14], [252, -278, -32], [232, -396, -76]],
    middle: [[90, 80, -36], [292, 84, -20], [384, 186, -40], [486, 222, -76]],
    hind: [[90, 230, -36], [292, 326, -22], [346, 462, -40], [432, 556, -76]],
    radius: 28,
    toothCounts: [3, 2, 2],
    tarsus: 'slender',
    shapes: {
      middle: { tibia: { hair: { color: '#d8b870', length: 20 } } },
      hind: { tibia: { hair: { color: '#d8b870', length: 22 } } },
    },
    material: createMetallicMaterial('#489830', '#186840', '#0c3030'),
    relief: [carvePunctures(8, 0.35)],
  },
};
