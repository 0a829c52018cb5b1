import { useCallback, useState, type ReactNode } from 'react';
import { useAppStore } from '../hooks/useAppStore';
import { LockedHint } from './LockedHint';

/** Render `lockedHint` in the screen, and call `showLockedHint` when the child taps something locked. */
export function useLockedHint(): { lockedHint: ReactNode; showLockedHint(): void } {
  const { audio } = useAppStore();
  const [isOpen, setOpen] = useState(false);

  const showLockedHint = useCallback(() => {
    setOpen(true);
    audio.playEffect('locked');
    audio.speak(['phrases/locked']);
  }, [audio]);

  return { lockedHint: isOpen && <LockedHint onClose={() => setOpen(false)} />, showLockedHint };
}
