import { languageOf } from './language';
import { keysOf, nameWords } from './names';
import type { Article, Breed, Catalogue } from './schema';

const WORD = /[^\s,.;:]+/g;
const PAUSE = /[,.;:]/;
const CAPITALISED = /^(?=[A-Z]).*[A-Z]\S*$/;
const LONGEST_NAME_WORDS = 6;

/** A stretch of an article's `traits`, with the other breed that it names, if it names one. */
interface Passage {
  text: string;
  breed?: Breed;
}

/** Cuts a text at the names that `breedCalled` knows, taking the longest that starts at a word. */
function cutAtNames(text: string, breedCalled: (phrase: string) => Breed | undefined): Passage[] {
  const words = [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
    start: index,
    end: index + word.length,
  }));
  const passages: Passage[] = [];
  let cut = 0;
  words.forEach(({ start }, position) => {
    if (start < cut) return;
    const name = words
      .slice(position, position + LONGEST_NAME_WORDS)
      .map(({ end }) => text.slice(start, end))
      .filter((phrase) => !PAUSE.test(phrase))
      .reverse()
      .find(breedCalled);
    if (!name) return;
    passages.push({ text: text.slice(cut, start) }, { text: name, breed: breedCalled(name) });
    cut = start + name.length;
  });
  return [...passages, { text: text.slice(cut) }];
}

export function createLookalikes({ breedText, matchBreed }: Catalogue) {
  const breedCalled = ({ species }: Article, phrase: string) =>
    keysOf(nameWords(phrase))
      .map((key) => matchBreed(species, key))
      .find(Boolean);

  // In English, capitals tell a breed from plain words: "Japanese Spitz" from "Japanese spitz".
  const inEnglish = (article: Article) =>
    cutAtNames(article.traits, (phrase) =>
      CAPITALISED.test(phrase) ? breedCalled(article, phrase) : undefined,
    );

  /** The other breeds that an article's `traits` names, in order. */
  function lookalikesOf(article: Article): Breed[] {
    const named = inEnglish(article).flatMap(({ breed }) => breed ?? []);
    return [...new Set(named)].filter((breed) => breed !== article);
  }

  // Spanish has no such capitals, so it looks for the breeds that the English names.
  function inSpanish(article: Article) {
    const expected = [article, ...lookalikesOf(article)];
    return cutAtNames(breedText(article, 'es').traits, (phrase) => {
      const breed = breedCalled(article, phrase);
      return breed && expected.includes(breed) ? breed : undefined;
    });
  }

  /** An article's `traits` in a language, cut so that each lookalike's name can be a link. */
  function linkedTraits(article: Article, language: string): Passage[] {
    const passages = languageOf(language) === 'es' ? inSpanish(article) : inEnglish(article);
    return passages.map(({ text, breed }) => (breed === article ? { text } : { text, breed }));
  }

  return { lookalikesOf, linkedTraits };
}
