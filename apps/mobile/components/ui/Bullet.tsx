import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTextStyle } from '@/hooks/layout/useTextStyle';
import { themedStyles } from '@/hooks/layout/useTheme';

import { Icon, type IconName } from './Icon';

interface BulletProps {
  /** A dot if left out. */
  icon?: IconName;
  color?: ColorName;
  children: ReactNode;
}

/** A point in a list, with its mark level with the first line. */
export function Bullet({ icon, color, children }: BulletProps) {
  const styles = useStyles();
  const { lineHeight } = useTextStyle('body');
  return (
    <View style={styles.bullet}>
      <View style={[styles.mark, { height: lineHeight }]}>
        <Icon name={icon ?? 'ellipse'} size={icon ? 18 : 7} color={color} />
      </View>
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  bullet: { flexDirection: 'row', gap: space.md },
  mark: { justifyContent: 'center' },
  text: { flex: 1 },
}));
