import { IMAGENET_BREEDS } from './imagenet-breeds';
import { softmax, sum } from './vectors';

// All chosen on the tune photos.
const CLOSE_CALL_BELOW = 0.8;
/** The referee is asked only when this much of the score lies with breeds that it knows. */
const MIN_KNOWN_SHARE = 0.8;
const HEAD_WEIGHT = 0.6;
const REFEREE_WEIGHT = 0.5;

const safeLog = (value: number) => Math.log(value + 1e-30);

/**
 * An ImageNet classifier has seen about a thousand photos of each of its dog breeds, where the head
 * has a few dozen. It only shares out the score of those breeds, so it cannot crowd out the others.
 * `dogNames` are the names of a head's first scores.
 */
export function createReferee(dogNames: string[]) {
  const known = dogNames
    .map((dog, scoreIndex) => ({
      scoreIndex,
      classes: IMAGENET_BREEDS.filter(({ name }) => name === dog).map(
        ({ classIndex }) => classIndex,
      ),
    }))
    .filter(({ classes }) => classes.length > 0);
  const knownShare = (scores: Float32Array) =>
    sum(Float32Array.from(known, ({ scoreIndex }) => scores[scoreIndex] ?? 0));

  return {
    isNeeded: (scores: Float32Array) =>
      Math.max(...scores) < CLOSE_CALL_BELOW && knownShare(scores) > MIN_KNOWN_SHARE,

    settle(scores: Float32Array, imageNet: Float32Array): Float32Array {
      const shares = softmax(
        Float32Array.from(known, ({ scoreIndex, classes }) => {
          const opinion = sum(Float32Array.from(classes, (index) => imageNet[index] ?? 0));
          return HEAD_WEIGHT * safeLog(scores[scoreIndex] ?? 0) + REFEREE_WEIGHT * safeLog(opinion);
        }),
      );
      const total = knownShare(scores);
      const settled = scores.slice();
      known.forEach(
        ({ scoreIndex }, index) => (settled[scoreIndex] = total * (shares[index] ?? 0)),
      );
      return settled;
    },
  };
}
