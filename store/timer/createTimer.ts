import { createStore } from 'zustand';
import type { Activity } from '../activity/createActivity';
import type { Audio } from '../audio/createAudio';
import type { Entitlement } from '../billing/createEntitlement';
import type { Device } from '../device/createDevice';
import type { Clock, Unsubscribe } from '../services';
import type { Settings, SettingsData } from '../settings/createSettings';
import type { Database, ReadonlyStore } from '../storage/createDatabase';
import {
  addPlayTime,
  EMPTY_TIMER,
  getTimeToNextEventMs,
  resetAfterAbsence,
  timerSchema,
  updateRest,
  WARNING_SECONDS,
  type TimerData,
} from './timerRules';

const SAVE_INTERVAL_MS = 5000;

/** Measures foreground time on child screens, for both the report and the session limit. */
export interface Timer {
  table: ReadonlyStore<TimerData>;
  /** `isWarning` lasts from the start of the last minute until the next tick. */
  state: ReadonlyStore<{ isWarning: boolean }>;
  start(): Unsubscribe;
  /** Counts time until the returned function is called. */
  enterChildScreen(): () => void;
  setLimit(timerMinutes: SettingsData['timerMinutes']): void;
  endRest(): void;
}

interface Dependencies {
  activity: Activity;
  audio: Audio;
  clock: Clock;
  database: Database;
  device: Device;
  entitlement: Entitlement;
  settings: Settings;
}

export function createTimer({ activity, audio, clock, database, device, entitlement, settings }: Dependencies): Timer {
  const table = database.createTable<TimerData>({
    name: 'timer',
    version: 1,
    schema: timerSchema,
    emptyData: EMPTY_TIMER,
  });
  const state = createStore(() => ({ isWarning: false }));
  let isRunning = false;
  /** A deep link can focus a second child stack before the first one blurs. */
  let childScreenCount = 0;
  /** Monotonic time up to which play is recorded. `undefined` while the child is not playing. */
  let recordedUntil: number | undefined;
  let tickTimeout: ReturnType<typeof setTimeout> | undefined;

  function getLimitSeconds(): number | undefined {
    const { timerMinutes } = settings.table.getState();
    return timerMinutes !== null && entitlement.table.getState().isUnlocked ? timerMinutes * 60 : undefined;
  }

  function recordPlayTime(durationMs: number): void {
    if (durationMs > 0) activity.recordPlayTime(durationMs);
    const limitSeconds = getLimitSeconds();
    if (limitSeconds === undefined) return;

    const previous = table.getState();
    const next = addPlayTime(previous, durationMs, limitSeconds, clock.getWallTime());
    const warningAt = limitSeconds - WARNING_SECONDS;
    const isWarning = !next.rest && previous.usedSeconds < warningAt && next.usedSeconds >= warningAt;
    void table.save(next);
    state.setState({ isWarning });
    if (isWarning) audio.speak(['phrases/oneMinute']);
  }

  /** Records the time since the last call, applies the rules, and schedules the next call. */
  function updateTimer(): void {
    clearTimeout(tickTimeout);
    if (!isRunning) return;
    const monotonicNow = Math.round(clock.getMonotonicTime());
    const now = clock.getWallTime();
    const limitSeconds = getLimitSeconds();

    if (recordedUntil !== undefined) recordPlayTime(monotonicNow - recordedUntil);
    else if (limitSeconds !== undefined) void table.save(resetAfterAbsence(table.getState(), limitSeconds, now));
    void table.save(updateRest(table.getState(), now));

    const timer = table.getState();
    const isVisible = childScreenCount > 0 && device.state.getState().appStatus === 'active';
    recordedUntil = isVisible && !timer.rest ? monotonicNow : undefined;
    if (isVisible)
      tickTimeout = setTimeout(updateTimer, Math.min(SAVE_INTERVAL_MS, getTimeToNextEventMs(timer, limitSeconds, now)));
  }

  function resetUsedTime(): void {
    void table.save(EMPTY_TIMER);
    state.setState({ isWarning: false });
    updateTimer();
  }

  return {
    table,
    state,
    start() {
      isRunning = true;
      updateTimer();
      const unsubscribe = device.state.subscribe(updateTimer);
      return () => {
        unsubscribe();
        isRunning = false;
        clearTimeout(tickTimeout);
      };
    },
    enterChildScreen() {
      childScreenCount++;
      updateTimer();
      return () => {
        childScreenCount--;
        updateTimer();
      };
    },
    setLimit(timerMinutes) {
      if (timerMinutes === settings.table.getState().timerMinutes) return;
      settings.update({ timerMinutes });
      resetUsedTime();
    },
    endRest() {
      if (table.getState().rest) resetUsedTime();
    },
  };
}
