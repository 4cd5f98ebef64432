import type { Metadata, Sharp } from 'sharp';
import { Refusal } from '../lib/refusal';
import { decodeCost, MAX_EDGE } from './decode-cost';
import { sharp } from './sharp';

/** Upright sRGB bytes, row by row. */
export interface Picture {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** What the app sends, so its photos are resized only once, to the model's view. */
const LONG_EDGE = 1024;
const READABLE_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);
const ACCEPTED = 'Send a JPEG, PNG, WebP or AVIF photo.';

/** How much of a JPEG's picture may be lost with the end of its file. */
const MAX_MISSING_SHARE = 0.2;
const JPEG_END = Uint8Array.of(0xff, 0xd9);

const damaged = () => new Refusal('damaged_photo', 'The photo is truncated or damaged.');

function checkSize(header: Metadata) {
  const { width, height } = header;
  const { kind, maxPixels } = decodeCost(header);
  const over = (limit: string) =>
    new Refusal('too_many_pixels', `The photo is ${width} × ${height}, over ${limit}.`);
  if (width * height > maxPixels) throw over(`${maxPixels / 1e6} megapixels, the most for ${kind}`);
  if (Math.max(width, height) > MAX_EDGE) throw over(`${MAX_EDGE} pixels on a side`);
}

/** Reads the header alone, so that a bad photo is refused before it queues. */
export async function inspectPhoto(photo: Uint8Array): Promise<Metadata> {
  if (photo.length === 0) throw new Refusal('empty_photo', 'The photo is empty.');
  const header = await sharp(photo, { limitInputPixels: false })
    .metadata()
    .catch((error: Error) => {
      throw error.message.includes('unsupported image format')
        ? new Refusal('not_an_image', `The file is not an image. ${ACCEPTED}`)
        : damaged();
    });
  if (header.compression === 'hevc') {
    throw new Refusal('heic_unsupported', `HEIC photos are not supported. ${ACCEPTED}`);
  }
  if (!READABLE_FORMATS.has(header.format)) {
    const format = header.format.toUpperCase();
    throw new Refusal('unsupported_format', `${format} is not supported. ${ACCEPTED}`);
  }
  checkSize(header);
  return header;
}

async function toPicture(image: Sharp): Promise<Picture> {
  const { data, info } = await image
    .autoOrient()
    .resize(LONG_EDGE, LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Where a JPEG's data runs out, the decoder fills the rows that are left with mid-grey. */
async function missingShare(jpeg: Uint8Array, { space }: Metadata): Promise<number> {
  const values = await sharp(jpeg, { failOn: 'error', ignoreIcc: true })
    .pipelineColourspace(space)
    .resize(32, 100, { fit: 'fill' })
    .toColourspace(space)
    .raw()
    .toBuffer();
  return 1 - (values.findLastIndex((value) => value !== 127 && value !== 128) + 1) / values.length;
}

/** For a JPEG that raised a warning: a camera's harmless oddity, or an end that is missing. */
async function salvageJpeg(photo: Uint8Array, header: Metadata): Promise<Picture> {
  const ended = Buffer.concat([photo, JPEG_END]);
  const missing = await missingShare(ended, header);
  if (missing > MAX_MISSING_SHARE) throw damaged();
  // The grey rows are left out, since they would sway the answer.
  const height = Math.ceil(header.height * (1 - missing));
  const intact = { left: 0, top: 0, width: header.width, height };
  return toPicture(sharp(ended, { failOn: 'error' }).extract(intact));
}

export function decodePhoto(photo: Uint8Array, header: Metadata): Promise<Picture> {
  const decoding =
    header.format === 'jpeg'
      ? toPicture(sharp(photo, { failOn: 'warning' })).catch(() => salvageJpeg(photo, header))
      : toPicture(sharp(photo, { failOn: 'error' }));
  return decoding.catch(() => Promise.reject(damaged()));
}
