import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import {
  breeds,
  breedSchema,
  dogSizeClass,
  getBreed,
  nameKey,
  sizeClassSchema,
  type Breed,
} from '../src';
import { nameWords } from '../src/names';
import { DOSE, repeated } from './text-checks';

const namesWhere = (isWrong: (breed: Breed) => boolean) =>
  breeds.filter(isWrong).map((breed) => breed.name);
const ofSpecies = (species: string) => breeds.filter((breed) => breed.species === species);
const sentences = (text: string) => text.split(/(?<=[.!?]) (?=[A-Z])/);
const prose = (breed: Breed) => [breed.traits, ...breed.careTips];
const midWeight = ({ weightKg }: Breed) => (weightKg.min + weightKg.max) / 2;
const catSizeClass = (kg: number) => (kg < 4 ? 'small' : kg < 6 ? 'medium' : 'large');

describe('the list', () => {
  test('holds 236 dogs and 45 cats', () => {
    expect(ofSpecies('dog')).toHaveLength(236);
    expect(ofSpecies('cat')).toHaveLength(45);
  });

  test('fits the schema', () => {
    expect(breeds.map((breed) => breedSchema.parse(breed))).toEqual(breeds);
  });

  test('has unique ids that follow the names', () => {
    expect(namesWhere((breed) => breed.id !== nameWords(breed.name).join('-'))).toEqual([]);
    expect(repeated(breeds.map((breed) => breed.id))).toEqual([]);
  });

  test('is in the order that an English collator gives', () => {
    const names = breeds.map((breed) => breed.name);
    expect(names).toEqual(names.toSorted(new Intl.Collator('en').compare));
  });

  test.each(['dog', 'cat'])('gives no two %s names or aliases the same reading', (species) => {
    const names = ofSpecies(species).flatMap((breed) => [breed.name, ...breed.aliases]);
    expect(repeated(names.map(nameKey))).toEqual([]);
  });
});

describe('figures', () => {
  test.each([
    [9.99, 'small'],
    [10, 'medium'],
    [24.99, 'medium'],
    [25, 'large'],
    [45, 'large'],
    [45.01, 'giant'],
  ])('a dog of %d kg is %s', (kg, sizeClass) => {
    expect(dogSizeClass(kg)).toBe(sizeClass);
  });

  test.each([
    ['small', ['beagle', 'basenji', 'pembroke-welsh-corgi']],
    ['large', ['rottweiler', 'akita', 'standard-poodle', 'afghan-hound', 'saluki']],
  ])('the breeds usually called %s are classed so', (sizeClass, ids) => {
    expect(ids.filter((id) => getBreed(id)?.sizeClass !== sizeClass)).toEqual([]);
  });

  test('a size class is at most one step from that of the middle weight', () => {
    const byWeight = { dog: dogSizeClass, cat: catSizeClass };
    const step = (sizeClass) => sizeClassSchema.options.indexOf(sizeClass);
    expect(
      namesWhere((b) => Math.abs(step(b.sizeClass) - step(byWeight[b.species](midWeight(b)))) > 1),
    ).toEqual([]);
  });

  test.each([
    [/^An? (very )?(small|tiny)\b/, ['small']],
    [/^An? ([\w-]+, )?medium-sized/, ['medium']],
    [/^A (large|big),? /, ['large']],
    [/^An? (very large|giant|huge|enormous|immense)\b/, ['large', 'giant']],
  ])('an article that opens %s is classed %j', (opening, classes) => {
    expect(namesWhere((b) => opening.test(b.traits))).not.toEqual([]);
    expect(namesWhere((b) => opening.test(b.traits) && !classes.includes(b.sizeClass))).toEqual([]);
  });

  test.each([
    ['small', 17],
    ['medium', 16],
    ['large', 15],
    ['giant', 13],
  ])('no %s dog is said to live usually past %d', (sizeClass, years) => {
    expect(
      namesWhere(
        (b) => b.species === 'dog' && b.sizeClass === sizeClass && b.lifespanYears.max > years,
      ),
    ).toEqual([]);
  });

  test.each([
    ['pug', 12],
    ['caucasian-shepherd', 10],
    ['belgian-malinois', 14],
    ['pointer', 14],
    ['german-wirehaired-pointer', 14],
  ])("the %s's lifespan ends at %d, below its source's", (id, years) => {
    expect(getBreed(id).lifespanYears.max).toBe(years);
  });

  test('each listed correction is to a real figure that differs from its source', () => {
    const [, ...rows] = readFileSync(new URL('../data/corrections.tsv', import.meta.url), 'utf8')
      .trim()
      .split('\n');
    const unchanged = rows.filter((row) => {
      const [id, field, source] = row.split('\t');
      const { min, max } = getBreed(id)[field];
      return source === `${min}-${max}`;
    });
    expect(rows).not.toEqual([]);
    expect(unchanged).toEqual([]);
  });

  // Wide bounds, to catch pounds or inches entered as kilograms or centimetres.
  test.each([
    ['dog', 'weightKg', 1, 110],
    ['dog', 'heightCm', 12, 95],
    ['dog', 'lifespanYears', 5, 20],
    ['cat', 'weightKg', 2, 12],
    ['cat', 'heightCm', 12, 45],
    ['cat', 'lifespanYears', 7, 20],
  ] as const)('every %s has a %s within %d to %d', (species, field, low, high) => {
    expect(
      namesWhere((b) => b.species === species && (b[field].min < low || b[field].max > high)),
    ).toEqual([]);
  });
});

describe('articles', () => {
  test('share no sentence', () => {
    expect(repeated(breeds.flatMap(prose).flatMap(sentences))).toEqual([]);
  });

  test('describe the breed in two to four sentences', () => {
    expect(namesWhere((b) => ![2, 3, 4].includes(sentences(b.traits).length))).toEqual([]);
  });

  test('have temperament tags that are distinct and fit a pill', () => {
    expect(namesWhere((b) => repeated(b.temperament).length > 0)).toEqual([]);
    expect(namesWhere((b) => b.temperament.some((tag) => tag.length > 18))).toEqual([]);
  });

  test('give no doses', () => {
    expect(breeds.flatMap(prose).filter((text) => DOSE.test(text))).toEqual([]);
  });
});
