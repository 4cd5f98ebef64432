import cats from '../data/es/cats.json' with { type: 'json' };
import dogsAToC from '../data/es/dogs-a-c.json' with { type: 'json' };
import dogsDToM from '../data/es/dogs-d-m.json' with { type: 'json' };
import dogsNToZ from '../data/es/dogs-n-z.json' with { type: 'json' };
import mixedTexts from '../data/mixed-breed.json' with { type: 'json' };
import { mixedBreed } from './mixed-breed';
import type { BreedText } from './schema';

/** Every article's Spanish, by id. The tests hold it to be complete. */
export const spanish: Record<string, BreedText> = {
  ...dogsAToC,
  ...dogsDToM,
  ...dogsNToZ,
  ...cats,
  [mixedBreed.id]: mixedTexts.es,
};
