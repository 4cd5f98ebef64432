/** @jest-environment ./test/support/zoneEnvironment.js */
import fc from 'fast-check';

import { ageBandOn, ageOn } from '@/lib/rules/age';
import { dailyTips } from '@/lib/rules/dailyTips';
import * as dates from '@/lib/rules/dates';
import { afterDone, entryForDone } from '@/lib/rules/turns';

import { aPet, aReminder, at } from '../../support/records';

declare function setTimeZone(zone: string): void;

const { addDays, addMonths, DAY_MS, dayNumber, toClockTime, toInstant, toIsoDate } = dates;
const check = (property: fc.IProperty<any>) => fc.assert(property, { seed: 7, numRuns: 300 });

const anyDate = fc.nat(8 * 365).map((days) => addDays('2023-01-01', days));
/** From 04:00, since the hour that a clock change skips has a test of its own. */
const anyTime = fc
  .integer({ min: 4 * 60, max: 24 * 60 - 1 })
  .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));
const anyRepeating = fc
  .tuple(
    anyDate,
    anyTime,
    fc.constantFrom('day', 'week', 'month'),
    fc.integer({ min: 1, max: 365 }),
  )
  .map(([date, time, repeatUnit, repeatEvery]) =>
    aReminder({ dueAt: toInstant(date, time), repeatUnit, repeatEvery }),
  );

describe.each([
  ['America/Los_Angeles', -8],
  ['Pacific/Kiritimati', 14],
  ['Europe/Madrid', 1],
  // Its clocks change at midnight, so one date a year has no 00:00.
  ['America/Santiago', -3],
])('in %s', (zone, januaryOffset) => {
  beforeAll(() => setTimeZone(zone));

  test('the zone is really in force', () => {
    expect(-new Date(2027, 0, 15).getTimezoneOffset() / 60).toBe(januaryOffset);
  });

  test('a date and time survive the trip through a timestamp', () => {
    check(
      fc.property(anyDate, anyTime, (date, time) => {
        const instant = toInstant(date, time);
        expect([toIsoDate(instant), toClockTime(instant)]).toEqual([date, time]);
        expect(dayNumber(addDays(date, 1)) - dayNumber(date)).toBe(1);
      }),
    );
  });

  test('dates and times are shown as the local calendar and clock read', () => {
    expect(dates.formatDate('2024-03-01', 'en')).toBe('Mar 1, 2024');
    expect(dates.formatDate(at('2024-07-01 23:30'), 'en')).toBe('Jul 1, 2024');
    expect(dates.formatTime(at('2024-07-01 23:30'), 'es', null)).toBe('23:30');
  });

  test('Done moves to the first future step, and keeps the time of day', () => {
    const lateness = fc.integer({ min: -10 * DAY_MS, max: 900 * DAY_MS });
    check(
      fc.property(anyRepeating, lateness, (reminder, late) => {
        const { dueAt, repeatUnit, repeatEvery } = reminder;
        const now = dueAt + late;
        const next = afterDone(reminder, now).dueAt;
        expect(next).toBeGreaterThan(Math.max(now, dueAt));
        expect(toClockTime(next)).toBe(toClockTime(dueAt));

        let stepped = afterDone(reminder, dueAt);
        while (stepped.dueAt <= now) stepped = afterDone(stepped, stepped.dueAt);
        expect(next).toBe(stepped.dueAt);

        const [from, to] = [new Date(dueAt), new Date(next)];
        const days = Math.round((next - dueAt) / DAY_MS);
        const months =
          (to.getFullYear() - from.getFullYear()) * 12 + to.getMonth() - from.getMonth();
        expect(
          { day: days, week: days / 7, month: months }[repeatUnit as 'day'] % repeatEvery,
        ).toBe(0);
        const lastDay = new Date(to.getFullYear(), to.getMonth() + 1, 0).getDate();
        if (repeatUnit === 'month') expect(to.getDate()).toBe(Math.min(from.getDate(), lastDay));
      }),
    );
  });

  test('Done is logged on the local date, at either end of the day', () => {
    const logged = (now: string) => entryForDone(aReminder({ dueAt: 0 }), at(now)).date;
    expect([logged('2027-03-01 00:01'), logged('2027-03-01 23:59')]).toEqual([
      '2027-03-01',
      '2027-03-01',
    ]);
  });

  test('tips hold from midnight to midnight, and all four change with the date', () => {
    check(
      fc.property(fc.string({ minLength: 1 }), anyDate, (id, date) => {
        const on = (day: string, time: string) =>
          dailyTips(aPet({ id, breedId: 'beagle' }), undefined, toIsoDate(toInstant(day, time)));
        expect(on(date, '00:00')).toEqual(on(date, '23:59'));
        const tomorrow = on(addDays(date, 1), '00:00');
        expect(on(date, '23:59').filter((tip) => tomorrow.includes(tip))).toEqual([]);
      }),
    );
  });

  test.each([
    ['dog', 'giant', 7],
    ['dog', 'large', 7],
    ['dog', 'medium', 8],
    ['dog', 'small', 8],
    ['dog', 'any', 8],
    ['cat', 'large', 11],
    ['cat', 'any', 11],
  ] as const)(
    'a %s of size %s is adult at 1 and senior at %i, to the day',
    (species, sizeClass, senior) => {
      check(
        fc.property(anyDate, (birthday) => {
          const bands = [1, senior]
            .map((years) => addMonths(birthday, 12 * years))
            .flatMap((day) => [addDays(day, -1), day])
            .map((today) => ageBandOn({ species, sizeClass, birthday }, today));
          expect(bands).toEqual(['young', 'adult', 'adult', 'senior']);
        }),
      );
    },
  );

  test('age never goes backwards', () => {
    const rank = ({ unit, count }: any) => ['week', 'month', 'year'].indexOf(unit) * 100 + count;
    check(
      fc.property(anyDate, fc.nat(800), (birthday, days) => {
        const on = (later: number) => rank(ageOn(birthday, addDays(birthday, later)));
        expect(on(days + 1)).toBeGreaterThanOrEqual(on(days));
      }),
    );
  });
});

describe('across a clock change', () => {
  beforeAll(() => setTimeZone('America/Los_Angeles'));
  const daily = (due: string) => aReminder({ dueAt: at(due), repeatUnit: 'day' });

  test.each([
    ['2027-03-13 09:00', 23],
    ['2027-11-06 09:00', 25],
  ])('a daily reminder due %s stays at 09:00, %i hours later', (due, hours) => {
    expect(afterDone(daily(due), at(due)).dueAt).toBe(at(due) + hours * 3_600_000);
  });
});

test.each([
  ['2027-01-01', 'week', 0],
  ['2027-03-31', 'week', 12],
  ['2027-04-01', 'month', 3],
  ['2027-12-31', 'month', 11],
  ['2028-01-01', 'year', 1],
])('born on 1 January 2027, the age on %s is in %ss: %i', (today, unit, count) => {
  expect(ageOn('2027-01-01', today)).toEqual({ unit, count });
});
