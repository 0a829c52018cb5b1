import { createStore } from 'zustand';
import { effects } from '../../assets/audio/index/effects';
import type { Device } from '../device/createDevice';
import type { Localization } from '../i18n/createLocalization';
import type { Services, Unsubscribe } from '../services';
import type { Settings } from '../settings/createSettings';
import type { ReadonlyStore } from '../storage/createDatabase';
import { playUtterance } from './playUtterance';
import { selectVoice } from './selectVoice';
import type { ClipKey, Voice } from './types';

type InterfaceEffect = 'correct' | 'wrong' | 'locked' | 'feed' | 'celebration' | 'flip' | 'favourite';

/** Every sound goes through here, so that mute and backgrounding silence all of them. */
export interface Audio {
  state: ReadonlyStore<{ playingClipKey?: ClipKey }>;
  start(): Unsubscribe;
  /** Speaks `clipKeys` in order, replacing the current speech. `onEnd` is also called when it is replaced or muted. */
  speak(clipKeys: readonly ClipKey[], onEnd?: () => void): void;
  /** Calls `onDone` once the speech has ended and `minDurationMs` has elapsed. Returns a function that cancels the call. */
  speakAndWait(clipKeys: readonly ClipKey[], minDurationMs: number, onDone: () => void): () => void;
  playEffect(key: InterfaceEffect): void;
  playSpeciesEffect(speciesId: string): void;
  /** Keeps the audio focus between clips, and calls `onLoss` on an interruption. Returns a function that releases it. */
  holdFocus(onLoss: () => void): () => void;
  stop(): void;
}

interface Dependencies {
  services: Services;
  settings: Settings;
  device: Device;
  localization: Localization;
}

export function createAudio({ services, settings, device, localization }: Dependencies): Audio {
  const state = createStore<{ playingClipKey?: ClipKey }>(() => ({}));
  let voices: readonly Voice[] = [];
  let currentSpeech: { stopUtterance(): void; onEnd?(): void } | undefined;
  let onFocusLoss: (() => void) | undefined;

  function isAudible(): boolean {
    return !settings.table.getState().isMuted && device.state.getState().appStatus === 'active';
  }

  function playClips([clipKey, ...remainingKeys]: readonly ClipKey[], onEnd?: () => void): void {
    if (!clipKey || !isAudible()) {
      currentSpeech = undefined;
      state.setState({ playingClipKey: undefined });
      onEnd?.();
      return;
    }
    const locale = localization.getLocale();
    const voice = selectVoice(voices, locale.language);
    const stopUtterance = playUtterance(services, {
      clipKey,
      locale,
      voice,
      onEnd: () => playClips(remainingKeys, onEnd),
    });
    currentSpeech = { stopUtterance, onEnd };
    state.setState({ playingClipKey: clipKey });
  }

  function speak(clipKeys: readonly ClipKey[], onEnd?: () => void): void {
    const replacedSpeech = currentSpeech;
    replacedSpeech?.stopUtterance();
    playClips(clipKeys, onEnd);
    replacedSpeech?.onEnd?.();
  }

  function playEffect(key: string): void {
    if (isAudible()) services.audio.play('effect', effects[key]);
  }

  function stop(): void {
    speak([]);
    services.audio.stop('effect');
  }

  function handleInterruption(): void {
    onFocusLoss?.();
    stop();
  }

  return {
    state,
    speak,
    playEffect,
    playSpeciesEffect: playEffect,
    stop,
    start() {
      // Without a list of voices the clips play.
      services.systemVoice.listVoices().then(
        (listedVoices) => (voices = listedVoices),
        () => undefined,
      );
      const subscriptions = [
        services.audio.addInterruptionListener(handleInterruption),
        device.state.subscribe(({ appStatus }) => appStatus !== 'active' && handleInterruption()),
        settings.table.subscribe(({ isMuted }) => isMuted && stop()),
        localization.state.subscribe(stop),
      ];
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        handleInterruption();
      };
    },
    speakAndWait(clipKeys, minDurationMs, onDone) {
      let isCancelled = false;
      let timeout: ReturnType<typeof setTimeout> | undefined;
      const deadline = services.clock.getMonotonicTime() + minDurationMs;
      speak(clipKeys, () => {
        if (!isCancelled) timeout = setTimeout(onDone, Math.max(0, deadline - services.clock.getMonotonicTime()));
      });
      return () => {
        isCancelled = true;
        clearTimeout(timeout);
      };
    },
    holdFocus(onLoss) {
      onFocusLoss = onLoss;
      // Android releases the focus between clips, and would miss a call that starts then.
      if (isAudible()) services.audio.play('focus', effects.silence);
      return () => {
        onFocusLoss = undefined;
        services.audio.stop('focus');
      };
    },
  };
}
