import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentStyle } from '@/hooks/layout/useContentStyle';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';

import { Header, type HeaderProps } from './Header';

interface ScreenProps extends Partial<HeaderProps> {
  /**
   * `scroll` pads and spaces the children; `form` also keeps the focused field above the keyboard;
   * `fixed` leaves both to a list, which takes `useContentStyle()`.
   */
  layout?: 'scroll' | 'form' | 'fixed';
  /** Stays on screen below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, layout = 'scroll', footer, children, ...header }: ScreenProps) {
  const styles = useStyles();
  const { space } = useTheme();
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
        {layout === 'form' && <KeyboardAwareScrollView bottomOffset={space.xxl} {...scrollProps} />}
        {layout === 'fixed' && children}
        {footer}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.content, alignSelf: 'center' },
  stack: { gap: space.md },
}));
