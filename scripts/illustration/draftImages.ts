// Usage: npm run -s draft:images -- <speciesId>...
// Writes a coarse render and its silhouette for each species, and prints the closest silhouettes among all drafts.
import sharp, { type Sharp } from 'sharp';
import { loadSpecies } from './loadSpecies';
import { composeImage, composeSilhouette, CREAM, encodeLayer } from './output/compose';
import { listSpeciesIds, writeFileAtomically } from './output/files';
import { measureOverlap, readSilhouetteMask } from './output/overlap';
import { DRAFT_SILHOUETTE_DIRECTORY, getDraftPath, getDraftSilhouettePath } from './output/paths';
import { DRAFT_QUALITY, renderSpecies } from './render/renderSpecies';

const DRAFT_SIZE = 1024;
const SILHOUETTE_SIZE = 256;
const CLOSEST_COUNT = 3;

async function writeOnCream(image: Sharp, path: string): Promise<void> {
  // sharp flattens before it composites, so flattening needs a second pipeline.
  const flattened = sharp(await encodeLayer(image))
    .flatten({ background: CREAM })
    .png({ compressionLevel: 2 });
  await writeFileAtomically(path, await flattened.toBuffer());
}

async function writeDraft(speciesId: string): Promise<void> {
  const illustration = renderSpecies(await loadSpecies(speciesId), DRAFT_QUALITY);
  await writeOnCream(await composeImage(illustration, DRAFT_SIZE), getDraftPath(speciesId));
  await writeOnCream(await composeSilhouette(illustration, SILHOUETTE_SIZE), getDraftSilhouettePath(speciesId));
}

async function printClosestSilhouettes(speciesIds: readonly string[]): Promise<void> {
  const draftIds = await listSpeciesIds(DRAFT_SILHOUETTE_DIRECTORY, '.png');
  const drafts = await Promise.all(
    draftIds.map(async (id) => ({ id, mask: await readSilhouetteMask(getDraftSilhouettePath(id)) })),
  );
  for (const draft of drafts.filter(({ id }) => speciesIds.includes(id))) {
    const closest = drafts
      .filter((other) => other !== draft)
      .map(({ id, mask }) => ({ id, overlap: measureOverlap(draft.mask, mask) }))
      .sort((a, b) => b.overlap - a.overlap)
      .slice(0, CLOSEST_COUNT)
      .map(({ id, overlap }) => `${id} ${overlap.toFixed(2)}`);
    console.log(`${draft.id} is closest to: ${closest.join(', ')}`);
  }
}

const speciesIds = process.argv.slice(2);
if (speciesIds.length === 0) throw new Error('Usage: npm run -s draft:images -- <speciesId>...');

const draftedIds: string[] = [];
for (const speciesId of speciesIds) {
  const startTime = performance.now();
  try {
    await writeDraft(speciesId);
    draftedIds.push(speciesId);
    console.log(`${getDraftPath(speciesId)} (${((performance.now() - startTime) / 1000).toFixed(1)} s)`);
  } catch (error) {
    console.error(`${speciesId} failed:`, error);
    process.exitCode = 1;
  }
}
if (draftedIds.length > 0) await printClosestSilhouettes(draftedIds);
