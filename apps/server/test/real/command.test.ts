import { expect, test } from 'vitest';
import manifest from '../../../../package.json';
import { settingsSchema } from '../../src/settings';
import { startBrokenHub } from '../support/hub';
import { holdPort } from '../support/machine';
import { runCommand, scratchFolder, startServerForTest } from '../support/server';

const STACK_TRACE = /^\s+at /m;

test('--help lists every setting, even when one is wrong', async () => {
  const { code, output } = await runCommand({ args: ['--help'], env: { PORT: 'x' } }).exit;
  expect(code).toBe(0);
  for (const name of Object.keys(settingsSchema.shape)) expect(output).toContain(name);
});

test("--version is the installed package's", async () => {
  expect((await runCommand({ args: ['--version'] }).exit).output).toBe(`${manifest.version}\n`);
});

test.each([
  ['an unknown option', { args: ['--port', '80'] }, /Unknown option '--port'[^]*PORT/],
  ['a wrong setting', { env: { PORT: 'eighty' } }, /PORT must be a whole number/],
])('%s stops the command with its cause', async (_name, options, cause) => {
  const { code, output } = await runCommand(options).exit;
  expect([code, output]).toEqual([1, expect.stringMatching(cause)]);
  expect(output).not.toMatch(STACK_TRACE);
});

test('a taken port is explained, and the next try works', async () => {
  const { port, release } = await holdPort();
  const env = { PORT: String(port), CORES: '1' };

  const { code, output } = await runCommand({ env }).exit.finally(release);

  expect([code, output]).toEqual([1, expect.stringContaining(`Port ${port} is already in use`)]);
  expect((await startServerForTest({ env })).url).toBe(`http://127.0.0.1:${port}`);
});

test('a failed download is explained, and the server never listens', async () => {
  const env = { HF_ENDPOINT: await startBrokenHub(), MODEL_DIR: await scratchFolder() };
  const { code, output } = await runCommand({ env }).exit;

  expect([code, output]).toEqual([1, expect.stringMatching(/404/)]);
  expect(output).not.toContain('listening');
  expect(output).not.toMatch(STACK_TRACE);
});
