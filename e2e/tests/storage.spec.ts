import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

import { button, openApp, openTab, storedPhotos, storedRecords } from '../support/app';
import { pickPhoto, plainJpeg } from '../support/photos';
import { aMoment, anEntry, aPet } from '../support/records';
import { WEB_URL } from '../support/settings';
import { expectHeading, field, shown, tap } from './care/steps';

const DAY_MS = 86_400_000;

test('a Growth photo is shown whole from a small copy, and saved as taken but for its location', async ({
  page,
}) => {
  const portrait = await sharp(await plainJpeg(4032, 3024))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();
  await openApp(page, '/pet/rex/growth', { records: { pets: [aPet()] } });
  await tap(page, 'Add moment');
  await pickPhoto(page, portrait);
  await expect(button(page, 'Remove photo')).toBeVisible();
  await tap(page, 'Save');
  await expect(button(page, 'Save to gallery')).toBeVisible();
  await page.reload();

  const drawn = page.locator('img[src^="blob:"]').last();
  await expect(drawn).toHaveJSProperty('naturalHeight', 1024);
  await expect(drawn).toHaveCSS('object-fit', 'contain');

  const download = page.waitForEvent('download');
  await tap(page, 'Save to gallery');
  const saved = await sharp(await readFile(await (await download).path())).metadata();
  expect([saved.width, saved.height, saved.exif]).toEqual([3024, 4032, undefined]);
});

test('with the browser’s storage full, a pet can still be deleted', async ({ page }) => {
  const records = {
    pets: [aPet(), aPet({ id: 'tom', name: 'Tom' })],
    entries: [anEntry()],
    moments: [aMoment({ photoUri: 'swim.jpg' })],
  };
  const photos = { 'swim.jpg': await plainJpeg(), 'full-swim.jpg': await plainJpeg() };
  await openApp(page, '/pet/edit?recordId=rex', { records, photos });
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.filler ?? '') + 'x'.repeat(size));
      } catch {
        // Half as much may fit.
      }
    }
  });

  await tap(page, 'Delete pet');
  await tap(page, 'Delete');

  await expect.poll(() => storedRecords(page, 'pets')).toMatchObject([{ name: 'Tom' }]);
  expect(await storedRecords(page, 'entries')).toEqual([]);
  expect(await storedPhotos(page)).toEqual([]);
});

test('a Delete all data that storage stopped shows nothing until Retry has finished it', async ({
  page,
}) => {
  await openApp(page, '/', { records: { pets: [aPet()] } });
  await openTab(page, 'Settings');
  await page.evaluate(() => {
    const { removeItem } = Storage.prototype;
    Storage.prototype.removeItem = () => {
      Storage.prototype.removeItem = removeItem;
      throw new Error('The disk failed.');
    };
  });
  await tap(page, 'Delete all data');
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await tap(page, 'Delete everything');
  await expectHeading(page, 'Your data is not fully deleted');

  await tap(page, 'Retry');

  await expect(button(page, 'Got it')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a reply that comes after Delete all data saves nothing', async ({ page }) => {
  const request = new Promise<any>(
    (asked) =>
      void page.route('**/identify', (route) =>
        route.request().method() === 'POST' ? asked(route) : route.fallback(),
      ),
  );
  await openApp(page, '/identify');
  await pickPhoto(page, await plainJpeg());
  const route = await request;
  await openTab(page, 'Settings');
  await tap(page, 'Delete all data');
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await tap(page, 'Delete everything');
  await expect(shown(page, 'All data was deleted')).toBeVisible();

  await route.fulfill({
    json: { species: 'dog', candidates: [{ name: 'Beagle', confidence: 0.9 }] },
    headers: { 'Access-Control-Allow-Origin': '*' },
  });
  await tap(page, 'Got it');
  await expectHeading(page, 'Today');

  expect(await storedRecords(page, 'identifications')).toEqual([]);
  expect(await storedPhotos(page)).toEqual([]);
});

test.describe('on a plain-HTTP address', () => {
  const ORIGIN = 'http://petbreed.test';
  test.use({ baseURL: ORIGIN });
  test.beforeEach(({ context }) =>
    context.route(`${ORIGIN}/**`, async (route) => {
      const url = route.request().url().replace(ORIGIN, WEB_URL);
      await route.fulfill({ response: await route.fetch({ url }) });
    }),
  );

  async function chooseInForm(page: Page) {
    await openApp(page, '/pet/rex/moment', { records: { pets: [aPet()] } });
    expect(await page.evaluate(() => isSecureContext)).toBe(false);
    await pickPhoto(page, await plainJpeg());
    await expect(button(page, 'Remove photo')).toBeVisible();
  }

  /** A saved setting shows that the tab's launch, which tidies photos, has run to its end. */
  async function launchAndSettle(tab: Page) {
    await tab.goto('/settings');
    await tab.getByRole('radio', { name: 'Pounds (lb)' }).click();
    await expect.poll(() => storedRecords(tab, 'settings')).toMatchObject([{ units: 'lb' }]);
  }

  test('a second tab spares the photo of an unsaved form', async ({ page, context }) => {
    await chooseInForm(page);
    await launchAndSettle(await context.newPage());
    await tap(page, 'Save');

    await expect.poll(() => storedRecords(page, 'moments')).toHaveLength(1);
    const [{ photoUri }] = await storedRecords(page, 'moments');
    expect((await storedPhotos(page)).sort()).toEqual([photoUri, `full-${photoUri}`].sort());
  });

  test('but not for ever, in case the form’s tab has crashed', async ({ page, context }) => {
    await chooseInForm(page);
    await context.clock.setSystemTime(Date.now() + 8 * DAY_MS);
    const other = await context.newPage();
    await launchAndSettle(other);
    expect(await storedPhotos(other)).toEqual([]);
  });
});
