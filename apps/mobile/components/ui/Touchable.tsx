import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { themedStyles } from '@/hooks/layout/useTheme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: thumb-sized, and dimmed while pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ size }) => ({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
