import type { Mesh } from '../geometry/mesh';
import { addScaled, dot, scale, type Vector3 } from '../math/vector';
import { measureExtent, type Camera, type View } from './camera';

interface ImagePoint {
  x: number;
  y: number;
}

/** The two ends of the body along its length, as fractions of the image size. */
export interface BodyAxis {
  head: ImagePoint;
  tail: ImagePoint;
}

/** In degrees. Seen from lower than this, a beetle stands on the ground, so it is measured horizontally. */
const MIN_ROTATABLE_ELEVATION = 40;
const TAIL_DIRECTION: Vector3 = [0, 1, 0];

export function measureBodyAxis(camera: Camera, view: View, bodyMeshes: readonly Mesh[]): BodyAxis {
  const { right, up, size, pixelsPerUnit, offsetX, offsetY } = camera;
  const isRotatable = view.elevation >= MIN_ROTATABLE_ELEVATION;
  const angle = Math.atan2(isRotatable ? dot(TAIL_DIRECTION, up) : 0, dot(TAIL_DIRECTION, right));
  const along = addScaled(scale(right, Math.cos(angle)), up, Math.sin(angle));
  const across = addScaled(scale(right, -Math.sin(angle)), up, Math.cos(angle));
  const [minAcross, maxAcross] = measureExtent(bodyMeshes, across);
  const [head, tail] = measureExtent(bodyMeshes, along).map((distance) => {
    const point = addScaled(scale(along, distance), across, (minAcross + maxAcross) / 2);
    return {
      x: (offsetX + dot(point, right) * pixelsPerUnit) / size,
      y: (offsetY - dot(point, up) * pixelsPerUnit) / size,
    };
  });
  return { head, tail };
}
