import type { Breed } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';

import { formatHeightRange, formatRange, formatWeightRange } from '@/lib/rules/breedRanges';
import { useSettings } from '@/store/settings';

type Fact = 'size' | 'weight' | 'height' | 'lifespan' | 'exercise' | 'coat';

/** Words a breed's figures in the user's language and unit. */
export function useBreedFacts(): (breed: Breed) => Record<Fact, string> {
  const { t, i18n } = useTranslation();
  const { units } = useSettings();
  return (breed) => ({
    size: t(`breed.sizes.${breed.sizeClass}`),
    weight: formatWeightRange(breed.weightKg, units, i18n.language),
    height: formatHeightRange(breed.heightCm, units, i18n.language),
    lifespan: t('breed.years', { range: formatRange(breed.lifespanYears, i18n.language) }),
    exercise: t(`breed.exerciseNeeds.${breed.exercise}`),
    coat: t(`breed.coats.${breed.coat}`),
  });
}
