import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useCareLifecycle } from '@/hooks/care/useCareLifecycle';
import { usePhotoRecovery } from '@/hooks/photo/usePhotoRecovery';
import { pauseTaps } from '@/lib/taps';

export function RootStack() {
  usePhotoRecovery();
  useCareLifecycle();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: 'card', animation }}
      screenListeners={{ focus: pauseTaps }}
    />
  );
}
