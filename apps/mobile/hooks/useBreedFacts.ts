import { isBreed, type Article, type Breed } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { formatHeightRange, formatRange, formatWeightRange } from '@/lib/rules/breedRanges';
import { useSettings } from '@/store/settings';

type Fact = 'size' | 'weight' | 'height' | 'lifespan' | 'exercise' | 'coat';

/** Words a breed's figures in the user's language and unit. */
export function useBreedFacts(): (breed: Breed) => Record<Fact, string> {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const { units } = useSettings();
  return (breed) => ({
    size: t(`breed.sizes.${breed.sizeClass}`),
    weight: formatWeightRange(breed.weightKg, units, locale),
    height: formatHeightRange(breed.heightCm, units, locale),
    lifespan: t('breed.years', { range: formatRange(breed.lifespanYears, locale) }),
    exercise: t(`breed.exerciseNeeds.${breed.exercise}`),
    coat: t(`breed.coats.${breed.coat}`),
  });
}

/** The line under a breed's name, such as "Dog · Small". */
export function useBreedKind(article: Article): string {
  const { t } = useTranslation();
  const size = isBreed(article) ? t(`breed.sizes.${article.sizeClass}`) : t('breed.mixed.label');
  return `${t(`common.species.${article.species}`)} · ${size}`;
}
