import { expect, test } from '@playwright/test';

import { openApp, openTab, storedPhotos, storedRecords } from '../../support/app';
import { pickPhoto, plainJpeg } from '../../support/photos';
import { aMoment, anEntry, aPet, aReminder, aWeighing } from '../../support/records';
import { choose, expectHeading, field, NOW, setClock, shown, tap, ZONE } from './steps';

test.use({ timezoneId: ZONE });
test.beforeEach(({ page }) => setClock(page));

test('acceptance check 2: a pet with an empty name gets an inline error, and is not saved', async ({
  page,
}) => {
  await openApp(page);
  await tap(page, 'Add your first pet');
  await field(page, 'Notes (optional)').fill('Typed before the error');
  await tap(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await expect(field(page, 'Name')).toBeFocused();
  await expect(field(page, 'Notes (optional)')).toHaveValue('Typed before the error');
  expect(await storedRecords(page, 'pets')).toEqual([]);
});

test('a pet is added offline with every field, and is still there after a reload', async ({
  page,
  context,
}) => {
  await openApp(page, '/pets');
  await context.setOffline(true);
  await tap(page, 'Add your first pet');
  await pickPhoto(page, await plainJpeg());
  await expect(page.getByRole('img', { name: 'Chosen photo' })).toBeVisible();
  await field(page, 'Name').fill(' <b>Señor</b> {{x}} ');
  await field(page, 'Breed').selectOption('Beagle');
  await choose(page, 'Species', 'Cat');
  await expect(field(page, 'Breed')).toHaveValue('');
  await field(page, 'Filter the list').fill('maine');
  await expect(field(page, 'Breed').locator('option')).toHaveText(['Mixed/Unknown', 'Maine Coon']);
  await field(page, 'Breed').selectOption('Maine Coon');
  await field(page, 'Birthday (optional)').fill('2027-01-13');
  await choose(page, 'Sex', 'Female');
  await choose(page, 'Neutered or spayed', 'No');
  await page.getByRole('button', { name: 'Save' }).dblclick();

  await expectHeading(page, '<b>Señor</b> {{x}}');
  await context.setOffline(false);
  await page.reload();
  await expect(shown(page, '8 weeks')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').last()).toHaveJSProperty('naturalWidth', 640);
  const [photoUri] = await storedPhotos(page);
  expect(await storedRecords(page, 'pets')).toMatchObject([
    {
      species: 'cat',
      breedId: 'maine-coon',
      birthday: '2027-01-13',
      sex: 'female',
      neutered: 'no',
      photoUri,
    },
  ]);
});

test('a Beagle is still a Beagle after a stray tap on Cat, even past 30', async ({ page }) => {
  const pets = [aPet({ breedId: 'beagle', birthday: '1997-03-01' })];
  await openApp(page, '/pet/rex', { records: { pets } });
  await tap(page, 'Edit pet');
  await choose(page, 'Species', 'Cat');
  await choose(page, 'Species', 'Dog');
  await field(page, 'Notes (optional)').fill('A record holder');
  await tap(page, 'Save');
  await expectHeading(page, 'Rex');
  expect(await storedRecords(page, 'pets')).toMatchObject([
    { breedId: 'beagle', birthday: '1997-03-01', notes: 'A record holder' },
  ]);
});

test('leaving a changed form asks first, and discarding deletes the chosen photo', async ({
  page,
}) => {
  await openApp(page, '/pet/rex', { records: { pets: [aPet()] } });
  await tap(page, 'Edit pet');
  await field(page, 'Name').fill('Max');
  await pickPhoto(page, await plainJpeg());
  await expect.poll(() => storedPhotos(page)).toHaveLength(1);
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(field(page, 'Name')).toHaveValue('Max');

  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expectHeading(page, 'Rex');
  await expect.poll(() => storedPhotos(page)).toEqual([]);
});

test('a failed save is shown, keeps what was typed, and can be tried again', async ({ page }) => {
  await openApp(page, '/pet/edit');
  await field(page, 'Name').fill('Rex');
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      Storage.prototype.setItem = setItem;
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await tap(page, 'Save');
  await expectHeading(page, 'Rex');
});

test('acceptance check 9: three weights give three points, and lb converts them', async ({
  page,
}) => {
  const entries = [
    aWeighing('2027-01-01', 8),
    aWeighing('2027-03-01', 10),
    aWeighing('2027-01-08', 9),
  ];
  await openApp(page, '/pet/rex', { records: { pets: [aPet()], entries } });
  const chart = page.getByRole('img', { name: /Weight chart/ });
  await expect(chart.locator('circle')).toHaveCount(3);
  await expect(chart).toHaveAccessibleName(/8 kg, 1 Jan 2027 – 10 kg, 1 Mar 2027/);

  await tap(page, 'Back');
  await openTab(page, 'Settings');
  await choose(page, 'Units', 'Pounds (lb)');
  await openTab(page, 'Pets');
  await tap(page, /^Rex/);
  await expect(shown(page, '22.05 lb')).toBeVisible();
  await expect(chart).toHaveAccessibleName(/17.64 lb, 1 Jan 2027 – 22.05 lb/);
  await expect(chart.locator('circle')).toHaveCount(3);
  await expect(chart).not.toContainText('kg');
});

test('acceptance check 10: deleting a pet removes its records and photo files', async ({
  page,
}) => {
  const jpeg = await plainJpeg();
  const records = {
    pets: [aPet({ photoUri: 'rex.jpg' })],
    entries: [anEntry()],
    reminders: [aReminder({ dueAt: NOW })],
    moments: [aMoment({ photoUri: 'swim.jpg' })],
  };
  await openApp(page, '/pets', { records, photos: { 'rex.jpg': jpeg, 'swim.jpg': jpeg } });
  await tap(page, /^Rex/);
  await tap(page, 'Edit pet');
  await tap(page, 'Delete pet');
  await tap(page, 'Delete');

  await expectHeading(page, 'No pets yet');
  for (const name of Object.keys(records)) expect(await storedRecords(page, name)).toEqual([]);
  expect(await storedPhotos(page)).toEqual([]);
});

test('a link to a deleted pet or record shows a way back', async ({ page }) => {
  await openApp(page, '/pet/gone/health', { records: { pets: [aPet()] } });
  await tap(page, 'Go to Pets');
  await expectHeading(page, 'Pets');

  await page.goto('/pet/rex/entry?recordId=gone');
  await tap(page, 'Go to Rex');
  await expectHeading(page, 'Rex');
});

test('at 20 pets, Add says so in place of the form', async ({ page }) => {
  const pets = Array.from({ length: 20 }, (_, index) => aPet({ id: `pet${index}` }));
  await openApp(page, '/pets', { records: { pets } });
  await tap(page, 'Add pet');
  await expectHeading(page, 'You already have 20 pets');
});

test('two tabs do not overwrite each other’s pets', async ({ page, context }) => {
  await openApp(page, '/pet/edit');
  const other = await context.newPage();
  await other.goto('/pet/edit');
  await field(other, 'Name').fill('Tom');
  await field(page, 'Name').fill('Rex');
  await tap(page, 'Save');
  await expectHeading(page, 'Rex');
  await expect(other.getByText('Rex')).toBeAttached();
  await tap(other, 'Save');
  await expectHeading(other, 'Tom');
  expect(await storedRecords(other, 'pets')).toMatchObject([{ name: 'Rex' }, { name: 'Tom' }]);
});

test('another tab spares an unsaved form’s photo, until the form’s tab is closed', async ({
  page,
  context,
}) => {
  const records = { pets: [aPet({ photoUri: 'rex.jpg' })] };
  await openApp(page, '/pet/edit', { records, photos: { 'rex.jpg': await plainJpeg() } });
  await pickPhoto(page, await plainJpeg());
  await expect.poll(() => storedPhotos(page)).toHaveLength(2);
  const chosen = (await storedPhotos(page)).filter((name) => name !== 'rex.jpg');

  const other = await context.newPage();
  await other.goto('/pet/edit?recordId=rex');
  await tap(other, 'Delete pet');
  await tap(other, 'Delete');
  await expectHeading(other, 'No pets yet');
  expect(await storedPhotos(other)).toEqual(chosen);

  await page.close();
  await other.reload();
  await expect.poll(() => storedPhotos(other)).toEqual([]);
});
