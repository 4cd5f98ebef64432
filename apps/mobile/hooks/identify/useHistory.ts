import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { i18n } from '@/lib/i18n';
import type { Identification } from '@/lib/storedFormat';
import { hideToast, showSaveFailure, showToast } from '@/lib/toast';
import { useAppStore } from '@/store/appStore';
import { removeIdentification, saveIdentification } from '@/store/identifications';
import { holdPhoto } from '@/store/photos';

/** Past results, newest first. */
export function useHistory(): Identification[] {
  const records = useAppStore((state) => state.identifications);
  // Undo must not follow the user to Result, where it would cover the disclaimer.
  useFocusEffect(useCallback(() => hideToast, []));
  return useMemo(() => [...records].sort((a, b) => b.createdAt - a.createdAt), [records]);
}

/** Deletes a record, and keeps its photo for as long as Undo is on offer. False if it failed. */
export async function deleteWithUndo(
  record: Identification,
  stillOnHistory: () => boolean,
): Promise<boolean> {
  const releasePhoto = holdPhoto(record.photoUri);
  try {
    await removeIdentification(record.id);
  } catch {
    releasePhoto();
    showSaveFailure();
    return false;
  }
  showToast(i18n.t('history.deleted'), {
    position: stillOnHistory() ? 'bottom' : 'top',
    action: {
      label: i18n.t('common.undo'),
      onPress: () => void saveIdentification(record).catch(showSaveFailure),
    },
    onGone: releasePhoto,
  });
  return true;
}
