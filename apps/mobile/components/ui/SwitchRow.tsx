import { View } from 'react-native';

import { themedStyles } from '@/hooks/layout/useTheme';

import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface ToggleProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: ToggleProps & Omit<RowProps, 'onPress'>) {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Track on={value} />}
    />
  );
}

/** A switch on its own, to sit beside a row that leads somewhere else. */
export function Toggle({ label, value, onChange }: ToggleProps & { label: string }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Track on={value} />
    </Touchable>
  );
}

// Drawn, because the platform's switch inside a tappable row would be a second, smaller control.
function Track({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  target: { justifyContent: 'center' },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: { backgroundColor: colors.accent, borderColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.quiet },
  thumbOn: { backgroundColor: colors.onAccent },
}));
