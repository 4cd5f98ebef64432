import { onOtherTabWrite } from '@/lib/otherTabs';
import { NewerFormatError } from '@/lib/repository/types';

import { bestEffort, inTurn, useAppStore } from './appStore';
import { finishErasure } from './eraseAll';
import { settlePendingPhoto } from './pendingPhoto';
import { finishPetDeletions } from './pets';
import { deleteNotedPhotos } from './photos';
import { services } from './services';

async function readRecords(): Promise<boolean> {
  try {
    const { records, unreadable } = await services.repository.load();
    if (records.erasures.length > 0) return await finishErasure();
    useAppStore.setState({ ...records, unreadable, status: 'ready' });
    return true;
  } catch (error) {
    useAppStore.setState({ status: error instanceof NewerFormatError ? 'newerFormat' : 'failed' });
    return false;
  }
}

/** Loads what is stored, then finishes whatever the last run left half done. Never rejects. */
export const loadStore = () =>
  inTurn(async () => {
    if (!(await readRecords())) return;
    await bestEffort(settlePendingPhoto());
    await bestEffort(finishPetDeletions());
    await bestEffort(deleteNotedPhotos());
  });

// Otherwise a second browser tab would save its stale pages over what the first one added.
onOtherTabWrite(() => void inTurn(readRecords));
