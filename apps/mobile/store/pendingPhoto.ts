import { ONLY } from '@/lib/storedFormat';

import { find, inTurn, put, remove, useAppStore } from './appStore';
import { droppingPhoto, withPhotoCopy } from './photos';

const pendingPhoto = () => find('pendingPhotos', ONLY)?.photoUri;

const replacePendingPhoto = (photoUri: string) =>
  droppingPhoto(pendingPhoto(), () => put('pendingPhotos', [{ id: ONLY, photoUri }]));

/** The name of the one photo that waits to be identified. It survives a restart. */
export const usePendingPhoto = () => useAppStore((state) => state.pendingPhotos[0]?.photoUri);

/** Copies the photo in, replacing any that waited before, and returns its name. */
export const keepPendingPhoto = (sourceUri: string) =>
  inTurn(() =>
    withPhotoCopy(sourceUri, async (photoUri) => {
      await replacePendingPhoto(photoUri);
      return photoUri;
    }),
  );

export const discardPendingPhoto = () =>
  inTurn(() => droppingPhoto(pendingPhoto(), () => remove('pendingPhotos', [ONLY])));

/** Undoes a discard, while the photo is held. */
export const restorePendingPhoto = (photoUri: string) =>
  inTurn(() => replacePendingPhoto(photoUri));

/** Once a History record owns the pending photo's file, the photo no longer waits. */
export async function settlePendingPhoto() {
  const name = pendingPhoto();
  const { identifications } = useAppStore.getState();
  if (identifications.some(({ photoUri }) => photoUri === name)) {
    await remove('pendingPhotos', [ONLY]);
  }
}
