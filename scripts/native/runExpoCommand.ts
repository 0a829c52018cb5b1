import { execFileSync } from 'node:child_process';
import path from 'node:path';

import examplePublisher from '../../dev/examplePublisher.json';

const ENVIRONMENT = { ...process.env, ...examplePublisher, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs an installed command in `projectRoot` with the example publisher's values, and returns its standard output. */
export function runExpoCommand(
  command: 'expo' | 'expo-modules-autolinking',
  args: readonly string[],
  projectRoot = '.',
): string {
  return execFileSync(path.resolve('node_modules/.bin', command), args, {
    cwd: projectRoot,
    env: ENVIRONMENT,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}
