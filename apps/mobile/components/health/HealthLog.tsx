import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Disclaimer } from '@/components/disclaimer/Disclaimer';
import { RecordList } from '@/components/pets/RecordList';
import { useEntries } from '@/hooks/usePetRecords';
import { petRoutes } from '@/lib/petRoutes';
import type { Pet } from '@/lib/rules/records';

import { EntryRow } from './EntryRow';

export function HealthLog({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  return (
    <RecordList
      pet={pet}
      title={t('health.title')}
      records={useEntries(pet.id)}
      renderRecord={(entry) => <EntryRow entry={entry} />}
      perScreen={9}
      add={{ label: t('health.add'), onPress: () => router.push(petRoutes.entryEditor(pet.id)) }}
      empty={{
        art: pet.species,
        title: t('health.empty.title'),
        message: t('health.empty.message'),
      }}
      footer={<Disclaimer pinned species={pet.species} />}
    />
  );
}
