import type { Clock } from '../store/services';

export interface AdjustableClock extends Clock {
  /** Moves both times forward, as if `durationMs` had passed. */
  advanceTime(durationMs: number): void;
}

export function createAdjustableClock(clock: Clock): AdjustableClock {
  let offsetMs = 0;
  return {
    getWallTime: () => clock.getWallTime() + offsetMs,
    getMonotonicTime: () => clock.getMonotonicTime() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
