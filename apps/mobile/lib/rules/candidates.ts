import {
  getBreed,
  matchBreed,
  mixedBreed,
  nameKey,
  type Article,
  type Breed,
  type Species,
} from '@petbreed/catalog';
import { MIXED_BREED_NAME, type IdentifyResponse } from '@petbreed/contract';

import type { Candidate } from '../storedFormat';

const MIN_CONFIDENCE = 0.1;
const MAX_CANDIDATES = 3;
const HOUSE_CAT_IDS = ['domestic-shorthair', 'domestic-longhair'];

function named(species: Species, name: string): Omit<Candidate, 'confidence'> {
  const breed = matchBreed(species, name);
  if (breed) return { breedId: breed.id, name: breed.name };
  const mix = nameKey(name) === nameKey(MIXED_BREED_NAME);
  return { breedId: null, name: mix ? MIXED_BREED_NAME : name.trim() };
}

/** What is shown of a reply: no weak names, each breed once at its best score, best first. */
export function shortlist({ species, candidates }: IdentifyResponse): Candidate[] {
  if (species === 'none') return [];
  const ranked = candidates
    .filter(({ name, confidence }) => confidence >= MIN_CONFIDENCE && name.trim() !== '')
    .sort((a, b) => b.confidence - a.confidence);

  const distinct = new Map<string, Candidate>();
  for (const { name, confidence } of ranked) {
    const candidate = { ...named(species, name), confidence };
    const key = nameKey(candidate.name);
    if (!distinct.has(key)) distinct.set(key, candidate);
  }
  return [...distinct.values()].slice(0, MAX_CANDIDATES);
}

/** A dog of no breed. A cat of no breed is a house cat, which the catalogue lists as a breed. */
export const isMix = ({ name }: Candidate) => name === MIXED_BREED_NAME;

export const isHouseCat = ({ breedId }: Candidate) => HOUSE_CAT_IDS.includes(breedId ?? '');

/** None for a mix, or for a name that the catalogue lacks or no longer has. */
export const breedOf = (candidate: Candidate | undefined): Breed | undefined =>
  candidate?.breedId ? getBreed(candidate.breedId) : undefined;

export const breedsOf = (candidates: Candidate[]): Breed[] =>
  candidates.flatMap((candidate) => breedOf(candidate) ?? []);

/** The encyclopedia page that a candidate leads to. */
export const articleOf = (candidate: Candidate): Article | undefined =>
  isMix(candidate) ? mixedBreed : breedOf(candidate);

/** What a pet's breed can be set to, best first. Mixed/Unknown, `null`, is always among them. */
export function breedChoices(
  candidates: Candidate[],
): { breedId: string | null; candidate?: Candidate }[] {
  const scored = candidates
    .filter(articleOf)
    .map((candidate) => ({ breedId: candidate.breedId, candidate }));
  return candidates.some(isMix) ? scored : [...scored, { breedId: null }];
}
