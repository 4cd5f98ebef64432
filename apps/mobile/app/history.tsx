import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';

import { HistoryRow } from '@/components/history/HistoryRow';
import { backToIdentify } from '@/lib/navigation';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useContentStyle } from '@/hooks/layout/useContentStyle';
import { useHistory } from '@/hooks/identify/useHistory';
import { useTheme } from '@/hooks/layout/useTheme';
import type { Identification } from '@/lib/storedFormat';

const renderRecord: ListRenderItem<Identification> = ({ item }) => <HistoryRow record={item} />;

export default function HistoryScreen() {
  const { t } = useTranslation();
  const records = useHistory();
  const { space } = useTheme();
  const hint = (
    <AppText variant="caption" color="quiet" style={{ marginBottom: space.md }}>
      {t('history.hint')}
    </AppText>
  );

  return (
    <Screen back title={t('history.title')} layout="fixed">
      <FlatList
        data={records}
        renderItem={renderRecord}
        windowSize={5}
        contentContainerStyle={useContentStyle()}
        ListHeaderComponent={records.length > 0 ? hint : null}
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
