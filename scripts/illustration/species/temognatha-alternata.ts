import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask } from '../surface/finish';
import { maskMargin, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const yellow = { ...createGlossyMaterial('#fcd034', '#c88418'), metalness: 0.3, gloss: 1.3 };
const red = { ...createGlossyMaterial('#f83c20', '#8c1410'), metalness: 0.45, gloss: 1.3 };
const blueGreen = { ...createMetallicMaterial('#0890a0', '#0a3c74', '#101848'), gloss: 0.7 };
const darkGreen = { ...createMetallicMaterial('#1cb860', '#088060', '#0a2c50'), gloss: 0.75 };

/** A transverse band with scalloped edges between `startY` and `endY`. */
function maskBand(startY: number, endY: number): Mask {
  return ({ x, y }) => {
    const scallop = 8 * Math.cos(x / 19) + 2 * Math.cos(x / 3.4);
    const bowedY = y + (x * x) / 1500;
    return smoothstep(-1.5, 1.5, Math.min(bowedY - startY + scallop, endY - bowedY + scallop * 0.6));
  };
}

/** Banded jewel beetle: broad grooved elytra banded yellow, blue-green and red, and a green pronotum with red sides. */
// prettier-ignore
export const temognathaAlternata: Species = {
  speciesId: 'temognatha-alternata',
  elytra: {
    outline: [
      [0, -34], [96, -26], [160, -4], [182, 54], [180, 170], [192, 330], [176, 466], [116, 584], [40, 648, 'corner'],
      [22, 636], [0, 646, 'corner'],
    ],
    height: 140,
    squareness: 2.1,
    rim: 4,
    bumps: [[146, 48, 26, 42, 9]],
    material: yellow,
    markings: [
      [maskBand(180, 336), red],
      [maskBand(476, 620), red],
      [maskBand(-80, 58), blueGreen],
      [maskBand(146, 212), blueGreen],
      [maskBand(306, 366), blueGreen],
      [maskBand(452, 504), blueGreen],
      [maskBand(584, 720), blueGreen],
      [maskMargin(-0.5), blueGreen],
    ],
    relief: [carveSuture(), carveStriae({ count: 8, depth: 0.8, width: 0.45 }), carveStriae({ count: 8, depth: 0.3, pitSpacing: 11 })],
  },
  pronotum: {
    outline: [[0, -166], [48, -168], [84, -178, 'corner'], [136, -130], [170, -62], [168, 6, 'corner'], [88, 12], [0, 28]],
    height: 120,
    squareness: 2.05,
    elevation: 12,
    rim: 3.5,
    material: darkGreen,
    markings: [
      [maskSpots([[232, -50, 122]], { feather: 1.5, irregularity: 3 }), yellow],
      [maskSpots([[232, -50, 106]], { feather: 10 }), red],
    ],
    relief: [carvePunctures(7, 0.3)],
  },
  head: {
    outline: [[0, -278], [26, -272], [60, -236], [78, -186], [58, -136], [0, -126]],
    height: 60,
    elevation: 4,
    bumps: [[0, -226, 12, 36, -6]],
    material: darkGreen,
    relief: [carvePunctures(6, 0.45)],
  },
  eye: { position: [56, -210, 22, 26] },
  antenna: {
    kind: 'serrate',
    path: [[30, -250, 6], [78, -290, 10], [124, -334, 10], [150, -388, 10]],
    radius: 8.5,
    material: blueGreen,
  },
  legs: {
    front: [[56, -60, -30], [216, -84, -20], [252, -188, -32], [280, -286, -54]],
    middle: [[56, 90, -36], [244, 104, -22], [310, 200, -36], [384, 266, -54]],
    hind: [[56, 220, -36], [250, 306, -24], [288, 426, -36], [338, 520, -54]],
    radius: 24,
    tarsus: 'padded',
    material: createMetallicMaterial('#109078', '#0a5c78', '#101c50'),
    relief: [carvePunctures(6, 0.25)],
  },
};
