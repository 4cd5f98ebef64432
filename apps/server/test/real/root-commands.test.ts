import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { startBrokenHub } from '../support/hub';
import { holdPort } from '../support/machine';
import { MODEL_DIR, scratchFolder } from '../support/server';

const rootDir = join(import.meta.dirname, '../../../..');

function npmRun(script: string, settings: object) {
  const env = { ...process.env, HOST: '127.0.0.1', LOG_LEVEL: 'info', MODEL_DIR, ...settings };
  const npm = spawn('npm', ['run', script], { cwd: rootDir, env });
  const run = { npm, output: '', closed: once(npm, 'close') };
  for (const stream of [npm.stdout, npm.stderr]) stream.on('data', (text) => (run.output += text));
  return run;
}

// On Windows npm is a batch file, and there is no SIGTERM.
const posixTest = test.skipIf(process.platform === 'win32');

posixTest('npm run serve stops cleanly when npm gets SIGTERM', async () => {
  const run = npmRun('serve', { PORT: '0', CORES: '1' });
  await expect
    .poll(() => run.output)
    .toContain('"listening"')
    .finally(() => run.npm.kill());

  // The output closes only once the server itself has exited.
  await run.closed;
  expect(run.output).toContain('"stopping"');
});

posixTest('npm start names a taken port before it downloads anything', async () => {
  const { port, release } = await holdPort();
  const noModel = { MODEL_DIR: await scratchFolder(), HF_ENDPOINT: await startBrokenHub() };
  const run = npmRun('start', { PORT: String(port), ...noModel });

  const [code] = await run.closed.finally(release);

  expect([code, run.output]).toEqual([1, expect.stringContaining(`Port ${port} is already in`)]);
  expect(run.output).not.toContain('download');
});

posixTest('npm start explains a failed download, and does not start Expo', async () => {
  const noModel = { MODEL_DIR: await scratchFolder(), HF_ENDPOINT: await startBrokenHub() };
  const run = npmRun('start', { PORT: '0', ...noModel });

  const [code] = await run.closed;

  expect([code, run.output]).toEqual([1, expect.stringMatching(/download[^]*"npm start" again/)]);
  expect(run.output).not.toContain('Metro');
});
