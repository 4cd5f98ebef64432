import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

const { env } = process;

export const ROOT = resolve(import.meta.dirname, '../..');
export const WEB_PORT = Number(env.E2E_PORT ?? 8790);
export const SERVER_PORT = WEB_PORT + 1;
export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const EXPORT_DIR = resolve(env.E2E_EXPORT_DIR ?? join(ROOT, 'apps/mobile/dist/e2e'));
/** Time enough to download the model, or to bundle the app with empty caches. */
export const STARTUP_MS = 600_000;

/** `E2E_SKIP=export,server` reuses the last export, and leaves out the tests of the real model. */
export const skips = (step: 'export' | 'server') =>
  env.E2E_SKIP?.split(',').includes(step) ?? false;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchOptions() {
  const onPath = (env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => CHROMIUM_NAMES.map((name) => join(folder, name)));
  const executablePath = env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
