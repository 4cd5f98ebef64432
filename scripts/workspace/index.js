// The root commands. Plain JavaScript on Node's own modules, since it runs before any install.
import { resolve } from 'node:path';
import { commands } from './commands.js';
import { installDependencies, refuseLinkedGitInstall } from './install.js';
import { callerDir, stopWithParent } from './processes.js';

const FOLDER_SETTINGS = [
  'MODEL_DIR',
  'PHOTOS_DIR',
  'EVERYDAY_PHOTOS_DIR',
  'CASES_DIR',
  'FORMATS_DIR',
];

const [name = '', ...args] = process.argv.slice(2);

// npm runs scripts in the root, but a relative path means what it meant where it was typed.
for (const setting of FOLDER_SETTINGS) {
  const folder = process.env[setting];
  if (folder) process.env[setting] = resolve(callerDir, folder);
}
process.env.EXPO_NO_TELEMETRY = '1';

try {
  const command = commands[name];
  if (!command) throw new Error(`The commands are: ${Object.keys(commands).join(', ')}.`);
  // pnpm calls `prepare` from within its own install. Only npm's packing needs it.
  const isInsidePnpm = name === 'prepare' && process.env.npm_config_user_agent?.startsWith('pnpm');
  if (!isInsidePnpm) {
    stopWithParent();
    refuseLinkedGitInstall();
    await installDependencies();
    await command(args);
  }
} catch (error) {
  console.error(`\n${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
