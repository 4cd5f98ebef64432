import type { IdentifyResponse } from '@petbreed/contract';
import { chanceOfSpecies, toAnswer } from './answer';
import type { Picture } from './decode';
import type { Head } from './head';
import { animalRegion, middleRegion, shareOfFrame } from './locate';
import type { Encode } from './model/encoder';
import { weightedSum } from './vectors';
import { viewOf, type Framing } from './view';

// Each look costs as much as the first, so a photo gets another only below these scores.
const SURE_OF_SPECIES = 0.9;
const SURE_OF_BREED = 0.5;
/** Below this chance, the frame is believed unless something in it is too small for it to judge. */
const MAY_BE_A_PET = 0.02;

// Shares of the frame.
const TINY_ANIMAL = 0.2;
const SMALL_ANIMAL = 0.5;

/** Looks at the whole frame and, if that leaves doubt, again: at the animal alone, or in a mirror. */
export function createRecognizer(head: Head, encode: Encode) {
  const blend = (one: Float32Array, other: Float32Array, trustInOne = 0.5) =>
    toAnswer(head.score(weightedSum([one, other], [trustInOne, 1 - trustInOne])));

  return async (picture: Picture): Promise<IdentifyResponse> => {
    const look = async (framing: Framing) =>
      (await encode(await viewOf(picture, framing))).embedding;

    const frame = await encode(await viewOf(picture));
    const scores = head.score(frame.embedding);
    const answer = toAnswer(scores);
    const speciesChance = chanceOfSpecies(scores);
    const breedChance = answer.candidates[0]?.confidence ?? 0;
    if (speciesChance >= SURE_OF_SPECIES && breedChance >= SURE_OF_BREED) return answer;

    const animal = animalRegion(head.locate(frame), picture);
    const share = animal ? shareOfFrame(animal, picture) : 1;
    if (speciesChance < MAY_BE_A_PET && share > TINY_ANIMAL) return answer;

    if (speciesChance < SURE_OF_SPECIES) {
      // The frame could not make the animal out, so it has no say.
      const region = animal ?? middleRegion(picture);
      return blend(await look({ region }), await look({ region, mirrored: true }));
    }
    // The smaller the animal, the less the frame has to say.
    return animal && share <= SMALL_ANIMAL
      ? blend(frame.embedding, await look({ region: animal }), share)
      : blend(frame.embedding, await look({ mirrored: true }));
  };
}
