import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { DueReminderRow } from '@/components/reminders/DueReminderRow';
import { ReminderSheet } from '@/components/reminders/ReminderSheet';
import { useSheet } from '@/hooks/layout/useSheet';
import { alertId } from '@/lib/rules/alerts';
import type { PetReminder } from '@/lib/rules/reminders';
import type { Pet } from '@/lib/storedFormat';
import { all } from '@/store/appStore';

interface DueRemindersProps {
  pet: Pet;
  due: PetReminder[];
  now: number;
}

/** Rows that lead to Done and Snooze. A tapped notification opens its own at once. */
export function DueReminders({ pet, due, now }: DueRemindersProps) {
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
      {due.map((one) => (
        <DueReminderRow key={one.reminder.id} {...one} now={now} onOpen={open} />
      ))}
      <ReminderSheet sheet={sheet} now={now} onProfile />
    </>
  );
}
