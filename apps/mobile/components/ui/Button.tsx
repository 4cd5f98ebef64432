import * as Haptics from 'expo-haptics';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { ColorName } from '@/constants/theme';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const INK: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'danger',
};
const PRESSED_SCALE = 0.97;

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, disabled, busy, style } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { largeText } = useRoom();
  const scale = useSharedValue(1);
  const spring = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const ink = INK[variant];

  const press = () => {
    if (variant === 'primary') void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    onPress();
  };

  return (
    <Animated.View style={[style, spring]}>
      <Touchable
        onPress={press}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
        onPressOut={() => scale.set(withSpring(1))}
        disabled={disabled || busy}
        aria-busy={busy}
        style={[styles.pill, styles[variant]]}
      >
        {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
        {icon && !busy && !largeText && <Icon name={icon} color={ink} />}
        <AppText
          variant={variant === 'primary' ? 'button' : 'row'}
          color={ink}
          centered
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
  primary: { minHeight: 52, backgroundColor: colors.accent },
  secondary: { minHeight: 48, borderWidth: 1, borderColor: colors.accent },
  plain: {},
  danger: { minHeight: 48, borderWidth: 1, borderColor: colors.danger },
}));
