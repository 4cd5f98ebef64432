import { expect, test } from 'vitest';
import { calibrationError, isFirstRight, isGivenOneBreed, isShown } from '../evaluate/measures';

const outcome = (set: string, breed: string, ...candidates: [string, number][]): any => ({
  photo: { set, breed, species: 'cat' },
  answer: {
    species: 'cat',
    candidates: candidates.map(([name, confidence]) => ({ name, confidence })),
  },
});

test('a breed is shown from a score of exactly 0.10', () => {
  expect(isShown(outcome('a', 'Manx', ['Korat', 0.8], ['Manx', 0.1]))).toBe(true);
  expect(isShown(outcome('a', 'Manx', ['Korat', 0.8], ['Manx', 0.099]))).toBe(false);
});

test('either coat length counts for an ordinary cat, and only there', () => {
  const longhair: [string, number] = ['Domestic Longhair', 0.9];
  expect(isFirstRight(outcome('ordinary-cats', 'Domestic Shorthair', longhair))).toBe(true);
  expect(isFirstRight(outcome('house-cats', '', longhair))).toBe(true);
  expect(isFirstRight(outcome('web-cats', 'Domestic Shorthair', longhair))).toBe(false);
});

test('calibration error weighs each bin by its photos', () => {
  const sure = [1, 1, 1].map((score) => outcome('a', 'Manx', ['Manx', score]));
  expect(calibrationError([...sure, outcome('a', 'Manx', ['Korat', 0.6])])).toBeCloseTo(0.15);
});

test('a sure "Mixed Breed" is not a dog given one breed', () => {
  const first = (name: string, score: number) => outcome('a', 'Mixed Breed', [name, score]);
  const outcomes = [first('Pug', 0.8), first('Pug', 0.79), first('Mixed Breed', 0.99)];
  expect(outcomes.map(isGivenOneBreed)).toEqual([true, false, false]);
});
