import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { usePhotoPicker } from '@/hooks/photo/usePhotoPicker';
import { useRecognition } from '@/hooks/identify/useRecognition';
import { useStoredPhoto } from '@/hooks/photo/useStoredPhoto';
import { showSaveFailure } from '@/lib/toast';
import { keepPickedPhoto, useIdentifyFlow } from '@/store/identifyFlow';
import { discardPendingPhoto, usePendingPhoto } from '@/store/pendingPhoto';

/** The Identify screen's state: pick, keep, send, and open Result. */
export function useIdentify() {
  const photo = usePendingPhoto();
  const { start, cancel, analysing, slow, failure } = useRecognition(photo);
  const { pick, preparing, problem, clearProblem } = usePhotoPicker(async (uri) =>
    start(await keepPickedPhoto(uri)),
  );
  const resultId = useIdentifyFlow(({ latest, unopened }) =>
    unopened && latest?.photoUri === photo ? latest?.id : undefined,
  );

  // A reply that arrives while the user is elsewhere waits here, and does not interrupt them.
  useFocusEffect(
    useCallback(() => {
      if (resultId) router.push({ pathname: '/result', params: { id: resultId } });
    }, [resultId]),
  );

  const photoLost = failure === 'photoLost';
  return {
    photoUri: useStoredPhoto(preparing ? undefined : photo),
    hasPhoto: photo !== undefined,
    progress: progressOf(preparing, slow, analysing || resultId !== undefined),
    problem: problem ?? (photoLost ? ('unreadable' as const) : undefined),
    failure: photoLost || problem ? undefined : failure,
    pick,
    send() {
      // What went wrong with another photo must not hide how this request ends.
      clearProblem();
      if (photo) start(photo);
    },
    cancel,
    discard: () => discardPendingPhoto().catch(showSaveFailure),
  };
}

export type Progress = 'preparing' | 'analysing' | 'slow';

function progressOf(preparing: boolean, slow: boolean, analysing: boolean): Progress | undefined {
  if (slow) return 'slow';
  if (analysing) return 'analysing';
  return preparing ? 'preparing' : undefined;
}
