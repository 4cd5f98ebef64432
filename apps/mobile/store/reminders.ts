import { recordTitle } from '@/lib/recordTitle';
import type { ReminderFields } from '@/lib/rules/forms/reminderForm';
import { afterDone, afterSnooze, entryForDone } from '@/lib/rules/turns';
import type { Reminder } from '@/lib/storedFormat';

import { find, inTurn, put, remove } from './appStore';
import { askForNotifications, reconcileNotifications } from './notifications';
import { requirePet, setNeutered } from './pets';

/** Notifications follow in the background: a save never waits for the system. */
async function change<T>(work: () => Promise<T>, thenAlign = reconcileNotifications) {
  const result = await inTurn(work);
  void thenAlign();
  return result;
}

export const saveReminder = (fields: ReminderFields & Pick<Reminder, 'id' | 'petId'>) =>
  change(
    () => {
      requirePet(fields.petId);
      const saved = find('reminders', fields.id);
      return put('reminders', [{ notificationId: null, lastDoneAt: null, ...saved, ...fields }]);
    },
    fields.enabled ? askForNotifications : undefined,
  );

export const setReminderEnabled = (id: string, enabled: boolean) =>
  change(
    async () => {
      const reminder = find('reminders', id);
      if (reminder) await put('reminders', [{ ...reminder, enabled }]);
    },
    enabled ? askForNotifications : undefined,
  );

export const deleteReminder = (id: string) => change(() => remove('reminders', [id]));

/** Acts on the turn that the user saw, and only while it stands: a double tap counts once. */
const answer = <T>(seen: Reminder, act: (reminder: Reminder, now: number) => Promise<T>) =>
  change(async () => {
    const reminder = find('reminders', seen.id);
    return reminder?.enabled && reminder.dueAt === seen.dueAt
      ? act(reminder, Date.now())
      : undefined;
  });

const sameButForAlert = (a: Reminder, b: Reminder) =>
  (Object.keys(a) as (keyof Reminder)[]).every(
    (key) => key === 'notificationId' || a[key] === b[key],
  );

/** Resolves to the way to undo it, or to nothing if that turn had already been dealt with. */
export const completeReminder = (seen: Reminder) =>
  answer(seen, async (reminder, now) => {
    const entry = { ...entryForDone(reminder, now), title: recordTitle(reminder) };
    const done = afterDone(reminder, now);
    await put('entries', [entry]);
    const neuteredBefore = entry.type === 'neuter' && (await setNeutered(entry.petId, 'yes'));
    await put('reminders', [done]);

    return () =>
      change(async () => {
        // A reminder that has been edited or deleted since stays as the user left it.
        const current = find('reminders', reminder.id);
        if (current && sameButForAlert(done, current)) await put('reminders', [reminder]);
        if (neuteredBefore) await setNeutered(entry.petId, neuteredBefore);
        await remove('entries', [entry.id]);
      });
  });

/** Resolves to the snoozed reminder, or to nothing if that turn had already been dealt with. */
export const snoozeReminder = (seen: Reminder) =>
  answer(seen, async (reminder, now) => {
    const snoozed = afterSnooze(reminder, now);
    await put('reminders', [snoozed]);
    return snoozed;
  });
