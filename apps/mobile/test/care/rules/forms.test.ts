import { entryForm } from '@/lib/rules/forms/entryForm';
import { momentForm } from '@/lib/rules/forms/momentForm';
import { petForm, petOriginParams, petValues } from '@/lib/rules/forms/petForm';
import { reminderForm, reminderValues, valuesToFollow } from '@/lib/rules/forms/reminderForm';
import { afterDone, matchingReminder } from '@/lib/rules/reminders';

import { aMoment, anEntry, aPet, aReminder, at } from '../../support/records';

const today = '2027-03-10';
const monthly = aReminder({ dueAt: at('2027-03-31 09:00'), repeatUnit: 'month' });

const FORMS = {
  pet: [petForm(today), petValues(aPet())],
  entry: [entryForm({ today, units: 'kg', locale: 'en' }), { ...anEntry(), weight: '' }],
  reminder: [reminderForm(), reminderValues(monthly)],
  moment: [momentForm(today), aMoment()],
} as const;

const submit = (form: keyof typeof FORMS, change: object) =>
  FORMS[form][0].safeParse({ ...FORMS[form][1], ...change });

test.each([
  ['pet', 'name', '', 'nameMissing'],
  ['pet', 'name', '   ', 'nameMissing'],
  ['pet', 'name', 'a'.repeat(41), 'nameTooLong'],
  ['pet', 'birthday', '2027-03-11', 'dateInFuture'],
  ['pet', 'birthday', '1997-03-09', 'birthdayTooOld'],
  ['pet', 'birthday', '2023-02-29', 'dateMissing'],
  ['pet', 'notes', 'a'.repeat(2001), 'notesTooLong'],
  ['entry', 'title', ' ', 'titleMissing'],
  ['entry', 'title', 'a'.repeat(61), 'titleTooLong'],
  ['entry', 'date', '0020-01-01', 'dateMissing'],
  ['entry', 'date', '2027-03-11', 'dateInFuture'],
  ['reminder', 'date', '', 'dateMissing'],
  ['reminder', 'time', '', 'timeMissing'],
  ['reminder', 'repeatEvery', '0', 'repeatOutOfRange'],
  ['reminder', 'repeatEvery', '366', 'repeatOutOfRange'],
  ['reminder', 'repeatEvery', '1.5', 'repeatOutOfRange'],
  ['moment', 'caption', 'a'.repeat(501), 'captionTooLong'],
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

test('a weekly reminder that is made monthly repeats on the date that it shows', () => {
  const weekly = aReminder({ dueAt: at('2027-03-24 09:00'), anchorDay: 3, repeatUnit: 'week' });
  const fields = reminderForm(weekly).parse({ ...reminderValues(weekly), repeatUnit: 'month' });
  expect(afterDone({ ...weekly, ...fields }, weekly.dueAt).dueAt).toBe(at('2027-04-24 09:00'));
});

test('a link to the Pet Editor cannot name a path or another species’ breed', () => {
  expect(petOriginParams.parse({ species: 'cat', breedId: 'pug', photo: '../x.jpg' })).toEqual({
    species: 'cat',
    breedId: '',
  });
});

describe('Schedule next', () => {
  const rabies = anEntry({ type: 'vaccination', title: 'Rabies' });
  const booster = { ...monthly, type: 'vaccination' as const, title: 'rabies booster' };

  test('suggests no date, for a new reminder or a moved one', () => {
    expect(valuesToFollow(rabies)).toMatchObject({ title: 'Rabies', date: '', repeatUnit: 'none' });
    expect(valuesToFollow(rabies, { ...booster, enabled: false })).toMatchObject({
      date: '',
      repeatUnit: 'month',
      enabled: true,
    });
  });

  test('offers to move only the same pet’s reminder for the same thing', () => {
    const others = [
      { ...booster, petId: 'tom' },
      { ...booster, title: 'Distemper' },
      { ...booster, type: 'other' as const },
    ];
    expect(matchingReminder(rabies, others)).toBeUndefined();
    expect(matchingReminder(rabies, [...others, booster])).toBe(booster);
  });
});
