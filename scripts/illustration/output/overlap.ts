import sharp from 'sharp';

/** One byte per pixel: 1 on the beetle and 0 on the background. */
export type SilhouetteMask = Uint8Array;

export interface Silhouette {
  speciesId: string;
  groupId: string;
  mask: SilhouetteMask;
}

export interface ExcessiveOverlap {
  speciesIds: [string, string];
  overlap: number;
  limit: number;
}

const MASK_SIZE = 128;
const MAX_OVERLAP_BETWEEN_GROUPS = 0.8;
const MAX_OVERLAP_WITHIN_GROUP = 0.9;

/** Reads a black silhouette on a transparent or light background. */
export async function readSilhouetteMask(path: string): Promise<SilhouetteMask> {
  const image = sharp(path).flatten({ background: '#ffffff' }).resize(MASK_SIZE, MASK_SIZE).extractChannel('red');
  return Uint8Array.from(await image.raw().toBuffer(), (brightness) => (brightness < 128 ? 1 : 0));
}

/** Intersection over union. */
export function measureOverlap(first: SilhouetteMask, second: SilhouetteMask): number {
  let intersection = 0;
  let union = 0;
  for (let pixel = 0; pixel < first.length; pixel++) {
    intersection += first[pixel] & second[pixel];
    union += first[pixel] | second[pixel];
  }
  return intersection / union;
}

/** The pairs of `silhouettes` that overlap by more than their limit, worst first. */
export function findExcessiveOverlaps(silhouettes: readonly Silhouette[]): ExcessiveOverlap[] {
  return silhouettes
    .flatMap((first, index) =>
      silhouettes.slice(index + 1).map((second): ExcessiveOverlap => ({
        speciesIds: [first.speciesId, second.speciesId],
        overlap: measureOverlap(first.mask, second.mask),
        limit: first.groupId === second.groupId ? MAX_OVERLAP_WITHIN_GROUP : MAX_OVERLAP_BETWEEN_GROUPS,
      })),
    )
    .filter(({ overlap, limit }) => overlap > limit)
    .sort((a, b) => b.overlap - a.overlap);
}
