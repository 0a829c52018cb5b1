import type { Font } from '../assets/fonts';
import type { AudioOutput, SystemVoice } from './audio/types';
import type { Billing } from './billing/types';
import type { Language } from './i18n/languages';
import type { Random } from './random/random';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the epoch. The user can change it. */
  getWallTime(): number;
  /** Milliseconds since an arbitrary origin. It never jumps. */
  getMonotonicTime(): number;
}

/** iOS is `inactive` under a system sheet or an incoming call. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface DeviceLocale {
  languageCode: string | null;
  languageScriptCode: string | null;
  regionCode: string | null;
}

export type HapticKind = 'tap' | 'success';
export type ExternalLink = 'support' | 'review';

/** All of the app's I/O. Each entry point, and each test, passes its own. */
export interface Services {
  appVersion: string;
  audio: AudioOutput;
  billing: Billing;
  clock: Clock;
  random: Random;
  storage: KeyValueStorage;
  systemVoice: SystemVoice;
  getDeviceLocales(): readonly DeviceLocale[];
  loadFonts(fonts: readonly Font[]): Promise<void>;
  openLink(link: ExternalLink): Promise<void>;
  playHaptic(kind: HapticKind): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Calls `listener` with the current value, then on each change. */
  watchAppStatus(listener: (status: AppStatus) => void): Unsubscribe;
  /** Calls `listener` with the current value, then on each change. */
  watchReducedMotion(listener: (isEnabled: boolean) => void): Unsubscribe;
  onMissingTranslation?(language: Language, key: string): void;
}
