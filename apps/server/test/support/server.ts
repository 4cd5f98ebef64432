import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { readSettings, settingsSchema } from '../../src/settings';

export const BUNDLE = join(import.meta.dirname, '../../dist/index.js');
export const { MODEL_DIR } = readSettings({ MODEL_DIR: process.env.MODEL_DIR });

const withoutOwnSettings = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !(name in settingsSchema.shape)),
);

/** Runs the built command. `launcher` is a program to run it under. */
export function runCommand({ args = [], env = {}, cwd, launcher = [] }: any = {}) {
  const [program, ...rest] = [...launcher, process.execPath, BUNDLE, ...args];
  const child = spawn(program, rest, {
    cwd,
    env: { ...withoutOwnSettings, MODEL_DIR, PORT: '0', RATE_LIMIT_PER_MINUTE: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  let output = '';
  const streams = [child.stdout!, child.stderr!];
  for (const stream of streams) stream.on('data', (text) => (output += text));
  const ended = Promise.all([once(child, 'exit'), ...streams.map((each) => once(each, 'end'))]);
  const exit = ended.then(([[code, signal]]) => ({ code, signal, output }));
  return { child, exit };
}

/** The real server, with the real model. */
export async function startServer(options?: any) {
  const { child, exit } = runCommand(options);
  const [{ url }] = await Promise.race([
    once(child, 'message'),
    exit.then(({ output }) => Promise.reject(new Error(`The server did not start:\n${output}`))),
  ]);
  const stop = () => {
    if (child.connected) child.disconnect();
    return exit;
  };
  return { url: url as string, child, exit, stop };
}

export async function startServerForTest(options?: any) {
  const server = await startServer(options);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'petbreed-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A value for HF_ENDPOINT that has no model. */
export async function startBrokenHub() {
  const hub = createServer((_req, res) => res.writeHead(404).end()).listen(0, '127.0.0.1');
  onTestFinished(() => void hub.close());
  await once(hub, 'listening');
  return `http://127.0.0.1:${(hub.address() as AddressInfo).port}`;
}
