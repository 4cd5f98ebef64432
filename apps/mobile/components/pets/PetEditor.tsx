import { zodResolver } from '@hookform/resolvers/zod';
import type { Species } from '@petbreed/catalog';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { optionsOf } from '@/components/forms/controls';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { PhotoField } from '@/components/forms/PhotoField';
import { TextField } from '@/components/forms/TextField';
import { useToday } from '@/hooks/care/useNow';
import { useEntries } from '@/hooks/care/usePetRecords';
import { newId } from '@/lib/ids';
import { petRoutes } from '@/lib/petRoutes';
import { earliestBirthday, petForm, petValues, type PetFields } from '@/lib/rules/forms/petForm';
import { NEUTERED_ANSWERS, SEXES, type Pet } from '@/lib/storedFormat';
import { showToast } from '@/lib/toast';
import { deletePet, savePet, type PetOrigin } from '@/store/pets';
import { holdPhoto } from '@/store/photos';

import { BreedField } from './BreedField';

const SPECIES = ['dog', 'cat'] as const;

interface PetEditorProps {
  saved?: Pet;
  /** For a new pet: what a result already says about it. */
  origin?: PetOrigin & Partial<Pick<Pet, 'species' | 'breedId'>>;
}

export function PetEditor({ saved, origin }: PetEditorProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [id] = useState(() => saved?.id ?? newId());
  const form = useForm({
    resolver: zodResolver(petForm(today, saved?.birthday)),
    defaultValues: petValues(saved ?? origin),
  });
  const [species, birthday] = useWatch({ control: form.control, name: ['species', 'birthday'] });
  const firstEntry = useEntries(id).at(-1);

  // Each species keeps its own breed, so that a stray tap on the other one loses nothing.
  const breeds = useRef({ cat: '', dog: '' });
  function swapBreed(chosen: Species, before: Species) {
    breeds.current[before] = form.getValues('breedId');
    form.setValue('breedId', breeds.current[chosen], { shouldDirty: true });
  }

  const originPhoto = origin?.photoUri;
  useEffect(() => (originPhoto ? holdPhoto(originPhoto) : undefined), [originPhoto]);

  async function save(fields: PetFields) {
    await savePet({ ...fields, id }, origin);
    return saved ? undefined : () => router.replace(petRoutes.profile(id));
  }

  const deletion = saved && {
    label: t('pets.editor.delete'),
    question: t('pets.editor.deleteQuestion', { name: saved.name }),
    message: t('pets.editor.deleteMessage'),
    async onDelete() {
      await deletePet(id);
      showToast(t('pets.editor.deleted', { name: saved.name }));
      return () => router.dismissTo('/pets');
    },
  };

  return (
    <FormScreen
      title={t(saved ? 'pets.editor.editTitle' : 'pets.editor.newTitle')}
      form={form}
      onSave={save}
      deletion={deletion}
    >
      <PhotoField fallback={species} />
      <TextField
        name="name"
        label={t('pets.editor.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChoiceField
        name="species"
        control="segments"
        label={t('pets.editor.species')}
        options={optionsOf(SPECIES, (value) => t(`common.species.${value}`))}
        onChosen={swapBreed}
      />
      <BreedField key={species} species={species} />
      <DateField
        name="birthday"
        label={t('pets.editor.birthday')}
        clearLabel={t('pets.editor.clearBirthday')}
        earliest={earliestBirthday(today)}
        latest={today}
        caution={firstEntry && birthday > firstEntry.date && t('pets.editor.entriesBeforeBirth')}
      />
      <ChoiceField
        name="sex"
        control="segments"
        label={t('pets.editor.sex')}
        options={optionsOf(SEXES, (value) => t(`pets.sex.${value}`))}
      />
      <ChoiceField
        name="neutered"
        control="segments"
        label={t('pets.editor.neutered')}
        options={optionsOf(NEUTERED_ANSWERS, (value) => t(`pets.neutered.${value}`))}
      />
      <TextField name="notes" label={t('forms.notes')} multiline />
    </FormScreen>
  );
}
