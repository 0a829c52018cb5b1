import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../services';
import { readWithRetry, writeWithTimeout } from './timedStorage';

export interface TableDefinition<Data> {
  name: string;
  version: number;
  schema: v.GenericSchema<unknown, Data>;
  emptyData: Data;
}

export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface Table<Data> extends ReadonlyStore<Data> {
  /** Replaces the data at once, and resolves to whether it reached storage. Never rejects. */
  save(data: Data): Promise<boolean>;
}

export interface Database {
  /** Names of the tables whose data in memory is not reaching storage. */
  failedTables: ReadonlyStore<readonly string[]>;
  createTable<Data>(definition: TableDefinition<Data>): Table<Data>;
  /** Never rejects: a table that cannot be read runs in memory. */
  loadTables(): Promise<void>;
  retryFailedWrites(): void;
}

/** `data` is optional, so that a newer version is recognised whatever else it stores. */
const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.optional(v.unknown()) }),
);

export function getTableKey(tableName: string): string {
  return `beetleGrove/${tableName}`;
}

export function getBackupKey(tableName: string): string {
  return `${getTableKey(tableName)}/backup`;
}

export function createDatabase(storage: KeyValueStorage): Database {
  const failedTables = createStore<readonly string[]>(() => []);
  const tables = new Map<string, { load(): Promise<void>; write(): Promise<boolean> }>();

  function setFailure(tableName: string, hasFailed: boolean): void {
    const names = failedTables.getState();
    if (names.includes(tableName) === hasFailed) return;
    failedTables.setState(hasFailed ? [...names, tableName] : names.filter((name) => name !== tableName), true);
  }

  function createTable<Data>(definition: TableDefinition<Data>): Table<Data> {
    const { name, version, emptyData } = definition;
    const { setState, ...store } = createStore<Data>(() => emptyData);
    let isWritable = false;
    let storedData: Data | undefined;
    let lastWrite = Promise.resolve(true);

    async function load(): Promise<void> {
      try {
        storedData = await readTable(storage, definition);
        setState(storedData, true);
        isWritable = true;
      } catch {
        setFailure(name, true);
      }
    }

    /** Writes the newest data, so changes made during a slow write share the next one. */
    async function writeCurrentData(): Promise<boolean> {
      const data = store.getState();
      if (!isWritable) return false;
      try {
        if (data !== storedData) await storage.setItem(getTableKey(name), JSON.stringify({ version, data }));
        storedData = data;
        setFailure(name, false);
        return true;
      } catch {
        setFailure(name, true);
        return false;
      }
    }

    function write(): Promise<boolean> {
      lastWrite = lastWrite.then(writeCurrentData);
      return lastWrite;
    }

    tables.set(name, { load, write });
    return {
      ...store,
      save(data) {
        setState(data, true);
        return write();
      },
    };
  }

  return {
    failedTables,
    createTable,
    async loadTables() {
      await Promise.all([...tables.values()].map((table) => table.load()));
    },
    retryFailedWrites() {
      for (const name of failedTables.getState()) void tables.get(name)?.write();
    },
  };
}

/** Rejects when the stored value must not be overwritten: it is unread, newer than this app, or not backed up. */
async function readTable<Data>(
  storage: KeyValueStorage,
  { name, version, schema, emptyData }: TableDefinition<Data>,
): Promise<Data> {
  const text = await readWithRetry(storage, getTableKey(name));
  if (text === null) return emptyData;

  const envelope = v.safeParse(envelopeSchema, text);
  if (envelope.success) {
    if (envelope.output.version > version) {
      throw new Error(`Table "${name}" has version ${envelope.output.version}, expected at most ${version}`);
    }
    const data = v.safeParse(schema, envelope.output.data);
    if (data.success) return data.output;
  }
  await writeWithTimeout(storage, getBackupKey(name), text);
  return emptyData;
}
