import { useState, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentStyle } from '@/hooks/layout/useContentStyle';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';

import { Header, type HeaderProps } from './Header';

interface ScreenProps extends Partial<HeaderProps> {
  /**
   * `scroll` pads and spaces the children; `form` also keeps the footer and the focused field above
   * the keyboard; `fixed` leaves both to a list, which takes `useContentStyle()`.
   */
  layout?: 'scroll' | 'form' | 'fixed';
  /** Stays on screen below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, layout = 'scroll', footer, children, ...header }: ScreenProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const scrollProps = {
    contentContainerStyle: [useContentStyle(), styles.stack],
    keyboardShouldPersistTaps: 'handled' as const,
    children,
  };

  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <View style={styles.column}>
        {title !== undefined && <Header title={title} {...header} />}
        {layout === 'scroll' && <ScrollView {...scrollProps} />}
        {layout === 'fixed' && children}
        {layout === 'form' ? <AboveKeyboard footer={footer} {...scrollProps} /> : footer}
      </View>
    </View>
  );
}

function AboveKeyboard({ footer, ...scrollProps }: ScrollViewProps & { footer: ReactNode }) {
  const styles = useStyles();
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView bottomOffset={footerHeight + space.xxl} {...scrollProps} />
      {/* The room left for the home bar sinks behind the keyboard. */}
      <KeyboardStickyView
        offset={{ opened: bottom }}
        style={[styles.opaque, { paddingBottom: bottom }]}
      >
        <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = themedStyles(({ colors, space, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.content, alignSelf: 'center' },
  opaque: { backgroundColor: colors.page },
  stack: { gap: space.md },
}));
