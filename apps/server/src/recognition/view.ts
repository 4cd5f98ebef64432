import type { Region } from 'sharp';
import type { Picture } from './decode';
import { VIEW_SIDE } from './model/onnx/transformer';
import { sharp } from './sharp';

export interface Framing {
  region?: Region;
  mirrored?: boolean;
}

/** Of 255. Even the highlights of an underexposed photo are darker than this. */
const DARK_BELOW = 128;
/** Past this, there is only noise to bring out. */
const MAX_GAIN = 6;

/** Brings an underexposed view up to the full range, and leaves any other as it is. */
function brightened(view: Uint8Array): Uint8Array {
  if (view.some((value) => value >= DARK_BELOW)) return view;
  const gain = Math.min(MAX_GAIN, 255 / view.reduce((peak, value) => Math.max(peak, value), 1));
  return view.map((value) => value * gain);
}

/** What the model sees: a region, or the whole picture, squeezed into a square. Nothing is cut off. */
export async function viewOf(
  { pixels, width, height }: Picture,
  { region, mirrored = false }: Framing = {},
): Promise<Uint8Array> {
  const view = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .extract(region ?? { left: 0, top: 0, width, height })
    .resize(VIEW_SIDE, VIEW_SIDE, { fit: 'fill' })
    .flop(mirrored)
    .raw()
    .toBuffer();
  return brightened(view);
}
