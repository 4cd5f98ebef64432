import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';

import { i18n, resolveLanguage } from '@/lib/i18n';
import { useSettings } from '@/store/settings';

/** Keeps the interface in the language chosen in Settings, or else in the phone's. */
export function useChosenLanguage() {
  const language = resolveLanguage(useLocales(), useSettings().language);
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
