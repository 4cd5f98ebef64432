import { expect, test } from 'vitest';
import { Refusal } from '../../src/lib/refusal';
import { BEAGLE, startApp } from '../support/app';
import { call, expectRefusal, sendPhoto } from '../support/client';

test('POST /identify hands the exact bytes to the model, and answers with its result', async () => {
  const app = await startApp();
  const photo = Buffer.from('\r\n--\xff\xd8\x00 bytes that look like a form\r\n', 'latin1');

  const reply = await sendPhoto(app.url, photo, { name: 'niño 🐶 "1".png', type: 'text/plain' });

  expect([reply.status, reply.body]).toEqual([200, BEAGLE]);
  expect(app.identify.mock.calls[0]![0]).toEqual(photo);
});

test('GET /health answers, and is not logged', async () => {
  const app = await startApp();
  expect(await call(`${app.url}/health`)).toMatchObject({ status: 200, body: { status: 'ok' } });
  expect(app.logs).toEqual([]);
});

test.each(['/', '/identify/1', '/%E0%A4%A'])('%s is not a route', async (path) => {
  const app = await startApp();
  expectRefusal(await call(app.url + path), 404, 'not_found', /POST \/identify/);
});

test.each([
  ['GET', '/identify', 'POST'],
  ['POST', '/health', 'GET'],
])('%s %s is told to use %s', async (method, path, allowed) => {
  const app = await startApp();
  const reply = await call(app.url + path, { method });
  expectRefusal(reply, 405, 'method_not_allowed', new RegExp(allowed));
  expect(reply.headers.get('Allow')).toBe(allowed);
});

test.each([
  ['empty_photo', 400],
  ['too_many_pixels', 413],
  ['not_an_image', 415],
  ['heic_unsupported', 415],
  ['unsupported_format', 415],
  ['damaged_photo', 422],
  ['busy', 503],
] as const)("the model's %s is a %i", async (code, status) => {
  const app = await startApp();
  app.identify.mockRejectedValue(new Refusal(code, 'The cause.'));

  const reply = await sendPhoto(app.url, 'photo');

  expectRefusal(reply, status, code, /^The cause\.$/);
  expect(reply.headers.get('Retry-After')).toBe(code === 'busy' ? '2' : null);
});

test('an unexpected failure is logged without its data, and not shown to the client', async () => {
  const app = await startApp();
  app.identify.mockRejectedValueOnce(Object.assign(new Error('worker died'), { input: 'pixels' }));

  const reply = await sendPhoto(app.url, 'photo');

  expectRefusal(reply, 500, 'internal_error', /^The server failed to analyse the photo\.$/);
  await expect.poll(() => app.logs).toMatchObject([{ level: 50, err: { message: 'worker died' } }]);
  expect(JSON.stringify(app.logs)).not.toContain('pixels');
  expect((await sendPhoto(app.url, 'photo')).status).toBe(200);
});

test('an answer that breaks the contract is never sent', async () => {
  const app = await startApp();
  const candidates = [{ name: 'x'.repeat(81), confidence: 0.72 }];
  app.identify.mockResolvedValue({ species: 'dog', candidates });
  expectRefusal(await sendPhoto(app.url, 'photo'), 500, 'internal_error', /failed/);
});

test('the log has the outcome of each request, and nothing that the client wrote', async () => {
  const app = await startApp();
  const headers = { 'User-Agent': 'private', Cookie: 'private' };

  await sendPhoto(app.url, 'private', { name: 'private.jpg', headers });
  await sendPhoto(app.url, 'private', { name: 'private.jpg', field: 'private' });
  await call(`${app.url}/private.jpg?private`);

  await expect
    .poll(() => app.logs)
    .toMatchObject([
      { route: '/identify', status: 200, responseTime: expect.any(Number) },
      { route: '/identify', status: 400, code: 'missing_photo' },
      { status: 404, code: 'not_found' },
    ]);
  expect(JSON.stringify(app.logs)).not.toMatch(/private|127\.0\.0\.1|Beagle/);
});
