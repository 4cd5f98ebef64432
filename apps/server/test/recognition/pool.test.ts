import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { decodePhoto } from '../../src/recognition/decode';
import { startRecognition } from '../../src/recognition/pool';
import { plain } from '../support/pictures';
import { scratchFolder } from '../support/server';

vi.mock('../../src/recognition/decode', { spy: true });

const [PLAIN, FATAL, HELD] = await Promise.all(
  [10, 13, 20].map((width) =>
    sharp({ create: { width, height: 10, channels: 3, background: 'grey' } })
      .png()
      .toBuffer(),
  ),
);
const stays = new AbortController().signal;

async function setUp() {
  const modelDir = await scratchFolder();
  const workerFile = new URL('./scripted-worker.js', import.meta.url);
  const recognition = await startRecognition({ modelDir, cores: 1, maxQueue: 2, workerFile });
  onTestFinished(() => recognition.close());
  return { recognition, release: () => writeFile(join(modelDir, 'go'), '') };
}

test('a worker that dies fails its own photo alone, and is replaced', async () => {
  const { recognition } = await setUp();
  await expect(recognition.identify(FATAL, stays)).rejects.toThrow('worker exited');
  expect(await recognition.identify(PLAIN, stays)).toEqual({ seen: 1 });
});

test('past the queue, photos are refused; waiting ones whose client left never reach the model', async () => {
  const { recognition, release } = await setUp();
  const client = new AbortController();
  const outcomes = Array.from({ length: 4 }, () =>
    recognition.identify(HELD, client.signal).then(
      () => 'answered',
      (error) => (error.code === 'busy' ? 'busy' : error.name),
    ),
  );
  expect(await Promise.race(outcomes)).toBe('busy');
  client.abort();
  await release();

  expect((await Promise.all(outcomes)).sort()).toEqual([
    'AbortError',
    'AbortError',
    'answered',
    'busy',
  ]);
  // The warm-up, the one answered and this one.
  expect(await recognition.identify(PLAIN, stays)).toEqual({ seen: 3 });
});

test('photos that are slow to decode take turns, and neither delay nor crowd out the others', async () => {
  const { recognition } = await setUp();
  const slow = await plain(2000, 2000).png().toBuffer();
  let finishDecode;
  vi.mocked(decodePhoto)
    .mockClear()
    .mockReturnValueOnce(new Promise((done) => (finishDecode = done)));
  const outcomes = Array.from({ length: 10 }, () =>
    recognition.identify(slow, stays).then(
      () => 'answered',
      (error) => error.code,
    ),
  );
  expect(await Promise.race(outcomes)).toBe('busy');
  expect(decodePhoto).toHaveBeenCalledTimes(1);

  expect(await recognition.identify(PLAIN, stays)).toEqual({ seen: 2 });

  finishDecode({ pixels: new Uint8Array(3), width: 1, height: 1 });
  expect((await Promise.all(outcomes)).sort()).toEqual([...Array(9).fill('answered'), 'busy']);
});
