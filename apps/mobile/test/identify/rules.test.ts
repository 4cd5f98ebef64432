import fc from 'fast-check';

import { formatHeightRange, formatWeightRange } from '@/lib/rules/breedRanges';
import { fittedSize, UPLOAD_EDGE } from '@/lib/rules/photoSize';

const SEEDED = { seed: 7 };

test('an upload keeps its shape, fits 1024 px and is never enlarged', () => {
  const edge = fc.integer({ min: 1, max: 20_000 });
  const property = fc.property(edge, edge, (width, height) => {
    const size = fittedSize({ width, height }, UPLOAD_EDGE);
    const long = Math.max(width, height);
    expect(Math.max(size.width, size.height)).toBe(Math.min(1024, long));
    expect(Math.min(size.width, size.height)).toBeGreaterThan(0);
    expect(Math.abs(size.width * height - size.height * width)).toBeLessThanOrEqual(long);
  });
  fc.assert(property, SEEDED);
});

test('a breed’s ranges follow the unit and the language', () => {
  expect(formatWeightRange({ min: 2.7, max: 13.6 }, 'kg', 'es')).toBe('2,5–14 kg');
  expect(formatWeightRange({ min: 9.1, max: 13.6 }, 'lb', 'en')).toBe('20–30 lb');
  expect(formatHeightRange({ min: 33, max: 38 }, 'lb', 'en')).toBe('13–15 in');
  expect(formatHeightRange({ min: 33, max: 34 }, 'lb', 'en')).toBe('13 in');
});
