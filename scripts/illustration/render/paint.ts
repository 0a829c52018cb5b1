import { lerp } from '../math/scalar';
import { normalize, scale } from '../math/vector';
import { createBitmap, paintPixel, type Bitmap } from './bitmap';
import { unprojectPixel, type Basis, type Camera } from './camera';
import { getContourStrength } from './contour';
import { createEmissionMap, recordEmission, type EmissionMap } from './halo';
import { getVisibleLayers, type Layer } from './layers';
import { measureVisibility, type ShadowMap } from './occlusion';
import { shadeSurface } from './shade';

export interface LightRig {
  basis: Basis;
  keyMaps: readonly ShadowMap[];
  ambientMaps: readonly ShadowMap[];
}

export interface Canvas {
  beetle: Bitmap;
  /** 255 wherever there is a surface, even a transparent one. */
  coverage: Bitmap;
  emissionMap: EmissionMap;
}

const CONTOUR_BRIGHTNESS = 0.35;

export function paintLayers(layers: readonly Layer[], camera: Camera, lights: LightRig): Canvas {
  const { size } = camera;
  const canvas = { beetle: createBitmap(size, 4), coverage: createBitmap(size, 1), emissionMap: createEmissionMap() };
  for (const { buffer } of layers) {
    for (let pixel = 0; pixel < size * size; pixel++) {
      if (buffer.meshIndices[pixel] >= 0) canvas.coverage.pixels[pixel] = 255;
    }
  }
  for (let pixel = 0; pixel < size * size; pixel++) {
    if (canvas.coverage.pixels[pixel] === 0) continue;
    for (const layer of getVisibleLayers(layers, pixel)) paintSurface(canvas, layer, pixel, camera, lights);
  }
  return canvas;
}

function paintSurface(canvas: Canvas, { parts, buffer }: Layer, pixel: number, camera: Camera, lights: LightRig): void {
  const { meshIndices, depths, normals } = buffer;
  const { size } = camera;
  const column = pixel % size;
  const row = Math.floor(pixel / size);
  const position = unprojectPixel(camera, column, row, depths[pixel]);
  const normal = normalize([normals[pixel * 3], normals[pixel * 3 + 1], normals[pixel * 3 + 2]]);
  const visibility = {
    key: measureVisibility(lights.keyMaps, position, normal),
    ambient: measureVisibility(lights.ambientMaps, position, normal),
  };
  const part = parts[meshIndices[pixel]];
  const { color, opacity, emission } = shadeSurface(part, position, normal, lights.basis, visibility);
  const contour = getContourStrength(buffer, parts, size, pixel);
  paintPixel(canvas.beetle, pixel, scale(color, lerp(1, CONTOUR_BRIGHTNESS, contour)), lerp(opacity, 1, contour));
  if (emission) recordEmission(canvas.emissionMap, column / size, row / size, emission);
}
