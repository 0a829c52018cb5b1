import { act, screen } from 'expo-router/testing-library';
import { getTableKey } from '../../store/storage/createDatabase';
import { renderApp } from '../support/renderApp';
import { stopStore } from '../support/startStore';
import { playEveryTable } from './playEveryTable';
import { createStorageFromItems, EMPTY_TABLES, startObservedStore, TABLE_NAMES } from './tables';

/** Plays the app, and returns each write with the wall time at which it was made. */
async function recordWrites() {
  const writes = [];
  const storage = {
    getItem: async () => null,
    setItem: async (key, value) => void writes.push({ key, value, writtenAt: Date.now() }),
  };
  const app = await renderApp({ storage });
  await playEveryTable();
  act(() => stopStore(app.store));
  screen.unmount();
  return writes;
}

test('a restart between any two writes loads everything that was written before it', async () => {
  const writes = await recordWrites();
  const items = new Map();

  for (const { key, value, writtenAt } of writes) {
    items.set(key, value);
    jest.setSystemTime(writtenAt);
    const storage = createStorageFromItems(items);
    const writtenTables = TABLE_NAMES.map((name) => [name, storage.readTable(name) ?? EMPTY_TABLES[name]]);
    const store = await startObservedStore({ storage });
    stopStore(store);

    expect(store.readTables()).toEqual(Object.fromEntries(writtenTables));
  }
  expect(new Set(items.keys())).toEqual(new Set(TABLE_NAMES.map(getTableKey)));
});
