import { languageOf, LANGUAGES } from './language';
import { lazy } from './lazy';
import { createLookalikes } from './lookalikes';
import { nameKey } from './names';
import type { Article, Breed, BreedText, Catalogue } from './schema';
import { createSearch } from './search';

/** The catalogue's look-ups, over a list of breeds and their Spanish by id. */
export function createBreedIndex(list: readonly Breed[], spanish: Record<string, BreedText>) {
  // An id is the name in plain letters, so this is A to Z without the cost of a collator.
  const breeds = [...list].sort((a, b) => (a.id < b.id ? -1 : 1));
  const byId = new Map(breeds.map((breed) => [breed.id, breed]));

  function breedText(article: Article, language: string) {
    const text = languageOf(language) === 'es' ? spanish[article.id] : article;
    if (!text) throw new Error(`The catalogue has no Spanish for "${article.id}".`);
    return text;
  }

  const byName = lazy(() => {
    const index = { cat: new Map<string, Breed>(), dog: new Map<string, Breed>() };
    for (const breed of breeds) {
      for (const { name, aliases } of LANGUAGES.map((language) => breedText(breed, language))) {
        for (const each of [name, ...aliases]) index[breed.species].set(nameKey(each), breed);
      }
    }
    return index;
  });

  const catalogue: Catalogue = {
    breeds,
    breedText,
    getBreed: (id) => byId.get(id),
    matchBreed: (species, name) => byName()[species].get(nameKey(name)),
  };
  return { ...catalogue, ...createSearch(catalogue), ...createLookalikes(catalogue) };
}
