import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMottling, maskPatch, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const rust = { ...createSatinMaterial('#f0681c', '#96260a'), roughness: 0.16 };
const darkRust = { ...createSatinMaterial('#bc4014', '#58160a'), roughness: 0.18 };
const black = { ...createGlossyMaterial('#251618', '#100a0a'), roughness: 0.2, gloss: 0.25 };

/** Red palm weevil: a rusty spindle with a long curved snout, a spotted pronotum and short, grooved elytra. */
// prettier-ignore
export const rhynchophorusFerrugineus: Species = {
  speciesId: 'rhynchophorus-ferrugineus',
  view: { azimuth: 84, elevation: 52, roll: 26, lightRoll: 40 },
  elytra: {
    outline: [[0, -30], [90, -24], [146, 0], [166, 60], [160, 180], [136, 300], [104, 366], [50, 378], [0, 366, 'corner']],
    height: 104,
    depth: 30,
    squareness: 2.3,
    rim: 4,
    material: darkRust,
    markings: [[maskMottling(80, 0.8), rust], [maskMargin(4, { feather: 7 }), black]],
    relief: [carveSuture(), carveStriae({ count: 5, depth: 4, width: 0.42 }), carvePunctures(5, 0.08)],
  },
  scutellum: { halfWidth: 20, y: 16, length: 76, material: black },
  abdomen: {
    outline: [[0, -10], [130, 10], [150, 150], [122, 320], [84, 420], [36, 492], [0, 508]],
    height: 76,
    depth: 76,
    elevation: [[0, -22], [340, -10], [500, -30]],
    material: darkRust,
    markings: [[maskGradient('z', -10, -60), black]],
    relief: [carvePunctures(8, 0.7)],
    fur: [{ color: '#e09a48', length: 16, density: 3, mask: maskGradient('y', 470, 500) }],
  },
  pronotum: {
    outline: [[0, -292], [40, -290], [60, -280], [74, -244], [122, -170], [146, -76], [136, -4], [76, 24], [0, 36]],
    height: 108,
    depth: 70,
    squareness: 2.2,
    elevation: 8,
    rim: 3,
    material: rust,
    markings: [
      [maskPatch([[0, -130], [15, -96], [13, -44], [0, -22]], { irregularity: 1.5 }), black],
      [maskSpots([[36, -190, 19], [76, -60, 25], [92, -134, 14]], { irregularity: 3 }), black],
      [maskGradient('y', 0, 40), darkRust],
      [maskMargin(2, { feather: 4 }), black],
    ],
    relief: [carvePunctures(5, 0.06)],
  },
  head: {
    outline: [[0, -374], [28, -366], [48, -334], [52, -290], [40, -250], [0, -240]],
    height: 50,
    depth: 44,
    elevation: 6,
    horns: [{ path: [[0, -350, 14, 27], [0, -430, 16, 19], [0, -510, -10, 15], [0, -574, -66, 12.5], [0, -606, -136, 12]] }],
    material: rust,
    markings: [[maskGradient('y', -440, -580), darkRust], [maskGradient('z', -100, -140), black]],
    relief: [carvePunctures(6, 0.12)],
  },
  eye: { position: [36, -340, 22, 23] },
  antenna: {
    kind: 'geniculate',
    path: [[14, -404, 10], [104, -400, 30], [132, -440, 34], [148, -482, 36]],
    radius: 7.5,
    club: { length: 36, width: 38, finish: { material: rust } },
    material: darkRust,
  },
  legs: {
    front: [[50, -130, -46], [196, -176, -30], [232, -274, -116], [276, -350, -140]],
    middle: [[60, 30, -60], [226, 44, -36], [286, 110, -120], [364, 150, -140]],
    hind: [[60, 170, -60], [210, 274, -36], [238, 388, -120], [286, 470, -140]],
    farSide: {
      front: [[50, -130, -40], [214, -160, 10], [318, -250, -80], [396, -316, -140]],
      middle: [[60, 30, -50], [244, 24, 10], [366, 84, -80], [456, 116, -140]],
      hind: [[60, 170, -50], [226, 254, 10], [320, 366, -80], [384, 450, -140]],
    },
    radius: 24,
    tarsus: 'padded',
    material: darkRust,
    markings: [[maskMargin(16, { feather: 12 }), black]],
  },
};
