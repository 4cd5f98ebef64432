import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { prepareModel } from '../../src/recognition/model/prepare';
import { scratchFolder } from '../support/server';

const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

const PUBLISHED = 'header|text tower|image tower';
const encoder: any = {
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
  sha256: sha256('HEADER|IMAGE TOWER'),
};

const FAULTS = {
  'answered 404': (res: any) => res.writeHead(404).end(),
  'answered 200': (res: any) => res.end(PUBLISHED),
  'checksum is wrong': (res: any, part: string) => res.writeHead(206).end(part.replace('e', 'x')),
  'other side closed': (res: any, part: string) =>
    res.writeHead(206, { 'Content-Length': part.length }).write(part[0], () => res.destroy()),
};

async function setUp() {
  const hub: any = { requests: 0 };
  const server = createServer((req, res) => {
    hub.requests++;
    const [first, last] = req.headers.range!.match(/\d+/g)!.map(Number);
    const part = PUBLISHED.slice(first, last + 1);
    if (hub.fault) hub.fault(res, part);
    else res.writeHead(206).end(part);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  vi.stubEnv('HF_ENDPOINT', `http://127.0.0.1:${(server.address() as any).port}/`);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    server.close();
  });
  const folder = await scratchFolder();
  const progress = vi.fn();
  const prepare = (changes = {}) => prepareModel(folder, progress, [{ ...encoder, ...changes }]);
  return { hub, folder, progress, prepare, model: join(folder, 'model.onnx') };
}

test('downloads only the wanted ranges, with progress, and only once', async () => {
  const { hub, folder, progress, prepare, model } = await setUp();
  await prepare();
  await prepare();
  expect(await readFile(model, 'utf8')).toBe('HEADER|IMAGE TOWER');
  expect(await readdir(folder)).toEqual(['model.onnx']);
  expect(progress).toHaveBeenLastCalledWith({ receivedBytes: 18, totalBytes: 18 });
  expect(hub.requests).toBe(2);
});

test.each(Object.entries(FAULTS))(
  'a failure (%s) is named, leaves nothing, and the next try works',
  async (cause, fault) => {
    const { hub, folder, prepare, model } = await setUp();
    hub.fault = fault;
    await expect(prepare()).rejects.toThrow(new RegExp(`Could not download maker/model.*${cause}`));
    expect(await readdir(folder)).toEqual([]);

    hub.fault = undefined;
    await prepare();
    expect(await readFile(model, 'utf8')).toBe('HEADER|IMAGE TOWER');
  },
);

test('a model damaged on disk is replaced', async () => {
  const { prepare, model } = await setUp();
  await writeFile(model, 'HEADER|IMA');
  await prepare();
  expect(await readFile(model, 'utf8')).toBe('HEADER|IMAGE TOWER');
});

test('a conversion that the head was not fitted on is not kept', async () => {
  const { folder, prepare } = await setUp();
  await expect(prepare({ convert: () => Buffer.from('other') })).rejects.toThrow('did not convert');
  expect(await readdir(folder)).toEqual([]);
});

test("an abandoned download is cleared away, and another process's is not", async () => {
  const { folder, prepare, model } = await setUp();
  for (const name of ['old.partial', 'live.partial']) await writeFile(join(folder, name), 'half');
  await utimes(join(folder, 'old.partial'), 0, 0);
  await prepare();
  expect((await readdir(folder)).sort()).toEqual(['live.partial', 'model.onnx']);

  await utimes(join(folder, 'live.partial'), 0, 0);
  await prepare();
  expect(await readdir(folder)).toEqual(['model.onnx']);
  expect(await readFile(model, 'utf8')).toBe('HEADER|IMAGE TOWER');
});
