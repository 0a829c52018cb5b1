import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline, maskMottling } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const caramel = { ...createGlossyMaterial('#f0ac3c', '#a45c18'), roughness: 0.1, gloss: 1.2 };
const toffee = createGlossyMaterial('#c06c20', '#5c240c');
const darkBrown = { ...createGlossyMaterial('#58291a', '#140a08'), gloss: 1.3 };

/**
 * Pizarro beetle: an upright thoracic horn with a three-pointed cap and fur beneath it, a thin upcurved head horn, a
 * compact caramel body and dark legs.
 */
// prettier-ignore
export const golofaPizarro: Species = {
  speciesId: 'golofa-pizarro',
  view: { azimuth: 48, elevation: 17, roll: -2, lightRoll: 30 },
  frameCoverage: 0.92,
  elytra: {
    outline: [[0, -48], [92, -36], [160, 4], [190, 84], [196, 190], [172, 304], [106, 388], [0, 416]],
    height: 186,
    depth: 30,
    squareness: 2.15,
    rim: 5,
    bumps: [[142, 54, 34, 44, 10]],
    material: caramel,
    markings: [[maskMottling(64, 0.25), toffee], [maskMidline(5, { feather: 4 }), darkBrown], [maskMargin(-0.5), darkBrown]],
    relief: [carveSuture(), carvePunctures(11, 0.24), carveWrinkles(24, 0.25)],
  },
  scutellum: { halfWidth: 34, y: 0, length: 52, material: darkBrown },
  pronotum: {
    outline: [[0, -198], [76, -202, 'corner'], [134, -156], [160, -82], [148, -6, 'corner'], [82, 18], [0, 28]],
    height: 158,
    depth: 58,
    elevation: [[-200, 0], [30, 14]],
    rim: 4.5,
    horns: [{ path: [[0, -88, 112, 56], [0, -92, 210, 31], [0, -96, 300, 26], [0, -112, 410, 24]] }],
    plates: [
      {
        outline: [[0, -160, 'corner'], [28, -92], [62, -36], [146, 6, 'corner'], [84, 32], [36, 50], [0, 56]],
        height: 22,
        depth: 14,
        elevation: [[-168, -4], [-50, 4], [60, -6]],
        origin: [0, -146, 420],
        pitch: -24,
      },
    ],
    fillet: 22,
    material: caramel,
    markings: [[maskGradient('z', 110, 270), toffee], [maskGradient('z', 250, 350), darkBrown], [maskGradient('z', 26, 14), darkBrown]],
    relief: [carvePunctures(8, 0.12)],
  },
  head: {
    outline: [[0, -304], [36, -298], [62, -260], [68, -208], [52, -164], [0, -154]],
    height: 50,
    depth: 40,
    elevation: -12,
    horns: [{ path: [[0, -258, 4, 34], [0, -338, 42, 20], [0, -392, 124, 15], [0, -402, 222, 11], [0, -366, 306, 3.5]] }],
    fillet: 18,
    material: darkBrown,
  },
  eye: { position: [55, -250, -2, 22], color: '#4a2610' },
  antenna: {
    kind: 'lamellate',
    path: [[42, -278, -30], [78, -308, -42], [96, -342, -48], [102, -382, -50]],
    radius: 8,
    material: toffee,
  },
  legs: {
    front: [[56, -90, -48], [184, -160, -84], [196, -262, -200], [200, -404, -244]],
    middle: [[66, 40, -72], [220, 40, -84], [250, 24, -212], [336, -42, -246]],
    hind: [[66, 150, -72], [216, 252, -80], [234, 326, -204], [258, 430, -244]],
    farSide: {
      front: [[56, -90, -48], [140, -150, -106], [146, -226, -212], [146, -352, -244]],
      middle: [[50, 50, -72], [84, 180, -120], [66, 176, -228], [44, 100, -250]],
      hind: [[50, 190, -72], [76, 384, -112], [48, 396, -228], [28, 460, -254]],
    },
    radius: 27,
    toothCounts: [3, 2, 2],
    tarsus: 'slender',
    material: darkBrown,
    relief: [carvePunctures(9, 0.2)],
  },
  fringeColor: '#c88434',
  hair: [
    {
      path: [[6, -120, 220, 7], [8, -120, 300, 8], [10, -130, 350, 10], [12, -160, 376, 10]],
      direction: [0.1, -1, -0.3],
      spread: 0.3,
      length: 32,
      count: 2400,
      color: '#ffb850',
    },
    {
      path: [[134, -120, -18, 8], [152, 10, -30, 10], [168, 160, -32, 10]],
      direction: [0.4, 0.2, -1],
      spread: 0.35,
      length: 34,
      count: 1600,
      color: '#f0b058',
    },
  ],
};
