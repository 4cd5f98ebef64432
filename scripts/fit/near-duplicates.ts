import type { EmbeddedPhoto } from './embed-photos';
import { at, timesTransposed } from './matrix';

/** A cosine. Different animals of one breed often pass 0.93, and seldom this. */
const NEAR_DUPLICATE_FROM = 0.95;

/** Drops the training photos that may be crops or copies of held-out ones. */
export async function withoutNearDuplicates(training: EmbeddedPhoto[], heldOut: EmbeddedPhoto[]) {
  const embeddings = (photos: EmbeddedPhoto[]) => photos.map(({ embedding }) => embedding);
  const cosines = await timesTransposed(embeddings(training), embeddings(heldOut));
  return training.filter((_, index) =>
    at(cosines, index).every((cosine) => cosine < NEAR_DUPLICATE_FROM),
  );
}
