import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Relief } from '../surface/finish';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const black = { ...createGlossyMaterial('#343e5c', '#0a0c16'), roughness: 0.09, gloss: 1.5 };
const redBrown = createGlossyMaterial('#b85420', '#48180a');

/** Grooves spaced by angle around the y axis, so that they continue down the steep sides. */
const carveGrooves: Relief = ({ x, y, z }) =>
  -2.2 * smoothstep(0.3, 1, Math.cos(Math.atan2(Math.abs(x), z + 10) * 24)) * smoothstep(430, 360, y);

/** Unicorn stag: a pitted black cylinder, a pronotum cut off in front and one upcurved horn fringed with gold hair. */
// prettier-ignore
export const sinodendronCylindricum: Species = {
  speciesId: 'sinodendron-cylindricum',
  view: { azimuth: 62, elevation: 18, roll: 8, lightRoll: 56 },
  frameCoverage: 0.96,
  pitch: 9,
  elytra: {
    outline: [[0, -60], [100, -48], [152, -6], [162, 90], [162, 230], [154, 350], [102, 440], [0, 468]],
    height: 170,
    depth: 44,
    squareness: 2.05,
    rim: 5,
    material: black,
    relief: [carveSuture(), carveGrooves, carvePunctures(17, 0.8)],
  },
  pronotum: {
    outline: [[0, -300], [80, -298], [140, -280], [164, -200], [166, -90], [154, -6, 'corner'], [80, 12], [0, 20]],
    height: 190,
    depth: 60,
    squareness: 2.3,
    rim: 5,
    cuts: [{ point: [0, -204, 100], normal: [0, -1, 0.62], scoopRadius: 520, bevel: 9 }],
    // The middle tooth on the edge of the cut face.
    horns: [{ path: [[0, -110, 160, 32], [0, -160, 192, 22], [0, -200, 226, 7]] }],
    fillet: 14,
    material: black,
    relief: [carvePunctures(20, 0.9)],
  },
  head: {
    outline: [[0, -416], [48, -406], [86, -366], [96, -306], [74, -250], [0, -232]],
    height: 68,
    depth: 48,
    elevation: -26,
    horns: [{ path: [[0, -360, -4, 52], [0, -452, 46, 43], [0, -516, 148, 34], [0, -528, 272, 23], [0, -488, 400, 7]] }],
    fillet: 20,
    material: black,
    relief: [carvePunctures(16, 0.3)],
  },
  eye: { position: [82, -342, 0, 28] },
  antenna: {
    kind: 'lamellate',
    path: [[60, -384, -44], [110, -420, -62], [124, -458, -76], [128, -506, -86]],
    radius: 10.5,
    material: redBrown,
  },
  legs: {
    front: [[60, -150, -54], [196, -190, -70], [226, -280, -200], [240, -390, -256]],
    middle: [[66, 40, -76], [210, 40, -100], [246, 40, -206], [330, -10, -256]],
    hind: [[66, 190, -76], [204, 270, -120], [226, 350, -210], [246, 450, -256]],
    farSide: {
      front: [[50, -150, -54], [90, -220, -110], [70, -300, -210], [70, -410, -256]],
      middle: [[40, 40, -76], [70, 110, -150], [40, 100, -232], [20, 10, -254]],
      hind: [[40, 220, -76], [70, 390, -160], [30, 390, -240], [0, 320, -260]],
    },
    radius: 32,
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
      path: [[20, -436, 76, 9], [18, -492, 158, 9], [12, -512, 268, 8], [5, -490, 366, 4]],
      direction: [0.5, 1, 0.25],
      spread: 0.3,
      length: 66,
      count: 2200,
      color: '#f8a824',
    },
  ],
};
