import { expect, test, type Page, type Route } from '@playwright/test';

import { expectAccessible } from '../support/access';
import { button, openApp, openTab, storedPhotos, storedRecords } from '../support/app';
import { verdict } from '../support/identify';
import { pickPhoto, plainJpeg } from '../support/photos';
import { answerWith, interceptUploads, REPLIES } from '../support/replies';

const photo = (page: Page) => page.getByRole('img', { name: 'Your photo' });

/** Chooses a photo, and leaves its upload unanswered. Returns every upload so far. */
async function startAnalysis(page: Page) {
  const uploads: Route[] = [];
  await interceptUploads(page, (route) => uploads.push(route));
  await openApp(page, '/identify');
  await pickPhoto(page, await plainJpeg());
  await expect.poll(() => uploads.length).toBe(1);
  return uploads;
}

test('Identify says what becomes of the photo', async ({ page }) => {
  await openApp(page, '/identify');
  await expect(page.getByText(/sent for analysis.*not kept/)).toBeVisible();
  await expectAccessible(page);
});

for (const [name, fail, cause] of [
  ['no connection', (route) => route.abort(), 'could not be reached'],
  ['a 415', (route) => route.fulfill({ status: 415 }), 'refused this photo'],
  ['a 429', (route) => route.fulfill({ status: 429 }), 'is busy'],
  ['a 500', (route) => route.fulfill({ status: 500 }), 'had a problem'],
  ['a malformed reply', (route) => route.fulfill({ body: '<html>' }), 'could not be read'],
] as [string, (route: Route) => Promise<void>, string][]) {
  test(`${name} keeps the photo, names the cause and offers Retry`, async ({ page }) => {
    await fail((await startAnalysis(page))[0]);
    await expect(page.getByRole('alert')).toContainText(
      new RegExp(`Identification needs a connection.*${cause}`),
    );
    await expect(photo(page)).toBeVisible();
    expect(await storedRecords(page, 'identifications')).toEqual([]);

    await answerWith(page, REPLIES.match);
    await button(page, 'Retry').click();
    await expect(verdict(page)).toContainText('Beagle');
  });
}

test('after an unreadable file, the waiting photo can be sent and its failure shows', async ({
  page,
}) => {
  const uploads = await startAnalysis(page);
  await button(page, 'Cancel').click();
  await pickPhoto(page, Buffer.from('not a photo'));
  await expect(page.getByRole('alert')).toContainText('could not be read as a photo');

  await button(page, 'Identify this photo').click();
  await expect.poll(() => uploads.length).toBe(2);
  await uploads[1].abort();
  await expect(page.getByRole('alert')).toContainText('Identification needs a connection');
});

test('a slow request says "Still trying" at 8 s, and is aborted at 30 s', async ({ page }) => {
  await page.clock.install();
  await startAnalysis(page);
  await expect(photo(page)).toBeVisible();
  await page.clock.fastForward(8000);
  await expect(page.getByText('Still trying…')).toBeVisible();

  const aborted = page.waitForEvent('requestfailed');
  await page.clock.fastForward(22_000);
  await aborted;
  await expect(page.getByRole('alert')).toContainText(/needs a connection.*too slow/);
  await expectAccessible(page);
});

test('Cancel aborts the request, keeps the photo and shows no error', async ({ page }) => {
  const uploads = await startAnalysis(page);
  await expectAccessible(page);
  const aborted = page.waitForEvent('requestfailed');
  await button(page, 'Cancel').click();
  await aborted;
  await expect(photo(page)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await button(page, 'Identify this photo').dblclick();
  await expect.poll(() => uploads.length).toBe(2);
  await uploads[1].fulfill({ json: REPLIES.match });
  await expect.poll(() => storedRecords(page, 'identifications')).toHaveLength(1);
  expect(uploads).toHaveLength(2);
});

test('one photo waits through a restart, unsent, until it is replaced or discarded', async ({
  page,
}) => {
  const uploads = await startAnalysis(page);
  await page.reload();
  await expect(photo(page)).toBeVisible();
  await expect(button(page, 'Identify this photo')).toBeVisible();
  expect(uploads).toHaveLength(1);

  const [first] = await storedPhotos(page);
  await pickPhoto(page, await plainJpeg());
  await button(page, 'Cancel').click();
  await expect.poll(() => storedPhotos(page)).toEqual([expect.not.stringContaining(first)]);

  await button(page, 'Discard photo').click();
  await expect.poll(() => storedPhotos(page)).toEqual([]);
});

test('a reply that comes while another tab is open waits for the return', async ({ page }) => {
  const [upload] = await startAnalysis(page);
  await openTab(page, 'Encyclopedia');
  const answered = page.waitForEvent('requestfinished', (request) => request === upload.request());
  await upload.fulfill({ json: REPLIES.match });
  await answered;
  await page.getByRole('searchbox').fill('pug');
  await expect(page.getByRole('link', { name: /^Pug Dog/ })).toBeVisible();

  await openTab(page, 'Identify');
  await expect(verdict(page)).toContainText('Beagle');
});
