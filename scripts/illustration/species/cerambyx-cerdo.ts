import type { Prop, Species } from '../anatomy/types';
import { sampleNoise } from '../math/noise';
import { lerpVector, type Vector3 } from '../math/vector';
import type { Relief } from '../surface/finish';
import { maskGradient } from '../surface/masks';
import { createGlossyMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const black = { ...createGlossyMaterial('#2a1e20', '#0c0808'), roughness: 0.13, gloss: 1.2 };
const redBrown = { ...createGlossyMaterial('#a4441a', '#4c180a'), roughness: 0.15 };

const carveTransverseFolds: Relief = ({ x, y }) =>
  2.2 * Math.abs(Math.sin(y / 7 + 2.4 * sampleNoise(Math.abs(x) / 22, y / 30, 2))) - 1;

const carveCoarseGrain = carveWrinkles(6, 0.7);
const maskElytralBase = maskGradient('y', 460, 0);
const carveBasalGrain: Relief = (point) => carveCoarseGrain(point) * maskElytralBase(point);

// prettier-ignore
const antennaPath: Vector3[] = [
  [28, -262, 48], [84, -320, 58], [102, -332, 58], [176, -366, 60], [250, -370, 60], [326, -344, 60], [432, -252, 56],
  [508, -106, 52], [544, 70, 48], [532, 270, 44], [468, 480, 40], [320, 716, 36],
];

/** The swollen tips of the third to fifth antennal segments. Props are not mirrored, so both sides are listed. */
const antennaKnobs = [3, 4, 5].flatMap((index) =>
  [-1, 1].map((side): Prop => {
    const [baseX, baseY, baseZ] = lerpVector(antennaPath[index - 1], antennaPath[index], 0.3);
    const [tipX, tipY, tipZ] = lerpVector(antennaPath[index - 1], antennaPath[index], 0.82);
    return {
      path: [
        [side * baseX, baseY, baseZ, 10],
        [side * tipX, tipY, tipZ, 21],
      ],
      material: black,
    };
  }),
);

/** Great capricorn: a tapering body, black to red-brown, a wrinkled thorax and very long knobbly antennae. */
// prettier-ignore
export const cerambyxCerdo: Species = {
  speciesId: 'cerambyx-cerdo',
  elytra: {
    outline: [
      [0, -6], [60, -10], [112, -4], [132, 34], [126, 150], [112, 320], [92, 480], [60, 590], [22, 622],
      [0, 614, 'corner'],
    ],
    height: 92,
    squareness: 2.1,
    rim: 3,
    bumps: [[100, 30, 26, 36, 14]],
    material: black,
    markings: [[maskGradient('y', 200, 570), redBrown]],
    relief: [carveSuture(), carveBasalGrain, carvePunctures(6, 0.12)],
  },
  scutellum: { halfWidth: 20, y: 2, length: 30, material: black },
  pronotum: {
    outline: [[0, -170], [64, -170, 'corner'], [76, -140], [96, -88], [86, -36], [82, 0, 'corner'], [0, 6]],
    height: 82,
    elevation: 8,
    rim: 5,
    horns: [{ path: [[76, -86, 26, 22], [116, -88, 32, 11], [150, -96, 38, 3]] }],
    fillet: 14,
    material: black,
    relief: [carveTransverseFolds],
  },
  head: {
    outline: [[0, -290], [32, -286], [54, -256], [62, -204], [54, -156], [0, -144]],
    height: 56,
    bumps: [[0, -240, 8, 50, -10], [26, -262, 16, 16, 12]],
    material: black,
    relief: [carveWrinkles(7, 0.5)],
  },
  mandibles: {
    outline: [[3, -274, 'corner'], [38, -268, 'corner'], [33, -308], [3, -334, 'corner'], [10, -302]],
    height: 16,
    material: black,
  },
  eye: { position: [46, -230, 26, 24] },
  antenna: {
    kind: 'filiform',
    path: antennaPath,
    radius: 13,
    material: black,
    markings: [[maskGradient('y', -100, 500), createSatinMaterial('#7c4428', '#34180e')]],
  },
  props: antennaKnobs,
  legs: {
    front: [[44, -34, -26], [208, -16, -14], [286, -130, -32], [362, -178, -54]],
    middle: [[44, 90, -30], [240, 124, -16], [324, 256, -34], [408, 318, -54]],
    hind: [[44, 200, -30], [218, 346, -18], [222, 526, -34], [246, 646, -54]],
    radius: 22,
    tarsus: 'padded',
    material: black,
    relief: [carveWrinkles(6, 0.3)],
  },
};
