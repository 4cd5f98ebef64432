import { useWindowDimensions } from 'react-native';

import { useRoom } from '@/hooks/layout/useRoom';
import { useTheme } from '@/hooks/layout/useTheme';
import { usePhotoShape } from '@/hooks/photo/usePhotoShape';

export interface PhotoFrame {
  height: number;
  fit: 'cover' | 'contain';
}

/** The most of the window's height that leaves the answer and the disclaimer in view. */
const TALLEST = { normal: 0.37, short: 0.32, largeText: 0.18 };
/** Trimming this much looks better than slivers at the sides, and cannot lose the animal. */
const HARMLESS_TRIM = 0.15;

/** Frames a photo of this shape: edge to edge if the shape allows, and otherwise whole. */
export function frameWithin(shape: number | undefined, width: number, tallest: number): PhotoFrame {
  const natural = shape ? width / shape : Infinity;
  const height = Math.round(Math.min(tallest, Math.max(natural, width / 2)));
  return { height, fit: Math.abs(1 - height / natural) <= HARMLESS_TRIM ? 'cover' : 'contain' };
}

/** How Result frames its photo. */
export function usePhotoFrame(uri: string | undefined): PhotoFrame {
  const window = useWindowDimensions();
  const { largeText, short } = useRoom();
  const width = Math.min(window.width, useTheme().size.content);
  const share = TALLEST[largeText ? 'largeText' : short ? 'short' : 'normal'];
  return frameWithin(usePhotoShape(uri), width, window.height * share);
}
