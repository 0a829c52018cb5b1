import type { Hair } from '../geometry/hair';
import { uniteSolids, type Solid } from '../geometry/solid';
import { createTube, type TubePoint } from '../geometry/tube';
import { lerp, toRadians } from '../math/scalar';
import { sampleSpline } from '../math/spline';
import { addScaled, getDirection, getLength, lerpVector, scale, subtract, UP, type Vector3 } from '../math/vector';
import { createSegment } from './segment';
import type { LimbHair, Spike } from './types';

/** A femur, tibia or tarsus. `fraction` runs from 0 at the body end to 1 at the far end. */
export interface Limb {
  axis: Vector3;
  outward: Vector3;
  length: number;
  getPoint(fraction: number): Vector3;
  getRadius(fraction: number): number;
}

const TUBE_POINT_COUNT = 9;
const FAN_RIB_COUNT = 7;

export function createLimb(
  start: Vector3,
  end: Vector3,
  outward: Vector3,
  radii: readonly number[],
  curve: readonly number[] = [],
): Limb {
  const getOffset = createProfile([0, ...curve, 0]);
  return {
    axis: getDirection(start, end),
    outward,
    length: getLength(subtract(end, start)),
    getPoint: (fraction) => addScaled(lerpVector(start, end, fraction), outward, getOffset(fraction)),
    getRadius: createProfile(radii),
  };
}

/** A smooth function on [0, 1] through the evenly spaced `values`. */
function createProfile(values: readonly number[]): (fraction: number) => number {
  if (values.length < 2) throw new RangeError(`A limb profile needs at least 2 values, received ${values.length}`);
  // Knots far apart make the chords nearly equal, so the samples are evenly spaced.
  const samples = sampleSpline(
    values.map((value, index) => [index * 10000, value]),
    { spacing: 251 },
  );
  return (fraction) => samples[Math.round(fraction * (samples.length - 1))][1];
}

export function createLimbTube({ getPoint, getRadius }: Limb, thickness: number): Solid {
  const path = getFractions(0, 1, TUBE_POINT_COUNT).map((at): TubePoint => [...getPoint(at), getRadius(at)]);
  return createTube({ path, section: [1, 1, thickness] });
}

function getFractions(start: number, end: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => lerp(start, end, index / (count - 1)));
}

export function createSpike(limb: Limb, spike: Spike): Solid {
  const { at, length, side = 'outer', radius = length * 0.28, lean = 25, fanAngle } = spike;
  const sideways = { outer: limb.outward, inner: scale(limb.outward, -1), upper: UP }[side];
  const base = addScaled(limb.getPoint(at), sideways, limb.getRadius(at) * 0.6);
  const getTip = (degrees: number): Vector3 => {
    const angle = toRadians(degrees);
    const reach = length + limb.getRadius(at) * 0.4;
    return addScaled(addScaled(base, sideways, reach * Math.cos(angle)), limb.axis, reach * Math.sin(angle));
  };
  if (!fanAngle) return createSegment(base, getTip(lean), [radius, 1.5], { thickness: 0.75 });
  const ribRadius = (length * toRadians(fanAngle)) / FAN_RIB_COUNT / 1.4;
  const ribs = getFractions(lean - fanAngle / 2, lean + fanAngle / 2, FAN_RIB_COUNT).map((degrees) =>
    createSegment(base, getTip(degrees), [ribRadius * 0.7, ribRadius], { thickness: 0.6 }),
  );
  return uniteSolids(ribs, ribRadius);
}

export function createLimbHair(limb: Limb, hair: LimbHair): Hair[] {
  const { length, side = 'inner', range: [start, end] = [0.1, 1], density = side === 'around' ? 1 : 4 } = hair;
  const signs = { outer: [1], inner: [-1], both: [-1, 1], around: [0] }[side];
  return signs.map((sign) => ({
    path: getFractions(start, end, 5).map((at): TubePoint => {
      const radius = limb.getRadius(at);
      return [...addScaled(limb.getPoint(at), limb.outward, sign * radius * 0.7), radius * (sign ? 0.2 : 0.6)];
    }),
    direction: addScaled(scale(limb.outward, sign), limb.axis, 0.55),
    spread: sign ? 0.16 : 1.5,
    // Bristles start inside the limb and leave it at an angle.
    length: sign ? length : length + 2 * limb.getRadius(0.5),
    count: Math.round(limb.length * (end - start) * density),
  }));
}
