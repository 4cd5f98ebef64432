import { getBreed } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';

import { useBreedText } from '@/hooks/useBreedText';
import { useFormats } from '@/hooks/useFormats';
import { recordTitle } from '@/lib/recordTitle';
import { ageOn } from '@/lib/rules/age';
import { dayNumber, toIsoDate } from '@/lib/rules/dates';
import type { Pet, Reminder } from '@/lib/storedFormat';
import { isOverdue } from '@/lib/rules/reminders';
import { formatWeight } from '@/lib/rules/units';
import { useSettings } from '@/store/settings';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Puts pets and their records into words, in the user's language and units. */
export function useCareText() {
  const { t } = useTranslation();
  const { units } = useSettings();
  const { locale, date, time } = useFormats();
  const textOf = useBreedText();

  function due(reminder: Reminder, now: number) {
    const { dueAt } = reminder;
    const nearDay = NEAR_DAYS[dayNumber(toIsoDate(dueAt)) - dayNumber(toIsoDate(now)) + 1];
    const day = nearDay ? t(`reminders.day.${nearDay}`) : date(dueAt);
    const when = `${day}, ${time(dueAt)}`;
    if (!isOverdue(reminder, now)) return when;
    return t('reminders.overdue', { when: nearDay ? when : day });
  }

  return {
    date,
    time,
    title: recordTitle,
    weight: (kg: number) => formatWeight(kg, units, locale),

    breed({ breedId }: Pick<Pet, 'breedId'>) {
      const breed = getBreed(breedId ?? '');
      return breed ? textOf(breed).name : t('pets.mixed');
    },

    age({ birthday }: Pet, today: string) {
      if (!birthday) return undefined;
      const { unit, count } = ageOn(birthday, today);
      return count === 0 ? t('pets.age.newborn') : t(`pets.age.${unit}`, { count });
    },

    due,

    status(reminder: Reminder, now: number) {
      if (reminder.enabled) return due(reminder, now);
      return reminder.lastDoneAt === null
        ? t('reminders.off')
        : t('reminders.lastDone', { date: date(reminder.lastDoneAt) });
    },

    repeat: ({ repeatUnit, repeatEvery }: Reminder) =>
      repeatUnit === 'none'
        ? undefined
        : t(`reminders.every.${repeatUnit}`, { count: repeatEvery }),
  };
}

/** Joins the parts of a subtitle, leaving out those that are unknown. */
export const dotted = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
