import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/pets/RecordList';
import { Notice } from '@/components/ui/Notice';
import { useMoments } from '@/hooks/care/usePetRecords';
import { petRoutes } from '@/lib/petRoutes';
import type { Pet } from '@/lib/storedFormat';

import { MomentCard } from './MomentCard';

export function GrowthTimeline({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  const moments = useMoments(pet.id);
  return (
    <RecordList
      pet={pet}
      title={t('growth.title')}
      records={moments}
      renderRecord={(moment, index) => (
        <MomentCard moment={moment} last={index === moments.length - 1} />
      )}
      perScreen={4}
      add={{
        label: t('growth.add'),
        onPress: () => router.navigate(petRoutes.momentEditor(pet.id)),
      }}
      empty={{ art: 'photos', title: t('growth.empty.title'), message: t('growth.empty.message') }}
      notice={<Notice message={t('growth.galleryAdvice')} />}
    />
  );
}
