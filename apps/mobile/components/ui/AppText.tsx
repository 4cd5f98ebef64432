import { Text, type TextProps } from 'react-native';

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
  return (
    <Text
      allowFontScaling={false}
      style={[textStyle, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
