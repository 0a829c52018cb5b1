import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function withTemporaryDirectory<Result>(callback: (directory: string) => Result): Result {
  const directory = mkdtempSync(path.join(tmpdir(), 'beetle-grove-audio-'));
  try {
    return callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
