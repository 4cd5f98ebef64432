import { breeds } from '@petbreed/catalog';
import fc from 'fast-check';

import { formatHeightRange, formatWeightRange } from '@/lib/rules/breedRanges';
import { articlesOf, shortlist } from '@/lib/rules/candidates';
import { uploadSize } from '@/lib/rules/photoSize';
import { closePairOf, percentOf, resemblanceOf, verdictOf } from '@/lib/rules/verdict';
import { vetSigns } from '@/lib/rules/vetSigns';
import { vet } from '@/locales/en';

const SEEDED = { seed: 7 };

function answer(species: any, ...scores: [string, number][]) {
  const candidates = scores.map(([name, confidence]) => ({ name, confidence }));
  return { species, candidates: shortlist({ species, candidates }) };
}

describe('candidates', () => {
  test('exactly 0.10 stays, and 0.096 goes although it would round to 10%', () => {
    expect(answer('dog', ['Pug', 0.096], ['Beagle', 0.1]).candidates).toEqual([
      { breedId: 'beagle', name: 'Beagle', confidence: 0.1 },
    ]);
  });

  test('duplicates merge at their best score before the top three are taken', () => {
    const { candidates } = answer(
      'dog',
      ['Alsatian', 0.3],
      ['German Shepherd Dog', 0.25],
      ['Pug', 0.12],
      ['Boxer', 0.2],
      ['Akita', 0.11],
    );
    expect(candidates.map(({ confidence }) => confidence)).toEqual([0.3, 0.2, 0.12]);
  });

  test('names match whatever their case, accents, hyphens and outer spaces', () => {
    const { candidates } = answer('dog', ['  BASSET-hound ', 0.5], ['lowchen', 0.3]);
    expect(candidates.map(({ breedId }) => breedId)).toEqual(['basset-hound', 'lowchen']);
  });

  test('a name of the other species, or of no breed, is shown but cannot be assigned', () => {
    const result = answer('cat', ['Beagle', 0.5], [' Moon cat ', 0.3], ['moon cat', 0.2]);
    expect(result.candidates).toEqual([
      { breedId: null, name: 'Beagle', confidence: 0.5 },
      { breedId: null, name: 'Moon cat', confidence: 0.3 },
    ]);
    expect(articlesOf(result)).toEqual([]);
  });

  test('any reply gives at most three distinct breeds, best first, with unscaled scores', () => {
    const name = fc.oneof(fc.constantFrom(...breeds.slice(0, 6).map((b) => b.name)), fc.string());
    const score = fc.tuple(
      name,
      fc.integer({ min: 0, max: 1000 }).map((n) => n / 1000),
    );
    const property = fc.property(fc.array(score), (scores) => {
      const { candidates } = answer('dog', ...scores);
      const shown = candidates.map(({ confidence }) => confidence);
      expect(shown.length).toBeLessThanOrEqual(3);
      expect(shown).toEqual([...shown].sort((a, b) => b - a));
      expect(shown.every((c) => c >= 0.1 && scores.some(([, given]) => given === c))).toBe(true);
      expect(new Set(candidates.map((c) => c.name)).size).toBe(candidates.length);
    });
    fc.assert(property, SEEDED);
  });
});

describe('verdict', () => {
  test.each([
    ['match', answer('dog', ['Beagle', 0.5])],
    ['unsure', answer('dog', ['Beagle', 0.499])],
    ['noBreed', answer('dog', ['Beagle', 0.099])],
    ['none', answer('none', ['Beagle', 0.9])],
  ])('%s', (kind, result) => expect(verdictOf(result).kind).toBe(kind));

  test('confidence has words, and never reads 100%', () => {
    expect([0.8, 0.5, 0.25, 0.1].map(resemblanceOf)).toEqual(['strong', 'good', 'some', 'slight']);
    expect([1, 0.724, 0.1].map(percentOf)).toEqual([99, 72, 10]);
  });

  test('two breeds are compared when within 20 points and both have an article', () => {
    expect(closePairOf(answer('dog', ['Pug', 0.55], ['Boxer', 0.35]))).toHaveLength(2);
    expect(closePairOf(answer('dog', ['Pug', 0.56], ['Boxer', 0.35]))).toBeUndefined();
    expect(closePairOf(answer('dog', ['Pug', 0.4], ['Moon dog', 0.4]))).toBeUndefined();
  });
});

test('an upload keeps its shape, fits 1024 px and is never enlarged', () => {
  const edge = fc.integer({ min: 1, max: 20_000 });
  const property = fc.property(edge, edge, (width, height) => {
    const size = uploadSize({ width, height });
    const long = Math.max(width, height);
    expect(Math.max(size.width, size.height)).toBe(Math.min(1024, long));
    expect(Math.min(size.width, size.height)).toBeGreaterThan(0);
    expect(Math.abs(size.width * height - size.height * width)).toBeLessThanOrEqual(long);
  });
  fc.assert(property, SEEDED);
});

test('a breed’s ranges follow the unit and the language', () => {
  expect(formatWeightRange({ min: 2.7, max: 13.6 }, 'kg', 'es')).toBe('2,5–14 kg');
  expect(formatWeightRange({ min: 9.1, max: 13.6 }, 'lb', 'en')).toBe('20–30 lb');
  expect(formatHeightRange({ min: 33, max: 38 }, 'lb', 'en')).toBe('13–15 in');
  expect(formatHeightRange({ min: 33, max: 34 }, 'lb', 'en')).toBe('13 in');
});

test('the vet signs are filtered by species, and every worded sign is listed', () => {
  const ids = (species?: any) =>
    [...vetSigns('now', species), ...vetSigns('today', species)].map(({ id }) => id);
  const hiddenFor = (species: string) => ids().filter((id) => !ids(species).includes(id));
  expect(ids()).toEqual(Object.keys(vet.signs));
  expect(hiddenFor('dog')).toEqual(['openMouth', 'lilies', 'offFood']);
  expect(hiddenFor('cat')).toEqual(['bloat']);
});
