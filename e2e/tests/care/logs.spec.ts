import { expect, test } from '@playwright/test';

import { button, openApp, storedPhotos, storedRecords } from '../../support/app';
import { pickPhoto, plainJpeg } from '../../support/photos';
import { aPet, aReminder, aWeighing } from '../../support/records';
import { expectHeading, field, NOW, setClock, shown, tap, ZONE } from './steps';

test.use({ timezoneId: ZONE });
test.beforeEach(({ page }) => setClock(page));

const pets = [aPet()];

test('a health entry is added, edited and deleted, under the disclaimer', async ({ page }) => {
  await openApp(page, '/pet/rex/health', { records: { pets } });
  await expect(page.getByTestId('disclaimer').filter({ visible: true })).toBeInViewport();
  await tap(page, 'Add entry');
  await expect(field(page, 'Type').locator('option')).toHaveCount(8);
  await field(page, 'Type').selectOption('Weight');
  await field(page, 'Weight (kg)').fill('121');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a weight from 0.1 to 120 kg.');
  await field(page, 'Weight (kg)').fill('4,5');
  await tap(page, 'Save');

  await tap(page, /^Weight · 4.5 kg/);
  await field(page, 'Date').fill('2027-03-01');
  await tap(page, 'Save');
  await tap(page, /1 Mar 2027/);
  await tap(page, 'Delete entry');
  await tap(page, 'Delete');
  await expectHeading(page, 'No entries yet');
});

test('editing in lb states limits in lb, and leaves 0.455 kg as it was', async ({ page }) => {
  const records = { pets, entries: [aWeighing('2027-03-01', 0.455)] };
  await openApp(page, '/pet/rex/health', { records, settings: { units: 'lb' } });
  await tap(page, /^Weight · 1.003 lb/);
  await field(page, 'Weight (lb)').fill('300');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a weight from 0.23 to 264.55 lb.');
  await field(page, 'Weight (lb)').fill('1.003');
  await field(page, 'Notes (optional)').fill('Edited');
  await tap(page, 'Save');
  await expectHeading(page, 'Health log');
  expect(await storedRecords(page, 'entries')).toMatchObject([
    { weightKg: 0.455, notes: 'Edited' },
  ]);
});

test('Schedule next asks for the vet’s date, which cannot be before the dose', async ({ page }) => {
  await openApp(page, '/pet/rex/health', { records: { pets } });
  await tap(page, 'Add entry');
  await field(page, 'Title').fill('Rabies');
  await tap(page, 'Save');
  await tap(page, 'Schedule next');
  await expect(field(page, 'Due date')).toHaveValue('');
  await field(page, 'Due date').fill('2027-03-09');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('before the dose');
  await field(page, 'Due date').fill('2028-03-10');
  await tap(page, 'Save');
  await expectHeading(page, 'Health log');
  expect(await storedRecords(page, 'reminders')).toMatchObject([
    { type: 'vaccination', title: 'Rabies', enabled: true, anchorDate: '2028-03-10' },
  ]);

  await tap(page, /^Rabies/);
  await field(page, 'Notes (optional)').fill('Only the notes change');
  await tap(page, 'Save');
  await expectHeading(page, 'Health log');

  await tap(page, 'Add entry');
  await field(page, 'Type').selectOption('Deworming');
  await tap(page, 'Save');
  await tap(page, 'Not now');
  await expectHeading(page, 'Health log');
  expect(await storedRecords(page, 'entries')).toHaveLength(2);
});

test('Schedule next moves the reminder that the owner chooses, and no other', async ({ page }) => {
  const reminders = ['Vaccination', 'Rabies booster', 'Rabies vaccination'].map((title, index) =>
    aReminder({ id: title, title, type: 'vaccination', dueAt: NOW + index * 3_600_000 }),
  );
  await openApp(page, '/pet/rex/entry', { records: { pets, reminders } });
  await field(page, 'Title').fill('Rabies vaccination');
  await tap(page, 'Save');
  await expect(button(page, /^Move/)).toHaveText([/Rabies vaccination/, /“Vaccination/, /booster/]);
  await tap(page, /^Move “Rabies booster”/);
  await field(page, 'Due date').fill('2028-03-10');
  await tap(page, 'Save');
  await expect(shown(page, 'Reminder saved')).toBeVisible();
  expect(await storedRecords(page, 'reminders')).toMatchObject([
    reminders[0],
    { title: 'Rabies booster', anchorDate: '2028-03-10' },
    reminders[2],
  ]);
});

test('a reminder is made to repeat, switched off and on, and deleted', async ({ page }) => {
  const reminders = [aReminder({ dueAt: NOW + 3_600_000, anchorDay: 10 })];
  await openApp(page, '/pet/rex/reminders', { records: { pets, reminders } });
  await expect(shown(page, 'Alerts need the phone app')).toBeVisible();
  await tap(page, /^Worming tablet/);
  await field(page, 'Time').fill('18:30');
  await field(page, 'Repeat').selectOption('In weeks');
  await field(page, 'Every how many weeks?').fill('0');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 365.');
  await field(page, 'Every how many weeks?').fill('2');
  await tap(page, 'Save');
  await expect(button(page, /Today, 18:30\sEvery 2 weeks/)).toBeVisible();

  const toggle = page.getByRole('switch', { name: 'Worming tablet' });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  expect(await storedRecords(page, 'reminders')).toMatchObject([{ enabled: false }]);
  await toggle.click();
  await expect(toggle).toBeChecked();

  await tap(page, /^Worming tablet/);
  await tap(page, 'Delete reminder');
  await tap(page, 'Delete');
  await expectHeading(page, 'No reminders yet');
});

test('a moment is added, saved to the gallery, edited and deleted with its photo', async ({
  page,
}) => {
  await openApp(page, '/pet/rex/growth', { records: { pets } });
  await expect(shown(page, /Save the important ones to your gallery/)).toBeVisible();
  await tap(page, 'Add moment');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Add a photo or a caption.');
  await pickPhoto(page, await plainJpeg());
  await expect(page.getByRole('alert')).toBeHidden();
  await page.getByRole('switch', { name: /Milestone/ }).click();
  await tap(page, 'Save');

  const download = page.waitForEvent('download');
  await tap(page, 'Save to gallery');
  expect((await download).suggestedFilename()).toMatch(/\.jpg$/);

  await tap(page, /10 Mar 2027\sMilestone/);
  await field(page, 'Caption').fill('First swim');
  await tap(page, 'Save');
  await tap(page, /First swim/);
  expect(await storedPhotos(page)).toHaveLength(2);
  await tap(page, 'Delete moment');
  await tap(page, 'Delete');
  await expectHeading(page, 'No moments yet');
  expect(await storedPhotos(page)).toEqual([]);
});
