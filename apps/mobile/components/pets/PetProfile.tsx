import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useCareText } from '@/hooks/care/useCareText';
import { useEntries } from '@/hooks/care/usePetRecords';
import { petRoutes } from '@/lib/petRoutes';
import { isWeighing } from '@/lib/rules/log';
import type { Pet } from '@/lib/storedFormat';

import { DueReminders } from './DueReminders';
import { PetSections } from './PetSections';
import { PetDetails, PetSummary } from './PetSummary';
import { WeightCard } from './WeightCard';

export function PetProfile({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  const text = useCareText();
  const entries = useEntries(pet.id);
  const weighings = entries.filter(isWeighing).reverse();
  const edit = () => router.navigate(petRoutes.editor({ recordId: pet.id }));

  return (
    <Screen
      back
      title={pet.name}
      subtitle={text.breed(pet)}
      action={<IconButton icon="pencil" label={t('pets.editor.editTitle')} onPress={edit} />}
    >
      <PetSummary pet={pet} weightKg={weighings.at(-1)?.weightKg} />
      <DueReminders pet={pet} />
      <WeightCard petId={pet.id} weighings={weighings} />
      <PetSections petId={pet.id} lastEntry={entries[0]} />
      <PetDetails pet={pet} />
    </Screen>
  );
}
