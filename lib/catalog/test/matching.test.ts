import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { breeds, createBreedIndex, getBreed, matchBreed, searchBreeds, type Species } from '../src';

fc.configureGlobal({ seed: 265, numRuns: 300 });

const found = (query: string, species?: Species) =>
  searchBreeds(query, species).map((breed) => breed.name);

const allNames = breeds.flatMap((breed) =>
  [breed.name, ...breed.aliases].map((name) => ({ breed, name })),
);
const anyName = fc.constantFrom(...allNames);

const RESPELLINGS: ((name: string) => string)[] = [
  (name) => name.toUpperCase(),
  (name) => name.toLowerCase(),
  (name) => name.normalize('NFD'),
  (name) => name.normalize('NFD').replace(/\p{M}/gu, ''),
  (name) => name.replaceAll('e', 'é'),
  (name) => name.replaceAll('-', ' '),
  (name) => name.replaceAll('-', ''),
  (name) => name.replaceAll(' ', '-'),
  (name) => name.replaceAll(' ', '  '),
  (name) => name.replaceAll("'", '’'),
  (name) => ` ${name}\u00a0\n`,
];
const respelledName = fc
  .tuple(anyName, fc.shuffledSubarray(RESPELLINGS))
  .map(([{ breed, name }, changes]) => ({
    breed,
    name: changes.reduce((text, change) => change(text), name),
  }));

describe('getBreed', () => {
  test('finds a breed by its id and nothing else', () => {
    expect(getBreed('cirneco-delletna')?.name).toBe("Cirneco dell'Etna");
    expect(getBreed('Beagle')).toBeUndefined();
    expect(getBreed('constructor')).toBeUndefined();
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
  ] as const)('reads the %s name "%s" as %s, and so does search', (species, typed, name) => {
    expect(matchBreed(species, typed)?.name).toBe(name);
    expect(found(typed, species)).toContain(name);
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

  test('stays within the species', () => {
    expect(matchBreed('cat', 'Beagle')).toBeUndefined();
    expect(matchBreed('dog', 'Siamese')).toBeUndefined();
  });

  test.each(['', ' - ', 'Beag', 'Corgi', 'Poodle', 'Cocker Spaniel', 'Schnauzer', 'Fox Terrier'])(
    'does not guess at "%s"',
    (name) => expect(matchBreed('dog', name)).toBeUndefined(),
  );
});

describe('searchBreeds', () => {
  test('lists everything for a blank query, and one species under a filter', () => {
    expect(searchBreeds('  ')).toEqual(breeds);
    expect(searchBreeds('', 'cat')).toEqual(breeds.filter((breed) => breed.species === 'cat'));
  });

  test.each(['xyz', 'beagle', '犬', '🐈', '[a-z]*', '\\'])('finds no cat for "%s"', (query) => {
    expect(found(query, 'cat')).toEqual([]);
  });

  test.each([
    ['corgi', ['Cardigan Welsh Corgi', 'Pembroke Welsh Corgi']],
    ['retriever gold', ['Golden Retriever']],
    ['almatia', ['Dalmatian']],
    ['mainecoon', ['Maine Coon']],
    ['persian cat', ['Himalayan', 'Persian']],
    ['perro beagle', ['Beagle']],
  ])('"%s" finds %j', (query, names) => {
    expect(found(query)).toEqual(names);
  });

  test('does not match letters that merely straddle two words', () => {
    expect(found('necoo')).toEqual([]);
  });

  test('finds a breed however its name is spelled, at every keystroke', () => {
    fc.assert(
      fc.property(respelledName, fc.nat(), ({ breed, name }, cut) =>
        searchBreeds(name.slice(0, cut % (name.length + 1))).includes(breed),
      ),
    );
  });

  test('gives the same breeds in any word order', () => {
    fc.assert(
      fc.property(anyName, ({ name }) => {
        expect(found(name.split(' ').reverse().join(' '))).toEqual(found(name));
      }),
    );
  });

  test('keeps A to Z order for any text, and a further word only narrows the list', () => {
    const text = fc.oneof(fc.stringMatching(/^[a-z]{0,3}$/), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(text, text, (first, second) => {
        const narrow = found(`${first} ${second}`);
        expect(found(first).filter((name) => narrow.includes(name))).toEqual(narrow);
        expect(found('').filter((name) => narrow.includes(name))).toEqual(narrow);
      }),
    );
  });
});

describe('createBreedIndex', () => {
  test('sorts and searches the list that it is given, leaving that list as it was', () => {
    const list = [getBreed('pug')!, getBreed('akita')!];
    const index = createBreedIndex(list);
    expect(index.searchBreeds('').map((breed) => breed.id)).toEqual(['akita', 'pug']);
    expect(index.matchBreed('dog', 'Beagle')).toBeUndefined();
    expect(list.map((breed) => breed.id)).toEqual(['pug', 'akita']);
  });
});
