import { readdir, readFile, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { BUNDLE } from '../../launch';
import { beginUpload, MB, sendPhoto } from '../support/client';
import { isInstalled } from '../support/machine';
import { landscape } from '../support/pictures';
import { MODEL_DIR, scratchFolder, startServerForTest } from '../support/server';

const SECRET = 'Biscuit lives at 12 Elm Street';

/** Sends a marked photo down each path: answered, large, damaged, misplaced and abandoned. */
async function sendMarkedPhotos(url: string) {
  const photo = await landscape()
    .withExif({ IFD0: { ImageDescription: SECRET } })
    .jpeg()
    .toBuffer();
  const name = `${SECRET}.jpg`;
  const abandoned = beginUpload(url);
  await abandoned.write(photo);
  const replies = [
    await sendPhoto(url, photo, { name }),
    await sendPhoto(url, Buffer.concat([photo, Buffer.alloc(14 * MB, SECRET)]), { name }),
    await sendPhoto(url, photo.subarray(0, 4000), { name }),
    await sendPhoto(url, photo, { name, field: SECRET }),
    await sendPhoto(url, SECRET, { name }),
  ];
  abandoned.leave();
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 422, 400, 415]);
}

async function describeFiles(folder: string) {
  const names = await readdir(folder, { recursive: true });
  return Promise.all(names.map(async (name) => [name, (await stat(join(folder, name))).mtimeMs]));
}

test('no photo reaches the logs, or the folders that the server knows', async () => {
  const home = await scratchFolder();
  const env = { HOME: home, USERPROFILE: home, TMPDIR: home, TEMP: home, XDG_CACHE_HOME: home };
  const server = await startServerForTest({ cwd: home, env });
  const modelFiles = await describeFiles(MODEL_DIR);

  await sendMarkedPhotos(server.url);
  const { output } = await server.stop();

  expect(await readdir(home)).toEqual([]);
  expect(await describeFiles(MODEL_DIR)).toEqual(modelFiles);
  expect(output).not.toContain('Biscuit');
  // With every field known and every line short, no encoding of a photo has anywhere to hide.
  const fields = 'level time pid hostname msg url req route status code responseTime'.split(' ');
  const lines = output.trim().split('\n');
  expect(lines.length).toBeGreaterThan(5);
  for (const line of lines) {
    expect(fields).toEqual(expect.arrayContaining(Object.keys(JSON.parse(line))));
    expect(line.length).toBeLessThan(300);
  }
});

test.skipIf(!isInstalled('strace'))(
  'under strace, the server writes to no file and makes no outgoing connection',
  async () => {
    const traceFile = join(await scratchFolder(), 'trace');
    const calls = 'trace=/^(open|openat2?|creat|bind|connect|sendto|sendm?msg)$';
    const strace = ['strace', '-f', '--seccomp-bpf', '-e', calls, '-o', traceFile];
    const server = await startServerForTest({ command: [...strace, process.execPath, BUNDLE] });

    await sendMarkedPhotos(server.url);
    await server.stop();

    const trace = (await readFile(traceFile, 'utf8')).split('\n');
    const matching = (pattern: RegExp) => trace.filter((line) => pattern.test(line));
    expect(trace.some((line) => line.includes(join(dirname(BUNDLE), 'worker.js')))).toBe(true);
    expect(matching(/O_WRONLY|O_RDWR|O_CREAT|creat\(/)).toEqual([]);
    expect(matching(/connect\(|AF_INET/)).toEqual([expect.stringMatching(/bind\(.*127\.0\.0\.1/)]);
  },
);
