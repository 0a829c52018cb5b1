import type { Language } from '../../../store/i18n/languages';
import { createEspeakVoice, respellArabic } from './espeak';
import { festivalVoice } from './festival';
import { mandarinVoice } from './mandarin/mandarinVoice';
import { openJtalkVoice } from './openJtalk';
import { createPicoVoice } from './pico';
import { rhVoice } from './rhVoice';
import type { Voice } from './voice';

export const VOICES: Record<Language, Voice> = {
  ja: openJtalkVoice,
  en: festivalVoice,
  'zh-Hans': mandarinVoice,
  'zh-Hant': mandarinVoice,
  ko: createEspeakVoice('ko'),
  es: createPicoVoice('es-ES'),
  fr: createPicoVoice('fr-FR'),
  de: createPicoVoice('de-DE'),
  pt: rhVoice,
  ar: createEspeakVoice('ar', respellArabic),
};
