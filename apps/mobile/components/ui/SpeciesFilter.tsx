import type { Species } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';

import { Segmented } from './Segmented';

interface SpeciesFilterProps {
  /** Undefined is both. */
  value: Species | undefined;
  onChange: (species: Species | undefined) => void;
}

export function SpeciesFilter({ value, onChange }: SpeciesFilterProps) {
  const { t } = useTranslation();
  return (
    <Segmented<Species | 'all'>
      label={t('common.speciesFilter.label')}
      value={value ?? 'all'}
      onChange={(choice) => onChange(choice === 'all' ? undefined : choice)}
      options={[
        { value: 'all', label: t('common.speciesFilter.all') },
        { value: 'cat', label: t('common.species.cat') },
        { value: 'dog', label: t('common.species.dog') },
      ]}
    />
  );
}
