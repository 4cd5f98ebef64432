import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { optionsOf } from '@/components/forms/controls';
import { FormScreen } from '@/components/forms/FormScreen';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { TypeAndTitleFields } from '@/components/forms/TypeAndTitleFields';
import type { EditorProps } from '@/components/pets/PetRoute';
import { useReminderForm } from '@/hooks/care/useReminderForm';
import { surpriseIn, type ReminderFields } from '@/lib/rules/forms/reminderForm';
import { REMINDER_TYPES, REPEAT_UNITS, type Reminder } from '@/lib/storedFormat';
import { showToast } from '@/lib/toast';
import { find } from '@/store/appStore';
import { deleteReminder, saveReminder } from '@/store/reminders';

import { DueFields } from './DueFields';

export function ReminderEditor({ pet, id, saved: opened }: EditorProps<Reminder>) {
  const { t } = useTranslation();
  // Schedule next names the health entry that this reminder follows.
  const dose = find('entries', useLocalSearchParams<{ follows?: string }>().follows);
  const { form, saved } = useReminderForm(opened, dose);
  const repeatUnit = useWatch({ control: form.control, name: 'repeatUnit' });

  async function save(fields: ReminderFields) {
    await saveReminder({ ...fields, id, petId: pet.id });
    const surprise = surpriseIn(form.getValues(), saved, Date.now());
    if (surprise) showToast(t(`reminders.editor.${surprise}.saved`));
    else if (dose) showToast(t('reminders.editor.saved'));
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
      <DueFields saved={saved} dose={dose} />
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
