import type { Fur, Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { SurfacePoint } from '../surface/finish';
import { maskGradient, maskMargin, maskMottling, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const brown = { ...createSatinMaterial('#54331a', '#1e1008'), roughness: 0.15 };
const darkBrown = createGlossyMaterial('#40241a', '#160b08');
const yellow = createGlossyMaterial('#f2b02c', '#8c5010');
const goldenBloom = createSatinMaterial('#846028', '#54381a');
const goldenFur: Fur = { color: '#b48e48', length: 12, density: 3.6, lean: 0.88, spread: 0.12 };

/** Keeps the rim of the head bare, so that the flanges have a dark edge. */
function maskInterior({ inset }: SurfacePoint): number {
  return smoothstep(12, 30, inset);
}

/** Miyama stag: brown under fine golden hair, with ear-like head flanges, arched forked mandibles and yellow thighs. */
// prettier-ignore
export const lucanusMaculifemoratus: Species = {
  speciesId: 'lucanus-maculifemoratus',
  view: { azimuth: 180, elevation: 90, roll: -9, lightRoll: -9 },
  elytra: {
    outline: [[0, -14], [72, -12], [126, 2], [150, 58], [154, 184], [136, 310], [82, 404], [0, 438]],
    height: 116,
    rim: 4.5,
    bumps: [[110, 40, 28, 38, 11]],
    material: brown,
    markings: [[maskMottling(70, 0.5), goldenBloom]],
    relief: [carveSuture(5), carvePunctures(5, 0.08)],
    fur: [{ ...goldenFur, mask: maskGradient('x', 4, 50) }],
  },
  scutellum: { halfWidth: 25, y: -4, length: 38, material: goldenBloom },
  pronotum: {
    outline: [
      [0, -176], [50, -170], [92, -146], [110, -102], [130, -58, 'corner'], [106, -10, 'corner'], [54, -6], [0, -2],
    ],
    height: 80,
    squareness: 2.1,
    rim: 4.5,
    bumps: [[0, -66, 12, 48, -4]],
    material: brown,
    relief: [carvePunctures(5, 0.14)],
    fur: [{ ...goldenFur, length: 9 }],
  },
  head: {
    outline: [
      [0, -342, 'corner'], [30, -304, 'corner'], [84, -298], [136, -308, 'corner'], [140, -250, 'corner'], [184, -228],
      [204, -176], [192, -122], [138, -108], [76, -126], [36, -146], [0, -150],
    ],
    height: 34,
    depth: 44,
    squareness: 2.1,
    rim: 9,
    // The rear of the head rises above the pronotum, so that the flanges overhang it.
    elevation: [[-345, 2], [-290, 24], [-220, 42], [-160, 66], [-100, 100]],
    bumps: [[0, -278, 52, 11, 22], [0, -190, 44, 60, -8], [126, -190, 54, 44, -13], [200, -180, 36, 60, 14]],
    material: brown,
    markings: [[maskMottling(70, 0.4), goldenBloom], [maskMargin(9, { feather: 7 }), darkBrown]],
    relief: [carvePunctures(5, 0.16)],
    fur: [{ ...goldenFur, length: 8, mask: maskInterior }],
  },
  mandibles: {
    outline: [[66, -274, 'corner'], [118, -274, 'corner'], [122, -316], [78, -318]],
    height: 24,
    elevation: 2,
    horns: [
      {
        path: [
          [92, -286, 2, 31], [136, -358, 24, 31], [168, -448, 36, 28], [168, -544, 24, 24], [140, -628, 4, 19],
          [118, -668, -8, 17],
        ],
      },
      // The two tines of the fork, then four teeth from base to tip.
      { path: [[122, -662, -6, 17], [108, -712, -16, 12], [82, -760, -26, 3]] },
      { path: [[126, -656, -4, 17], [84, -680, -12, 12], [36, -686, -20, 3]] },
      { path: [[132, -366, 28, 21], [96, -386, 30, 14], [52, -402, 30, 3.5]] },
      { path: [[160, -462, 34, 18], [132, -468, 34, 13], [110, -472, 34, 5]] },
      { path: [[164, -526, 26, 18], [132, -528, 26, 13], [106, -530, 26, 5]] },
      { path: [[154, -592, 14, 16], [128, -588, 14, 12], [106, -584, 14, 5]] },
    ],
    fillet: 11,
    material: { ...createGlossyMaterial('#62321c', '#1e0e08'), roughness: 0.11 },
    markings: [[maskGradient('y', -560, -760), darkBrown]],
    relief: [carvePunctures(6, 0.08)],
  },
  eye: { position: [136, -276, 36, 20] },
  antenna: {
    kind: 'lamellate',
    path: [[126, -296, -4], [236, -366, 0], [274, -410, 0], [294, -468, 0]],
    radius: 8,
    material: darkBrown,
  },
  legs: {
    front: [[54, -62, -32], [234, -56, -16], [360, -176, -34], [420, -318, -62]],
    middle: [[58, 50, -36], [254, 44, -16], [354, 172, -36], [446, 284, -62]],
    hind: [[58, 150, -36], [230, 246, -16], [278, 404, -36], [346, 530, -62]],
    radius: 22,
    toothCounts: [4, 3, 3],
    tarsus: 'slender',
    material: darkBrown,
    markings: [
      [maskSpots([[172, -58, 38], [190, 46, 40], [178, 216, 40]], { feather: 5 }), yellow],
      [maskMargin(18, { feather: 4 }), darkBrown],
    ],
    relief: [carvePunctures(8, 0.15)],
  },
  fringeColor: '#e8bc58',
};
