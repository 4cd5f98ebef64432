import { identifyResponseSchema } from '@petbreed/contract';
import type { RequestHandler } from 'express';
import { receivePhoto } from '../lib/receive-photo';
import { UploadBudget } from '../lib/upload-budget';
import type { Recognition } from '../recognition/pool';

const MB = 1024 * 1024;
/** The app's photos are under 1 MB, so larger ones never crowd them out. Six of the largest fit. */
export const UPLOAD_LIMITS = { uploads: 256, ownBytes: MB, sharedBytes: 96 * MB };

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
