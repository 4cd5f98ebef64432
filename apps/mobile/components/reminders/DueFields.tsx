import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import { useNow } from '@/hooks/care/useNow';
import { useFormats } from '@/hooks/useFormats';
import { toInstant } from '@/lib/rules/dates';
import { editedTurn, surpriseIn, type ReminderValues } from '@/lib/rules/forms/reminderForm';
import type { HealthEntry, Reminder } from '@/lib/storedFormat';

/** A reminder's date and time, with a word on anything unexpected that they will do. */
export function DueFields({ saved, dose }: { saved?: Reminder; dose?: HealthEntry }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { control, setValue } = useFormContext<ReminderValues>();
  const [date, time, enabled] = useWatch({ control, name: ['date', 'time', 'enabled'] });
  const surprise = surpriseIn({ date, time, enabled }, saved, useNow());

  // After a journey, or a snooze over a clock change, one turn comes at another time of day.
  const { dueAt } = editedTurn(date, time, saved);
  const shifted = enabled && dueAt === saved?.dueAt && dueAt !== toInstant(date, time);
  const actually = () => ({ date: formats.date(dueAt), time: formats.time(dueAt) });

  // Done switches a one-off reminder off. Given a new date, it is wanted again.
  const finished = saved?.repeatUnit === 'none' && !saved.enabled && saved.lastDoneAt !== null;

  return (
    <>
      <DateField
        name="date"
        label={t('reminders.editor.dueDate')}
        hint={dose && t('reminders.editor.vetsDate')}
        earliest={dose?.date}
        onChosen={() => finished && setValue('enabled', true, { shouldDirty: true })}
      />
      <DateField
        name="time"
        mode="time"
        label={t('reminders.editor.time')}
        hint={shifted ? t('reminders.editor.shifted', actually()) : undefined}
        caution={surprise && t(`reminders.editor.${surprise}.caution`)}
      />
    </>
  );
}
