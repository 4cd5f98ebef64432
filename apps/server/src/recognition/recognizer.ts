import type { IdentifyResponse } from '@petbreed/contract';
import { quickSureness, toAnswer, type BreedNames } from './answer';
import type { Picture } from './decode';
import type { Encoders } from './model/encoders/open';
import { loadLinear, scoresOf, type StoredLinear } from './linear';
import { closerRegion } from './locate';
import { createReferee } from './referee';
import { concatenate } from './vectors';
import { viewOf } from './view';

/** What `npm run fit` writes to head.json. */
export interface Head {
  names: BreedNames;
  /** Scores one patch of the small encoder as "pet" or "not". */
  locator: StoredLinear;
  /** Scores the small encoder's embedding. */
  quick: StoredLinear;
  /** Scores both encoders' embeddings. */
  full: StoredLinear;
}

/** From this sureness, the large encoder changed almost no answer on the tune photos. */
const QUICK_SUFFICES = 0.9;

/**
 * A small model finds the animal and answers the easy photos. A large one joins in for the rest,
 * and a third settles close calls between dogs.
 */
export function createRecognizer(encoders: Encoders, head: Head) {
  const locator = loadLinear(head.locator);
  const quick = loadLinear(head.quick);
  const full = loadLinear(head.full);
  const referee = createReferee(head.names.dog);

  async function lookAtAnimal(picture: Picture) {
    const frame = await viewOf(picture);
    const { embedding, patches } = await encoders.small(frame);
    const chances = Float32Array.from(patches, (patch) => scoresOf(locator, patch)[0] ?? 0);
    const region = closerRegion(chances, picture);
    if (!region) return { view: frame, embedding };
    const view = await viewOf(picture, region);
    return { view, embedding: (await encoders.small(view)).embedding };
  }

  return async (picture: Picture): Promise<IdentifyResponse> => {
    const { view, embedding } = await lookAtAnimal(picture);
    const quickScores = scoresOf(quick, embedding);
    if (quickSureness(quickScores, head.names) >= QUICK_SUFFICES) {
      return toAnswer(quickScores, head.names);
    }
    const features = concatenate([embedding, await encoders.large(view)]);
    const scores = scoresOf(full, features);
    if (!referee.isNeeded(scores)) return toAnswer(scores, head.names);
    return toAnswer(referee.settle(scores, await encoders.referee(view)), head.names);
  };
}
