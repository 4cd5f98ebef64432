import { nameKey } from '@petbreed/catalog';

import { addDays, addMonths, DAY_MS, toInstant, toIsoDate } from './dates';
import type { HealthEntry, Pet, Reminder } from '../storedFormat';

const TODAY_LOOKS_AHEAD_MS = 7 * DAY_MS;

const soonestFirst = (a: Reminder, b: Reminder) => a.dueAt - b.dueAt;

export const enabledThenSoonest = (a: Reminder, b: Reminder) =>
  Number(b.enabled) - Number(a.enabled) || soonestFirst(a, b);

export const isOverdue = (reminder: Reminder, now: number) =>
  reminder.enabled && reminder.dueAt < now;

export interface PetReminder {
  reminder: Reminder;
  pet: Pet;
}

/** The enabled reminders of pets that exist, soonest first. */
export function activeReminders(reminders: readonly Reminder[], pets: readonly Pet[]) {
  const petsById = new Map(pets.map((pet) => [pet.id, pet]));
  return [...reminders].sort(soonestFirst).flatMap((reminder): PetReminder[] => {
    const pet = petsById.get(reminder.petId);
    return pet && reminder.enabled ? [{ reminder, pet }] : [];
  });
}

/** What Today lists: due within 7 days, or overdue by however long. */
export const dueSoon = (reminders: readonly Reminder[], pets: readonly Pet[], now: number) =>
  activeReminders(reminders, pets).filter(
    ({ reminder }) => reminder.dueAt <= now + TODAY_LOOKS_AHEAD_MS,
  );

/** In another time zone, `dueAt` can lie across midnight from the date that was meant. */
function dateOfTurn({ dueAt, anchorTime }: Reminder) {
  const due = toIsoDate(dueAt);
  return addDays(due, Math.round((dueAt - toInstant(due, anchorTime)) / DAY_MS));
}

function dateAfterSteps(reminder: Reminder, steps: number) {
  const { dueAt, repeatUnit, repeatEvery, anchorDay } = reminder;
  const units = steps * repeatEvery;
  if (repeatUnit !== 'month') {
    return addDays(dateOfTurn(reminder), repeatUnit === 'week' ? units * 7 : units);
  }
  // West of where it was set, a turn can fall on the eve of its day, and must not come twice.
  const morrow = addDays(toIsoDate(dueAt), 1);
  // Snoozed from 31 January into February, it is still January's turn: February's is not skipped.
  const lastMonthsTurn = addMonths(morrow, 0, anchorDay) > morrow;
  return addMonths(morrow, lastMonthsTurn ? units - 1 : units, anchorDay);
}

/** Steps by the local calendar, keeping the time of day: at least once, then on past `now`. */
export function nextDueAt(reminder: Reminder, now: number): number {
  for (let steps = 1; ; steps += 1) {
    const dueAt = toInstant(dateAfterSteps(reminder, steps), reminder.anchorTime);
    if (dueAt > now) return dueAt;
  }
}

export const afterDone = (reminder: Reminder, now: number): Reminder =>
  reminder.repeatUnit === 'none'
    ? { ...reminder, lastDoneAt: now, enabled: false }
    : { ...reminder, lastDoneAt: now, dueAt: nextDueAt(reminder, now) };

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

export function afterSnooze(reminder: Reminder, now: number): Reminder {
  const dayLater = reminder.dueAt + DAY_MS;
  return { ...reminder, dueAt: dayLater > now ? dayLater : now + DAY_MS };
}

export const offersScheduleNext = ({ type }: HealthEntry) =>
  type === 'vaccination' || type === 'deworming';

/** "Rabies" matches "Rabies booster", but not the same pet's other vaccinations. */
export function matchingReminder(entry: HealthEntry, reminders: readonly Reminder[]) {
  const given = nameKey(entry.title);
  return reminders
    .filter(({ petId, type }) => petId === entry.petId && type === entry.type)
    .sort(enabledThenSoonest)
    .find(({ title }) => nameKey(title).includes(given) || given.includes(nameKey(title)));
}
