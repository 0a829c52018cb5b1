import { readJson, readOptionalRecord } from './files';
import type { Language } from '../../store/i18n/languages';
import { LANGUAGES_REQUIRING_PRONUNCIATION } from './languages';
import { getLanguagePaths } from './paths';
import { resolveClips, type Clip } from './resolveClips';

export function loadClips(rootDirectory: string, language: Language): Clip[] {
  const paths = getLanguagePaths(rootDirectory, language);
  return resolveClips({
    speciesTexts: readJson(paths.content),
    phrases: readJson<{ speech: Record<string, string> }>(paths.locale).speech,
    pronunciations: readOptionalRecord(paths.pronunciations),
    isPronunciationRequired: LANGUAGES_REQUIRING_PRONUNCIATION.includes(language),
  });
}
