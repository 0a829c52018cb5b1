import englishText from '../../assets/content/en.json';
import { ALL_SPECIES } from '../../store/catalog/catalog';
import { formatLifespan } from '../../store/catalog/formatLifespan';
import { createLocale } from '../../store/i18n/createLocale';
import { LANGUAGE_LOADERS } from '../../store/i18n/languageLoaders';
import { LANGUAGES, matchDeviceLanguage } from '../../store/i18n/languages';
import { HERCULES } from '../support/rows';
import { startStore } from '../support/startStore';

function parseLocale(tag) {
  const [, languageCode, languageScriptCode = null, regionCode = null] = tag.match(/^(\w+)(?:-(\w{4}))?(?:-(\w\w))?$/);
  return { languageCode, languageScriptCode, regionCode };
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('the language at launch', () => {
  test.each([
    { tags: ['pt-BR'], expected: 'pt' },
    { tags: ['it-IT', 'fr-CH', 'de-CH'], expected: 'fr' },
    { tags: ['it-IT'], expected: 'en' },
    { tags: [], expected: 'en' },
    { tags: ['zh'], expected: 'zh-Hans' },
    { tags: ['zh-SG'], expected: 'zh-Hans' },
    { tags: ['zh-TW'], expected: 'zh-Hant' },
    { tags: ['zh-HK'], expected: 'zh-Hant' },
    { tags: ['zh-MO'], expected: 'zh-Hant' },
    { tags: ['zh-Hans-HK'], expected: 'zh-Hans' },
    { tags: ['zh-Hant-CN'], expected: 'zh-Hant' },
  ])('is $expected for the device locales $tags', ({ tags, expected }) => {
    expect(matchDeviceLanguage(tags.map(parseLocale))).toBe(expected);
  });

  test('is that of the device when none is saved', async () => {
    const { localization } = await startStore({ getDeviceLocales: () => [parseLocale('ja-JP')] });

    expect(localization.getLocale().language).toBe('ja');
  });

  test('is the saved choice, whatever that of the device', async () => {
    const { localization } = await startStore({
      tables: { settings: { language: 'es' } },
      getDeviceLocales: () => [parseLocale('ja-JP')],
    });

    expect(localization.getLocale().language).toBe('es');
  });
});

describe('a language change', () => {
  test('applies even when its fonts fail to load', async () => {
    const { localization, services } = await startStore();
    services.loadFonts.mockRejectedValue(new Error('loadFonts failed'));

    await localization.setLanguage('ko');

    expect(localization.getLocale().language).toBe('ko');
  });

  test('is not undone by an earlier change whose fonts load later', async () => {
    const { localization, services } = await startStore();
    services.loadFonts.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500)));
    void localization.setLanguage('ja');

    await localization.setLanguage('fr');
    await jest.advanceTimersByTimeAsync(500);

    expect(localization.getLocale().language).toBe('fr');
  });
});

describe('the fallback to English', () => {
  const { strings, speciesText } = LANGUAGE_LOADERS.de.loadText();

  function createIncompleteLocale(onMissingTranslation) {
    jest.spyOn(LANGUAGE_LOADERS.de, 'loadText').mockReturnValue({
      strings: { ...strings, detail: { feed: strings.detail.feed, sound: '' } },
      speciesText: { [HERCULES]: { name: speciesText[HERCULES].name } },
    });
    return createLocale('de', onMissingTranslation);
  }

  test('replaces a missing or empty string and keeps its neighbours', () => {
    const { t } = createIncompleteLocale();

    expect([t('detail.name'), t('detail.sound'), t('detail.feed')]).toEqual(['Name', 'Sound', strings.detail.feed]);
  });

  test('interpolates and pluralises', () => {
    const { t } = createIncompleteLocale();

    expect(t('detail.lifespanAbout', { count: 2 })).toBe('About 2 months');
  });

  test('replaces a missing species field and keeps its neighbours', () => {
    const { getSpeciesText } = createIncompleteLocale();

    expect(getSpeciesText(HERCULES, 'funFact')).toBe(englishText[HERCULES].funFact);
    expect(getSpeciesText(HERCULES, 'name')).toBe(speciesText[HERCULES].name);
  });

  test('is reported with the language and the key', () => {
    const onMissingTranslation = jest.fn();
    const { t, getSpeciesText } = createIncompleteLocale(onMissingTranslation);

    t('detail.name');
    getSpeciesText(HERCULES, 'funFact');

    expect(onMissingTranslation.mock.calls).toEqual([
      ['de', 'detail.name'],
      ['de', `${HERCULES}.funFact`],
    ]);
  });
});

describe('formatLifespan', () => {
  test.each([
    { min: 0, max: 0, expected: 'Less than a month' },
    { min: 0, max: 1, expected: 'Up to 1 month' },
    { min: 2, max: 2, expected: 'About 2 months' },
    { min: 3, max: 12, expected: '3–12 months' },
  ])('shows $min to $max months as "$expected"', ({ min, max, expected }) => {
    expect(formatLifespan({ min, max }, createLocale('en').t)).toBe(expected);
  });

  test('uses the Arabic dual without Intl.PluralRules', () => {
    const { strings } = LANGUAGE_LOADERS.ar.loadText();

    expect(formatLifespan({ min: 0, max: 2 }, createLocale('ar').t)).toBe(strings.detail.lifespanUpTo_two);
  });

  test.each(LANGUAGES)('has the plural form for every species in %s', (language) => {
    const onMissingTranslation = jest.fn();
    const { t } = createLocale(language, onMissingTranslation);

    ALL_SPECIES.forEach(({ lifespanMonths }) => formatLifespan(lifespanMonths, t));

    expect(onMissingTranslation).not.toHaveBeenCalled();
  });
});
