import type { HealthEntry, Reminder } from '../storedFormat';
import { addDays, addMonths, dateParts, DAY_MS, toInstant, toIsoDate } from './dates';

// A reminder's turn is a local date and time, `anchorDate` and `anchorTime`. `dueAt` is when that
// came in the time zone where it was set, so the next turn is counted from the date, not from it.

export function turnOf(reminder: Reminder) {
  const date = reminder.anchorDate ?? toIsoDate(reminder.dueAt);
  // `anchorDay` adds only what a short month hides. Any other is left over from an earlier date.
  const dayStands =
    reminder.repeatUnit === 'month' && addMonths(date, 0, reminder.anchorDay) === date;
  return {
    date,
    time: reminder.anchorTime,
    day: dayStands ? reminder.anchorDay : dateParts(date).day,
  };
}

export const turnOn = (date: string, time: string, day = dateParts(date).day) => ({
  dueAt: toInstant(date, time),
  anchorDate: date,
  anchorTime: time,
  anchorDay: day,
});

/** Steps by the local calendar, keeping the time of day: at least once, then on past `now`. */
function nextTurn(reminder: Reminder, now: number) {
  const { repeatUnit, repeatEvery } = reminder;
  const { date, time, day } = turnOf(reminder);
  for (let units = repeatEvery; ; units += repeatEvery) {
    const next =
      repeatUnit === 'month'
        ? turnOn(addMonths(date, units, day), time, day)
        : turnOn(addDays(date, repeatUnit === 'week' ? units * 7 : units), time);
    if (next.dueAt > now) return next;
  }
}

export const afterDone = (reminder: Reminder, now: number): Reminder => ({
  ...reminder,
  ...(reminder.repeatUnit === 'none' ? { enabled: false } : nextTurn(reminder, now)),
  lastDoneAt: now,
});

export function afterSnooze(reminder: Reminder, now: number): Reminder {
  const { date, time } = turnOf(reminder);
  const dueAt = reminder.dueAt + DAY_MS;
  return dueAt > now
    ? { ...reminder, ...turnOn(addDays(date, 1), time), dueAt }
    : { ...reminder, ...turnOn(addDays(toIsoDate(now), 1), time) };
}

export const entryForDone = (reminder: Reminder, now: number): HealthEntry => ({
  // The id holds until Done has been saved, so trying again after a failure adds no second entry.
  id: `${reminder.id}-${reminder.lastDoneAt ?? 'first'}`,
  petId: reminder.petId,
  type: reminder.type,
  date: toIsoDate(now),
  title: reminder.title,
  weightKg: null,
  notes: '',
  createdAt: now,
});

export const wasDoneToday = ({ lastDoneAt }: Reminder, now: number) =>
  lastDoneAt !== null && toIsoDate(lastDoneAt) === toIsoDate(now);
