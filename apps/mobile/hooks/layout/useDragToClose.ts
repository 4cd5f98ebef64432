import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const SLOP = 8;
const CLOSE_AT = 80;
/** A flick counts for as far as it would travel in this time. */
const COAST_SECONDS = 0.1;

/** The gesture for a sheet's handle, and the style that makes the sheet follow it downwards. */
export function useDragToClose(visible: boolean, onClose: () => void) {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    if (visible) offset.set(0);
  }, [visible, offset]);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SLOP)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, released) => {
      if (released && translationY + velocityY * COAST_SECONDS > CLOSE_AT) onClose();
      else offset.set(withTiming(0));
    });
  return { gesture, style };
}
