import { useEffect, useState } from 'react';

import { useAfterFirstFrame } from '@/hooks/layout/useAfterFirstFrame';
import type { Identification } from '@/lib/storedFormat';
import { useAppStore } from '@/store/appStore';
import { markOpened, setSaved, useIdentifyFlow } from '@/store/identifyFlow';
import { holdPhoto } from '@/store/photos';

const useStoredResult = (id: string | undefined) =>
  useAppStore((state) => state.identifications.find((record) => record.id === id));

/** The result with this id, new or from History. It stays on screen when its record is removed. */
export function useResult(id: string | undefined): Identification | undefined {
  const stored = useStoredResult(id);
  const latest = useIdentifyFlow((flow) => (flow.latest?.id === id ? flow.latest : undefined));
  const [lastStored, setLastStored] = useState(stored);
  if (stored && stored !== lastStored) setLastStored(stored);

  const record = [stored, lastStored, latest].find((known) => known?.id === id);
  const photo = record?.photoUri;
  useEffect(() => (photo ? holdPhoto(photo) : undefined), [photo]);
  // Saving redraws Identify behind this screen, which can wait a frame.
  const drawn = useAfterFirstFrame();
  useEffect(() => {
    if (drawn && latest) markOpened(latest);
  }, [drawn, latest]);
  return record;
}

export function useSaveToHistory(record: Identification) {
  const inHistory = useStoredResult(record.id) !== undefined;
  const writing = useIdentifyFlow((flow) => flow.writing);
  return {
    saved: writing?.id === record.id ? writing.saved : inHistory,

    setSaved: (saved: boolean) => void setSaved(record, saved),
  };
}
