import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Relief } from '../surface/finish';
import { createGlossyMaterial, createTransparentMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const black = { ...createGlossyMaterial('#302e3c', '#0d0c12'), gloss: 1.5, roughness: 0.12 };
const water = { ...createTransparentMaterial('#8cd8ff', 0.55, '#2c8cd8'), gloss: 2, roughness: 0.03 };

/** Grooves spaced by angle around the y axis, so that they continue down the steep sides. */
const carveGrooves: Relief = ({ x, y, z }) =>
  -1.7 *
  smoothstep(0.3, 1, Math.cos(Math.atan2(Math.abs(x), z + 20) * 36)) *
  smoothstep(10, 120, y) *
  smoothstep(530, 450, y);

/** Fog-basking beetle: a grooved black teardrop standing head-down on long hind legs, with water drops on its back. */
// prettier-ignore
export const onymacrisUnguicularis: Species = {
  speciesId: 'onymacris-unguicularis',
  view: { azimuth: 72, elevation: 14, lightRoll: 10 },
  pitch: -30,
  elytra: {
    outline: [[0, -44], [76, -32], [132, 14], [180, 120], [190, 250], [152, 390], [70, 504], [0, 548]],
    height: 190,
    depth: 60,
    rim: 3,
    material: black,
    relief: [carveSuture(2), carveGrooves, carvePunctures(7, 0.08)],
  },
  pronotum: {
    outline: [[0, -160], [50, -162], [80, -172, 'corner'], [112, -110], [126, -40], [120, 4, 'corner'], [66, 16], [0, 24]],
    height: 104,
    depth: 70,
    rim: 3,
    material: black,
    relief: [carvePunctures(7, 0.05)],
  },
  head: {
    outline: [[0, -282], [36, -274], [62, -236], [70, -184], [54, -136], [0, -126]],
    height: 60,
    depth: 48,
    elevation: [[-282, -22], [-126, 0]],
    material: black,
    relief: [carvePunctures(7, 0.1)],
  },
  eye: { position: [54, -214, 16, 23], color: '#6a3a18' },
  antenna: {
    kind: 'filiform',
    path: [
      [44, -250, 4], [62, -268, 26], [78, -280, 54], [94, -292, 82], [108, -304, 106], [120, -318, 128], [132, -334, 148],
      [142, -352, 166], [150, -372, 180], [158, -394, 192],
    ],
    radius: 8.5,
    material: black,
  },
  palps: { paths: [[[24, -262, -40], [36, -290, -50], [30, -314, -48]]], radius: 6, material: black },
  legs: {
    front: [[50, -80, -46], [170, -60, -100], [200, -130, -246], [226, -236, -280]],
    middle: [[60, 60, -70], [230, 150, -40], [270, 130, -240], [330, 60, -280]],
    hind: [[60, 180, -76], [210, 420, 70], [250, 510, -226], [276, 650, -280]],
    farSide: {
      front: [[50, -80, -46], [120, -90, -150], [130, -190, -256], [130, -300, -280]],
      middle: [[50, 60, -70], [130, 160, -110], [120, 140, -250], [110, 50, -280]],
      hind: [[50, 180, -76], [140, 400, 10], [140, 440, -236], [130, 560, -280]],
    },
    radius: 22,
    tarsus: 'slender',
    shapes: { hind: { tarsusRadius: 26 } },
    material: black,
  },
  props: [
    { path: [[-40, 170, 216, 72]], section: [1, 1.08, 0.94], isOnBody: true, material: water, hasCatchlight: true },
    { path: [[-40, 318, 186, 30]], isOnBody: true, material: water, hasCatchlight: true },
    { path: [[-36, 400, 148, 19]], isOnBody: true, material: water, hasCatchlight: true },
  ],
};
