import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const redBrown = { ...createSatinMaterial('#96341a', '#3a0f09'), roughness: 0.17 };
const darkRed = { ...createSatinMaterial('#702616', '#260b08'), roughness: 0.2 };
const darkBrown = createGlossyMaterial('#481a12', '#180807');

/** Saw stag: satin red-brown with a rounded back. Saw-toothed mandibles bow outward and downward like buffalo horns. */
// prettier-ignore
export const prosopocoilusInclinatus: Species = {
  speciesId: 'prosopocoilus-inclinatus',
  view: { azimuth: 42, elevation: 50, roll: -4, lightRoll: 40 },
  elytra: {
    outline: [[0, -24], [80, -18], [136, 0, 'corner'], [156, 64], [158, 180], [138, 304], [84, 394], [0, 428]],
    height: 124,
    rim: 4.5,
    bumps: [[114, 38, 28, 38, 9]],
    material: redBrown,
    markings: [[maskMidline(4, { feather: 10 }), darkBrown], [maskMargin(4, { feather: 8 }), darkBrown]],
    relief: [carveSuture(), carvePunctures(5, 0.07)],
  },
  scutellum: { halfWidth: 24, y: 0, length: 38, material: darkBrown },
  pronotum: {
    outline: [
      [0, -150], [66, -148], [126, -160, 'corner'], [152, -118], [160, -58, 'corner'], [128, -6, 'corner'], [64, 0],
      [0, 4],
    ],
    height: 106,
    squareness: 2.15,
    rim: 4.5,
    material: darkRed,
    markings: [[maskMargin(4, { feather: 8 }), darkBrown]],
    relief: [carvePunctures(4.5, -0.12)],
  },
  head: {
    outline: [
      [0, -316, 'corner'], [22, -292], [48, -280, 'corner'], [128, -290, 'corner'], [142, -254], [138, -228],
      [142, -200], [118, -154], [68, -126], [0, -120],
    ],
    height: 84,
    squareness: 2.3,
    rim: 3,
    bumps: [[0, -266, 50, 40, -18], [90, -254, 32, 30, 16]],
    material: darkRed,
    relief: [carvePunctures(4.5, -0.16)],
  },
  mandibles: {
    outline: [
      [62, -256, 'corner'], [124, -256, 'corner'], [172, -316], [204, -390], [196, -470], [156, -550], [110, -626],
      [48, -690, 'corner'], [78, -634, 'corner'], [54, -628, 'corner'], [92, -608, 'corner'], [64, -596, 'corner'],
      [106, -580, 'corner'], [76, -564, 'corner'], [120, -550, 'corner'], [92, -532, 'corner'], [134, -520, 'corner'],
      [124, -494], [58, -480, 'corner'], [124, -454], [146, -428, 'corner'], [114, -412, 'corner'],
      [145, -394, 'corner'], [120, -346], [84, -306],
    ],
    height: 36,
    depth: 28,
    elevation: [[-700, -52], [-600, -30], [-500, 14], [-400, 46], [-320, 38], [-250, 16]],
    material: { ...redBrown, roughness: 0.11 },
    markings: [[maskGradient('y', -520, -700), darkBrown], [maskMargin(3, { feather: 7 }), darkBrown]],
  },
  eye: { position: [134, -240, 24, 20] },
  antenna: {
    kind: 'lamellate',
    path: [[124, -272, -4], [232, -296, 10], [268, -330, 10], [290, -380, 10]],
    radius: 7.5,
    material: darkBrown,
  },
  legs: {
    front: [[60, -76, -36], [226, -72, -6], [330, -160, -60], [412, -256, -104]],
    middle: [[60, 50, -40], [236, 66, -6], [286, 170, -66], [384, 250, -104]],
    hind: [[60, 160, -40], [232, 236, -2], [246, 380, -60], [282, 500, -104]],
    farSide: {
      front: [[60, -76, -36], [232, -86, 10], [342, -170, -40], [440, -262, -104]],
      middle: [[60, 50, -40], [244, 50, 16], [366, 30, -30], [490, 20, -104]],
      hind: [[60, 160, -40], [236, 240, 16], [350, 290, -26], [470, 340, -104]],
    },
    radius: 23,
    toothCounts: [5, 1, 0],
    tarsus: 'slender',
    material: createGlossyMaterial('#5e2014', '#1c0907'),
    relief: [carvePunctures(8, 0.15)],
  },
  fringeColor: '#e0a84c',
};
