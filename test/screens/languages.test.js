import { act, screen, within } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { LANGUAGE_LOADERS } from '../../store/i18n/languageLoaders';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '../../store/i18n/languages';
import { getImage, getLabel } from '../support/childScreens';
import { openDeepLink, pressButton, pressSystemBack, renderApp } from '../support/renderApp';
import { HERCULES } from '../support/rows';

test.each(LANGUAGES)('every child screen renders in %s with no missing translation', async (language) => {
  const { strings, speciesText } = LANGUAGE_LOADERS[language].loadText();
  const labelsByUrl = {
    '/': strings.home.silhouetteQuiz,
    '/encyclopedia': speciesText[HERCULES].name,
    [`/beetle/${HERCULES}`]: strings.detail.feed,
    '/flashcards': strings.flashcards.flip,
    '/quiz/silhouette': strings.quiz.silhouette,
    '/results?mode=picture&stars=2': strings.results.playAgain,
    '/quiz/picture': strings.common.listen,
    '/collection': strings.common.home,
  };
  const app = await renderApp({ tables: { settings: { language } }, onMissingTranslation: jest.fn() });

  for (const [url, label] of Object.entries(labelsByUrl)) {
    await openDeepLink(url);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
    expect(screen.queryByText(/\{\{|undefined|NaN/)).toBeNull();
    await pressSystemBack();
  }
  expect(app.onMissingTranslation).not.toHaveBeenCalled();
});

test('the Language sheet lists ten languages in their own scripts, with the current one checked', async () => {
  await renderApp();

  await pressButton('Language: English');

  expect(screen.getAllByRole('radio').map(getLabel)).toEqual(Object.values(NATIVE_LANGUAGE_NAMES));
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('English');
});

test('a language change keeps the route', async () => {
  const app = await renderApp({ initialUrl: `/beetle/${HERCULES}` });

  await act(() => app.store.localization.setLanguage('de'));

  const germanName = LANGUAGE_LOADERS.de.loadText().speciesText[HERCULES].name;
  expect(screen.getByRole('heading', { name: germanName })).toBeOnTheScreen();
});

describe('Beetle Detail in Arabic', () => {
  const { strings } = LANGUAGE_LOADERS.ar.loadText();

  /** The layout direction that `element` inherits. */
  function getDirection(element) {
    return StyleSheet.flatten(element.props.style)?.direction ?? getDirection(element.parent);
  }

  beforeEach(() => renderApp({ initialUrl: `/beetle/${HERCULES}`, tables: { settings: { language: 'ar' } } }));

  test('mirrors the rows and the gauge', () => {
    expect(getDirection(screen.getByText(strings.detail.lifespan))).toBe('rtl');
    expect(getDirection(screen.getByText(strings.detail.sizeLevel))).toBe('rtl');
  });

  test('mirrors the arrows', () => {
    const [arrow] = within(screen.getByLabelText(strings.common.next)).UNSAFE_getAllByType(Path);

    expect(arrow.props.transform).toMatch(/^matrix\(-1 /);
  });

  test('does not mirror the beetle, the ruler or the map', () => {
    for (const source of [`large/${HERCULES}`, 'scenery/ruler', 'scenery/map-world']) {
      expect(getDirection(getImage(`images/${source}.webp`))).toBe('ltr');
    }
  });
});
