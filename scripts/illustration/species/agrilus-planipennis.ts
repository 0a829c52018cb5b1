import type { Species } from '../anatomy/types';
import { maskGradient, maskMidline, scaleMask } from '../surface/masks';
import { createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSegments, carveSuture, carveWrinkles } from '../surface/relief';

const emerald = { ...createMetallicMaterial('#40e048', '#08b468', '#087088'), gloss: 0.55 };
const brassyGreen = { ...createMetallicMaterial('#b4e030', '#3cbc40', '#088070'), gloss: 0.55 };
const copperRed = { ...createMetallicMaterial('#e04420', '#c42c30', '#782050'), metalness: 0.85, gloss: 0.25 };
const darkGreen = createMetallicMaterial('#2c9848', '#107058', '#0c3848');

/** Emerald ash borer: a narrow emerald bullet with a flat face and large eyes, and a copper-red abdomen beside the elytra. */
// prettier-ignore
export const agrilusPlanipennis: Species = {
  speciesId: 'agrilus-planipennis',
  frameCoverage: 0.88,
  elytra: {
    outline: [
      [0, -30], [66, -24], [108, -2], [122, 52], [108, 190], [106, 340], [90, 490], [54, 630], [24, 690],
      [0, 680, 'corner'],
    ],
    height: 96,
    depth: 14,
    elevation: 8,
    rim: 2.5,
    bumps: [[56, 40, 24, 32, -8]],
    material: emerald,
    markings: [[scaleMask(maskGradient('y', 200, -40), 0.4), brassyGreen]],
    relief: [carveSuture(), carvePunctures(5, -0.35)],
  },
  abdomen: {
    outline: [[0, -20], [80, 0], [108, 130], [136, 290], [126, 460], [76, 610], [0, 676]],
    height: 34,
    depth: 56,
    elevation: -6,
    material: copperRed,
    relief: [carveSegments(74, 3), carvePunctures(6, 0.12)],
  },
  pronotum: {
    outline: [[0, -146], [54, -148], [98, -158, 'corner'], [114, -100], [112, -46], [106, 4, 'corner'], [58, -2], [28, 14], [0, 18]],
    height: 96,
    squareness: 2.2,
    elevation: 22,
    rim: 3,
    bumps: [[0, -50, 20, 40, -7], [78, -70, 18, 34, -7]],
    material: brassyGreen,
    markings: [[scaleMask(maskMidline(20, { feather: 40 }), 0.5), emerald]],
    relief: [carveWrinkles(5, 0.3), carvePunctures(5, 0.3)],
  },
  head: {
    outline: [[0, -238], [44, -240], [80, -228], [94, -180], [76, -120], [0, -108]],
    height: 76,
    squareness: 2.3,
    elevation: 16,
    bumps: [[0, -214, 16, 44, -10]],
    material: brassyGreen,
    relief: [carvePunctures(5, 0.4)],
  },
  eye: { position: [69, -198, 42, 36], color: '#2c1a14' },
  antenna: {
    kind: 'serrate',
    path: [[30, -230, 10], [58, -278, 14], [102, -310, 14], [154, -320, 14]],
    radius: 8,
    material: darkGreen,
  },
  legs: {
    front: [[44, -50, -24], [158, -70, -16], [194, -150, -32], [240, -216, -62]],
    middle: [[44, 80, -32], [176, 90, -20], [226, 170, -36], [284, 226, -62]],
    hind: [[44, 200, -32], [196, 250, -26], [238, 348, -38], [284, 424, -62]],
    radius: 19,
    tarsus: 'padded',
    material: createMetallicMaterial('#58c040', '#149860', '#0a4860'),
    markings: [[maskGradient('z', -32, -50), darkGreen]],
    relief: [carvePunctures(5, 0.25)],
  },
};
