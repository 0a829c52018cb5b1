import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask } from '../surface/finish';
import { maskGradient, maskMargin, maskMidline, maskMottling, maskSpeckles } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const black = { ...createGlossyMaterial('#2c2a32', '#0c0b0f'), gloss: 1.3 };
const chalk = { ...createSatinMaterial('#fbfcf6', '#aab4b2'), roughness: 0.16, gloss: 0.7 };
const grey = { ...createSatinMaterial('#dfe6e0', '#96a09c'), roughness: 0.16, gloss: 0.7 };
const speckle = { ...createSatinMaterial('#221c1c'), gloss: 0.4 };

/** The thoracic horn, cut off by a plane at right angles to its base. */
const maskHorn: Mask = ({ y, z }) => smoothstep(236, 256, -0.8 * y + 0.6 * z);

/** White Hercules beetle: chalk white with black speckles, and a straight black horn above a shorter, upcurved one. */
// prettier-ignore
export const dynastesGrantii: Species = {
  speciesId: 'dynastes-grantii',
  view: { azimuth: 64, elevation: 16, roll: 9, lightRoll: 54 },
  frameCoverage: 0.96,
  elytra: {
    outline: [[0, -50], [84, -38], [150, 2], [178, 84], [184, 214], [168, 350], [106, 450], [0, 484]],
    height: 184,
    depth: 30,
    squareness: 2.25,
    rim: 5,
    elevation: [[0, 4], [240, -2], [490, -12]],
    bumps: [[136, 52, 34, 44, 9]],
    material: chalk,
    markings: [
      [maskMottling(70, 0.35), grey],
      [maskSpeckles(62, 15, { irregularity: 5 }), speckle],
      [maskSpeckles(33, 6.4, { irregularity: 2.5 }), speckle],
      [maskSpeckles(19, 2.6, { irregularity: 1 }), speckle],
      [maskMidline(4, { irregularity: 2 }), speckle],
      [maskMargin(-0.5), black],
    ],
    relief: [carveSuture(), carvePunctures(10, 0.14), carveWrinkles(30, 0.22)],
  },
  scutellum: { halfWidth: 30, y: -8, length: 52, material: black },
  pronotum: {
    outline: [[0, -204], [62, -208, 'corner'], [120, -158], [152, -86], [142, -6, 'corner'], [76, 16], [0, 26]],
    height: 150,
    depth: 56,
    elevation: 10,
    rim: 5,
    horns: [
      {
        path: [
          [0, -96, 96, 68], [0, -186, 156, 42], [0, -290, 204, 27], [0, -410, 234, 19], [0, -510, 238, 13],
          [0, -566, 229, 8], [0, -612, 212, 3],
        ],
      },
      // Paired spikes at the base.
      { path: [[38, -178, 116, 17], [52, -226, 124, 9], [56, -258, 122, 2.5]] },
    ],
    fillet: 20,
    material: chalk,
    markings: [
      [maskGradient('z', 70, -30), grey],
      [maskSpeckles(36, 5.5, { irregularity: 1.5 }), speckle],
      [maskHorn, black],
      [maskMargin(-0.5), black],
    ],
    relief: [carvePunctures(8, 0.08)],
  },
  head: {
    outline: [[0, -300], [38, -294], [62, -258], [68, -208], [50, -164], [0, -154]],
    height: 50,
    depth: 40,
    elevation: -16,
    horns: [
      {
        path: [[0, -248, -4, 42], [0, -330, 2, 29], [0, -408, 30, 22], [0, -464, 82, 16], [0, -484, 152, 3.5]],
        section: [0.85, 1, 1],
      },
      { path: [[0, -444, 64, 13], [0, -416, 96, 3]] },
    ],
    fillet: 16,
    material: black,
  },
  eye: { position: [54, -250, -6, 21], color: '#5a2e12' },
  antenna: {
    kind: 'lamellate',
    path: [[42, -276, -30], [80, -296, -46], [96, -326, -58], [100, -364, -64]],
    radius: 7.5,
    material: createGlossyMaterial('#7a3c18', '#3c1c0c'),
  },
  legs: {
    front: [[50, -74, -44], [166, -136, -80], [200, -206, -208], [224, -326, -244]],
    middle: [[60, 50, -64], [204, 104, -78], [240, 122, -212], [330, 180, -246]],
    hind: [[60, 170, -64], [198, 316, -72], [216, 404, -202], [232, 520, -244]],
    farSide: {
      front: [[50, -74, -44], [110, -140, -118], [116, -236, -214], [120, -362, -244]],
      middle: [[50, 70, -64], [100, 156, -116], [96, 146, -224], [100, 52, -246]],
      hind: [[50, 220, -64], [90, 350, -112], [76, 356, -222], [70, 440, -246]],
    },
    radius: 27,
    toothCounts: [3, 3, 3],
    tarsus: 'slender',
    material: black,
    relief: [carvePunctures(9, 0.2)],
  },
  fringeColor: '#c9953f',
  hair: [
    {
      path: [[8, -214, 126, 7], [7, -298, 182, 6], [4, -412, 218, 4], [2, -490, 226, 2]],
      direction: [0, -0.35, -1],
      spread: 0.22,
      length: 22,
      count: 1900,
      color: '#e8a448',
    },
  ],
};
