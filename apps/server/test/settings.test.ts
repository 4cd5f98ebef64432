import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { showDownloadProgress } from '../src/lib/download-progress';
import { readSettings } from '../src/settings';

test('the defaults listen on loopback and trust no proxy', () => {
  const settings = readSettings({});
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 8787, RATE_LIMIT_PER_MINUTE: 120 });
  expect(settings.TRUST_PROXY).toBeUndefined();
});

test('empty variables count as unset, and spaces and relative folders just work', () => {
  expect(readSettings({ HOST: '', PORT: ' 9000 ', MODEL_DIR: 'my model' })).toEqual({
    ...readSettings({}),
    PORT: 9000,
    MODEL_DIR: resolve('my model'),
  });
});

test.each([
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['CORES', '0'],
  ['RATE_LIMIT_PER_MINUTE', '-1'],
  ['RATE_LIMIT_PER_MINUTE', '1.5'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/40'],
  ['CORS_ORIGINS', 'localhost:8081'],
  ['CORS_ORIGINS', 'pets.example.com'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(
    new RegExp(`^${name} must be .*, but it is "${value}"\\.$`),
  );
});

test('every wrong setting is reported at once', () => {
  expect(() => readSettings({ PORT: 'x', CORES: 'y' })).toThrow(/^PORT .*\nCORES /);
});

test.each([
  ['a terminal redraws one line', true, 101, 1],
  ['a log gets a line for each tenth', false, 11, 11],
])('download progress: %s', (_name, isTTY, writes, lines) => {
  const written: string[] = [];
  const show = showDownloadProgress({ isTTY, write: (text) => written.push(text) });
  for (let step = 0; step <= 1000; step += 1) show({ receivedBytes: step * 4e5, totalBytes: 4e8 });

  expect(written.shift()).toMatch(/the next start resumes/);
  expect(written).toHaveLength(writes);
  expect(written.join('').match(/\n/g)).toHaveLength(lines);
  expect(written.at(-1)).toMatch(/100% of 400 MB\n$/);
});
