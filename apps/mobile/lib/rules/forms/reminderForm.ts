import { z } from 'zod';

import { dateParts, toClockTime, toInstant, toIsoDate } from '../dates';
import { REPEAT_EVERY } from '../limits';
import {
  clockTime,
  REMINDER_TYPES,
  REPEAT_UNITS,
  type HealthEntry,
  type Reminder,
} from '../../storedFormat';
import { problem, requiredDate, requiredText } from './fields';

const DEFAULT_TIME = '09:00';

const isRepeatCount = (text: string) =>
  /^\d+$/.test(text) && Number(text) >= REPEAT_EVERY.min && Number(text) <= REPEAT_EVERY.max;

/** `saved` is the reminder that is being edited. */
export const reminderForm = (saved?: Reminder) =>
  z
    .object({
      type: z.enum(REMINDER_TYPES),
      title: requiredText('title'),
      date: requiredDate,
      time: z.string().refine((time) => clockTime.safeParse(time).success, problem('timeMissing')),
      repeatUnit: z.enum(REPEAT_UNITS),
      repeatEvery: z.string().trim(),
      enabled: z.boolean(),
    })
    .refine(
      ({ repeatUnit, repeatEvery }) => repeatUnit === 'none' || isRepeatCount(repeatEvery),
      problem('repeatOutOfRange', 'repeatEvery'),
    )
    .transform(({ date, time, repeatEvery, ...fields }) => {
      const sameDate = saved !== undefined && date === toIsoDate(saved.dueAt);
      const sameInstant = sameDate && time === toClockTime(saved.dueAt);
      // A weekly or daily reminder has walked away from its first date. Made monthly, it means
      // the date on show.
      const keepsDay = sameDate && saved.repeatUnit === 'month';
      return {
        ...fields,
        dueAt: sameInstant ? saved.dueAt : toInstant(date, time),
        anchorDay: keepsDay ? saved.anchorDay : dateParts(date).day,
        anchorTime: sameInstant ? saved.anchorTime : time,
        repeatEvery: fields.repeatUnit === 'none' ? 1 : Number(repeatEvery),
      };
    });

type ReminderValues = z.input<ReturnType<typeof reminderForm>>;
export type ReminderFields = z.output<ReturnType<typeof reminderForm>>;

/** A new reminder has no date: the app suggests no medical interval. */
export const reminderValues = (reminder: Partial<Reminder>): ReminderValues => ({
  type: reminder.type ?? 'vaccination',
  title: reminder.title ?? '',
  date: reminder.dueAt === undefined ? '' : toIsoDate(reminder.dueAt),
  time: reminder.dueAt === undefined ? DEFAULT_TIME : toClockTime(reminder.dueAt),
  repeatUnit: reminder.repeatUnit ?? 'none',
  repeatEvery: String(reminder.repeatEvery ?? 1),
  enabled: reminder.enabled ?? true,
});

/** For Schedule next: a new reminder like the entry, or an existing one, waiting for its date. */
export function valuesToFollow(entry: HealthEntry, existing?: Reminder): ReminderValues {
  const type = REMINDER_TYPES.find((known) => known === entry.type);
  return { ...reminderValues(existing ?? { type, title: entry.title }), date: '', enabled: true };
}
