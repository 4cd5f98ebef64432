import { useWindowDimensions } from 'react-native';

import { useRoom } from '@/hooks/layout/useRoom';
import { usePhotoShape } from '@/hooks/photo/usePhotoShape';
import { useTheme } from '@/hooks/layout/useTheme';

export interface PhotoFrame {
  height: number;
  fit: 'cover' | 'contain';
}

/** The most of the window's height that leaves the verdict and the disclaimer in view. */
const TALLEST = { normal: 0.42, crowded: 0.3, largeText: 0.22 };
/** Trimming this much looks better than slivers at the sides, and cannot lose the animal. */
const HARMLESS_TRIM = 0.15;

/**
 * How Result frames a photo: edge to edge if its shape allows, and otherwise whole. `listBelow`
 * says that the breeds come after the verdict, and need room too.
 */
export function usePhotoFrame(uri: string | undefined, listBelow: boolean): PhotoFrame {
  const window = useWindowDimensions();
  const width = Math.min(window.width, useTheme().size.content);
  const room = useRoom().short && listBelow ? 'crowded' : 'normal';
  const tallest = window.height * TALLEST[useRoom().largeText ? 'largeText' : room];
  const shape = usePhotoShape(uri);
  const natural = shape ? width / shape : Infinity;
  const height = Math.round(Math.min(tallest, Math.max(natural, width / 2)));
  return { height, fit: Math.abs(1 - height / natural) <= HARMLESS_TRIM ? 'cover' : 'contain' };
}
