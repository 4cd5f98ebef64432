import cats from '../data/breeds/cats.json' with { type: 'json' };
import dogsAToC from '../data/breeds/dogs-a-c.json' with { type: 'json' };
import dogsDToM from '../data/breeds/dogs-d-m.json' with { type: 'json' };
import dogsNToZ from '../data/breeds/dogs-n-z.json' with { type: 'json' };
import { createBreedIndex } from './breed-index';
import type { Breed } from './schema';
import { spanish } from './spanish';

export { LANGUAGES, type Language } from './language';
export * from './look';
export { mixedBreed } from './mixed-breed';
export { nameKey } from './names';
export * from './schema';
export { dogSizeClass } from './size';

// The tests hold the data to its schema, so the app does not parse it at each launch.
const bundled = [...dogsAToC, ...dogsDToM, ...dogsNToZ, ...cats] as Breed[];

export const {
  breeds,
  getBreed,
  breedText,
  matchBreed,
  searchBreeds,
  breedMeantBy,
  prepareSearch,
  lookalikesOf,
  linkedTraits,
} = createBreedIndex(bundled, spanish);
