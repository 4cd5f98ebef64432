import { useTranslation } from 'react-i18next';

import { NoPets } from '@/components/pets/NoPets';
import { TodayList } from '@/components/today/TodayList';
import { Screen } from '@/components/ui/Screen';
import { useLargeText } from '@/hooks/useLargeText';
import { useNow } from '@/hooks/useNow';
import { usePets } from '@/hooks/usePetRecords';
import { formatDate } from '@/lib/rules/dates';

export default function TodayScreen() {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const pets = usePets();
  const dateStyle = useLargeText() ? 'date' : 'weekday';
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
