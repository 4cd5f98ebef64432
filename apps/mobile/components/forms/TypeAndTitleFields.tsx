import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryType } from '@/lib/storedFormat';

import { ChoiceField } from './ChoiceField';
import { optionsOf } from './controls';
import type { Cautioned } from './Field';
import { TextField } from './TextField';

/** The title starts as the type's name, and follows the type until the user writes their own. */
export function TypeAndTitleFields({
  types,
  caution,
}: { types: readonly EntryType[] } & Cautioned) {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<{ title: string }>();
  const nameOf = (type: EntryType) => t(`health.types.${type}`);

  function followType(type: EntryType, before: EntryType) {
    if (!['', nameOf(before)].includes(getValues('title'))) return;
    setValue('title', nameOf(type), { shouldValidate: true });
  }

  return (
    <>
      <ChoiceField
        name="type"
        control="picker"
        label={t('forms.type')}
        options={optionsOf(types, nameOf)}
        caution={caution}
        onChosen={followType}
      />
      <TextField name="title" label={t('forms.title')} selectTextOnFocus />
    </>
  );
}
