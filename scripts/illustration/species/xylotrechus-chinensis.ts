import type { Species } from '../anatomy/types';
import type { Outline } from '../geometry/outline';
import { maskGradient, maskMidline, maskMottling, maskPatch } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const yellow = { ...createSatinMaterial('#fcc422', '#c07c0c'), roughness: 0.36, gloss: 0.6 };
const black = { ...createSatinMaterial('#261c1c', '#0c0808'), roughness: 0.3, gloss: 0.7 };
const red = { ...createSatinMaterial('#cc3c16', '#701a0a'), roughness: 0.3, gloss: 0.7 };
const orangeBrown = createSatinMaterial('#d47a24', '#74340e');
const pubescence = [maskMottling(2.2, 0.35), createMatteMaterial('#ffe070', '#d89c20')] as const;

// prettier-ignore
const chevrons: Outline[] = [
  [[-6, 22, 'corner'], [56, 50], [150, 54, 'corner'], [150, 100, 'corner'], [62, 100], [-6, 58, 'corner']],
  [[-6, 92, 'corner'], [56, 136], [150, 146, 'corner'], [150, 196, 'corner'], [56, 186], [-6, 130, 'corner']],
  [[-6, 176, 'corner'], [54, 226], [150, 244, 'corner'], [150, 284, 'corner'], [52, 264], [-6, 212, 'corner']],
  [[-6, 330, 'corner'], [56, 350], [150, 358, 'corner'], [150, 394, 'corner'], [56, 384], [-6, 356, 'corner']],
];

/** Tiger longhorn (torafu-kamikiri): a hornet mimic with a tricolour ball of a thorax and black chevrons on yellow. */
// prettier-ignore
export const xylotrechusChinensis: Species = {
  speciesId: 'xylotrechus-chinensis',
  elytra: {
    outline: [
      [0, -20], [64, -18], [112, -6], [131, 36], [126, 160], [114, 310], [94, 430], [68, 496, 'corner'], [34, 502],
      [0, 490, 'corner'],
    ],
    height: 92,
    squareness: 2.2,
    rim: 3,
    bumps: [[98, 30, 26, 34, 10]],
    material: yellow,
    markings: [
      pubescence,
      [maskGradient('y', 30, 0), red],
      [maskGradient('y', 440, 520), orangeBrown],
      ...chevrons.map((chevron) => [maskPatch(chevron, { feather: 1.5, irregularity: 2 }), black] as const),
    ],
    relief: [carveSuture(3), carveWrinkles(2.5, 0.2)],
  },
  scutellum: { halfWidth: 20, y: 2, length: 26, material: yellow },
  pronotum: {
    outline: [[0, -226], [62, -218], [108, -178], [126, -112], [110, -46], [70, -4], [0, 6]],
    height: 122,
    depth: 76,
    elevation: 8,
    material: black,
    markings: [
      [maskPatch(
        [[0, -240], [140, -240, 'corner'], [140, -166, 'corner'], [60, -178], [0, -182]], { irregularity: 2 },
      ), yellow],
      [maskPatch(
        [[0, -146], [60, -142], [140, -128, 'corner'], [140, -80, 'corner'], [60, -88], [0, -80]],
        { feather: 2, irregularity: 3 },
      ), red],
      [maskPatch([[0, -34], [40, -28], [56, -8], [0, 10]], { irregularity: 2 }), yellow],
    ],
    relief: [carvePunctures(6, -0.35)],
  },
  head: {
    outline: [[0, -318], [38, -312], [64, -284], [70, -240], [58, -196], [0, -186]],
    height: 60,
    bumps: [[16, -284, 8, 32, 7]],
    material: yellow,
    markings: [pubescence, [maskMidline(6, { feather: 3 }), red], [maskGradient('y', -246, -228), black]],
    relief: [carveWrinkles(2.5, 0.2)],
  },
  mandibles: {
    outline: [[2, -302, 'corner'], [34, -298, 'corner'], [26, -326], [1, -340, 'corner'], [5, -322]],
    height: 14,
    material: createGlossyMaterial('#3a1c10', '#140806'),
  },
  eye: { position: [54, -272, 24, 24] },
  antenna: {
    kind: 'filiform',
    path: [
      [30, -298, 36], [58, -342, 44], [66, -354, 44], [88, -384, 46], [112, -406, 46], [138, -422, 46],
      [164, -430, 44], [188, -432, 42], [210, -428, 40], [230, -420, 38], [248, -408, 36],
    ],
    radius: 11.5,
    material: orangeBrown,
    markings: [[maskGradient('x', 120, 200), yellow]],
  },
  legs: {
    front: [[50, -90, -30], [196, -130, -16], [262, -236, -34], [344, -290, -56]],
    middle: [[44, 70, -30], [244, 44, -14], [346, 162, -34], [448, 204, -56]],
    hind: [[44, 170, -30], [252, 300, -14], [300, 500, -34], [392, 608, -56]],
    radius: 22,
    tarsus: 'padded',
    material: orangeBrown,
    markings: [[maskGradient('x', 190, 130), black]],
  },
};
