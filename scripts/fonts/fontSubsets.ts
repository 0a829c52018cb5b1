import { getLanguageText, OPTIONAL_SYMBOLS, PRINTABLE_ASCII } from './languageText';
import { NATIVE_LANGUAGE_NAMES, LANGUAGES, type Language } from '../../store/i18n/languages';
import { SCIENTIFIC_NAME_TYPEFACE, TYPEFACES, type Typeface } from './typefaces';

export const FONT_DIRECTORY = 'assets/fonts';

export interface FontSubset {
  /** Also the file's base name and the font's PostScript name. */
  family: string;
  typeface: Typeface;
  text: string;
}

/** Returns a valid Android resource name, such as `baloo_2_700bold`. */
export function getFamily({ packageName, style }: Typeface): string {
  return `${packageName}_${style}`.replaceAll('-', '_').toLowerCase();
}

export function getLanguageNameFamily(language: Language): string {
  return `${getFamily(TYPEFACES[language].child)}_language_name`;
}

export function getFontFile(family: string): string {
  return `${FONT_DIRECTORY}/${family}.ttf`;
}

/** Returns one subset per family. Languages that share a typeface share its file. */
export function listFontSubsets(): FontSubset[] {
  const subsets = new Map<string, FontSubset>();
  function addText(family: string, typeface: Typeface, text: string): void {
    subsets.set(family, { family, typeface, text: (subsets.get(family)?.text ?? '') + text });
  }

  for (const language of LANGUAGES) {
    const text = getLanguageText(language) + OPTIONAL_SYMBOLS;
    for (const typeface of Object.values(TYPEFACES[language])) addText(getFamily(typeface), typeface, text);
    addText(getLanguageNameFamily(language), TYPEFACES[language].child, NATIVE_LANGUAGE_NAMES[language]);
  }
  addText(getFamily(SCIENTIFIC_NAME_TYPEFACE), SCIENTIFIC_NAME_TYPEFACE, PRINTABLE_ASCII);
  return [...subsets.values()];
}
