// Plain ranges, because not every Hermes release knows Unicode property escapes.
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`\u00b4\u2018\u2019\u02bc]/g;
const SEPARATORS = /[\s.,()\u2010-\u2015-]+/;

/** The words of a name, without case, accents or punctuation. */
export function nameWords(name: string): string[] {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(APOSTROPHES, '')
    .split(SEPARATORS)
    .filter(Boolean);
}

/** Equal for two spellings of one name, such as "Shar-Pei", "shar pei" and "Sharpei". */
export function nameKey(name: string): string {
  return nameWords(name).join('');
}

/** The word, and each that it could be the plural of in English or Spanish. */
export function forms(word: string): string[] {
  const singulars = [/ies$/, /es$/, /s$/]
    .filter((ending) => ending.test(word))
    .map((ending) => word.replace(ending, (found) => (found === 'ies' ? 'y' : '')));
  return [word, ...singulars.filter(({ length }) => length > 2)];
}

/** The `nameKey` of these words, and of each name that they could be the plural of. */
export const keysOf = (words: string[]) =>
  forms(words.at(-1) ?? '').map((last) => words.slice(0, -1).join('') + last);
