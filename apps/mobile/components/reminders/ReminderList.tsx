import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/pets/RecordList';
import { useNotificationStatus } from '@/hooks/care/useNotificationStatus';
import { useNow } from '@/hooks/care/useNow';
import { useReminders } from '@/hooks/care/usePetRecords';
import { petRoutes } from '@/lib/petRoutes';
import { alertId } from '@/lib/rules/alerts';
import type { Pet, Reminder } from '@/lib/storedFormat';

import { AlertsBanner } from './AlertsBanner';
import { ReminderRow } from './ReminderRow';

/** Those that were off as the screen opened go last, so that no row moves when it is switched. */
function useSteadyOrder(reminders: Reminder[]) {
  const [off] = useState(() => new Set(reminders.filter(({ enabled }) => !enabled).map(alertId)));
  const rank = (reminder: Reminder) => Number(off.has(alertId(reminder)));
  return [...reminders].sort((a, b) => rank(a) - rank(b));
}

export function ReminderList({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  const now = useNow();
  const reminders = useSteadyOrder(useReminders(pet.id));
  const status = useNotificationStatus()?.status;
  // The system's question comes with the first reminder, so there is nothing to explain before it.
  const quiet = status === 'granted' || (status === 'askable' && reminders.length === 0);
  const add = () => router.navigate(petRoutes.reminderEditor(pet.id));

  return (
    <RecordList
      pet={pet}
      title={t('reminders.title')}
      records={reminders}
      renderRecord={(reminder) => <ReminderRow reminder={reminder} now={now} />}
      perScreen={9}
      add={{ label: t('reminders.add'), onPress: add }}
      empty={{
        art: 'calendar',
        title: t('reminders.empty.title'),
        message: t('reminders.empty.message'),
      }}
      notice={quiet ? undefined : <AlertsBanner />}
    />
  );
}
