import { describe, expect, test } from 'vitest';
import { breeds, breedSchema, dogSizeClass, nameKey, type Breed } from '../src';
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
  test('holds 221 dogs and 44 cats', () => {
    expect(ofSpecies('dog')).toHaveLength(221);
    expect(ofSpecies('cat')).toHaveLength(44);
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

  test('size class agrees with the middle of the weight range', () => {
    const rule = { dog: dogSizeClass, cat: catSizeClass };
    expect(namesWhere((b) => b.sizeClass !== rule[b.species](midWeight(b)))).toEqual([]);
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
