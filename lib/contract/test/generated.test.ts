import { execSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { expect, onTestFinished, test } from 'vitest';

const packageDir = join(import.meta.dirname, '..');
const committed = join(packageDir, 'src', 'generated.ts');

test('src/generated.ts is current with openapi.yaml', { timeout: 120_000 }, async () => {
  const folder = await mkdtemp(join(tmpdir(), 'contract-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const fresh = join(folder, 'generated.ts');

  execSync('orval', { cwd: packageDir, env: { ...process.env, CONTRACT_OUTPUT: fresh } });

  const style = { ...(await resolveConfig(committed)), filepath: committed };
  expect(await readFile(committed, 'utf8'), 'Run `npm run generate` in lib/contract').toBe(
    await format(await readFile(fresh, 'utf8'), style),
  );
});
