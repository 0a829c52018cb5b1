import { createTransform, transformMesh, type Transform } from '../geometry/transform';
import type { Finish, SurfacePoint } from '../surface/finish';
import type { LegJoints, LegPose, Part } from './types';

/** Rotates `parts` by `pitch` degrees. Their markings and relief are still evaluated in the untilted body's space. */
export function tiltParts(parts: readonly Part[], pitch: number): Part[] {
  if (pitch === 0) return [...parts];
  const transform = createTransform({ pitch });
  // Parts that share a finish must still share one, because a contour line is drawn between different finishes.
  const tiltedFinishes = new Map(parts.map((part) => [part.finish, tiltFinish(part, transform)]));
  return parts.map((part) => ({
    ...part,
    mesh: transformMesh(part.mesh, transform),
    finish: tiltedFinishes.get(part.finish) ?? part.finish,
  }));
}

/** Moves the hips of `pose` with a body that is tilted by `pitch` degrees. */
export function tiltHips({ front, middle, hind }: LegPose, pitch: number): LegPose {
  const { toParent } = createTransform({ pitch });
  const tiltHip = ([hip, ...joints]: LegJoints): LegJoints => [toParent(hip), ...joints];
  return { front: tiltHip(front), middle: tiltHip(middle), hind: tiltHip(hind) };
}

function tiltFinish({ finish, getInset, getHalfWidth }: Part, { toLocal }: Transform): Finish {
  const toBodySpace = (point: SurfacePoint): SurfacePoint => {
    const [x, y, z] = toLocal([point.x, point.y, point.z]);
    return { x, y, z, inset: getInset?.(Math.abs(x), y) ?? 0, halfWidth: getHalfWidth?.(y) ?? 0 };
  };
  return {
    ...finish,
    markings: finish.markings?.map(([mask, material]) => [(point) => mask(toBodySpace(point)), material]),
    relief: finish.relief?.map((getHeight) => (point) => getHeight(toBodySpace(point))),
  };
}
