import type { IdentifyResponse } from '@petbreed/contract';
import { toAnswer } from './answer';
import type { Picture } from './decode';
import type { Head } from './head';
import { closerRegion, shareOfFrame } from './locate';
import type { Encode } from './model/encoder';
import { mix } from './vectors';
import { viewOf } from './view';

// A second look doubles a photo's cost, so only those whose first score is below these get one.
const LOOK_CLOSER_BELOW = 0.7;
const LOOK_AGAIN_BELOW = 0.4;

/** Looks at the whole frame and, if that leaves doubt, again: at the animal alone, or mirrored. */
export function createRecognizer(head: Head, encode: Encode) {
  return async (picture: Picture): Promise<IdentifyResponse> => {
    const first = await encode(await viewOf(picture));
    const answer = toAnswer(head.score(first.embedding));
    const sureness = answer.candidates[0]?.confidence;
    if (sureness && sureness >= LOOK_CLOSER_BELOW) return answer;

    const region = closerRegion(head.locate(first), picture);
    if (!region && (!sureness || sureness >= LOOK_AGAIN_BELOW)) return answer;

    const second = await encode(await viewOf(picture, { region, mirrored: true }));
    // The smaller the animal, the less the whole frame has to say.
    const trustInFirst = region ? shareOfFrame(region, picture) : 0.5;
    const both = mix([first.embedding, second.embedding], [trustInFirst, 1 - trustInFirst]);
    return toAnswer(head.score(both));
  };
}
