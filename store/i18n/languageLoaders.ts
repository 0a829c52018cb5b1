import type englishStrings from '../../assets/locales/en.json';
import type { Language } from './languages';

export type InterfaceStrings = typeof englishStrings;

export type SpeciesTextField =
  'name' | 'quizPrompt' | 'distribution' | 'caseTip' | 'foodTip' | 'tempTip' | 'careNotes' | 'funFact';

export interface LanguagePack {
  strings: InterfaceStrings;
  speciesText: Record<string, Record<SpeciesTextField, string>>;
}

export interface ClipIndex {
  clips: Record<string, number>;
  recordedClipKeys: readonly string[];
}

interface LanguageLoader {
  loadText(): LanguagePack;
  loadClips(): ClipIndex;
}

/** Metro needs literal paths. Each `require` runs on first use, so only the current language is in memory. */
export const LANGUAGE_LOADERS: Record<Language, LanguageLoader> = {
  ja: {
    loadText: () => ({
      strings: require('../../assets/locales/ja.json'),
      speciesText: require('../../assets/content/ja.json'),
    }),
    loadClips: () => require('../../assets/audio/index/ja'),
  },
  en: {
    loadText: () => ({
      strings: require('../../assets/locales/en.json'),
      speciesText: require('../../assets/content/en.json'),
    }),
    loadClips: () => require('../../assets/audio/index/en'),
  },
  'zh-Hans': {
    loadText: () => ({
      strings: require('../../assets/locales/zh-Hans.json'),
      speciesText: require('../../assets/content/zh-Hans.json'),
    }),
    loadClips: () => require('../../assets/audio/index/zh-Hans'),
  },
  'zh-Hant': {
    loadText: () => ({
      strings: require('../../assets/locales/zh-Hant.json'),
      speciesText: require('../../assets/content/zh-Hant.json'),
    }),
    loadClips: () => require('../../assets/audio/index/zh-Hant'),
  },
  ko: {
    loadText: () => ({
      strings: require('../../assets/locales/ko.json'),
      speciesText: require('../../assets/content/ko.json'),
    }),
    loadClips: () => require('../../assets/audio/index/ko'),
  },
  es: {
    loadText: () => ({
      strings: require('../../assets/locales/es.json'),
      speciesText: require('../../assets/content/es.json'),
    }),
    loadClips: () => require('../../assets/audio/index/es'),
  },
  fr: {
    loadText: () => ({
      strings: require('../../assets/locales/fr.json'),
      speciesText: require('../../assets/content/fr.json'),
    }),
    loadClips: () => require('../../assets/audio/index/fr'),
  },
  de: {
    loadText: () => ({
      strings: require('../../assets/locales/de.json'),
      speciesText: require('../../assets/content/de.json'),
    }),
    loadClips: () => require('../../assets/audio/index/de'),
  },
  pt: {
    loadText: () => ({
      strings: require('../../assets/locales/pt.json'),
      speciesText: require('../../assets/content/pt.json'),
    }),
    loadClips: () => require('../../assets/audio/index/pt'),
  },
  ar: {
    loadText: () => ({
      strings: require('../../assets/locales/ar.json'),
      speciesText: require('../../assets/content/ar.json'),
    }),
    loadClips: () => require('../../assets/audio/index/ar'),
  },
};
