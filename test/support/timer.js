import { UNLOCKED } from './rows';

export const MINUTE_MS = 60_000;

/** The tables of an unlocked app with a 10-minute limit, of which `usedSeconds` are used. */
export function createTimerTables(usedSeconds = 0) {
  return {
    entitlement: UNLOCKED,
    settings: { timerMinutes: 10 },
    timer: { usedSeconds, lastPlayedAt: Date.now(), rest: null },
  };
}

/** The same app at the start of Rest. */
export function createRestTables() {
  const rest = { endsAt: Date.now() + 10 * MINUTE_MS, durationMs: 10 * MINUTE_MS };
  return { ...createTimerTables(), timer: { usedSeconds: 600, lastPlayedAt: Date.now(), rest } };
}
