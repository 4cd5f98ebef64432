import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UploadBudget } from '../../src/lib/upload-budget';
import { UPLOAD_LIMITS } from '../../src/routes/identify';
import { startApp } from '../support/app';
import { beginUpload, call, expectRefusal, MB, sendPhoto } from '../support/client';

const unlimited = { RATE_LIMIT_PER_MINUTE: '0' };

test.each([
  ['number', UPLOAD_LIMITS.uploads, 10],
  ['bytes', 6, 15 * MB],
])('photos in memory are bounded in %s, and /health stays up', async (_bound, count, size) => {
  const app = await startApp(unlimited);
  const answerAll = app.holdAnswers();
  const photo = Buffer.alloc(size);
  const admitted = Array.from({ length: count }, () => sendPhoto(app.url, photo));
  await expect.poll(() => app.identify.mock.calls.length).toBe(count);

  const refused = await sendPhoto(app.url, photo);

  expectRefusal(refused, 503, 'busy', /too many photos/);
  expect(refused.headers.get('Retry-After')).toBe('2');
  expect((await call(`${app.url}/health`)).status).toBe(200);

  answerAll();
  for (const reply of await Promise.all(admitted)) expect(reply.status).toBe(200);
  expect((await sendPhoto(app.url, photo)).status).toBe(200);
});

test("large uploads that stall leave room for the app's photos", async () => {
  const app = await startApp(unlimited);
  const stalled = [];
  // The smaller ones take up what room the largest leave.
  for (const megabytes of [...Array(9).fill(14.9), 8, 4, 3, 2, 1.5, 1.25, 1.1]) {
    stalled.push(beginUpload(app.url));
    await stalled.at(-1).write(Buffer.alloc(Math.floor(megabytes * MB)));
  }

  expectRefusal(await sendPhoto(app.url, Buffer.alloc(15 * MB)), 503, 'busy', /too many photos/);
  const photos = Array.from({ length: 32 }, () => sendPhoto(app.url, Buffer.alloc(900_000)));
  for (const { status } of await Promise.all(photos)) expect(status).toBe(200);
  for (const upload of stalled) upload.leave();
});

test('uploads that are only announced take no room from others', async () => {
  const app = await startApp(unlimited);
  const stalled = Array.from({ length: 20 }, () =>
    beginUpload(app.url, { 'Content-Length': 15 * MB }),
  );
  await Promise.all(stalled.map((upload) => upload.write('x')));

  expect((await sendPhoto(app.url, Buffer.alloc(15 * MB))).status).toBe(200);
  for (const upload of stalled) upload.leave();
});

test('abandoned uploads give their room back', async () => {
  const app = await startApp(unlimited);
  for (let left = 1; left <= 12; left += 1) {
    const upload = beginUpload(app.url);
    await upload.write(Buffer.alloc(14 * MB));
    upload.leave();
    await expect.poll(() => app.logs.filter(({ msg }) => msg === 'client left').length).toBe(left);
  }

  expect(app.identify).not.toHaveBeenCalled();
  expect((await sendPhoto(app.url, Buffer.alloc(15 * MB))).status).toBe(200);
});

test('the model is told when the client of a waiting photo has gone', async () => {
  const app = await startApp();
  app.holdAnswers();
  const upload = beginUpload(app.url);
  await upload.write('photo');
  await upload.finish();
  await expect.poll(() => app.identify.mock.calls.length).toBe(1);
  const signal = app.identify.mock.calls[0]![1];
  expect(signal.aborted).toBe(false);

  upload.leave();

  await expect.poll(() => signal.aborted).toBe(true);
});

test('closing answers uploads and photos in flight, and takes no new ones', async () => {
  const app = await startApp();
  const answerAll = app.holdAnswers();
  const uploading = beginUpload(app.url);
  await uploading.write('photo');
  const waiting = sendPhoto(app.url, 'photo');
  await expect.poll(() => app.identify.mock.calls.length).toBe(1);

  const closed = app.close();
  await expect(beginUpload(app.url).reply).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  await uploading.finish();
  answerAll();

  expect((await uploading.reply).status).toBe(200);
  expect((await waiting).status).toBe(200);
  expect((await waiting).headers.get('Connection')).toBe('close');
  await closed;
});

test('the budget admits exactly what fits, in any order of arrivals and departures', () => {
  const step = fc.record({ client: fc.nat(5), bytes: fc.option(fc.nat(60), { freq: 3 }) });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60 }), (steps) => {
      const budget = new UploadBudget({ uploads: 3, ownBytes: 20, sharedBytes: 50 });
      const open = new Map();
      for (const { client, bytes } of steps) {
        const upload = open.get(client);
        const shared = [...open.values()]
          .map((each) => each.held + (each === upload ? bytes : 0))
          .reduce((sum, held) => sum + Math.max(0, held - 20), 0);
        if (!upload && open.size === 3) expect(() => budget.open()).toThrow(/too many/);
        else if (!upload) open.set(client, { share: budget.open(), held: 0 });
        else if (bytes === null) {
          upload.share.release();
          open.delete(client);
        } else if (shared > 50) expect(() => upload.share.add(bytes)).toThrow(/too many/);
        else {
          upload.share.add(bytes);
          upload.held += bytes;
        }
      }
    }),
    { seed: 1 },
  );
});
