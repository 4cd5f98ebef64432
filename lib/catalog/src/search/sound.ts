/** Applied in order. Each makes one of spellings that an English or Spanish ear may confuse. */
const SOUNDS: [RegExp, string][] = [
  [/le$/, 'el'],
  [/[st]?ch|sh/g, 'X'],
  [/c(?=[ei])|z/g, 's'],
  [/c|qu/g, 'k'],
  [/gu(?=[ei])/g, 'g'],
  [/j/g, 'h'],
  [/v/g, 'b'],
  [/[aeiouy]+(w(?![aeiou]))?/g, 'a'],
  [/(.)\1/g, '$1'],
];

/** Equal for a word and its spelling by ear, such as "beagle" and "bigle". */
export const soundOf = (word: string) =>
  SOUNDS.reduce((sound, [spelling, heard]) => sound.replace(spelling, heard), word);
