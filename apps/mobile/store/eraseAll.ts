import { sweepTemporaries } from '@/lib/photoPicker';
import { noRecords } from '@/lib/storedFormat';

import { all, inTurn, useAppStore } from './appStore';
import { reconcileNotifications } from './notifications';
import { deleteNotedPhotos, noteForDeletion } from './photos';
import { services } from './services';

/** Returns the app to a fresh install: no records, settings, photos or notifications. */
export const eraseAllData = () =>
  inTurn(async () => {
    await noteForDeletion(await services.photos.list());
    await services.repository.clear('photosToDelete');
    useAppStore.setState({ ...noRecords(), photosToDelete: all('photosToDelete'), unreadable: 0 });
    await deleteNotedPhotos();
    sweepTemporaries();
  }).finally(() => void reconcileNotifications());
