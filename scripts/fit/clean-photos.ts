import { concatenate, dot } from '@petbreed/server/recognition/vectors';
import { groupBy } from '../evaluate/measures';
import { BREED_NAMES, breedIndex } from './classes';
import type { EmbeddedPhoto } from './embed-photos';
import { at, meanRow, plus, timesTransposed, type Matrix } from './matrix';

/** Mean cosine under the two encoders. Crops of one photo were seen down to 0.92. */
const NEAR_DUPLICATE_FROM = 0.9;
/** Adoption listings, whose breed is often a guess. */
const NOISY_SET = 'shelter-cats';
const PLAUSIBLE_RANKS = 2;
/** Tight crops squeezed square, unlike anything from a phone. */
const CROPPED_SET = 'stanford';
const RESTYLE_EVERY = 3;
const MIN_PHOTOS_FOR_STYLE = 5;

export async function withoutNearDuplicates(training: EmbeddedPhoto[], heldOut: EmbeddedPhoto[]) {
  const both = ({ small, large }: EmbeddedPhoto) => concatenate([small, large]);
  const similarities = await timesTransposed(training.map(both), heldOut.map(both));
  return training.filter((_, index) =>
    at(similarities, index).every((sum) => sum / 2 < NEAR_DUPLICATE_FROM),
  );
}

/** Keeps a listing's photo only where the breed's name is among those that suit it best. */
export function withoutImplausibleListings(photos: EmbeddedPhoto[], names: Matrix) {
  const anyCat = meanRow(
    photos.filter(({ species }) => species === 'cat').map(({ large }) => large),
  );
  const catNames = BREED_NAMES.cat.map((name) => at(names, breedIndex(name)));
  return photos.filter(({ set, breed, large }) => {
    if (set !== NOISY_SET) return true;
    const looks = plus(large, anyCat, -1);
    const own = dot(looks, at(names, breedIndex(breed)));
    return catNames.filter((name) => dot(looks, name) > own).length < PLAUSIBLE_RANKS;
  });
}

/**
 * Many breeds have only cropped photos, so a head would learn that an uncropped dog is some other
 * breed. Breeds that have both kinds show what cropping does to an embedding; some of the cropped
 * photos have that undone.
 */
export function withCropsRestyled(photos: EmbeddedPhoto[]): EmbeddedPhoto[] {
  const pairs = [
    ...groupBy(
      photos.filter(({ breed }) => breed),
      ({ breed }) => breed,
    ).values(),
  ]
    .map((ofBreed) => ({
      cropped: ofBreed.filter(({ set }) => set === CROPPED_SET),
      whole: ofBreed.filter(({ set }) => set !== CROPPED_SET),
    }))
    .filter(({ cropped, whole }) => Math.min(cropped.length, whole.length) >= MIN_PHOTOS_FOR_STYLE);
  if (pairs.length === 0) return photos;

  const shiftOf = (encoder: 'small' | 'large') => {
    const centre = (group: EmbeddedPhoto[]) => meanRow(group.map((photo) => photo[encoder]));
    return meanRow(pairs.map(({ cropped, whole }) => plus(centre(whole), centre(cropped), -1)));
  };
  const shift = { small: shiftOf('small'), large: shiftOf('large') };
  return photos.map((photo, index) =>
    photo.set === CROPPED_SET && index % RESTYLE_EVERY === 0
      ? { ...photo, small: plus(photo.small, shift.small), large: plus(photo.large, shift.large) }
      : photo,
  );
}
