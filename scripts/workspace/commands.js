import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { binOf, callerDir, rootDir, runNode, runPnpm } from './processes.js';
import { startAppAndServer } from './start.js';

/** Imported late, since it needs the installed packages. */
async function buildServer() {
  const builder = await import('../../apps/server/build.js');
  return builder.buildServer();
}

/** Fetching it ahead of the tests shows the progress, and keeps it out of their timeouts. */
async function downloadModel() {
  await runNode('Downloading the model', [await buildServer(), '--download-model']);
}

/**
 * @param {string} label
 * @param {string[]} args
 */
async function runPlaywright(label, args) {
  await downloadModel();
  const folder = join(rootDir, 'e2e');
  const playwright = join(folder, 'node_modules', '@playwright', 'test', 'cli.js');
  await runNode(label, [playwright, 'test', ...args], folder);
}

/** One package at a time, since each test runner takes all the cores. @param {string} script */
const inEachPackage = (script) => `--filter "@petbreed/*" --workspace-concurrency=1 run ${script}`;

/** @param {string} name */
const tool = (name) => async (/** @type {string[]} */ args) => {
  const folder = join(rootDir, 'scripts');
  const tsx = [binOf('tsx', 'scripts'), '--tsconfig', join(folder, 'tsconfig.json')];
  await runNode(`npm run ${name}`, [...tsx, join(folder, name, 'index.ts'), ...args], callerDir);
};

/** @type {Record<string, (args: string[]) => Promise<unknown>>} */
export const commands = {
  start: async (args) => startAppAndServer(await buildServer(), args),

  async serve(args) {
    const server = await buildServer();
    // The server takes over this process, so that signals reach it directly.
    process.argv = [process.execPath, server, ...args];
    await import(pathToFileURL(server).href);
  },

  async test() {
    await runNode('The lint check', [binOf('eslint'), '--max-warnings=0']);
    await runNode('The format check', [binOf('prettier'), '--check', '.']);
    await runPnpm('The type check', inEachPackage('typecheck'));
    await downloadModel();
    await runPnpm('A test', inEachPackage('test'));
  },

  'test:browser': (args) => runPlaywright('A browser test', args),

  format: () => runNode('Formatting', [binOf('prettier'), '--write', '--log-level=warn', '.']),

  fit: tool('fit'),
  evaluate: tool('evaluate'),
  async bench(args) {
    await buildServer();
    await tool('bench')(args);
  },
  'bench:app': (args) => runPlaywright('The benchmark', ['--config=bench.config.ts', ...args]),

  portraits: tool('portraits'),

  prepare: buildServer,
};
