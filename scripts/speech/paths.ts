import path from 'node:path';

import type { Language } from '../../store/i18n/languages';

export interface LanguagePaths {
  content: string;
  locale: string;
  pronunciations: string;
  manifest: string;
  index: string;
  getClipPath: (key: string) => string;
}

/** Maps the key `names/<id>` to `names/<language>/<id>.mp3`, relative to assets/audio. */
export function getRelativeClipPath(language: Language, key: string): string {
  return `${key.replace('/', `/${language}/`)}.mp3`;
}

export function getLanguagePaths(rootDirectory: string, language: Language): LanguagePaths {
  return {
    content: path.join(rootDirectory, `assets/content/${language}.json`),
    locale: path.join(rootDirectory, `assets/locales/${language}.json`),
    pronunciations: path.join(rootDirectory, `scripts/speech/pronunciations/${language}.json`),
    manifest: path.join(rootDirectory, `scripts/speech/manifests/${language}.json`),
    index: path.join(rootDirectory, `assets/audio/index/${language}.ts`),
    getClipPath: (key) => path.join(rootDirectory, 'assets/audio', getRelativeClipPath(language, key)),
  };
}
