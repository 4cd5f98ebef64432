import { nameKey, nameWords } from './names';
import type { Breed, Species } from './schema';

export interface BreedIndex {
  /** Every breed, A to Z. */
  breeds: readonly Breed[];
  getBreed: (id: string) => Breed | undefined;
  /** The breed of this species that has exactly this name or alias. */
  matchBreed: (species: Species, name: string) => Breed | undefined;
  /** Breeds whose names and aliases hold every word of the query, A to Z. */
  searchBreeds: (query: string, species?: Species) => Breed[];
}

interface Entry {
  breed: Breed;
  keys: string[];
  /** The words of all its names, space-separated. */
  words: string;
  /** Each name run together from each word on, so that "pitbull" finds "Pit Bull". */
  runs: string;
}

/** People add these to a name, as in "persian cat". */
const SPECIES_WORDS: Record<Species, string[]> = { cat: ['cat', 'gato'], dog: ['dog', 'perro'] };

function toEntry(breed: Breed): Entry {
  const names = [breed.name, ...breed.aliases];
  const wordLists = names.map(nameWords);
  return {
    breed,
    keys: names.map(nameKey),
    words: wordLists.flat().join(' '),
    runs: wordLists
      .flatMap((words) => words.map((_, start) => ` ${words.slice(start).join('')}`))
      .join(''),
  };
}

function holdsWord({ breed, words, runs }: Entry, word: string): boolean {
  return (
    words.includes(word) || runs.includes(` ${word}`) || SPECIES_WORDS[breed.species].includes(word)
  );
}

export function createBreedIndex(list: readonly Breed[]): BreedIndex {
  // An id is the name in plain letters, so this is A to Z without the cost of a collator.
  const breeds = [...list].sort((a, b) => (a.id < b.id ? -1 : 1));
  const byId = new Map(breeds.map((breed) => [breed.id, breed]));

  // Built on first use, to keep it out of the app's start-up.
  let built: Entry[] | undefined;
  const entries = () => (built ??= breeds.map(toEntry));

  return {
    breeds,
    getBreed: (id) => byId.get(id),
    matchBreed(species, name) {
      const key = nameKey(name);
      return entries().find(({ breed, keys }) => breed.species === species && keys.includes(key))
        ?.breed;
    },
    searchBreeds(query, species) {
      const words = [...new Set(nameWords(query))];
      return entries()
        .filter(({ breed }) => !species || breed.species === species)
        .filter((entry) => words.every((word) => holdsWord(entry, word)))
        .map(({ breed }) => breed);
    },
  };
}
