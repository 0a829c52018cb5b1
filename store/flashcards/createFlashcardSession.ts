import { createStore } from 'zustand';
import type { ClipKey } from '../audio/types';
import { getAdjacentSpecies, type Species } from '../catalog/catalog';
import type { AppStore } from '../createAppStore';
import { rankSpecies } from '../progress/progressRules';
import type { ReadonlyStore } from '../storage/createDatabase';

export interface FlashcardState {
  species: Species;
  /** The direction in which the deck last moved. */
  offset: 1 | -1;
  isFlipped: boolean;
  isAutoRunning: boolean;
}

/** One visit to the deck. It lives as long as its screen. */
export interface FlashcardSession {
  state: ReadonlyStore<FlashcardState>;
  resume(): void;
  pause(): void;
  moveCard(offset: 1 | -1): void;
  flipCard(): void;
  startAuto(): void;
  stopAuto(): void;
}

export function createFlashcardSession(
  { audio, progress, services, settings }: AppStore,
  deck: readonly Species[],
): FlashcardSession {
  // Opening on the least seen card keeps a long deck from always starting the same way.
  const [firstCard] = rankSpecies(deck, progress.table.getState(), {
    isIncluded: () => true,
    compare: (a, b) => a.seenCount - b.seenCount,
  });
  const state = createStore<FlashcardState>(() => ({
    species: firstCard,
    offset: 1,
    isFlipped: false,
    isAutoRunning: false,
  }));
  let hasOpened = false;
  let cancelAutoStep: (() => void) | undefined;
  let releaseAudioFocus: (() => void) | undefined;

  function getNameKey(): ClipKey {
    return `names/${state.getState().species.id}`;
  }

  function showAdjacentCard(offset: 1 | -1): void {
    const species = getAdjacentSpecies(deck, state.getState().species, offset);
    state.setState({ species, offset, isFlipped: false });
    progress.recordSeen(species);
  }

  /** Speaks the current card, turns it halfway through the interval, then continues with the next. */
  function runAutoStep(remainingCardCount: number): void {
    const intervalMs = settings.table.getState().autoIntervalSeconds * 1000;
    const flipTimeout = setTimeout(() => state.setState({ isFlipped: true }), intervalMs / 2);
    const cancelWait = audio.speakAndWait([getNameKey()], intervalMs, () => {
      if (remainingCardCount === 1) return stopAuto();
      showAdjacentCard(1);
      runAutoStep(remainingCardCount - 1);
    });
    cancelAutoStep = () => {
      clearTimeout(flipTimeout);
      cancelWait();
    };
  }

  function stopAuto(): void {
    if (!state.getState().isAutoRunning) return;
    cancelAutoStep?.();
    releaseAudioFocus?.();
    services.setKeepAwake(false);
    state.setState({ isAutoRunning: false });
  }

  return {
    state,
    stopAuto,
    pause: stopAuto,
    resume() {
      if (hasOpened) return;
      hasOpened = true;
      progress.recordSeen(firstCard);
      audio.speak(['phrases/flashcards', getNameKey()]);
    },
    moveCard(offset) {
      showAdjacentCard(offset);
      audio.speak([getNameKey()]);
    },
    flipCard() {
      const isFlipped = !state.getState().isFlipped;
      state.setState({ isFlipped });
      audio.playEffect('flip');
      if (isFlipped) audio.speak([getNameKey()]);
    },
    startAuto() {
      if (state.getState().isAutoRunning) return;
      state.setState({ isAutoRunning: true });
      services.setKeepAwake(true);
      releaseAudioFocus = audio.holdFocus(stopAuto);
      runAutoStep(deck.length);
    },
  };
}
