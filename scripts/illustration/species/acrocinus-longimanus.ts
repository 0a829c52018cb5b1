import type { Species } from '../anatomy/types';
import { sampleSpline } from '../math/spline';
import type { Mask } from '../surface/finish';
import { maskMargin, maskMottling, maskSpots } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const olive = { ...createSatinMaterial('#b4b48c', '#5c6048'), roughness: 0.36, gloss: 0.6 };
const coral = { ...createSatinMaterial('#ec5834', '#a82814'), roughness: 0.5, gloss: 0.35 };
const velvet = { ...createSatinMaterial('#201a1c', '#0a0808'), roughness: 0.5, gloss: 0.3 };
const black = createSatinMaterial('#2c2426', '#0c0a0a');
const pubescence = [maskMottling(2.4, 0.35), createMatteMaterial('#e0dcb8', '#8c8c6c')] as const;

type Stroke = readonly (readonly [x: number, y: number, halfWidth: number])[];

/** Smooth strokes of varying width. `spread` widens each of them. */
function maskStrokes(strokes: readonly Stroke[], spread = 0): Mask {
  const samples = strokes.flatMap((stroke) => sampleSpline(stroke, { spacing: 3 }));
  return maskSpots(
    samples.map(([x, y, halfWidth]) => [x, y, halfWidth]),
    { spread, feather: 1.2, irregularity: 2.2 },
  );
}

// prettier-ignore
const coralStrokes: Stroke[] = [
  [[18, 22, 3], [30, 70, 10], [24, 122, 7], [8, 164, 2]],
  [[66, 14, 4], [84, 56, 15], [74, 108, 8], [98, 150, 10], [138, 160, 6], [160, 196, 2]],
  [[134, 22, 9], [140, 66, 10], [126, 112, 2]],
  [[42, 166, 2], [68, 198, 11], [108, 226, 15], [98, 268, 7], [66, 268, 2]],
  [[156, 250, 3], [138, 300, 9], [96, 332, 13], [48, 322, 7], [14, 278, 2]],
  [[12, 354, 2], [42, 388, 10], [40, 440, 8], [22, 492, 2]],
  [[142, 358, 2], [104, 392, 12], [90, 440, 9], [78, 496, 2]],
];

// prettier-ignore
const blackStrokes: Stroke[] = [
  [[0, 186, 3], [0, 226, 22], [0, 258, 4]],
  [[122, 188, 3], [146, 220, 10], [130, 254, 3]],
  [[56, 354, 3], [72, 368, 9], [70, 400, 3]],
  [[140, 410, 8], [122, 456, 7], [106, 486, 2]],
];

// prettier-ignore
const pronotalStrokes: Stroke[] = [
  [[0, -128, 3], [0, -102, 8], [0, -66, 2]],
  [[60, -132, 3], [54, -88, 10], [34, -48, 7], [14, -14, 2]],
  [[102, -112, 3], [100, -64, 10], [76, -14, 3]],
];

/** Harlequin beetle: enormous hooked forelegs, long thin antennae and a maze of coral, black and olive-grey. */
// prettier-ignore
export const acrocinusLongimanus: Species = {
  speciesId: 'acrocinus-longimanus',
  elytra: {
    outline: [
      [0, -6], [80, -10], [146, -8], [170, 22], [168, 140], [164, 290], [144, 420], [108, 500], [80, 530, 'corner'],
      [46, 518], [8, 526, 'corner'], [0, 514, 'corner'],
    ],
    height: 82,
    squareness: 2.25,
    rim: 4,
    bumps: [[134, 26, 30, 36, 12]],
    horns: [{ path: [[150, 14, 22, 14], [182, -14, 28, 3]] }, { path: [[80, 512, 4, 10], [86, 552, 4, 2.5]] }],
    fillet: 10,
    material: olive,
    markings: [
      pubescence,
      [maskStrokes(blackStrokes), velvet],
      [maskStrokes(coralStrokes, 11), velvet],
      [maskStrokes(coralStrokes), coral],
      [maskMargin(4), velvet],
    ],
    relief: [carveSuture(3), carveWrinkles(2.5, 0.15), carvePunctures(14, 0.4)],
  },
  pronotum: {
    outline: [[0, -140], [90, -142, 'corner'], [108, -112], [126, -68], [112, -26], [108, 2, 'corner'], [0, 6]],
    height: 70,
    squareness: 2.4,
    elevation: 8,
    rim: 4,
    horns: [{ path: [[108, -62, 22, 24], [152, -56, 32, 11], [196, -42, 40, 3]] }],
    fillet: 12,
    material: olive,
    markings: [
      pubescence,
      [maskStrokes(pronotalStrokes, 11), velvet],
      [maskStrokes(pronotalStrokes), coral],
      [maskMargin(3), velvet],
    ],
    relief: [carveWrinkles(2.5, 0.15)],
  },
  head: {
    outline: [[0, -238], [40, -236], [70, -210], [76, -164], [68, -124], [0, -114]],
    height: 58,
    bumps: [[0, -206, 9, 40, -9], [30, -214, 17, 17, 12]],
    material: olive,
    markings: [pubescence, [maskStrokes([[[0, -226, 4], [0, -180, 12], [0, -136, 22]]]), velvet]],
  },
  mandibles: {
    outline: [[2, -224, 'corner'], [40, -220, 'corner'], [31, -252], [1, -268, 'corner'], [6, -248]],
    height: 16,
    material: createGlossyMaterial('#2c2426', '#0c0a0a'),
  },
  eye: { position: [58, -188, 28, 26] },
  antenna: {
    kind: 'filiform',
    path: [
      [30, -214, 48], [82, -288, 60], [96, -300, 60], [214, -348, 66], [326, -318, 70], [410, -230, 70],
      [468, -116, 66], [508, 8, 60], [536, 134, 54], [556, 258, 48], [570, 380, 42], [576, 540, 36],
    ],
    radius: 10,
    material: createSatinMaterial('#6c4430', '#2c1810'),
    markings: [[maskMargin(14, { feather: 8 }), black]],
  },
  legs: {
    front: [[60, -84, -26], [610, -250, -6], [250, -690, -30], [130, -660, -52]],
    middle: [[50, 90, -30], [292, 104, -16], [362, 270, -32], [432, 342, -52]],
    hind: [[50, 210, -30], [268, 350, -18], [284, 520, -32], [346, 600, -52]],
    radius: 22,
    tarsus: 'padded',
    material: black,
    markings: [
      [maskSpots([[244, 100, 25], [234, 328, 25]], { irregularity: 2 }), coral],
      [maskSpots([[332, 186, 28], [282, 434, 28]], { feather: 5, irregularity: 3 }), olive],
    ],
    shapes: {
      front: {
        radius: 25,
        femur: { radii: [28, 27, 21, 19, 24, 18], curve: [16] },
        tibia: {
          radii: [15, 14, 13, 13, 14, 18],
          curve: [24, 54, 84, 88],
          spikes: [0.2, 0.35, 0.5, 0.65, 0.92].map((at) => ({ at, length: 25, side: 'inner' })),
        },
        finish: {
          material: black,
          markings: [
            [maskSpots([[548, -222, 34]], { irregularity: 2 }), coral],
            [maskSpots([[534, -420, 40], [412, -622, 40]], { feather: 8, irregularity: 4 }), olive],
          ],
          relief: [carvePunctures(10, -0.6)],
        },
      },
    },
  },
};
