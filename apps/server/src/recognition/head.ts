import type { Scores } from './answer';
import { loadLinear, scoresOf, type StoredLinear } from './linear';
import { ENCODER, type Encoding } from './model/encoder';
import { weightedSum, sum } from './vectors';

/** A layer that scores an embedding, and what each of its scores is for. */
interface NamedLayer {
  names: string[];
  layer: StoredLinear;
}

/** What `npm run fit` writes to head.json. */
export interface StoredHead {
  /** The SHA-256 of the encoder that it was fitted on. */
  encoder: string;
  /** Scores many subjects, such as a sleeping cat or a mop: the dogs, the cats, then the rest. */
  species: { counts: { dog: number; cat: number }; layer: StoredLinear };
  dog: NamedLayer;
  cat: NamedLayer;
  /** Scores a token as "pet" or "not". */
  locator: StoredLinear;
}

/** Every token of a pet's photo has absorbed some of the pet, so each is judged against their mean. */
export function locatorFeatures({ tokens, tokenOfPatch }: Encoding): Float32Array[] {
  const shares = tokens.map((_, index) => tokenOfPatch.filter((token) => token === index).length);
  const mean = weightedSum(
    tokens,
    shares.map((patches) => patches / tokenOfPatch.length),
  );
  return tokens.map((token) => weightedSum([token, mean], [1, -1]));
}

export function loadHead(stored: StoredHead) {
  if (stored.encoder !== ENCODER.sha256) {
    throw new Error('head.json was fitted on another encoder. Refit it with npm run fit.');
  }
  const subjects = loadLinear(stored.species.layer);
  const locator = loadLinear(stored.locator);
  const breedLayers = { dog: loadLinear(stored.dog.layer), cat: loadLinear(stored.cat.layer) };
  const { dog: dogCount, cat: catCount } = stored.species.counts;

  return {
    /** A breed's score is the chance of its species, times its own chance within the species. */
    score(embedding: Float32Array): Scores {
      const chances = scoresOf(subjects, embedding);
      const breedsOf = (species: 'dog' | 'cat', chance: number) =>
        Array.from(scoresOf(breedLayers[species], embedding), (score, index) => ({
          name: stored[species].names[index] ?? '',
          confidence: Math.min(1, score * chance),
        }));
      return {
        dog: breedsOf('dog', sum(chances.subarray(0, dogCount))),
        cat: breedsOf('cat', sum(chances.subarray(dogCount, dogCount + catCount))),
      };
    },

    /** Each patch's chance of showing a pet. */
    locate(encoding: Encoding): Float32Array {
      const chances = locatorFeatures(encoding).map((token) => scoresOf(locator, token)[0] ?? 0);
      return Float32Array.from(encoding.tokenOfPatch, (token) => chances[token] ?? 0);
    },
  };
}

export type Head = ReturnType<typeof loadHead>;
