import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask } from '../surface/finish';
import { maskGradient, maskMargin, maskMottling } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carveStriae, carveSuture, carveWrinkles } from '../surface/relief';

const olive = { ...createGlossyMaterial('#242e18', '#0c160e'), gloss: 1.3 };
const green = { ...createGlossyMaterial('#24401e', '#0c1e14'), gloss: 1.3 };
const yellow = createGlossyMaterial('#f4c43c', '#c08820');
const amber = createGlossyMaterial('#d0902c', '#6c3810');
const brown = createGlossyMaterial('#74401c', '#28140a');
const FRINGE_COLOR = '#dca448';

/** A stripe along the side margin only, so that it runs unbroken from the pronotum onto the elytra. */
const maskSideStripe: Mask = ({ x, y, inset, halfWidth }) => {
  const sideDistance = y < 200 ? halfWidth - Math.abs(x) : inset;
  const width = 35 + 12 * smoothstep(0, -140, y) - 18 * smoothstep(380, 660, y);
  return smoothstep(1.5, -1.5, sideDistance - width);
};

/** Diving beetle: a streamlined olive-black egg with a yellow rim, and fringed, oar-like hind legs. */
// prettier-ignore
export const cybisterChinensis: Species = {
  speciesId: 'cybister-chinensis',
  elytra: {
    outline: [[0, -40], [120, -40], [196, -14, 'corner'], [236, 110], [260, 280], [236, 440], [152, 580], [50, 656], [0, 668]],
    height: 118,
    rim: 4,
    material: olive,
    markings: [[maskMottling(140, 0.6), green], [maskSideStripe, yellow], [maskMargin(5, { feather: 2 }), olive]],
    relief: [carveSuture(2.5), carveStriae({ count: 3, depth: 0.5, width: 0.14, pitSpacing: 24 }), carveWrinkles(40, 0.15)],
  },
  scutellum: { halfWidth: 24, y: 8, length: 34, material: olive },
  pronotum: {
    outline: [[0, -134], [64, -136], [118, -156, 'corner'], [166, -84], [202, 6, 'corner'], [110, 2], [0, 14]],
    height: 66,
    depth: 50,
    squareness: 2.3,
    elevation: 6,
    bumps: [[0, 10, 150, 150, 40]],
    rim: 3,
    material: olive,
    markings: [[maskMottling(100, 0.6), green], [maskSideStripe, yellow]],
  },
  head: {
    outline: [[0, -244], [52, -236], [96, -202], [116, -150], [94, -100], [0, -84]],
    height: 62,
    elevation: 4,
    material: green,
    markings: [[maskGradient('y', -206, -214), yellow]],
  },
  eye: { position: [90, -178, 26, 26] },
  antenna: {
    kind: 'filiform',
    path: [
      [62, -216, 0], [88, -252, 0], [104, -278, 0], [124, -302, 0], [146, -324, 0], [172, -340, 0], [200, -352, 0], [228, -358, 0],
      [256, -358, 0], [284, -352, 0],
    ],
    radius: 6.5,
    material: amber,
  },
  palps: { paths: [[[26, -226, -10], [40, -260, -10], [32, -290, -10]]], radius: 6, material: amber },
  legs: {
    front: [[70, -60, -30], [216, -84, -20], [266, -164, -30], [318, -236, -50]],
    middle: [[70, 40, -36], [282, 40, -24], [356, 98, -34], [450, 130, -50]],
    hind: [[80, 270, -40], [326, 326, -24], [436, 428, -30], [530, 690, -50]],
    radius: 22,
    tarsus: 'slender',
    shapes: {
      front: { tarsus: 'padded', tarsusRadius: 28 },
      middle: { tibia: { hair: { color: FRINGE_COLOR, length: 24 } } },
      hind: {
        radius: 38,
        finish: { material: brown },
        tibia: { radii: [22, 31, 35, 32], thickness: 0.5, hair: { color: FRINGE_COLOR, length: 50, density: 6 } },
        tarsus: 'oar',
        tarsusRadius: 46,
        tarsusHair: { color: FRINGE_COLOR, length: 80, side: 'inner', range: [0, 0.95], density: 8 },
      },
    },
    material: amber,
  },
};
