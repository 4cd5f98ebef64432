import pLimit from 'p-limit';
import type { Metadata } from 'sharp';
import { RecognitionError } from './errors';
import { sharp } from './sharp';

/** Upright sRGB bytes, row by row. */
export interface Picture {
  pixels: Uint8Array;
  width: number;
  height: number;
}

const MAX_PIXELS = 60_000_000;
/** AVIF takes about 18 bytes a pixel to decode, so its limit is lower. */
const MAX_AVIF_PIXELS = 25_000_000;
/** Progressive JPEG, interlaced PNG and AVIF decode whole in memory, so large photos take turns. */
const LARGE_PHOTO_PIXELS = 4_000_000;
/** What the app sends, so its photos are resized only once, to the model's view. */
const LONG_EDGE = 1024;
const READABLE_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);
const ACCEPTED = 'Send a JPEG, PNG, WebP or AVIF photo.';

const oneLargePhotoAtATime = pLimit(1);

/** Reads the header alone, so that a bad photo is refused before it queues. */
export async function inspectPhoto(photo: Uint8Array): Promise<Metadata> {
  if (photo.length === 0) throw new RecognitionError('empty_photo', 'The photo is empty.');
  const header = await sharp(photo, { limitInputPixels: false })
    .metadata()
    .catch((error: Error) => {
      throw error.message.includes('unsupported image format')
        ? new RecognitionError('not_an_image', `The file is not an image. ${ACCEPTED}`)
        : damaged();
    });
  if (header.compression === 'hevc') {
    throw new RecognitionError('heic_unsupported', `HEIC photos are not supported. ${ACCEPTED}`);
  }
  if (!READABLE_FORMATS.has(header.format)) {
    const format = header.format.toUpperCase();
    throw new RecognitionError('unsupported_format', `${format} is not supported. ${ACCEPTED}`);
  }
  const maxPixels = header.format === 'heif' ? MAX_AVIF_PIXELS : MAX_PIXELS;
  if (header.width * header.height > maxPixels) {
    throw new RecognitionError(
      'too_many_pixels',
      `The photo is ${header.width} × ${header.height}, over ${maxPixels / 1e6} megapixels.`,
    );
  }
  return header;
}

const damaged = () => new RecognitionError('damaged_photo', 'The photo is truncated or damaged.');

export function decodePhoto(photo: Uint8Array, header: Metadata) {
  const decode = async (): Promise<Picture> => {
    // Cameras write harmless oddities that raise warnings; only errors and truncation refuse.
    const { data, info } = await sharp(photo, { failOn: 'error' })
      .autoOrient()
      .resize(LONG_EDGE, LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw({ depth: 'uchar' })
      .toBuffer({ resolveWithObject: true })
      .catch(() => Promise.reject(damaged()));
    return { pixels: data, width: info.width, height: info.height };
  };
  const isLarge = header.width * header.height > LARGE_PHOTO_PIXELS;
  return isLarge ? oneLargePhotoAtATime(decode) : decode();
}
