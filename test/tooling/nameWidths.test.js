import { readFileSync } from 'node:fs';

import { openSync } from 'fontkit';

import { fitFontSize } from '../../components/ui/fitFontSize';
import { getFamily, getFontFile } from '../../scripts/fonts/fontSubsets';
import { TYPEFACES } from '../../scripts/fonts/typefaces';

/** The narrowest box that shows a name: under a Silhouette Quiz choice on a 320 dp phone. */
const NARROWEST_BOX = { width: 100, lineCount: 2 };

test.each(['en', 'es', 'fr', 'de', 'pt', 'ar'])(
  'no word of a %s name is wider than the narrowest label',
  (language) => {
    const font = openSync(getFontFile(getFamily(TYPEFACES[language].child)));
    const names = Object.values(JSON.parse(readFileSync(`assets/content/${language}.json`, 'utf8'))).map(
      ({ name }) => name,
    );

    const overflowingNames = names.filter((name) => {
      const scale = fitFontSize(name, 16, NARROWEST_BOX) / font.unitsPerEm;
      return name.split(/ |(?<=-)/).some((word) => font.layout(word).advanceWidth * scale > NARROWEST_BOX.width);
    });

    expect(overflowingNames).toEqual([]);
  },
);
