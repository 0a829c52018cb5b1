import type { BodyPart, LegShape, Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Relief } from '../surface/finish';
import { maskGradient, maskMargin, maskMottling } from '../surface/masks';
import { createGlossyMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const brownBlack = { ...createGlossyMaterial('#3c2a26', '#120a0a'), roughness: 0.12, gloss: 1.35 };
const chestnut = { ...createGlossyMaterial('#68341e', '#1e0e0a'), gloss: 1.3 };

const carveGranules = carvePunctures(17, -2);

/** Granules that fade toward the smooth centre of the elytra. */
const carveTubercles: Relief = (point) =>
  carveGranules(point) * (1 - 0.85 * smoothstep(150, 40, Math.abs(point.x)) * smoothstep(380, 240, point.y));

const bristles = { color: '#6a4428', length: 8, side: 'around', density: 2 } as const;
const bristlyLeg: LegShape = { tibia: { hair: bristles }, femur: { hair: { ...bristles, length: 0, density: 1 } } };
const mandibleFinish: Pick<BodyPart, 'material' | 'markings'> = {
  material: brownBlack,
  markings: [[maskGradient('y', -350, -480), chestnut]],
};

/** Monster tiger beetle (male): a huge head, crossed unequal sickles, heart-shaped elytra and long bristly legs. */
// prettier-ignore
export const manticoraLatipennis: Species = {
  speciesId: 'manticora-latipennis',
  elytra: {
    outline: [[0, -6], [70, -10], [160, 6], [220, 70], [232, 180], [196, 310], [116, 426], [36, 490], [0, 504, 'corner']],
    height: 92,
    squareness: 2.2,
    rim: 7,
    material: brownBlack,
    markings: [[maskMottling(90, 0.35), chestnut], [maskMargin(12, { feather: 12 }), chestnut]],
    relief: [carveSuture(3), carveTubercles],
  },
  pronotum: {
    outline: [[0, -150], [60, -152], [108, -156, 'corner'], [118, -106], [100, -44], [74, 14], [34, 22], [0, 8, 'corner']],
    height: 70,
    elevation: 24,
    rim: 4,
    bumps: [[50, -54, 38, 50, 16], [0, -118, 130, 12, -8]],
    material: brownBlack,
    relief: [carveSuture(3), carvePunctures(9, 0.15)],
  },
  head: {
    outline: [[0, -380], [50, -372], [108, -350], [140, -292], [138, -226], [96, -150], [0, -126]],
    height: 86,
    elevation: 18,
    squareness: 2.15,
    bumps: [[42, -316, 22, 36, -12]],
    material: brownBlack,
    relief: [carveWrinkles(14, 0.25)],
  },
  mandibles: {
    outline: [
      [54, -340, 'corner'], [116, -322, 'corner'], [152, -400], [136, -482], [66, -550], [-24, -600], [-112, -622, 'corner'], [-24, -572],
      [46, -522], [88, -478, 'corner'], [54, -462, 'corner'], [98, -444, 'corner'], [96, -422, 'corner'], [56, -408, 'corner'], [82, -386],
    ],
    height: 26,
    depth: 16,
    elevation: [[-620, 50], [-480, 34], [-330, 14]],
    ...mandibleFinish,
  },
  leftMandible: {
    outline: [
      [54, -340, 'corner'], [116, -322, 'corner'], [140, -392], [118, -464], [58, -528], [-6, -584], [-56, -640, 'corner'], [-14, -564],
      [36, -506], [72, -458, 'corner'], [44, -442, 'corner'], [88, -420, 'corner'], [52, -398, 'corner'], [74, -380],
    ],
    height: 24,
    depth: 16,
    elevation: [[-640, -10], [-330, 12]],
    ...mandibleFinish,
  },
  eye: { position: [122, -292, 54, 28], color: '#7a4a20' },
  antenna: {
    kind: 'filiform',
    path: [
      [104, -328, 36], [168, -346, 36], [196, -364, 36], [236, -396, 36], [266, -428, 36], [292, -462, 36], [316, -496, 36],
      [342, -526, 36], [372, -550, 36], [404, -566, 36],
    ],
    radius: 8.5,
    material: chestnut,
  },
  legs: {
    front: [[50, -70, -20], [256, -104, 14], [388, -230, -46], [520, -290, -100]],
    middle: [[60, 80, -30], [338, 66, 6], [462, 234, -46], [588, 330, -100]],
    hind: [[60, 200, -30], [320, 356, 4], [372, 566, -46], [506, 680, -100]],
    radius: 25,
    tarsus: 'slender',
    shapes: { front: bristlyLeg, middle: bristlyLeg, hind: bristlyLeg },
    material: brownBlack,
  },
};
