import {
  breedMeantBy,
  getBreed,
  isBreed,
  mixedBreed,
  prepareSearch,
  searchBreeds,
  type Article,
  type Species,
} from '@petbreed/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, useField } from '@/components/forms/Field';
import { PickerControl } from '@/components/forms/PickerControl';
import { SearchField } from '@/components/ui/SearchField';
import { useBreedText } from '@/hooks/useBreedText';

/** Mixed/Unknown has no id. */
const valueOf = (article: Article) => (isBreed(article) ? article.id : '');

/** The picker has no search of its own, so a field above it shortens its list. */
export function BreedField({ species }: { species: Species }) {
  const { t, i18n } = useTranslation();
  const textOf = useBreedText();
  const { value, onChange } = useField('breedId');
  const [filter, setFilter] = useState('');
  const [untyped, setUntyped] = useState(value);

  // Someone who types "Beagle" and saves means a Beagle. Text that names no breed undoes that.
  function search(text: string) {
    const fallback = filter === '' ? value : untyped;
    setFilter(text);
    setUntyped(fallback);
    if (text === '') return;
    const meant = breedMeantBy(text, species);
    onChange(meant ? valueOf(meant) : fallback);
  }

  function choose(breedId: string) {
    setUntyped(breedId);
    onChange(breedId);
  }

  const matches = searchBreeds(filter, species, i18n.language).filter(isBreed);
  const chosen = getBreed(value);
  const settled = chosen ? matches.includes(chosen) : breedMeantBy(filter, species) === mixedBreed;
  // The chosen breed stays listed whatever the filter, or the picker would show a different one.
  const listed = chosen && !settled ? [chosen, ...matches] : matches;
  const options = [
    { value: '', label: t('pets.mixed') },
    ...listed.map((breed) => ({ value: breed.id, label: textOf(breed).name })),
  ];
  const found =
    matches.length > 0
      ? t('pets.editor.breedsMatch', { count: matches.length })
      : t('pets.editor.noBreedsMatch');

  return (
    <Field label={t('pets.editor.breed')} hint={filter.trim() && !settled ? found : undefined}>
      <SearchField
        label={t('pets.editor.filterBreeds')}
        value={filter}
        onChange={search}
        onFocus={prepareSearch}
      />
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
