import { getBreed, matchBreed, searchBreeds, type Species } from '@petbreed/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, useField } from '@/components/forms/Field';
import { PickerControl } from '@/components/forms/PickerControl';
import { SearchField } from '@/components/ui/SearchField';

function breedNamedBy(text: string, species: Species) {
  const matches = searchBreeds(text, species);
  return matches.length === 1 ? matches[0] : matchBreed(species, text);
}

/** The picker has no search of its own, so a field above it shortens its list. */
export function BreedField({ species }: { species: Species }) {
  const { t } = useTranslation();
  const { value, onChange } = useField('breedId');
  const [filter, setFilter] = useState('');
  const [untyped, setUntyped] = useState(value);

  // Someone who types "Beagle" and saves means a Beagle. Text that names no breed undoes that.
  function search(text: string) {
    const fallback = filter === '' ? value : untyped;
    setFilter(text);
    setUntyped(fallback);
    if (text !== '') onChange(breedNamedBy(text, species)?.id ?? fallback);
  }

  function choose(breedId: string) {
    setUntyped(breedId);
    onChange(breedId);
  }

  const matches = searchBreeds(filter, species);
  const chosen = getBreed(value);
  // The chosen breed stays listed whatever the filter, or the picker would show a different one.
  const settled = chosen !== undefined && matches.includes(chosen);
  const listed = chosen && !settled ? [chosen, ...matches] : matches;
  const options = [
    { value: '', label: t('pets.mixed') },
    ...listed.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const found =
    matches.length > 0
      ? t('pets.editor.breedsMatch', { count: matches.length })
      : t('pets.editor.noBreedsMatch');

  return (
    <Field label={t('pets.editor.breed')} hint={filter.trim() && !settled ? found : undefined}>
      <SearchField label={t('pets.editor.filterBreeds')} value={filter} onChange={search} />
      <PickerControl
        // A native picker holds its selection by position, so a new list gets a new picker.
        key={filter}
        label={t('pets.editor.breed')}
        options={options}
        value={value}
        onChange={choose}
      />
    </Field>
  );
}
