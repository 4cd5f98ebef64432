import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { PhotoField } from '@/components/forms/PhotoField';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import type { EditorProps } from '@/components/pets/PetRoute';
import { useToday } from '@/hooks/care/useNow';
import { momentForm } from '@/lib/rules/forms/momentForm';
import type { GrowthMoment } from '@/lib/storedFormat';
import { deleteMoment, saveMoment } from '@/store/moments';

export function MomentEditor({ pet, id, saved }: EditorProps<GrowthMoment>) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(momentForm(today, saved?.date)),
    defaultValues: saved ?? { photoUri: null, caption: '', date: today, milestone: false },
  });
  const date = useWatch({ control: form.control, name: 'date' });
  const isBeforeBirth = pet.birthday !== null && date !== '' && date < pet.birthday;

  const deletion = saved && {
    label: t('growth.editor.delete'),
    question: t('growth.editor.deleteQuestion'),
    message: t(saved.photoUri ? 'growth.editor.deleteMessage' : 'forms.cannotUndo'),
    onDelete: () => deleteMoment(id),
  };

  return (
    <FormScreen
      title={t(saved ? 'growth.editor.editTitle' : 'growth.editor.newTitle')}
      subtitle={pet.name}
      form={form}
      onSave={(fields) => saveMoment({ ...fields, id, petId: pet.id })}
      deletion={deletion}
    >
      <PhotoField keepsake fallback="photos" />
      <TextField name="caption" label={t('growth.editor.caption')} multiline />
      <DateField
        name="date"
        label={t('forms.date')}
        latest={today}
        caution={isBeforeBirth && t('forms.beforeBirth', { name: pet.name })}
      />
      <SwitchField
        name="milestone"
        icon="star-outline"
        label={t('growth.milestone')}
        hint={t('growth.editor.milestoneHint')}
      />
    </FormScreen>
  );
}
