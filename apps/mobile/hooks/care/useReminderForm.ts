import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { recordTitle } from '@/lib/recordTitle';
import {
  newReminderValues,
  reminderForm,
  reminderValues,
  valuesToMove,
} from '@/lib/rules/forms/reminderForm';
import type { HealthEntry, Reminder } from '@/lib/storedFormat';
import { find } from '@/store/appStore';

/** The form for a new reminder or for `opened`, either of which may follow a `dose`. */
export function useReminderForm(opened: Reminder | undefined, dose: HealthEntry | undefined) {
  const { t } = useTranslation();

  // A notification can be answered on top of the form, and saving must not take that back.
  const [saved, setSaved] = useState(opened);
  useFocusEffect(
    useCallback(() => setSaved((last) => last && (find('reminders', last.id) ?? last)), []),
  );

  const values = saved
    ? (dose ? valuesToMove : reminderValues)(saved)
    : newReminderValues(dose ?? { type: 'vaccination', title: t('health.types.vaccination') });
  const form = useForm({
    resolver: zodResolver(reminderForm(saved, dose)),
    values: { ...values, title: recordTitle(values) },
    resetOptions: { keepDirtyValues: true },
  });
  return { form, saved };
}
