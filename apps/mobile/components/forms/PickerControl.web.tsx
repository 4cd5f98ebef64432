import { Picker } from '@react-native-picker/picker';
import { View, type TextStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTextStyle } from '@/hooks/layout/useTextStyle';
import { themedStyles } from '@/hooks/layout/useTheme';

import type { PickerControlProps } from './controls';
import { useFieldStyles } from './Field';

/** React Native's types do not know this CSS property, which hides the browser's own arrow. */
const NO_ARROW = { appearance: 'none' } as TextStyle;

export function PickerControl<Value extends string>(props: PickerControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <View>
      <Picker
        aria-label={label}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        style={[useFieldStyles().box, useTextStyle('input'), styles.select, NO_ARROW]}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
      <View style={styles.arrow}>
        <Icon name="chevron-down" />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space, size }) => ({
  select: { paddingRight: size.tile },
  arrow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
