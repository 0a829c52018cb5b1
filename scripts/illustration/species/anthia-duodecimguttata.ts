import type { Species } from '../anatomy/types';
import { maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const black = { ...createGlossyMaterial('#282a36', '#0a0a0f'), roughness: 0.12, gloss: 1.35 };
const felt = createMatteMaterial('#fffcf4', '#d8d0c4');

// prettier-ignore
const maskElytralSpots = maskSpots(
  [[82, 92, 27], [128, 200, 26], [56, 262, 28], [112, 370, 27], [46, 468, 24]],
  { irregularity: 1.5, feather: 1.2 },
);
const carveGrooves = carveStriae({ count: 6, depth: 3, width: 0.7 });

/** Domino beetle: a large head, a heart-shaped pronotum, a narrow waist and grooved elytra with ten white spots. */
// prettier-ignore
export const anthiaDuodecimguttata: Species = {
  speciesId: 'anthia-duodecimguttata',
  elytra: {
    outline: [[0, -6], [42, 0], [104, 44], [156, 140], [174, 270], [156, 400], [98, 500], [30, 538], [0, 536]],
    height: 108,
    rim: 4,
    material: black,
    markings: [[maskElytralSpots, felt]],
    relief: [carveSuture(3), (point) => carveGrooves(point) * (1 - maskElytralSpots(point)), carvePunctures(5, 0.1)],
  },
  pronotum: {
    outline: [[0, -196], [50, -202], [100, -194], [126, -150], [104, -92], [58, -44], [42, -6, 'corner'], [0, -4]],
    height: 68,
    elevation: 12,
    rim: 4,
    bumps: [[52, -136, 40, 46, 10]],
    material: black,
    markings: [[maskSpots([[94, -158, 19]], { irregularity: 2 }), felt]],
    relief: [carveSuture(3.5), carvePunctures(9, 0.3)],
  },
  head: {
    outline: [[0, -404], [42, -400], [70, -368], [88, -310], [84, -254], [56, -210], [48, -184], [0, -180]],
    height: 62,
    elevation: 10,
    squareness: 2.2,
    bumps: [[32, -340, 15, 42, -11]],
    material: black,
    relief: [carvePunctures(9, 0.25)],
  },
  core: { path: [[0, -220, -2, 34], [0, -60, -2, 30], [0, 40, 0, 32]] },
  mandibles: {
    outline: [[22, -384, 'corner'], [64, -372, 'corner'], [76, -434], [56, -492], [12, -534, 'corner'], [38, -480], [42, -444, 'corner'], [22, -428, 'corner']],
    height: 20,
    elevation: 6,
    material: black,
  },
  eye: { position: [80, -320, 36, 24], color: '#6a4420' },
  antenna: {
    kind: 'filiform',
    path: [
      [62, -362, 24], [128, -392, 24], [158, -408, 24], [204, -428, 24], [246, -438, 24], [288, -440, 24], [328, -434, 24],
      [366, -420, 24], [400, -400, 24], [430, -374, 24], [454, -344, 24],
    ],
    radius: 9.5,
    material: black,
  },
  legs: {
    front: [[36, -100, -18], [206, -84, 6], [316, -206, -40], [440, -220, -90]],
    middle: [[40, 90, -26], [270, 84, 4], [392, 228, -40], [528, 276, -90]],
    hind: [[50, 210, -26], [296, 366, 2], [380, 576, -40], [520, 676, -90]],
    radius: 22,
    tarsus: 'slender',
    material: black,
  },
};
