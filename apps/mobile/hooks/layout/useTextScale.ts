import { useWindowDimensions } from 'react-native';

/** The text size chosen in the phone's settings, where 1 is the default. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
