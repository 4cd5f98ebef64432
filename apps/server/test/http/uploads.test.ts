import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startApp } from '../support/app';
import * as client from '../support/client';

const { beginUpload, expectRefusal, FORM_END, FORM_START, FORM_TYPE, MB, sendPhoto } = client;

const post = (url: string, body?: any, type?: string) =>
  client.call(`${url}/identify`, {
    method: 'POST',
    body,
    headers: type ? { 'Content-Type': type } : {},
  });

function form(...parts: [string, string | Blob][]) {
  const body = new FormData();
  for (const [name, value] of parts) body.append(name, value);
  return body;
}
const file = new Blob(['photo']);

test.each([
  ['no body', undefined, undefined, 400, 'missing_photo', /field "photo"/],
  ['an empty form', form(), undefined, 400, 'missing_photo', /field "photo"/],
  ['another field', form(['image', file]), undefined, 400, 'missing_photo', /field "photo"/],
  ['a path as text', form(['photo', 'dog.jpg']), undefined, 400, 'missing_photo', /one file/],
  ['base64 text', form(['photo', 'A'.repeat(MB)]), undefined, 400, 'missing_photo', /one file/],
  ['two photos', form(['photo', file], ['photo', file]), '', 400, 'malformed_request', /many/],
  ['a bare JPEG', Buffer.alloc(2 * MB), 'image/jpeg', 415, 'not_multipart', /multipart/],
  ['JSON', '{"photo":"x"}', 'application/json', 415, 'not_multipart', /multipart/],
  ['no boundary', 'x', 'multipart/form-data', 400, 'malformed_request', /Boundary/],
  ['a cut-off form', `${FORM_START}half`, FORM_TYPE, 400, 'malformed_request', /end of form/],
])('%s is refused with its cause', async (_name, body, type, status, code, cause) => {
  const app = await startApp();
  expectRefusal(await post(app.url, body, type), status, code, cause);
  expect(app.identify).not.toHaveBeenCalled();
});

test('text fields beside the photo are ignored', async () => {
  const app = await startApp();
  expect((await post(app.url, form(['note', 'hello'], ['photo', file]))).status).toBe(200);
});

test('a form with any stretch cut out or replaced is read or refused, never a 500', async () => {
  const app = await startApp({ RATE_LIMIT_PER_MINUTE: '0' });
  const whole = `${FORM_START}photo${FORM_END}`;
  const damage = fc.tuple(fc.nat(whole.length), fc.nat(30), fc.string({ unit: 'binary' }));

  await fc.assert(
    fc.asyncProperty(damage, async ([start, length, filler]) => {
      const body = whole.slice(0, start) + filler + whole.slice(start + length);
      expect([200, 400]).toContain((await post(app.url, body, FORM_TYPE)).status);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('exactly 15 MB is read, and one byte more is refused', async () => {
  const app = await startApp();
  expect((await sendPhoto(app.url, Buffer.alloc(15 * MB))).status).toBe(200);
  const reply = await sendPhoto(app.url, Buffer.alloc(15 * MB + 1));
  expectRefusal(reply, 413, 'photo_too_large', /15 MB/);
});

test('a declared length over the limit is refused before the body is sent', async () => {
  const app = await startApp();
  const upload = beginUpload(app.url, { 'Content-Length': 4000 * MB });
  expectRefusal(await upload.reply, 413, 'photo_too_large', /15 MB/);
});

test('an upload of no declared length is refused as it passes the limit', async () => {
  const app = await startApp();
  const upload = beginUpload(app.url);
  void upload.write(Buffer.alloc(16 * MB));
  expectRefusal(await upload.reply, 413, 'photo_too_large', /15 MB/);
});

test('a client that keeps sending an oversized photo still gets to read the answer', async () => {
  const app = await startApp();
  for (let attempt = 0; attempt < 5; attempt += 1) {
    expectRefusal(await sendPhoto(app.url, Buffer.alloc(40 * MB)), 413, 'photo_too_large', /MB/);
  }
});

test('an upload that trickles in times out', async () => {
  const app = await startApp({ UPLOAD_TIMEOUT_SECONDS: '1' });
  const upload = beginUpload(app.url);
  const trickle = setInterval(() => upload.write('x'), 100);

  const reply = await upload.reply.finally(() => clearInterval(trickle));

  expectRefusal(reply, 408, 'upload_timeout', /over 1 s/);
  expect(app.identify).not.toHaveBeenCalled();
});
