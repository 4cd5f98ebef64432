import { router } from 'expo-router';
import { startTransition, useEffect, useOptimistic } from 'react';

import type { Identification } from '@/lib/storedFormat';
import { showSaveFailure } from '@/lib/toast';
import { useAppStore } from '@/store/appStore';
import { removeIdentification, saveIdentification } from '@/store/identifications';
import { closeResult, openResult, useIdentifyFlow } from '@/store/identifyFlow';
import { useUnsavedResults } from '@/store/unsavedResults';

const useStoredResult = (id: string) =>
  useAppStore((state) => state.identifications.find((record) => record.id === id));

/** The result that a Result screen shows. One that is not in History lasts as long as the screen. */
export function useResult(id: string): Identification | undefined {
  const stored = useStoredResult(id);
  const unsaved = useUnsavedResults((results) => results[id]?.record);
  useEffect(() => {
    openResult(id);
    return () => closeResult(id);
  }, [id]);
  return stored ?? unsaved;
}

export function useSaveToHistory(record: Identification) {
  const [saved, showSaved] = useOptimistic(useStoredResult(record.id) !== undefined);
  return {
    saved,
    setSaved: (wanted: boolean) =>
      startTransition(async () => {
        showSaved(wanted);
        const write = wanted ? saveIdentification(record) : removeIdentification(record.id);
        await write.catch(showSaveFailure);
      }),
  };
}

/** What opens "Zoom in on the animal", for a fresh result only. */
export function useZoomEntry({ id }: Identification) {
  const fresh = useIdentifyFlow((flow) => flow.fresh?.id === id);
  return fresh ? () => router.navigate('/zoom') : undefined;
}
