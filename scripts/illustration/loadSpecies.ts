import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Species } from './anatomy/types';
import { getSpeciesPath } from './output/paths';

/** Imports the single export of `species/<speciesId>.ts`. No other species is loaded, so errors stay local. */
export async function loadSpecies(speciesId: string): Promise<Species> {
  const path = getSpeciesPath(speciesId);
  const exports: Species[] = Object.values(await import(pathToFileURL(resolve(path)).href));
  if (exports.length !== 1 || exports[0].speciesId !== speciesId) {
    throw new Error(`${path} must have exactly one export, a Species with speciesId "${speciesId}"`);
  }
  return exports[0];
}
