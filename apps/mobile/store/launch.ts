import { NewerFormatError } from '@/lib/repository/types';

import { bestEffort, inTurn, useAppStore } from './appStore';
import { settlePendingPhoto } from './pendingPhoto';
import { finishPetDeletions } from './pets';
import { deleteNotedPhotos } from './photos';
import { services } from './services';

/** Loads what is stored, then finishes whatever the last run left half done. Never rejects. */
export const loadStore = () =>
  inTurn(async () => {
    try {
      const { records, unreadable } = await services.repository.load();
      useAppStore.setState({ ...records, unreadable, status: 'ready' });
    } catch (error) {
      useAppStore.setState({
        status: error instanceof NewerFormatError ? 'newerFormat' : 'failed',
      });
      return;
    }
    await bestEffort(settlePendingPhoto());
    await bestEffort(finishPetDeletions());
    await bestEffort(deleteNotedPhotos());
  });
