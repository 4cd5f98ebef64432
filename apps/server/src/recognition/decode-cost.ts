import type { Metadata } from 'sharp';

/** What one decode may take. With the model and the uploads, the server then stays in 1.5 GB. */
const MAX_DECODE_BYTES = 500e6;
const MAX_PIXELS = 60e6;
/** Resizing buffers hundreds of whole rows, which costs more than the pixels of a very wide photo. */
export const MAX_EDGE = 30_000;

interface Cost {
  /** For messages. */
  kind: string;
  /** Peak memory, as measured. It is highest where the decoder holds the whole picture. */
  bytesPerPixel: number;
  /** Up to this size, a decode takes about as long as the model does, or less. */
  quickPixels: number;
}

function costOf({ format, depth, isProgressive }: Metadata): Cost {
  const isDeep = depth !== 'uchar';
  if (format === 'heif') {
    return isDeep
      ? { kind: 'a 10- or 12-bit AVIF', bytesPerPixel: 27, quickPixels: 1.1e6 }
      : { kind: 'an AVIF', bytesPerPixel: 20, quickPixels: 1.1e6 };
  }
  if (format === 'png' && isDeep) {
    return { kind: 'a 16-bit PNG', bytesPerPixel: 11, quickPixels: 1.1e6 };
  }
  // A baseline JPEG shrinks as it is read, so a phone's own photo is quick.
  const quickPixels = format === 'jpeg' && !isProgressive ? 16.5e6 : 2.5e6;
  return { kind: 'a photo', bytesPerPixel: 8.3, quickPixels };
}

/** The most pixels that a photo of this kind may have, and whether this one is slow to decode. */
export function decodeCost(header: Metadata) {
  const { kind, bytesPerPixel, quickPixels } = costOf(header);
  const affordable = Math.floor(MAX_DECODE_BYTES / bytesPerPixel / 1e6) * 1e6;
  return {
    kind,
    maxPixels: Math.min(MAX_PIXELS, affordable),
    isSlow: header.width * header.height > quickPixels,
  };
}
