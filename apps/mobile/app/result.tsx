import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Disclaimer } from '@/components/disclaimer/Disclaimer';
import { ResultView } from '@/components/result/ResultView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useResult } from '@/hooks/identify/useResult';
import { backToIdentify } from '@/lib/navigation';

export default function ResultScreen() {
  const { t } = useTranslation();
  const { id = '', from } = useLocalSearchParams<{ id?: string; from?: string }>();
  const record = useResult(id);

  // Zoom changes the photo, and its answer is read from the top like any new one.
  if (record)
    return <ResultView key={record.photoUri} record={record} reopened={from === 'history'} />;
  return (
    <Screen back title={t('result.title')} footer={<Disclaimer aboutPhoto pinned />}>
      <EmptyState
        art="photos"
        title={t('result.gone')}
        action={{ label: t('result.another'), onPress: backToIdentify }}
      />
    </Screen>
  );
}
