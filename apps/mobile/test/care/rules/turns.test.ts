/** @jest-environment ./test/support/zoneEnvironment.js */
import fc from 'fast-check';

import { DAY_MS } from '@/lib/rules/dates';
import { reminderForm, reminderValues, surpriseIn } from '@/lib/rules/forms/reminderForm';
import { afterDone, afterSnooze } from '@/lib/rules/turns';
import type { Reminder } from '@/lib/storedFormat';

import { aReminder, at } from '../../support/records';

declare function setTimeZone(zone: string): void;

const edit = (reminder: Reminder, change: object = {}): Reminder => ({
  ...reminder,
  ...reminderForm(reminder).parse({ ...reminderValues(reminder), ...change }),
});

/** As the form saves it. `aReminder` alone is as 0.1.0 stored it, with no `anchorDate`. */
const repeating = (due: string, repeatUnit: Reminder['repeatUnit'], repeatEvery = 1) =>
  edit(aReminder({ dueAt: at(due), repeatUnit, repeatEvery }));

const doneOnTime = (reminder: Reminder) => afterDone(reminder, reminder.dueAt);

beforeEach(() => setTimeZone('America/Los_Angeles'));

describe('the next turn counts from the snoozed date', () => {
  test.each([
    ['day', 1, '2027-01-11 08:00', '2027-01-12 20:30', '2027-01-13 08:00', '2027-01-14 08:00'],
    ['day', 1, '2027-01-11 22:00', '2027-01-13 06:00', '2027-01-14 22:00', '2027-01-15 22:00'],
    ['week', 1, '2027-01-11 08:00', '2027-01-12 20:30', '2027-01-13 08:00', '2027-01-20 08:00'],
    ['week', 1, '2027-01-11 08:00', '2027-01-11 20:30', '2027-01-12 08:00', '2027-01-19 08:00'],
    ['month', 12, '2027-01-25 09:00', '2027-03-13 10:00', '2027-03-14 09:00', '2028-03-14 09:00'],
    ['month', 1, '2027-01-31 09:00', '2027-01-31 09:00', '2027-02-01 09:00', '2027-03-01 09:00'],
    // The clocks go forward on 14 March, so 24 hours on is an hour later, for that turn only.
    ['day', 1, '2027-03-13 23:30', '2027-03-13 23:30', '2027-03-15 00:30', '2027-03-15 23:30'],
  ] as const)(
    '%s × %i, due %s and snoozed %s: %s, then %s',
    (unit, every, due, now, then, next) => {
      const snoozed = afterSnooze(repeating(due, unit, every), at(now));
      expect(snoozed.dueAt).toBe(at(then));
      expect(afterDone(snoozed, at(then) + 12.7 * 3_600_000).dueAt).toBe(at(next));
    },
  );
});

test('monthly from 31 January goes to 28 February, then 31 March, even after an edit', () => {
  const february = doneOnTime(repeating('2027-01-31 09:00', 'month'));
  expect(february.dueAt).toBe(at('2027-02-28 09:00'));
  expect(doneOnTime(edit(february, { time: '10:00' })).dueAt).toBe(at('2027-03-31 10:00'));
  expect(doneOnTime(edit(february, { date: '2027-02-27' })).dueAt).toBe(at('2027-03-27 09:00'));
});

test('a time that the clocks skip falls an hour later on that date only, even after an edit', () => {
  const skipped = doneOnTime(repeating('2027-03-13 02:30', 'day'));
  expect(skipped.dueAt).toBe(at('2027-03-14 03:30'));
  expect(doneOnTime(edit(skipped, { title: 'New' })).dueAt).toBe(at('2027-03-15 02:30'));
});

describe.each([
  ['Europe/Madrid', 'America/Los_Angeles', '08:00'],
  ['America/Los_Angeles', 'Europe/Madrid', '20:00'],
  ['Asia/Tokyo', 'America/Los_Angeles', '08:00'],
])('set in %s and done in %s, across midnight from %s', (home, away, time) => {
  test.each([
    ['day', '2027-01-15', '2027-01-16'],
    ['week', '2027-01-15', '2027-01-22'],
    ['month', '2027-02-01', '2027-03-01'],
    ['month', '2027-01-31', '2027-02-28'],
  ] as const)('a %s on from %s is %s', (unit, due, next) => {
    setTimeZone(home);
    const reminder = repeating(`${due} ${time}`, unit);
    setTimeZone(away);
    expect(doneOnTime(reminder).dueAt).toBe(at(`${next} ${time}`));
  });
});

describe('a reminder that 0.1.0 stored', () => {
  const stored = (due: string, fields: Partial<Reminder>) =>
    aReminder({ dueAt: at(due), anchorTime: '08:00', ...fields });

  test.each([
    ['snoozed late', '2027-01-13 20:30', 'day', 1, 11, '2027-01-14 08:00'],
    ['snoozed late', '2027-01-13 20:30', 'week', 1, 11, '2027-01-20 08:00'],
    ['snoozed for weeks', '2027-03-14 20:30', 'month', 12, 25, '2028-03-14 08:00'],
    ['snoozed into February', '2027-02-01 08:00', 'month', 1, 31, '2027-03-01 08:00'],
    ['held back by February', '2027-02-28 08:00', 'month', 1, 31, '2027-03-31 08:00'],
  ] as const)('%s, to %s, carries on by the %s', (_, due, repeatUnit, every, anchorDay, next) => {
    const reminder = stored(due, { repeatUnit, repeatEvery: every, anchorDay });
    expect(doneOnTime(reminder).dueAt).toBe(at(next));
    expect(doneOnTime(edit(reminder, { title: 'New' })).dueAt).toBe(at(next));
  });

  test('keeps its snooze through an edit, and does not make the snooze’s time its own', () => {
    const snoozed = stored('2027-01-13 20:30', { repeatUnit: 'day' });
    expect(edit(snoozed, { title: 'New' }).dueAt).toBe(snoozed.dueAt);
    expect(edit(snoozed, { date: '2027-01-20' }).dueAt).toBe(at('2027-01-20 08:00'));
  });

  test('weekly and then made monthly, repeats on the date that it shows', () => {
    const weekly = stored('2027-04-30 08:00', { repeatUnit: 'week', anchorDay: 31 });
    expect(doneOnTime(edit(weekly, { repeatUnit: 'month' })).dueAt).toBe(at('2027-05-30 08:00'));
  });
});

test.each([
  [{}, { time: '11:59' }, 'passed'],
  [{}, { time: '12:01' }, undefined],
  [{}, { title: 'Overdue, but not moved' }, undefined],
  [{}, { date: '' }, undefined],
  [{ enabled: false }, { time: '13:00' }, 'stillOff'],
  [{ enabled: false }, { time: '13:00', enabled: true }, 'backOn'],
])('at noon, a reminder %j changed by %j is remarked on as %s', (fields, change, remark) => {
  const saved = aReminder({ dueAt: at('2027-03-10 09:00'), ...fields });
  const values = { ...reminderValues(saved), ...change };
  expect(surpriseIn(values, saved, at('2027-03-10 12:00'))).toBe(remark);
});

/** The rules as an owner would keep them on a paper calendar, turning one page at a time. */
class Calendar {
  page = new Date(0);
  time = '';
  dayOfMonth = 0;
  alertsAt = 0;
  unit = 'day';
  every = 1;

  get date() {
    return this.page.toISOString().slice(0, 10);
  }

  write(date: string, time: string) {
    if (date === this.date && time === this.time) return;
    if (date !== this.date) this.dayOfMonth = Number(date.slice(8));
    this.page = new Date(`${date}T00:00Z`);
    this.time = time;
    this.alertsAt = at(`${date} ${time}`);
  }

  turnPage() {
    this.page = new Date(this.page.getTime() + DAY_MS);
  }

  turnMonth() {
    const nextIsFirst = () => new Date(this.page.getTime() + DAY_MS).getUTCDate() === 1;
    do this.turnPage();
    while (this.page.getUTCDate() !== 1);
    while (this.page.getUTCDate() < this.dayOfMonth && !nextIsFirst()) this.turnPage();
  }

  done(now: number) {
    do {
      const count = this.unit === 'week' ? 7 * this.every : this.every;
      for (let n = 0; n < count; n++) this[this.unit === 'month' ? 'turnMonth' : 'turnPage']();
      this.alertsAt = at(`${this.date} ${this.time}`);
    } while (this.alertsAt <= now);
    if (this.unit !== 'month') this.dayOfMonth = this.page.getUTCDate();
  }

  snooze(now: number) {
    const stillPast = this.alertsAt + DAY_MS <= now;
    const today = new Date(now);
    if (stillPast) {
      this.page = new Date(Date.UTC(today.getFullYear(), today.getMonth(), today.getDate()));
    }
    this.turnPage();
    this.dayOfMonth = this.page.getUTCDate();
    this.alertsAt = stillPast ? at(`${this.date} ${this.time}`) : this.alertsAt + DAY_MS;
  }

  repeat(unit: string, every: number) {
    if (this.unit !== 'month') this.dayOfMonth = this.page.getUTCDate();
    Object.assign(this, { unit, every });
  }
}

test('any sequence of Snooze, Done, edits and journeys agrees with a paper calendar', () => {
  const HOUR = 3_600_000;
  const zone = fc.constantFrom(
    'America/Los_Angeles',
    'Europe/Madrid',
    'America/Santiago',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  );
  const time = fc.constantFrom('00:00', '00:30', '02:30', '08:00', '12:00', '20:30', '23:59');
  const date = fc
    .tuple(fc.nat(23), fc.constantFrom(1, 13, 27, 28, 29, 30, 31))
    .map(([month, day]) => new Date(Date.UTC(2027, month, day)).toISOString().slice(0, 10));
  const late = fc.oneof(
    fc.integer({ min: -30 * HOUR, max: 60 * HOUR }),
    fc.integer({ min: 0, max: 90 * DAY_MS }),
  );
  const repeat = fc.record({
    repeatUnit: fc.constantFrom('day', 'week', 'month'),
    repeatEvery: fc.constantFrom('1', '2', '12'),
  });
  const step = fc.oneof(
    { arbitrary: fc.record({ done: late }), weight: 3 },
    { arbitrary: fc.record({ snooze: late }), weight: 2 },
    { arbitrary: fc.record({ zone }), weight: 1 },
    {
      arbitrary: fc.record({ change: fc.oneof(fc.record({ date }), fc.record({ time }), repeat) }),
      weight: 2,
    },
  );

  const start = fc.record({ date, time });
  const steps = fc.array(step, { maxLength: 25, size: 'max' });
  const property = fc.property(zone, start, repeat, steps, (home, first, how, rest) => {
    setTimeZone(home);
    const paper = new Calendar();
    let reminder = aReminder({ dueAt: 0 });
    for (const next of [{ change: { ...first, ...how } }, ...rest] as any[]) {
      const now = reminder.dueAt + (next.done ?? next.snooze ?? 0);
      if ('zone' in next) {
        setTimeZone(next.zone);
      } else if ('change' in next) {
        const { date, time, repeatUnit, repeatEvery } = next.change;
        reminder = edit(reminder, next.change);
        paper.write(date ?? paper.date, time ?? paper.time);
        if (repeatUnit) paper.repeat(repeatUnit, Number(repeatEvery));
      } else {
        reminder = ('done' in next ? afterDone : afterSnooze)(reminder, now);
        paper['done' in next ? 'done' : 'snooze'](now);
        expect(reminder.dueAt).toBeGreaterThan(now);
      }
      expect(reminder.dueAt).toBe(paper.alertsAt);
      expect(reminderValues(reminder)).toMatchObject({ date: paper.date, time: paper.time });
    }
  });
  fc.assert(property, { seed: 14, numRuns: 400 });
});
