import type { Species } from '../anatomy/types';
import type { Outline } from '../geometry/outline';
import type { Mask, Relief } from '../surface/finish';
import { maskGradient, maskMargin, maskMottling, maskPatch, maskSpeckles } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const grey = { ...createSatinMaterial('#66645e', '#2c2a28'), roughness: 0.3, gloss: 0.8 };
const charcoal = createSatinMaterial('#38353a', '#141216');
const black = createGlossyMaterial('#221e24', '#0a090c');
const yellow = createMatteMaterial('#fdeb9c', '#dcbc5c');
const white = createMatteMaterial('#ffffff', '#f0ece0');
const pubescence = [maskMottling(2.4, 0.3), createMatteMaterial('#a8a496', '#5c5a54')] as const;

// prettier-ignore
const dashes: Outline[] = [
  [[62, 92], [76, 80], [88, 104], [84, 136], [66, 132]],
  [[52, 194], [72, 178], [88, 204], [86, 252], [70, 280], [56, 246]],
  [[102, 178], [114, 172], [118, 196], [106, 202]],
  [[50, 334], [68, 320], [82, 346], [74, 400], [56, 410], [52, 372]],
  [[38, 470], [54, 452], [64, 478], [54, 536], [38, 548]],
  [[98, 296], [108, 292], [110, 314], [98, 316]],
];

const GRANULE_SPACING = 17;
const maskElytralBase = maskGradient('y', 140, 70);
const maskGranules = maskSpeckles(GRANULE_SPACING, 6);
const carveGranules = carvePunctures(GRANULE_SPACING, -2.6);
const maskBasalGranules: Mask = (point) => maskGranules(point) * maskElytralBase(point);
const carveBasalGranules: Relief = (point) => carveGranules(point) * maskElytralBase(point);

const maskEdge = maskMargin(21, { irregularity: 3 });
const maskSide = maskGradient('x', 58, 72);
const maskBehindShoulder = maskGradient('y', 34, 60);
const maskThoracicStripe: Mask = (point) => maskEdge(point) * maskSide(point);
const maskElytralStripe: Mask = (point) => maskThoracicStripe(point) * maskBehindShoulder(point);

/** White-striped longhorn (shirosuji-kamikiri): grey and square-shouldered, with yellow dashes and white flanks. */
// prettier-ignore
export const batoceraLineolata: Species = {
  speciesId: 'batocera-lineolata',
  elytra: {
    outline: [
      [0, -2], [80, -10], [146, -12], [170, 10], [166, 110], [154, 270], [136, 430], [104, 560], [60, 622, 'corner'],
      [12, 626, 'corner'], [0, 612, 'corner'],
    ],
    height: 116,
    squareness: 2.1,
    rim: 4,
    bumps: [[130, 24, 34, 40, 16]],
    horns: [{ path: [[148, 14, 32, 16], [182, -14, 38, 3]] }],
    fillet: 12,
    material: grey,
    markings: [
      [maskMottling(46, 0.3), charcoal],
      [maskMottling(30, 0.25), createSatinMaterial('#8c8068', '#443c30')],
      pubescence,
      [maskBasalGranules, black],
      ...dashes.map((dash) => [maskPatch(dash, { irregularity: 3, spread: 2 }), yellow] as const),
      [maskElytralStripe, white],
      [maskMargin(2), charcoal],
    ],
    relief: [carveSuture(), carveBasalGranules, carveWrinkles(2.5, 0.15)],
  },
  scutellum: { halfWidth: 24, y: 4, length: 36, material: white },
  pronotum: {
    outline: [[0, -146], [96, -150, 'corner'], [98, -120], [112, -76], [100, -30], [106, 2, 'corner'], [0, 8]],
    height: 88,
    squareness: 2.3,
    elevation: 10,
    rim: 5,
    bumps: [[0, -126, 120, 7, -6], [0, -18, 120, 7, -6]],
    horns: [{ path: [[90, -76, 24, 26], [136, -78, 34, 13], [182, -72, 44, 3]] }],
    fillet: 14,
    material: grey,
    markings: [
      pubescence,
      [maskPatch([[18, -108], [38, -114], [52, -80], [42, -42], [20, -40], [26, -76]], { irregularity: 2 }), yellow],
      [maskThoracicStripe, white],
      [maskMargin(2), charcoal],
    ],
    relief: [carveWrinkles(9, 0.5)],
  },
  head: {
    outline: [[0, -268], [46, -266], [82, -240], [92, -186], [84, -132], [0, -120]],
    height: 72,
    bumps: [[0, -210, 8, 70, -9], [34, -248, 20, 18, 16]],
    material: grey,
    markings: [pubescence, [maskThoracicStripe, white], [maskMargin(3), charcoal]],
    relief: [carveWrinkles(3, 0.2)],
  },
  mandibles: {
    outline: [[4, -252, 'corner'], [56, -248, 'corner'], [48, -292], [4, -322, 'corner'], [14, -288]],
    height: 22,
    material: black,
  },
  eye: { position: [62, -204, 36, 38], color: '#2c1c14' },
  antenna: {
    kind: 'filiform',
    path: [
      [40, -250, 62], [136, -296, 70], [156, -298, 70], [312, -266, 70], [398, -178, 66], [446, -70, 62],
      [470, 42, 58], [480, 152, 54], [484, 260, 50], [490, 364, 46], [502, 464, 42], [528, 590, 38],
    ],
    radius: 16,
    material: { ...createSatinMaterial('#6e6862', '#2c2826'), roughness: 0.4, gloss: 0.6 },
    markings: [[maskGradient('y', -120, -280), charcoal], [maskMargin(16, { feather: 10 }), charcoal]],
    relief: [carveWrinkles(6, 0.5)],
  },
  legs: {
    front: [[50, -20, -26], [240, 26, -14], [306, -84, -32], [322, -180, -56]],
    middle: [[50, 110, -30], [258, 170, -16], [318, 300, -34], [388, 378, -56]],
    hind: [[50, 240, -30], [222, 392, -18], [232, 552, -34], [284, 650, -56]],
    radius: 27,
    tarsus: 'padded',
    material: grey,
    markings: [pubescence, [maskMargin(18, { feather: 14 }), charcoal]],
  },
};
