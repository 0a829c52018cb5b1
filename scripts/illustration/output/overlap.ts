import sharp from 'sharp';

/** One byte per pixel: 1 on the beetle and 0 on the background. */
export type SilhouetteMask = Uint8Array;

const MASK_SIZE = 128;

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
