import type { IdentifyResponse } from '@petbreed/contract';
import { chanceOfSpecies, toAnswer } from './answer';
import type { Picture } from './decode';
import type { Head } from './head';
import { animalRegion, middleRegion, shareOfFrame } from './locate';
import type { Encode } from './model/encoder';
import { mix } from './vectors';
import { viewOf, type Framing } from './view';

// Each look costs as much as the first, so a photo gets another only below these scores.
const SURE_OF_SPECIES = 0.9;
const SURE_OF_BREED = 0.55;
/** Below this, a frame in which no patch stands out is taken at its word. */
const MAY_BE_A_PET = 0.02;
/** The breed of an animal that fills more of the frame than this gains nothing from a closer look. */
const MAX_SHARE_OF_FRAME = 0.5;

/** Looks at the whole frame and, if that leaves doubt, again: at the animal alone, or in a mirror. */
export function createRecognizer(head: Head, encode: Encode) {
  const blend = (one: Float32Array, other: Float32Array, trustInOne = 0.5) =>
    toAnswer(head.score(mix([one, other], [trustInOne, 1 - trustInOne])));

  return async (picture: Picture): Promise<IdentifyResponse> => {
    const look = async (framing: Framing) =>
      (await encode(await viewOf(picture, framing))).embedding;

    const frame = await encode(await viewOf(picture));
    const scores = head.score(frame.embedding);
    const answer = toAnswer(scores);
    const speciesChance = chanceOfSpecies(scores);

    if (speciesChance < SURE_OF_SPECIES) {
      const region =
        animalRegion(head.locate(frame), picture) ??
        (speciesChance >= MAY_BE_A_PET ? middleRegion(picture) : undefined);
      // The frame could not make the animal out, so it has no say.
      return region
        ? blend(await look({ region }), await look({ region, mirrored: true }))
        : answer;
    }

    if ((answer.candidates[0]?.confidence ?? 0) >= SURE_OF_BREED) return answer;
    const region = animalRegion(head.locate(frame), picture);
    const share = region ? shareOfFrame(region, picture) : 1;
    // The smaller the animal, the less the frame has to say.
    return region && share <= MAX_SHARE_OF_FRAME
      ? blend(frame.embedding, await look({ region }), share)
      : blend(frame.embedding, await look({ mirrored: true }));
  };
}
