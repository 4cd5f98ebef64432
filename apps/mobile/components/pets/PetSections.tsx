import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { dotted, useCareText } from '@/hooks/care/useCareText';
import { useMoments } from '@/hooks/care/usePetRecords';
import { petRoutes } from '@/lib/petRoutes';
import type { HealthEntry, Reminder } from '@/lib/storedFormat';
import { isOverdue } from '@/lib/rules/reminders';

interface PetSectionsProps {
  petId: string;
  lastEntry?: HealthEntry;
  /** The soonest that has no row of its own on the profile. */
  nextReminder?: Reminder;
  anyDue: boolean;
  now: number;
}

/** The ways into Health Log, Reminders and Growth, each with its latest news. */
export function PetSections(props: PetSectionsProps) {
  const { petId, lastEntry, nextReminder: next, anyDue, now } = props;
  const { t } = useTranslation();
  const text = useCareText();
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
        subtitle={
          next
            ? `${text.title(next)}\n${text.due(next, now)}`
            : t(anyDue ? 'reminders.noOthersOn' : 'reminders.noneOn')
        }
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
