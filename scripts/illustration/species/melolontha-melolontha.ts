import type { Species } from '../anatomy/types';
import { smoothstep } from '../math/scalar';
import type { Mask } from '../surface/finish';
import { maskGradient, maskMottling } from '../surface/masks';
import { createGlossyMaterial, createMatteMaterial, createSatinMaterial } from '../surface/material';
import { carvePunctures, carveSuture } from '../surface/relief';

const chestnut = { ...createSatinMaterial('#b4541e', '#58200c'), roughness: 0.18 };
const black = { ...createGlossyMaterial('#28242a', '#0c0a0c'), roughness: 0.14, gloss: 1.2 };
const orange = createGlossyMaterial('#f08c28', '#9c4010');
const redBrown = createGlossyMaterial('#a44c20', '#48180a');

const SEGMENT_LENGTH = 72;

/** One inward-pointing triangle at the edge of each abdominal segment. */
const maskFlankTriangles: Mask = ({ y, inset }) => {
  const offset = Math.abs((y % SEGMENT_LENGTH) - SEGMENT_LENGTH / 2);
  const isOnFlank = y > SEGMENT_LENGTH && y < SEGMENT_LENGTH * 7;
  return smoothstep(-1, 1, (48 - inset) * 0.7 - offset) * smoothstep(6, 9, inset) * Number(isOnFlank);
};

/** Ribs spaced by angle around the y axis, so that they continue down the steep sides. */
const maskRibs: Mask = ({ x, y, z }) =>
  smoothstep(0.4, 1, Math.cos(Math.atan2(Math.abs(x), z + 20) * 19)) * smoothstep(10, 70, y) * smoothstep(500, 430, y);

/** Cockchafer (male): orange fan antennae, a black pronotum, ribbed dusty elytra, white flank triangles and a pointed tail. */
// prettier-ignore
export const melolonthaMelolontha: Species = {
  speciesId: 'melolontha-melolontha',
  view: { azimuth: 180, elevation: 90, roll: -10 },
  frameCoverage: 0.97,
  elytra: {
    outline: [[0, -30], [90, -26], [154, 8], [176, 110], [180, 260], [164, 400], [110, 494], [0, 524]],
    height: 156,
    depth: 14,
    elevation: 6,
    squareness: 2.15,
    rim: 4,
    bumps: [[136, 48, 34, 44, 12]],
    material: chestnut,
    markings: [[maskMottling(50, 0.14), createSatinMaterial('#d8b08c', '#7c5034')]],
    relief: [carveSuture(5), (point) => 2.6 * maskRibs(point), carvePunctures(6, 0.2)],
    fur: [{ color: '#d8b890', length: 7, density: 0.8, mask: (point) => 1 - maskRibs(point) }],
  },
  abdomen: {
    outline: [[0, -20], [130, 0], [208, 100], [230, 260], [212, 410], [148, 514], [60, 556], [0, 566]],
    height: 36,
    depth: 30,
    elevation: -16,
    squareness: 2.7,
    horns: [{ path: [[0, 480, 4, 56], [0, 560, 0, 42], [0, 616, -12, 23], [0, 668, -26, 11]] }],
    fillet: 20,
    material: black,
    markings: [[maskGradient('y', 530, 570), chestnut], [maskFlankTriangles, createMatteMaterial('#fffcf4')]],
  },
  scutellum: { halfWidth: 32, y: -4, length: 62, material: createMatteMaterial('#28242a') },
  pronotum: {
    outline: [[0, -184], [56, -184], [94, -184, 'corner'], [140, -110], [152, -10, 'corner'], [80, 8], [0, 20]],
    height: 126,
    depth: 50,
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
    path: [[52, -276, -4], [96, -312, -10], [106, -356, -16]],
    radius: 11,
    club: { length: 206, width: 36, leafCount: 7, fanAngle: 84, finish: { material: orange } },
    material: redBrown,
  },
  legs: {
    front: [[60, -90, -36], [214, -84, -24], [304, -150, -46], [392, -216, -66]],
    middle: [[70, 50, -44], [272, 60, -36], [350, 150, -50], [434, 214, -66]],
    hind: [[70, 220, -46], [286, 330, -40], [322, 456, -52], [362, 560, -66]],
    radius: 28,
    toothCounts: [2, 1, 1],
    tarsus: 'slender',
    material: redBrown,
  },
};
