import MiniSearch, { type Query } from 'minisearch';
import { LANGUAGES, type Language } from '../language';
import { forms } from '../names';
import type { Article, Catalogue } from '../schema';
import { keywordsOf, nameTerms, namesSpecies } from './words';

/** Each language's name is a field of its own. */
const ALL_NAMES = [...LANGUAGES, 'aliases'];

export interface Reading {
  words: string[];
  /** How many letters of a word may be wrong. At 0, a keyword may be unfinished. */
  typos?: number;
}

/** A short word is a typo or two away from too many others. */
const typosBorneBy = (word: string) => Math.max(0, Math.floor(word.length / 2) - 1);

const anyOf = (...queries: Query[]): Query => ({ combineWith: 'OR', queries });

function wordQuery(word: string, nameFields: string[], typos: number | undefined): Query {
  const fields = [...nameFields, 'keywords'];
  const whole = { queries: forms(word), fields };
  if (typos !== undefined) {
    const fuzzy = Math.min(typos, typosBorneBy(word));
    return anyOf(whole, { queries: [word], fields, prefix: true, fuzzy });
  }
  // "Cat" is a cat before it is the start of "Catahoula".
  if (namesSpecies(word)) return anyOf(whole);
  return anyOf(whole, { queries: [word], fields: nameFields, prefix: true });
}

/** Gives a function that finds the articles with every word: in any name, or in one language's. */
export function createTextIndex(articles: readonly Article[], breedText: Catalogue['breedText']) {
  const index = new MiniSearch({
    fields: [...ALL_NAMES, 'keywords'],
    // The terms arrive ready, separated by spaces.
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
  });
  const joined = (terms: string[]) => [...new Set(terms)].join(' ');
  index.addAll(
    articles.map((article, id) => {
      const [en, es] = [breedText(article, 'en'), breedText(article, 'es')];
      return {
        id,
        en: joined(nameTerms(en.name)),
        es: joined(nameTerms(es.name)),
        aliases: joined([...en.aliases, ...es.aliases].flatMap(nameTerms)),
        keywords: joined(keywordsOf(article)),
      };
    }),
  );

  return ({ words, typos }: Reading, nameIn?: Language): Article[] => {
    const nameFields = nameIn ? [nameIn] : ALL_NAMES;
    const queryFor = (word: string) => wordQuery(word, nameFields, typos);
    const everyWord: Query = { combineWith: 'AND', queries: words.map(queryFor) };
    // A name may be typed in pieces, as "rott weiler".
    const query = words.length > 1 ? anyOf(everyWord, queryFor(words.join(''))) : everyWord;
    return index.search(query).map(({ id }) => articles[id as number]!);
  };
}
