import type { IdentifyResponse } from '@petbreed/contract';
import { sum } from './vectors';

/** The names behind a head's scores: the dogs, then the cats. Every further score is "none". */
export interface BreedNames {
  dog: string[];
  cat: string[];
}

const MAX_CANDIDATES = 3;

const breedCountOf = (names: BreedNames) => names.dog.length + names.cat.length;

/** The species comes from summed scores, so a dog like no one breed is still a dog. */
export function toAnswer(scores: Float32Array, names: BreedNames): IdentifyResponse {
  const breedCount = breedCountOf(names);
  const bySpecies = {
    dog: scores.subarray(0, names.dog.length),
    cat: scores.subarray(names.dog.length, breedCount),
  };
  const species = sum(bySpecies.dog) >= sum(bySpecies.cat) ? 'dog' : 'cat';
  // A cat beside a dog splits the score between them, and is still no reason to find neither.
  if (sum(scores.subarray(breedCount)) > 0.5) return { species: 'none', candidates: [] };

  const candidates = names[species]
    .map((name, index) => ({ name, confidence: bySpecies[species][index] ?? 0 }))
    .sort((a, b) => b.confidence - a.confidence)
    .slice(0, MAX_CANDIDATES)
    .map(({ name, confidence }) => ({ name, confidence: Math.floor(confidence * 1e4) / 1e4 }));
  return { species, candidates };
}

/**
 * How far the small encoder's scores can be trusted alone: its likeliest dog, or "none". Cats do
 * not count, since it was trained on five kinds of cat and on 118 kinds of dog.
 */
export function quickSureness(scores: Float32Array, names: BreedNames): number {
  return Math.max(
    sum(scores.subarray(breedCountOf(names))),
    ...scores.subarray(0, names.dog.length),
  );
}
