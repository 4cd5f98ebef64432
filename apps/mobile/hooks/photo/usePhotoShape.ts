import { create } from 'zustand';

import type { Size } from '@/lib/rules/photoSize';

// Records do not store a photo's size. Remembering it from the thumbnail or preview that came
// before lets Result lay itself out right on its first frame.
const useShapes = create<Partial<Record<string, number>>>()(() => ({}));

export function rememberShape(uri: string, { width, height }: Size) {
  if (width > 0 && height > 0 && !useShapes.getState()[uri])
    useShapes.setState({ [uri]: width / height });
}

/** Width over height, once the photo has been drawn anywhere. */
export const usePhotoShape = (uri: string | undefined) =>
  useShapes((shapes) => (uri ? shapes[uri] : undefined));
