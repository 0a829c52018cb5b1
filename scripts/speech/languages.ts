import { LANGUAGES, type Language } from '../../store/i18n/languages';

/** The engines of these languages cannot read the display text reliably. */
export const LANGUAGES_REQUIRING_PRONUNCIATION: readonly Language[] = ['ja', 'zh-Hans', 'zh-Hant', 'ar'];

export function parseLanguage(value: string): Language {
  const language = LANGUAGES.find((candidate) => candidate === value);
  if (!language) throw new Error(`Unknown language "${value}". Expected one of: ${LANGUAGES.join(', ')}.`);
  return language;
}
