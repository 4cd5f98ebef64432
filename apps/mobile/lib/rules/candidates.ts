import { getBreed, matchBreed, nameKey, type Breed } from '@petbreed/catalog';
import type { IdentifyResponse } from '@petbreed/contract';

import type { Candidate, Identification } from '../storedFormat';

const MIN_CONFIDENCE = 0.1;
const MAX_CANDIDATES = 3;

/** What is shown of a reply: no weak names, each breed once at its best score, best first. */
export function shortlist({ species, candidates }: IdentifyResponse): Candidate[] {
  if (species === 'none') return [];
  const ranked = candidates
    .filter(({ name, confidence }) => confidence >= MIN_CONFIDENCE && name.trim() !== '')
    .sort((a, b) => b.confidence - a.confidence);

  const distinct = new Map<string, Candidate>();
  for (const { name, confidence } of ranked) {
    const breed = matchBreed(species, name);
    const shownName = breed?.name ?? name.trim();
    const key = nameKey(shownName);
    if (!distinct.has(key))
      distinct.set(key, { breedId: breed?.id ?? null, name: shownName, confidence });
  }
  return [...distinct.values()].slice(0, MAX_CANDIDATES);
}

/** A candidate's article. A saved record may name a breed that the catalogue no longer has. */
export const articleOf = (candidate: Candidate | undefined): Breed | undefined =>
  candidate?.breedId ? getBreed(candidate.breedId) : undefined;

/** The articles of the candidates that have one, best first. Only these can be a pet's breed. */
export const articlesOf = ({ candidates }: Pick<Identification, 'candidates'>): Breed[] =>
  candidates.flatMap((candidate) => articleOf(candidate) ?? []);
