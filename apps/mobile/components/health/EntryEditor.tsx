import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { TypeAndTitleFields } from '@/components/forms/TypeAndTitleFields';
import type { EditorProps } from '@/components/pets/PetRoute';
import { goBack } from '@/components/ui/IconButton';
import { useToday } from '@/hooks/care/useNow';
import { useSheet } from '@/hooks/layout/useSheet';
import { useFormats } from '@/hooks/useFormats';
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
  const asked = useLocalSearchParams<{ type?: string }>().type;
  const firstType = saved?.type ?? ENTRY_TYPES.find((type) => type === asked) ?? 'vaccination';

  const form = useForm({
    resolver: zodResolver(entryForm({ today, units, locale, savedKg: saved?.weightKg })),
    defaultValues: {
      type: firstType,
      title: saved?.title ?? t(`health.types.${firstType}`),
      date: saved?.date ?? today,
      weight: saved?.weightKg ? formatWeightValue(saved.weightKg, units, locale) : '',
      notes: saved?.notes ?? '',
    },
  });
  const isWeight = useWatch({ control: form.control, name: 'type' }) === 'weight';

  async function save(fields: EntryFields) {
    const entry = await saveEntry({ ...fields, id, petId: pet.id });
    return offersScheduleNext(entry) ? () => scheduleNext.open(entry) : undefined;
  }

  const deletion = saved && {
    label: t('health.editor.delete'),
    question: t('health.editor.deleteQuestion'),
    message: t('forms.cannotUndo'),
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
        <TypeAndTitleFields types={ENTRY_TYPES} />
        {isWeight && (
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
