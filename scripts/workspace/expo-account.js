import { existsSync, readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

function isSignedIn() {
  if (process.env.EXPO_TOKEN) return true;
  const state = join(homedir(), '.expo', 'state.json');
  return existsSync(state) && readFileSync(state, 'utf8').includes('"sessionSecret"');
}

/**
 * Offline, Expo starts on any connection and asks no questions. But it then ignores `--tunnel`, and
 * the sign-in that Expo Go on an iPhone insists on.
 * @param {string[]} expoArgs
 */
export const expoNeedsNetwork = (expoArgs) => isSignedIn() || expoArgs.includes('--tunnel');
