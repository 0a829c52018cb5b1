import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask } from '../surface/finish';
import { maskGradient, maskMargin, maskMidline, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const ochre = { ...createSatinMaterial('#eca428', '#944c10'), roughness: 0.18, gloss: 0.7 };
const straw = { ...createGlossyMaterial('#f0b840', '#985818'), roughness: 0.14 };
const brownBlack = createGlossyMaterial('#30201a', '#100a08');

/** Opaque along the upper edge of the crest, which dips at the midline. */
const maskCrestEdge: Mask = ({ x, z }) => smoothstep(158, 174, z - 26 * smoothstep(0, 120, Math.abs(x)));

/** Mask stag: an oversized ochre head with an upright shield, short curved mandibles, black spots and a dark suture. */
// prettier-ignore
export const homoderusMellyi: Species = {
  speciesId: 'homoderus-mellyi',
  view: { azimuth: 28, elevation: 46, lightRoll: 8 },
  elytra: {
    outline: [[0, -24], [84, -18], [144, 2], [162, 64], [162, 190], [138, 310], [82, 392], [0, 422]],
    height: 112,
    depth: 34,
    rim: 5,
    bumps: [[120, 40, 28, 36, 9]],
    material: straw,
    markings: [[maskMidline(10, { feather: 4 }), brownBlack], [maskMargin(6, { feather: 3 }), brownBlack], [maskSpots([[128, 36, 20]], { feather: 4 }), brownBlack]],
    relief: [carveSuture(), carvePunctures(5, 0.08)],
  },
  scutellum: { halfWidth: 26, y: 0, length: 40, material: { ...brownBlack, gloss: 0.2 } },
  pronotum: {
    outline: [[0, -160], [80, -158], [158, -166, 'corner'], [176, -116], [172, -62, 'corner'], [134, -6, 'corner'], [66, 0], [0, 6]],
    height: 100,
    depth: 44,
    squareness: 2.25,
    rim: 5,
    material: ochre,
    markings: [[maskSpots([[48, -74, 24], [132, -86, 20]], { feather: 2, irregularity: 2 }), brownBlack], [maskMargin(6, { feather: 2 }), brownBlack]],
    relief: [carvePunctures(5, 0.12)],
  },
  head: {
    outline: [[0, -384], [70, -386], [160, -392, 'corner'], [196, -340], [208, -270], [190, -196], [120, -150], [0, -134]],
    height: 92,
    depth: 44,
    squareness: 2.3,
    rim: 4,
    plates: [
      {
        outline: [[0, -152], [56, -160], [116, -180], [164, -176], [176, -130], [146, -60], [136, 10], [0, 20]],
        height: 20,
        depth: 34,
        elevation: [[-180, -14], [-90, 8], [20, 0]],
        origin: [0, -322, 40],
        pitch: 110,
      },
    ],
    fillet: 30,
    material: ochre,
    markings: [
      [maskCrestEdge, brownBlack],
      [maskSpots([[164, -232, 22]], { feather: 2, irregularity: 2 }), brownBlack],
      [maskMargin(6, { feather: 3 }), brownBlack],
    ],
    relief: [carvePunctures(5, 0.14)],
  },
  mandibles: {
    outline: [
      [84, -356, 'corner'], [160, -356, 'corner'], [188, -430], [176, -510], [122, -574], [34, -604, 'corner'],
      [62, -570, 'corner'], [30, -556, 'corner'], [74, -542, 'corner'], [54, -516, 'corner'], [102, -512], [120, -474],
      [112, -448, 'corner'], [70, -440, 'corner'], [96, -406],
    ],
    height: 36,
    depth: 26,
    squareness: 1.9,
    material: createGlossyMaterial('#d88424', '#70300e'),
    markings: [[maskGradient('y', -470, -570), brownBlack], [maskMargin(4, { feather: 5 }), brownBlack]],
  },
  eye: { position: [186, -332, 26, 21] },
  antenna: {
    kind: 'lamellate',
    path: [[172, -372, -10], [272, -392, 0], [304, -434, 0], [316, -486, 0]],
    radius: 8,
    material: brownBlack,
  },
  legs: {
    front: [[70, -84, -40], [244, -100, -40], [336, -196, -100], [420, -290, -124]],
    middle: [[70, 50, -50], [232, 66, -40], [316, 130, -100], [404, 190, -124]],
    hind: [[70, 160, -50], [210, 250, -40], [236, 376, -100], [270, 488, -124]],
    farSide: {
      front: [[70, -84, -40], [270, -120, -10], [370, -200, -60], [440, -290, -124]],
      middle: [[70, 50, -40], [250, 50, 10], [370, 60, -40], [480, 40, -110]],
      hind: [[70, 160, -40], [220, 240, 10], [330, 310, -40], [440, 370, -100]],
    },
    radius: 23,
    toothCounts: [4, 1, 0],
    tarsus: 'slender',
    shapes: {
      front: { tarsusFinish: { material: brownBlack } },
      middle: { tarsusFinish: { material: brownBlack } },
      hind: { tarsusFinish: { material: brownBlack } },
    },
    material: createGlossyMaterial('#cc8028', '#602c10'),
    markings: [[maskMargin(22, { feather: 10 }), brownBlack]],
  },
  fringeColor: '#e8c070',
};
