import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

export async function serveOnLoopback(handler?: (req: any, res: any) => void) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close().closeAllConnections());
  await once(server, 'listening');
  return { server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

/** A value for HF_ENDPOINT that has no model. */
export const startBrokenHub = async () =>
  (await serveOnLoopback((_req, res) => res.writeHead(404).end())).url;

/** Serves `content` by ranges, after a redirect as the real hub does. Each fault spoils one reply. */
export async function startHub(content: string) {
  const ranges: string[] = [];
  const faults: ((res: any, part: string) => void)[] = [];
  const { url } = await serveOnLoopback((req, res) => {
    if (req.url !== '/store') return res.writeHead(302, { Location: '/store' }).end();
    const [first, last] = req.headers.range.match(/\d+/g).map(Number);
    ranges.push(`${first}-${last}`);
    const answer = faults.shift() ?? ((_res, part) => res.writeHead(206).end(part));
    answer(res, content.slice(first, last + 1));
  });
  return { url, ranges, faults };
}

/** A proxy that tunnels to `hubUrl` and nowhere else, or refuses with `status`. */
export async function startProxy(hubUrl: string, status = 200) {
  const tunnels: { target: string; credentials?: string }[] = [];
  const { server, url } = await serveOnLoopback();
  server.on('connect', (req, client) => {
    tunnels.push({ target: req.url!, credentials: req.headers['proxy-authorization'] });
    client.on('error', () => {}).write(`HTTP/1.1 ${status} Answer\r\n\r\n`);
    if (status !== 200) return client.end();
    const hub = connect(Number(new URL(hubUrl).port), '127.0.0.1').on('error', () => {});
    client.pipe(hub).pipe(client);
  });
  return { url, tunnels };
}
