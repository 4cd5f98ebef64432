import { mixedBreed } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';

import { useBreedText } from '@/hooks/useBreedText';
import { breedOf, isHouseCat, isMix } from '@/lib/rules/candidates';
import {
  isSure,
  percentOf,
  resemblanceOf,
  verdictOf,
  type Answer,
  type Verdict,
} from '@/lib/rules/verdict';
import type { Candidate } from '@/lib/storedFormat';

/** Puts a result into words, the same way on Result, in History and in a shared picture. */
export function useResultText() {
  const { t } = useTranslation();
  const textOf = useBreedText();

  const percent = (value: number) => t('result.percent', { percent: value });
  const resemblance = (value: number) => t(`result.resemblance.${resemblanceOf(value)}`);

  function name(candidate: Candidate) {
    const article = isMix(candidate) ? mixedBreed : breedOf(candidate);
    return article ? textOf(article).name : candidate.name;
  }

  const scored = (candidate: Candidate) => `${name(candidate)}, ${percent(percentOf(candidate))}`;

  /** Only a match is headed by a breed, so that a glance cannot take a guess for an answer. */
  function headline(verdict: Verdict) {
    switch (verdict.kind) {
      case 'match':
        return name(verdict.best);
      case 'noBreed':
        return t(`result.noBreed.title.${verdict.species}`);
      case 'unsure':
        if (isMix(verdict.best)) return t('result.unsure.perhapsMix');
        return t(
          isHouseCat(verdict.best) ? 'result.unsure.perhapsHouseCat' : 'result.unsure.title',
        );
      default:
        return t(`result.${verdict.kind}.title`);
    }
  }

  return {
    name,
    percent,
    resemblance,
    scored,
    headline,
    title: (answer: Answer) => headline(verdictOf(answer)),

    /** The line that goes under the title in a list, if there is a figure to give. */
    summary(answer: Answer) {
      const verdict = verdictOf(answer);
      if (isSure(verdict)) return `${percent(verdict.percent)} · ${resemblance(verdict.percent)}`;
      if (verdict.kind === 'unsure')
        return t('result.unsure.closest', { candidate: scored(verdict.best) });
      return undefined;
    },
  };
}
