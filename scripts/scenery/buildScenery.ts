import path from 'node:path';

import { writeAppImages } from './appImages';
import { createMapSources, getRegionCenters } from './maps';
import {
  createIndexModule,
  findChangedSources,
  removeOrphanedImages,
  SCENERY_DIRECTORY,
  writeHashes,
  writeImage,
} from './sceneryImages';
import { readSvgSources } from './svgSources';
import { writeFormattedFile } from './writeFormattedFile';

const sources = [...readSvgSources(), ...createMapSources()].sort((a, b) => a.key.localeCompare(b.key, 'en'));
const changedSources = findChangedSources(sources);

for (const source of changedSources) await writeImage(source);
removeOrphanedImages(sources);
writeHashes(sources);
await writeFormattedFile(path.join(SCENERY_DIRECTORY, 'index.ts'), createIndexModule(sources));
await writeFormattedFile(path.join(SCENERY_DIRECTORY, 'regionCenters.json'), JSON.stringify(getRegionCenters()));

await writeAppImages();

console.log(`Rasterized ${changedSources.length} of ${sources.length} scenery images.`);
