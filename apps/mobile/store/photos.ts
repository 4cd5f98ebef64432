import { newId } from '@/lib/ids';
import { claimedPhotos, claimPhoto } from '@/lib/otherTabs';
import { fullSizeName, upsert } from '@/lib/storedFormat';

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

/** Deletes these photos' files, whoever names them. */
export async function deletePhotos(names: (string | null | undefined)[]) {
  for (const name of names) {
    if (!name) continue;
    await services.photos.remove(fullSizeName(name));
    await services.photos.remove(name);
  }
}

export async function deleteNotedPhotos() {
  if (all('photosToDelete').length === 0) return;
  const claimed = claimedPhotos();
  const due = all('photosToDelete')
    .map(({ id }) => id)
    .filter((name) => !holds.includes(name) && !claimed.includes(name));
  const inUse = photosInUse();
  await deletePhotos(due.filter((name) => !inUse.has(name)));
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
    unclaim();
    void bestEffort(inTurn(deleteNotedPhotos));
  };
}

/**
 * Copies in a photo for a form, with its full-size version if it is to have one. Unless a record
 * names it by then, `release` deletes both.
 */
export const borrowPhoto = (sourceUri: string, fullSizeUri?: string) =>
  inTurn(() =>
    withPhotoCopy(sourceUri, async (name) => {
      if (fullSizeUri) await services.photos.keep(fullSizeUri, fullSizeName(name));
      return { name, release: holdPhoto(name) };
    }),
  );

export const photoUriOf = (name: string) => services.photos.uriOf(name);

/** The most detailed version that is stored. Only Growth's newer photos have a full-size one. */
export async function fullSizeUriOf(name: string) {
  const stored = await services.photos.list();
  return photoUriOf(stored.includes(fullSizeName(name)) ? fullSizeName(name) : name);
}
