import type { Species } from '@petbreed/catalog';

import type { Candidate, Identification } from '../storedFormat';
import { breedOf, isHouseCat, isMix } from './candidates';

// Limits are on the figure that is shown, so that the words can never disagree with it.
const STRONG = 80;
const SURE = 50;
const SOME = 25;
/** No photo can make a breed certain. */
const MOST = 99;

/** An answer that leads with one figure. `listed` are the candidates to show under it. */
export interface SureVerdict {
  kind: 'match' | 'mix' | 'houseCat';
  species: Species;
  best: Candidate;
  percent: number;
  listed: Candidate[];
}

export type Verdict =
  | SureVerdict
  | { kind: 'unsure'; species: Species; best: Candidate; listed: Candidate[] }
  | { kind: 'noBreed'; species: Species }
  | { kind: 'none' };

/** A verdict with at least one candidate. */
export type NamedVerdict = Extract<Verdict, { best: Candidate }>;

export type Answer = Pick<Identification, 'species' | 'candidates'>;

export const percentOf = ({ confidence }: Pick<Candidate, 'confidence'>) =>
  Math.min(MOST, Math.round(confidence * 100));

export function resemblanceOf(percent: number) {
  if (percent >= STRONG) return 'strong';
  if (percent >= SURE) return 'good';
  return percent >= SOME ? 'some' : 'slight';
}

export function verdictOf({ species, candidates }: Answer): Verdict {
  if (species === 'none') return { kind: 'none' };
  const [best, ...others] = candidates;
  if (!best) return { kind: 'noBreed', species };

  // The two house cats differ only in coat, so a score split between them is one answer.
  const agreeing = isHouseCat(best) ? candidates.filter(isHouseCat) : [best];
  const percent = Math.min(
    MOST,
    agreeing.reduce((sum, candidate) => sum + percentOf(candidate), 0),
  );
  if (percent < SURE) return { kind: 'unsure', species, best, listed: candidates };

  const kind = isMix(best) ? 'mix' : isHouseCat(best) ? 'houseCat' : 'match';
  return { kind, species, best, percent, listed: agreeing.length > 1 ? candidates : others };
}

export const isSure = (verdict: Verdict): verdict is SureVerdict => 'percent' in verdict;

/** The breed that Create pet and Assign start from. `null` is Mixed/Unknown: doubt names no breed. */
export const suggestedBreedId = (verdict: Verdict): string | null =>
  (isSure(verdict) && breedOf(verdict.best)?.id) || null;
