import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask } from '../surface/finish';
import { maskGradient, maskMottling } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const chestnut = { ...createSatinMaterial('#a85426', '#54200e'), roughness: 0.18 };
const black = { ...createGlossyMaterial('#28242a', '#0c0a0c'), roughness: 0.14, gloss: 1.2 };
const orange = createGlossyMaterial('#f08c28', '#9c4010');
const redBrown = createGlossyMaterial('#a44c20', '#48180a');

const SEGMENT_LENGTH = 66;

/** One downward-pointing triangle at the top of each abdominal segment. */
const maskFlankTriangles: Mask = ({ y, z }) => {
  const offset = Math.abs((y % SEGMENT_LENGTH) - SEGMENT_LENGTH / 2);
  return (
    smoothstep(-1, 1, (z + 46) * 0.56 - offset) *
    smoothstep(-8, -11, z) *
    Number(y > SEGMENT_LENGTH && y < SEGMENT_LENGTH * 8)
  );
};

/** Ribs spaced by angle around the y axis, so that they continue down the steep sides. */
const maskRibs: Mask = ({ x, y, z }) =>
  smoothstep(0.4, 1, Math.cos(Math.atan2(Math.abs(x), z + 20) * 19)) * smoothstep(10, 70, y) * smoothstep(500, 430, y);

/** Cockchafer (male): orange fan antennae, a black pronotum, ribbed dusty elytra, white flank triangles and a pointed tail. */
// prettier-ignore
export const melolonthaMelolontha: Species = {
  speciesId: 'melolontha-melolontha',
  view: { azimuth: 44, elevation: 47, lightRoll: 34 },
  elytra: {
    outline: [[0, -30], [90, -26], [154, 8], [176, 110], [180, 260], [164, 400], [110, 494], [0, 524]],
    height: 156,
    depth: 14,
    elevation: 6,
    squareness: 2.15,
    rim: 4,
    bumps: [[136, 48, 34, 44, 12]],
    material: chestnut,
    markings: [[maskMottling(50, 0.22), createSatinMaterial('#d8b08c', '#7c5034')]],
    relief: [carveSuture(5), (point) => 2.6 * maskRibs(point), carvePunctures(6, 0.2)],
    fur: [{ color: '#d8b890', length: 7, density: 1.6, mask: (point) => 1 - maskRibs(point) }],
  },
  abdomen: {
    outline: [[0, -20], [120, 0], [184, 110], [204, 260], [190, 400], [136, 506], [56, 560], [0, 572]],
    height: 74,
    depth: 70,
    elevation: -58,
    squareness: 2.7,
    horns: [{ path: [[0, 490, -4, 70], [0, 580, -24, 44], [0, 650, -54, 23], [0, 716, -86, 11]] }],
    fillet: 20,
    material: black,
    markings: [[maskGradient('y', 530, 570), chestnut], [maskFlankTriangles, createMatteMaterial('#fffcf4')]],
  },
  scutellum: { halfWidth: 32, y: -4, length: 62, material: createMatteMaterial('#28242a') },
  pronotum: {
    outline: [[0, -184], [56, -184], [94, -184, 'corner'], [140, -110], [152, -10, 'corner'], [80, 8], [0, 20]],
    height: 126,
    depth: 84,
    elevation: 4,
    rim: 4,
    material: black,
    relief: [carvePunctures(7, 0.2)],
    fur: [{ color: '#b8a888', length: 14, density: 3, mask: maskGradient('z', 40, -10) }],
  },
  head: {
    outline: [[0, -316], [44, -314], [66, -296], [72, -240], [74, -170], [0, -140]],
    height: 62,
    depth: 46,
    elevation: [[-316, -22], [-140, 14]],
    rim: 4,
    material: black,
    markings: [[maskGradient('y', -262, -286), redBrown]],
    relief: [carvePunctures(7, 0.3)],
  },
  eye: { position: [64, -228, 18, 28], color: '#5a3418' },
  antenna: {
    kind: 'flabellate',
    path: [[52, -276, 0], [100, -330, 22], [118, -392, 26]],
    radius: 9,
    club: { length: 176, width: 28, leafCount: 7, fanAngle: 92, finish: { material: orange } },
    material: redBrown,
  },
  legs: {
    front: [[60, -90, -60], [196, -70, -80], [270, -110, -170], [350, -180, -216]],
    middle: [[70, 50, -90], [250, 110, -118], [330, 150, -186], [440, 170, -216]],
    hind: [[70, 220, -100], [260, 320, -124], [330, 430, -190], [400, 520, -216]],
    farSide: {
      front: [[50, -90, -60], [220, -64, -24], [344, -100, -110], [460, -110, -216]],
      middle: [[50, 50, -60], [290, 70, -10], [430, 120, -100], [560, 120, -216]],
      hind: [[50, 190, -60], [300, 290, -10], [420, 420, -100], [560, 510, -216]],
    },
    radius: 25,
    toothCounts: [2, 1, 1],
    tarsus: 'slender',
    material: redBrown,
  },
};
