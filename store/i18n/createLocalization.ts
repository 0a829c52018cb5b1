import { createStore } from 'zustand';
import { fontsByLanguage, languageNameFonts, scientificNameFont } from '../../assets/fonts';
import type { Services } from '../services';
import type { Settings } from '../settings/createSettings';
import type { ReadonlyStore } from '../storage/createDatabase';
import { createLocale, type Locale } from './createLocale';
import { matchDeviceLanguage, type Language } from './languages';

export interface Localization {
  /** `undefined` until `load` resolves. */
  state: ReadonlyStore<Locale | undefined>;
  getLocale(): Locale;
  load(): Promise<void>;
  setLanguage(language: Language): Promise<void>;
}

export function createLocalization(services: Services, settings: Settings): Localization {
  const state = createStore<Locale | undefined>(() => undefined);
  let requestedLanguage: Language | undefined;

  async function applyLanguage(language: Language): Promise<void> {
    requestedLanguage = language;
    const fonts = [
      ...Object.values(fontsByLanguage[language]),
      ...Object.values(languageNameFonts),
      scientificNameFont,
    ];
    // If a font fails to load, the system font draws the text.
    await services.loadFonts(fonts).catch(() => undefined);
    if (language === requestedLanguage) state.setState(createLocale(language, services.onMissingTranslation), true);
  }

  return {
    state,
    getLocale() {
      const locale = state.getState();
      if (!locale) throw new Error('getLocale was called before Localization.load resolved');
      return locale;
    },
    load: () => applyLanguage(settings.table.getState().language ?? matchDeviceLanguage(services.getDeviceLocales())),
    setLanguage(language) {
      settings.update({ language });
      return applyLanguage(language);
    },
  };
}
