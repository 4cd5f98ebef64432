import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';

import { i18n, resolveLanguage } from '@/lib/i18n';
import { useAppStore } from '@/store/appStore';
import { selectSettings } from '@/store/settings';

/** Keeps the interface in the language chosen in Settings, or else in the phone's. */
export function useChosenLanguage() {
  const locales = useLocales();
  useLayoutEffect(() => {
    function follow() {
      const language = resolveLanguage(locales, selectSettings(useAppStore.getState()).language);
      if (i18n.language !== language) void i18n.changeLanguage(language);
      if (Platform.OS === 'web') document.documentElement.lang = language;
    }
    follow();
    // Ahead of the render that the settings cause: a form keeps the words that it is first drawn in.
    return useAppStore.subscribe((state, before) => state.settings !== before.settings && follow());
  }, [locales]);
}
