import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTextStyle } from '@/hooks/layout/useTextStyle';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  /** The placeholder, and the field's name for screen readers. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  onFocus: () => void;
}

export function SearchField({ label, value, onChange, onFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontFamily, fontSize, color } = useTextStyle('input');
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon name="search" color="quiet" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        selectionColor={colors.accent}
        value={value}
        onChangeText={onChange}
        onFocus={() => {
          setFocused(true);
          onFocus();
        }}
        onBlur={() => setFocused(false)}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        style={[styles.input, { fontFamily, fontSize, color }]}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        >
          <Icon name="close-circle" color="quiet" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space, size }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  // The field's own border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch + 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
}));
