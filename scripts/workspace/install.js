import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { rootDir, runPnpm } from './processes.js';

const stampFile = join(rootDir, 'node_modules', '.pnpm', 'installed.sha256');

/** Installs the workspace, unless the last complete install was of this very lockfile. */
export async function installDependencies() {
  const stamp = createHash('sha256')
    .update(readFileSync(join(rootDir, 'pnpm-lock.yaml')))
    .update(`${process.platform} ${process.arch}`)
    .digest('hex');
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;

  console.error('Installing dependencies...');
  // No dependency needs its install script, and the root's own would call this again.
  await runPnpm('Installing dependencies', 'install --frozen-lockfile --ignore-scripts');
  writeFileSync(stampFile, stamp);
}

/**
 * npm prepares a global install from git by linking its temporary clone into place, then deletes
 * the clone, which ends in pages of ENOENT. Stop before that, with the flag that avoids it.
 */
export function refuseLinkedGitInstall() {
  const { _PACOTE_NO_PREPARE_: gitUrl, npm_config_global, npm_config_install_links } = process.env;
  if (gitUrl && npm_config_global === 'true' && npm_config_install_links !== 'true') {
    throw new Error('To install globally from git, add --install-links to the npm command.');
  }
}
