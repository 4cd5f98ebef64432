import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { Logger } from 'pino';
import { Refusal } from '../lib/refusal';

/** Limits each client address (each /56 network on IPv6). A limit of 0 turns it off. */
export function limitRate(perMinute: number, logger: Logger): RequestHandler {
  if (perMinute === 0) return (_req, _res, next) => next();

  const message = `The limit is ${perMinute} photos a minute. Try again shortly.`;
  return rateLimit({
    windowMs: 60_000,
    limit: perMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // It reports a proxy that TRUST_PROXY does not name, once.
    logger,
    handler: (_req, _res, next) => next(new Refusal('rate_limited', message)),
  });
}
