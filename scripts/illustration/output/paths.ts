import { join } from 'node:path';

// Every path is relative to the repository root.
export const RENDERER_DIRECTORY = 'scripts/illustration';
export const SPECIES_DIRECTORY = join(RENDERER_DIRECTORY, 'species');
export const RECORD_DIRECTORY = join(RENDERER_DIRECTORY, 'records');
export const ROSTER_PATH = 'assets/content/species.json';
export const IMAGE_DIRECTORY = 'assets/images';
export const METADATA_PATH = join(IMAGE_DIRECTORY, 'metadata.json');
export const IMAGE_INDEX_PATH = join(IMAGE_DIRECTORY, 'index.ts');
export const CONTACT_SHEET_PATH = 'docs/images/species.webp';
export const DRAFT_DIRECTORY = '.cache/drafts';
export const DRAFT_SILHOUETTE_DIRECTORY = join(DRAFT_DIRECTORY, 'silhouettes');

export const IMAGE_KINDS = ['large', 'thumbnail', 'silhouette'] as const;
export type ImageKind = (typeof IMAGE_KINDS)[number];

export function getSpeciesPath(speciesId: string): string {
  return join(SPECIES_DIRECTORY, `${speciesId}.ts`);
}

export function getRecordPath(speciesId: string): string {
  return join(RECORD_DIRECTORY, `${speciesId}.json`);
}

export function getImagePath(kind: ImageKind, speciesId: string): string {
  return join(IMAGE_DIRECTORY, kind, `${speciesId}.webp`);
}

export function getDraftPath(speciesId: string): string {
  return join(DRAFT_DIRECTORY, `${speciesId}.png`);
}

export function getDraftSilhouettePath(speciesId: string): string {
  return join(DRAFT_SILHOUETTE_DIRECTORY, `${speciesId}.png`);
}
