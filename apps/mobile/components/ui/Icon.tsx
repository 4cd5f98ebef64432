import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ name, color = 'accent', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

export function IconTile(props: Omit<IconProps, 'size'>) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon {...props} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size }) => ({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
