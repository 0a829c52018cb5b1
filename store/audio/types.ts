import type { InterfaceStrings } from '../i18n/languageLoaders';
import type { Unsubscribe } from '../services';

export type PhraseKey = keyof InterfaceStrings['speech'];

/** `names/` and `prompts/` are followed by a species id. */
export type ClipKey = `names/${string}` | `prompts/${string}` | `phrases/${PhraseKey}`;

/** A channel plays one source at a time. `focus` loops its source. */
export type AudioChannel = 'voice' | 'effect' | 'focus';

export interface AudioOutput {
  /** `onEnd` is called when `source` plays to its end, and not when it is stopped or replaced. */
  play(channel: AudioChannel, source: number, onEnd?: () => void): void;
  stop(channel: AudioChannel): void;
  /** `listener` is called when a phone call or another app takes the audio. */
  addInterruptionListener(listener: () => void): Unsubscribe;
}

export interface Voice {
  identifier: string;
  /** A BCP 47 tag. */
  language: string;
}

export interface SystemVoice {
  listVoices(): Promise<readonly Voice[]>;
  speak(text: string, voice: Voice, events: { onStart(): void; onEnd(): void }): void;
  stop(): void;
}
