import { fittedSize, JPEG_QUALITY, type Size } from '@/lib/rules/photoSize';
import { pixelsOf, type Region } from '@/lib/rules/region';

/** How much of its picture a file that was cut short may lack. The server allows the same. */
const MOST_MISSING = 0.2;

function canvasOf({ width, height }: Size, settings?: CanvasRenderingContext2DSettings) {
  const context = new OffscreenCanvas(width, height).getContext('2d', settings);
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  return context;
}

/**
 * The part of a cut file that is there. An image element leaves the missing rows transparent, and
 * they lie along any one side once the photo is upright.
 */
async function readCutFile(uri: string): Promise<ImageBitmap> {
  const image = await new Promise<HTMLImageElement>((resolve, reject) => {
    const element = new Image();
    Object.assign(element, { onload: () => resolve(element), onerror: reject, src: uri });
  });
  const context = canvasOf(image, { willReadFrequently: true });
  context.drawImage(image, 0, 0);
  const drawnAlong = (...line: [x: number, y: number, width: number, height: number]) => {
    const drawn = [...context.getImageData(...line).data]
      .filter((_, index) => index % 4 === 3)
      .map((alpha) => alpha > 0);
    const start = drawn.indexOf(true);
    return { start, length: start < 0 ? 0 : drawn.lastIndexOf(true) + 1 - start };
  };
  const across = drawnAlong(0, image.height / 2, image.width, 1);
  const down = drawnAlong(image.width / 2, 0, 1, image.height);
  if (across.length * down.length < (1 - MOST_MISSING) * image.width * image.height) {
    throw new Error('Too much of the picture is missing.');
  }
  return createImageBitmap(context.canvas, across.start, down.start, across.length, down.length);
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
