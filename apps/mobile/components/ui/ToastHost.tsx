import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';
import type { ToastOptions } from '@/lib/toast';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const config: ToastConfig = {
  // The library renders its default type until the first toast is shown.
  success: () => null,
  message: (params) => (params.isVisible ? <Message {...params} /> : null),
};

const INSTANT = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
  const { space } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? INSTANT : undefined;
  return (
    <Toast
      config={config}
      animationConfig={animationConfig}
      topOffset={top + space.sm}
      bottomOffset={bottom + space.lg}
    />
  );
}

function Message({ text1, props: { tone, action }, hide }: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  const { largeText } = useRoom();
  const failed = tone === 'error';
  return (
    <View role="status" style={[styles.toast, largeText ? styles.stacked : styles.inline]}>
      {!largeText && (
        <Icon
          name={failed ? 'alert-circle' : 'checkmark-circle'}
          color={failed ? 'danger' : 'accent'}
        />
      )}
      <AppText style={[styles.message, !largeText && styles.beside]}>{text1}</AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            action.onPress();
            hide();
          }}
        >
          <AppText variant="row" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space, size }) => ({
  toast: {
    width: '92%',
    maxWidth: size.content,
    minHeight: 52,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { justifyContent: 'center' },
  message: { paddingVertical: space.sm },
  beside: { flex: 1 },
  action: { marginLeft: 'auto', justifyContent: 'center', paddingHorizontal: space.xs },
}));
