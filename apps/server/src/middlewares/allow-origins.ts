import { hostname, networkInterfaces } from 'node:os';
import cors from 'cors';
import { Refusal } from '../lib/refusal';

/** Looked up each time, since a laptop's address changes with its network. */
function isPageOfThisMachine(origin: string): boolean {
  if (!URL.canParse(origin)) return false;
  const name = hostname().toLowerCase();
  const addresses = Object.values(networkInterfaces())
    .flatMap((list) => list ?? [])
    .map(({ address, family }) => (family === 'IPv6' ? `[${address}]` : address));
  return ['localhost', name, `${name}.local`, ...addresses].includes(new URL(origin).hostname);
}

/**
 * Admits the given web origins or, without any, the local web preview. Others are refused outright:
 * a browser posts a form without asking first, so any site could otherwise put the model to work.
 * The phone app sends no origin.
 */
export function allowOrigins(origins: string[] | undefined) {
  const isAllowed = (origin: string) =>
    origins ? origins.includes('*') || origins.includes(origin) : isPageOfThisMachine(origin);

  return cors({
    origin(origin, decide) {
      if (origin === undefined || isAllowed(origin)) decide(null, true);
      else decide(new Refusal('origin_not_allowed', 'This web origin is not in CORS_ORIGINS.'));
    },
    methods: ['GET', 'POST'],
    exposedHeaders: ['Retry-After'],
  });
}
