import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Settings } from '../settings';

const HEADERS_TIMEOUT_MS = 10_000;
/** Longer than a proxy's usual 60 s, so that it never reuses a connection that is closing. */
const KEEP_ALIVE_MS = 65_000;

export interface Listener {
  url: string;
  /** Takes no new connection, answers the requests in flight, then closes what is left. */
  close(): Promise<void>;
}

function explainListenError(error: NodeJS.ErrnoException, { HOST, PORT }: Settings): string {
  if (error.code === 'EADDRINUSE') {
    return `Port ${PORT} is already in use. Stop the program that has it, or set PORT to another.`;
  }
  return `Cannot listen on ${HOST}, port ${PORT} (${error.code}). Check HOST and PORT.`;
}

export async function listen(app: RequestListener, settings: Settings): Promise<Listener> {
  const server = createServer({
    headersTimeout: HEADERS_TIMEOUT_MS,
    // A backstop: the upload's own timeout comes first, and explains itself in JSON.
    requestTimeout: settings.UPLOAD_TIMEOUT_SECONDS * 1000 + 2 * HEADERS_TIMEOUT_MS,
    connectionsCheckingInterval: 2000,
    keepAliveTimeout: KEEP_ALIVE_MS,
  });

  const inFlight = new Set<ServerResponse>();
  server.on('request', (req, res) => {
    inFlight.add(res);
    res.once('close', () => inFlight.delete(res));
    if (!server.listening) res.shouldKeepAlive = false;
    app(req, res);
  });

  try {
    await once(server.listen(settings.PORT, settings.HOST), 'listening');
  } catch (error) {
    throw new Error(explainListenError(error as Error, settings), { cause: error });
  }

  const { address, family, port } = server.address() as AddressInfo;
  return {
    url: `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`,
    async close() {
      server.close();
      for (const res of inFlight) res.shouldKeepAlive = false;
      for (const res of inFlight) {
        // A pipelined request that never got its turn has no socket, and never closes.
        if (res.socket) await new Promise((closed) => res.once('close', closed));
      }
      server.closeAllConnections();
    },
  };
}
