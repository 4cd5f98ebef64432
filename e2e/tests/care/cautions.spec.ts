import { expect, test, type Page } from '@playwright/test';

import { openApp, storedRecords } from '../../support/app';
import { anEntry, aPet, aReminder, aWeighing } from '../../support/records';
import { expectHeading, field, NOW, setClock, shown, tap, ZONE } from './steps';

test.use({ timezoneId: ZONE });
test.beforeEach(({ page }) => setClock(page));

const pets = [aPet({ birthday: '2024-01-01' })];

test('a reminder whose time has passed says so, before and after Save', async ({ page }) => {
  await openApp(page, '/pet/rex/reminder', { records: { pets } });
  await field(page, 'Due date').fill('2027-03-10');
  await expect(shown(page, /This time has passed/)).toBeVisible();
  await field(page, 'Time').fill('13:00');
  await expect(shown(page, /This time has passed/)).toBeHidden();
  await field(page, 'Time').fill('11:00');
  await tap(page, 'Save');
  await expect(page.getByRole('status')).toContainText('Saved as overdue');
});

test('a paused reminder stays off when its time changes, and says so', async ({ page }) => {
  const reminders = [aReminder({ dueAt: NOW, repeatUnit: 'day', enabled: false, lastDoneAt: 1 })];
  await openApp(page, '/pet/rex/reminder?recordId=reminder', { records: { pets, reminders } });
  await field(page, 'Due date').fill('2027-04-01');
  await field(page, 'Time').fill('18:30');
  await expect(shown(page, /This reminder is off/)).toBeVisible();
  await tap(page, 'Save');
  await expect(page.getByRole('status')).toContainText('The reminder is off');
  expect(await storedRecords(page, 'reminders')).toMatchObject([
    { anchorTime: '18:30', enabled: false },
  ]);
});

test('an entry from before the birthday is refused', async ({ page }) => {
  await openApp(page, '/pet/rex/entry?type=bath', { records: { pets } });
  await field(page, 'Date').fill('2023-12-31');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('before this pet’s birthday');
  expect(await storedRecords(page, 'entries')).toEqual([]);
});

test('a birthday after the first entry is pointed out', async ({ page }) => {
  await openApp(page, '/pet/edit?recordId=rex', { records: { pets, entries: [anEntry()] } });
  await field(page, 'Birthday (optional)').fill('2024-03-02');
  await expect(shown(page, 'The health log has entries from before this date.')).toBeVisible();
});

test('changing a Weight entry’s type says what will be lost, and going back keeps it', async ({
  page,
}) => {
  const entries = [aWeighing('2027-03-01', 1.004)];
  await openApp(page, '/pet/rex/health', { records: { pets, entries } });
  await tap(page, /^Weight · 1.004 kg/);
  await field(page, 'Type').selectOption('Bath');
  await expect(shown(page, /saving removes its 1.004 kg/)).toBeVisible();
  await field(page, 'Type').selectOption('Weight');
  await tap(page, 'Save');
  await expectHeading(page, 'Health log');
  expect(await storedRecords(page, 'entries')).toEqual(entries);
});

test('logging a neutering says that it changes the profile, and does', async ({ page }) => {
  await openApp(page, '/pet/rex/health', { records: { pets } });
  await tap(page, 'Add entry');
  await field(page, 'Type').selectOption('Neutering');
  await expect(shown(page, 'Saving also marks Rex as neutered or spayed.')).toBeVisible();
  await tap(page, 'Save');
  await expectHeading(page, 'Health log');
  expect(await storedRecords(page, 'pets')).toMatchObject([{ neutered: 'yes' }]);
});

/** `page.goBack` would wait for a navigation that the form cancels. */
async function pressBrowserBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('the browser’s Back and Reload ask before a changed form is dropped', async ({ page }) => {
  await openApp(page, '/pets', { records: { pets } });
  await tap(page, /^Rex/);
  await tap(page, 'Edit pet');
  await field(page, 'Name').fill('Max');
  await pressBrowserBack(page);
  await tap(page, 'Keep editing');
  await expect(page.getByRole('dialog')).toBeHidden();

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(field(page, 'Name')).toHaveValue('Max');

  await field(page, 'Name').click();
  await pressBrowserBack(page);
  await tap(page, 'Discard');
  await expectHeading(page, 'Rex');
  await expect(page).toHaveURL('/pet/rex');
  await page.goBack();
  await expectHeading(page, 'Pets');
});
