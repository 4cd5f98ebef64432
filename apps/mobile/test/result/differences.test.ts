import { breeds, getBreed } from '@petbreed/catalog';
import fc from 'fast-check';

import { differencesOf, pairsOf } from '@/lib/rules/differences';

const between = (a: string, b: string) => differencesOf([getBreed(a)!, getBreed(b)!]);

test.each([
  ['treeing-walker-coonhound', 'beagle', 'weight'],
  ['domestic-shorthair', 'domestic-longhair', 'length'],
  ['norfolk-terrier', 'norwich-terrier', 'ears'],
  ['scottish-fold', 'british-shorthair', 'ears'],
  ['persian', 'exotic-shorthair', 'length'],
  ['siamese', 'oriental-shorthair', 'pattern'],
])('%s and %s differ most in %s', (a, b, aspect) => expect(between(a, b)[0].aspect).toBe(aspect));

test('weights that mostly overlap are left out', () => {
  const aspects = between('labrador-retriever', 'golden-retriever').map(({ aspect }) => aspect);
  expect(aspects).toContain('length');
  expect(aspects).not.toContain('weight');
});

test('for any two breeds: only what differs, largest first, whichever is on the left', () => {
  const breed = fc.constantFrom(...breeds);
  const property = fc.property(breed, breed, (a, b) => {
    const differences = differencesOf([a, b]);
    const points = differences.map((difference) => difference.points);
    expect(points).toEqual([...points].sort((x, y) => y - x));
    expect(points.every((point) => point > 0)).toBe(true);
    expect(differencesOf([b, a]).map(({ aspect }) => aspect)).toEqual(
      differences.map(({ aspect }) => aspect),
    );
    expect(differencesOf([a, a])).toEqual([]);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test('three breeds make three pairs, the best two first', () => {
  const [a, b, c] = breeds;
  expect(pairsOf([a, b, c])).toEqual([
    [a, b],
    [a, c],
    [b, c],
  ]);
  expect(pairsOf([a])).toEqual([]);
});
