import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDragToClose } from '@/hooks/layout/useDragToClose';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';
import { pauseTaps } from '@/lib/taps';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TapShield } from './TapShield';

export interface SheetProps {
  visible: boolean;
  /** A new title is a new question, which starts from its top and takes no second tap. */
  title: string;
  /** The user asked to close it. */
  onClose: () => void;
  /** It has gone. Open another sheet, a picker or a toast from here: iOS allows none sooner. */
  onClosed?: () => void;
  /** Stays in view below the children, however long they are. */
  footer?: ReactNode;
  children?: ReactNode;
}

const SLIDE_MS = 220;

/** The only user of react-native-modal. */
export function Sheet({ visible, title, onClose, onClosed, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const drag = useDragToClose(visible, onClose);
  const aboveHomeBar = { paddingBottom: insets.bottom + space.lg };
  // The library reads 0 as "use the default".
  const duration = useReducedMotion() ? 1 : SLIDE_MS;

  // The sheet's going uncovers controls, just as its coming brings them.
  useLayoutEffect(() => {
    if (!visible) return;
    pauseTaps();
    return pauseTaps;
  }, [visible, title]);

  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackButtonPress={onClose}
      {...(Platform.OS === 'ios' ? { onDismiss: onClosed } : { onModalHide: onClosed })}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      // The library's own is a touchable that React 19 reports as an error in a browser.
      customBackdrop={<View style={styles.backdrop} />}
      deviceWidth={window.width}
      deviceHeight={window.height}
      statusBarTranslucent
      style={styles.modal}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Animated.View style={[styles.window, { paddingTop: insets.top + space.lg }, drag.style]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <KeyboardAvoidingView
            behavior="padding"
            style={styles.sheet}
            onAccessibilityEscape={onClose}
          >
            <GestureDetector gesture={drag.gesture}>
              <View collapsable={false} style={styles.top}>
                <View style={styles.handle} />
                <View style={styles.heading}>
                  <AppText role="heading" variant="section" numberOfLines={4} style={styles.title}>
                    {title}
                  </AppText>
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              key={title}
              // Above a footer there may be no control for a keyboard to scroll by.
              tabIndex={footer ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, footer ? styles.aboveFooter : aboveHomeBar]}
            >
              {children}
            </ScrollView>
            {footer && <View style={[styles.footer, aboveHomeBar]}>{footer}</View>}
          </KeyboardAvoidingView>
        </Animated.View>
      </GestureHandlerRootView>
      <TapShield />
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, radius, space, size }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  window: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  top: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  handle: {
    width: 40,
    height: 4,
    marginVertical: space.sm,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  heading: { flexDirection: 'row', gap: space.md },
  title: { flex: 1, alignSelf: 'center' },
  aboveFooter: { paddingBottom: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    gap: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.md },
}));
