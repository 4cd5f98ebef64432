import type { Writable } from 'node:stream';
import type { Request, Response } from 'express';
import multer from 'multer';
import { Refusal } from './refusal';
import type { UploadShare } from './upload-budget';

declare module 'multer' {
  interface Options {
    /** Documented by multer 2.5, but missing from its published types. */
    streamHandler?: (req: Request, parser: Writable) => void;
  }
}

const MAX_PHOTO_MB = 15;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 1024 * 1024;
/** The photo, and room for the form around it. */
const MAX_BODY_BYTES = MAX_PHOTO_BYTES + 64 * 1024;

const FORM_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 16, fieldSize: 1024 };
const HOW_TO_SEND = 'Send one file, with a file name, in the multipart/form-data field "photo".';

const tooLarge = () => new Refusal('photo_too_large', `The photo is over ${MAX_PHOTO_MB} MB.`);
const noPhoto = () => new Refusal('missing_photo', `The request has no photo. ${HOW_TO_SEND}`);

/** Refuses what the headers alone rule out, before any of the body is read. */
function checkHeaders(req: Request) {
  const length = Number(req.get('Content-Length'));
  const isForm = req.is('multipart/form-data');
  if (isForm === null || length === 0) throw noPhoto();
  if (!isForm) throw new Refusal('not_multipart', `The body is not a form. ${HOW_TO_SEND}`);
  if (length > MAX_BODY_BYTES) throw tooLarge();
}

function explainFormError(error: Error): Refusal {
  if (!(error instanceof multer.MulterError)) {
    return new Refusal('malformed_request', `The form cannot be read: ${error.message}.`);
  }
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge();
  const isMisplaced = error.code === 'LIMIT_UNEXPECTED_FILE' || error.field === 'photo';
  if (isMisplaced) return noPhoto();
  return new Refusal('malformed_request', `${error.message}. ${HOW_TO_SEND}`);
}

/**
 * Reads the uploaded photo into memory. Multer reports an error only after the whole body has
 * arrived, so the limits on time and bytes are enforced here, as soon as they are passed.
 */
export async function receivePhoto(
  req: Request,
  res: Response,
  share: UploadShare,
  timeoutSeconds: number,
): Promise<Uint8Array> {
  checkHeaders(req);

  return new Promise((resolve, reject) => {
    let parser: Writable | undefined;
    let received = 0;

    const stopWatching = () => {
      clearTimeout(timer);
      req.off('data', count);
    };
    const refuse = (refusal: Error) => {
      stopWatching();
      parser?.destroy(refusal);
      reject(refusal);
    };
    const count = (chunk: Buffer) => {
      received += chunk.length;
      try {
        if (received > MAX_BODY_BYTES) throw tooLarge();
        share.add(chunk.length);
      } catch (refusal) {
        refuse(refusal as Refusal);
      }
    };
    const timer = setTimeout(
      () => refuse(new Refusal('upload_timeout', `The upload took over ${timeoutSeconds} s.`)),
      timeoutSeconds * 1000,
    );

    const readForm = multer({
      storage: multer.memoryStorage(),
      limits: FORM_LIMITS,
      streamHandler: (_req, formParser) => {
        parser = req.pipe(formParser);
        req.on('data', count);
      },
    }).single('photo');

    readForm(req, res, (error: unknown) => {
      stopWatching();
      const photo = req.file?.buffer;
      // A kept-alive connection holds on to its last request, and must not hold the photo.
      delete req.file;
      if (error) reject(explainFormError(error as Error));
      else if (photo) resolve(photo);
      else reject(noPhoto());
    });
  });
}
