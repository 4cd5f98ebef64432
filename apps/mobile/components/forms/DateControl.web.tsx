import { View } from 'react-native';

import { useTextStyle } from '@/hooks/layout/useTextStyle';
import { useTheme } from '@/hooks/layout/useTheme';

import type { DateControlProps } from './controls';
import { useFieldStyles } from './Field';

/** The browser's own date or time input, which brings its own picker. */
export function DateControl(props: DateControlProps) {
  const { label, mode, value, onChange, earliest, latest, invalid, focusRef, beside } = props;
  const { colors } = useTheme();
  const shared = useFieldStyles();
  const { fontFamily, fontSize, color } = useTextStyle('input', value ? 'text' : 'quiet');
  const { paddingHorizontal, ...box } = { ...shared.box, ...(invalid && shared.invalid) };
  return (
    <View style={shared.line}>
      <input
        ref={focusRef}
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={earliest}
        max={latest}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...box,
          fontFamily,
          fontSize,
          color,
          paddingInline: paddingHorizontal,
          borderStyle: 'solid',
          boxSizing: 'border-box',
          flex: 1,
          minWidth: 0,
          colorScheme: 'dark',
          outlineColor: invalid ? colors.danger : colors.accent,
        }}
      />
      {beside}
    </View>
  );
}
