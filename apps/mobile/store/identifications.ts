import { getBreed } from '@petbreed/catalog';

import type { Answer } from '@/lib/rules/verdict';
import type { Identification } from '@/lib/storedFormat';

import { bestEffort, find, inTurn, put, remove } from './appStore';
import { settlePendingPhoto } from './pendingPhoto';
import { deletePhotos, droppingPhoto } from './photos';
import { dropUnsaved, findUnsaved, keepUnsaved } from './unsavedResults';

/** A result, whether or not it is in History. */
export const findResult = (id: string) => find('identifications', id) ?? findUnsaved(id);

/**
 * Saves a new result, which takes over the pending photo's file, or restores a removed one.
 * A record that is already in History is left as it is.
 */
export const saveIdentification = (record: Identification) =>
  inTurn(async () => {
    if (record.species === 'none' || find('identifications', record.id)) return;
    await put('identifications', [{ ...record, petId: find('pets', record.petId)?.id ?? null }]);
    dropUnsaved(record.id);
    await bestEffort(settlePendingPhoto());
  });

/** Takes a result out of History. It can be saved again until `forgetUnsaved` deletes its photo. */
export const removeIdentification = (id: string) =>
  inTurn(async () => {
    const record = find('identifications', id);
    if (!record) return;
    keepUnsaved(record);
    try {
      await droppingPhoto(record.photoUri, () => remove('identifications', [id]));
    } catch (error) {
      dropUnsaved(id);
      throw error;
    }
  });

/** For when storage is too full even to remove a record: its photo goes first, so there is no Undo. */
export const deleteIdentificationForRoom = (id: string) =>
  inTurn(async () => {
    await deletePhotos([find('identifications', id)?.photoUri]);
    await remove('identifications', [id]);
  });

/** Changes a result where it is, in History or out of it. */
async function change(id: string, changes: Partial<Identification>) {
  const stored = find('identifications', id);
  const unsaved = findUnsaved(id);
  if (stored) await put('identifications', [{ ...stored, ...changes }]);
  else if (unsaved) keepUnsaved({ ...unsaved, ...changes });
}

/** The new answer may be about another animal, so it is linked to no pet. */
export const replaceAnswer = (id: string, answer: Answer, photoUri: string) =>
  inTurn(() =>
    droppingPhoto(findResult(id)?.photoUri, () => change(id, { ...answer, photoUri, petId: null })),
  );

export async function linkIdentification(id: string | undefined, petId: string) {
  if (id) await change(id, { petId });
}

/** Sets the pet's breed, where null is Mixed/Unknown, and links the result to the pet. */
export const assignToPet = (assignment: {
  identificationId: string;
  petId: string;
  breedId: string | null;
}) =>
  inTurn(async () => {
    const { identificationId, petId, breedId } = assignment;
    const pet = find('pets', petId);
    if (!pet || (breedId !== null && getBreed(breedId)?.species !== pet.species)) {
      throw new Error(`The breed ${breedId} cannot be assigned to this pet.`);
    }
    await put('pets', [{ ...pet, breedId, updatedAt: Date.now() }]);
    await linkIdentification(identificationId, petId);
  });
