import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as files from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { showDownloadProgress } from '../../src/lib/download-progress';
import { prepareModel } from '../../src/recognition/model/prepare';
import { startHub, startProxy } from '../support/hub';
import { holdPort } from '../support/machine';
import { scratchFolder } from '../support/server';

vi.mock('node:timers/promises', () => ({ setTimeout: vi.fn() }));
// Real, but open to failure on demand: tests may run as root, whom no permission stops.
vi.mock('node:fs/promises', { spy: true });
afterEach(() => void vi.unstubAllEnvs().resetAllMocks());

const { readdir, readFile, writeFile } = files;
const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');
const waits = () => vi.mocked(sleep).mock.calls.map(([ms]) => ms! / 1000);
const diskError = (code: string, text: string) =>
  Object.assign(new Error(`${code}: ${text}`), { code, syscall: 'write' });

const PUBLISHED = 'header|text tower|image tower';
const CONVERTED = 'HEADER|IMAGE TOWER';
const recipe: any = {
  checkpoint: {
    repository: 'maker/model',
    revision: 'abc',
    name: 'model.safetensors',
    ranges: [
      [0, 7],
      [18, 29],
    ],
    sha256: sha256('header|image tower'),
  },
  convert: (path: string) => Buffer.from(readFileSync(path, 'utf8').toUpperCase()),
  fileName: 'model.onnx',
  sha256: sha256(CONVERTED),
};

const whole = (res, part) => res.writeHead(206).end(part);
const status = (code, headers?) => (res) => res.writeHead(code, headers).end();
const dropAfter = (bytes) => (res, part) => {
  res.writeHead(206, { 'Content-Length': part.length }).flushHeaders();
  res.write(part.slice(0, bytes));
  setTimeout(() => res.destroy(), 30);
};

async function setUp() {
  const hub = await startHub(PUBLISHED);
  vi.stubEnv('HF_ENDPOINT', `${hub.url}/`);
  for (const name of ['http_proxy', 'https_proxy', 'no_proxy']) {
    vi.stubEnv(name, undefined).stubEnv(name.toUpperCase(), undefined);
  }
  const folder = await scratchFolder();
  const shown: string[] = [];
  const progress = showDownloadProgress({ write: (line) => shown.push(line) });
  const prepare = (changes = {}) => prepareModel(folder, progress, [{ ...recipe, ...changes }]);
  const expectOnlyTheModel = async () => {
    expect(await readdir(folder)).toEqual(['model.onnx']);
    expect(await readFile(join(folder, 'model.onnx'), 'utf8')).toBe(CONVERTED);
  };
  return { hub, folder, shown, prepare, expectOnlyTheModel };
}

test('downloads only the wanted ranges, with progress, and only once', async () => {
  const { hub, shown, prepare, expectOnlyTheModel } = await setUp();
  await prepare();
  await prepare();
  await expectOnlyTheModel();
  expect(hub.ranges).toEqual(['0-6', '18-28']);
  expect(shown.at(-1)).toMatch(/100%/);
});

test('servers that start together all end with the model', async () => {
  const { hub, prepare, expectOnlyTheModel } = await setUp();
  hub.faults.push((res, part) => setTimeout(() => whole(res, part), 200));
  await Promise.all([prepare(), prepare(), prepare(), prepare()]);
  await expectOnlyTheModel();
});

describe('a poor connection', () => {
  test('a drop resumes at the next byte, and says why it waits', async () => {
    const { hub, shown, prepare, expectOnlyTheModel } = await setUp();
    hub.faults.push(whole, dropAfter(9));
    await prepare();
    await expectOnlyTheModel();
    expect(hub.ranges).toEqual(['0-6', '18-28', '27-28']);
    expect(shown.join('')).toContain('the connection dropped. Trying again in 1 s.');
  });

  test('any number of drops is outlasted while bytes still arrive', async () => {
    const drops = fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 8, maxLength: 18 });
    await fc.assert(
      fc.asyncProperty(drops, async (lengths) => {
        const { hub, prepare, expectOnlyTheModel } = await setUp();
        hub.faults.push(...lengths.map(dropAfter));
        await prepare();
        await expectOnlyTheModel();
      }),
      { seed: 1, numRuns: 5 },
    );
  });

  test('after a minute with no progress it stops, and the next start resumes', async () => {
    const { hub, folder, prepare, expectOnlyTheModel } = await setUp();
    hub.faults.push(whole, dropAfter(9), ...Array(6).fill(status(503)));
    await expect(prepare()).rejects.toThrow(/503 Service Unavailable\. Start again later\.$/);
    expect(waits()).toEqual([1, 2, 4, 8, 16, 30]);
    expect(await readdir(folder)).toHaveLength(1);

    hub.ranges.length = 0;
    await prepare();
    await expectOnlyTheModel();
    expect(hub.ranges).toEqual(['27-28']);
  });

  test.each([
    ['seconds', () => '90', 90, 90],
    ['a date', () => new Date(Date.now() + 90_000).toUTCString(), 60, 90],
    ['nonsense', () => 'soon', 1, 1],
  ])('a 429 whose Retry-After is %s is waited out', async (_form, header, least, most) => {
    const { hub, prepare, expectOnlyTheModel } = await setUp();
    hub.faults.push(status(429, { 'Retry-After': header() }));
    await prepare();
    await expectOnlyTheModel();
    expect(waits()).toEqual([expect.toSatisfy((wait) => wait >= least && wait <= most)]);
  });

  test('a hub that cannot be reached blames the connection', async () => {
    const { prepare } = await setUp();
    const { port, release } = await holdPort();
    await release();
    vi.stubEnv('HF_ENDPOINT', `http://127.0.0.1:${port}`);
    await expect(prepare()).rejects.toThrow(/ECONNREFUSED.*Check the connection/);
  });
});

test.each([
  [/404 Not Found\. Check HF_ENDPOINT/, status(404)],
  [/429 Too Many Requests\. Start again in 60 min/, status(429, { 'Retry-After': 3600 })],
  [/does not serve byte ranges/, (res) => res.end(PUBLISHED)],
  [/more than was asked for/, (res) => whole(res, PUBLISHED)],
  [/checksum is wrong/, (res, part) => whole(res, part.replace('e', 'x'))],
])('what waiting cannot mend is named at once: %s', async (cause, fault) => {
  const { hub, prepare, expectOnlyTheModel } = await setUp();
  hub.faults.push(fault);
  await expect(prepare()).rejects.toThrow(cause);
  expect(waits()).toEqual([]);

  await prepare();
  await expectOnlyTheModel();
});

test('an HF_ENDPOINT that is no address is named at once', async () => {
  const { prepare } = await setUp();
  vi.stubEnv('HF_ENDPOINT', 'my mirror');
  await expect(prepare()).rejects.toThrow('from my mirror: that is not a web address');
});

describe('a proxy', () => {
  test('carries the download, unless NO_PROXY names the hub', async () => {
    const { hub, folder, prepare, expectOnlyTheModel } = await setUp();
    const proxy = await startProxy(hub.url);
    vi.stubEnv('HTTP_PROXY', proxy.url);
    await prepare();
    await expectOnlyTheModel();
    expect(proxy.tunnels.splice(0)[0]).toEqual({ target: new URL(hub.url).host });

    await files.rm(join(folder, 'model.onnx'));
    vi.stubEnv('NO_PROXY', '127.0.0.1');
    await prepare();
    expect(proxy.tunnels).toEqual([]);
  });

  test('in HTTPS_PROXY is named when it refuses, and its password is not', async () => {
    const { hub, prepare } = await setUp();
    const proxy = await startProxy(hub.url, 407);
    vi.stubEnv('HF_ENDPOINT', hub.url.replace('http', 'https'));
    vi.stubEnv('HTTPS_PROXY', proxy.url.replace('//', '//me:secret@'));

    const { message } = await prepare().catch((error) => error);

    expect(message).toMatch(/the proxy answered 407\. Check HTTPS_PROXY/);
    expect(message).not.toContain('secret');
    expect(proxy.tunnels).toMatchObject([{ credentials: `Basic ${btoa('me:secret')}` }]);
  });

  test('that is no address is named at once', async () => {
    const { prepare } = await setUp();
    vi.stubEnv('HTTPS_PROXY', 'my proxy');
    await expect(prepare()).rejects.toThrow('a proxy is not an address like');
  });
});

describe('the folder', () => {
  const add = (folder: string, names: string[]) =>
    Promise.all(names.map((name) => writeFile(join(folder, name), 'old')));
  const partial = () => `.${randomUUID()}.partial`;

  test('a model damaged on disk is replaced', async () => {
    const { folder, prepare, expectOnlyTheModel } = await setUp();
    await add(folder, ['model.onnx']);
    await prepare();
    await expectOnlyTheModel();
  });

  test('a conversion with the wrong checksum is not kept', async () => {
    const { folder, prepare } = await setUp();
    const changes = { convert: () => Buffer.from('other') };
    await expect(prepare(changes)).rejects.toThrow('did not convert');
    expect(await readdir(folder)).not.toContain('model.onnx');
  });

  test.each([
    ['ENOSPC', 'no space left on device', /no space left on device\)\. Free some space/],
    ['EROFS', 'read-only file system', /read-only file system\)\. Check that this user can write/],
  ])('%s is named, and the download is not lost', async (code, text, cause) => {
    const { hub, prepare, expectOnlyTheModel } = await setUp();
    vi.mocked(writeFile).mockRejectedValueOnce(diskError(code, text));
    await expect(prepare()).rejects.toThrow(cause);

    await prepare();
    await expectOnlyTheModel();
    expect(hub.ranges).toHaveLength(2);
  });

  test("an earlier release's files are removed, and nobody else's", async () => {
    const { folder, prepare } = await setUp();
    const others = ['mine.onnx', 'film.partial', `other.onnx${partial()}`, 'model.onnx.bak'];
    await add(folder, [
      ...others,
      ...['vit-small-int8.onnx', 'vit-base-int8.onnx', 'siglip2-base-int8.onnx'],
      ...[`vit-base-int8.onnx${partial()}${partial()}`, `model.onnx${partial()}`],
    ]);
    await prepare();
    expect((await readdir(folder)).sort()).toEqual([...others, 'model.onnx'].sort());
  });

  test('they stay until the new model is in place', async () => {
    const { hub, folder, prepare } = await setUp();
    await add(folder, ['vit-base-int8.onnx']);
    hub.faults.push(status(404));
    await expect(prepare()).rejects.toThrow('404');
    expect(await readdir(folder)).toContain('vit-base-int8.onnx');
  });

  test('one that is read-only starts, whatever is left in it', async () => {
    const { hub, folder, prepare } = await setUp();
    await writeFile(join(folder, 'model.onnx'), CONVERTED);
    await add(folder, [`model.onnx${partial()}`, 'vit-base-int8.onnx']);
    vi.mocked(files.rm).mockRejectedValue(diskError('EROFS', 'read-only file system'));

    await prepare();

    expect(await readdir(folder)).toHaveLength(3);
    expect(hub.ranges).toEqual([]);
  });
});
