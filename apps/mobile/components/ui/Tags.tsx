import { View } from 'react-native';

import { themedStyles } from '@/hooks/layout/useTheme';

import { AppText } from './AppText';

/** Words to read, not to tap: so no gold and no outline, which are a button's. */
export function Tags({ labels }: { labels: readonly string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {labels.map((label) => (
        <AppText key={label} variant="caption" style={styles.tag}>
          {label}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.xs,
    backgroundColor: colors.raised,
  },
}));
