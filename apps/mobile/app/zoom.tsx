import { Redirect, Stack } from 'expo-router';

import { ZoomView } from '@/components/zoom/ZoomView';
import { useIdentifyFlow } from '@/store/identifyFlow';

export default function ZoomScreen() {
  const fresh = useIdentifyFlow((flow) => flow.fresh);
  if (!fresh) return <Redirect href="/identify" />;
  return (
    <>
      {/* iOS would take a drag to the right for its swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ZoomView result={fresh} />
    </>
  );
}
