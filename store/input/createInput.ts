import { createStore } from 'zustand';
import type { Clock } from '../services';
import type { ReadonlyStore } from '../storage/createDatabase';

export const TAP_GUARD_MS = 300;
export const IDLE_TIMEOUT_MS = 7000;

export interface Input {
  state: ReadonlyStore<{ isIdle: boolean }>;
  /** Call when what is under the finger changes, so that the second half of a double tap does nothing. */
  ignoreTapsBriefly(): void;
  isAcceptingTaps(): boolean;
  restartIdleTimeout(): void;
  dispose(): void;
}

export function createInput(clock: Clock): Input {
  const state = createStore(() => ({ isIdle: false }));
  let guardEndTime = -Infinity;
  let idleTimeout: ReturnType<typeof setTimeout> | undefined;

  function restartIdleTimeout(): void {
    clearTimeout(idleTimeout);
    idleTimeout = setTimeout(() => state.setState({ isIdle: true }), IDLE_TIMEOUT_MS);
    if (state.getState().isIdle) state.setState({ isIdle: false });
  }

  return {
    state,
    restartIdleTimeout,
    ignoreTapsBriefly() {
      guardEndTime = clock.getMonotonicTime() + TAP_GUARD_MS;
      restartIdleTimeout();
    },
    isAcceptingTaps: () => clock.getMonotonicTime() >= guardEndTime,
    dispose: () => clearTimeout(idleTimeout),
  };
}
