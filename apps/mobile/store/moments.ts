import type { GrowthMoment } from '@/lib/storedFormat';

import { find, ifStorageFull, inTurn, put, remove } from './appStore';
import { requirePet } from './pets';
import { deletePhotos, droppingPhoto } from './photos';

export const saveMoment = (moment: GrowthMoment) =>
  inTurn(() => {
    requirePet(moment.petId);
    const before = find('moments', moment.id)?.photoUri;
    return droppingPhoto(before === moment.photoUri ? null : before, () =>
      put('moments', [moment]),
    );
  });

export const deleteMoment = (id: string) =>
  inTurn(async () => {
    const photo = find('moments', id)?.photoUri;
    const removeMoment = () => remove('moments', [id]);
    await droppingPhoto(photo, removeMoment).catch(
      ifStorageFull(() => deletePhotos([photo]).then(removeMoment)),
    );
  });
