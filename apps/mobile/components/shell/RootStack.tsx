import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

export function RootStack() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return <Stack screenOptions={{ headerShown: false, presentation: 'card', animation }} />;
}
