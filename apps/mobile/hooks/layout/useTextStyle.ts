import type { ColorName, TextVariant } from '@/constants/theme';
import { useTextScale } from '@/hooks/layout/useTextScale';
import { useTheme } from '@/hooks/layout/useTheme';

/**
 * A text style at the user's text size. It is scaled here, the same way on every platform, so
 * whatever uses it sets `allowFontScaling={false}`.
 */
export function useTextStyle(variant: TextVariant, color: ColorName = 'text') {
  const { type, colors } = useTheme();
  const { fontFamily, size, line, maxScale } = type[variant];
  const scale = Math.min(useTextScale(), maxScale);
  return { fontFamily, fontSize: size * scale, lineHeight: line * scale, color: colors[color] };
}
