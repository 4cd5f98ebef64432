import { i18n } from '@/lib/i18n';
import { DAY_MS } from '@/lib/rules/dates';
import { dueWithin } from '@/lib/rules/reminders';
import { saveEntry } from '@/store/entries';
import { eraseAllData } from '@/store/eraseAll';
import { rescheduleNotifications, useNotificationState } from '@/store/notifications';
import { deletePet, savePet } from '@/store/pets';
import * as actions from '@/store/reminders';

import { createDevice, launchWith, settled, storeRecords } from '../../support/device';
import { anEntry, aPet, aReminder, at } from '../../support/records';

const NOW = at('2027-01-10 12:00');
const DUE = at('2027-01-10 18:00');
const pets = [aPet()];
const once = aReminder({ dueAt: DUE });
const monthly = { ...once, repeatUnit: 'month' as const };
const stored = () => storeRecords().reminders[0];
const setClock = (now: number) => jest.spyOn(Date, 'now').mockReturnValue(now);

beforeEach(() => setClock(NOW));

test('a saved reminder has one notification, whose id it holds', async () => {
  const { notifier } = await launchWith({ pets });
  await actions.saveReminder(once);
  await settled();
  const id = `reminder@${DUE}`;
  expect([...notifier.alerts.values()]).toEqual([
    { id, petId: 'rex', petName: 'Rex', title: once.title, dueAt: DUE },
  ]);
  expect(stored().notificationId).toBe(id);
});

test.each([
  ['Done', () => actions.completeReminder(monthly), at('2027-02-10 18:00')],
  ['Snooze', () => actions.snoozeReminder(monthly), DUE + DAY_MS],
  ['a new date', () => actions.saveReminder({ ...monthly, dueAt: DUE + 60_000 }), DUE + 60_000],
  ['switching off', () => actions.setReminderEnabled(monthly.id, false), null],
  ['deleting', () => actions.deleteReminder(monthly.id), null],
  ['Delete all data', eraseAllData, null],
])('%s cancels the notification, and schedules the next if there is one', async (_, act, next) => {
  const { notifier } = await launchWith({ pets, reminders: [monthly] });
  notifier.calls.length = 0;
  await act();
  await settled();
  expect(notifier.calls).toEqual([
    `cancel reminder@${DUE}`,
    ...(next ? [`schedule reminder@${next}`] : []),
  ]);
  expect(stored()?.notificationId ?? null).toBe(next && `reminder@${next}`);
});

test('Done logs one entry and switches a one-off reminder off', async () => {
  await launchWith({ pets, reminders: [once] });
  await actions.completeReminder(once);
  await settled();
  expect(stored()).toMatchObject({ enabled: false, dueAt: DUE, lastDoneAt: NOW });
  expect(storeRecords().entries).toMatchObject([
    { petId: 'rex', type: once.type, title: once.title, date: '2027-01-10' },
  ]);
});

test('a double tap counts once, and the next occurrence counts again', async () => {
  await launchWith({ pets, reminders: [monthly] });
  await Promise.all([actions.completeReminder(monthly), actions.completeReminder(monthly)]);
  expect(storeRecords().entries).toHaveLength(1);
  expect(stored().dueAt).toBe(at('2027-02-10 18:00'));

  setClock(stored().dueAt);
  await actions.completeReminder(stored());
  await settled();
  expect(storeRecords().entries.map(({ date }) => date)).toEqual(['2027-01-10', '2027-02-10']);
});

describe('Undo', () => {
  test.each([once, monthly, { ...once, type: 'neuter' as const }])(
    '%# takes back all that Done did',
    async (reminder) => {
      const { notifier } = await launchWith({
        pets: [aPet({ neutered: 'no', updatedAt: NOW })],
        reminders: [reminder],
      });
      const before = storeRecords();
      const undo = await actions.completeReminder(reminder);
      await settled();
      await undo!();
      await settled();
      expect(storeRecords()).toEqual(before);
      expect([...notifier.alerts.keys()]).toEqual([`reminder@${DUE}`]);
    },
  );

  test.each([
    ['edited', () => actions.saveReminder({ ...stored(), title: 'New' })],
    ['deleted', () => actions.deleteReminder(monthly.id)],
    ['deleted with its pet', () => deletePet('rex')],
  ])('removes the entry, but leaves a reminder that has been %s', async (_, meanwhile) => {
    await launchWith({ pets, reminders: [monthly] });
    const undo = await actions.completeReminder(monthly);
    await meanwhile();
    await settled();
    const { reminders } = storeRecords();
    await undo!();
    expect(storeRecords()).toMatchObject({ reminders, entries: [] });
  });
});

test.each([
  ['logging a neutering', () => saveEntry(anEntry({ type: 'neuter' })), 'yes'],
  ['Done on one', () => actions.completeReminder(once), 'yes'],
  ['snoozing one', () => actions.snoozeReminder(once), 'no'],
  ['logging a check-up', () => saveEntry(anEntry()), 'no'],
])('after %s, the profile says whether the pet is neutered', async (_, act, neutered) => {
  await launchWith({ pets: [aPet({ neutered: 'no' })], reminders: [{ ...once, type: 'neuter' }] });
  await act();
  expect(storeRecords().pets).toMatchObject([{ neutered }]);
});

test('a title that the app filled in alerts in the current language, and the user’s as typed', async () => {
  const reminders = [{ ...once, id: 'filled', title: 'Deworming' }, once];
  const { notifier } = await launchWith({ pets, reminders });
  await i18n.changeLanguage('es');
  await rescheduleNotifications();
  await i18n.changeLanguage('en');
  expect([...notifier.alerts.values()]).toMatchObject([
    { title: 'Desparasitación' },
    { title: 'Worming tablet' },
  ]);
});

test.each(['permissionStatus', 'list', 'schedule'] as const)(
  'while the system hangs in %s, saves finish, a banner follows, and Retry recovers',
  async (call) => {
    const { notifier } = await launchWith({ pets });
    jest.useFakeTimers({ now: NOW });
    jest.spyOn(notifier, call).mockReturnValueOnce(new Promise<never>(() => {}));
    await actions.saveReminder(once);
    await jest.advanceTimersByTimeAsync(15_000);
    expect([notifier.alerts.size, useNotificationState.getState().failed]).toEqual([0, true]);

    await rescheduleNotifications();
    expect([notifier.alerts.size, useNotificationState.getState().failed]).toEqual([1, false]);
    jest.useRealTimers();
  },
);

test('the soonest 60 are scheduled, and topped up after an edit and as time passes', async () => {
  const reminders = Array.from({ length: 70 }, (_, day) =>
    aReminder({ id: `r${day}`, dueAt: DUE + day * DAY_MS }),
  );
  const { notifier } = await launchWith({ pets, reminders: [...reminders].reverse() });
  const ahead = () =>
    [...notifier.alerts.values()].map(({ dueAt }) => dueAt).filter((due) => due > Date.now());
  const days = (from: number) => reminders.slice(from, from + 60).map(({ dueAt }) => dueAt);
  expect(ahead()).toEqual(days(0));

  await actions.deleteReminder('r0');
  await settled();
  expect(ahead()).toEqual(days(1));
  setClock(NOW + 3 * DAY_MS);
  await rescheduleNotifications();
  expect(ahead()).toEqual(days(3));

  await actions.saveReminder(aReminder({ id: 'sooner', dueAt: Date.now() + 60_000 }));
  await settled();
  expect(ahead()).toHaveLength(60);
});

test.each([-DAY_MS, 4000])('a reminder due in %i ms is saved, but not scheduled', async (lead) => {
  const { notifier } = await launchWith({ pets });
  await actions.saveReminder({ ...once, dueAt: NOW + lead });
  await settled();
  expect(stored().notificationId).toBeNull();
  expect(notifier.calls).toEqual([]);
});

test('a notification that is due stays until its reminder is dealt with', async () => {
  const device = await launchWith({ pets, reminders: [once] });
  setClock(DUE + 1000);
  await device.launch();
  expect(device.notifier.alerts.size).toBe(1);
  await actions.completeReminder(once);
  await settled();
  expect(device.notifier.alerts.size).toBe(0);
});

test('launch schedules afresh what is still listed, and cancels strays', async () => {
  const device = await launchWith({ pets, reminders: [once] });
  device.notifier.alerts.set('stray', {} as any);
  device.notifier.calls.length = 0;
  await device.launch();
  expect(device.notifier.calls).toEqual(['cancel stray', `schedule reminder@${DUE}`]);
});

test('renaming the pet rewords its notification', async () => {
  const { notifier } = await launchWith({ pets, reminders: [once] });
  await savePet(aPet({ name: 'Max' }));
  await settled();
  expect([...notifier.alerts.values()]).toMatchObject([{ petName: 'Max' }]);
});

test('permission is asked with the first reminder, and a refusal loses nothing', async () => {
  const device = await createDevice({ pets });
  const notifier = Object.assign(device.notifier, { permission: 'askable', answer: 'denied' });
  await device.launch();
  expect(notifier.calls).toEqual([]);

  await actions.saveReminder(once);
  await settled();
  await actions.saveReminder(once);
  await settled();
  expect(notifier.calls).toEqual(['ask']);
  expect(stored()).toEqual(once);

  device.notifier.permission = 'granted';
  await rescheduleNotifications();
  expect(notifier.alerts.size).toBe(1);
});

test('if the system refuses one notification, the rest are set and the failure is shown', async () => {
  const device = await createDevice({ pets, reminders: [once, { ...once, id: 'other' }] });
  jest.spyOn(device.notifier, 'schedule').mockRejectedValueOnce(new Error('Refused'));
  await device.launch();
  expect([device.notifier.alerts.size, useNotificationState.getState().failed]).toEqual([1, true]);
  await rescheduleNotifications();
  expect([device.notifier.alerts.size, useNotificationState.getState().failed]).toEqual([2, false]);
});

test('Today lists what is on and due by the end of the seventh day, however overdue, soonest first', () => {
  const due = (id: string, days: number, fields = {}) =>
    aReminder({ id, dueAt: NOW + days * DAY_MS, ...fields });
  const reminders = [
    due('week', 7.499),
    due('later', 7.5),
    due('ancient', -900),
    due('off', 1, { enabled: false }),
    due('petless', 1, { petId: 'gone' }),
  ];
  expect(dueWithin(7, reminders, pets, NOW).map(({ reminder }) => reminder.id)).toEqual([
    'ancient',
    'week',
  ]);
});
