import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';

import { HistoryRow } from '@/components/history/HistoryRow';
import { backToIdentify } from '@/lib/navigation';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useHistory } from '@/hooks/useHistory';
import type { Identification } from '@/lib/rules/records';

const renderRecord: ListRenderItem<Identification> = ({ item }) => <HistoryRow record={item} />;

export default function HistoryScreen() {
  const { t } = useTranslation();
  const records = useHistory();
  const subtitle = records.length > 0 ? t('history.hint') : undefined;

  return (
    <Screen back title={t('history.title')} subtitle={subtitle} layout="fixed">
      <FlatList
        data={records}
        renderItem={renderRecord}
        windowSize={5}
        contentContainerStyle={useContentStyle()}
        ListEmptyComponent={
          <EmptyState
            art="photos"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{ label: t('history.empty.action'), icon: 'scan', onPress: backToIdentify }}
          />
        }
      />
    </Screen>
  );
}
