import type { KeyValueStorage } from '../services';

/** The launch waits for these calls, so none of them may hang. */
const TIMEOUT_MS = 5000;

/** Rejects when two attempts in a row fail or time out. */
export function readWithRetry(storage: KeyValueStorage, key: string): Promise<string | null> {
  const readItem = (): Promise<string | null> => withTimeout(storage.getItem(key), key);
  return readItem().catch(readItem);
}

export function writeWithTimeout(storage: KeyValueStorage, key: string, value: string): Promise<void> {
  return withTimeout(storage.setItem(key, value), key);
}

function withTimeout<Result>(request: Promise<Result>, key: string): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`Storage call for key "${key}" exceeded ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
