import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { ClipKey } from '../../store/audio/types';
import { useAppStore } from './useAppStore';

interface FocusHandlers {
  resume?(): void;
  pause?(): void;
}

/**
 * Every screen calls this once. It stops the previous screen's audio on arrival, because a screen's blur event comes
 * after the next screen's focus event. `handlers` must be stable: a new object counts as a new arrival.
 */
export function useScreenFocus(handlers?: FocusHandlers): void {
  const { audio, input } = useAppStore();
  useFocusEffect(
    useCallback(() => {
      audio.stop();
      input.ignoreTapsBriefly();
      handlers?.resume?.();
      return handlers?.pause;
    }, [audio, input, handlers]),
  );
}

/** `useScreenFocus` for a screen that says `clipKey` when it opens, and not when the child returns to it. */
export function useOpeningSpeech(clipKey: ClipKey): void {
  const { audio } = useAppStore();
  const [handlers] = useState(() => {
    const pendingKeys = [clipKey];
    return { resume: () => audio.speak(pendingKeys.splice(0)) };
  });
  useScreenFocus(handlers);
}
