import { assembleParts } from '../anatomy/assemble';
import type { Species } from '../anatomy/types';
import { UP } from '../math/vector';
import type { Bitmap } from './bitmap';
import { measureBodyAxis, type BodyAxis } from './bodyAxis';
import {
  createBasis,
  createLightBasis,
  fitCamera,
  measureBounds,
  measureExtent,
  toModelSpace,
  TOP_VIEW,
  type Bounds,
} from './camera';
import { renderGroundShadow } from './groundShadow';
import { renderHalo, type Halo } from './halo';
import { getShadowCasters, rasterizeLayers } from './layers';
import { KEY_DIRECTION } from './lighting';
import { createPointCloud, createShadowMaps } from './occlusion';
import { paintLayers } from './paint';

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
  /** The silhouette: it includes transparent parts, and excludes the halo and the shadow. */
  coverage: Bitmap;
  shadow?: Bitmap;
  halo?: Halo;
  /** The body with its horns and mandibles, without legs, antennae, hair or props. */
  bodyBounds: Bounds;
  bodyAxis: BodyAxis;
}

export const DRAFT_QUALITY: RenderOptions = { size: 1024, shadowMapCount: 6, cellScale: 2, hasGroundShadow: false };
export const FINAL_QUALITY: RenderOptions = { size: 2048, shadowMapCount: 16, cellScale: 1.35, hasGroundShadow: true };

const DEFAULT_FRAME_COVERAGE = 0.94;
const KEY_HALF_ANGLE = 0.42;
const AMBIENT_HALF_ANGLE = 1.7;

export function renderSpecies(species: Species, options: RenderOptions): Illustration {
  const { size, shadowMapCount, cellScale, hasGroundShadow } = options;
  const view = species.view ?? TOP_VIEW;
  const parts = assembleParts(species, cellScale);
  const meshes = parts.map(({ mesh }) => mesh);
  const camera = fitCamera(createBasis(view), meshes, size, species.frameCoverage ?? DEFAULT_FRAME_COVERAGE);

  const basis = createLightBasis(view);
  const keyDirection = toModelSpace(basis, KEY_DIRECTION);
  const cloud = createPointCloud(parts.map(getShadowCasters), cellScale);
  const { beetle, coverage, emissionMap } = paintLayers(rasterizeLayers(parts, camera), camera, {
    basis,
    keyMaps: createShadowMaps(cloud, keyDirection, KEY_HALF_ANGLE, shadowMapCount),
    ambientMaps: createShadowMaps(cloud, camera.back, AMBIENT_HALF_ANGLE, 2 * shadowMapCount),
  });

  const [groundZ] = measureExtent(meshes, UP);
  const bodyMeshes = parts.filter(({ isBody }) => isBody).map(({ mesh }) => mesh);
  return {
    beetle,
    coverage,
    shadow: hasGroundShadow ? renderGroundShadow(cloud, groundZ, keyDirection, camera) : undefined,
    halo: renderHalo(emissionMap),
    bodyBounds: measureBounds(camera, bodyMeshes),
    bodyAxis: measureBodyAxis(camera, view, bodyMeshes),
  };
}
