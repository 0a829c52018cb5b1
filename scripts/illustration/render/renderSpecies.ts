import { assembleParts } from '../anatomy/assemble';
import type { Species } from '../anatomy/types';
import { normalize, scale, UP } from '../math/vector';
import { encodeColor, type Bitmap } from './bitmap';
import {
  createBasis,
  createLightBasis,
  fitCamera,
  measureExtent,
  toModelSpace,
  TOP_VIEW,
  unprojectPixel,
} from './camera';
import { getContourFactor } from './contour';
import { renderGroundShadow } from './groundShadow';
import { createPointCloud, createShadowMaps, measureVisibility } from './occlusion';
import { rasterizeMeshes } from './rasterize';
import { shadeSurface } from './shade';
import { KEY_DIRECTION } from './lighting';

export interface RenderOptions {
  /** Width and height in pixels. There is no antialiasing, so final renders are downsampled. */
  size: number;
  /** Shadow maps for the key light. Ambient occlusion uses twice as many. */
  shadowMapCount: number;
  /** Multiplies the mesh cell sizes and the shadow texel size. */
  cellScale: number;
  hasGroundShadow: boolean;
}

export interface Illustration {
  beetle: Bitmap;
  shadow?: Bitmap;
}

export const DRAFT_QUALITY: RenderOptions = { size: 1024, shadowMapCount: 6, cellScale: 2, hasGroundShadow: false };
export const FINAL_QUALITY: RenderOptions = { size: 2048, shadowMapCount: 24, cellScale: 1, hasGroundShadow: true };

const DEFAULT_FRAME_COVERAGE = 0.94;
const KEY_HALF_ANGLE = 0.42;
const AMBIENT_HALF_ANGLE = 1.7;

export function renderSpecies(
  species: Species,
  { size, shadowMapCount, cellScale, hasGroundShadow }: RenderOptions,
): Illustration {
  const view = species.view ?? TOP_VIEW;
  const parts = assembleParts(species, cellScale);
  const meshes = parts.map(({ mesh }) => mesh);
  const camera = fitCamera(createBasis(view), meshes, size, species.frameCoverage ?? DEFAULT_FRAME_COVERAGE);
  const buffer = rasterizeMeshes(meshes, camera);
  const { meshIndices, depths, normals } = buffer;

  const lightBasis = createLightBasis(view);
  const keyDirection = toModelSpace(lightBasis, KEY_DIRECTION);
  const cloud = createPointCloud(meshes, cellScale);
  const keyMaps = createShadowMaps(cloud, keyDirection, KEY_HALF_ANGLE, shadowMapCount);
  const ambientMaps = createShadowMaps(cloud, camera.back, AMBIENT_HALF_ANGLE, 2 * shadowMapCount);

  const pixels = new Uint8ClampedArray(size * size * 4);
  meshIndices.forEach((meshIndex, pixel) => {
    if (meshIndex < 0) return;
    const position = unprojectPixel(camera, pixel % size, Math.floor(pixel / size), depths[pixel]);
    const normal = normalize([normals[pixel * 3], normals[pixel * 3 + 1], normals[pixel * 3 + 2]]);
    const visibility = {
      key: measureVisibility(keyMaps, position, normal),
      ambient: measureVisibility(ambientMaps, position, normal),
    };
    const color = shadeSurface(parts[meshIndex], position, normal, lightBasis, visibility);
    pixels.set([...encodeColor(scale(color, getContourFactor(buffer, parts, size, pixel))), 255], pixel * 4);
  });

  const [groundZ] = measureExtent(meshes, UP);
  const shadow = hasGroundShadow ? renderGroundShadow(cloud, groundZ, keyDirection, camera) : undefined;
  return { beetle: { size, channelCount: 4, pixels }, shadow };
}
