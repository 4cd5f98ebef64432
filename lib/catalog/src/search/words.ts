import lists from '../../data/search-words.json' with { type: 'json' };
import { forms, nameWords } from '../names';
import { isBreed, type Article } from '../schema';

const PUNCTUATION = /[/!?¡¿&+:;"“”«»…]/g;
/** So that "hound" finds the Greyhound, and "sheep dog" the Sheepdogs. */
const COMPOUND_END = /.(hound|dog|doodle|mastiff|spitz|hair|haired|coat)$/;

const setOf = (...texts: string[]) => new Set(texts.join(' ').split(' '));
const SPECIES_WORDS = setOf(lists.species.cat, lists.species.dog);
const MIX_WORDS = setOf(lists.mix);
const OPTIONAL_WORDS = setOf(lists.mix, lists.optional);

export const queryWords = (query: string) => nameWords(query.replace(PUNCTUATION, ' '));

const isIn = (words: Set<string>) => (word: string) => forms(word).some((form) => words.has(form));

export const namesSpecies = isIn(SPECIES_WORDS);
export const namesMix = isIn(MIX_WORDS);
/** People add these to a name, as in "black poodle" or "beagle mix". */
export const isOptional = isIn(OPTIONAL_WORDS);

/** A name's words, and its ends run together, so that "pitbull" finds "Pit Bull". */
export function nameTerms(name: string): string[] {
  const words = nameWords(name);
  return words.flatMap((word, start) => [
    word,
    COMPOUND_END.exec(word)?.[1] ?? word,
    // Run together, "la bahía" would answer to "lab".
    start === 0 || word.length > 2 ? words.slice(start).join('') : word,
  ]);
}

export const speciesTerms = ({ species }: Article) => lists.species[species].split(' ');

const KEYWORDS = Object.entries(lists.keywords);

/** Words that describe an article without naming it. */
export function keywordsOf(article: Article): string[] {
  const own = KEYWORDS.filter(([, ids]) => ids.includes(article.id)).map(([words]) => words);
  return [...setOf(isBreed(article) ? lists.sizes[article.sizeClass] : lists.mix, ...own)];
}
