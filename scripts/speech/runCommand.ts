import { spawnSync } from 'node:child_process';

/** Runs `command` without a shell and returns its standard output. */
export function runCommand(command: string, args: string[], input?: string): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, { input, encoding: 'utf8' });
  if (error) {
    throw new Error(`Cannot run ${command} (${error.message}). docs/audio.md lists the prerequisites.`);
  }
  if (status !== 0) {
    throw new Error(`${command} exited with status ${status}: ${stderr}`);
  }
  return stdout;
}
