import { View } from 'react-native';

import { themedStyles } from '@/hooks/layout/useTheme';

/** Each bar is drawn out of 100 on its own, because the scores are not shares of a whole. */
export function ResemblanceBar({ percent, lead }: { percent: number; lead?: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View
        testID="resemblance-bar"
        style={[styles.fill, lead && styles.lead, { width: `${percent}%` }]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: 4, borderRadius: radius.pill, backgroundColor: colors.quiet },
  lead: { height: 6, backgroundColor: colors.accent },
}));
