import type { Species } from '../anatomy/types';
import type { Tube } from '../geometry/tube';
import { maskGradient, maskMargin, maskMidline, maskMottling } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const lacquer = { ...createGlossyMaterial('#2c2830', '#0b090d'), roughness: 0.05, gloss: 1.5 };
const burntOrange = createSatinMaterial('#c4582a', '#64200f');
const maroon = createSatinMaterial('#8c2e20', '#40120e');

/** One tooth on the lower edge of a thoracic horn. */
function createSerration(x: number, y: number, z: number): Tube {
  return {
    path: [
      [x, y, z, 12],
      [x - 4, y - 30, z - 18, 3],
    ],
  };
}

/** Three-horned beetle: a long upcurved head horn, two serrated thoracic horns, a black front and orange-maroon elytra. */
// prettier-ignore
export const beckiusBeccarii: Species = {
  speciesId: 'beckius-beccarii',
  view: { azimuth: 44, elevation: 15, roll: 11, lightRoll: 26 },
  frameCoverage: 0.96,
  elytra: {
    outline: [[0, -50], [86, -38], [154, 4], [186, 88], [194, 210], [172, 340], [106, 434], [0, 466]],
    height: 176,
    depth: 30,
    squareness: 2.1,
    rim: 4.5,
    bumps: [[138, 56, 34, 44, 10]],
    material: burntOrange,
    markings: [
      [maskMottling(70, 0.4), maroon],
      [maskGradient('z', 120, -40), maroon],
      [maskMidline(5, { feather: 6 }), lacquer],
      [maskMargin(-0.5), lacquer],
    ],
    relief: [carveSuture(), carvePunctures(7, 0.12), carveWrinkles(30, 0.25)],
  },
  scutellum: { halfWidth: 32, y: 0, length: 54, material: lacquer },
  pronotum: {
    outline: [[0, -206], [72, -214, 'corner'], [132, -166], [162, -90], [148, -6, 'corner'], [80, 18], [0, 28]],
    height: 156,
    depth: 58,
    elevation: 10,
    rim: 4,
    horns: [
      {
        path: [
          [72, -100, 96, 50], [106, -136, 190, 28], [132, -186, 282, 21], [148, -254, 366, 16], [150, -334, 430, 10],
          [142, -392, 458, 3],
        ],
      },
      createSerration(122, -166, 248), createSerration(133, -190, 286), createSerration(141, -218, 324),
      createSerration(147, -248, 358), createSerration(150, -282, 390),
    ],
    fillet: 12,
    material: lacquer,
  },
  head: {
    outline: [[0, -316], [38, -310], [62, -270], [70, -216], [52, -170], [0, -160]],
    height: 50,
    depth: 40,
    elevation: -14,
    horns: [
      {
        path: [
          [0, -264, 0, 40], [0, -380, 4, 27], [0, -520, 50, 23], [0, -650, 150, 19], [0, -736, 290, 14],
          [0, -760, 424, 8], [0, -746, 500, 3],
        ],
      },
    ],
    fillet: 18,
    material: lacquer,
  },
  eye: { position: [57, -260, -4, 22], color: '#4a2610' },
  antenna: {
    kind: 'lamellate',
    path: [[44, -288, -30], [82, -312, -48], [102, -344, -62], [108, -386, -72]],
    radius: 7.5,
    material: createGlossyMaterial('#8a461c', '#3c1c0c'),
  },
  legs: {
    front: [[56, -90, -48], [190, -150, -86], [200, -236, -224], [206, -372, -270]],
    middle: [[66, 50, -72], [226, 60, -84], [254, 66, -232], [350, 20, -272]],
    hind: [[66, 170, -72], [220, 290, -76], [236, 388, -218], [256, 516, -270]],
    farSide: {
      front: [[56, -90, -48], [150, -170, -110], [156, -260, -228], [156, -400, -270]],
      middle: [[50, 60, -72], [80, 220, -120], [56, 226, -246], [30, 140, -276]],
      hind: [[50, 210, -72], [70, 430, -110], [40, 450, -240], [24, 540, -274]],
    },
    radius: 27,
    toothCounts: [3, 2, 2],
    tarsus: 'slender',
    material: lacquer,
    relief: [carvePunctures(9, 0.2)],
  },
  fringeColor: '#c98a35',
};
