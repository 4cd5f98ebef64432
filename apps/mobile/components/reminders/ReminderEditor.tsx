import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { optionsOf } from '@/components/forms/controls';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { TypeAndTitleFields } from '@/components/forms/TypeAndTitleFields';
import type { EditorProps } from '@/components/pets/PetRoute';
import {
  reminderForm,
  reminderValues,
  valuesToFollow,
  type ReminderFields,
} from '@/lib/rules/forms/reminderForm';
import { REMINDER_TYPES, REPEAT_UNITS, type Reminder } from '@/lib/storedFormat';
import { showToast } from '@/lib/toast';
import { find } from '@/store/appStore';
import { deleteReminder, saveReminder } from '@/store/reminders';

export function ReminderEditor({ pet, id, saved }: EditorProps<Reminder>) {
  const { t } = useTranslation();
  // Schedule next names the health entry that this reminder follows.
  const entry = find('entries', useLocalSearchParams<{ follows?: string }>().follows);

  const form = useForm({
    resolver: zodResolver(reminderForm(saved)),
    defaultValues: entry
      ? valuesToFollow(entry, saved)
      : reminderValues(saved ?? { title: t('health.types.vaccination') }),
  });
  const repeatUnit = useWatch({ control: form.control, name: 'repeatUnit' });
  // Done switches a one-off reminder off. Given a new date, it is wanted again.
  const switchOn = () => form.setValue('enabled', true, { shouldDirty: true });

  async function save(fields: ReminderFields) {
    await saveReminder({ ...fields, id, petId: pet.id });
    if (entry) showToast(t('reminders.editor.saved'));
  }

  const deletion = saved && {
    label: t('reminders.editor.delete'),
    question: t('reminders.editor.deleteQuestion'),
    message: t('reminders.editor.deleteMessage'),
    onDelete: () => deleteReminder(id),
  };

  return (
    <FormScreen
      title={t(saved ? 'reminders.editor.editTitle' : 'reminders.editor.newTitle')}
      subtitle={pet.name}
      form={form}
      onSave={save}
      deletion={deletion}
    >
      <TypeAndTitleFields types={REMINDER_TYPES} />
      <DateField
        name="date"
        label={t('reminders.editor.dueDate')}
        hint={entry && t('reminders.editor.vetsDate')}
        onChosen={switchOn}
      />
      <DateField name="time" mode="time" label={t('reminders.editor.time')} onChosen={switchOn} />
      <ChoiceField
        name="repeatUnit"
        control="picker"
        label={t('reminders.editor.repeat')}
        options={optionsOf(REPEAT_UNITS, (unit) => t(`reminders.editor.units.${unit}`))}
      />
      {repeatUnit !== 'none' && (
        <TextField
          name="repeatEvery"
          label={t(`reminders.editor.every.${repeatUnit}`)}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      {saved && (
        <SwitchField
          name="enabled"
          icon="notifications-outline"
          label={t('reminders.editor.enabled')}
        />
      )}
    </FormScreen>
  );
}
