import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { breeds, getBreed, matchBreed, mixedBreed } from '../src';
import { allNames, respelledName } from './any-name';
import releasedNames from './fixtures/names-0.1.0.json' with { type: 'json' };

describe('getBreed', () => {
  test('finds a breed by its id and nothing else', () => {
    expect(getBreed('cirneco-delletna')?.name).toBe("Cirneco dell'Etna");
    expect(getBreed('Beagle')).toBeUndefined();
    expect(getBreed('constructor')).toBeUndefined();
  });

  test('does not count a mixed dog as a breed', () => {
    expect(getBreed(mixedBreed.id)).toBeUndefined();
    expect(breeds).not.toContain(mixedBreed);
  });
});

describe('matchBreed', () => {
  test.each([
    ['dog', 'Alsatian', 'German Shepherd'],
    ['dog', 'Frenchie', 'French Bulldog'],
    ['dog', 'Westie', 'West Highland White Terrier'],
    ['dog', 'English Bulldog', 'Bulldog'],
    ['dog', 'pastor aleman', 'German Shepherd'],
    ['dog', 'lowchen', 'Löwchen'],
    ['dog', 'Cirneco dell’Etna', "Cirneco dell'Etna"],
    ['dog', 'St. Bernard', 'Saint Bernard'],
    ['cat', 'moggy', 'Domestic Shorthair'],
    ['cat', 'tabby', 'Domestic Shorthair'],
  ] as const)('reads the %s name "%s" as %s', (species, typed, name) => {
    expect(matchBreed(species, typed)?.name).toBe(name);
  });

  test('leads every name and alias to its own breed', () => {
    const astray = allNames.filter(({ breed, name }) => matchBreed(breed.species, name) !== breed);
    expect(astray.map(({ name }) => name)).toEqual([]);
  });

  test('ignores case, accents, hyphens, apostrophes and spacing', () => {
    fc.assert(
      fc.property(respelledName, ({ breed, name }) => matchBreed(breed.species, name) === breed),
    );
  });

  test('still knows every id and name of release 0.1.0', () => {
    const moved = Object.entries(releasedNames).flatMap(([id, names]) =>
      names
        .split('|')
        .map((name) => ({ name, now: matchBreed(getBreed(id).species, name)?.id }))
        .filter(({ now }) => now !== id),
    );
    expect(moved).toEqual([{ name: 'Karabash', now: 'kangal' }]);
  });

  test('stays within the species', () => {
    expect(matchBreed('cat', 'Beagle')).toBeUndefined();
    expect(matchBreed('dog', 'Siamese')).toBeUndefined();
  });

  test.each([
    '',
    ' - ',
    'Beag',
    'Beagles',
    'Beagel',
    'Mixed Breed',
    'Mestizo',
    'Corgi',
    'Poodle',
    'Cocker Spaniel',
    'Schnauzer',
    'Fox Terrier',
  ])('does not guess at "%s"', (name) => expect(matchBreed('dog', name)).toBeUndefined());
});
