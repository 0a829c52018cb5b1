import type { Part } from '../anatomy/types';
import type { Finish } from '../surface/finish';
import type { Camera } from './camera';
import { rasterizeMeshes, type GeometryBuffer } from './rasterize';
import { getMaterial, toSurfacePoint } from './shade';

/** The nearest surface of some parts. `buffer.meshIndices` index into `parts`. */
export interface Layer {
  parts: readonly Part[];
  buffer: GeometryBuffer;
}

const MIN_SHADOW_OPACITY = 0.7;

/** Returns one layer for all opaque parts, followed by one for each finish that has a transparent material. */
export function rasterizeLayers(parts: readonly Part[], camera: Camera): Layer[] {
  const transparentFinishes = new Set(parts.map(({ finish }) => finish).filter(hasTransparency));
  const groups = [
    parts.filter(({ finish }) => !transparentFinishes.has(finish)),
    ...[...transparentFinishes].map((finish) => parts.filter((part) => part.finish === finish)),
  ];
  return groups.map((group) => {
    const meshes = group.map(({ mesh }) => mesh);
    return { parts: group, buffer: rasterizeMeshes(meshes, camera) };
  });
}

/** The layers that show at `pixel`, from back to front. `layers[0]` is the opaque one. */
export function getVisibleLayers(layers: readonly Layer[], pixel: number): Layer[] {
  const opaqueDepth = layers[0].buffer.depths[pixel];
  const visibleLayers = layers.filter(
    ({ buffer }) => buffer.meshIndices[pixel] >= 0 && buffer.depths[pixel] >= opaqueDepth,
  );
  return visibleLayers.length < 2
    ? visibleLayers
    : visibleLayers.sort((a, b) => a.buffer.depths[pixel] - b.buffer.depths[pixel]);
}

/** The positions of the vertices of `part` that are opaque enough to cast a shadow. */
export function getShadowCasters(part: Part): number[] {
  const { positions } = part.mesh;
  if (!hasTransparency(part.finish)) return positions;
  const casters: number[] = [];
  for (let index = 0; index < positions.length; index += 3) {
    const point = toSurfacePoint(part, [positions[index], positions[index + 1], positions[index + 2]]);
    if ((getMaterial(part.finish, point).opacity ?? 1) >= MIN_SHADOW_OPACITY) casters.push(point.x, point.y, point.z);
  }
  return casters;
}

function hasTransparency({ material, markings = [] }: Finish): boolean {
  return [material, ...markings.map(([, top]) => top)].some(({ opacity = 1 }) => opacity < 1);
}
