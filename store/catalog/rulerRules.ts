import type { ImageMetadata } from './images';

/** Design units per millimetre on the ruler. */
export const UNITS_PER_MM = 1.65;

export interface RulerPlacement {
  /** Width and height of the image, in design units. */
  imageSize: number;
  /** Clockwise degrees that lay the body along the ruler, head first. */
  rotation: number;
  /** From the ruler's zero to the centre of the image. */
  centerOffset: number;
}

/** Scales and turns an image so that its body runs from the ruler's zero to `lengthMm`. */
export function placeOnRuler({ head, tail }: ImageMetadata['bodyAxis'], lengthMm: number): RulerPlacement {
  const angle = Math.atan2(tail.y - head.y, tail.x - head.x);
  const imageSize = (lengthMm * UNITS_PER_MM) / Math.hypot(tail.x - head.x, tail.y - head.y);
  const centerOffset = ((0.5 - head.x) * Math.cos(angle) + (0.5 - head.y) * Math.sin(angle)) * imageSize;
  return { imageSize, rotation: (-angle * 180) / Math.PI, centerOffset };
}
