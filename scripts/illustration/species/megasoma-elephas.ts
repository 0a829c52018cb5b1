import type { Fur, Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask } from '../surface/finish';
import { maskGradient, maskMargin, maskMidline, maskMottling } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const black = { ...createGlossyMaterial('#2e2826', '#0d0a09'), gloss: 1.3 };
const velvet = createMatteMaterial('#c99846', '#d4a858');
const wornVelvet = createMatteMaterial('#93642a', '#a87a38');
const seam = createMatteMaterial('#33200f');

const coatMottling = [maskMottling(70, 0.6), createMatteMaterial('#c08c44')] as const;
const coat: Fur = { color: '#eabf6a', length: 8, density: 9, lean: 0.65, markings: [coatMottling] };

/** A sphere around the tip of each thoracic horn, where the velvet ends. */
const maskHornTips: Mask = ({ x, y, z }) => smoothstep(175, 105, Math.hypot(Math.abs(x) - 338, y + 164, z - 220));

const maskElytralSeams: Mask = (point) => Math.max(maskMidline(5)(point), maskMargin(-0.5)(point));

/** Elephant beetle: a massive body in golden velvet, a trunk-like forked head horn and two sideways thoracic horns. */
// prettier-ignore
export const megasomaElephas: Species = {
  speciesId: 'megasoma-elephas',
  view: { azimuth: 45, elevation: 16, roll: 5, lightRoll: 22 },
  frameCoverage: 0.97,
  elytra: {
    outline: [[0, -34], [110, -26], [198, 14], [244, 100], [256, 226], [226, 360], [138, 462], [0, 496]],
    height: 246,
    depth: 32,
    squareness: 2.2,
    rim: 5,
    bumps: [[186, 62, 44, 54, 14], [120, 400, 50, 46, 8]],
    material: velvet,
    markings: [[maskMottling(70, 0.6), wornVelvet], [maskElytralSeams, seam]],
    fur: [
      {
        ...coat,
        mask: (point) => 1 - maskElytralSeams(point),
        markings: [coatMottling, [maskGradient('y', 90, 0), wornVelvet], [maskGradient('z', 110, -110), wornVelvet]],
      },
    ],
    relief: [carveSuture(5), carveWrinkles(3, 0.35)],
  },
  scutellum: { halfWidth: 34, y: 8, length: 62, material: seam },
  pronotum: {
    outline: [[0, -222], [80, -230, 'corner'], [160, -190], [204, -102], [190, -6, 'corner'], [100, 22], [0, 32]],
    height: 204,
    depth: 60,
    elevation: [[-230, -2], [30, 16]],
    rim: 5,
    horns: [{ path: [[126, -130, 98, 52], [208, -138, 130, 32], [282, -148, 170, 18], [338, -164, 220, 4]] }],
    fillet: 28,
    material: velvet,
    markings: [[maskMottling(70, 0.6), wornVelvet], [maskHornTips, black]],
    fur: [{ ...coat, mask: (point) => 1 - smoothstep(0, 0.15, maskHornTips(point)) }],
  },
  head: {
    outline: [[0, -336], [48, -328], [76, -288], [84, -230], [62, -180], [0, -168]],
    height: 62,
    depth: 46,
    elevation: -14,
    horns: [
      {
        path: [
          [0, -274, 8, 56], [0, -392, 6, 44], [0, -520, 26, 35], [0, -636, 88, 29], [0, -712, 186, 25],
          [0, -738, 284, 23],
        ],
      },
      // The fork, then the tooth at the base.
      { path: [[0, -736, 274, 22], [36, -740, 326, 18], [78, -728, 384, 4.5]] },
      { path: [[0, -316, 40, 32], [0, -346, 100, 20], [0, -400, 146, 4]] },
    ],
    fillet: 20,
    material: black,
    markings: [[maskGradient('y', -400, -320), wornVelvet]],
    fur: [{ ...coat, color: '#c4924a', length: 6, mask: maskGradient('y', -360, -290) }],
  },
  eye: { position: [72, -280, -2, 24] },
  antenna: {
    kind: 'lamellate',
    path: [[52, -306, -32], [104, -336, -52], [132, -372, -68], [146, -416, -80]],
    radius: 8.5,
    material: createGlossyMaterial('#6a3416', '#30160a'),
  },
  legs: {
    front: [[64, -96, -52], [224, -166, -86], [240, -276, -234], [240, -424, -278]],
    middle: [[76, 56, -84], [276, 30, -88], [306, 10, -244], [396, -70, -280]],
    hind: [[76, 190, -84], [276, 316, -84], [298, 400, -232], [316, 510, -278]],
    farSide: {
      front: [[64, -96, -52], [176, -190, -112], [186, -306, -240], [186, -446, -278]],
      middle: [[60, 50, -84], [170, 36, -120], [176, 30, -248], [200, -60, -280]],
      hind: [[40, 260, -84], [50, 460, -130], [26, 470, -254], [14, 560, -280]],
    },
    radius: 35,
    toothCounts: [3, 3, 3],
    tarsus: 'slender',
    material: black,
    relief: [carvePunctures(9, 0.2)],
  },
  fringeColor: '#4a2c12',
};
