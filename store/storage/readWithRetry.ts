import type { KeyValueStorage } from '../services';

export const READ_TIMEOUT_MS = 5000;

/** Rejects when two attempts in a row fail or time out. */
export function readWithRetry(storage: KeyValueStorage, key: string): Promise<string | null> {
  return readWithTimeout(storage, key).catch(() => readWithTimeout(storage, key));
}

function readWithTimeout(storage: KeyValueStorage, key: string): Promise<string | null> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`Reading key "${key}" exceeded ${READ_TIMEOUT_MS} ms`)),
      READ_TIMEOUT_MS,
    );
    storage
      .getItem(key)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}
