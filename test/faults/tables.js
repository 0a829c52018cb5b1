import * as databaseModule from '../../store/storage/createDatabase';
import { createMemoryStorage } from '../support/fakes';
import { ATLAS, createDailyStatRow, createProgressRow, HERCULES, UNLOCKED } from '../support/rows';
import { START_TIME, startStore } from '../support/startStore';

const HOUR_MS = 3_600_000;

/** Valid data for every table, none of it the default. */
export const SAVED_TABLES = {
  settings: { language: 'de', isMuted: true, autoIntervalSeconds: 8, timerMinutes: 20 },
  progress: [createProgressRow(HERCULES, { seenCount: 2, feedCount: 4 }), createProgressRow(ATLAS, { seenCount: 1 })],
  dailyStats: [createDailyStatRow('2027-01-08', { seconds: 60 }), createDailyStatRow('2027-01-09', { cardsViewed: 3 })],
  sessions: [
    { startedAt: START_TIME - 4 * HOUR_MS, endedAt: START_TIME - 3 * HOUR_MS },
    { startedAt: START_TIME - 2 * HOUR_MS, endedAt: START_TIME - HOUR_MS },
  ],
  quizRounds: [
    { mode: 'picture', startedAt: START_TIME - 4 * HOUR_MS, questions: 10, correct: 7 },
    { mode: 'silhouette', startedAt: START_TIME - 2 * HOUR_MS, questions: 10, correct: 4 },
  ],
  entitlement: UNLOCKED,
  timer: { usedSeconds: 90, lastPlayedAt: START_TIME, rest: null },
  gate: { wrongAnswerCount: 1, lockedUntil: null },
};

export const EMPTY_TABLES = {
  settings: { language: null, isMuted: false, autoIntervalSeconds: 5, timerMinutes: null },
  progress: [],
  dailyStats: [],
  sessions: [],
  quizRounds: [],
  entitlement: { isUnlocked: false, productId: 'unlock_all_beetles', verifiedAt: null, source: null },
  timer: { usedSeconds: 0, lastPlayedAt: null, rest: null },
  gate: { wrongAnswerCount: 0, lockedUntil: null },
};

export const TABLE_NAMES = Object.keys(SAVED_TABLES);

const CHANGES_BY_TABLE = {
  settings: ({ settings }) => settings.update({ isMuted: !settings.table.getState().isMuted }),
  progress: ({ progress }) => progress.toggleFavourite(HERCULES),
  dailyStats: ({ activity }) => activity.recordView('stag'),
  sessions: ({ activity }) => activity.recordPlayTime(1000),
  quizRounds: ({ activity }) =>
    activity.recordRound({ mode: 'picture', startedAt: Date.now(), questions: 10, correct: 9 }),
  entitlement: ({ services }) => services.billing.emitEvent('purchased'),
  timer({ timer }) {
    const leaveChildScreen = timer.enterChildScreen();
    jest.advanceTimersByTime(1000);
    leaveChildScreen();
  },
  gate: ({ gate }) => gate.submitAnswer(gate.createQuestion(), 0),
};

/** Changes table `name` through the feature that owns it, and waits for the write. */
export async function changeTable(store, name) {
  CHANGES_BY_TABLE[name](store);
  await jest.advanceTimersByTimeAsync(1);
}

/** `startStore`, plus `readTables`, which returns the data in memory by table name. Most features keep their table private. */
export async function startObservedStore(options) {
  const tables = new Map();
  const { createDatabase } = databaseModule;
  const spy = jest.spyOn(databaseModule, 'createDatabase').mockImplementation((storage) => {
    const database = createDatabase(storage);
    return {
      ...database,
      createTable(definition) {
        tables.set(definition.name, database.createTable(definition));
        return tables.get(definition.name);
      },
    };
  });
  const pendingStore = startStore(options);
  spy.mockRestore();
  const readTables = () => Object.fromEntries([...tables].map(([name, table]) => [name, table.getState()]));
  return Object.assign(await pendingStore, { readTables });
}

/** `items` is an iterable of raw key and value pairs. */
export function createStorageFromItems(items) {
  const storage = createMemoryStorage();
  for (const [key, value] of items) storage.items.set(key, value);
  return storage;
}

/** Replaces the next `callCount` calls of `storage[method]` for `key` with `fault`. Returns the mock that counts them. */
export function injectFault(storage, { method, key, fault, callCount = Infinity }) {
  const callOriginal = storage[method].getMockImplementation();
  const faultMock = jest.fn(fault);
  storage[method].mockImplementation((...parameters) =>
    (parameters[0] === key && faultMock.mock.calls.length < callCount ? faultMock : callOriginal)(...parameters),
  );
  return faultMock;
}

export function rejectCall(key) {
  return Promise.reject(new Error(`Injected storage failure for key "${key}"`));
}

export function hangCall() {
  return new Promise(() => {});
}
