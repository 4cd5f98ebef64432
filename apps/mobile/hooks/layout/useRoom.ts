import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/hooks/layout/useTextScale';

const STACK_BELOW = 270;
const NARROW_BELOW = 360;
const SHORT_BELOW = 680;

/** How much room the screen has at the user's text size. Decoration gives way where it is scarce. */
export function useRoom() {
  const { width, height } = useWindowDimensions();
  const scale = useTextScale();
  return {
    /** Side-by-side layouts should stack. */
    largeText: width / scale < STACK_BELOW,
    narrow: width / scale < NARROW_BELOW,
    short: height / scale < SHORT_BELOW,
  };
}
