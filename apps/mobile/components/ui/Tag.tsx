import { View } from 'react-native';

import { themedStyles } from '@/hooks/layout/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: 'accent' | 'text' | 'quiet' | 'danger';
}

export function Tag({ label, icon, tone = 'accent' }: TagProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="captionBold" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function PillTags({ labels }: { labels: readonly string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {labels.map((label) => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  accent: { borderColor: colors.accentEdge },
  text: { borderColor: colors.hairline, backgroundColor: colors.card },
  quiet: { borderColor: colors.outline },
  danger: { borderColor: colors.dangerEdge },
}));
