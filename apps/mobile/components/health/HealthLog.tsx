import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Disclaimer } from '@/components/disclaimer/Disclaimer';
import { RecordList } from '@/components/pets/RecordList';
import { useRoom } from '@/hooks/layout/useRoom';
import { useEntries } from '@/hooks/care/usePetRecords';
import { petRoutes } from '@/lib/petRoutes';
import type { Pet } from '@/lib/storedFormat';

import { EntryRow } from './EntryRow';

export function HealthLog({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  // In large text it would take half the screen, so it scrolls with the log.
  const pinned = !useRoom().largeText;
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
