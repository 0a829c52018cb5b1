import { readFileSync } from 'node:fs';
import path from 'node:path';

import allSpecies from '../../assets/content/species.json';
import { LANGUAGES } from '../../store/i18n/languages';

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
const TEXT_FIELDS = ['name', 'quizPrompt', 'distribution', 'caseTip', 'foodTip', 'tempTip', 'careNotes', 'funFact'];
const ALLOWED_VALUES = {
  category: ['stag', 'rhinoceros', 'jewel', 'longhorn', 'ground', 'other'],
  husbandryLevel: ['pet', 'expert', 'observe'],
  hazardType: [null, 'pinch', 'scratch', 'spray', 'toxic'],
  foodType: ['sap', 'fruit', 'leaf', 'bark', 'flower', 'aphid', 'insect', 'snail', 'fish', 'dung', 'seed', 'water'],
};
const REGIONS = [
  'north-america',
  'central-america',
  'south-america',
  'europe',
  'africa',
  'west-asia',
  'south-asia',
  'southeast-asia',
  'east-asia',
  'oceania',
];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// These forms can express the number in the noun itself, as the Arabic dual does.
const IMPLICIT_COUNT_SUFFIX = /_(zero|one|two)$/;

function readAsset(directory, language) {
  return JSON.parse(readFileSync(path.join(__dirname, '../../assets', directory, `${language}.json`), 'utf8'));
}

function readContent(language) {
  return readAsset('content', language);
}

function flattenEntries(object, keyPrefix = '') {
  return Object.entries(object).flatMap(([key, value]) =>
    typeof value === 'object' ? flattenEntries(value, `${keyPrefix}${key}.`) : [[`${keyPrefix}${key}`, value]],
  );
}

function readLocale(language) {
  return Object.fromEntries(flattenEntries(readAsset('locales', language)));
}

function findSpeciesIds(predicate) {
  return allSpecies.filter(predicate).map(({ id }) => id);
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function isBlank(text) {
  return typeof text !== 'string' || text.trim() === '';
}

function isIntegerRange({ min, max }, lowerBound) {
  return Number.isInteger(min) && Number.isInteger(max) && lowerBound <= min && min <= max;
}

function listNonPluralKeys(locale) {
  return Object.keys(locale).filter((key) => !PLURAL_SUFFIX.test(key));
}

function listPluralKeys(locale) {
  return Object.keys(locale).filter((key) => PLURAL_SUFFIX.test(key));
}

function listRequiredPlaceholders(key, text) {
  const placeholders = text.match(/{{.*?}}/g) ?? [];
  const isCountOptional = IMPLICIT_COUNT_SUFFIX.test(key);
  return placeholders.filter((placeholder) => !(isCountOptional && placeholder === '{{count}}')).sort();
}

describe('species.json', () => {
  test('lists 100 species in order', () => {
    const expectedOrders = Array.from({ length: 100 }, (_, index) => index + 1);

    expect(allSpecies.map(({ order }) => order)).toEqual(expectedOrders);
  });

  test('marks only the first 10 species as free', () => {
    const expectedFlags = [...Array(10).fill(true), ...Array(90).fill(false)];

    expect(allSpecies.map(({ isFree }) => isFree)).toEqual(expectedFlags);
  });

  test('has unique ids', () => {
    expect(findDuplicates(allSpecies.map(({ id }) => id))).toEqual([]);
  });

  test('derives each id from the scientific name', () => {
    expect(findSpeciesIds(({ id, scientificName }) => id !== scientificName.toLowerCase().replace(' ', '-'))).toEqual(
      [],
    );
  });

  test.each(Object.keys(ALLOWED_VALUES))('has an allowed %s for every species', (field) => {
    expect(findSpeciesIds((species) => !ALLOWED_VALUES[field].includes(species[field]))).toEqual([]);
  });

  test('has a positive integer range for sizeMm', () => {
    expect(findSpeciesIds(({ sizeMm }) => !isIntegerRange(sizeMm, 1))).toEqual([]);
  });

  test('has a non-negative integer range for lifespanMonths', () => {
    expect(findSpeciesIds(({ lifespanMonths }) => !isIntegerRange(lifespanMonths, 0))).toEqual([]);
  });

  test('has at least one region for every species', () => {
    expect(findSpeciesIds(({ regions }) => regions.length === 0)).toEqual([]);
  });

  test('uses only known regions', () => {
    expect(findSpeciesIds(({ regions }) => regions.some((region) => !REGIONS.includes(region)))).toEqual([]);
  });

  test('sets husbandryLevel to observe for every toxic or spraying species', () => {
    const chemicalHazards = ['toxic', 'spray'];

    expect(
      findSpeciesIds(
        ({ hazardType, husbandryLevel }) => chemicalHazards.includes(hazardType) && husbandryLevel !== 'observe',
      ),
    ).toEqual([]);
  });
});

describe.each(LANGUAGES)('content/%s.json', (language) => {
  test('has exactly one entry for each species', () => {
    const expectedIds = allSpecies.map(({ id }) => id);

    expect(Object.keys(readContent(language)).sort()).toEqual(expectedIds.sort());
  });

  test.each(TEXT_FIELDS)('has a non-blank %s for every species', (field) => {
    const content = readContent(language);

    expect(findSpeciesIds(({ id }) => isBlank(content[id][field]))).toEqual([]);
  });

  test.each(['name', 'quizPrompt', 'careNotes', 'funFact'])('has a unique %s for every species', (field) => {
    const texts = Object.values(readContent(language)).map((entry) => entry[field].toLowerCase());

    expect(findDuplicates(texts)).toEqual([]);
  });

  test('has no name that contains the scientific name', () => {
    const content = readContent(language);

    expect(
      findSpeciesIds(({ id, scientificName }) => content[id].name.toLowerCase().includes(scientificName.toLowerCase())),
    ).toEqual([]);
  });
});

test.each(TRANSLATED_LANGUAGES)('content/%s.json has no name equal to the English name', (language) => {
  const content = readContent(language);
  const englishContent = readContent('en');

  expect(findSpeciesIds(({ id }) => content[id].name.toLowerCase() === englishContent[id].name.toLowerCase())).toEqual(
    [],
  );
});

test.each(['name', 'quizPrompt', 'funFact'])('content/ja.json has no kanji in %s', (field) => {
  const content = readContent('ja');

  expect(findSpeciesIds(({ id }) => /\p{Script=Han}/u.test(content[id][field]))).toEqual([]);
});

describe.each(LANGUAGES)('locales/%s.json', (language) => {
  test('has no blank string', () => {
    const locale = readLocale(language);

    expect(Object.keys(locale).filter((key) => isBlank(locale[key]))).toEqual([]);
  });

  test('has exactly the plural forms of Intl.PluralRules', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const baseKeys = new Set(listPluralKeys(readLocale('en')).map((key) => key.replace(PLURAL_SUFFIX, '')));
    const expectedKeys = [...baseKeys].flatMap((baseKey) =>
      pluralCategories.map((category) => `${baseKey}_${category}`),
    );

    expect(listPluralKeys(readLocale(language)).sort()).toEqual(expectedKeys.sort());
  });
});

describe.each(TRANSLATED_LANGUAGES)('locales/%s.json compared with English', (language) => {
  test('has the same non-plural keys', () => {
    expect(listNonPluralKeys(readLocale(language)).sort()).toEqual(listNonPluralKeys(readLocale('en')).sort());
  });

  test('has the same placeholders', () => {
    const englishLocale = readLocale('en');

    for (const [key, text] of Object.entries(readLocale(language))) {
      const englishText = englishLocale[key.replace(PLURAL_SUFFIX, '_other')];

      expect({ [key]: listRequiredPlaceholders(key, text) }).toEqual({
        [key]: listRequiredPlaceholders(key, englishText),
      });
    }
  });
});
