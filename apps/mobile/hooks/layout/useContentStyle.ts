import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/layout/useTheme';

/** The content container of a scroll view or list: page margins, clear of the tab or home bar. */
export function useContentStyle(): ViewStyle {
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  return {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingBottom: (tabBarHeight ?? bottom) + space.xl,
  };
}
