import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BodyAxis } from '../render/bodyAxis';
import type { Bounds } from '../render/camera';
import { readJson } from './files';
import { getImagePath, getRecordPath, getSpeciesPath, IMAGE_KINDS, RENDERER_DIRECTORY } from './paths';

/** Describes the committed images of one species. Each has its own file, so parallel renders share no state. */
export interface RenderRecord {
  sourceHash: string;
  /** `'side'` includes three-quarter views. */
  view: 'top' | 'side';
  bodyBounds: Bounds;
  bodyAxis: BodyAxis;
}

// The sources, relative to RENDERER_DIRECTORY, that affect the pixels of every species.
const SOURCE_DIRECTORIES = ['anatomy', 'geometry', 'math', 'render', 'surface'];
const SOURCE_FILES = ['output/compose.ts', 'renderImages.ts'];

/** Hashes the renderer together with the file of `speciesId`. */
export async function hashSources(speciesId: string): Promise<string> {
  const paths = [getSpeciesPath(speciesId), ...SOURCE_FILES.map((file) => join(RENDERER_DIRECTORY, file))];
  for (const directory of SOURCE_DIRECTORIES) {
    const fileNames = (await readdir(join(RENDERER_DIRECTORY, directory))).filter((name) => name.endsWith('.ts'));
    paths.push(...fileNames.sort().map((fileName) => join(RENDERER_DIRECTORY, directory, fileName)));
  }
  const sources = await Promise.all(paths.map((path) => readFile(path)));
  return createHash('sha256').update(Buffer.concat(sources)).digest('hex');
}

export function readRecord(speciesId: string): Promise<RenderRecord> {
  return readJson(getRecordPath(speciesId));
}

export function isRendered(speciesId: string): boolean {
  return [getRecordPath(speciesId), ...IMAGE_KINDS.map((kind) => getImagePath(kind, speciesId))].every(existsSync);
}

export async function isUpToDate(speciesId: string): Promise<boolean> {
  const sourceHash = await hashSources(speciesId);
  return isRendered(speciesId) && (await readRecord(speciesId)).sourceHash === sourceHash;
}
