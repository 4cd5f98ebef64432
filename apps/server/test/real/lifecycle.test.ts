import { beforeAll, expect, test } from 'vitest';
import { beginUpload, call, expectRefusal, sendPhoto } from '../support/client';
import { landscape } from '../support/pictures';
import { startServerForTest } from '../support/server';

const ONE_WORKER = { CORES: '1', MAX_QUEUE: '32' };

let photo: Buffer;
beforeAll(async () => void (photo = await landscape().jpeg().toBuffer()));

/** Sends several photos, and returns at the first answer: the model is then at work on the next. */
async function keepModelBusy(url: string) {
  const uploads = Array.from({ length: 8 }, () => beginUpload(url));
  await Promise.all(uploads.map((upload) => upload.write(photo)));
  // Each upload has been accepted by the time that a later request is answered.
  await sendPhoto(url, photo);
  await Promise.all(uploads.map((upload) => upload.finish()));
  await Promise.race(uploads.map((upload) => upload.reply));
  return uploads;
}

test('clients that leave in mid-inference do the server no harm', async () => {
  const server = await startServerForTest({ env: ONE_WORKER });

  for (let round = 0; round < 3; round += 1) {
    for (const upload of await keepModelBusy(server.url)) upload.leave();
  }

  expect((await sendPhoto(server.url, photo)).status).toBe(200);
  const { code, output } = await server.stop();
  expect(code).toBe(0);
  expect(output).toContain('client left');
  expect(output).not.toContain('"level":50');
});

test('stopping just after the last client has left does not abort the busy model', async () => {
  const server = await startServerForTest({ env: ONE_WORKER });
  for (const upload of await keepModelBusy(server.url)) upload.leave();
  expect(await server.stop()).toMatchObject({ code: 0, signal: null });
});

test.skipIf(process.platform === 'win32').each(['SIGTERM', 'SIGINT'] as const)(
  '%s finishes the photos in flight, then exits cleanly',
  async (signal) => {
    const server = await startServerForTest({ env: ONE_WORKER });
    const stillUploading = beginUpload(server.url);
    await stillUploading.write(photo);
    const uploads = await keepModelBusy(server.url);

    server.child.kill(signal);
    for (const upload of uploads) expect((await upload.reply).status).toBe(200);
    server.child.kill(signal);
    await stillUploading.finish();

    expect((await stillUploading.reply).status).toBe(200);
    expect(await server.exit).toMatchObject({ code: 0, signal: null });
  },
);

test('a full queue gets 503 with Retry-After, while /health answers', async () => {
  const server = await startServerForTest({ env: { CORES: '1', MAX_QUEUE: '2' } });

  const burst = Array.from({ length: 30 }, () => sendPhoto(server.url, photo));
  await Promise.race(burst);
  expect((await call(`${server.url}/health`)).status).toBe(200);

  const refused = (await Promise.all(burst)).filter(({ status }) => status !== 200);
  expect(refused.length).toBeGreaterThan(0);
  expect(refused.length).toBeLessThan(burst.length - 1);
  for (const reply of refused) {
    expectRefusal(reply, 503, 'busy', /./);
    expect(reply.headers.get('Retry-After')).toBe('2');
  }
  expect((await sendPhoto(server.url, photo)).status).toBe(200);
});
