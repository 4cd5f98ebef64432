import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { expoNeedsNetwork } from '../workspace/expo-account.js';
import { binOf } from '../workspace/processes.js';

const expoSettings = createRequire(binOf('expo', 'apps/mobile')).resolve(
  '@expo/cli/build/src/api/user/UserSettings.js',
);

/** Expo's own code writes the file, as `expo login` and `expo logout` do. */
const storeSession = (session?: object) =>
  execFileSync(process.execPath, [
    '--eval',
    `require(${JSON.stringify(expoSettings)}).setSessionAsync(${JSON.stringify(session)})`,
  ]);

let home: string;

beforeEach(() => {
  home = mkdtempSync(join(tmpdir(), 'home-'));
  vi.stubEnv('HOME', home).stubEnv('USERPROFILE', home).stubEnv('EXPO_TOKEN', undefined);
});

afterEach(() => {
  vi.unstubAllEnvs();
  rmSync(home, { recursive: true });
});

test('Expo is online only between a login and a logout', () => {
  expect(expoNeedsNetwork([])).toBe(false);
  storeSession({ sessionSecret: 'made-up', username: 'someone' });
  expect(expoNeedsNetwork([])).toBe(true);
  storeSession(undefined);
  expect(expoNeedsNetwork([])).toBe(false);
});

test('a tunnel or a token puts it online too', () => {
  expect(expoNeedsNetwork(['--tunnel'])).toBe(true);
  vi.stubEnv('EXPO_TOKEN', 'made-up');
  expect(expoNeedsNetwork([])).toBe(true);
});
