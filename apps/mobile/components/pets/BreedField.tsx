import { getBreed, searchBreeds, type Species } from '@petbreed/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, useField } from '@/components/forms/Field';
import { PickerControl } from '@/components/forms/PickerControl';
import { SearchField } from '@/components/ui/SearchField';

/** The picker has no search of its own, so a field above it shortens its list. */
export function BreedField({ species }: { species: Species }) {
  const { t } = useTranslation();
  const { value, onChange } = useField('breedId');
  const [filter, setFilter] = useState('');

  const matches = searchBreeds(filter, species);
  const chosen = getBreed(value);
  // The chosen breed stays listed whatever the filter, or the picker would show a different one.
  const listed = chosen && !matches.includes(chosen) ? [chosen, ...matches] : matches;
  const options = [
    { value: '', label: t('pets.mixed') },
    ...listed.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const found =
    matches.length > 0
      ? t('pets.editor.breedsMatch', { count: matches.length })
      : t('pets.editor.noBreedsMatch');

  return (
    <Field label={t('pets.editor.breed')} hint={filter.trim() ? found : undefined}>
      <SearchField label={t('pets.editor.filterBreeds')} value={filter} onChange={setFilter} />
      <PickerControl
        // A native picker holds its selection by position, so a new list gets a new picker.
        key={filter}
        label={t('pets.editor.breed')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
