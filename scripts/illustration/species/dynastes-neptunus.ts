import type { Species } from '../anatomy/types';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const jetBlack = { ...createGlossyMaterial('#272a3a', '#090a11'), gloss: 1.4 };

/** Neptune beetle: jet black, a thin, furred thoracic horn, two spikes at its base and a long, toothed head horn. */
// prettier-ignore
export const dynastesNeptunus: Species = {
  speciesId: 'dynastes-neptunus',
  view: { azimuth: 68, elevation: 14, roll: 24, lightRoll: 66 },
  frameCoverage: 0.97,
  elytra: {
    outline: [[0, -56], [80, -42], [144, 4], [178, 90], [190, 212], [168, 344], [102, 440], [0, 474]],
    height: 186,
    depth: 30,
    squareness: 2.1,
    rim: 4.5,
    elevation: [[0, 6], [220, -2], [480, -18]],
    bumps: [[134, 58, 36, 46, 11], [88, 384, 40, 40, 6]],
    material: jetBlack,
    relief: [carveSuture(), carvePunctures(12, 0.05), carveWrinkles(40, 0.22)],
  },
  scutellum: { halfWidth: 32, y: -16, length: 54, material: jetBlack },
  pronotum: {
    outline: [[0, -190], [64, -190, 'corner'], [118, -146], [146, -80], [136, -6, 'corner'], [72, 16], [0, 26]],
    height: 140,
    depth: 60,
    elevation: 12,
    rim: 4,
    horns: [
      {
        path: [
          [0, -76, 104, 58], [0, -126, 194, 35], [0, -222, 262, 25], [0, -370, 296, 20], [0, -530, 294, 15],
          [0, -670, 268, 10], [0, -756, 238, 3],
        ],
      },
      // Paired spikes below the base of the thoracic horn.
      { path: [[62, -128, 84, 32], [80, -206, 108, 17], [88, -270, 112, 10], [88, -322, 102, 3]] },
    ],
    fillet: 28,
    material: jetBlack,
    relief: [carvePunctures(6, 0.03)],
  },
  head: {
    outline: [[0, -290], [38, -282], [60, -246], [66, -196], [48, -152], [0, -142]],
    height: 48,
    depth: 42,
    elevation: -18,
    horns: [
      {
        path: [
          [0, -232, -8, 42], [0, -340, -22, 30], [0, -470, -26, 25], [0, -604, 2, 23], [0, -724, 72, 19],
          [0, -808, 176, 13], [0, -836, 286, 3.5],
        ],
        section: [0.85, 1, 1],
      },
      // Teeth on top of the head horn, largest first.
      { path: [[0, -594, 4, 20], [0, -578, 44, 11], [0, -560, 80, 3]], section: [0.8, 1, 1] },
      { path: [[0, -652, 28, 15], [0, -632, 72, 3]], section: [0.8, 1, 1] },
      { path: [[0, -698, 56, 13], [0, -676, 92, 3]], section: [0.8, 1, 1] },
      { path: [[0, -738, 88, 12], [0, -714, 116, 3]], section: [0.8, 1, 1] },
    ],
    fillet: 14,
    material: jetBlack,
  },
  eye: { position: [52, -238, -8, 21], color: '#5a2e12' },
  antenna: {
    kind: 'lamellate',
    path: [[42, -264, -34], [74, -284, -62], [88, -310, -84], [92, -346, -98]],
    radius: 7.5,
    material: createGlossyMaterial('#7a3c18', '#3c1c0c'),
  },
  legs: {
    front: [[50, -66, -44], [176, -124, -88], [214, -200, -218], [250, -330, -254]],
    middle: [[60, 50, -66], [204, 92, -86], [242, 100, -224], [336, 160, -256]],
    hind: [[60, 160, -66], [198, 296, -82], [218, 386, -214], [236, 516, -254]],
    farSide: {
      front: [[50, -66, -44], [110, -140, -128], [124, -256, -226], [130, -396, -254]],
      middle: [[50, 60, -66], [120, 136, -110], [130, 134, -226], [150, 44, -256]],
      hind: [[50, 190, -66], [120, 296, -104], [116, 306, -224], [120, 396, -256]],
    },
    radius: 28,
    toothCounts: [3, 3, 3],
    tarsus: 'slender',
    material: jetBlack,
    relief: [carvePunctures(9, 0.2)],
  },
  fringeColor: '#d07c2c',
  hair: [
    {
      path: [[8, -168, 184, 8], [8, -238, 245, 7], [6, -372, 279, 6], [4, -530, 281, 4], [2, -690, 255, 2]],
      direction: [0, -0.25, -1],
      spread: 0.22,
      length: 31,
      count: 4200,
      color: '#f5822a',
    },
  ],
};
