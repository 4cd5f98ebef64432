import { nameKey } from '@petbreed/catalog';

import type { HealthEntry, Pet, Reminder } from '../storedFormat';
import { addDays, toInstant, toIsoDate } from './dates';

export const soonestFirst = (a: Reminder, b: Reminder) => a.dueAt - b.dueAt;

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

/** Due by the end of the day that is `days` from today, or overdue by however long. */
export function dueWithin(
  days: number,
  reminders: readonly Reminder[],
  pets: readonly Pet[],
  now: number,
) {
  const end = toInstant(addDays(toIsoDate(now), days + 1), '00:00');
  return activeReminders(reminders, pets).filter(({ reminder }) => reminder.dueAt < end);
}

/** For a new dose, or one whose type or date has changed. */
export const offersScheduleNext = ({ type, date }: HealthEntry, before?: HealthEntry) =>
  (type === 'vaccination' || type === 'deworming') &&
  (type !== before?.type || date !== before.date);

/** Every reminder of the entry's pet and type, with the same title first: only the owner knows. */
export function remindersToMove(
  entry: HealthEntry,
  reminders: readonly Reminder[],
  titleOf: (record: HealthEntry | Reminder) => string,
) {
  const exact = (reminder: Reminder) =>
    Number(nameKey(titleOf(reminder)) === nameKey(titleOf(entry)));
  return reminders
    .filter(({ petId, type }) => petId === entry.petId && type === entry.type)
    .sort(
      (a, b) => exact(b) - exact(a) || Number(b.enabled) - Number(a.enabled) || soonestFirst(a, b),
    );
}
