import fc from 'fast-check';

import { addDays } from '@/lib/rules/dates';
import { entryForm, weightLimits } from '@/lib/rules/forms/entryForm';
import { formatWeight, formatWeightValue, fromKg, parseDecimal, toKg } from '@/lib/rules/units';
import { plotWeights } from '@/lib/rules/weightChart';

import { aWeighing } from '../../support/records';

const today = '2027-03-10';
const anyKg = fc.double({ min: 0.1, max: 120, noNaN: true });
const anyUnits = fc.constantFrom('kg', 'lb');
const check = (property: fc.IProperty<any>) => fc.assert(property, { seed: 5, numRuns: 300 });

function enter(weight: string, context: object = {}) {
  const form = entryForm({ today, units: 'kg', locale: 'en', ...context });
  const { data, error } = form.safeParse({
    type: 'weight',
    date: today,
    title: 'W',
    weight,
    notes: '',
  });
  return data?.weightKg ?? error?.issues[0].message;
}

test.each(['4.5', '4,5', ' 4.50 ', '04,5'])('"%s" is 4.5', (text) => {
  expect(enter(text)).toBe(4.5);
});

test.each(['', '4.5kg', '1e2', '-4', '4,5,1', '1,000.5', '0x10', 'Infinity', '.'])(
  '"%s" is not a weight',
  (text) => expect(enter(text)).toBe('weightNotNumber'),
);

test.each(['kg', 'lb'] as const)('the limits stated in %s are accepted, and no more', (units) => {
  const { min, max } = weightLimits(units);
  expect([min, max]).toEqual(units === 'kg' ? [0.1, 120] : [0.23, 264.55]);
  expect([min, max].map((limit) => enter(`${limit}`, { units }))).toEqual([
    toKg(min, units),
    toKg(max, units),
  ]);
  for (const beyond of [min - 0.01, max + 0.01]) {
    expect(enter(beyond.toFixed(2), { units })).toBe('weightOutOfRange');
  }
});

test('pounds are stored as unrounded kilograms', () => {
  expect(enter('10', { units: 'lb' })).toBe(4.535923700000001);
  expect(formatWeight(10, 'lb', 'es')).toBe('22,05 lb');
  check(fc.property(anyKg, (kg) => void expect(toKg(fromKg(kg, 'lb'), 'lb')).toBeCloseTo(kg, 10)));
});

test('a weight reads as it was typed, to three decimals', () => {
  expect([formatWeight(1.004, 'kg', 'en'), formatWeight(0.455, 'lb', 'en')]).toEqual([
    '1.004 kg',
    '1.003 lb',
  ]);
  check(
    fc.property(fc.integer({ min: 230, max: 120_000 }), anyUnits, (thousandths, units) => {
      const typed = String(thousandths / 1000);
      expect(formatWeightValue(enter(typed, { units }) as number, units, 'en')).toBe(typed);
    }),
  );
});

test('an edit that leaves the weight alone keeps it exactly: 0.455 kg survives lb', () => {
  const property = fc.property(
    anyKg,
    anyUnits,
    fc.constantFrom('en', 'es'),
    (savedKg, units, locale) => {
      const shown = formatWeightValue(savedKg, units, locale);
      expect(parseDecimal(shown)).toBeCloseTo(fromKg(savedKg, units), 1);
      expect(enter(shown, { units, locale, saved: aWeighing(today, savedKg) })).toBe(savedKg);
    },
  );
  fc.assert(property, {
    seed: 5,
    examples: [
      [0.455, 'lb', 'en'],
      [0.1, 'lb', 'es'],
    ],
  });
});

test('the chart spaces its points by date', () => {
  const weighings = ['2027-01-01', '2027-01-02', '2027-01-11'].map((date) => aWeighing(date, 5));
  expect(plotWeights(weighings as any, 'kg').points.map(({ x }) => x)).toEqual([0, 0.1, 1]);
  expect(plotWeights([weighings[0]] as any, 'kg').points[0].x).toBe(0.5);
});

test('any weights fit inside the chart, on 2 to 5 distinct labels', () => {
  check(
    fc.property(fc.array(anyKg, { minLength: 1 }), anyUnits, (weights, units) => {
      const weighings = weights.map((kg, day) => aWeighing(addDays(today, day), kg));
      const { points, ticks } = plotWeights(weighings as any, units);
      for (const { y } of points) expect(Math.abs(y - 0.5)).toBeLessThan(0.5 + 1e-9);
      expect(new Set(ticks.map(({ value }) => value.toFixed(3))).size).toBe(ticks.length);
      expect([2, 3, 4, 5]).toContain(ticks.length);
    }),
  );
});
