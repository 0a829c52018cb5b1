import { readJson, readOptionalRecord } from './files';
import { LANGUAGES_REQUIRING_PRONUNCIATION, type Language } from './languages';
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
