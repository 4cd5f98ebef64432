import { entryForm } from '@/lib/rules/forms/entryForm';
import { momentForm } from '@/lib/rules/forms/momentForm';
import { petForm, petOriginParams, petValues } from '@/lib/rules/forms/petForm';
import {
  newReminderValues,
  reminderForm,
  reminderValues,
  valuesToMove,
} from '@/lib/rules/forms/reminderForm';
import { offersScheduleNext, remindersToMove } from '@/lib/rules/reminders';

import { aMoment, anEntry, aPet, aReminder, at } from '../../support/records';

const today = '2027-03-10';
const monthly = aReminder({ dueAt: at('2027-03-31 09:00'), repeatUnit: 'month' });

const FORMS = {
  pet: [petForm(today), petValues(aPet())],
  entry: [
    entryForm({ today, units: 'kg', locale: 'en', birthday: '2024-03-01' }),
    { ...anEntry(), weight: '' },
  ],
  reminder: [reminderForm(), reminderValues(monthly)],
  moment: [momentForm(today), aMoment()],
} as const;

const submit = (form: keyof typeof FORMS, change: object) =>
  FORMS[form][0].safeParse({ ...FORMS[form][1], ...change });

test.each([
  ['pet', 'name', '', 'nameMissing'],
  ['pet', 'name', '   ', 'nameMissing'],
  ['pet', 'name', '\u200b', 'nameMissing'],
  ['pet', 'name', '\u200d \u2060\u00ad\u202e\ufe0f\u3164\u2800\u{e0041}\u0007', 'nameMissing'],
  ['pet', 'name', 'a'.repeat(41), 'nameTooLong'],
  ['pet', 'birthday', '2027-03-11', 'dateInFuture'],
  ['pet', 'birthday', '1997-03-09', 'birthdayTooOld'],
  ['pet', 'birthday', '2023-02-29', 'dateMissing'],
  ['pet', 'notes', 'a'.repeat(2001), 'notesTooLong'],
  ['entry', 'title', ' ', 'titleMissing'],
  ['entry', 'title', 'a'.repeat(61), 'titleTooLong'],
  ['entry', 'date', '0020-01-01', 'dateMissing'],
  ['entry', 'date', '2027-03-11', 'dateInFuture'],
  ['entry', 'date', '2024-02-29', 'dateBeforeBirth'],
  ['reminder', 'title', '\u200b', 'titleMissing'],
  ['reminder', 'date', '', 'dateMissing'],
  ['reminder', 'time', '', 'timeMissing'],
  ['reminder', 'repeatEvery', '0', 'repeatOutOfRange'],
  ['reminder', 'repeatEvery', '366', 'repeatOutOfRange'],
  ['reminder', 'repeatEvery', '1.5', 'repeatOutOfRange'],
  ['moment', 'caption', 'a'.repeat(501), 'captionTooLong'],
  ['moment', 'caption', '\u200b', 'momentEmpty'],
  ['moment', 'caption', ' ', 'momentEmpty'],
] as const)('%# the %s form refuses a bad %s', (form, field, value, message) => {
  expect(submit(form, { [field]: value }).error?.issues[0]).toMatchObject({
    path: [field],
    message,
  });
});

test.each([
  ['pet', { name: ` ${'🐕'.repeat(40)} ` }, { name: '🐕'.repeat(40) }],
  ['pet', { name: 'e\u0301'.repeat(40) }, {}],
  ['pet', { name: '🐕‍🦺❤️' }, { name: '🐕‍🦺❤️' }],
  ['pet', { birthday: today }, { birthday: today }],
  ['pet', { birthday: '1997-03-10' }, { birthday: '1997-03-10' }],
  ['pet', { species: 'cat', breedId: 'beagle' }, { breedId: null }],
  ['entry', { title: 'a'.repeat(60), weight: 'left over' }, { weightKg: null }],
  ['reminder', { repeatEvery: ' 365 ' }, { repeatEvery: 365 }],
  ['reminder', { repeatUnit: 'none', repeatEvery: 'x' }, { repeatEvery: 1 }],
  ['moment', { caption: 'a'.repeat(500) }, {}],
  ['moment', { caption: '', photoUri: 'a.jpg' }, {}],
] as const)('%# the %s form accepts what is just within its rules', (form, change, fields) => {
  expect(submit(form, change).data).toMatchObject(fields);
});

test('every error shows at once', () => {
  const { error } = submit('entry', { type: 'weight', title: '', date: '', weight: '' });
  expect(error?.issues.map(({ path }) => path[0]).sort()).toEqual(['date', 'title', 'weight']);
});

test.each(['1990-01-01', '2027-03-11'])('a saved date of %s does not bar other edits', (date) => {
  const saved = anEntry({ date });
  const context = { today, units: 'kg', locale: 'en', birthday: '2024-03-01', saved } as const;
  expect(petForm(today, date).parse(petValues(aPet({ birthday: date }))).birthday).toBe(date);
  expect(entryForm(context).parse({ ...saved, weight: '' }).date).toBe(date);
  expect(momentForm(today, date).parse(aMoment({ date })).date).toBe(date);
});

test('a link to the Pet Editor cannot name a path or another species’ breed', () => {
  expect(petOriginParams.parse({ species: 'cat', breedId: 'pug', photo: '../x.jpg' })).toEqual({
    species: 'cat',
    breedId: '',
  });
});

describe('Schedule next', () => {
  const rabies = anEntry({ type: 'vaccination', title: 'Rabies vaccination' });
  const jab = (title: string, fields = {}) =>
    aReminder({ dueAt: monthly.dueAt, type: 'vaccination', title, ...fields });

  test('suggests no date, for a new reminder or a moved one', () => {
    expect(newReminderValues(rabies)).toMatchObject({ title: rabies.title, date: '' });
    expect(valuesToMove({ ...monthly, enabled: false })).toMatchObject({
      date: '',
      repeatUnit: 'month',
      enabled: true,
    });
  });

  test('refuses a date before the dose', () => {
    const on = (date: string) =>
      reminderForm(undefined, rabies).safeParse({ ...newReminderValues(rabies), date });
    expect(on('2024-02-29').error?.issues).toMatchObject([{ message: 'dateBeforeDose' }]);
    expect(on(rabies.date).success).toBe(true);
  });

  test('offers every reminder of that pet and type: the same title, then those that are on', () => {
    const reminders = [
      jab('Leptospirosis', { dueAt: 1, enabled: false }),
      jab('Rabies booster'),
      jab('Vaccination', { dueAt: 2 }),
      jab('rabies Vaccination', { enabled: false }),
      jab(rabies.title, { petId: 'tom' }),
      jab(rabies.title, { type: 'other' }),
    ];
    const titleOf = ({ title }: { title: string }) => title;
    expect(remindersToMove(rabies, reminders, titleOf).map(titleOf)).toEqual([
      'rabies Vaccination',
      'Vaccination',
      'Rabies booster',
      'Leptospirosis',
    ]);
  });

  test.each([
    [undefined, true],
    [{ ...rabies, notes: 'Left shoulder' }, false],
    [{ ...rabies, title: 'Rabeis' }, false],
    [{ ...rabies, date: '2024-02-01' }, true],
    [{ ...rabies, type: 'checkup' as const }, true],
  ])('%# is offered only for a dose that is new, or has a new type or date', (before, offered) => {
    expect(offersScheduleNext(rabies, before)).toBe(offered);
  });
});
