import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { dotted, useCareText } from '@/hooks/care/useCareText';
import { useNow } from '@/hooks/care/useNow';
import { useMoments, useReminders } from '@/hooks/care/usePetRecords';
import { petRoutes } from '@/lib/petRoutes';
import type { HealthEntry } from '@/lib/storedFormat';
import { isOverdue } from '@/lib/rules/reminders';

/** The ways into Health Log, Reminders and Growth, each with its latest news. */
export function PetSections({ petId, lastEntry }: { petId: string; lastEntry?: HealthEntry }) {
  const { t } = useTranslation();
  const text = useCareText();
  const now = useNow();
  const next = useReminders(petId).find(({ enabled }) => enabled);
  const moments = useMoments(petId).length;

  return (
    <Card flush>
      <Row
        icon="medkit-outline"
        title={t('health.title')}
        subtitle={
          lastEntry
            ? dotted(text.title(lastEntry), text.date(lastEntry.date))
            : t('health.empty.title')
        }
        onPress={() => router.navigate(petRoutes.healthLog(petId))}
      />
      <Divider />
      <Row
        icon="alarm-outline"
        title={t('reminders.title')}
        subtitle={next ? `${text.title(next)}\n${text.due(next, now)}` : t('reminders.noneOn')}
        subtitleColor={next && isOverdue(next, now) ? 'danger' : 'quiet'}
        onPress={() => router.navigate(petRoutes.reminders(petId))}
      />
      <Divider />
      <Row
        icon="images-outline"
        title={t('growth.title')}
        subtitle={moments > 0 ? t('growth.count', { count: moments }) : t('growth.empty.title')}
        onPress={() => router.navigate(petRoutes.growth(petId))}
      />
    </Card>
  );
}
