import { sweepTemporaries } from '@/lib/photoPicker';
import { noRecords, ONLY } from '@/lib/storedFormat';

import { ifStorageFull, inTurn, put, useAppStore } from './appStore';
import { reconcileNotifications } from './notifications';
import { deleteNotedPhotos, noteForDeletion } from './photos';
import { services } from './services';

/**
 * Says whether it finished, and can be run again from any point. Until it finishes the app stays
 * closed, since whatever was added meanwhile would be erased by the next launch.
 */
export async function finishErasure(): Promise<boolean> {
  const { photos, repository } = services;
  try {
    // Files first: on a full disk, even removing a record needs the room that they free.
    await Promise.allSettled((await photos.list()).map((name) => photos.remove(name)));
    await repository.clear('erasures');
    useAppStore.setState({ ...noRecords(), unreadable: 0 });
    await noteForDeletion(await photos.list());
    await repository.remove('erasures', [ONLY]);
    useAppStore.setState({ status: 'ready' });
    return true;
  } catch {
    useAppStore.setState({ status: 'erasing' });
    return false;
  }
}

/** Returns the app to a fresh install: no records, settings, photos or notifications. */
export const eraseAllData = () =>
  inTurn(async () => {
    // With no room for the note that lets a later launch finish, it goes ahead without one.
    await put('erasures', [{ id: ONLY }]).catch(ifStorageFull(async () => {}));
    if (!(await finishErasure())) throw new Error('Storage failed before all data was deleted.');
    sweepTemporaries();
    await deleteNotedPhotos();
  }).finally(() => void reconcileNotifications());
