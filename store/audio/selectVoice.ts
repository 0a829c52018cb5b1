import type { Language } from '../i18n/languages';
import type { Voice } from './types';

/** The languages in which the system voice sounds better than the synthesised clips. */
const VOICE_TAGS: Partial<Record<Language, readonly string[]>> = {
  ko: ['ko-KR'],
  ar: ['ar-001', 'ar-SA'],
  'zh-Hans': ['zh-CN'],
  'zh-Hant': ['zh-TW'],
};

/** Eloquence voices, and the novelty voices under `speech.synthesis`. */
const UNSUITABLE_VOICE_PATTERN = /^com\.apple\.(eloquence|speech\.synthesis)\./;

export function selectVoice(voices: readonly Voice[], language: Language): Voice | undefined {
  return voices.find(
    ({ identifier, language: tag }) =>
      VOICE_TAGS[language]?.includes(tag) &&
      identifier.startsWith('com.apple.') &&
      !UNSUITABLE_VOICE_PATTERN.test(identifier),
  );
}
