import { expect, test } from 'vitest';
import { breeds, breedText, getBreed, linkedTraits, lookalikesOf, mixedBreed } from '../src';

const linked = (breed, language) =>
  linkedTraits(breed, language).flatMap((passage) => passage.breed?.id ?? []);

test.each([
  ['greyhound', ['whippet', 'italian-greyhound', 'sloughi']],
  ['british-shorthair', ['chartreux', 'russian-blue', 'exotic-shorthair']],
  ['cavapoo', ['cavalier-king-charles-spaniel', 'cockapoo', 'maltipoo']],
])('the %s links to %j', (id, ids) => {
  expect(linked(getBreed(id), 'en')).toEqual(ids);
});

test('a link is the name alone, or its plural, and plain words are not links', () => {
  const texts = (id) => linkedTraits(getBreed(id), 'en').flatMap((p) => (p.breed ? p.text : []));
  expect(texts('savannah')).toContain('Bengal');
  expect(texts('harrier')).toContain('Beagles');
  expect(getBreed('akita').traits).toContain('Japanese spitz');
  expect(texts('akita')).not.toContain('Japanese spitz');
});

test('every breed has lookalikes, which are other breeds of its species', () => {
  const isFit = (breed) => (other) => other !== breed && other.species === breed.species;
  const unfit = breeds.filter((b) => !lookalikesOf(b).length || !lookalikesOf(b).every(isFit(b)));
  expect(unfit.map(({ id }) => id)).toEqual([]);
});

test.each(['en', 'es'])('the passages in %s add up to the text', (language) => {
  for (const article of [...breeds, mixedBreed]) {
    const texts = linkedTraits(article, language).map(({ text }) => text);
    expect(texts.join('')).toBe(breedText(article, language).traits);
  }
});

test('the Spanish links to the same breeds as the English', () => {
  const targets = (breed, language) => [...new Set(linked(breed, language))].sort().join();
  const different = breeds.filter((breed) => targets(breed, 'es') !== targets(breed, 'en'));
  expect(different.map(({ id }) => id)).toEqual([]);
});
