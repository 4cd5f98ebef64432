import { LaunchGate } from '@/components/shell/LaunchGate';
import { Providers } from '@/components/shell/Providers';
import { RootStack } from '@/components/shell/RootStack';
import { Welcome } from '@/components/shell/Welcome';
import { useSettings } from '@/store/settings';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { onboarded } = useSettings();
  return (
    <Providers>
      <LaunchGate>{onboarded ? <RootStack /> : <Welcome />}</LaunchGate>
    </Providers>
  );
}
