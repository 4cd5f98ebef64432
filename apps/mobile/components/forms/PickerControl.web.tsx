import { Picker } from '@react-native-picker/picker';
import { View, type TextStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTextStyle } from '@/hooks/layout/useTextStyle';
import { themedStyles } from '@/hooks/layout/useTheme';

import type { PickerControlProps } from './controls';
import { useFieldStyles } from './Field';

/** CSS that React Native's types do not know: no arrow of the browser's, and no word cut in half. */
const BROWSER_STYLE = { appearance: 'none', textOverflow: 'ellipsis' } as TextStyle;

export function PickerControl<Value extends string>(props: PickerControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <View>
      <Picker
        aria-label={label}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        style={[useFieldStyles().box, useTextStyle('input'), styles.select, BROWSER_STYLE]}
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
