import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask, SurfacePoint } from '../surface/finish';
import { maskGradient, maskLines, maskMargin, maskMidline, maskPatch, maskSpots } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const orange = createGlossyMaterial('#fa9420', '#b8480c');
const black = { ...createGlossyMaterial('#241816', '#0e0908'), gloss: 0.7 };

const STRIPE_ANGLES = [0.13, 0.42, 0.71, 1, 1.29];

/** Angle around the long axis of the dome: 0 on the suture and about 1.57 at the margin. */
function getDomeAngle({ x, z }: SurfacePoint): number {
  return Math.atan2(Math.abs(x), z + 14);
}

/** Five stripes per elytron, which taper toward both ends. */
const maskStripes: Mask = (point) => {
  const halfWidth = 0.062 * smoothstep(0, 60, point.y) ** 0.5 * smoothstep(590, 530, point.y);
  const distance = Math.min(...STRIPE_ANGLES.map((angle) => Math.abs(getDomeAngle(point) - angle)));
  return smoothstep(0, 0.008, halfWidth - distance);
};

/** Colorado potato beetle: a high cream dome with ten black stripes, and a spotted orange pronotum and head. */
// prettier-ignore
export const leptinotarsaDecemlineata: Species = {
  speciesId: 'leptinotarsa-decemlineata',
  view: { azimuth: 40, elevation: 66, roll: 12, lightRoll: 10 },
  frameCoverage: 0.9,
  elytra: {
    outline: [[0, -40], [104, -32], [182, -2], [226, 90], [238, 230], [212, 390], [130, 526], [0, 590]],
    height: 226,
    rim: 5,
    material: createGlossyMaterial('#ffeaa0', '#dc9c34'),
    markings: [
      [maskMargin(8, { feather: 10 }), orange],
      [maskStripes, black],
      [maskMidline(1.5), createGlossyMaterial('#7a3a10')],
    ],
    relief: [carveSuture(2.5), carvePunctures(9, 0.1)],
  },
  pronotum: {
    outline: [[0, -146], [60, -148], [112, -166, 'corner'], [156, -112], [176, -44], [172, 2, 'corner'], [90, 24], [0, 36]],
    height: 142,
    elevation: 26,
    rim: 4,
    material: orange,
    markings: [
      [maskLines([[[26, -108], [15, -34]]], 9, { irregularity: 1.5 }), black],
      [maskSpots([[70, -104, 11], [66, -40, 13], [108, -72, 15], [134, -26, 10], [120, -118, 8]], { irregularity: 2 }), black],
      [maskMargin(1.5, { feather: 2 }), black],
    ],
    relief: [carvePunctures(7, 0.1)],
  },
  head: {
    outline: [[0, -268], [44, -258], [84, -218], [96, -164], [70, -110], [0, -100]],
    height: 80,
    elevation: [[-268, -10], [-100, 24]],
    material: orange,
    markings: [[maskPatch([[0, -212, 'corner'], [24, -180], [14, -166], [0, -174, 'corner']]), black]],
    relief: [carvePunctures(7, 0.1)],
  },
  eye: { position: [76, -198, 36, 25] },
  antenna: {
    kind: 'clavate',
    path: [[52, -238, 16], [106, -306, 40], [180, -352, 54], [240, -364, 54]],
    radius: 9,
    material: orange,
    markings: [[maskGradient('x', 110, 150), black]],
  },
  palps: { paths: [[[26, -250, -16], [34, -280, -20], [22, -302, -22]]], radius: 7, material: black },
  legs: {
    front: [[80, -50, -30], [232, -86, -14], [292, -184, -56], [366, -250, -84]],
    middle: [[100, 110, -40], [312, 110, -14], [392, 186, -56], [486, 216, -84]],
    hind: [[100, 250, -40], [308, 366, -14], [350, 482, -56], [410, 566, -84]],
    farSide: {
      middle: [[100, 110, -30], [330, 90, 20], [428, 150, -40], [522, 170, -84]],
      hind: [[100, 250, -30], [336, 330, 20], [416, 434, -40], [492, 506, -84]],
    },
    radius: 27,
    tarsus: 'padded',
    shapes: {
      front: { tarsusFinish: { material: black } },
      middle: { tarsusFinish: { material: black } },
      hind: { tarsusFinish: { material: black } },
    },
    material: orange,
    markings: [[maskMargin(17, { feather: 6 }), black]],
  },
};
