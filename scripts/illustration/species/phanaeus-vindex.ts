import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask, Relief } from '../surface/finish';
import { maskGradient, maskMargin } from '../surface/masks';
import { createGlossyMaterial, createMetallicMaterial } from '../surface/material';
import { carvePunctures, carveSuture, carveWrinkles } from '../surface/relief';

const green = createMetallicMaterial('#58e038', '#14c050', '#0a8c80');
const gold = createMetallicMaterial('#ffd428', '#d0cc1c', '#30a844');
const copper = { ...createMetallicMaterial('#ff8a34', '#f44a1c', '#d82c24'), metalness: 0.85, roughness: 0.12 };
const black = { ...createGlossyMaterial('#282c34', '#0b0d10'), gloss: 1.5 };

/** The face of the shield is the plane through this point with this normal. */
const SHIELD_POINT = [0, -130, 132] as const;
const SHIELD_NORMAL = [0, -0.6, 0.8] as const;

/** Opaque down to `depth` below the face of the shield. */
function maskShield(depth: number, feather: number): Mask {
  return ({ y, z }) => {
    const height = (y - SHIELD_POINT[1]) * SHIELD_NORMAL[1] + (z - SHIELD_POINT[2]) * SHIELD_NORMAL[2];
    return smoothstep(-depth - feather, -depth + feather, height);
  };
}

/** Curves the shading of the flat shield, which would otherwise have no highlight. */
const carveShieldCrown: Relief = (point) =>
  maskShield(22, 22)(point) * (54 - (point.x ** 2 + 1.4 * (point.y + 130) ** 2) / 760) * 0.8;

/** Grooves spaced by angle around the y axis, so that they continue down the steep sides. */
const carveRibs: Relief = ({ x, y, z }) =>
  -3.6 * smoothstep(0.35, 1, Math.cos(Math.atan2(Math.abs(x), z + 20) * 30)) * smoothstep(345, 290, y);

/** Rainbow scarab (male): a black horn swept back over a flat, gold-edged copper shield, and ribbed green elytra. */
// prettier-ignore
export const phanaeusVindex: Species = {
  speciesId: 'phanaeus-vindex',
  view: { azimuth: 58, elevation: 17, lightRoll: 28 },
  frameCoverage: 0.9,
  elytra: {
    outline: [[0, -50], [120, -38], [200, 0], [224, 90], [210, 220], [142, 340], [0, 394]],
    height: 184,
    depth: 40,
    squareness: 2.2,
    rim: 5,
    material: green,
    relief: [carveSuture(), carveRibs, carvePunctures(6, 0.2)],
  },
  pronotum: {
    outline: [[0, -270], [70, -272], [140, -262, 'corner'], [204, -190], [228, -96], [204, -10], [110, 34], [0, 48]],
    height: 236,
    depth: 60,
    squareness: 2.7,
    elevation: [[-270, -14], [40, 8]],
    rim: 5,
    cuts: [{ point: SHIELD_POINT, normal: SHIELD_NORMAL, bevel: 14 }],
    // The two rear corners of the shield.
    horns: [{ path: [[104, -84, 128, 44], [122, -30, 178, 32], [140, 26, 226, 7]], section: [1, 1, 0.7] }],
    fillet: 34,
    material: green,
    markings: [[maskShield(64, 30), gold], [maskShield(5, 4), copper]],
    relief: [carveShieldCrown, carveWrinkles(8, 0.6), carvePunctures(8, 0.2)],
  },
  head: {
    outline: [[0, -436], [66, -420], [118, -368], [130, -310, 'corner'], [84, -262], [0, -230]],
    height: 46,
    depth: 26,
    elevation: [[-436, -54], [-230, -6]],
    rim: 5,
    horns: [{ path: [[0, -340, -8, 38], [0, -362, 90, 27], [0, -338, 210, 21], [0, -256, 326, 15], [0, -130, 400, 9], [0, -50, 418, 4]] }],
    fillet: 26,
    material: gold,
    markings: [[maskMargin(12, { feather: 10 }), black], [({ x, z }) => smoothstep(60, 40, Math.abs(x)) * smoothstep(0, 30, z), black]],
    relief: [carvePunctures(8, 0.12)],
  },
  eye: { position: [88, -302, 4, 21] },
  antenna: {
    kind: 'lamellate',
    path: [[70, -340, -46], [130, -336, -66], [168, -346, -80], [210, -372, -90]],
    radius: 9.5,
    material: createGlossyMaterial('#8a4420', '#30140a'),
  },
  legs: {
    front: [[80, -150, -50], [226, -184, -88], [270, -326, -216], [270, -360, -230]],
    middle: [[80, 20, -76], [248, 20, -96], [290, 62, -206], [366, 96, -232]],
    hind: [[80, 130, -76], [226, 226, -90], [256, 330, -200], [280, 424, -232]],
    farSide: {
      front: [[60, -150, -50], [90, -250, -130], [40, -400, -226], [40, -430, -230]],
      middle: [[50, 20, -76], [90, 170, -130], [50, 130, -222], [24, 50, -240]],
      hind: [[50, 160, -76], [90, 340, -110], [40, 320, -218], [24, 380, -244]],
    },
    radius: 34,
    toothCounts: [3, 2, 2],
    tarsus: 'slender',
    shapes: { front: { tarsus: 'none' }, middle: { tarsusRadius: 26 }, hind: { tarsusRadius: 26 } },
    material: black,
    markings: [[maskGradient('z', -130, -60), createMetallicMaterial('#187848', '#0a5048', '#0a2838')]],
    relief: [carvePunctures(9, 0.2)],
  },
};
