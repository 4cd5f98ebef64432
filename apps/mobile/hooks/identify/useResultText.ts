import { useTranslation } from 'react-i18next';

import { useBreedText } from '@/hooks/useBreedText';
import { articleOf, isHouseCat, isMix } from '@/lib/rules/candidates';
import {
  isSure,
  percentOf,
  resemblanceOf,
  verdictOf,
  type Answer,
  type NamedVerdict,
  type Verdict,
} from '@/lib/rules/verdict';
import type { Candidate } from '@/lib/storedFormat';

const listsBest = ({ listed, best }: NamedVerdict) => listed.includes(best);

/** Puts a result into words, the same way on Result, in History and in a shared picture. */
export function useResultText() {
  const { t } = useTranslation();
  const textOf = useBreedText();

  const percent = (value: number) => t('result.percent', { percent: value });
  const resemblance = (value: number) => t(`result.resemblance.${resemblanceOf(value)}`);

  function name(candidate: Candidate) {
    const article = articleOf(candidate);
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

  /** The words that lead into the headline, where it needs any. */
  const lead = ({ kind }: Verdict) =>
    kind === 'match' || kind === 'houseCat' ? t('result.looksMostLike') : undefined;

  /** What the headline does and does not mean. */
  function caveat(verdict: Verdict) {
    switch (verdict.kind) {
      case 'houseCat':
        return listsBest(verdict)
          ? t('result.houseCat.eitherCoat')
          : t('result.houseCat.caveat', { breed: name(verdict.best) });
      case 'mix':
      case 'none':
        return t(`result.${verdict.kind}.caveat`);
      default:
        return t(`result.${verdict.kind}.caveat.${verdict.species}`);
    }
  }

  function listTitle(verdict: NamedVerdict) {
    if (verdict.kind === 'mix') return t('result.mix.resembles');
    if (verdict.kind === 'unsure') return t('result.looksMostLike');
    return t(listsBest(verdict) ? 'result.houseCat.inDetail' : 'result.alsoLooksLike');
  }

  const figure = (value: number) => `${percent(value)} · ${resemblance(value)}`;

  return {
    name,
    percent,
    resemblance,
    scored,
    figure,
    lead,
    headline,
    caveat,
    listTitle,
    title: (answer: Answer) => headline(verdictOf(answer)),

    /** The line that goes under the title in a list, if there is a figure to give. */
    summary(answer: Answer) {
      const verdict = verdictOf(answer);
      if (isSure(verdict)) return figure(verdict.percent);
      if (verdict.kind === 'unsure')
        return t('result.unsure.closest', { candidate: scored(verdict.best) });
      return undefined;
    },

    /** What a screen reader says as Result opens. The disclaimer is part of it. */
    spoken: (verdict: Verdict) =>
      [
        'best' in verdict && t(`common.species.${verdict.species}`),
        lead(verdict),
        isSure(verdict) ? `${headline(verdict)}, ${figure(verdict.percent)}` : headline(verdict),
        caveat(verdict),
        'listed' in verdict &&
          verdict.listed.length > 0 &&
          `${listTitle(verdict)}: ${verdict.listed.map(scored).join('; ')}`,
        t('disclaimer.photo'),
      ]
        .filter(Boolean)
        .join('. '),
  };
}
