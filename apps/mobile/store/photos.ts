import { newId } from '@/lib/ids';
import { claimedPhotos, claimPhoto } from '@/lib/otherTabs';
import { upsert } from '@/lib/storedFormat';

import { all, bestEffort, inTurn, put, remove, useAppStore } from './appStore';
import { services } from './services';

// A photo is deleted only when it was noted for deletion and no record names it. Files are never
// swept merely for lacking a record, because a failed read can make storage look empty.

const holds: string[] = [];

const photosInUse = () =>
  new Set(
    (['pets', 'moments', 'identifications', 'pendingPhotos'] as const).flatMap((collection) =>
      all(collection).map(({ photoUri }) => photoUri),
    ),
  );

/** If the note cannot be stored it is kept in memory, so that a full disk can still be freed. */
export async function noteForDeletion(names: (string | null | undefined)[]) {
  const notes = names.flatMap((name) => (name ? [{ id: name }] : []));
  await put('photosToDelete', notes).catch(() =>
    useAppStore.setState({ photosToDelete: upsert(all('photosToDelete'), notes) }),
  );
}

export async function deleteNotedPhotos() {
  if (all('photosToDelete').length === 0) return;
  const claimed = await claimedPhotos();
  const due = all('photosToDelete')
    .map(({ id }) => id)
    .filter((name) => !holds.includes(name) && !claimed.includes(name));
  const inUse = photosInUse();
  for (const name of due) if (!inUse.has(name)) await services.photos.remove(name);
  await remove('photosToDelete', due);
}

/** Makes a change after which `name` is no longer wanted, then deletes that file. */
export async function droppingPhoto(name: string | null | undefined, change: () => Promise<void>) {
  await noteForDeletion([name]);
  await change();
  await bestEffort(deleteNotedPhotos());
}

/** Hands `save` a new copy of the photo. Noted first, the copy outlasts it only if it is in use. */
export async function withPhotoCopy<T>(sourceUri: string, save: (name: string) => Promise<T>) {
  const name = `${newId()}.jpg`;
  const release = holdPhoto(name);
  try {
    await noteForDeletion([name]);
    await services.photos.keep(sourceUri, name);
    return await save(name);
  } finally {
    release();
  }
}

/**
 * Keeps a file in place although its record may go: while a screen shows it, or while Undo is on
 * offer. Returns the function that lets go.
 */
export function holdPhoto(name: string) {
  holds.push(name);
  const unclaim = claimPhoto(name);
  let held = true;
  return () => {
    if (!held) return;
    held = false;
    holds.splice(holds.indexOf(name), 1);
    void bestEffort(inTurn(() => unclaim().then(deleteNotedPhotos)));
  };
}

/** Copies in a photo for a form. Unless a record names it by then, `release` deletes it. */
export const borrowPhoto = (sourceUri: string) =>
  inTurn(() => withPhotoCopy(sourceUri, async (name) => ({ name, release: holdPhoto(name) })));

export const photoUriOf = (name: string) => services.photos.uriOf(name);
