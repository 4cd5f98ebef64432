import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const BUNDLE = fileURLToPath(new URL('./dist/index.js', import.meta.url));

export interface LaunchOptions {
  /** The program and its arguments. The default is the built server. */
  command?: [string, ...string[]];
  /** Laid over this process's environment. */
  env?: NodeJS.ProcessEnv;
  cwd?: string;
}

const FOR_MEASURING = { HOST: '127.0.0.1', PORT: '0', RATE_LIMIT_PER_MINUTE: '0' };

/** Runs a server for a test or a benchmark: on a free loopback port, with no rate limit. */
export function runServer({ command = [process.execPath, BUNDLE], env, cwd }: LaunchOptions = {}) {
  const [program, ...args] = command;
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...FOR_MEASURING, ...env },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  let output = '';
  const streams = [child.stdout, child.stderr].filter((stream) => stream !== null);
  for (const stream of streams) stream.on('data', (text) => (output += text));
  const ended = Promise.all([once(child, 'exit'), ...streams.map((each) => once(each, 'end'))]);
  const exit = ended.then(() => ({ code: child.exitCode, signal: child.signalCode, output }));
  return { child, exit };
}

/** Resolves once the server sends its `{ url }`. It stops when its channel to us closes. */
export async function startServer(options?: LaunchOptions) {
  const { child, exit } = runServer(options);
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
