import { cpSync, mkdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runExpoCommand } from './runExpoCommand';

/** Copied, because `expo prebuild` can rewrite package.json. */
const COPIED_PATHS = ['package.json', 'app.config.ts'];
const LINKED_PATHS = ['assets', 'node_modules', 'scripts'];

/** Generates `android/` and `ios/` in `projectRoot`. This needs neither the Android SDK nor Xcode. */
export function prebuildProjects(projectRoot: string): void {
  mkdirSync(projectRoot);
  for (const name of COPIED_PATHS) cpSync(name, path.join(projectRoot, name));
  for (const name of LINKED_PATHS) symlinkSync(path.resolve(name), path.join(projectRoot, name));
  runExpoCommand('expo', ['prebuild', '--no-install'], projectRoot);
}
