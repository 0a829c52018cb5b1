import { getBackupKey, getTableKey } from '../../store/storage/createDatabase';
import { createAppStore } from '../../store/createAppStore';
import { createFakeServices, createMemoryStorage } from '../support/fakes';
import { HERCULES } from '../support/rows';
import { stopStore } from '../support/startStore';
import {
  changeTable,
  EMPTY_TABLES,
  hangCall,
  injectFault,
  rejectCall,
  SAVED_TABLES,
  startObservedStore,
  TABLE_NAMES,
} from './tables';

const TIMEOUT_MS = 5000;

async function startStoreAndWait(storage, durationMs) {
  const [store] = await Promise.all([startObservedStore({ storage }), jest.advanceTimersByTimeAsync(durationMs)]);
  return store;
}

function relaunchStore(store) {
  stopStore(store);
  return startObservedStore({ storage: store.services.storage });
}

test('a fresh install starts every table empty', async () => {
  const store = await startObservedStore();

  expect(store.readTables()).toEqual(EMPTY_TABLES);
});

test('a launch loads every table and writes nothing', async () => {
  const store = await startObservedStore({ tables: SAVED_TABLES });

  expect(store.readTables()).toEqual(SAVED_TABLES);
  expect(store.services.storage.setItem).not.toHaveBeenCalled();
});

test('a change made before the table has loaded is not written over the stored data', async () => {
  const storage = createMemoryStorage(SAVED_TABLES);
  const store = createAppStore(createFakeServices({ storage }));

  store.progress.toggleFavourite(HERCULES);
  await store.database.loadTables();
  await jest.advanceTimersByTimeAsync(0);

  expect(storage.setItem).not.toHaveBeenCalled();
});

describe.each(TABLE_NAMES)('the %s table', (name) => {
  const key = getTableKey(name);
  const savedText = JSON.stringify({ version: 1, data: SAVED_TABLES[name] });
  const truncatedText = savedText.slice(0, -10);
  const onlyThisTableEmpty = { ...SAVED_TABLES, [name]: EMPTY_TABLES[name] };
  let storage;

  beforeEach(() => {
    storage = createMemoryStorage(SAVED_TABLES);
  });

  test('is written under its own key with a schema version', async () => {
    const store = await startObservedStore({ storage });

    await changeTable(store, name);

    expect(storage.items.get(key)).not.toBe(savedText);
    expect(JSON.parse(storage.items.get(key))).toEqual({ version: 1, data: store.readTables()[name] });
  });

  describe.each([
    ['truncated JSON', truncatedText],
    ['no schema version', JSON.stringify(SAVED_TABLES[name])],
    ['a JSON null', 'null'],
    ['data of the wrong type', JSON.stringify({ version: 1, data: 'text' })],
    ['no data', JSON.stringify({ version: 1 })],
  ])('with %s', (_description, corruptText) => {
    beforeEach(() => {
      storage.items.set(key, corruptText);
    });

    test('starts empty, and the other tables load', async () => {
      const store = await startObservedStore({ storage });

      expect(store.readTables()).toEqual(onlyThisTableEmpty);
    });

    test('keeps the raw text under its backup key', async () => {
      const store = await startObservedStore({ storage });

      await changeTable(store, name);

      expect(storage.items.get(getBackupKey(name))).toBe(corruptText);
    });

    test('saves the next change', async () => {
      const store = await startObservedStore({ storage });

      await changeTable(store, name);

      expect(storage.readTable(name)).toEqual(store.readTables()[name]);
    });
  });

  test.each([
    ['fails', rejectCall],
    ['never completes', hangCall],
  ])('keeps its corrupt text when the backup write %s', async (_description, fault) => {
    storage.items.set(key, truncatedText);
    injectFault(storage, { method: 'setItem', key: getBackupKey(name), fault });
    const store = await startStoreAndWait(storage, TIMEOUT_MS);

    await changeTable(store, name);

    expect(storage.items.get(key)).toBe(truncatedText);
  });

  describe.each([
    ['fails', rejectCall, 0],
    ['never completes', hangCall, TIMEOUT_MS],
  ])('with a read that %s', (_description, fault, attemptDurationMs) => {
    test('loads on the retry', async () => {
      injectFault(storage, { method: 'getItem', key, fault, callCount: 1 });

      const store = await startStoreAndWait(storage, attemptDurationMs);

      expect(store.readTables()).toEqual(SAVED_TABLES);
    });

    test('is retried only once', async () => {
      const faultMock = injectFault(storage, { method: 'getItem', key, fault });

      await startStoreAndWait(storage, 60_000);

      expect(faultMock).toHaveBeenCalledTimes(2);
    });

    test('starts empty when the retry does too, and the other tables load', async () => {
      injectFault(storage, { method: 'getItem', key, fault });

      const store = await startStoreAndWait(storage, 2 * attemptDurationMs);

      expect(store.readTables()).toEqual(onlyThisTableEmpty);
    });

    test('runs in memory', async () => {
      injectFault(storage, { method: 'getItem', key, fault });
      const store = await startStoreAndWait(storage, 2 * attemptDurationMs);

      await changeTable(store, name);

      expect(store.readTables()[name]).not.toEqual(EMPTY_TABLES[name]);
    });

    test('has its stored data again at the next launch', async () => {
      injectFault(storage, { method: 'getItem', key, fault, callCount: 2 });
      const store = await startStoreAndWait(storage, 2 * attemptDurationMs);
      await changeTable(store, name);
      store.services.setAppStatus('background');

      const nextStore = await relaunchStore(store);

      expect(nextStore.readTables()[name]).toEqual(SAVED_TABLES[name]);
    });
  });

  test.each([
    ['accepts', TIMEOUT_MS - 1, SAVED_TABLES[name]],
    ['ignores', TIMEOUT_MS + 1, EMPTY_TABLES[name]],
  ])('%s a read result that arrives after %i ms', async (_description, delayMs, expectedData) => {
    const fault = () => new Promise((resolve) => setTimeout(resolve, delayMs, savedText));
    injectFault(storage, { method: 'getItem', key, fault });

    const store = await startStoreAndWait(storage, 3 * TIMEOUT_MS);

    expect(store.readTables()[name]).toEqual(expectedData);
  });

  describe.each([
    ['the same envelope', JSON.stringify({ version: 2, data: SAVED_TABLES[name] })],
    ['another envelope', JSON.stringify({ version: 2, pages: [] })],
  ])('with a newer schema version in %s', (_description, newerText) => {
    beforeEach(() => {
      storage.items.set(key, newerText);
    });

    test('starts empty, and the other tables load', async () => {
      const store = await startObservedStore({ storage });

      expect(store.readTables()).toEqual(onlyThisTableEmpty);
    });

    test('is left untouched', async () => {
      const store = await startObservedStore({ storage });

      await changeTable(store, name);

      expect(storage.items.get(key)).toBe(newerText);
    });
  });

  describe('with a failed write', () => {
    let store;

    beforeEach(async () => {
      store = await startObservedStore({ storage });
      const writeItem = storage.setItem.getMockImplementation();
      injectFault(storage, { method: 'setItem', key, fault: rejectCall });
      await changeTable(store, name);
      storage.setItem.mockImplementation(writeItem);
    });

    test('keeps the change in memory', () => {
      expect(store.readTables()[name]).not.toEqual(SAVED_TABLES[name]);
    });

    test('is the only table reported as failed', () => {
      expect(store.database.failedTables.getState()).toEqual([name]);
    });

    test('is saved with its next write', async () => {
      await changeTable(store, name);

      expect(storage.readTable(name)).toEqual(store.readTables()[name]);
      expect(store.database.failedTables.getState()).toEqual([]);
    });

    test('is saved when the app goes to the background', async () => {
      store.services.setAppStatus('background');
      await jest.advanceTimersByTimeAsync(0);

      expect(storage.readTable(name)).toEqual(store.readTables()[name]);
    });

    test('loses nothing else in a restart', async () => {
      const tablesInMemory = store.readTables();

      const nextStore = await relaunchStore(store);

      expect(nextStore.readTables()).toEqual({ ...tablesInMemory, [name]: SAVED_TABLES[name] });
    });
  });

  test('ends with its newest data when an earlier write is slower', async () => {
    const store = await startObservedStore({ storage });
    const fault = (_key, value) =>
      new Promise((resolve) => setTimeout(() => resolve(storage.items.set(key, value)), 3000));
    injectFault(storage, { method: 'setItem', key, fault, callCount: 1 });

    await changeTable(store, name);
    await changeTable(store, name);
    await jest.advanceTimersByTimeAsync(3000);

    expect(storage.readTable(name)).toEqual(store.readTables()[name]);
  });
});

test.each([
  ['progress', { feedCount: -1 }],
  ['progress', { lastFeedDate: 'yesterday' }],
  ['progress', { isFavourite: undefined }],
  ['dailyStats', { date: '10/01/2027' }],
  ['dailyStats', { categoryViews: { stag: '3' } }],
  ['sessions', { endedAt: null }],
  ['quizRounds', { mode: 'unknown' }],
  ['quizRounds', { correct: 1.5 }],
])('the %s table drops a row with %o and keeps the others', async (name, invalidFields) => {
  const [firstRow, secondRow] = SAVED_TABLES[name];
  const rows = [firstRow, { ...firstRow, ...invalidFields }, secondRow];

  const store = await startObservedStore({ tables: { ...SAVED_TABLES, [name]: rows } });

  expect(store.readTables()).toEqual(SAVED_TABLES);
});

test.each(['progress', 'dailyStats', 'sessions', 'quizRounds'])(
  'the %s table drops rows that are not objects and keeps the others',
  async (name) => {
    const rows = [null, 7, ...SAVED_TABLES[name], 'text', []];

    const store = await startObservedStore({ tables: { ...SAVED_TABLES, [name]: rows } });

    expect(store.readTables()).toEqual(SAVED_TABLES);
  },
);

test.each([
  ['settings', 'language', 'xx'],
  ['settings', 'autoIntervalSeconds', 0],
  ['settings', 'isMuted', undefined],
  ['entitlement', 'verifiedAt', 'today'],
  ['timer', 'usedSeconds', -1],
  ['timer', 'rest', { endsAt: 'never' }],
  ['gate', 'lockedUntil', true],
])('the %s table resets only its field %s when that is %o', async (name, field, invalidValue) => {
  const data = { ...SAVED_TABLES[name], [field]: invalidValue };

  const store = await startObservedStore({ tables: { ...SAVED_TABLES, [name]: data } });

  expect(store.readTables()).toEqual({ ...SAVED_TABLES, [name]: { ...data, [field]: EMPTY_TABLES[name][field] } });
});

test('an entitlement whose isUnlocked is not a boolean does not unlock', async () => {
  const entitlement = { ...SAVED_TABLES.entitlement, isUnlocked: 'false' };

  const store = await startObservedStore({ tables: { entitlement } });

  expect(store.readTables().entitlement.isUnlocked).toBe(false);
});
