import { languageOf, type Language } from '../language';
import { lazy } from '../lazy';
import { mixedBreed } from '../mixed-breed';
import { keysOf, nameWords } from '../names';
import { speciesSchema, type Article, type Catalogue, type Species } from '../schema';
import { createTextIndex, type Reading } from './text-index';
import { isOptional, namesMix, namesSpecies, queryWords } from './words';

/** No name is half as long, and correcting a word costs the square of its length. */
const MAX_QUERY_LENGTH = 100;

/** Anything shorter sounds like too many names: a pig is no Pug. */
const SHORTEST_BY_EAR = 5;

const wordsIn = (query: string) => (query.length > MAX_QUERY_LENGTH ? [] : queryWords(query));

/** Ways to read a query, strictest first. The first that finds anything is used. */
function readingsOf(words: string[]): Reading[] {
  const needed = words.filter((word) => !isOptional(word));
  const core = needed.every(namesSpecies) ? words : needed;
  const asSpelt = (some: string[]) => [{ words: some }, { words: some, typos: 0 }];
  return [
    ...asSpelt(words),
    ...(core.length < words.length ? asSpelt(core) : []),
    ...[1, 2, 3].map((typos) => ({ words: core, typos })),
    ...(core.join('').length >= SHORTEST_BY_EAR ? [{ words: core, byEar: true }] : []),
  ];
}

export function createSearch({ breeds, breedText, matchBreed }: Catalogue) {
  const articles = [...breeds, mixedBreed];
  const textIndex = lazy(() => createTextIndex(articles, breedText));

  // Plain letters sort these names as a collator does, without its cost on a phone.
  const sortedIn = (language: Language) =>
    lazy(() =>
      articles
        .map((article) => ({
          article,
          key: nameWords(breedText(article, language).name).join(' '),
        }))
        .sort((a, b) => (a.key < b.key ? -1 : 1))
        .map(({ article }) => article),
    );
  const aToZ = { en: sortedIn('en'), es: sortedIn('es') };

  function find(reading: Reading, species?: Species) {
    if (reading.words.length === 0) return [];
    return textIndex()(reading).filter((article) => !species || article.species === species);
  }

  function firstToFind(readings: Reading[], species?: Species) {
    for (const reading of readings) {
      const found = new Set(find(reading, species));
      if (found.size > 0) return { reading, found };
    }
    return undefined;
  }

  /** The breeds that the words name in full, as "lab", "labs" and "lab puppy" all do. */
  function namedInFull(words: string[]): Article[] {
    const keys = [words, words.filter((word) => !namesSpecies(word))].flatMap(keysOf);
    return speciesSchema.options.flatMap((species) =>
      keys.flatMap((key) => matchBreed(species, key) ?? []),
    );
  }

  /**
   * Finds articles by their names and aliases in both languages. One that the query names in full
   * comes first, then those that match by the name shown, then the others, each group A to Z.
   */
  function searchBreeds(query: string, species?: Species, languageTag = 'en'): Article[] {
    const language = languageOf(languageTag);
    const listed = aToZ[language]().filter((article) => !species || article.species === species);
    if (query.trim() === '') return listed;

    const words = wordsIn(query);
    const hit = firstToFind(readingsOf(words), species);
    if (!hit) return [];

    const { reading, found } = hit;
    const matches = listed.filter((article) => found.has(article));
    const byName = new Set(textIndex()(reading, language));
    const mixedDog = words.some(namesMix) && matches.some((match) => match.species === 'dog');
    return [
      ...new Set([
        ...(mixedDog ? [mixedBreed] : []),
        ...namedInFull(reading.words).filter((breed) => found.has(breed)),
        ...matches.filter((article) => byName.has(article)),
        ...matches,
      ]),
    ];
  }

  /**
   * What someone who typed this as a pet's breed must mean, if anything: a breed, or `mixedBreed`
   * for either species. Spelling is not corrected, since a Beaglier is no Beagle.
   */
  function breedMeantBy(query: string, species: Species): Article | undefined {
    const words = wordsIn(query);
    if (words.some(namesMix)) return mixedBreed;
    const found = find({ words }, species);
    if (found.length <= 1) return found[0];
    return namedInFull(words).find((article) => found.includes(article));
  }

  /** Builds the index ahead of the first query, which would otherwise wait for it. */
  const prepareSearch = () => void textIndex();

  return { searchBreeds, breedMeantBy, prepareSearch };
}
