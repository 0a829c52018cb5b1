import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { delimiter, join, resolve } from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import sirv from 'sirv';

const OUTPUT_DIRECTORY = 'dev/dist';
const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** A production build of the dev entry point, served on loopback, and a browser to open it in. */
export interface Preview {
  browser: Browser;
  origin: string;
  stop(): Promise<void>;
}

export function exportPreview(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', resolve(OUTPUT_DIRECTORY)], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function startPreview(): Promise<Preview> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--disable-software-rasterizer'],
  });
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true, maxAge: 3600 })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    browser,
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      await browser.close();
      server.close();
    },
  };
}

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  return executablePath;
}
