import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const rootDir = fileURLToPath(new URL('../..', import.meta.url));
export const callerDir = process.env.INIT_CWD ?? process.cwd();

/** @param {string} path */
const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/**
 * The script behind a package's command. Node runs it directly, so that no shell has to quote the
 * arguments, and signals reach it on every platform.
 * @param {string} name The package, and its command
 * @param {string} [dependent] The workspace folder that depends on it
 */
export function binOf(name, dependent = '.') {
  const require = createRequire(join(rootDir, dependent, 'package.json'));
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = readJson(manifest);
  return join(dirname(manifest), typeof bin === 'string' ? bin : bin[name]);
}

/**
 * Waits for a child, passing on a request to stop, and throws unless it succeeds.
 * @param {string} label
 * @param {import('node:child_process').ChildProcess} child
 */
async function succeed(label, child) {
  const stop = () => child.kill();
  process.on('SIGTERM', stop);
  const [code] = await once(child, 'exit').finally(() => process.off('SIGTERM', stop));
  if (code !== 0) throw new Error(`${label} failed.`);
}

/**
 * @param {string} label What the error calls this step
 * @param {string[]} args A script and its arguments
 * @param {string} [cwd]
 */
export function runNode(label, args, cwd = rootDir) {
  return succeed(label, spawn(process.execPath, args, { cwd, stdio: 'inherit' }));
}

/**
 * Runs the pinned pnpm through npx, which is a batch file on Windows and so needs a shell.
 * @param {string} label What the error calls this step
 * @param {string} args Fixed text, never a user's input
 */
export function runPnpm(label, args) {
  const { packageManager } = readJson(join(rootDir, 'package.json'));
  const command = `npx --yes --prefer-offline ${packageManager} ${args}`;
  // Under `npm install --global` and `npm pack`, npm hands down settings that are not meant for npx.
  const env = { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false' };
  return succeed(label, spawn(command, { cwd: rootDir, env, shell: true, stdio: 'inherit' }));
}

/** A SIGTERM to npm ends only the shell between us where that is dash, so watch for its going. */
export function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 250).unref();
}
