import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import searchWords from '../data/search-words.json' with { type: 'json' };
import { breedMeantBy, breeds, breedText, getBreed, mixedBreed, searchBreeds } from '../src';
import { createBreedIndex } from '../src/breed-index';
import { allNames, anyName, respelledName } from './any-name';

const found = (query, species?, language?) =>
  searchBreeds(query, species, language).map((article) => article.name);
const POODLES = ['Miniature Poodle', 'Standard Poodle', 'Toy Poodle'];
const CATS = breeds.filter((breed) => breed.species === 'cat');

describe('with no query', () => {
  test.each(['en', 'es'])('every article is listed, A to Z by its name in %s', (language) => {
    const listed = searchBreeds('  ', undefined, language);
    expect(new Set(listed)).toEqual(new Set([...breeds, mixedBreed]));
    const names = listed.map((article) => breedText(article, language).name);
    expect(names).toEqual(names.toSorted(new Intl.Collator(language).compare));
  });

  test('no index is built', () => {
    // Indexing would throw at the missing Spanish.
    const untranslated = createBreedIndex(breeds, {});
    expect(untranslated.searchBreeds('', 'cat')).toEqual(CATS);
    expect(untranslated.breedMeantBy('', 'cat')).toBeUndefined();
    expect(() => untranslated.searchBreeds('a')).toThrow('no Spanish for "abyssinian"');
  });

  test('a filter leaves one species', () => {
    expect(searchBreeds('', 'cat')).toEqual(CATS);
  });
});

describe('what comes first', () => {
  test.each([
    // Plurals, and words for the animal.
    ['huskies', 'Siberian Husky'],
    ['yorkies', 'Yorkshire Terrier'],
    ['pastores alemanes', 'German Shepherd'],
    ['siamese kitten', 'Siamese'],
    ['golden retriever puppy', 'Golden Retriever'],
    ['cachorro de labrador', 'Labrador Retriever'],
    ['gatos persas', 'Persian'],
    ['persian ca', 'Persian'],
    ['australian cat', 'Australian Cattle Dog'],
    // Misspellings.
    ['german shepard', 'German Shepherd'],
    ['daschund', 'Dachshund'],
    ['rotweiler', 'Rottweiler'],
    ['weiner dog', 'Dachshund'],
    ['beagel', 'Beagle'],
    ['chiguagua', 'Chihuahua'],
    ['wimeraner', 'Weimaraner'],
    ['buldog ingles', 'Bulldog'],
    // Spelt by ear.
    ['bigle', 'Beagle'],
    ['perro biguel', 'Beagle'],
    ['shar pay', 'Chinese Shar-Pei'],
    ['chau chau', 'Chow Chow'],
    ['jaski siberiano', 'Siberian Husky'],
    // Spacing, and words to spare.
    ['mainecoon', 'Maine Coon'],
    ['rott weiler', 'Rottweiler'],
    ['grey hound', 'Greyhound'],
    ['long haired chihuahua', 'Chihuahua'],
    ['english lab', 'Labrador Retriever'],
    ['pug?', 'Pug'],
    // Other names.
    ['lab', 'Labrador Retriever'],
    ['Alsatian', 'German Shepherd'],
    ['moggy', 'Domestic Shorthair'],
    ['black cat', 'Bombay'],
    ['gato sin pelo', 'Sphynx'],
    ['perro de aguas', 'Spanish Water Dog'],
    ...['mutt', 'mongrel', 'mix', 'mestizo', 'Mixed/Unknown'].map((word) => [word, 'Mixed Breed']),
  ])('"%s" finds the %s', (query, name) => {
    expect(found(query)[0]).toBe(name);
  });

  test('a name or alias typed in full leads to its own breed, in either language', () => {
    const astray = allNames.filter(
      ({ breed, name }) =>
        searchBreeds(name, breed.species).find((a) => a !== mixedBreed) !== breed,
    );
    expect(astray.map(({ name }) => name)).toEqual([]);
  }, 60_000);
});

describe('the whole list', () => {
  test.each([
    ['poodles', [...POODLES, 'Cavapoo', 'Cockapoo', 'Maltipoo', 'Selkirk Rex']],
    ['French poodle', POODLES],
    ['corgi', ['Cardigan Welsh Corgi', 'Pembroke Welsh Corgi']],
    ['lab', ['Labrador Retriever', 'Labradoodle']],
    ['lab mix', ['Mixed Breed', 'Labrador Retriever', 'Labradoodle']],
    ['black cat', ['Bombay', 'Domestic Longhair', 'Domestic Shorthair']],
    ['daschund', ['Dachshund']],
    ['gato egipcio', ['Sphynx', 'Egyptian Mau']],
  ])('for "%s" is %j', (query, names) => {
    expect(found(query)).toEqual(names);
  });

  test('puts matches by the name shown before the others', () => {
    expect(found('galgo', 'dog', 'es').slice(0, 5)).toEqual([
      'Galgo Español',
      'Afghan Hound',
      'Greyhound',
      'Italian Greyhound',
      'Borzoi',
    ]);
    expect(found('greyhound', 'dog', 'en').slice(0, 3)).toEqual([
      'Greyhound',
      'Italian Greyhound',
      "Cirneco dell'Etna",
    ]);
  });

  test.each(['cat', 'cats', 'kitten', 'gatos'])('for "%s" is the cats', (query) => {
    expect(searchBreeds(query)).toEqual(CATS);
  });

  test('for "cat" among dogs is the names that start so', () => {
    expect(found('cat', 'dog').slice(0, 3)).toEqual([
      'Australian Cattle Dog',
      'Catahoula Leopard Dog',
      'Catalan Sheepdog',
    ]);
  });

  test('for "hound" has the names that end so', () => {
    expect(found('hound')).toEqual(expect.arrayContaining(['Basset Hound', 'Greyhound']));
  });

  test.each([
    'xyz',
    '...',
    ' - ',
    'qwerty',
    'hamster',
    'pig',
    '犬',
    '🐈',
    '[a-z]*',
    '\\',
    '__proto__',
  ])('for "%s" is empty', (query) => expect(found(query)).toEqual([]));

  test('for a dog among cats is empty', () => {
    expect(found('dachshund', 'cat')).toEqual([]);
    expect(found('beagle', 'cat')).toEqual([]);
  });

  test('is empty past 100 characters', () => {
    expect(found('pug '.repeat(25))).toEqual(['Pug']);
    expect(found('pug '.repeat(26))).toEqual([]);
  });
});

describe('for any name', () => {
  test('the breed is listed at every keystroke', () => {
    fc.assert(
      fc.property(respelledName, fc.nat(), ({ breed, name }, cut) => {
        const typed = name.slice(0, cut % (name.length + 1));
        fc.pre(/[a-z]/i.test(typed));
        return searchBreeds(typed, breed.species).includes(breed);
      }),
    );
  });

  test('word order does not hide the breed', () => {
    fc.assert(
      fc.property(anyName, ({ breed, name }) =>
        searchBreeds(name.split(' ').reverse().join(' ')).includes(breed),
      ),
    );
  });

  test('a wrong letter in a long word does not hide the breed', () => {
    const longNamed = fc.constantFrom(...breeds.filter(({ name }) => /^[a-z]{5,}\b/i.test(name)));
    fc.assert(
      fc.property(longNamed, fc.integer({ min: 0, max: 4 }), (breed, at) =>
        searchBreeds(`${breed.name.slice(0, at)}q${breed.name.slice(at + 1)}`).includes(breed),
      ),
    );
  });
});

test('any text lists each article at most once, and only of the species asked for', () => {
  const text = fc.oneof(fc.stringMatching(/^[a-z ]{0,9}$/), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(text, fc.constantFrom('cat', 'dog'), (query, species) => {
      const listed = searchBreeds(query, species);
      expect([...new Set(listed)].filter((each) => each.species === species)).toEqual(listed);
    }),
  );
});

test('keywords belong to articles that exist', () => {
  const ids = Object.values(searchWords.keywords).flat();
  expect(ids.filter((id) => id !== mixedBreed.id && !getBreed(id))).toEqual([]);
});

test.each([
  ['dog', 'beag', 'Beagle'],
  ['dog', 'lab', 'Labrador Retriever'],
  ['dog', 'bulldog', 'Bulldog'],
  ['dog', 'pastor alemán', 'German Shepherd'],
  ['dog', 'lab mix', 'Mixed Breed'],
  ['dog', 'desconocida', 'Mixed Breed'],
  ['cat', 'mixed', 'Mixed Breed'],
  ['dog', 'beaglier', undefined],
  ['dog', 'poodle', undefined],
  ['dog', 'dog', undefined],
  ['cat', 'beagle', undefined],
  ['dog', '', undefined],
])('as the breed of a %s, "%s" means %s', (species, query, name) => {
  expect(breedMeantBy(query, species)?.name).toBe(name);
});
