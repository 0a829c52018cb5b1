import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import type { Services } from '../services';
import { LANGUAGE_LOADERS, type InterfaceStrings, type SpeciesTextField } from './languageLoaders';
import { FALLBACK_LANGUAGE, type Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InterfaceStrings };
  }
}

export interface Locale {
  language: Language;
  isRtl: boolean;
  /** For `Intl`. Digits are Latin in every language, as on the ruler and the keypad. */
  intlTag: string;
  t: TFunction;
  getSpeciesText(speciesId: string, field: SpeciesTextField): string;
}

/** A string that `language` lacks comes from English, which is loaded only then. */
export function createLocale(language: Language, onMissingTranslation: Services['onMissingTranslation']): Locale {
  const { strings, speciesText } = LANGUAGE_LOADERS[language].loadText();
  let fallbackLocale: Locale | undefined;

  function getFallbackLocale(missingKey: string): Locale | undefined {
    onMissingTranslation?.(language, missingKey);
    if (language !== FALLBACK_LANGUAGE) fallbackLocale ??= createLocale(FALLBACK_LANGUAGE, onMissingTranslation);
    return fallbackLocale;
  }

  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: strings } },
    initAsync: false,
    fallbackLng: false,
    returnEmptyString: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: (key, _defaultValue, options) =>
      getFallbackLocale(key)?.t(key, { ...options, lng: FALLBACK_LANGUAGE, defaultValue: key }) ?? key,
  });

  return {
    language,
    isRtl: language === 'ar',
    intlTag: `${language}-u-nu-latn`,
    t: i18n.t,
    getSpeciesText: (speciesId, field) =>
      speciesText[speciesId]?.[field] ||
      (getFallbackLocale(`${speciesId}.${field}`)?.getSpeciesText(speciesId, field) ?? ''),
  };
}
