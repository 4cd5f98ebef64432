import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { BUNDLE, runServer, startServer } from '../../launch';
import { readSettings } from '../../src/settings';

export const { MODEL_DIR } = readSettings({ MODEL_DIR: process.env.MODEL_DIR });

export const runCommand = ({ args = [], env = {} }: any) =>
  runServer({ command: [process.execPath, BUNDLE, ...args], env });

/** The real server, with the real model, until the test ends. */
export async function startServerForTest({ env, ...options }: any = {}) {
  const server = await startServer({ ...options, env: { MODEL_DIR, ...env } });
  onTestFinished(async () => void (await server.stop()));
  return server;
}

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'petbreed-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}
