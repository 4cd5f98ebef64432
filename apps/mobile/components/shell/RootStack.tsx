import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useCareLifecycle } from '@/hooks/useCareLifecycle';
import { usePhotoRecovery } from '@/hooks/usePhotoRecovery';

export function RootStack() {
  usePhotoRecovery();
  useCareLifecycle();
  const animation = useReducedMotion() ? 'none' : 'default';
  return <Stack screenOptions={{ headerShown: false, presentation: 'card', animation }} />;
}
