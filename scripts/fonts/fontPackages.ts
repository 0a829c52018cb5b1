import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Typeface } from './typefaces';

const SCOPE_DIRECTORY = 'node_modules/@expo-google-fonts';

export function readSourceFont({ packageName, style }: Typeface): Buffer {
  const directory = path.join(SCOPE_DIRECTORY, packageName, style);
  const file = readdirSync(directory).find((name) => name.endsWith('.ttf'));
  if (!file) throw new Error(`${directory} has no .ttf file`);
  return readFileSync(path.join(directory, file));
}

export function readLicense({ packageName }: Typeface): string {
  return readFileSync(path.join(SCOPE_DIRECTORY, packageName, 'LICENSE_FONT'), 'utf8');
}
