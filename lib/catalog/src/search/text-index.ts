import MiniSearch, { type Query } from 'minisearch';
import { LANGUAGES, type Language } from '../language';
import { forms } from '../names';
import type { Article, Catalogue } from '../schema';
import { soundOf } from './sound';
import { keywordsOf, nameTerms, namesSpecies, speciesTerms } from './words';

export interface Reading {
  words: string[];
  /** How many letters of a word may be wrong. If given, even as 0, any term may be unfinished. */
  typos?: number;
  /** Matches whole words by how they sound. */
  byEar?: boolean;
}

/** The start of a word is enough to find a name, but a tag has to be typed in full. */
interface Fields {
  names: string[];
  tags: string[];
}

const ALL_FIELDS: Fields = { names: [...LANGUAGES, 'aliases'], tags: ['species', 'keywords'] };

const anyOf = (...queries: Query[]): Query => ({ combineWith: 'OR', queries });

function misspelt(word: string, typos: number, fields: string[]): Query {
  // A short word is a typo or two away from too many others.
  const fuzzy = Math.max(0, Math.min(typos, Math.floor(word.length / 2) - 1));
  // Poor spellers still get the first letter right.
  const boostDocument = (_: unknown, term: string) => Number(fuzzy < 2 || term[0] === word[0]);
  return { queries: [word], fields, prefix: true, fuzzy, boostDocument };
}

const heardAs = (word: string): Query => ({ queries: [soundOf(word)], fields: ['sounds'] });

function wordQuery(word: string, { names, tags }: Fields, typos?: number): Query {
  const whole: Query = { combineWith: 'OR', queries: forms(word), fields: [...names, ...tags] };
  if (typos !== undefined) {
    return anyOf(whole, misspelt(word, typos, names), misspelt(word, Math.min(typos, 1), tags));
  }
  // "Cat" is a cat before it is the start of "Catahoula".
  if (namesSpecies(word)) return whole;
  return anyOf(whole, { queries: [word], fields: names, prefix: true });
}

/** Gives a function that finds the articles with every word: anywhere, or in one language's name. */
export function createTextIndex(articles: readonly Article[], breedText: Catalogue['breedText']) {
  const index = new MiniSearch({
    fields: [...ALL_FIELDS.names, ...ALL_FIELDS.tags, 'sounds'],
    // The terms arrive ready, separated by spaces.
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
  });
  const spaced = (terms: string[]) => [...new Set(terms)].join(' ');
  index.addAll(
    articles.map((article, id) => {
      const [en, es] = [breedText(article, 'en'), breedText(article, 'es')];
      const [enTerms, esTerms] = [nameTerms(en.name), nameTerms(es.name)];
      return {
        id,
        en: spaced(enTerms),
        es: spaced(esTerms),
        sounds: spaced([...enTerms, ...esTerms].map(soundOf)),
        aliases: spaced([...en.aliases, ...es.aliases].flatMap(nameTerms)),
        species: spaced(speciesTerms(article)),
        keywords: spaced(keywordsOf(article)),
      };
    }),
  );

  return ({ words, typos, byEar }: Reading, nameIn?: Language): Article[] => {
    const fields = nameIn ? { names: [nameIn], tags: ['species'] } : ALL_FIELDS;
    const everyWord: Query = {
      combineWith: 'AND',
      queries: words.map((word) =>
        byEar ? anyOf(wordQuery(word, fields), heardAs(word)) : wordQuery(word, fields, typos),
      ),
    };
    // A name may be typed in pieces, as "rott weiler".
    const asOneWord: Query[] = words.length > 1 ? [wordQuery(words.join(''), fields)] : [];
    return index
      .search(anyOf(everyWord, ...asOneWord))
      .flatMap(({ id }) => articles[id as number] ?? []);
  };
}
