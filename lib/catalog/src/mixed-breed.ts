import texts from '../data/mixed-breed.json' with { type: 'json' };
import type { Article } from './schema';

/** Not a breed: its id is never stored, and `getBreed` and `matchBreed` do not know it. */
export const mixedBreed: Article = { id: 'mixed-breed', species: 'dog', ...texts.en };
