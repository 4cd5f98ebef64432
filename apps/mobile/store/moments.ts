import type { GrowthMoment } from '@/lib/storedFormat';

import { find, inTurn, put, remove } from './appStore';
import { requirePet } from './pets';
import { droppingPhoto } from './photos';

export const saveMoment = (moment: GrowthMoment) =>
  inTurn(() => {
    requirePet(moment.petId);
    const before = find('moments', moment.id)?.photoUri;
    return droppingPhoto(before === moment.photoUri ? null : before, () =>
      put('moments', [moment]),
    );
  });

export const deleteMoment = (id: string) =>
  inTurn(() => droppingPhoto(find('moments', id)?.photoUri, () => remove('moments', [id])));
