import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useChosenLanguage } from '@/hooks/useChosenLanguage';
import { useAppStore } from '@/store/appStore';
import { loadStore } from '@/store/launch';

void SplashScreen.preventAutoHideAsync();

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Nunito_800ExtraBold,
  ...Ionicons.font,
};

/** Holds the splash until fonts and stored data are in, and shows the app only if the data loaded. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const status = useAppStore((state) => state.status);
  const waiting = status === 'loading' || !(fontsLoaded || fontError);
  useChosenLanguage();

  useEffect(() => void loadStore(), []);
  useEffect(() => {
    if (!waiting) SplashScreen.hide();
  }, [waiting]);

  if (waiting) return null;
  if (status === 'ready') return children;
  return (
    <Screen>
      <EmptyState
        art="cat"
        title={t(`launch.${status}.title`)}
        message={t(`launch.${status}.message`)}
        action={
          status === 'newerFormat' ? undefined : { label: t('common.retry'), onPress: loadStore }
        }
      />
    </Screen>
  );
}
