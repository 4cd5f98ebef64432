import { breeds, tipCategorySchema } from '@petbreed/catalog';
import fc from 'fast-check';

import { careProfile, dailyTips, tipsFor } from '@/lib/rules/dailyTips';
import { addDays } from '@/lib/rules/dates';
import { latestWeighings } from '@/lib/rules/log';

import { anEntry, aPet, aWeighing } from '../../support/records';

const TODAY = '2027-03-10';
const CATEGORIES = tipCategorySchema.options;

const kinds = [
  ...breeds,
  { id: null, species: 'dog' as const },
  { id: null, species: 'cat' as const },
];
const everyCase = kinds.flatMap(({ id: breedId, species }) =>
  [null, '2027-01-01', '2024-01-01', '2010-01-01'].flatMap((birthday) =>
    [undefined, 4, 15, 30, 60].map((kg) => ({ pet: aPet({ species, breedId, birthday }), kg })),
  ),
);

test('every reachable profile has at least 2 tips in each category', () => {
  const profiles = new Set(
    everyCase.map(({ pet, kg }) => JSON.stringify(careProfile(pet, kg, TODAY))),
  );
  const thin = [...profiles].flatMap((profile) => {
    const tips = tipsFor(JSON.parse(profile));
    const count = (name: string) => tips.filter(({ category }) => category === name).length;
    return CATEGORIES.filter((name) => count(name) < 2).map((name) => `${profile} ${name}`);
  });
  expect(profiles.size).toBeGreaterThan(80);
  expect(thin).toEqual([]);
});

test('any pet gets one suitable tip in each category, and in time all of them', () => {
  const property = fc.property(fc.constantFrom(...everyCase), fc.string(), ({ pet, kg }, id) => {
    const profile = careProfile(pet, kg, TODAY);
    const days = Array.from({ length: 45 }, (_, day) =>
      dailyTips({ ...pet, id }, kg, addDays(TODAY, day)),
    );
    expect(days[0].map(({ category }) => category)).toEqual(CATEGORIES);
    for (const tip of days[0]) {
      for (const [field, value] of Object.entries(profile)) {
        expect(['any', value]).toContain(tip[field as 'species']);
      }
    }
    expect(new Set(days.flat())).toEqual(new Set(tipsFor(profile)));
  });
  fc.assert(property, { seed: 3, numRuns: 60 });
});

test('what is unknown admits only tips tagged "any"', () => {
  const tips = tipsFor(careProfile(aPet(), undefined, TODAY));
  expect(new Set(tips.flatMap((tip) => [tip.sizeClass, tip.ageBand, tip.coat]))).toEqual(
    new Set(['any']),
  );
});

test.each([
  [9.99, 'small'],
  [10, 'medium'],
  [25, 'large'],
  [45, 'large'],
  [45.01, 'giant'],
])('a mixed dog of %d kg is %s', (kg, sizeClass) => {
  expect(careProfile(aPet(), kg, TODAY)).toMatchObject({ sizeClass, coat: 'any' });
});

test('weight sizes neither a cat nor a dog of known breed', () => {
  expect(careProfile(aPet({ species: 'cat' }), 4, TODAY).sizeClass).toBe('any');
  expect(careProfile(aPet({ breedId: 'great-dane' }), 4, TODAY).sizeClass).toBe('giant');
});

test('the latest weight is by date, then by when it was entered', () => {
  const entries = [
    aWeighing('2027-01-02', 11, { createdAt: 2 }),
    aWeighing('2027-01-02', 12, { createdAt: 3 }),
    aWeighing('2027-01-01', 13, { createdAt: 9 }),
    aWeighing('2027-02-01', 4, { petId: 'tom' }),
    anEntry({ date: '2027-03-01' }),
  ];
  expect(latestWeighings(entries).get('rex')?.weightKg).toBe(12);
});
