import { fittedSize, JPEG_QUALITY, type Size } from '@/lib/rules/photoSize';
import { pixelsOf, type Region } from '@/lib/rules/region';

/** How much of its picture a file that was cut short may lack. The server allows the same. */
const MOST_MISSING = 0.2;
const SAMPLE = { width: 64, height: 64 };

function canvasOf({ width, height }: Size) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  return context;
}

/** An image element shows as much of a cut file as there is, and leaves the rest transparent. */
async function readCutFile(uri: string): Promise<ImageBitmap> {
  const image = await new Promise<HTMLImageElement>((resolve, reject) => {
    const element = new Image();
    Object.assign(element, { onload: () => resolve(element), onerror: reject, src: uri });
  });
  const sample = canvasOf(SAMPLE);
  sample.drawImage(image, 0, 0, SAMPLE.width, SAMPLE.height);
  const alphas = sample
    .getImageData(0, 0, SAMPLE.width, SAMPLE.height)
    .data.filter((_, index) => index % 4 === 3);
  if (alphas.filter((alpha) => alpha === 0).length > MOST_MISSING * alphas.length) {
    throw new Error('Too much of the picture is missing.');
  }
  const whole = canvasOf(image);
  whole.drawImage(image, 0, 0);
  return whole.canvas.transferToImageBitmap();
}

/**
 * In a browser, expo-image-manipulator resamples in JavaScript and encodes a full-size PNG on the
 * way, which freezes the page for seconds. The browser's own decoder and scaler do the same job.
 */
export async function resizePhoto(uri: string, longEdge: number, region: Region): Promise<string> {
  const file = await (await fetch(uri)).blob();
  const image = await createImageBitmap(file).catch(() => readCutFile(uri));
  const crop = pixelsOf(region, image);
  const { width, height } = fittedSize(crop, longEdge);
  const context = canvasOf({ width, height });

  // JPEG has no transparency, and black would hide a dark animal.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    image,
    crop.originX,
    crop.originY,
    crop.width,
    crop.height,
    0,
    0,
    width,
    height,
  );
  image.close();
  return URL.createObjectURL(
    await context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
  );
}
