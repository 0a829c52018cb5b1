// Usage: tsx scripts/illustration/renderImages.ts <speciesId>
// Writes the final images and the record of one species. buildImages.ts runs it once per changed species.
import type { Sharp, WebpOptions } from 'sharp';
import { loadSpecies } from './loadSpecies';
import { composeImage, composeSilhouette } from './output/compose';
import { writeFileAtomically, writeJson } from './output/files';
import { getImagePath, getRecordPath, type ImageKind } from './output/paths';
import { hashSources, type RenderRecord } from './output/records';
import { TOP_VIEW } from './render/camera';
import { FINAL_QUALITY, renderSpecies } from './render/renderSpecies';

const LARGE_SIZE = 1024;
const THUMBNAIL_SIZE = 384;
const SILHOUETTE_SIZE = 512;
// A lower alphaQuality shows as bands in the ground shadow.
const WEBP_OPTIONS: WebpOptions = { quality: 82, alphaQuality: 80, effort: 4, smartSubsample: true };
/** In degrees. A top view may be tilted to show horns that spread sideways. */
const MIN_TOP_VIEW_ELEVATION = 70;

async function writeImage(kind: ImageKind, speciesId: string, image: Sharp): Promise<void> {
  await writeFileAtomically(getImagePath(kind, speciesId), await image.webp(WEBP_OPTIONS).toBuffer());
}

function roundValues<Values extends object>(values: Values): Values {
  const entries = Object.entries(values).map(([key, value]) => [key, Number(value.toFixed(3))]);
  return Object.fromEntries(entries) as Values;
}

const speciesId = process.argv[2];
const sourceHash = await hashSources(speciesId);
const species = await loadSpecies(speciesId);
const illustration = renderSpecies(species, FINAL_QUALITY);
await writeImage('large', speciesId, await composeImage(illustration, LARGE_SIZE));
await writeImage('thumbnail', speciesId, await composeImage(illustration, THUMBNAIL_SIZE));
await writeImage('silhouette', speciesId, await composeSilhouette(illustration, SILHOUETTE_SIZE));

// The record is written last, so an interrupted render is repeated.
const view = (species.view ?? TOP_VIEW).elevation >= MIN_TOP_VIEW_ELEVATION ? 'top' : 'side';
const { bodyBounds, bodyAxis } = illustration;
const record: RenderRecord = {
  sourceHash,
  view,
  bodyBounds: roundValues(bodyBounds),
  bodyAxis: { head: roundValues(bodyAxis.head), tail: roundValues(bodyAxis.tail) },
};
await writeJson(getRecordPath(speciesId), record);
