import { getBreed } from '@petbreed/catalog';

import { newId } from '@/lib/ids';
import type { Identification } from '@/lib/storedFormat';

import { bestEffort, find, inTurn, put, remove } from './appStore';
import { settlePendingPhoto } from './pendingPhoto';
import { droppingPhoto } from './photos';

/** Builds the record for a result. Nothing is stored until `saveIdentification`. */
export const newIdentification = (
  result: Pick<Identification, 'photoUri' | 'species' | 'candidates'>,
): Identification => ({ ...result, id: newId(), createdAt: Date.now(), petId: null });

/**
 * Saves a new result, which takes over the pending photo's file, or restores a removed one.
 * A record that is already in History is left as it is.
 */
export const saveIdentification = (record: Identification) =>
  inTurn(async () => {
    if (record.species === 'none' || find('identifications', record.id)) return;
    await put('identifications', [{ ...record, petId: find('pets', record.petId)?.id ?? null }]);
    await bestEffort(settlePendingPhoto());
  });

/** Deletes the photo too. To be able to restore the record, call `holdPhoto` first. */
export const removeIdentification = (id: string) =>
  inTurn(() =>
    droppingPhoto(find('identifications', id)?.photoUri, () => remove('identifications', [id])),
  );

export async function linkIdentification(id: string | undefined, petId: string) {
  const record = find('identifications', id);
  if (record) await put('identifications', [{ ...record, petId }]);
}

/** Sets the pet's breed, and links the identification to the pet if it is in History. */
export const assignToPet = (assignment: {
  identificationId: string;
  petId: string;
  breedId: string;
}) =>
  inTurn(async () => {
    const { identificationId, petId, breedId } = assignment;
    const pet = find('pets', petId);
    if (!pet || getBreed(breedId)?.species !== pet.species) {
      throw new Error(`The breed ${breedId} cannot be assigned to this pet.`);
    }
    await put('pets', [{ ...pet, breedId, updatedAt: Date.now() }]);
    await linkIdentification(identificationId, petId);
  });
