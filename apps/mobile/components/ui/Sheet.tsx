import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles, useTheme } from '@/hooks/layout/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetProps {
  visible: boolean;
  title: string;
  /** The user asked to close it. */
  onClose: () => void;
  /** It has gone. Open another sheet, a picker or a toast from here: iOS allows none sooner. */
  onClosed?: () => void;
  children?: ReactNode;
}

const SLIDE_MS = 220;

/** The only user of react-native-modal. */
export function Sheet({ visible, title, onClose, onClosed, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, space } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  // The library reads 0 as "use the default".
  const duration = useReducedMotion() ? 1 : SLIDE_MS;

  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...(Platform.OS === 'ios' ? { onDismiss: onClosed } : { onModalHide: onClosed })}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropColor={colors.backdrop}
      deviceWidth={window.width}
      deviceHeight={window.height}
      statusBarTranslucent
      style={[styles.modal, { paddingTop: insets.top + space.lg }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.sheet} onAccessibilityEscape={onClose}>
        <View style={styles.handle} />
        <ScrollView
          // A new question starts from its top.
          key={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          <View style={styles.heading}>
            <AppText role="heading" variant="section" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, radius, space, size }) => ({
  modal: { margin: 0, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    marginVertical: space.sm,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: space.lg, gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
}));
