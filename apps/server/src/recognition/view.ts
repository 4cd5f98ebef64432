import type { Region } from 'sharp';
import type { Picture } from './decode';
import { VIEW_SIDE } from './model/onnx/transformer';
import { sharp } from './sharp';

/** What a model sees: the region, or the whole picture, squeezed into a square. Nothing is cut off. */
export function viewOf({ pixels, width, height }: Picture, region?: Region): Promise<Uint8Array> {
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .extract(region ?? { left: 0, top: 0, width, height })
    .resize(VIEW_SIDE, VIEW_SIDE, { fit: 'fill' })
    .raw()
    .toBuffer();
}
