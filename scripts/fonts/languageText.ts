import { existsSync, readFileSync } from 'node:fs';

import { NATIVE_LANGUAGE_NAMES, type Language } from '../../store/i18n/languages';

export const PRINTABLE_ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 0x20 + index));

export const COMMON_SYMBOLS = '×–…°$¢£¥€';

/** A store price can be in any currency. The system font draws the symbols that a typeface lacks. */
export const OPTIONAL_SYMBOLS = '\u00a0\u202f¤฿₡₦₩₪₫₱₴₸₹₺₼₽₾￥￦';

function collectStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(collectStrings) : [];
}

function readTranslations(language: Language): string[] {
  return [`assets/content/${language}.json`, `assets/locales/${language}.json`]
    .filter((file) => existsSync(file))
    .flatMap((file) => collectStrings(JSON.parse(readFileSync(file, 'utf8'))));
}

function formatNumbers(locale: string): string[] {
  const styles = ['decimal', 'percent'] as const;
  return styles.map((style) => new Intl.NumberFormat(locale, { style }).format(-1234567890.5));
}

function formatDates(locale: string): string[] {
  // Days 1 to 7 of each month cover every weekday and month name.
  const dates = Array.from({ length: 12 * 7 }, (_, index) => new Date(2024, Math.floor(index / 7), 1 + (index % 7)));
  return (['narrow', 'short', 'long'] as const)
    .flatMap((width): Intl.DateTimeFormatOptions[] => [
      { weekday: width },
      { month: width },
      { weekday: width, year: 'numeric', month: width, day: 'numeric' },
    ])
    .flatMap((options) => dates.map(new Intl.DateTimeFormat(locale, options).format));
}

/** Returns every string that the app can show in `language`, concatenated. */
export function getLanguageText(language: Language): string {
  // The default digits of Arabic depend on the device's ICU version.
  const locales = language === 'ar' ? ['ar-u-nu-arab', 'ar-u-nu-latn'] : [language];
  return [
    PRINTABLE_ASCII,
    COMMON_SYMBOLS,
    NATIVE_LANGUAGE_NAMES[language],
    ...readTranslations(language),
    ...locales.flatMap(formatNumbers),
    ...locales.flatMap(formatDates),
  ].join('');
}
