import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { TypeAndTitleFields } from '@/components/forms/TypeAndTitleFields';
import type { EditorProps } from '@/components/pets/PetRoute';
import { useToday } from '@/hooks/care/useNow';
import { useSheet } from '@/hooks/layout/useSheet';
import { useFormats } from '@/hooks/useFormats';
import { goBack } from '@/lib/navigation';
import { recordTitle } from '@/lib/recordTitle';
import { entryForm, type EntryFields } from '@/lib/rules/forms/entryForm';
import { ENTRY_TYPES, type HealthEntry } from '@/lib/storedFormat';
import { offersScheduleNext } from '@/lib/rules/reminders';
import { formatWeightValue } from '@/lib/rules/units';
import { deleteEntry, saveEntry } from '@/store/entries';
import { useSettings } from '@/store/settings';

import { ScheduleNextSheet } from './ScheduleNextSheet';

export function EntryEditor({ pet, id, saved }: EditorProps<HealthEntry>) {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const { units } = useSettings();
  const today = useToday();
  const scheduleNext = useSheet<HealthEntry>(goBack);
  const [wasNeutered] = useState(pet.neutered === 'yes');
  const asked = useLocalSearchParams<{ type?: string }>().type;
  const firstType = saved?.type ?? ENTRY_TYPES.find((type) => type === asked) ?? 'vaccination';

  const form = useForm({
    resolver: zodResolver(entryForm({ today, units, locale, birthday: pet.birthday, saved })),
    defaultValues: {
      type: firstType,
      title: saved ? recordTitle(saved) : t(`health.types.${firstType}`),
      date: saved?.date ?? today,
      weight: saved?.weightKg ? formatWeightValue(saved.weightKg, units, locale) : '',
      notes: saved?.notes ?? '',
    },
  });
  const [type, weight] = useWatch({ control: form.control, name: ['type', 'weight'] });
  const cautions = [
    type !== 'weight' && weight !== '' && t('health.editor.dropsWeight', { weight, units }),
    type === 'neuter' && !wasNeutered && t('health.editor.marksNeutered', { name: pet.name }),
  ];

  async function save(fields: EntryFields) {
    const entry = await saveEntry({ ...fields, id, petId: pet.id });
    return offersScheduleNext(entry, saved) ? () => scheduleNext.open(entry) : undefined;
  }

  const deletion = saved && {
    label: t('health.editor.delete'),
    question: t('health.editor.deleteQuestion'),
    message: t(saved.type === 'neuter' ? 'health.editor.staysNeutered' : 'forms.cannotUndo'),
    onDelete: () => deleteEntry(id),
  };

  return (
    <>
      <FormScreen
        title={t(saved ? 'health.editor.editTitle' : 'health.editor.newTitle')}
        subtitle={pet.name}
        form={form}
        onSave={save}
        deletion={deletion}
      >
        <TypeAndTitleFields types={ENTRY_TYPES} caution={cautions.filter(Boolean).join(' ')} />
        {type === 'weight' && (
          <TextField
            name="weight"
            label={t('health.editor.weight', { units })}
            inputMode="decimal"
          />
        )}
        <DateField name="date" label={t('forms.date')} latest={today} />
        <TextField name="notes" label={t('forms.notes')} multiline />
      </FormScreen>
      <ScheduleNextSheet sheet={scheduleNext} />
    </>
  );
}
