import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useCareText } from '@/hooks/care/useCareText';
import { useNow } from '@/hooks/care/useNow';
import { useEntries, useReminders } from '@/hooks/care/usePetRecords';
import { petRoutes } from '@/lib/petRoutes';
import { isWeighing } from '@/lib/rules/log';
import { dueWithin } from '@/lib/rules/reminders';
import type { Pet } from '@/lib/storedFormat';

import { DueReminders } from './DueReminders';
import { PetSections } from './PetSections';
import { PetDetails, PetSummary } from './PetSummary';
import { WeightCard } from './WeightCard';

/** More would push the pet itself off the screen. Today lists them all. */
const MAX_DUE_ROWS = 3;

export function PetProfile({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  const text = useCareText();
  const entries = useEntries(pet.id);
  const weighings = entries.filter(isWeighing).reverse();
  const now = useNow();
  const reminders = useReminders(pet.id).filter(({ enabled }) => enabled);
  const due = dueWithin(0, reminders, [pet], now).slice(0, MAX_DUE_ROWS);
  const edit = () => router.navigate(petRoutes.editor({ recordId: pet.id }));

  return (
    <Screen
      back
      title={pet.name}
      subtitle={text.breed(pet)}
      action={<IconButton icon="pencil" label={t('pets.editor.editTitle')} onPress={edit} />}
    >
      <PetSummary pet={pet} weightKg={weighings.at(-1)?.weightKg} />
      <DueReminders pet={pet} due={due} now={now} />
      <WeightCard petId={pet.id} weighings={weighings} />
      <PetSections
        petId={pet.id}
        lastEntry={entries[0]}
        nextReminder={reminders[due.length]}
        anyDue={due.length > 0}
        now={now}
      />
      <PetDetails pet={pet} />
    </Screen>
  );
}
