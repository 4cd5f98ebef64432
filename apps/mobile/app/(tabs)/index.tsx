import { useTranslation } from 'react-i18next';

import { NoPets } from '@/components/pets/NoPets';
import { TodayList } from '@/components/today/TodayList';
import { Screen } from '@/components/ui/Screen';
import { useRoom } from '@/hooks/layout/useRoom';
import { useNow } from '@/hooks/care/useNow';
import { usePets } from '@/hooks/care/usePetRecords';
import { formatDate } from '@/lib/rules/dates';

export default function TodayScreen() {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const pets = usePets();
  const dateStyle = useRoom().largeText ? 'date' : 'weekday';
  return (
    <Screen
      title={t('common.tabs.today')}
      subtitle={formatDate(now, i18n.language, dateStyle)}
      layout={pets.length > 0 ? 'fixed' : 'scroll'}
    >
      {pets.length > 0 ? (
        <TodayList pets={pets} now={now} />
      ) : (
        <NoPets title={t('today.empty.title')} message={t('today.empty.message')} />
      )}
    </Screen>
  );
}
