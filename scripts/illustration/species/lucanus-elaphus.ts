import type { Species } from '../anatomy/types';
import { maskGradient, maskMargin, maskMidline } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const mahogany = { ...createGlossyMaterial('#8c2c14', '#3a0e0a'), gloss: 1.15 };
const darkMahogany = { ...createGlossyMaterial('#702212', '#280b08'), roughness: 0.12, gloss: 1.15 };
const black = createGlossyMaterial('#2a1e20', '#0d0909');

/** American stag: slim and mahogany, with a crown-like head ridge and long, down-curved mandibles with forked tips. */
// prettier-ignore
export const lucanusElaphus: Species = {
  speciesId: 'lucanus-elaphus',
  view: { azimuth: 180, elevation: 80 },
  elytra: {
    outline: [[0, -26], [70, -20], [120, 0], [140, 56], [142, 176], [124, 296], [74, 382], [0, 414]],
    height: 112,
    depth: 34,
    rim: 4.5,
    bumps: [[104, 40, 26, 36, 9]],
    material: mahogany,
    markings: [[maskMidline(2, { feather: 7 }), black], [maskMargin(3, { feather: 6 }), black]],
    relief: [carveSuture(), carvePunctures(6, 0.04)],
  },
  scutellum: { halfWidth: 22, y: 0, length: 34, material: black },
  pronotum: {
    outline: [[0, -136], [50, -134], [92, -142, 'corner'], [108, -104], [126, -58, 'corner'], [104, -6, 'corner'], [52, 0], [0, 6]],
    height: 90,
    depth: 44,
    rim: 4.5,
    material: darkMahogany,
    markings: [[maskMargin(3, { feather: 6 }), black]],
    relief: [carvePunctures(5, 0.1)],
  },
  head: {
    outline: [
      [0, -318, 'corner'], [24, -280], [70, -274], [122, -290, 'corner'], [132, -248], [168, -214], [168, -160], [124, -136], [66, -124], [0, -118],
    ],
    height: 64,
    depth: 40,
    squareness: 2.3,
    rim: 3,
    elevation: 10,
    // The rim of the crown.
    horns: [{ path: [[0, -240, 70, 10], [56, -246, 66, 10], [110, -236, 58, 11], [148, -214, 54, 12], [168, -180, 66, 12], [170, -148, 90, 10]] }],
    // The rear lobes of the crown.
    plates: [
      {
        outline: [[0, -50], [40, -62], [90, -104], [150, -108], [184, -66], [146, -6], [70, 14], [0, 16]],
        height: 15,
        depth: 15,
        origin: [0, -196, 44],
        pitch: 138,
      },
    ],
    fillet: 22,
    material: mahogany,
    markings: [[maskGradient('z', 88, 138), black]],
    relief: [carvePunctures(5, 0.12)],
  },
  mandibles: {
    outline: [[60, -250, 'corner'], [110, -250, 'corner'], [116, -292], [70, -294]],
    height: 24,
    elevation: 12,
    horns: [
      { path: [[84, -262, 14, 28], [134, -336, 50, 25], [166, -444, 62, 21], [160, -556, 36, 18], [128, -650, -14, 15], [104, -686, -40, 13]] },
      // The two tines of the fork, the basal tooth, then the denticles.
      { path: [[106, -682, -38, 13], [86, -726, -62, 9], [58, -762, -84, 3]] },
      { path: [[114, -672, -30, 12], [78, -680, -42, 9], [40, -678, -54, 3]] },
      { path: [[134, -362, 54, 19], [94, -384, 56, 12], [54, -408, 54, 3]] },
      { path: [[160, -472, 58, 10], [126, -478, 56, 3]] },
      { path: [[160, -524, 46, 10], [126, -526, 42, 3]] },
      { path: [[154, -578, 26, 11], [110, -574, 20, 3]] },
    ],
    fillet: 11,
    material: mahogany,
    markings: [[maskGradient('y', -620, -790), black]],
  },
  eye: { position: [126, -262, 24, 19] },
  antenna: {
    kind: 'lamellate',
    path: [[116, -268, -2], [230, -340, 4], [258, -388, 0], [262, -446, 0]],
    radius: 7,
    material: black,
  },
  legs: {
    front: [[50, -66, -34], [222, -80, -20], [344, -196, -36], [392, -340, -60]],
    middle: [[56, 50, -38], [226, 76, -22], [298, 214, -38], [390, 320, -60]],
    hind: [[56, 150, -38], [190, 264, -24], [216, 424, -38], [268, 552, -60]],
    radius: 20,
    toothCounts: [4, 3, 2],
    tarsus: 'slender',
    material: black,
  },
  fringeColor: '#e0b058',
};
