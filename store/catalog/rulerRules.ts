import type { ImageMetadata } from './images';

/** Design units per millimetre on the ruler. */
export const UNITS_PER_MM = 1.65;

export interface RulerPlacement {
  /** Width and height of the image, in design units. */
  imageSize: number;
  /** Clockwise degrees that lay the body along the ruler. */
  rotation: number;
  /** From the ruler's zero to the centre of the image. */
  centerOffset: number;
}

/** Scales and turns an image so that its body runs from the ruler's zero to `lengthMm`. */
export function placeOnRuler({ head, tail }: ImageMetadata['bodyAxis'], lengthMm: number): RulerPlacement {
  // A beetle that faces right is measured from its tail, or it would be turned onto its back.
  const [start, end] = head.x <= tail.x ? [head, tail] : [tail, head];
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const imageSize = (lengthMm * UNITS_PER_MM) / Math.hypot(end.x - start.x, end.y - start.y);
  const centerOffset = ((0.5 - start.x) * Math.cos(angle) + (0.5 - start.y) * Math.sin(angle)) * imageSize;
  return { imageSize, rotation: (-angle * 180) / Math.PI, centerOffset };
}
