import { JPEG_QUALITY, uploadSize } from '@/lib/rules/photoSize';

/**
 * In a browser, expo-image-manipulator resamples in JavaScript and encodes a full-size PNG on the
 * way, which freezes the page for seconds. The browser's own decoder and scaler do the same job.
 */
export async function resizePhoto(uri: string, longEdge: number): Promise<string> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = uploadSize(image, longEdge);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on.');

  // JPEG has no transparency, and black would hide a dark animal.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
  );
}
