import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask, SurfacePoint } from '../surface/finish';
import { maskMargin, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const ruby = { ...createMetallicMaterial('#f04424', '#c81c28', '#701430'), roughness: 0.14 };
const copper = { ...createMetallicMaterial('#f88430', '#e04020', '#902020'), roughness: 0.14 };
const greenGold = createMetallicMaterial('#e0c830', '#88b028', '#207848');
const black = { ...createGlossyMaterial('#28222c', '#0b090d'), gloss: 1.3 };

const ROW_COUNT = 6.7;

/** Distance from the centre of the nearest bead, in bead radii. Rows of large and small beads alternate. */
function getBeadDistance({ x, y, halfWidth }: SurfacePoint): number {
  const rowWidth = Math.max(halfWidth, 1) / ROW_COUNT;
  const row = Math.max(1, Math.round(Math.abs(x) / rowWidth));
  const [spacing, radiusX, radiusY] = row % 2 === 0 ? [58, 0.42, 20] : [27, 0.22, 7];
  const position = y / spacing + row * 0.27;
  const offsetY = (position - Math.round(position)) * spacing;
  return Math.hypot((Math.abs(x) / rowWidth - row) / radiusX, offsetY / radiusY);
}

const maskBeads: Mask = (point) => smoothstep(1.05, 0.9, getBeadDistance(point)) * smoothstep(12, 20, point.inset);

function carveBeads(point: SurfacePoint): number {
  return 5 * Math.max(0, 1 - getBeadDistance(point) ** 2) * smoothstep(12, 20, point.inset);
}

/** Ruby ground beetle: a narrow head, a shield-shaped pronotum and copper-red elytra with rows of black beads. */
// prettier-ignore
export const carabusSmaragdinus: Species = {
  speciesId: 'carabus-smaragdinus',
  elytra: {
    outline: [[0, -20], [70, -14], [134, 36], [182, 150], [194, 270], [164, 400], [92, 504], [34, 552], [10, 584, 'corner'], [0, 572, 'corner']],
    height: 136,
    rim: 6,
    material: ruby,
    markings: [[maskSpots([[0, 220, 80]], { feather: 110 }), copper], [maskMargin(8, { feather: 6 }), greenGold], [maskBeads, black]],
    relief: [carveSuture(3), carveBeads, carveWrinkles(6, 0.4)],
  },
  pronotum: {
    outline: [[0, -204], [52, -208, 'corner'], [96, -170], [126, -108], [108, -44], [104, 12, 'corner'], [56, 0], [0, 4]],
    height: 64,
    elevation: 22,
    rim: 6,
    bumps: [[74, -30, 18, 30, -9]],
    material: ruby,
    markings: [[maskSpots([[0, -110, 44]], { feather: 50 }), copper], [maskMargin(6, { feather: 5 }), greenGold]],
    relief: [carveSuture(1.8), carveWrinkles(6, 0.4)],
  },
  head: {
    outline: [[0, -382], [28, -378], [38, -340], [47, -298], [42, -250], [46, -196], [0, -184]],
    height: 46,
    elevation: 16,
    material: copper,
    relief: [carvePunctures(7, 0.4)],
  },
  mandibles: {
    outline: [[8, -366, 'corner'], [36, -364, 'corner'], [36, -410], [5, -452, 'corner'], [14, -408]],
    height: 14,
    elevation: 8,
    material: black,
  },
  eye: { position: [44, -310, 32, 19] },
  antenna: {
    kind: 'filiform',
    path: [
      [32, -344, 24], [84, -378, 24], [106, -402, 24], [136, -442, 24], [160, -478, 24], [186, -512, 24], [216, -540, 24],
      [250, -562, 24], [286, -576, 24], [322, -582, 24],
    ],
    radius: 8.5,
    material: black,
  },
  palps: { paths: [[[28, -370, 0], [58, -418, 0], [56, -472, 0]]], radius: 7, material: black },
  legs: {
    front: [[50, -80, -20], [214, -140, 4], [272, -290, -34], [382, -384, -80]],
    middle: [[50, 90, -30], [284, 50, 0], [416, 164, -36], [544, 206, -80]],
    hind: [[60, 220, -30], [316, 330, -2], [372, 550, -36], [490, 676, -80]],
    radius: 21,
    tarsus: 'slender',
    material: black,
  },
};
