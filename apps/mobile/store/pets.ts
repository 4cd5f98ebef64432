import type { PetFields } from '@/lib/rules/forms/petForm';
import { MAX_PETS } from '@/lib/rules/limits';
import type { Pet } from '@/lib/storedFormat';

import { all, bestEffort, find, ifStorageFull, inTurn, put, remove, useAppStore } from './appStore';
import { linkIdentification } from './identifications';
import { reconcileNotifications } from './notifications';
import {
  deleteNotedPhotos,
  deletePhotos,
  droppingPhoto,
  noteForDeletion,
  photoUriOf,
  withPhotoCopy,
} from './photos';

export const usePet = (id: string | undefined) =>
  useAppStore((state) => state.pets.find((pet) => pet.id === id));

export function requirePet(id: string) {
  if (!find('pets', id)) throw new Error(`There is no pet with the id ${id}.`);
}

/** Call it in turn. Returns what the profile said before. */
export async function setNeutered(id: string, neutered: Pet['neutered']) {
  const pet = find('pets', id);
  if (pet && pet.neutered !== neutered) {
    await put('pets', [{ ...pet, neutered, updatedAt: Date.now() }]);
  }
  return pet?.neutered;
}

/** The result that a new pet was created from. */
export interface PetOrigin {
  identificationId?: string;
  photoUri?: string;
}

export async function savePet(fields: PetFields & { id: string }, origin: PetOrigin = {}) {
  await inTurn(async () => {
    const saved = find('pets', fields.id);
    if (!saved && all('pets').length >= MAX_PETS) throw new Error(`At most ${MAX_PETS} pets fit.`);

    const now = Date.now();
    const save = (photoUri: string | null) =>
      droppingPhoto(saved?.photoUri === photoUri ? null : saved?.photoUri, () =>
        put('pets', [{ ...fields, photoUri, createdAt: saved?.createdAt ?? now, updatedAt: now }]),
      );

    // Each record owns its file, so that deleting the History row leaves the pet's photo alone.
    if (origin.photoUri && origin.photoUri === fields.photoUri) {
      await withPhotoCopy(await photoUriOf(origin.photoUri), save);
    } else {
      await save(fields.photoUri);
    }
    await bestEffort(linkIdentification(origin.identificationId, fields.id));
  });
  void reconcileNotifications();
}

async function removeBelongings(petId: string) {
  const owned = <C extends 'reminders' | 'entries' | 'moments' | 'identifications'>(name: C) =>
    all(name).filter((record) => record.petId === petId);

  await noteForDeletion(owned('moments').map(({ photoUri }) => photoUri));
  for (const collection of ['reminders', 'entries', 'moments'] as const) {
    await remove(
      collection,
      owned(collection).map(({ id }) => id),
    );
  }
  await put(
    'identifications',
    owned('identifications').map((record) => ({ ...record, petId: null })),
  );
}

/** Removing the pet's own record decides it: while that remains, nothing else is touched. */
export async function finishPetDeletions() {
  for (const { id } of all('petsToDelete')) {
    if (!find('pets', id)) await removeBelongings(id);
    await remove('petsToDelete', [id]);
  }
}

/** With no room to note the deletion, the pet goes last, so that it can be asked for again. */
async function deleteToFreeRoom(id: string) {
  const moments = all('moments').filter(({ petId }) => petId === id);
  await deletePhotos([find('pets', id), ...moments].map((record) => record?.photoUri));
  await removeBelongings(id);
  await remove('pets', [id]);
}

export async function deletePet(id: string) {
  await inTurn(async () => {
    await put('petsToDelete', [{ id }])
      .then(() => noteForDeletion([find('pets', id)?.photoUri]))
      .then(() => remove('pets', [id]))
      .catch(ifStorageFull(() => deleteToFreeRoom(id)));
    await bestEffort(finishPetDeletions());
    await bestEffort(deleteNotedPhotos());
  });
  void reconcileNotifications();
}
