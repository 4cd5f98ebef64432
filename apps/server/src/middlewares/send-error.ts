import { finished } from 'node:stream';
import type { ErrorResponse } from '@petbreed/contract';
import type { ErrorRequestHandler, Request, Response } from 'express';
import { Refusal } from '../lib/refusal';

const BUSY_RETRY_SECONDS = 2;
const LINGER_MS = 10_000;
const UNEXPECTED = new Refusal('internal_error', 'The server failed to analyse the photo.');

/**
 * Answers a client that is still sending, then discards its body for a while. Closing at once would
 * reset the connection, and many clients would report that in place of the answer.
 */
function answerDuringUpload(req: Request, res: Response, body: string) {
  res.set({ Connection: 'close', 'Content-Length': String(Buffer.byteLength(body)) });
  res.write(body);
  finished(req.resume(), { signal: AbortSignal.timeout(LINGER_MS) }, () => res.end());
}

export const sendError: ErrorRequestHandler = (error, req, res, next) => {
  if (res.headersSent) return next(error);
  if (req.socket.destroyed) return;

  const { status, code, message } = error instanceof Refusal ? error : UNEXPECTED;
  res.locals.errorCode = code;
  if (code === 'internal_error') res.err = error;
  if (code === 'busy') res.set('Retry-After', String(BUSY_RETRY_SECONDS));

  const body = JSON.stringify({ error: { code, message } } satisfies ErrorResponse);
  res.status(status).type('json');
  if (req.complete) res.send(body);
  else answerDuringUpload(req, res, body);
};
