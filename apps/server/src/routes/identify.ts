import { identifyResponseSchema } from '@petbreed/contract';
import type { RequestHandler } from 'express';
import { receivePhoto } from '../lib/receive-photo';
import { UploadBudget } from '../lib/upload-budget';
import type { Recognition } from '../recognition/pool';

/** Room for eight photos of the largest size, or for hundreds as the app sends them. */
export const UPLOAD_LIMITS = { uploads: 256, bytes: 128 * 1024 * 1024 };

export function identify(recognition: Recognition, uploadTimeoutSeconds: number): RequestHandler {
  const budget = new UploadBudget(UPLOAD_LIMITS);

  return async (req, res) => {
    const share = budget.open();
    const clientGone = new AbortController();
    const abort = () => clientGone.abort();
    req.socket.once('close', abort);
    try {
      const photo = await receivePhoto(req, res, share, uploadTimeoutSeconds);
      res.json(identifyResponseSchema.parse(await recognition.identify(photo, clientGone.signal)));
    } finally {
      req.socket.off('close', abort);
      share.release();
    }
  };
}
