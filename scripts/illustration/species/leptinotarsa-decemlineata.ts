import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask, SurfacePoint } from '../surface/finish';
import { maskGradient, maskLines, maskMargin, maskMidline, maskPatch, maskSpots } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const orange = createGlossyMaterial('#fa9420', '#b8480c');
const black = { ...createGlossyMaterial('#241816', '#0e0908'), gloss: 0.7 };

const STRIPE_ANGLES = [0.1, 0.32, 0.55, 0.8, 1.08];

/** Angle around the long axis of the dome: 0 on the suture and about 1.57 at the margin. */
function getDomeAngle({ x, z }: SurfacePoint): number {
  return Math.atan2(Math.abs(x), z + 14);
}

/** Five stripes per elytron, which taper toward both ends. */
const maskStripes: Mask = (point) => {
  const halfWidth = 0.052 * smoothstep(0, 60, point.y) ** 0.5 * smoothstep(590, 530, point.y);
  const distance = Math.min(...STRIPE_ANGLES.map((angle) => Math.abs(getDomeAngle(point) - angle)));
  return smoothstep(0, 0.008, halfWidth - distance);
};

/** Colorado potato beetle: a high cream dome with ten black stripes, and a spotted orange pronotum and head. */
// prettier-ignore
export const leptinotarsaDecemlineata: Species = {
  speciesId: 'leptinotarsa-decemlineata',
  view: { azimuth: 180, elevation: 90, roll: 12 },
  frameCoverage: 0.92,
  elytra: {
    outline: [[0, -40], [108, -32], [192, -2], [242, 90], [256, 230], [228, 390], [140, 526], [0, 590]],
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
    front: [[80, -50, -30], [226, -76, -14], [280, -170, -46], [326, -244, -70]],
    middle: [[100, 110, -40], [310, 120, -14], [366, 206, -46], [430, 262, -70]],
    hind: [[100, 250, -40], [296, 380, -14], [312, 490, -46], [348, 576, -70]],
    radius: 30,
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
