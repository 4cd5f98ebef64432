import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName, TextVariant } from '@/constants/theme';
import { useTextStyle } from '@/hooks/layout/useTextStyle';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

/** All text in the app. */
export function AppText({ variant = 'body', color, centered, style, ...props }: AppTextProps) {
  const textStyle = useTextStyle(variant, color);
  const { flex, flexShrink } = StyleSheet.flatten(style) ?? {};
  return (
    <Text
      allowFontScaling={false}
      style={[
        textStyle,
        centered && styles.centered,
        !!(flex ?? flexShrink) && styles.yielding,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // A phone breaks a word that is too long for its row. A browser would widen the row.
  yielding: { minWidth: 0 },
});
