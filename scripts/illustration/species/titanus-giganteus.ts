import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMottling, scaleMask } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture, carveWrinkles } from '../surface/relief';

const chestnut = { ...createSatinMaterial('#7a3618', '#38160c'), roughness: 0.2 };
const darkBrown = { ...createSatinMaterial('#3c1e16', '#160a08'), roughness: 0.18 };
const black = { ...createGlossyMaterial('#281c1e', '#0c0808'), roughness: 0.13, gloss: 1.2 };

/** Titan beetle: a broad, flat oblong with ribbed chestnut elytra, three spines per side and short, thick mandibles. */
// prettier-ignore
export const titanusGiganteus: Species = {
  speciesId: 'titanus-giganteus',
  elytra: {
    outline: [
      [0, -14], [90, -16], [166, -6], [200, 44], [214, 180], [214, 350], [194, 510], [140, 630], [62, 684],
      [10, 684, 'corner'], [0, 668, 'corner'],
    ],
    height: 98,
    squareness: 2.25,
    rim: 6,
    bumps: [[150, 40, 40, 50, 14]],
    material: chestnut,
    markings: [
      [maskMottling(50, 0.35), createSatinMaterial('#9c5020', '#542410')],
      [maskGradient('y', 240, -40), darkBrown],
      [scaleMask(maskMargin(12, { feather: 10 }), 0.7), darkBrown],
    ],
    relief: [
      carveSuture(),
      carveStriae({ count: 4, depth: -1.6, width: 0.5 }),
      carveWrinkles(7, 0.3),
      carveWrinkles(26, 0.5),
    ],
  },
  scutellum: { halfWidth: 34, y: 0, length: 52, material: black },
  pronotum: {
    outline: [
      [0, -156], [60, -162], [116, -168, 'corner'], [146, -140], [158, -84], [148, -30], [118, -4], [60, 2], [0, 8],
    ],
    height: 76,
    squareness: 2.25,
    elevation: 12,
    rim: 4,
    bumps: [[52, -92, 38, 42, 12], [0, -70, 20, 50, -4]],
    horns: [
      { path: [[120, -138, 18, 22], [164, -154, 20, 11], [196, -176, 24, 3]], section: [1, 1, 0.7] },
      { path: [[130, -86, 18, 24], [186, -92, 20, 12], [230, -100, 24, 3]], section: [1, 1, 0.7] },
      { path: [[120, -36, 18, 20], [166, -38, 22, 10], [204, -38, 26, 3]], section: [1, 1, 0.7] },
    ],
    fillet: 14,
    material: black,
    markings: [[scaleMask(maskGradient('x', 80, 130), 0.8), createSatinMaterial('#2c1e1c', '#0c0808')]],
    relief: [carvePunctures(9, 0.3), carveWrinkles(14, 0.3)],
  },
  head: {
    outline: [[0, -290], [46, -294], [78, -276], [92, -226], [92, -170], [70, -136], [0, -130]],
    height: 62,
    elevation: 4,
    bumps: [[0, -236, 12, 60, -12], [44, -272, 22, 18, 10]],
    material: black,
    relief: [carvePunctures(8, 0.4)],
  },
  mandibles: {
    outline: [
      [22, -270, 'corner'], [82, -264, 'corner'], [90, -314], [66, -364], [8, -394, 'corner'], [32, -356, 'corner'],
      [16, -338, 'corner'], [34, -322],
    ],
    height: 30,
    elevation: 6,
    material: black,
    relief: [carvePunctures(8, 0.3)],
  },
  eye: { position: [66, -228, 28, 32] },
  antenna: {
    kind: 'filiform',
    path: [
      [66, -272, 30], [128, -306, 38], [144, -314, 38], [216, -356, 40], [264, -370, 40], [310, -372, 38],
      [354, -362, 36], [394, -342, 34], [428, -314, 32], [456, -280, 30], [476, -242, 28], [492, -192, 26],
    ],
    radius: 14.5,
    material: darkBrown,
    markings: [[maskGradient('x', 260, 480), chestnut]],
  },
  legs: {
    front: [[70, -20, -30], [296, 40, -20], [350, -100, -36], [380, -206, -58]],
    middle: [[70, 140, -34], [308, 190, -22], [382, 336, -38], [462, 422, -58]],
    hind: [[70, 270, -34], [284, 432, -24], [304, 612, -38], [362, 722, -58]],
    radius: 31,
    toothCounts: [4, 4, 0],
    tarsus: 'padded',
    material: darkBrown,
    markings: [[scaleMask(maskGradient('z', -36, -52), 0.7), createMatteMaterial('#8a4a20', '#421a0e')]],
    relief: [carvePunctures(8, 0.25)],
  },
  fringeColor: '#c8862e',
};
