import type { Vector3 } from '../math/vector';
import type { Solid } from './solid';

/**
 * A regular 3D lattice around the x >= 0 half of a solid, sampled on demand.
 * A point's index is the dot product of its integer coordinates and `strides`. A cell has the index of its lowest corner.
 */
export interface Lattice {
  solid: Solid;
  origin: Vector3;
  cellSize: number;
  cellCounts: Vector3;
  strides: Vector3;
  distances: Map<number, number>;
}

const PADDING_CELLS = 4;
/** Distances are estimates, so a cube is discarded only beyond 1.7 times its half-diagonal. */
const CUBE_REACH = 1.5;

export function createLattice(solid: Solid, cellSize: number): Lattice {
  const [minX, minY, minZ] = solid.min.map((value) => value - PADDING_CELLS * cellSize);
  // One cell beyond the midline makes the mesh overlap its mirror image.
  const origin: Vector3 = [Math.max(minX, -cellSize), minY, minZ];
  const [countX, countY, countZ] = solid.max.map(
    (value, axis) => Math.ceil((value - origin[axis]) / cellSize) + PADDING_CELLS,
  );
  if (!Number.isFinite(countX + countY + countZ)) {
    throw new RangeError(`solid must have finite bounds, received min [${solid.min}] and max [${solid.max}]`);
  }
  const strides: Vector3 = [1, countX + 1, (countX + 1) * (countY + 1)];
  return { solid, origin, cellSize, cellCounts: [countX, countY, countZ], strides, distances: new Map() };
}

export function getCoordinate({ strides, cellCounts }: Lattice, index: number, axis: number): number {
  return Math.floor(index / strides[axis]) % (cellCounts[axis] + 1);
}

export function sampleLattice(lattice: Lattice, index: number): number {
  const { solid, origin, cellSize, distances } = lattice;
  let distance = distances.get(index);
  if (distance === undefined) {
    distance = solid.getDistance(
      origin[0] + getCoordinate(lattice, index, 0) * cellSize,
      origin[1] + getCoordinate(lattice, index, 1) * cellSize,
      origin[2] + getCoordinate(lattice, index, 2) * cellSize,
    );
    distances.set(index, distance);
  }
  return distance;
}

/** Octree search for cells near the surface. It returns about one in eight, enough to reach every component. */
export function findSeedCells({ solid, origin, cellSize, cellCounts, strides }: Lattice): number[] {
  const seeds: number[] = [];

  function searchCube(i: number, j: number, k: number, size: number): void {
    if (i + 1 >= cellCounts[0] || j + 1 >= cellCounts[1] || k + 1 >= cellCounts[2]) return;
    const half = size / 2;
    const distance = Math.abs(
      solid.getDistance(
        origin[0] + (i + half) * cellSize,
        origin[1] + (j + half) * cellSize,
        origin[2] + (k + half) * cellSize,
      ),
    );
    if (size === 2) {
      if (distance < cellSize) seeds.push(i + 1 + (j + 1) * strides[1] + (k + 1) * strides[2]);
    } else if (distance < CUBE_REACH * size * cellSize) {
      for (let octant = 0; octant < 8; octant++) {
        searchCube(i + (octant & 1) * half, j + ((octant >> 1) & 1) * half, k + (octant >> 2) * half, half);
      }
    }
  }

  searchCube(0, 0, 0, 2 ** Math.ceil(Math.log2(Math.max(2, ...cellCounts))));
  return seeds;
}
