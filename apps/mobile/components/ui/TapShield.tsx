import { StyleSheet, View } from 'react-native';

import { useTapsPaused } from '@/lib/taps';

/** Takes every touch while taps are paused. Each native window needs its own, as its last child. */
export function TapShield() {
  const paused = useTapsPaused();
  // React Native would drop a view that draws nothing.
  return paused && <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />;
}
