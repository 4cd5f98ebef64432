import { expect, test } from 'vitest';
import { identifyResponseSchema, MIXED_BREED_NAME } from '../src';

test.each([
  [MIXED_BREED_NAME, true],
  ['x'.repeat(80), true],
  ['x'.repeat(81), false],
  ['', false],
])('a candidate named "%s" is accepted: %s', (name, isAccepted) => {
  const reply = { species: 'dog', candidates: [{ name, confidence: 0.5 }] };
  expect(identifyResponseSchema.safeParse(reply).success).toBe(isAccepted);
});
