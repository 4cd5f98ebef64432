import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { DueReminderRow } from '@/components/reminders/DueReminderRow';
import { ReminderSheet } from '@/components/reminders/ReminderSheet';
import { useNow } from '@/hooks/care/useNow';
import { useSheet } from '@/hooks/layout/useSheet';
import { alertId } from '@/lib/rules/alerts';
import { dueWithin, type PetReminder } from '@/lib/rules/reminders';
import type { Pet } from '@/lib/storedFormat';
import { all, useAppStore } from '@/store/appStore';

/** More would push the pet itself off the screen. Today lists them all. */
const MAX_ROWS = 3;

/** The pet's reminders that are due by tonight. A tapped notification opens its own at once. */
export function DueReminders({ pet }: { pet: Pet }) {
  const now = useNow();
  const reminders = useAppStore((state) => state.reminders);
  const sheet = useSheet<PetReminder>();
  const { open } = sheet;
  const tapped = useLocalSearchParams<{ alert?: string }>().alert;

  useEffect(() => {
    if (!tapped) return;
    const reminder = all('reminders').find((one) => one.enabled && alertId(one) === tapped);
    if (reminder?.petId === pet.id) open({ reminder, pet });
    router.setParams({ alert: undefined });
  }, [tapped, pet, open]);

  return (
    <>
      {dueWithin(0, reminders, [pet], now)
        .slice(0, MAX_ROWS)
        .map((due) => (
          <DueReminderRow key={due.reminder.id} {...due} now={now} onOpen={open} />
        ))}
      <ReminderSheet sheet={sheet} now={now} onProfile />
    </>
  );
}
