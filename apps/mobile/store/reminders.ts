import type { ReminderFields } from '@/lib/rules/forms/reminderForm';
import type { Reminder } from '@/lib/storedFormat';
import { afterDone, afterSnooze, entryForDone } from '@/lib/rules/reminders';

import { find, inTurn, put, remove } from './appStore';
import { askForNotifications, reconcileNotifications } from './notifications';
import { requirePet } from './pets';

const alignNotifications = (enabled: boolean) =>
  enabled ? askForNotifications() : reconcileNotifications();

export async function saveReminder(fields: ReminderFields & Pick<Reminder, 'id' | 'petId'>) {
  await inTurn(() => {
    requirePet(fields.petId);
    const saved = find('reminders', fields.id);
    return put('reminders', [{ notificationId: null, lastDoneAt: null, ...saved, ...fields }]);
  });
  await alignNotifications(fields.enabled);
}

export async function setReminderEnabled(id: string, enabled: boolean) {
  await inTurn(async () => {
    const reminder = find('reminders', id);
    if (reminder) await put('reminders', [{ ...reminder, enabled }]);
  });
  await alignNotifications(enabled);
}

export async function deleteReminder(id: string) {
  await inTurn(() => remove('reminders', [id]));
  await reconcileNotifications();
}

/** Acts on the occurrence that the user saw, and only while it stands: a double tap counts once. */
async function answer(seen: Reminder, act: (reminder: Reminder, now: number) => Promise<void>) {
  await inTurn(async () => {
    const reminder = find('reminders', seen.id);
    if (reminder?.enabled && reminder.dueAt === seen.dueAt) await act(reminder, Date.now());
  });
  await reconcileNotifications();
}

export const completeReminder = (seen: Reminder) =>
  answer(seen, async (reminder, now) => {
    await put('entries', [entryForDone(reminder, now)]);
    await put('reminders', [afterDone(reminder, now)]);
  });

export const snoozeReminder = (seen: Reminder) =>
  answer(seen, (reminder, now) => put('reminders', [afterSnooze(reminder, now)]));
