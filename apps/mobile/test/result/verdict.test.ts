import { breeds } from '@petbreed/catalog';
import fc from 'fast-check';

import { breedsOf, shortlist } from '@/lib/rules/candidates';
import { isSure, percentOf, resemblanceOf, suggestedBreedId, verdictOf } from '@/lib/rules/verdict';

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
    expect(breedsOf(result.candidates)).toEqual([]);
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
  const SHORT = 'Domestic Shorthair';
  const LONG = 'Domestic Longhair';

  test.each([
    ['match', 'beagle', answer('dog', ['Beagle', 0.497], ['Mixed Breed', 0.4])],
    ['match', null, answer('dog', ['Moon dog', 0.8], ['Beagle', 0.1])],
    ['unsure', null, answer('dog', ['Beagle', 0.494])],
    ['unsure', null, answer('cat', ['Norwegian Forest Cat', 0.35], [SHORT, 0.33], [LONG, 0.3])],
    ['mix', null, answer('dog', [' mixed-breed', 0.8], ['Beagle', 0.6])],
    ['unsure', null, answer('dog', ['Mixed Breed', 0.4], ['Beagle', 0.3])],
    ['houseCat', 'domestic-shorthair', answer('cat', [SHORT, 0.96])],
    ['houseCat', 'domestic-longhair', answer('cat', [LONG, 0.48], [SHORT, 0.45])],
    ['unsure', null, answer('cat', [SHORT, 0.4], ['Bengal', 0.35])],
    ['noBreed', null, answer('dog', ['Beagle', 0.099])],
    ['none', null, answer('none', ['Beagle', 0.9])],
  ])('%s suggests %s for a pet (case %#)', (kind, breedId, result) => {
    expect(verdictOf(result).kind).toBe(kind);
    expect(suggestedBreedId(verdictOf(result))).toBe(breedId);
  });

  test('a house cat’s figure is the sum of the two that are listed under it', () => {
    expect(verdictOf(answer('cat', [SHORT, 0.484], [LONG, 0.454]))).toMatchObject({
      percent: 48 + 45,
      listed: [{ name: SHORT }, { name: LONG }],
    });
    expect(verdictOf(answer('cat', [SHORT, 0.8], ['Bengal', 0.1]))).toMatchObject({
      percent: 80,
      listed: [{ name: 'Bengal' }],
    });
    expect(verdictOf(answer('cat', [SHORT, 0.6], [LONG, 0.4]))).toMatchObject({ percent: 99 });
  });

  test.each([
    [1, 99, 'strong'],
    [0.797, 80, 'strong'],
    [0.794, 79, 'good'],
    [0.497, 50, 'good'],
    [0.494, 49, 'some'],
    [0.246, 25, 'some'],
    [0.1, 10, 'slight'],
  ])('%d shows as %d, a %s resemblance', (confidence, percent, words) => {
    expect(percentOf({ confidence })).toBe(percent);
    expect(resemblanceOf(percent)).toBe(words);
  });

  test('whatever the reply, no candidate is hidden, and only a figure of 50 or more names a breed', () => {
    const name = fc.constantFrom('Mixed Breed', SHORT, LONG, 'Bengal', 'Beagle', 'Pug', 'Moon');
    const scores = fc.array(fc.tuple(name, fc.double({ min: 0.1, max: 1, noNaN: true })), {
      minLength: 1,
    });
    const property = fc.property(fc.constantFrom('cat', 'dog'), scores, (species, given) => {
      const result = answer(species, ...given);
      const verdict: any = verdictOf(result);
      expect([...new Set([verdict.best, ...verdict.listed])]).toEqual(result.candidates);
      if (isSure(verdict)) expect(verdict.percent).toBeGreaterThanOrEqual(50);
      else expect([percentOf(verdict.best) < 50, suggestedBreedId(verdict)]).toEqual([true, null]);
    });
    fc.assert(property, SEEDED);
  });
});
