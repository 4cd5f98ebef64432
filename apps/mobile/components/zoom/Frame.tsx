import { StyleSheet, View } from 'react-native';

import { themedStyles } from '@/hooks/layout/useTheme';
import type { Region } from '@/lib/rules/region';

const HANDLE = 16;
const OVERHANG = -HANDLE / 2 - 1;
const CORNERS = [
  { top: OVERHANG, left: OVERHANG },
  { top: OVERHANG, right: OVERHANG },
  { bottom: OVERHANG, left: OVERHANG },
  { bottom: OVERHANG, right: OVERHANG },
];

const percent = (fraction: number) => `${fraction * 100}%` as const;

/** Fills its parent, and dims all of it but the region. */
export function Frame({ region: { x, y, width, height } }: { region: Region }) {
  const styles = useStyles();
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.shade, { height: percent(y) }]} />
      <View style={[styles.band, { height: percent(height) }]}>
        <View style={[styles.shade, { width: percent(x) }]} />
        <View testID="frame" style={[styles.frame, { width: percent(width) }]}>
          {CORNERS.map((corner, index) => (
            <View key={index} style={[styles.handle, corner]} />
          ))}
        </View>
        <View style={[styles.shade, styles.rest]} />
      </View>
      <View style={[styles.shade, styles.rest]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  shade: { backgroundColor: colors.page, opacity: 0.6 },
  rest: { flex: 1 },
  band: { flexDirection: 'row', zIndex: 1 },
  frame: { zIndex: 1, borderWidth: 2, borderColor: colors.accent },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
}));
