import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTextStyle } from '@/hooks/layout/useTextStyle';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';

import { Field, useField, useFieldStyles, type FieldProps } from './Field';

interface TextBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, invalid, ...input }: TextBoxProps) {
  const styles = useStyles();
  const shared = useFieldStyles();
  const { colors } = useTheme();
  const { fontFamily, fontSize, color } = useTextStyle('input');
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      allowFontScaling={false}
      keyboardAppearance="dark"
      selectionColor={colors.accent}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        shared.box,
        { fontFamily, fontSize, color },
        styles.input,
        input.multiline && styles.multiline,
        focused && styles.focused,
        invalid && shared.invalid,
      ]}
      {...input}
    />
  );
}

export function TextField({ name, label, hint, ...input }: FieldProps & TextInputProps) {
  const { ref, value, onChange, error } = useField(name);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox
        ref={ref}
        label={label}
        invalid={error !== undefined}
        value={value}
        onChangeText={onChange}
        {...input}
      />
    </Field>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  // The field's own border shows the focus.
  input: { outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
}));
