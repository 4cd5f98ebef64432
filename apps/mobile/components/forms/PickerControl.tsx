import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { useTextStyle } from '@/hooks/layout/useTextStyle';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';

import type { PickerControlProps } from './controls';
import { useFieldStyles } from './Field';
import { ValueButton } from './ValueButton';

export function PickerControl<Value extends string>(props: PickerControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const shared = useFieldStyles();
  const { colors } = useTheme();
  const { fontFamily, color } = useTextStyle('input');
  const [open, setOpen] = useState(false);

  // Every colour is given: the picker's own are black on iOS, and the system theme's on Android.
  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={colors.accent}
      itemStyle={{ fontFamily, color }}
      style={{ color }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} color={color} style={styles.item} />
      ))}
    </Picker>
  );

  if (Platform.OS === 'android') return <View style={[shared.box, styles.frame]}>{picker}</View>;

  // On iOS the picker is a tall wheel, so it stays folded away until it is wanted.
  return (
    <>
      <ValueButton
        label={label}
        text={options.find((option) => option.value === value)?.label ?? ''}
        icon={open ? 'chevron-up' : 'chevron-down'}
        onPress={() => setOpen(!open)}
      />
      {open && picker}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { paddingHorizontal: 0, justifyContent: 'center', overflow: 'hidden' },
  item: { backgroundColor: colors.card },
}));
