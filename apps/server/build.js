import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, stop } from 'esbuild';

const packageDir = fileURLToPath(new URL('.', import.meta.url));
const outdir = join(packageDir, 'dist');

/** Bundles the server and its worker side by side, and returns the path of the server's entry. */
export async function buildServer() {
  const rootManifest = JSON.parse(await readFile(join(packageDir, '../../package.json'), 'utf8'));
  const { outputFiles } = await build({
    absWorkingDir: packageDir,
    entryPoints: { index: 'src/index.ts', worker: 'src/recognition/worker.ts' },
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // These load files of their own, so the root package installs them beside the bundle.
    external: Object.keys(rootManifest.dependencies),
    // Bundled CommonJS packages call require().
    banner: {
      js: `import { createRequire as bundleRequire } from 'node:module';
const require = bundleRequire(import.meta.url);`,
    },
    write: false,
  });
  // esbuild's helper process would otherwise live as long as the server does.
  await stop();

  await mkdir(outdir, { recursive: true });
  for (const { path, contents } of outputFiles) {
    // A rename is atomic: a server that starts meanwhile never reads half a file.
    const draft = `${path}.${randomUUID()}.tmp`;
    await writeFile(draft, contents, { mode: 0o755 });
    await rename(draft, path);
  }
  return join(outdir, 'index.js');
}
