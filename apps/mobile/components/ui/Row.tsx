import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';

import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  /** In place of the icon tile: a thumbnail, say. */
  leading?: ReactNode;
  /** In place of the chevron. Like the icon, that gives its room to large text. */
  trailing?: ReactNode;
}

/** A line of a list. Put one or several in a `<Card flush>`. */
export function Row(props: RowProps) {
  const {
    title,
    subtitle,
    subtitleColor = 'quiet',
    icon,
    leading,
    trailing,
    style,
    ...touch
  } = props;
  const styles = useStyles();
  const { largeText } = useRoom();
  const content = (
    <>
      {leading ?? (icon && !largeText && <IconTile name={icon} />)}
      <View style={styles.texts}>
        <AppText variant="row">{title}</AppText>
        {subtitle && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (touch.onPress && !largeText && <Icon name="chevron-forward" size={18} />)}
    </>
  );

  if (!touch.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...touch}>
      {content}
    </Touchable>
  );
}

/** A label and its value, for a padded card. */
export function FactRow({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  const sideBySide = !useRoom().largeText;
  return (
    <View accessible style={sideBySide && styles.fact}>
      <AppText color="quiet">{label}</AppText>
      <AppText variant="row" style={sideBySide && styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1, gap: 2 },
  fact: { flexDirection: 'row', gap: space.lg },
  value: { flex: 1, textAlign: 'right' },
}));
