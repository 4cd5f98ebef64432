import type { Breed, Species } from '@petbreed/catalog';

import { articleOf } from './candidates';
import type { Candidate, Identification } from '../storedFormat';

const STRONG = 0.8;
const SURE = 0.5;
const SOME = 0.25;
const CLOSE_POINTS = 20;

export type Verdict =
  | { kind: 'none' }
  | { kind: 'noBreed'; species: Species }
  | { kind: 'match' | 'unsure'; species: Species; best: Candidate };

type Answer = Pick<Identification, 'species' | 'candidates'>;

export function verdictOf({ species, candidates: [best] }: Answer): Verdict {
  if (species === 'none') return { kind: 'none' };
  if (!best) return { kind: 'noBreed', species };
  return { kind: best.confidence >= SURE ? 'match' : 'unsure', species, best };
}

/** Never 100: no photo can make a breed certain. */
export const percentOf = (confidence: number) => Math.min(99, Math.round(confidence * 100));

export function resemblanceOf(confidence: number) {
  if (confidence >= STRONG) return 'strong';
  if (confidence >= SURE) return 'good';
  return confidence >= SOME ? 'some' : 'slight';
}

/** The top two breeds, when their scores are close enough that they are worth telling apart. */
export function closePairOf({ candidates: [first, second] }: Answer): [Breed, Breed] | undefined {
  if (!first || !second) return undefined;
  const [a, b] = [articleOf(first), articleOf(second)];
  const close = percentOf(first.confidence) - percentOf(second.confidence) <= CLOSE_POINTS;
  return a && b && close ? [a, b] : undefined;
}
