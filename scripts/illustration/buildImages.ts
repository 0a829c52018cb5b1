// Usage: npm run build:images [-- [--jobs N] [<speciesId>...]]
// Renders the changed species among those named, or among all, and rewrites the files that list the rendered species.
import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import pLimit from 'p-limit';
import { writeCatalog } from './output/catalog';
import { listSpeciesIds } from './output/files';
import { findExcessiveOverlaps, readSilhouetteMask } from './output/overlap';
import { getImagePath, RENDERER_DIRECTORY, SPECIES_DIRECTORY } from './output/paths';
import { isRendered, isUpToDate } from './output/records';
import { getSilhouetteGroupId } from './silhouetteGroups';

async function renderIfChanged(speciesId: string): Promise<void> {
  if (await isUpToDate(speciesId)) return;
  const startTime = performance.now();
  try {
    const scriptPath = join(RENDERER_DIRECTORY, 'renderImages.ts');
    await promisify(execFile)(process.execPath, [...process.execArgv, scriptPath, speciesId]);
    console.log(`${speciesId}: ${((performance.now() - startTime) / 1000).toFixed(1)} s`);
  } catch (error) {
    console.error(`${speciesId} failed: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

async function printExcessiveOverlaps(speciesIds: readonly string[]): Promise<void> {
  const silhouettes = await Promise.all(
    speciesIds.map(async (speciesId) => ({
      speciesId,
      groupId: getSilhouetteGroupId(speciesId),
      mask: await readSilhouetteMask(getImagePath('silhouette', speciesId)),
    })),
  );
  for (const { speciesIds: pair, overlap, limit } of findExcessiveOverlaps(silhouettes)) {
    console.log(`${pair.join(' and ')} overlap by ${overlap.toFixed(3)}, above the limit of ${limit}`);
  }
}

const { values: options, positionals: requestedIds } = parseArgs({
  allowPositionals: true,
  options: { jobs: { type: 'string', default: String(Math.ceil(availableParallelism() / 2)) } },
});
if (!/^[1-9]\d*$/.test(options.jobs))
  throw new RangeError(`--jobs must be a positive integer, received "${options.jobs}"`);

const allIds = await listSpeciesIds(SPECIES_DIRECTORY, '.ts');
const unknownIds = requestedIds.filter((speciesId) => !allIds.includes(speciesId));
if (unknownIds.length > 0) throw new Error(`No file in ${SPECIES_DIRECTORY} for speciesId ${unknownIds.join(', ')}`);

const limitJobs = pLimit(Number(options.jobs));
const selectedIds = requestedIds.length > 0 ? requestedIds : allIds;
await Promise.all(selectedIds.map((speciesId) => limitJobs(() => renderIfChanged(speciesId))));

// Listed again because another build may have added species in the meantime.
const renderedIds = (await listSpeciesIds(SPECIES_DIRECTORY, '.ts')).filter(isRendered);
await writeCatalog(renderedIds);
await printExcessiveOverlaps(renderedIds);
console.log(`${renderedIds.length} species are rendered.`);
