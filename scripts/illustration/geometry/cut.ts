import { addScaled, dot, getLength, normalize, subtract, type Vector3 } from '../math/vector';
import type { Solid } from './solid';

/** Removes everything on one side of a plane, leaving a flat or scooped face. */
export interface Cut {
  /** Any point on the face or, with `scoopRadius`, its deepest point. */
  point: Vector3;
  /** Direction in which the face looks: `[0, -1, 0.4]` is forward and slightly up. */
  normal: Vector3;
  /** Removes a sphere of this radius instead of a half-space. */
  scoopRadius?: number;
  /** Width of the rounded edge. Defaults to 10. */
  bevel?: number;
}

export function cutSolid(solid: Solid, { point, normal, scoopRadius, bevel = 10 }: Cut): Solid {
  const axis = normalize(normal);
  const scoopCenter = addScaled(point, axis, scoopRadius ?? 0);
  const getFaceDistance = (position: Vector3): number =>
    scoopRadius ? scoopRadius - getLength(subtract(position, scoopCenter)) : dot(subtract(position, point), axis);
  return {
    min: solid.min,
    max: solid.max,
    getDistance(x, y, z) {
      const solidDistance = solid.getDistance(x, y, z);
      const faceDistance = getFaceDistance([x, y, z]);
      const overlap = bevel > 0 ? Math.max(0, 1 - Math.abs(solidDistance - faceDistance) / bevel) : 0;
      return Math.max(solidDistance, faceDistance) + (overlap * overlap * bevel) / 4;
    },
  };
}
