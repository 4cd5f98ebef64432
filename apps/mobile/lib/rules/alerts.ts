import type { Pet, Reminder } from '../storedFormat';
import { activeReminders } from './reminders';

/** iOS keeps only 64 pending notifications. */
const MAX_SCHEDULED = 60;
/** A time that has passed when the system reads it is dropped by Android and refused by iOS. */
const MIN_LEAD_MS = 5000;

/** A reminder as its notification shows it. */
export interface ReminderAlert {
  id: string;
  petId: string;
  petName: string;
  title: string;
  dueAt: number;
}

export const alertId = ({ id, dueAt }: Reminder) => `${id}@${dueAt}`;

/** Which notifications to schedule, and which may stay. All others are to be cancelled. */
export function planAlerts(reminders: readonly Reminder[], pets: readonly Pet[], now: number) {
  const alerts = activeReminders(reminders, pets).map(({ reminder, pet }): ReminderAlert => ({
    id: alertId(reminder),
    petId: pet.id,
    petName: pet.name,
    title: reminder.title,
    dueAt: reminder.dueAt,
  }));
  const isAhead = ({ dueAt }: ReminderAlert) => dueAt >= now + MIN_LEAD_MS;
  const schedule = alerts.filter(isAhead).slice(0, MAX_SCHEDULED);
  // One that is due is showing, or is about to: it stays until its reminder is dealt with.
  const due = alerts.filter((alert) => !isAhead(alert));
  return { schedule, keep: new Set([...due, ...schedule].map(({ id }) => id)) };
}
