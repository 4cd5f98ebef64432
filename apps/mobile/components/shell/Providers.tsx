import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { TapShield } from '@/components/ui/TapShield';
import { ToastHost } from '@/components/ui/ToastHost';
import { theme } from '@/constants/theme';

const queryClient = new QueryClient();

const { page, text, accent, hairline } = theme.colors;
const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: page,
    card: page,
    text,
    primary: accent,
    border: hairline,
  },
};

/** expo-router supplies the safe-area provider. */
export function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={navigationTheme}>
          <KeyboardProvider>
            <StatusBar style="light" />
            {children}
            <ToastHost />
            <TapShield />
          </KeyboardProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
