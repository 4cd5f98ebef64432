import { describe, expect, test } from 'vitest';
import { getBreed } from '../src';
import { tips, tipText } from '../src/tips';

/** The tips that a pet with these tags can get. A tag that is left out may be anything. */
const reaching = (pet) =>
  tips.filter((tip) =>
    Object.entries(pet).every(([field, value]) => [value, 'any'].includes(tip[field])),
  );
const tagsOf = (id) => {
  const { species, sizeClass, coat } = getBreed(id);
  return { species, sizeClass, coat };
};

const RISKS = [
  {
    who: 'an unweaned newborn',
    pets: [{ ageBand: 'young' }],
    advice:
      /\btreats?\b|kibble|meals|toothpaste|shampoo|(kitten|puppy|growth|today's|daily) food|complete|in public|outings/i,
    guard: /wean|eight weeks|when your vet says|after meals/i,
  },
  {
    who: 'a toy puppy',
    pets: [{ species: 'dog', sizeClass: 'small', ageBand: 'young' }],
    advice: /(two|three|four) meals/i,
    guard: /toy breed/,
  },
  {
    who: 'a flat-faced pet',
    pets: ['pug', 'french-bulldog', 'bulldog', 'boxer', 'dogue-de-bordeaux', 'persian'].map(tagsOf),
    advice: /can swim|supervised swim|swimming|chasing|to fetch|game of fetch/i,
    guard: /flat-faced/,
  },
  {
    who: 'a clipped breed',
    pets: ['miniature-schnauzer', 'west-highland-white-terrier', 'toy-poodle'].map(tagsOf),
    advice: /shave/i,
    guard: /normally clipped/,
  },
  {
    who: 'a corded coat',
    pets: ['komondor', 'puli', 'bergamasco-sheepdog', 'spanish-water-dog'].map(tagsOf),
    advice: /brush|comb|tangle|knots|\bmats\b|warm air|low heat/i,
    guard: /corded/,
  },
  {
    who: 'a rex coat',
    pets: ['cornish-rex', 'devon-rex'].map((id) => ({ ...tagsOf(id), ageBand: 'adult' })),
    advice: /brush/i,
    guard: /rex/,
  },
];

test.each(RISKS)('advice that could harm $who makes an exception', ({ pets, advice, guard }) => {
  const risky = [...new Set(pets.flatMap(reaching))].filter((tip) => advice.test(tip.text));
  expect(risky).not.toEqual([]);
  expect(risky.filter((tip) => !guard.test(tip.text)).map((tip) => tip.id)).toEqual([]);
});

describe('a warning reaches every pet of its species, whatever is unknown about it', () => {
  test.each([
    ['dog', /swollen belly/, /hincha el vientre/],
    ['dog', /can sink/, /hundirse/],
    ['dog', /xylitol out of reach/, /fuera de su alcance.*xilitol/],
    ['dog', /parked car/, /vehículo estacionado/],
    ['dog', /human painkiller/, /analgésico para personas/],
    ['dog', /your own, which is harmful/, /el tuyo, que es dañino/],
    ['cat', /never use scissors/, /nunca uses tijeras/],
    ['cat', /lilies/, /lirios/],
    ['cat', /parked car/, /vehículo estacionado/],
    ['cat', /human painkiller/, /analgésico para personas/],
  ])('%s: %s', (species, english, spanish) => {
    const forAll = reaching({ species, sizeClass: 'any', ageBand: 'any', coat: 'any' });
    const warning = forAll.find((tip) => english.test(tip.text));
    expect(tipText(warning, 'es')).toMatch(spanish);
  });
});
