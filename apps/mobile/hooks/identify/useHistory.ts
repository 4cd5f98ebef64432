import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { i18n } from '@/lib/i18n';
import type { Identification } from '@/lib/storedFormat';
import { hideToast, showSaveFailure, showToast } from '@/lib/toast';
import { useAppStore } from '@/store/appStore';
import { removeIdentification, saveIdentification } from '@/store/identifications';
import { forgetUnsaved } from '@/store/unsavedResults';

/** Past results, newest first. */
export function useHistory(): Identification[] {
  const records = useAppStore((state) => state.identifications);
  // Undo must not follow the user to Result, where it would cover the disclaimer.
  useFocusEffect(useCallback(() => hideToast, []));
  return useMemo(() => [...records].sort((a, b) => b.createdAt - a.createdAt), [records]);
}

/** Every row that the Undo on screen would bring back. */
let undoable: Identification[] = [];

/** Deletes a record, and adds it to the Undo that is on offer. False if it failed. */
export async function deleteWithUndo(
  record: Identification,
  stillOnHistory: () => boolean,
): Promise<boolean> {
  try {
    await removeIdentification(record.id);
  } catch {
    showSaveFailure();
    return false;
  }
  const rows = [...undoable, record];
  undoable = rows;
  showToast(i18n.t('history.deleted', { count: rows.length }), {
    position: stillOnHistory() ? 'bottom' : 'top',
    action: {
      label: i18n.t('common.undo'),
      onPress: () => void Promise.all(rows.map(saveIdentification)).catch(showSaveFailure),
    },
    onGone() {
      // A later swipe has taken these rows over.
      if (undoable !== rows) return;
      undoable = [];
      for (const { id } of rows) void forgetUnsaved(id);
    },
  });
  return true;
}
