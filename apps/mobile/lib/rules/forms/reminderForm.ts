import { z } from 'zod';

import {
  clockTime,
  REMINDER_TYPES,
  REPEAT_UNITS,
  type HealthEntry,
  type Reminder,
} from '../../storedFormat';
import { toInstant } from '../dates';
import { REPEAT_EVERY } from '../limits';
import { turnOf, turnOn } from '../turns';
import { isDate, problem, requiredDate, requiredText } from './fields';

const DEFAULT_TIME = '09:00';

const isRepeatCount = (text: string) =>
  /^\d+$/.test(text) && Number(text) >= REPEAT_EVERY.min && Number(text) <= REPEAT_EVERY.max;

/** What the edit leaves alone stays exactly as it was. */
export function editedTurn(date: string, time: string, saved?: Reminder) {
  const before = saved && turnOf(saved);
  if (!saved || date !== before?.date) return turnOn(date, time);
  return { ...turnOn(date, time, before.day), ...(time === before.time && { dueAt: saved.dueAt }) };
}

/** `saved` is the reminder that is being edited, and `dose` the entry that it is to follow. */
export const reminderForm = (saved?: Reminder, dose?: HealthEntry) =>
  z
    .object({
      type: z.enum(REMINDER_TYPES),
      title: requiredText('title'),
      date: requiredDate.refine((date) => !dose || date >= dose.date, problem('dateBeforeDose')),
      time: z.string().refine((time) => clockTime.safeParse(time).success, problem('timeMissing')),
      repeatUnit: z.enum(REPEAT_UNITS),
      repeatEvery: z.string().trim(),
      enabled: z.boolean(),
    })
    .refine(
      ({ repeatUnit, repeatEvery }) => repeatUnit === 'none' || isRepeatCount(repeatEvery),
      problem('repeatOutOfRange', 'repeatEvery'),
    )
    .transform(({ date, time, repeatEvery, ...fields }) => ({
      ...fields,
      ...editedTurn(date, time, saved),
      repeatEvery: fields.repeatUnit === 'none' ? 1 : Number(repeatEvery),
    }));

export type ReminderValues = z.input<ReturnType<typeof reminderForm>>;
export type ReminderFields = z.output<ReturnType<typeof reminderForm>>;

/** A new reminder has no date: the app suggests no medical interval. */
export const newReminderValues = (like: Pick<HealthEntry, 'type' | 'title'>): ReminderValues => ({
  type: REMINDER_TYPES.find((known) => known === like.type) ?? 'other',
  title: like.title,
  date: '',
  time: DEFAULT_TIME,
  repeatUnit: 'none',
  repeatEvery: '1',
  enabled: true,
});

export function reminderValues(reminder: Reminder): ReminderValues {
  const { type, title, repeatUnit, repeatEvery, enabled } = reminder;
  const { date, time } = turnOf(reminder);
  return { type, title, date, time, repeatUnit, repeatEvery: String(repeatEvery), enabled };
}

/** For Schedule next: an existing reminder, waiting for its new date. */
export const valuesToMove = (reminder: Reminder): ReminderValues => ({
  ...reminderValues(reminder),
  date: '',
  enabled: true,
});

/** What a new date or time will do that the user may not expect. */
export function surpriseIn(
  { date, time, enabled }: Pick<ReminderValues, 'date' | 'time' | 'enabled'>,
  saved: Reminder | undefined,
  now: number,
) {
  const before = saved && turnOf(saved);
  if (!isDate(date) || (date === before?.date && time === before.time)) return undefined;
  if (!enabled) return 'stillOff';
  if (toInstant(date, time) <= now) return 'passed';
  return saved && !saved.enabled ? 'backOn' : undefined;
}
