import type { Species } from '../anatomy/types';
import type { Mask } from '../surface/finish';
import { maskMargin, maskSpeckles, maskSpots, scaleMask } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveStriae, carveSuture, carveWrinkles } from '../surface/relief';

const charcoal = { ...createSatinMaterial('#33303c', '#100e14'), roughness: 0.18, gloss: 1.4 };
const black = { ...createGlossyMaterial('#2a2830', '#0c0b10'), gloss: 1.45 };
const chalk = createMatteMaterial('#f4f0e6', '#b4aca4');

// prettier-ignore
const CALLUSES = [
  [0, -166, 21], [0, -138, 25], [0, -58, 20], [66, -168, 19], [72, -92, 27], [142, -122, 17], [58, -16, 17],
  [132, -50, 19],
] as const;
const maskCalluses = maskSpots(CALLUSES, { feather: 1.2, irregularity: 5 });
const maskCallusDomes = maskSpots(CALLUSES, { feather: 14, spread: -6 });
const maskGranules = maskSpeckles(13, 3.8, { irregularity: 2 });
const maskBareCuticle: Mask = (point) => Math.max(maskCalluses(point), maskGranules(point));

/** Peach jewel beetle: a black wedge behind a wide, rounded, chalk-white pronotum with raised black spots. */
// prettier-ignore
export const capnodisTenebrionis: Species = {
  speciesId: 'capnodis-tenebrionis',
  frameCoverage: 0.9,
  elytra: {
    outline: [[0, -30], [96, -24], [160, 0], [184, 58], [180, 180], [164, 320], [116, 466], [58, 584], [34, 640], [0, 652]],
    height: 128,
    squareness: 2.05,
    rim: 4,
    bumps: [[146, 52, 26, 42, 10]],
    material: charcoal,
    markings: [[scaleMask(maskSpeckles(34, 4.5, { feather: 2, irregularity: 3 }), 0.45), chalk]],
    relief: [carveSuture(), carveStriae({ count: 8, depth: 1.7, width: 0.45, pitSpacing: 19 }), carveWrinkles(18, 0.5)],
  },
  pronotum: {
    outline: [[0, -208], [54, -210], [100, -220, 'corner'], [170, -184], [204, -116], [186, -48], [158, -16], [158, 10, 'corner'], [84, 14], [0, 26]],
    height: 108,
    squareness: 2.2,
    elevation: 14,
    rim: 4,
    material: chalk,
    markings: [[maskBareCuticle, black], [maskMargin(2, { irregularity: 3 }), black]],
    relief: [(point) => 6 * maskCallusDomes(point) + 0.5 * maskGranules(point)],
  },
  head: {
    outline: [[0, -296], [44, -290], [80, -264], [94, -220], [70, -172], [0, -162]],
    height: 64,
    elevation: 4,
    material: black,
    markings: [[scaleMask(maskSpeckles(10, 3.6, { irregularity: 2 }), 0.8), chalk]],
    relief: [carvePunctures(8, 0.4)],
  },
  eye: { position: [70, -250, 22, 26], color: '#54301a' },
  antenna: {
    kind: 'serrate',
    path: [[40, -282, 4], [82, -324, 8], [130, -346, 8], [182, -348, 8]],
    radius: 8.5,
    material: black,
  },
  legs: {
    front: [[60, -80, -30], [250, -100, -22], [300, -200, -36], [350, -286, -58]],
    middle: [[60, 80, -38], [246, 96, -24], [316, 194, -38], [392, 258, -58]],
    hind: [[60, 200, -38], [226, 300, -26], [246, 430, -38], [286, 536, -58]],
    radius: 26,
    tarsus: 'padded',
    material: black,
    relief: [carvePunctures(7, 0.4)],
  },
};
