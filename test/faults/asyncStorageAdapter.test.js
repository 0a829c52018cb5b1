import { NativeModules } from 'react-native';
import { getTableKey } from '../../store/storage/createDatabase';
import { stopStore } from '../support/startStore';
import { changeTable, startObservedStore, TABLE_NAMES } from './tables';

const NATIVE_ERRORS = [{ message: 'database or disk is full' }];

const nativeItems = new Map();
const nativeModule = { multiGet: jest.fn(), multiSet: jest.fn() };

// The library looks its native module up when it is imported.
NativeModules.RNCAsyncStorage = nativeModule;
const { asyncStorageAdapter } = require('../../store/storage/asyncStorageAdapter');

beforeEach(() => {
  nativeItems.clear();
  nativeModule.multiGet.mockImplementation(([key], callback) => callback(null, [[key, nativeItems.get(key) ?? null]]));
  nativeModule.multiSet.mockImplementation(([[key, value]], callback) => {
    nativeItems.set(key, value);
    callback(null);
  });
});

test('a key that was never written reads as null', async () => {
  await expect(asyncStorageAdapter.getItem('key')).resolves.toBeNull();
});

test('a native read error rejects', async () => {
  nativeModule.multiGet.mockImplementation((_keys, callback) => callback(NATIVE_ERRORS));

  await expect(asyncStorageAdapter.getItem('key')).rejects.toThrow('database or disk is full');
});

test('a native write error rejects', async () => {
  nativeModule.multiSet.mockImplementation((_entries, callback) => callback(NATIVE_ERRORS));

  await expect(asyncStorageAdapter.setItem('key', 'value')).rejects.toThrow('database or disk is full');
});

describe('after a change to every table', () => {
  let store;

  beforeEach(async () => {
    store = await startObservedStore({ storage: asyncStorageAdapter });
    store.timer.setLimit(10);
    for (const name of TABLE_NAMES) await changeTable(store, name);
  });

  test('the native module holds one key per table', () => {
    expect(new Set(nativeItems.keys())).toEqual(new Set(TABLE_NAMES.map(getTableKey)));
  });

  test('the next launch loads the same data', async () => {
    stopStore(store);

    const nextStore = await startObservedStore({ storage: asyncStorageAdapter });

    expect(nextStore.readTables()).toEqual(store.readTables());
  });
});
