import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Relief } from '../surface/finish';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const black = { ...createGlossyMaterial('#303444', '#0b0c11'), roughness: 0.12, gloss: 1.6 };
const redBrown = createGlossyMaterial('#8c4020', '#34140a');

/** Grooves spaced by angle around the y axis, so that they continue down the steep sides. */
const carveGrooves: Relief = ({ x, y, z }) =>
  -1.6 * smoothstep(0.3, 1, Math.cos(Math.atan2(Math.abs(x), z + 10) * 30)) * smoothstep(480, 410, y);

/** Unicorn stag: a pitted black cylinder, a pronotum cut off in front and one upcurved horn fringed with gold hair. */
// prettier-ignore
export const sinodendronCylindricum: Species = {
  speciesId: 'sinodendron-cylindricum',
  view: { azimuth: 58, elevation: 21, roll: 5, lightRoll: 58 },
  frameCoverage: 0.92,
  elytra: {
    outline: [[0, -60], [100, -48], [152, -6], [162, 90], [162, 260], [154, 400], [102, 494], [0, 524]],
    height: 170,
    depth: 44,
    squareness: 2.05,
    rim: 5,
    material: black,
    relief: [carveSuture(), carveGrooves, carvePunctures(12, 0.9)],
  },
  pronotum: {
    outline: [[0, -300], [80, -298], [140, -280], [164, -200], [166, -90], [154, -6, 'corner'], [80, 12], [0, 20]],
    height: 190,
    depth: 60,
    squareness: 2.3,
    rim: 5,
    cuts: [{ point: [0, -204, 100], normal: [0, -1, 0.5], scoopRadius: 340, bevel: 9 }],
    // The middle tooth on the edge of the cut face.
    horns: [{ path: [[0, -130, 160, 28], [0, -178, 182, 19], [0, -218, 202, 7]] }],
    fillet: 14,
    material: black,
    relief: [carvePunctures(14, 0.8)],
  },
  head: {
    outline: [[0, -392], [40, -384], [74, -350], [84, -300], [66, -250], [0, -232]],
    height: 52,
    depth: 38,
    elevation: -26,
    horns: [{ path: [[0, -346, -10, 38], [0, -424, 22, 29], [0, -474, 90, 22], [0, -486, 166, 15], [0, -468, 234, 6]] }],
    fillet: 20,
    material: black,
    relief: [carvePunctures(11, 0.5)],
  },
  eye: { position: [72, -326, -8, 21] },
  antenna: {
    kind: 'lamellate',
    path: [[56, -360, -40], [104, -392, -54], [116, -426, -66], [118, -468, -76]],
    radius: 9,
    material: redBrown,
  },
  legs: {
    front: [[60, -150, -54], [196, -180, -80], [226, -276, -184], [240, -384, -214]],
    middle: [[66, 40, -76], [210, 50, -84], [246, 56, -190], [336, 20, -216]],
    hind: [[66, 190, -76], [204, 280, -80], [232, 364, -186], [268, 470, -214]],
    farSide: {
      front: [[50, -150, -54], [80, -200, -130], [40, -280, -210], [40, -390, -230]],
      middle: [[40, 40, -76], [70, 130, -130], [30, 90, -210], [10, -10, -230]],
      hind: [[40, 220, -76], [70, 400, -116], [30, 370, -210], [0, 420, -240]],
    },
    radius: 29,
    toothCounts: [6, 4, 4],
    tarsus: 'slender',
    shapes: {
      front: { tarsusFinish: { material: redBrown } },
      middle: { tarsusFinish: { material: redBrown } },
      hind: { tarsusFinish: { material: redBrown } },
    },
    material: black,
    relief: [carvePunctures(10, 0.4)],
  },
  hair: [
    {
      path: [[12, -416, 44, 7], [11, -458, 96, 7], [8, -474, 164, 6], [4, -464, 216, 3]],
      direction: [0.5, 1, 0.25],
      spread: 0.3,
      length: 46,
      count: 900,
      color: '#f0b040',
    },
  ],
};
