import type { Species } from '../anatomy/types';
import { clamp, smoothstep } from '../math/scalar';
import type { Mask } from '../surface/finish';
import { maskGradient, maskMargin, maskMidline, maskMottling, maskPatch } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture } from '../surface/relief';

const chalk = { ...createMatteMaterial('#fffaf0', '#e0d6c4'), roughness: 0.45, gloss: 0.4 };
const blackVelvet = { ...createMatteMaterial('#221c22', '#0e0b0e'), roughness: 0.36, gloss: 0.45 };
const redVelvet = { ...createMatteMaterial('#86301c', '#300c0a'), roughness: 0.45, gloss: 0.36 };
const maroonVelvet = { ...createMatteMaterial('#5e1e16', '#240808'), roughness: 0.55, gloss: 0.3 };
const black = { ...createGlossyMaterial('#2c262e', '#0b090c'), gloss: 1.3 };

/** Three black stripes on each side, as fractions of the half-width, with the y at which each one tapers out. */
const STRIPES = [
  { center: 0.19, halfWidth: 0.13, endY: 14 },
  { center: 0.52, halfWidth: 0.115, endY: -4 },
  { center: 0.81, halfWidth: 0.085, endY: -44 },
];

const maskStripes: Mask = ({ x, y, halfWidth }) => {
  const position = Math.abs(x) / Math.max(halfWidth, 200 * smoothstep(-200, -100, y), 1);
  const insets = STRIPES.map((stripe) => {
    const tipFraction = clamp(1 - (stripe.endY - y) / 80, 0, 1);
    const taper = Math.sqrt((1 - tipFraction ** 2) * smoothstep(-336, -280, y));
    return stripe.halfWidth * taper - Math.abs(position - stripe.center);
  });
  return smoothstep(0, 0.012, Math.max(...insets));
};

/** Goliath beetle (male): a black Y-shaped horn on a white head, a striped pronotum and red-brown velvet elytra. */
// prettier-ignore
export const goliathusGoliatus: Species = {
  speciesId: 'goliathus-goliatus',
  view: { azimuth: 180, elevation: 84 },
  elytra: {
    outline: [[0, -40], [130, -40], [226, -18], [280, 50], [268, 150], [248, 290], [208, 430], [132, 528], [50, 562], [0, 564]],
    height: 140,
    squareness: 2.3,
    rim: 4,
    bumps: [[212, 56, 42, 58, 20], [130, 444, 44, 44, 16]],
    material: redVelvet,
    markings: [
      [maskMottling(90, 0.5), maroonVelvet],
      [maskMidline(10, { feather: 36 }), maroonVelvet],
      [maskPatch([[60, -30], [210, -36], [226, 0, 'corner'], [170, 28], [118, 48], [70, 56, 'corner']], { irregularity: 4, feather: 1.5 }), chalk],
    ],
    relief: [carveSuture(5), carveStriae({ count: 2, depth: -2, width: 0.8 }), carvePunctures(4, 0.3)],
  },
  scutellum: {
    halfWidth: 68, y: 20, length: 150,
    material: blackVelvet,
    markings: [[maskPatch([[0, 10], [16, 20], [13, 90], [0, 156, 'corner']]), chalk]],
  },
  pronotum: {
    outline: [[0, -326], [58, -324], [96, -310], [170, -250], [220, -150], [214, -64], [176, 4], [90, 30], [0, 42]],
    height: 140,
    elevation: 30,
    squareness: 2.1,
    rim: 5,
    material: chalk,
    markings: [[maskStripes, blackVelvet], [maskMargin(4), black]],
    relief: [carvePunctures(4, 0.1)],
  },
  head: {
    outline: [[0, -478], [30, -474], [62, -462], [72, -410], [70, -350], [66, -296], [0, -280]],
    height: 56,
    squareness: 2.4,
    elevation: 28,
    horns: [
      { path: [[0, -440, 48, 30], [0, -486, 60, 26], [0, -516, 76, 26]] },
      { path: [[0, -508, 72, 23], [34, -544, 90, 22], [66, -572, 104, 22], [90, -580, 112, 15]] },
      { path: [[54, -432, 48, 17], [72, -458, 68, 16], [80, -478, 82, 8]] },
    ],
    fillet: 12,
    material: black,
    markings: [[maskPatch([[0, -480, 'corner'], [24, -458], [52, -436], [56, -380], [58, -290], [0, -280]], { feather: 1.5 }), chalk]],
  },
  eye: { position: [72, -372, 48, 22] },
  antenna: {
    kind: 'lamellate',
    path: [[60, -400, 14], [112, -404, 16], [146, -424, 18], [172, -462, 20]],
    radius: 9,
    material: black,
  },
  legs: {
    front: [[100, -150, -26], [316, -226, -6], [372, -420, -26], [350, -606, -70]],
    middle: [[110, 70, -36], [368, 30, -12], [486, 164, -36], [574, 304, -70]],
    hind: [[110, 250, -36], [346, 330, -16], [400, 504, -36], [500, 632, -70]],
    radius: 38,
    toothCounts: [3, 1, 1],
    tarsus: 'slender',
    shapes: {
      middle: { tibia: { hair: { color: '#e09a34', length: 30, density: 7 } } },
      hind: { tibia: { hair: { color: '#e09a34', length: 34, density: 7 } } },
    },
    material: black,
    markings: [[maskGradient('z', -40, -70), createGlossyMaterial('#382224', '#100a0a')]],
    relief: [carvePunctures(9, 0.2)],
  },
};
