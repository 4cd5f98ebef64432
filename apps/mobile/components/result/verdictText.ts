import type { TFunction } from 'i18next';

import type { Candidate, Identification } from '@/lib/storedFormat';
import { percentOf, resemblanceOf, verdictOf, type Verdict } from '@/lib/rules/verdict';

/** An unsure result is headed by its doubt and not by a breed, so a glance cannot mislead. */
export function headline(t: TFunction, verdict: Verdict): string {
  if (verdict.kind === 'match') return verdict.best.name;
  if (verdict.kind === 'noBreed') return t(`result.noBreed.title.${verdict.species}`);
  return t(`result.${verdict.kind}.title`);
}

export const percentText = (t: TFunction, { confidence }: Candidate) =>
  t('result.percent', { percent: percentOf({ confidence }) });

export const resemblanceText = (t: TFunction, { confidence }: Candidate) =>
  t(`result.resemblance.${resemblanceOf(percentOf({ confidence }))}`);

export const spokenCandidate = (t: TFunction, candidate: Candidate) =>
  [candidate.name, percentText(t, candidate), resemblanceText(t, candidate)].join(', ');

/** What a screen reader says as Result opens. The disclaimer is part of it. */
export function spokenResult(t: TFunction, record: Identification): string {
  const verdict = verdictOf(record);
  const breeds = record.candidates.map((candidate) => spokenCandidate(t, candidate)).join('; ');
  return [
    'best' in verdict && t(`common.species.${verdict.species}`),
    verdict.kind !== 'match' && headline(t, verdict),
    breeds && `${t('result.looksMostLike')}: ${breeds}`,
    t('disclaimer.text'),
  ]
    .filter(Boolean)
    .join('. ');
}
