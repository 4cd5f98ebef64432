import { networkInterfaces } from 'node:os';
import { describe, expect, test } from 'vitest';
import { startApp } from '../support/app';
import { call, expectRefusal, sendPhoto } from '../support/client';

describe('rate limit', () => {
  const statusesFor = async (url: string, clients: string[]) => {
    const statuses = [];
    for (const client of clients) {
      const reply = await sendPhoto(url, 'photo', { headers: { 'X-Forwarded-For': client } });
      statuses.push(reply.status);
    }
    return statuses;
  };

  test.each([
    ['the default allows', undefined, 30],
    ['0 turns it off for', '0', 150],
  ])('%s a long run of photos', async (_name, limit, count) => {
    const app = await startApp({ RATE_LIMIT_PER_MINUTE: limit });
    for (let sent = 0; sent < count; sent += 1) await sendPhoto(app.url, 'photo');
    expect(app.identify).toHaveBeenCalledTimes(count);
  });

  test('a client over the limit is told when to retry, and /health still answers', async () => {
    const app = await startApp({ RATE_LIMIT_PER_MINUTE: '2' });
    await sendPhoto(app.url, 'photo');
    await sendPhoto(app.url, 'photo');

    const reply = await sendPhoto(app.url, 'photo');

    expectRefusal(reply, 429, 'rate_limited', /2 photos a minute/);
    expect(Number(reply.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await call(`${app.url}/health`)).status).toBe(200);
  });

  test('X-Forwarded-For counts for nothing until a proxy is named, and the log says so', async () => {
    const app = await startApp({ RATE_LIMIT_PER_MINUTE: '1' });
    expect(await statusesFor(app.url, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
    expect(app.logs.filter(({ msg }) => /X-Forwarded-For/.test(msg))).toHaveLength(1);
  });

  test.each(['1', 'loopback', '10.0.0.0/8, 127.0.0.1'])(
    'behind TRUST_PROXY=%s each client has its own limit, whatever it claims',
    async (TRUST_PROXY) => {
      const app = await startApp({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY });
      const clients = ['192.0.2.1', '192.0.2.2', '192.0.2.1', '192.0.2.9, 192.0.2.2'];
      expect(await statusesFor(app.url, clients)).toEqual([200, 200, 429, 429]);
    },
  );

  test('the addresses of one IPv6 network share a limit', async () => {
    const app = await startApp({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '1' });
    const clients = ['2001:db8::1', '2001:db8::2', '2001:db8:1::1'];
    expect(await statusesFor(app.url, clients)).toEqual([200, 429, 200]);
  });
});

describe('web origins', () => {
  const from = (url: string, Origin: string) => sendPhoto(url, 'photo', { headers: { Origin } });
  const ownAddresses = Object.values(networkInterfaces())
    .flat()
    .filter((entry) => entry!.family === 'IPv4')
    .map((entry) => `http://${entry!.address}:8082`);

  test('by default, the web preview is admitted at every address of this machine', async () => {
    const app = await startApp();
    for (const origin of ['http://localhost:8081', ...ownAddresses]) {
      const reply = await from(app.url, origin);
      expect([reply.status, reply.headers.get('Access-Control-Allow-Origin')]).toEqual([
        200,
        origin,
      ]);
    }
  });

  test.each(['https://example.com', 'http://localhost.example.com', 'http://203.0.113.9', 'null'])(
    'by default, %s is refused before the model runs',
    async (origin) => {
      const app = await startApp();
      const reply = await from(app.url, origin);
      expectRefusal(reply, 403, 'origin_not_allowed', /CORS_ORIGINS/);
      expect(reply.headers.has('Access-Control-Allow-Origin')).toBe(false);
      expect(app.identify).not.toHaveBeenCalled();
    },
  );

  test('CORS_ORIGINS replaces the default, and the phone app needs no origin', async () => {
    const app = await startApp({ CORS_ORIGINS: 'https://a.example, https://B.example/' });
    expect((await from(app.url, 'https://b.example')).status).toBe(200);
    expect((await from(app.url, 'http://b.example')).status).toBe(403);
    expect((await from(app.url, 'http://localhost:8081')).status).toBe(403);
    expect((await sendPhoto(app.url, 'photo')).status).toBe(200);
  });

  test('* admits every origin', async () => {
    const app = await startApp({ CORS_ORIGINS: '*' });
    expect((await from(app.url, 'https://example.com')).status).toBe(200);
  });

  test('an admitted page can ask first, and can read a refusal', async () => {
    const app = await startApp({ RATE_LIMIT_PER_MINUTE: '1' });
    const Origin = 'http://localhost:8081';
    const preflight = await fetch(`${app.url}/identify`, {
      method: 'OPTIONS',
      headers: { Origin, 'Access-Control-Request-Method': 'POST' },
    });
    expect(preflight.headers.get('Access-Control-Allow-Origin')).toBe(Origin);

    expect((await from(app.url, Origin)).status).toBe(200);
    const { status, headers } = await from(app.url, Origin);

    expect([status, headers.get('Access-Control-Allow-Origin')]).toEqual([429, Origin]);
    expect(headers.get('Access-Control-Expose-Headers')).toBe('Retry-After');
  });
});
