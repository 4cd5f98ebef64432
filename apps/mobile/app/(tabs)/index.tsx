import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NoPets } from '@/components/pets/NoPets';
import { TodayList } from '@/components/today/TodayList';
import { Screen } from '@/components/ui/Screen';
import { useRoom } from '@/hooks/layout/useRoom';
import { useNow } from '@/hooks/care/useNow';
import { usePets } from '@/hooks/care/usePetRecords';
import { useFormats } from '@/hooks/useFormats';

export default function TodayScreen() {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const pets = usePets();
  const dateStyle = useRoom().largeText ? 'date' : 'weekday';
  return (
    <Screen
      title={t('common.tabs.today')}
      subtitle={formats[dateStyle](now)}
      layout={pets.length > 0 ? 'fixed' : 'scroll'}
    >
      {pets.length > 0 ? (
        <TodayList pets={pets} now={now} />
      ) : (
        <NoPets
          title={t('today.empty.title')}
          message={t('today.empty.message')}
          secondaryAction={{
            label: t('today.empty.identify'),
            icon: 'camera-outline',
            onPress: () => router.navigate('/identify'),
          }}
        />
      )}
    </Screen>
  );
}
