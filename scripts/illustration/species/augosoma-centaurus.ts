import type { Species } from '../anatomy/types';
import { maskGradient, maskMidline, maskMottling } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const mahogany = { ...createGlossyMaterial('#8a2c1a', '#260908'), roughness: 0.05, gloss: 1.45 };
const darkMahogany = { ...createGlossyMaterial('#481a18', '#130708'), roughness: 0.05, gloss: 1.5 };

/**
 * Centaur beetle: a high humped pronotum that arches forward into a horn with two side spikes, a head horn with a
 * thick hooked tip, and a mirror-like mahogany body.
 */
// prettier-ignore
export const augosomaCentaurus: Species = {
  speciesId: 'augosoma-centaurus',
  view: { azimuth: 303, elevation: 16, roll: -14, lightRoll: 28 },
  frameCoverage: 0.96,
  elytra: {
    outline: [[0, -54], [94, -40], [166, 4], [200, 90], [210, 220], [186, 358], [114, 456], [0, 490]],
    height: 188,
    depth: 30,
    squareness: 2.1,
    rim: 5,
    bumps: [[150, 60, 36, 46, 11]],
    material: mahogany,
    markings: [[maskMottling(90, 0.3), darkMahogany], [maskMidline(6, { feather: 24 }), darkMahogany]],
    relief: [carveSuture(), carveWrinkles(44, 0.18)],
  },
  scutellum: { halfWidth: 36, y: 4, length: 56, material: darkMahogany },
  pronotum: {
    outline: [[0, -220], [78, -226, 'corner'], [142, -174], [174, -94], [162, -6, 'corner'], [88, 20], [0, 32]],
    height: 200,
    depth: 60,
    squareness: 1.9,
    elevation: 10,
    rim: 4.5,
    horns: [
      {
        path: [
          [0, -92, 120, 98], [0, -126, 240, 66], [0, -196, 336, 44], [0, -306, 388, 30], [0, -420, 380, 20],
          [0, -504, 330, 5],
        ],
      },
      // The side spikes.
      { path: [[30, -150, 262, 32], [58, -230, 274, 20], [74, -308, 270, 5]] },
    ],
    fillet: 26,
    material: darkMahogany,
    markings: [[maskGradient('z', 320, -60), mahogany]],
  },
  head: {
    outline: [[0, -334], [40, -326], [66, -286], [74, -230], [56, -180], [0, -170]],
    height: 54,
    depth: 42,
    elevation: -14,
    horns: [
      {
        path: [
          [0, -274, 2, 46], [0, -374, 6, 32], [0, -476, 44, 26], [0, -556, 118, 27], [0, -592, 196, 29],
          [0, -596, 258, 17], [0, -572, 308, 4],
        ],
        section: [0.8, 1, 1],
      },
      // The barb that makes the tip a hook.
      { path: [[0, -578, 176, 25], [0, -542, 204, 15], [0, -508, 214, 4]], section: [0.8, 1, 1] },
    ],
    fillet: 16,
    material: darkMahogany,
  },
  eye: { position: [61, -276, -2, 23] },
  antenna: {
    kind: 'lamellate',
    path: [[44, -302, -32], [84, -330, -50], [104, -364, -64], [112, -406, -74]],
    radius: 8,
    material: createGlossyMaterial('#8a401a', '#3c1c0c'),
  },
  legs: {
    front: [[60, -100, -50], [160, -170, -106], [164, -256, -236], [164, -400, -280]],
    middle: [[50, 50, -76], [96, 160, -124], [86, 136, -254], [76, 30, -284]],
    hind: [[50, 200, -76], [90, 390, -110], [66, 390, -248], [40, 470, -284]],
    // The camera is on the right, so this override poses the near legs.
    farSide: {
      front: [[60, -100, -50], [200, -180, -82], [212, -288, -226], [216, -440, -280]],
      middle: [[70, 50, -76], [240, 50, -84], [268, 40, -240], [360, -30, -282]],
      hind: [[70, 180, -76], [236, 294, -78], [254, 382, -228], [278, 506, -280]],
    },
    radius: 31,
    toothCounts: [3, 3, 3],
    tarsus: 'slender',
    material: darkMahogany,
    relief: [carvePunctures(9, 0.15)],
  },
  fringeColor: '#b8742c',
};
