import { View } from 'react-native';

import { themedStyles } from '@/hooks/layout/useTheme';
import { percentOf } from '@/lib/rules/verdict';

/** Each bar is drawn out of 100 on its own, because the scores are not shares of a whole. */
export function ResemblanceBar({ confidence, lead }: { confidence: number; lead?: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View
        testID="resemblance-bar"
        style={[styles.fill, lead && styles.lead, { width: `${percentOf({ confidence })}%` }]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.quiet },
  lead: { backgroundColor: colors.accent },
}));
