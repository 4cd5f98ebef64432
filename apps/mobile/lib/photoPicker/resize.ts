import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fittedSize, JPEG_QUALITY } from '@/lib/rules/photoSize';
import { pixelsOf, type Region } from '@/lib/rules/region';

/** About 50 MB of pixels, where a whole 48-megapixel photo takes 195 MB. */
const LARGEST_DECODE = 4096;

/**
 * Writes a region of a photo to a temporary file, as an upright JPEG of at most `longEdge`. Small
 * photos are re-encoded too, because that is what drops their location and other metadata.
 */
export async function resizePhoto(uri: string, longEdge: number, region: Region): Promise<string> {
  const opened: { release(): void }[] = [];
  const open = <T extends { release(): void }>(object: T) => (opened.push(object), object);
  const needed = Math.ceil(longEdge / Math.min(region.width, region.height));
  const edge = Math.min(needed, LARGEST_DECODE);
  try {
    // The manipulator would decode every pixel. On Android it takes no loaded animation.
    const loaded = open(await Image.loadAsync({ uri }, { maxWidth: edge, maxHeight: edge }));
    const context = open(ImageManipulator.manipulate(loaded.isAnimated ? uri : loaded));
    // Only a rendered image is sure to be measured upright, and in pixels.
    const crop = pixelsOf(region, open(await context.renderAsync()));
    const size = fittedSize(crop, longEdge);
    context.crop(crop);
    if (size.width < crop.width || size.height < crop.height) context.resize(size);
    const image = open(await context.renderAsync());
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const object of opened) object.release();
    // Loading leaves a copy there, whatever the cache policy of the app's own images.
    void Image.clearDiskCache();
  }
}
