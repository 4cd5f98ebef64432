import { install, launch, press, returnToApp, systemNotifications as system, wait } from './phone';

import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { storeRecords } from '../../support/device';
import { aPet, aReminder, at } from '../../support/records';

const NOW = at('2027-03-10 12:00');
const pets = [aPet({ id: 'tom', name: 'Tom', species: 'cat' }), aPet()];
const reminders = [aReminder({ dueAt: at('2027-03-10 18:00') })];
const notificationFor = (petId: string) => ({ identifier: 'x', content: { data: { petId } } });

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function turnWheel(label: string, timestamp: number) {
  await press(label);
  fireEvent(screen.getByTestId('date-picker'), 'change', { nativeEvent: { timestamp } });
  await press(label);
}

test('acceptance check 8: a reminder due in 2 minutes notifies, and a tap opens the pet', async () => {
  await install({ pets });
  system.permission = { status: 'undetermined', granted: false, canAskAgain: true };
  await launch('/pet/rex/reminder');
  await turnWheel('Due date', NOW);
  await turnWheel('Time', at('2027-03-10 12:02'));
  await press('Save');
  expect(screen).toHavePathname('/');

  await wait(at('2027-03-10 12:02') - Date.now() - 1000);
  system.deliverDue();
  await wait(1000);
  expect(system.showing.size).toBe(0);

  system.deliverDue();
  await wait(10);
  const [shown] = system.showing.values();
  expect(shown).toMatchObject({
    content: { title: 'Rex', body: 'Vaccination' },
    trigger: { type: 'date', channelId: 'reminders' },
  });

  act(() => system.tap(shown));
  await wait(100);
  expect(screen).toHavePathname('/pet/rex');
  expect(screen.getByRole('heading', { name: 'Vaccination' })).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByRole('heading', { name: 'Rex' })).toBeOnTheScreen();
});

describe('a tapped notification', () => {
  const daily = aReminder({ dueAt: at('2027-03-10 11:00'), repeatUnit: 'day' });
  const other = aReminder({ id: 'other', title: 'Bath', dueAt: at('2027-03-10 11:30') });
  const tomorrow = `reminder@${at('2027-03-11 11:00')}`;
  const alert = { ...notificationFor('rex'), identifier: `reminder@${daily.dueAt}` };

  async function tap() {
    act(() => system.tap(alert));
    await wait(1000);
  }

  test.each([
    ['Done', 1],
    ['Snooze 1 day', 0],
  ])('offers %s for its own reminder, from a cold start', async (answer, entries) => {
    await install({ pets, reminders: [other, daily] });
    system.tap(alert);
    await launch();
    await press(answer);
    expect(screen).toHavePathname('/pet/rex');
    expect(storeRecords().entries).toHaveLength(entries);
    expect([...system.scheduled.keys()]).toEqual([tomorrow]);
  });

  test('opens the sheet on a profile that is already open, until its turn is dealt with', async () => {
    await install({ pets, reminders: [daily] });
    await launch('/pet/rex');
    await tap();
    await press('Close');
    await tap();
    await press('Done');
    await tap();
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });

  test.each([
    ['/settings', 'Delete all data', 'Delete all data?', '/settings'],
    ['/', /Bath/, 'Bath', '/'],
    ['/pet/rex/entry', 'Save', 'Saved. Schedule the next one?', '/'],
  ])('dismisses a sheet that is open on %s', async (path, opener, title, behind) => {
    await install({ pets, reminders: [other, daily] });
    await launch(path);
    await press(opener);
    const sheet = () => screen.queryByRole('heading', { name: title, includeHiddenElements: true });
    expect(sheet()).not.toBeNull();
    await tap();
    await wait(1000);
    expect(sheet()).toBeNull();
    expect(screen).toHavePathname('/pet/rex');
    await press('Snooze 1 day');
    expect([...system.scheduled.keys()]).toEqual([tomorrow]);
    await press('Back');
    expect(screen).toHavePathname(behind);
  });

  test('answered on top of its own editor is not taken back by Save', async () => {
    await install({ pets, reminders: [daily] });
    await launch('/pet/rex/reminder?recordId=reminder');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Half a tablet');
    await tap();
    await press('Done');
    await press('Back');
    await press('Save');
    expect(storeRecords().reminders).toMatchObject([
      { title: 'Half a tablet', notificationId: tomorrow },
    ]);
  });
});

test.each([
  [1, 'Nothing else scheduled'],
  [4, /Tablet 3/],
])('a profile with %i overdue reminders names each once', async (count, underReminders) => {
  const overdue = Array.from({ length: count }, (_, n) =>
    aReminder({ id: `${n}`, title: `Tablet ${n}`, dueAt: at('2027-03-09 08:00') + n }),
  );
  await install({ pets, reminders: overdue });
  await launch('/pet/rex');
  expect(screen.getAllByText(/Tablet/)).toHaveLength(count);
  const row = screen.getByRole('button', { name: /Reminders/ });
  expect(within(row).getByText(underReminders)).toBeOnTheScreen();
});

test('a reminder that was done and is given a new date is switched on again', async () => {
  await install({ pets, reminders: [{ ...reminders[0], enabled: false, lastDoneAt: NOW }] });
  await launch('/pet/rex/reminder?recordId=reminder');
  await turnWheel('Due date', at('2027-06-01 12:00'));
  expect(screen.getByText(/Saving switches it back on/)).toBeOnTheScreen();
  await press('Save');
  expect([...system.scheduled.keys()]).toEqual([`reminder@${at('2027-06-01 18:00')}`]);
});

test('a tap that starts the app opens the pet, with Today behind it, and only once', async () => {
  await install({ pets });
  system.tap(notificationFor('rex'));
  await launch();
  expect(screen).toHavePathname('/pet/rex');
  expect(system.lastResponse).toBeNull();
  await press('Back');
  expect(screen).toHavePathname('/');
});

test('a tap for a deleted pet says so, and goes nowhere', async () => {
  await install({ pets });
  system.tap(notificationFor('gone'));
  await launch();
  expect(screen).toHavePathname('/');
  expect(screen.getByText('This pet’s profile no longer exists')).toBeOnTheScreen();
});

test('Done dismisses a notification that is showing', async () => {
  await install({ pets, reminders });
  await launch();
  jest.setSystemTime(reminders[0].dueAt);
  system.deliverDue();
  await returnToApp();
  expect(system.showing.size).toBe(1);

  await press(/Worming tablet/);
  await press('Done');
  expect(storeRecords().entries).toHaveLength(1);
  expect(system.showing.size).toBe(0);
});

test('with permission denied, reminders show under a banner that clears once it is granted', async () => {
  await install({ pets, reminders });
  system.permission = { status: 'denied', granted: false, canAskAgain: false };
  await launch();
  expect(screen.getByText('Rex · Worming tablet')).toBeOnTheScreen();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  system.permission = { status: 'granted', granted: true, canAskAgain: true };
  await returnToApp();
  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(system.scheduled.size).toBe(1);
});
