import { toRadians } from '../math/scalar';
import { addScaled, dot, scale, subtract, type Vector3 } from '../math/vector';
import { meshRightHalf, type Mesh } from './mesh';
import { getBounds, uniteSolids, type Solid } from './solid';

/** A rotation in degrees (pitch, then yaw, then roll), followed by a translation to `origin`. */
export interface Placement {
  /** Position of the local point (0, 0, 0). */
  origin?: Vector3;
  /** Raises the front (-y) end. At 90 it points straight up and the upper face looks toward the tail. */
  pitch?: number;
  /** Turns the front end outward (+x), around the vertical axis. */
  yaw?: number;
  /** Leans the top outward (+x), around the body's long axis. */
  roll?: number;
}

export interface Transform {
  rotate(direction: Vector3): Vector3;
  toParent(point: Vector3): Vector3;
  toLocal(point: Vector3): Vector3;
}

export function createTransform({ origin = [0, 0, 0], pitch = 0, yaw = 0, roll = 0 }: Placement): Transform {
  const rotateAxis = ([x, y, z]: Vector3): Vector3 => {
    [z, y] = rotatePair(z, y, pitch);
    [x, y] = rotatePair(x, y, yaw);
    [z, x] = rotatePair(z, x, roll);
    return [x, y, z];
  };
  const [axisX, axisY, axisZ] = [rotateAxis([1, 0, 0]), rotateAxis([0, 1, 0]), rotateAxis([0, 0, 1])];
  const rotate = ([x, y, z]: Vector3): Vector3 => addScaled(addScaled(scale(axisX, x), axisY, y), axisZ, z);
  return {
    rotate,
    toParent: (point) => addScaled(origin, rotate(point), 1),
    toLocal(point) {
      const offset = subtract(point, origin);
      return [dot(offset, axisX), dot(offset, axisY), dot(offset, axisZ)];
    },
  };
}

/** Rotates the point (a, b) from the a axis toward the b axis. */
function rotatePair(a: number, b: number, degrees: number): [number, number] {
  const [cosine, sine] = [Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))];
  return [a * cosine - b * sine, a * sine + b * cosine];
}

export function transformSolid(solid: Solid, { toParent, toLocal }: Transform): Solid {
  const { min, max } = solid;
  const corners = [min[0], max[0]].flatMap((x) =>
    [min[1], max[1]].flatMap((y) => [min[2], max[2]].map((z) => toParent([x, y, z]))),
  );
  // The rotated box is larger than the original, and a shell's distance is valid only near its own box.
  const bounded = uniteSolids([solid]);
  return { ...getBounds(corners, 0), getDistance: (x, y, z) => bounded.getDistance(...toLocal([x, y, z])) };
}

export function transformMesh(mesh: Mesh, { toParent, rotate }: Transform): Mesh {
  const [positions, normals] = [mesh.positions.slice(), mesh.normals.slice()];
  for (let x = 0, y = 1, z = 2; z < positions.length; x += 3, y += 3, z += 3) {
    [positions[x], positions[y], positions[z]] = toParent([positions[x], positions[y], positions[z]]);
    [normals[x], normals[y], normals[z]] = rotate([normals[x], normals[y], normals[z]]);
  }
  return { ...mesh, positions, normals };
}

/** Meshes `solid` on both sides of the midline. */
export function meshWholeSolid(solid: Solid, cellSize: number): Mesh {
  const offsetX = 4 * cellSize - solid.min[0];
  const shifted = transformSolid(solid, createTransform({ origin: [offsetX, 0, 0] }));
  return transformMesh(meshRightHalf(shifted, cellSize), createTransform({ origin: [-offsetX, 0, 0] }));
}
