import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Disclaimer } from '@/components/disclaimer/Disclaimer';
import { RecordList } from '@/components/pets/RecordList';
import { useLargeText } from '@/hooks/useLargeText';
import { useEntries } from '@/hooks/usePetRecords';
import { petRoutes } from '@/lib/petRoutes';
import type { Pet } from '@/lib/rules/records';

import { EntryRow } from './EntryRow';

export function HealthLog({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  // In large text it would take half the screen, so it scrolls with the log.
  const pinned = !useLargeText();
  const disclaimer = <Disclaimer pinned={pinned} species={pet.species} />;
  return (
    <RecordList
      pet={pet}
      title={t('health.title')}
      records={useEntries(pet.id)}
      renderRecord={(entry) => <EntryRow entry={entry} />}
      perScreen={9}
      add={{
        label: t('health.add'),
        onPress: () => router.navigate(petRoutes.entryEditor(pet.id)),
      }}
      empty={{
        art: pet.species,
        title: t('health.empty.title'),
        message: t('health.empty.message'),
      }}
      notice={pinned ? undefined : disclaimer}
      footer={pinned && disclaimer}
    />
  );
}
