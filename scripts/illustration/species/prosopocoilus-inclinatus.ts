import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const redBrown = { ...createSatinMaterial('#a03814', '#3c0f08'), roughness: 0.17 };
const darkRed = { ...createSatinMaterial('#7c2812', '#2e0c08'), roughness: 0.2 };
const darkBrown = createGlossyMaterial('#481a12', '#180807');

/** Saw stag: satin red-brown with a rounded back. Saw-toothed mandibles bow outward and downward like buffalo horns. */
// prettier-ignore
export const prosopocoilusInclinatus: Species = {
  speciesId: 'prosopocoilus-inclinatus',
  view: { azimuth: 172, elevation: 82, roll: -12 },
  frameCoverage: 0.97,
  elytra: {
    outline: [[0, -24], [84, -18], [142, 0, 'corner'], [166, 64], [170, 176], [148, 296], [90, 382], [0, 414]],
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
      [58, -256, 'corner'], [130, -250, 'corner'], [196, -296], [248, -366], [252, -446], [206, -528], [152, -598],
      [112, -664], [70, -724, 'corner'], [80, -668, 'corner'], [52, -660, 'corner'], [92, -636, 'corner'],
      [60, -620, 'corner'], [108, -602, 'corner'], [76, -580, 'corner'], [128, -568, 'corner'], [98, -544, 'corner'],
      [148, -532, 'corner'], [138, -508], [74, -482, 'corner'], [150, -468], [180, -444, 'corner'],
      [142, -420, 'corner'], [180, -402, 'corner'], [152, -354], [96, -312],
    ],
    height: 42,
    depth: 28,
    elevation: [[-730, -40], [-620, -24], [-510, 14], [-400, 46], [-320, 38], [-250, 16]],
    material: { ...redBrown, roughness: 0.11 },
    markings: [[maskGradient('y', -580, -780), darkBrown], [maskMargin(3, { feather: 7 }), darkBrown]],
  },
  eye: { position: [134, -222, 30, 23] },
  antenna: {
    kind: 'lamellate',
    path: [[124, -250, -10], [256, -256, 0], [300, -286, 0], [328, -336, 0]],
    radius: 8.5,
    material: darkBrown,
  },
  legs: {
    front: [[60, -76, -36], [236, -56, -10], [346, -132, -46], [430, -222, -80]],
    middle: [[60, 50, -40], [246, 76, -10], [312, 180, -46], [396, 256, -80]],
    hind: [[60, 160, -40], [226, 250, -10], [236, 384, -46], [268, 490, -80]],
    radius: 26,
    toothCounts: [5, 1, 0],
    tarsus: 'slender',
    material: createGlossyMaterial('#742616', '#1c0907'),
    relief: [carvePunctures(8, 0.15)],
  },
  fringeColor: '#e0a84c',
};
