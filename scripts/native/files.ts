import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../../store/i18n/languages';

export interface LocalizedName {
  language: string;
  appName: string;
}

export function readJson<Data>(filePath: string): Data {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Searches `directory` recursively. */
export function findFiles(directory: string, fileName: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => path.basename(filePath) === fileName)
    .map((filePath) => path.join(directory, filePath));
}

export function readLocalizedNames(): LocalizedName[] {
  return LANGUAGES.map((language) => ({
    language,
    appName: readJson<{ appName: string }>(`assets/locales/${language}.json`).appName,
  }));
}
