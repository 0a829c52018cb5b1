import type { Species } from '../anatomy/types';
import { maskGradient, maskMottling, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const crimson = { ...createSatinMaterial('#cc1628', '#780a1c'), roughness: 0.24, gloss: 0.8 };
const black = { ...createGlossyMaterial('#221e28', '#0a090c'), roughness: 0.16 };
const velvet = { ...createSatinMaterial('#1e1820', '#0a080a'), gloss: 0.35 };

/** Red bamboo longhorn (beni-kamikiri): parallel crimson elytra, five black thorax dots and black limbs. */
// prettier-ignore
export const purpuricenusTemminckii: Species = {
  speciesId: 'purpuricenus-temminckii',
  view: { azimuth: 180, elevation: 90, roll: -38, lightRoll: -42 },
  elytra: {
    outline: [
      [0, -8], [60, -12], [106, -6], [122, 30], [121, 160], [123, 320], [122, 440], [98, 526], [44, 560],
      [0, 550, 'corner'],
    ],
    height: 84,
    squareness: 2.15,
    rim: 4,
    bumps: [[94, 28, 24, 34, 11]],
    material: crimson,
    markings: [[maskMottling(60, 0.3), { ...crimson, colors: createSatinMaterial('#ec3c2c', '#8c101c').colors }]],
    relief: [carveSuture(), carveStriae({ count: 2, depth: -0.9, width: 0.3 }), carvePunctures(7, 0.4)],
  },
  scutellum: { halfWidth: 17, y: 2, length: 36, material: velvet },
  pronotum: {
    outline: [[0, -160], [62, -158, 'corner'], [90, -126], [108, -76], [96, -30], [80, 2, 'corner'], [0, 6]],
    height: 80,
    squareness: 2.2,
    elevation: 8,
    rim: 4,
    bumps: [[0, -46, 18, 20, 7]],
    horns: [{ path: [[88, -72, 20, 22], [140, -68, 26, 4]] }],
    fillet: 14,
    material: crimson,
    markings: [[maskSpots([[34, -112, 17], [0, -46, 17], [62, -52, 16]], { irregularity: 2 }), velvet]],
    relief: [carvePunctures(8, 0.55)],
  },
  head: {
    outline: [[0, -246], [32, -242], [56, -216], [60, -176], [52, -140], [0, -130]],
    height: 54,
    bumps: [[0, -212, 9, 36, -8], [26, -220, 15, 15, 11]],
    material: black,
    relief: [carvePunctures(7, 0.4)],
  },
  mandibles: {
    outline: [[2, -232, 'corner'], [32, -226, 'corner'], [25, -256], [1, -270, 'corner'], [5, -252]],
    height: 14,
    material: black,
  },
  eye: { position: [47, -196, 22, 21] },
  antenna: {
    kind: 'filiform',
    path: [
      [26, -222, 44], [72, -276, 54], [88, -286, 54], [186, -306, 56], [272, -280, 56], [346, -228, 54],
      [408, -162, 52], [460, -88, 48], [502, -10, 44], [534, 72, 40], [554, 156, 36], [562, 260, 32],
    ],
    radius: 11,
    material: black,
  },
  legs: {
    front: [[44, -50, -26], [184, -34, -14], [244, -128, -30], [304, -172, -52]],
    middle: [[44, 90, -30], [214, 116, -16], [290, 222, -32], [366, 272, -52]],
    hind: [[44, 200, -30], [208, 352, -18], [212, 516, -32], [246, 620, -52]],
    radius: 20,
    tarsus: 'padded',
    material: black,
    markings: [[maskGradient('z', -34, -46), velvet]],
  },
};
