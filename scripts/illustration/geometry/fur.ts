import { hashIntegers } from '../math/noise';
import { lerp } from '../math/scalar';
import {
  addScaled,
  cross,
  dot,
  getLength,
  getTangents,
  normalize,
  scale,
  subtract,
  type Vector3,
} from '../math/vector';
import type { Mesh } from './mesh';

/** Strands that grow from a surface. */
export interface FurShape {
  /** About 8 for velvet, 14 for a sparse coat and 40 for tufts. */
  length: number;
  /** Strands per 100 square units: 1 is sparse, 15 is velvet. Defaults to 6. Ignored with `tufts`. */
  density?: number;
  /** 0 stands upright and 1 lies flat along `direction`. Defaults to 0.75, or to 0.1 with `tufts`. */
  lean?: number;
  /** Direction of combing. Defaults to the tail. */
  direction?: Vector3;
  /** Random deviation of each strand. Defaults to 0.25. */
  spread?: number;
  /** Gathers the strands into brushes of `radius` that are at least `spacing` apart. */
  tufts?: { spacing: number; radius: number };
}

interface Root {
  position: Vector3;
  normal: Vector3;
}

const STRAND_RADIUS = 0.8;
const TUFT_DENSITY = 70;
const TUFT_SPLAY = 0.3;
/** Candidate centres per square of the tuft spacing. More candidates pack the tufts more evenly. */
const TUFT_CANDIDATE_COUNT = 30;

/** Grows fur on the x >= 0 part of `surface`. `getCoverage` returns the fraction of strands to keep at a position. */
export function meshFur(surface: Mesh, fur: FurShape, getCoverage: (position: Vector3) => number): Mesh {
  const { length, density = 6, tufts, lean = tufts ? 0.1 : 0.75, direction = [0, 1, 0], spread = 0.25 } = fur;
  const candidates = scatterRoots(surface, tufts ? TUFT_CANDIDATE_COUNT / tufts.spacing ** 2 : density / 100).filter(
    ({ position }, index) => position[0] >= 0 && hashIntegers(index, 1, 0) < getCoverage(position),
  );
  const roots = tufts
    ? selectSpacedRoots(candidates, tufts.spacing).flatMap((center) => createTuftRoots(center, tufts.radius))
    : candidates;
  const mesh: Mesh = { positions: [], normals: [], indices: [] };
  roots.forEach(({ position, normal }, index) => {
    const combed = normalize(addScaled(direction, normal, -dot(direction, normal)));
    const upright = addScaled(getJitter(index, 2, spread), normal, 1 - lean);
    const axis = normalize(addScaled(upright, combed, lean));
    // Strands take the normal of the surface, so that the coat shows the form under it.
    const shadingNormal = addScaled(getJitter(index, 3, 0.55), normal, 1);
    appendStrand(mesh, { position, normal: shadingNormal }, axis, length * lerp(0.6, 1, hashIntegers(index, 4, 0)));
  });
  return mesh;
}

function getJitter(index: number, seed: number, amplitude: number): Vector3 {
  const getComponent = (axis: number): number => (2 * hashIntegers(index, seed, axis) - 1) * amplitude;
  return [getComponent(0), getComponent(1), getComponent(2)];
}

/** Random points on `surface`, `density` per square unit on average. */
function scatterRoots({ positions, normals, indices }: Mesh, density: number): Root[] {
  const roots: Root[] = [];
  for (let index = 0; index < indices.length; index += 3) {
    const a = getVector(positions, indices[index]);
    const edgeB = subtract(getVector(positions, indices[index + 1]), a);
    const edgeC = subtract(getVector(positions, indices[index + 2]), a);
    const count = Math.floor((getLength(cross(edgeB, edgeC)) / 2) * density + hashIntegers(index, 5, 0));
    for (let root = 0; root < count; root++) {
      const reach = Math.sqrt(hashIntegers(index, 6, root));
      const weightC = hashIntegers(index, 7, root);
      const position = addScaled(addScaled(a, edgeB, reach * (1 - weightC)), edgeC, reach * weightC);
      roots.push({ position, normal: getVector(normals, indices[index]) });
    }
  }
  return roots;
}

function getVector(values: ArrayLike<number>, vertex: number): Vector3 {
  return [values[3 * vertex], values[3 * vertex + 1], values[3 * vertex + 2]];
}

/** Poisson-disc selection. It also keeps each root `spacing` away from its mirror image. */
function selectSpacedRoots(candidates: readonly Root[], spacing: number): Root[] {
  const shuffled = candidates
    .map((root, index) => ({ root, rank: hashIntegers(index, 8, 0) }))
    .sort((a, b) => a.rank - b.rank);
  const selected: Root[] = [];
  for (const { root } of shuffled) {
    const isClear = selected.every(({ position }) => getLength(subtract(position, root.position)) >= spacing);
    if (isClear && root.position[0] >= spacing / 2) selected.push(root);
  }
  return selected;
}

function createTuftRoots({ position, normal }: Root, radius: number): Root[] {
  const [tangent, bitangent] = getTangents(normal);
  const count = Math.ceil((Math.PI * radius ** 2 * TUFT_DENSITY) / 100);
  return Array.from({ length: count }, (_, index) => {
    const angle = 2 * Math.PI * hashIntegers(index, 9, 0);
    const reach = Math.sqrt(index / count);
    const offset = addScaled(scale(tangent, reach * Math.cos(angle)), bitangent, reach * Math.sin(angle));
    return { position: addScaled(position, offset, radius), normal: normalize(addScaled(normal, offset, TUFT_SPLAY)) };
  });
}

/** Appends one strand as a three-sided pyramid. */
function appendStrand(mesh: Mesh, { position, normal }: Root, axis: Vector3, length: number): void {
  const [tangent, bitangent] = getTangents(axis);
  const tipIndex = mesh.positions.length / 3;
  mesh.positions.push(...addScaled(position, axis, length));
  mesh.normals.push(...normalize(normal));
  for (let side = 0; side < 3; side++) {
    const angle = (2 * Math.PI * side) / 3;
    const radial = addScaled(scale(tangent, Math.cos(angle)), bitangent, Math.sin(angle));
    mesh.positions.push(...addScaled(position, radial, STRAND_RADIUS));
    mesh.normals.push(...normalize(addScaled(normal, radial, 0.3)));
    mesh.indices.push(tipIndex, tipIndex + 1 + side, tipIndex + 1 + ((side + 1) % 3));
  }
}
