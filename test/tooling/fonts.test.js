import { readdirSync, statSync } from 'node:fs';

import { openSync } from 'fontkit';

import { textVariants } from '../../components/theme';
import { FONT_DIRECTORY, getFamily, getFontFile, getLanguageNameFamily } from '../../scripts/fonts/fontSubsets';
import { getLanguageText, PRINTABLE_ASCII } from '../../scripts/fonts/languageText';
import { NATIVE_LANGUAGE_NAMES, LANGUAGES } from '../../store/i18n/languages';
import { SCIENTIFIC_NAME_TYPEFACE, TYPEFACES } from '../../scripts/fonts/typefaces';

const MAX_TOTAL_BYTES = 4_000_000;
const INVISIBLE_CHARACTER = /[\p{White_Space}\p{Format}]/u;

const families = readdirSync(FONT_DIRECTORY)
  .filter((file) => file.endsWith('.ttf'))
  .map((file) => file.replace('.ttf', ''));

function openFont(family) {
  return openSync(getFontFile(family));
}

function findMissingCharacters(family, text) {
  const font = openFont(family);
  return [...new Set(text)].filter(
    (character) => !INVISIBLE_CHARACTER.test(character) && !font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
}

describe.each(LANGUAGES)('%s', (language) => {
  const text = getLanguageText(language);

  test.each(Object.entries(TYPEFACES[language]))('the %s font has a glyph for every character', (_role, typeface) => {
    expect(findMissingCharacters(getFamily(typeface), text)).toEqual([]);
  });

  test("the language name font has a glyph for every character of the language's name", () => {
    expect(findMissingCharacters(getLanguageNameFamily(language), NATIVE_LANGUAGE_NAMES[language])).toEqual([]);
  });
});

test('the scientific name font covers ASCII', () => {
  expect(findMissingCharacters(getFamily(SCIENTIFIC_NAME_TYPEFACE), PRINTABLE_ASCII)).toEqual([]);
});

test.each([getFamily(TYPEFACES.ar.child), getFamily(TYPEFACES.ar.parent), getLanguageNameFamily('ar')])(
  '%s shapes an Arabic letter into initial, medial and final forms',
  (family) => {
    const { glyphs } = openFont(family).layout('ععع');

    expect(new Set(glyphs.map(({ id }) => id)).size).toBe(3);
  },
);

test("every font's PostScript name is its file's base name", () => {
  expect(families.map((family) => openFont(family).postscriptName)).toEqual(families);
});

test('every font keeps its copyright notice', () => {
  expect(families.filter((family) => !/copyright|\(c\)|©/i.test(openFont(family).copyright))).toEqual([]);
});

test('every file name is a valid Android resource name', () => {
  expect(families.filter((family) => !/^[a-z][a-z0-9_]*$/.test(family))).toEqual([]);
});

test('the fonts total at most 4 MB', () => {
  const totalBytes = families.reduce((sum, family) => sum + statSync(getFontFile(family)).size, 0);

  expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});

test.each(Object.entries(textVariants))(
  'the %s line height holds the ascent and descent of its Latin font',
  (_name, variant) => {
    const { ascent, descent, lineGap, unitsPerEm } = openFont(getFamily(TYPEFACES.en[variant.font]));

    expect((ascent - descent + lineGap) / unitsPerEm).toBeLessThanOrEqual(variant.lineHeight / variant.size);
  },
);
