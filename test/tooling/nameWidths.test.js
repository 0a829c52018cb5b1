import { readFileSync } from 'node:fs';

import { openSync } from 'fontkit';

import { estimateWidth, fitFontSize } from '../../components/ui/fitFontSize';
import { getFamily, getFontFile } from '../../scripts/fonts/fontSubsets';
import { TYPEFACES } from '../../scripts/fonts/typefaces';

/** The narrowest box that shows a name: under a Silhouette Quiz choice on a 320 dp phone. */
const NARROWEST_BOX = { width: 100, lineCount: 2 };

function readNames(language) {
  return Object.values(JSON.parse(readFileSync(`assets/content/${language}.json`, 'utf8'))).map(({ name }) => name);
}

function splitWords(name) {
  return name.split(/ |(?<=-)/);
}

test.each(['en', 'es', 'fr', 'de', 'pt', 'ar'])(
  'no word of a %s name is wider than the narrowest label',
  (language) => {
    const font = openSync(getFontFile(getFamily(TYPEFACES[language].child)));
    const names = readNames(language);

    const overflowingNames = names.filter((name) => {
      const scale = fitFontSize(name, 16, NARROWEST_BOX) / font.unitsPerEm;
      return splitWords(name).some((word) => font.layout(word).advanceWidth * scale > NARROWEST_BOX.width);
    });

    expect(overflowingNames).toEqual([]);
  },
);

test.each(['en', 'es', 'fr', 'de', 'pt'])('no long word of a %s name is wider than its estimate', (language) => {
  const font = openSync(getFontFile(getFamily(TYPEFACES[language].title)));
  const longWords = readNames(language)
    .flatMap(splitWords)
    .filter((word) => word.length >= 9);

  const underestimatedWords = longWords.filter(
    (word) => font.layout(word).advanceWidth / font.unitsPerEm > estimateWidth(word),
  );

  expect(underestimatedWords).toEqual([]);
});
