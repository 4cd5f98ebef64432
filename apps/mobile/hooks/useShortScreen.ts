import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';

const SHORT_BELOW = 680;

/** True when height is scarce for the text size, so that decoration should give way. */
export function useShortScreen(): boolean {
  return useWindowDimensions().height / useTextScale() < SHORT_BELOW;
}
