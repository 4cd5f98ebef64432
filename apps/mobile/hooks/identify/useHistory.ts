import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { i18n } from '@/lib/i18n';
import type { Identification } from '@/lib/storedFormat';
import { hideToast, showSaveFailure, showToast, type ToastOptions } from '@/lib/toast';
import { ifStorageFull, useAppStore } from '@/store/appStore';
import {
  deleteIdentificationForRoom,
  removeIdentification,
  saveIdentification,
} from '@/store/identifications';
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

/** Deletes a record, with an Undo unless storage is full. False if it failed. */
export async function deleteWithUndo(record: Identification, stillOnHistory: () => boolean) {
  const position = () => (stillOnHistory() ? 'bottom' : 'top');
  const deleteForRoom = async () => {
    await deleteIdentificationForRoom(record.id);
    showToast(i18n.t('history.deleted', { count: 1 }), { position: position() });
  };
  try {
    await removeIdentification(record.id).then(
      () => offerUndo(record, position()),
      ifStorageFull(deleteForRoom),
    );
    return true;
  } catch {
    showSaveFailure();
    return false;
  }
}

function offerUndo(record: Identification, position: ToastOptions['position']) {
  const rows = [...undoable, record];
  undoable = rows;
  showToast(i18n.t('history.deleted', { count: rows.length }), {
    position,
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
}
