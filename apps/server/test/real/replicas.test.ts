import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { beginUpload, call, expectRefusal, MB, sendPhoto } from '../support/client';
import { holdPort, isInstalled } from '../support/machine';
import { landscape } from '../support/pictures';
import { scratchFolder, startServerForTest } from '../support/server';

const SITE = join(import.meta.dirname, '../../../../deploy/nginx.conf');

/** The shipped site in front of two replicas, with only its addresses, paths and TLS changed. */
async function startDeployment(env = {}) {
  const options = { env: { CORES: '1', TRUST_PROXY: '1', ...env } };
  const replicas = [await startServerForTest(options), await startServerForTest(options)];
  const folder = await scratchFolder();
  const { port, release } = await holdPort();
  const site = (await readFile(SITE, 'utf8'))
    .replace('127.0.0.1:8787', new URL(replicas[0]!.url).host)
    .replace('127.0.0.1:8788', new URL(replicas[1]!.url).host)
    .replace('listen 443 ssl', `listen 127.0.0.1:${port}`)
    .replace(/ssl_certificate.*/g, '')
    .replace(/(?<=client_body_temp_path ).*/, 'bodies;');
  const otherFolders = ['proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path tmp;`);
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; pid pid; events {} http { ${otherFolders.join(' ')} ${site} }`,
  );

  await release();
  const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log']);
  const stopped = once(nginx, 'exit');
  onTestFinished(async () => void (nginx.kill(), await stopped));
  const url = `http://127.0.0.1:${port}`;
  await expect.poll(async () => (await call(`${url}/health`)).status).toBe(200);
  // Without this folder, any upload that nginx tried to write down would fail.
  await rm(join(folder, 'bodies'), { recursive: true });
  return { url, replicas };
}

describe.skipIf(!isInstalled('nginx'))('two replicas behind nginx', () => {
  test.each(['SIGTERM', 'SIGKILL'] as const)('%s to one under load loses no photo', async (how) => {
    const { url, replicas } = await startDeployment();
    const photo = await landscape().jpeg().toBuffer();
    const statuses: number[] = [];
    const client = async () => {
      for (let sent = 0; sent < 8; sent += 1) {
        statuses.push((await sendPhoto(url, photo)).status);
        if (statuses.length === 10) replicas[0]!.child.kill(how);
      }
    };

    await Promise.all([client(), client(), client(), client()]);

    expect(statuses).toEqual(Array(32).fill(200));
    expect((await replicas[0]!.exit).output).toContain('"status":200');

    await replicas[1]!.stop();
    const reply = await sendPhoto(url, photo);
    expectRefusal(reply, 503, 'busy', /./);
    expect(reply.headers.get('Retry-After')).toBe('2');
  });

  test('the largest upload stays off the disk, and a larger one is refused in JSON', async () => {
    const { url } = await startDeployment();
    const photo = await landscape().jpeg().toBuffer();
    const largest = Buffer.concat([photo], 15 * MB);
    expect((await sendPhoto(url, largest)).status).toBe(200);

    const chunked = beginUpload(url);
    await chunked.write(largest);
    await chunked.finish();
    expect((await chunked.reply).status).toBe(200);

    expectRefusal(await sendPhoto(url, Buffer.alloc(16 * MB)), 413, 'photo_too_large', /15 MB/);
  });

  test('a client cannot escape the rate limit by naming another address', async () => {
    const { url } = await startDeployment({ RATE_LIMIT_PER_MINUTE: '1' });
    const statuses = [];
    for (const claimed of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) {
      statuses.push((await sendPhoto(url, '', { headers: { 'X-Forwarded-For': claimed } })).status);
    }
    expect(statuses).toContain(429);
  });
});
