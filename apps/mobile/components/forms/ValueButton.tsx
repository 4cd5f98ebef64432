import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/hooks/layout/useTheme';

import { useFieldStyles } from './Field';

interface ValueButtonProps {
  label: string;
  text: string;
  icon: IconName;
  onPress: () => void;
  empty?: boolean;
  invalid?: boolean;
}

/** Looks like a field, and opens one of the phone's pickers. */
export function ValueButton({ label, text, icon, onPress, empty, invalid }: ValueButtonProps) {
  const styles = useStyles();
  const shared = useFieldStyles();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[shared.box, styles.button, invalid && shared.invalid]}
    >
      <AppText variant="input" color={empty ? 'quiet' : 'text'} style={styles.text}>
        {text}
      </AppText>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ space }) => ({
  button: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1, paddingVertical: space.sm },
}));
