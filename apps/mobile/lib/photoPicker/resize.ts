import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, uploadSize } from '@/lib/rules/photoSize';

/**
 * Writes an upright JPEG of at most `longEdge` to a temporary file. Small photos are re-encoded too,
 * because that is what drops their location and other metadata.
 */
export async function resizePhoto(uri: string, longEdge: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const opened: { release(): void }[] = [context];
  try {
    // The picker's width and height can predate rotation, so measure the decoded image.
    let image = await context.renderAsync();
    opened.push(image);
    const size = uploadSize(image, longEdge);
    if (size.width < image.width || size.height < image.height) {
      image = await context.resize(size).renderAsync();
      opened.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const object of opened) object.release();
  }
}
