import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';

const NARROWEST_ROW_LAYOUT = 270;

/** True when text is so large for this screen that side-by-side layouts should stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().width / useTextScale() < NARROWEST_ROW_LAYOUT;
}
