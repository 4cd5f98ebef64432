import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expoNeedsNetwork } from './expo-account.js';
import { binOf, rootDir } from './processes.js';

/** @typedef {import('node:child_process').ChildProcess} ChildProcess */

/**
 * Fails before a long download rather than after it. The server explains any other listening error.
 * @param {string} host
 * @param {number} port
 */
async function checkPortIsFree(host, port) {
  const probe = createServer();
  try {
    await once(probe.listen(port, host), 'listening');
    await once(probe.close(), 'close');
  } catch (error) {
    if (/** @type {NodeJS.ErrnoException} */ (error).code !== 'EADDRINUSE') return;
    throw new Error(
      `Port ${port} is already in use, perhaps by another "npm start".\n` +
        'Stop the program that has it, or set PORT to a free port, and try again.',
      { cause: error },
    );
  }
}

/**
 * Starts the server, then Expo once the model is ready. When either ends, so does the other.
 * @param {string} serverEntry
 * @param {string[]} expoArgs
 */
export async function startAppAndServer(serverEntry, expoArgs) {
  // A phone reaches the server as it reaches Expo, over the local network.
  const HOST = process.env.HOST || '0.0.0.0';
  const PORT = process.env.PORT || '8787';
  const LOG_LEVEL = process.env.LOG_LEVEL || 'warn';
  // Each core's worker holds a copy of the model, and one person sends one photo at a time.
  const CORES = process.env.CORES || '2';
  const EXPO_OFFLINE = process.env.EXPO_OFFLINE || (expoNeedsNetwork(expoArgs) ? '0' : '1');
  await checkPortIsFree(HOST, Number(PORT));

  /** @type {ChildProcess[]} */
  const children = [];
  let isStopping = false;
  const stopAll = () => {
    isStopping = true;
    for (const child of children) child.kill();
  };
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

  /** Resolves to whether the child failed by itself. @param {ChildProcess} child */
  const supervise = async (child) => {
    children.push(child);
    const [code, signal] = await once(child, 'exit');
    const hasFailed = !isStopping && code !== 0 && signal !== 'SIGINT';
    stopAll();
    return hasFailed;
  };

  const server = fork(serverEntry, {
    env: { ...process.env, HOST, PORT, LOG_LEVEL, CORES },
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const serverFailed = supervise(server);
  let expoFailed = Promise.resolve(false);

  server.once('message', (/** @type {{ url: string }} */ { url }) => {
    if (isStopping) return;
    const port = new URL(url).port || '80';
    console.log(`The recognition server is ready on port ${port}. Ctrl-C stops it and the app.\n`);
    const expo = spawn(process.execPath, [binOf('expo', 'apps/mobile'), 'start', ...expoArgs], {
      cwd: join(rootDir, 'apps', 'mobile'),
      env: { ...process.env, EXPO_OFFLINE, EXPO_PUBLIC_SERVER_PORT: port },
      // Expo draws its QR code and reads keys only on the terminal itself.
      stdio: 'inherit',
    });
    expoFailed = supervise(expo);
  });

  if (await serverFailed) {
    throw new Error(
      'The server stopped, for the reason above. Mend that and run "npm start" again.',
    );
  }
  if (await expoFailed) {
    throw new Error('Expo stopped. If its port is taken, try "npm start -- --port 8082".');
  }
}
