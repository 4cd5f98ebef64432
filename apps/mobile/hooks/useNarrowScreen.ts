import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';

const NARROW_BELOW = 360;

/** True when width is scarce for the text size, so that decoration should give way. */
export function useNarrowScreen(): boolean {
  return useWindowDimensions().width / useTextScale() < NARROW_BELOW;
}
