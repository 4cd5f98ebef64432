import { tips } from '@petbreed/catalog/tips';
import { expect, test } from '@playwright/test';

import { button, openApp, openTab, storedPhotos, storedRecords } from '../../support/app';
import { plainJpeg } from '../../support/photos';
import { anIdentification, aPet, aReminder, aWeighing } from '../../support/records';
import { choose, expectHeading, field, NOW, setClock, shown, tap, ZONE } from './steps';

test.use({ timezoneId: ZONE });
test.beforeEach(({ page }) => setClock(page));

const HOUR = 3_600_000;
const pets = [aPet({ breedId: 'beagle', birthday: '2024-03-10' })];

test('acceptance check 3: a Beagle has the same four dog tips all day', async ({ page }) => {
  async function tipsAt(now: number) {
    await setClock(page, now);
    await page.reload();
    await expect(page.getByTestId('tip')).toHaveCount(4);
    const texts = await page.getByTestId('tip').allTextContents();
    return texts.map((text) => tips.find((tip) => tip.text === text)!);
  }
  await openApp(page, '/', { records: { pets } });
  await expect(page.getByTestId('disclaimer')).toBeInViewport();

  const morning = await tipsAt(NOW - 11 * HOUR);
  expect(await tipsAt(NOW + 11 * HOUR)).toEqual(morning);
  expect(morning.map(({ category }) => category)).toEqual([
    'feeding',
    'grooming',
    'exercise',
    'coat',
  ]);
  for (const { species, ageBand } of morning) {
    expect(`${species} ${ageBand}`).toMatch(/^(dog|any) (adult|any)$/);
  }
  expect((await tipsAt(NOW + 13 * HOUR)).filter((tip) => morning.includes(tip))).toEqual([]);
});

test('acceptance check 7: Done on a monthly reminder adds an entry and moves it a month', async ({
  page,
}) => {
  const reminders = [
    aReminder({ dueAt: NOW + 6 * HOUR, anchorDay: 10, anchorTime: '18:00', repeatUnit: 'month' }),
  ];
  await openApp(page, '/', { records: { pets, reminders } });
  await tap(page, /Worming tablet/);
  await button(page, 'Done').dblclick();

  await expect(shown(page, 'No reminders in the next 7 days.')).toBeVisible();
  expect(await storedRecords(page, 'entries')).toMatchObject([
    { petId: 'rex', type: 'deworming', title: 'Worming tablet', date: '2027-03-10' },
  ]);
  // The clocks go forward in between, and it is still due at six in the evening.
  expect(await storedRecords(page, 'reminders')).toMatchObject([
    { dueAt: Date.parse('2027-04-10T18:00-07:00'), enabled: true },
  ]);
});

test('reminders are listed by due date with overdue ones marked, and can be snoozed', async ({
  page,
}) => {
  const due = (title: string, hours: number) =>
    aReminder({ id: title, title, dueAt: NOW + hours * HOUR, anchorTime: '07:15' });
  const reminders = [due('Soon', 30), due('Far', 8 * 24), due('Late', -400 * 24)];
  await openApp(page, '/', { records: { pets, reminders } });
  const rows = page.getByTestId('due-reminder');
  await expect(rows).toHaveText([/Late.*Overdue/, /Soon.*Tomorrow/]);

  await rows.first().click();
  await tap(page, 'Snooze 1 day');
  await expect(rows).toHaveText([/Late.*Tomorrow, 07:15/, /Soon/]);
  await rows.first().click();
  await tap(page, 'Open pet');
  await expectHeading(page, 'Rex');
});

test('a daily reminder that is snoozed late and done late misses no day', async ({ page }) => {
  const la = (time: string) => Date.parse(`2027-01-${time}-08:00`);
  const daily = aReminder({ dueAt: la('11T08:00'), anchorTime: '08:00', repeatUnit: 'day' });
  await setClock(page, la('12T20:30'));
  await openApp(page, '/', { records: { pets, reminders: [daily] } });
  await tap(page, /Worming tablet/);
  await tap(page, 'Snooze 1 day');
  await expect(page.getByRole('status')).toContainText(/Snoozed · Tomorrow, 08:00/);

  await setClock(page, la('13T20:40'));
  await page.reload();
  await tap(page, /Worming tablet/);
  await tap(page, 'Done');
  await expect(button(page, /Worming tablet\sTomorrow, 08:00/)).toBeVisible();
});

test('an empty Today leads to Identify too', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Identify a photo');
  await expect(button(page, 'Take photo')).toBeVisible();
});

test.describe('on an American phone', () => {
  test.use({ locale: 'en-US' });

  test('all of the seventh day is due soon, in that region’s form', async ({ page }) => {
    const reminders = [aReminder({ dueAt: Date.parse('2027-03-17T15:00-07:00') })];
    await openApp(page, '/', { records: { pets, reminders } });
    await expect(page.getByTestId('due-reminder')).toContainText(/Mar 17, 2027, 3:00\sPM/);
  });
});

test('titles that the app filled in follow the language, and typed ones stay', async ({ page }) => {
  const reminders = [
    aReminder({ id: 'filled', type: 'bath', title: 'Bath', dueAt: NOW }),
    aReminder({ id: 'typed', type: 'other', title: 'Bath', dueAt: NOW + HOUR }),
  ];
  const entries = [aWeighing('2027-03-01', 4.5, { id: 'weight' })];
  await openApp(page, '/', { records: { pets, reminders, entries }, settings: { language: 'es' } });
  await expect(page.getByTestId('due-reminder')).toHaveText([/Rex · Baño/, /Rex · Bath/]);
  await page.goto('/pet/rex/reminder?recordId=filled');
  await expect(field(page, 'Título')).toHaveValue('Baño');
  await page.goto('/pet/rex/entry?recordId=weight');
  await expect(field(page, 'Título')).toHaveValue('Peso');
  await expect(field(page, 'Peso (kg)')).toHaveValue('4,5');
});

test('choosing Spanish translates the interface and the tips, and lasts', async ({ page }) => {
  await openApp(page, '/settings', { records: { pets } });
  await choose(page, 'Language', 'Español');
  await expectHeading(page, 'Ajustes');
  await page.goto('/');
  await expect(shown(page, 'Beagle · 3 años')).toBeVisible();
  const texts = await page.getByTestId('tip').allTextContents();
  expect(texts.map((text) => tips.some((tip) => tip.text === text))).toEqual(Array(4).fill(false));
});

test('Delete all data needs DELETE typed, and returns the app to its first launch', async ({
  page,
}) => {
  const records = { pets, identifications: [anIdentification()] };
  await openApp(page, '/', { records, photos: { 'result.jpg': await plainJpeg() } });
  await openTab(page, 'Settings');
  await tap(page, 'Delete all data');
  await field(page, 'Type DELETE to confirm').fill('delete');
  await expect(button(page, 'Delete everything')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await tap(page, 'Delete everything');

  await expect(shown(page, 'All data was deleted')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  expect(await storedPhotos(page)).toEqual([]);
  await tap(page, 'Got it');
  await expectHeading(page, 'Today');
  await expect(button(page, 'Add your first pet')).toBeVisible();
});

test('a damaged record is reported at launch and in Settings', async ({ page }) => {
  await openApp(page, '/', { records: { pets: [...pets, { id: 'damaged' }] } });
  await expect(page.getByRole('status')).toContainText('1 saved item could not be read');
  await openTab(page, 'Settings');
  await expect(shown(page, /Damaged data is kept/)).toBeVisible();
});
