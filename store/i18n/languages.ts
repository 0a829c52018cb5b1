import type { DeviceLocale } from '../services';

export const LANGUAGES = ['ja', 'en', 'zh-Hans', 'zh-Hant', 'ko', 'es', 'fr', 'de', 'pt', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

export const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  ja: '日本語',
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ko: '한국어',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  ar: 'العربية',
};

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

/** The first supported language in `locales`, which is in order of preference. */
export function matchDeviceLanguage(locales: readonly DeviceLocale[]): Language {
  return locales.map(matchLocale).find((language) => language !== undefined) ?? FALLBACK_LANGUAGE;
}

function matchLocale({ languageCode, languageScriptCode, regionCode }: DeviceLocale): Language | undefined {
  if (languageCode !== 'zh') return LANGUAGES.find((language) => language === languageCode);
  const isTraditional = languageScriptCode
    ? languageScriptCode === 'Hant'
    : TRADITIONAL_CHINESE_REGIONS.includes(regionCode ?? '');
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}
