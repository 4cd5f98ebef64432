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
