import type { EntryFields } from '@/lib/rules/forms/entryForm';
import type { HealthEntry } from '@/lib/storedFormat';

import { find, inTurn, put, remove } from './appStore';
import { requirePet, setNeutered } from './pets';

export const saveEntry = (fields: EntryFields & Pick<HealthEntry, 'id' | 'petId'>) =>
  inTurn(async () => {
    requirePet(fields.petId);
    const entry = { ...fields, createdAt: find('entries', fields.id)?.createdAt ?? Date.now() };
    await put('entries', [entry]);
    if (entry.type === 'neuter') await setNeutered(entry.petId, 'yes');
    return entry;
  });

export const deleteEntry = (id: string) => inTurn(() => remove('entries', [id]));
