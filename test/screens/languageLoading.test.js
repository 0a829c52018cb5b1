import { fontsByLanguage } from '../../assets/fonts';
import { LANGUAGES } from '../../store/i18n/languages';

const loadedModules = [];

for (const language of LANGUAGES) {
  for (const path of [`locales/${language}.json`, `content/${language}.json`, `audio/index/${language}`]) {
    jest.doMock(`../../assets/${path}`, () => {
      loadedModules.push(path);
      return jest.requireActual(`../../assets/${path}`);
    });
  }
}

// An import would be hoisted above the mocks, and hide a language that the app imports statically.
const { renderApp } = require('../support/renderApp');

test('Home loads the text of the current language alone, and no clip index', async () => {
  await renderApp({ tables: { settings: { language: 'ko' } } });

  expect(loadedModules).toEqual(['locales/ko.json', 'content/ko.json']);
});

test('Home loads the fonts of the current language and not those of another script', async () => {
  const app = await renderApp({ tables: { settings: { language: 'ko' } } });

  const loadedFonts = app.loadFonts.mock.calls.flat(2);

  expect(loadedFonts).toContain(fontsByLanguage.ko.title);
  expect(loadedFonts).not.toContain(fontsByLanguage.ja.title);
});
