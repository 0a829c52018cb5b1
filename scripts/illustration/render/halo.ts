import { addScaled, type Vector3 } from '../math/vector';
import { getHypotenuse, raise } from '../math/scalar';
import type { Color } from '../surface/material';
import { createBitmap, DISPLAY_GAMMA, getBorderFade, type Bitmap } from './bitmap';

/** The soft light around glowing surfaces, as opacities of one 8-bit colour. */
export interface Halo {
  color: { r: number; g: number; b: number };
  behind: Bitmap;
  inFront: Bitmap;
}

/** The visible emission of an image, at the resolution of the halo. */
export interface EmissionMap {
  intensities: Float32Array;
  totalEmission: Vector3;
}

const HALO_SIZE = 256;
/** In halo pixels. */
const HALO_RADIUS = 34;
const OPACITY_BEHIND = 0.95;
const OPACITY_IN_FRONT = 0.55;

export function createEmissionMap(): EmissionMap {
  return { intensities: new Float32Array(HALO_SIZE ** 2), totalEmission: [0, 0, 0] };
}

/** `u` and `v` are fractions of the image's width and height. */
export function recordEmission(map: EmissionMap, u: number, v: number, emission: Color): void {
  const pixel = Math.floor(v * HALO_SIZE) * HALO_SIZE + Math.floor(u * HALO_SIZE);
  map.intensities[pixel] = Math.max(map.intensities[pixel], ...emission);
  map.totalEmission = addScaled(map.totalEmission, emission, 1);
}

/** Returns undefined when nothing glows. */
export function renderHalo({ intensities, totalEmission }: EmissionMap): Halo | undefined {
  const brightestChannel = Math.max(...totalEmission);
  if (brightestChannel === 0) return undefined;
  const [r, g, b] = totalEmission.map((value) => Math.round(255 * raise(value / brightestChannel, 1 / DISPLAY_GAMMA)));
  const halo = { color: { r, g, b }, behind: createBitmap(HALO_SIZE, 1), inFront: createBitmap(HALO_SIZE, 1) };
  spreadLight(intensities).forEach((level, pixel) => {
    const fadedLevel = level * getBorderFade(HALO_SIZE, pixel % HALO_SIZE, Math.floor(pixel / HALO_SIZE));
    halo.behind.pixels[pixel] = 255 * OPACITY_BEHIND * fadedLevel;
    halo.inFront.pixels[pixel] = 255 * OPACITY_IN_FRONT * fadedLevel ** 2;
  });
  return halo;
}

/** Takes the maximum over the sources rather than their sum, so a small spot gets as clear a halo as a large organ. */
function spreadLight(intensities: Float32Array): Float32Array {
  const levels = new Float32Array(intensities.length);
  intensities.forEach((intensity, source) => {
    if (intensity === 0) return;
    const sourceColumn = source % HALO_SIZE;
    const sourceRow = Math.floor(source / HALO_SIZE);
    const lastColumn = Math.min(HALO_SIZE - 1, sourceColumn + HALO_RADIUS);
    const lastRow = Math.min(HALO_SIZE - 1, sourceRow + HALO_RADIUS);
    for (let row = Math.max(0, sourceRow - HALO_RADIUS); row <= lastRow; row++) {
      for (let column = Math.max(0, sourceColumn - HALO_RADIUS); column <= lastColumn; column++) {
        const falloff = Math.max(0, 1 - getHypotenuse(column - sourceColumn, row - sourceRow) / HALO_RADIUS);
        const pixel = row * HALO_SIZE + column;
        levels[pixel] = Math.max(levels[pixel], intensity * falloff * falloff);
      }
    }
  });
  return levels;
}
