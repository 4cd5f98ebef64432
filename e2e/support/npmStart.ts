import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';
import { expect } from '@playwright/test';

import { ROOT, STARTUP_MS, WEB_PORT } from './settings';

const APP_PORT = WEB_PORT + 2;
export const START_URL = `http://localhost:${APP_PORT}`;

/** Runs what `npm start` runs, on ports of its own, and collects what it prints. */
export function npmStart() {
  const args = ['scripts/workspace/index.js', 'start', '--port', String(APP_PORT)];
  const settings = { HOST: '127.0.0.1', PORT: String(APP_PORT + 1), EXPO_OFFLINE: '1' };
  const child = spawn(process.execPath, args, { cwd: ROOT, env: { ...process.env, ...settings } });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const run = {
    output: () => stripVTControlCharacters(output),
    ready: () => expect.poll(run.output, { timeout: STARTUP_MS }).toContain('Waiting on'),
    stop: () => (child.kill(), closed),
  };
  return run;
}
