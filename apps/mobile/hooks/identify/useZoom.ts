import { router } from 'expo-router';
import { useState } from 'react';

import { useRecognition } from '@/hooks/identify/useRecognition';
import { scaled, WHOLE, type Region } from '@/lib/rules/region';
import { identifyRegion, type FreshResult } from '@/store/identifyFlow';

const FIRST_REGION = scaled(WHOLE, 0.6);

/** The Zoom screen's state: frame part of the photo, send it, and return to Result. */
export function useZoom(result: FreshResult) {
  const [region, setRegion] = useState(FIRST_REGION);
  const request = useRecognition((sent: Region, controller) =>
    identifyRegion(result, sent, controller),
  );
  return {
    region,
    setRegion,
    progress: request.progress,
    error: request.error,
    foundNothing: request.answer?.species === 'none',
    send: () => request.start(region, ({ species }) => species !== 'none' && router.back()),
    cancel: request.cancel,
  };
}
