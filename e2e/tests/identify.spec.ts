import { expect, test, type Page, type Route } from '@playwright/test';

import { expectAccessible } from '../support/access';
import { button, openApp, openTab, storedPhotos, storedRecords } from '../support/app';
import { identifyAs, verdict } from '../support/identify';
import { pickPhoto, plainJpeg } from '../support/photos';
import { aPet } from '../support/records';
import { answerWith, interceptUploads, REPLIES } from '../support/replies';
import { SMALL_PHONE } from '../support/settings';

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
  ['a 511', (route) => route.fulfill({ status: 511 }), 'Wi-Fi network needs you to sign in'],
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

test('one photo waits through a restart, unsent, until it is replaced', async ({ page }) => {
  const uploads = await startAnalysis(page);
  await page.reload();
  await expect(photo(page)).toBeVisible();
  await expect(button(page, 'Identify this photo')).toBeVisible();
  expect(uploads).toHaveLength(1);

  const [first] = await storedPhotos(page);
  await pickPhoto(page, await plainJpeg());
  await button(page, 'Cancel').click();
  await expect.poll(() => storedPhotos(page)).toEqual([expect.not.stringContaining(first)]);
});

test('Discard can be undone, until Undo lapses', async ({ page }) => {
  await page.clock.install();
  await startAnalysis(page);
  await button(page, 'Cancel').click();
  await button(page, 'Discard photo').click();
  await expect(photo(page)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(photo(page)).toBeVisible();
  await page.reload();
  await expect(photo(page)).toBeVisible();

  await button(page, 'Discard photo').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.fastForward(9000);
  await expect.poll(() => storedPhotos(page)).toEqual([]);
});

test('a damaged file’s error is about that file, and goes with Discard', async ({ page }) => {
  await startAnalysis(page);
  await button(page, 'Cancel').click();
  await pickPhoto(page, Buffer.from('not a photo'));
  const alert = page.getByRole('alert');
  await expect(alert).toContainText(/The file you just chose.*your earlier one/);
  expect((await alert.boundingBox())!.y).toBeLessThan((await photo(page).boundingBox())!.y);

  await button(page, 'Discard photo').click();
  await expect(alert).toHaveCount(0);
});

test('an answer that opens by itself is not announced as well', async ({ page }) => {
  await identifyAs(page, REPLIES.match);
  await expect(page.getByRole('switch')).toBeChecked();
  expect(await page.getByText('Your result is ready').count()).toBe(0);
});

test.describe('an answer that comes while another tab is open', () => {
  const announcement = (page: Page) => page.getByText('Your result is ready: Beagle');

  test.beforeEach(async ({ page }) => {
    const [upload] = await startAnalysis(page);
    await openTab(page, 'Encyclopedia');
    await upload.fulfill({ json: REPLIES.match });
    await expect(announcement(page)).toBeVisible();
    await expect(page.getByRole('searchbox')).toBeVisible();
  });

  test('is saved at once', async ({ page }) => {
    await page.goto('/history');
    await expect(page.getByRole('link', { name: /^Beagle/ })).toBeVisible();
    expect(await storedRecords(page, 'pendingPhotos')).toEqual([]);
  });

  test('opens from its announcement, and only once', async ({ page }) => {
    await button(page, 'View').click();
    await expect(verdict(page)).toContainText('Beagle');
    await button(page, 'Back').click();
    await openTab(page, 'Identify');
    await button(page, 'History').click();
    await expect(page.getByRole('link', { name: /^Beagle/ })).toHaveCount(1);
  });

  test('opens on the return to Identify', async ({ page }) => {
    await openTab(page, 'Identify');
    await expect(verdict(page)).toContainText('Beagle');
    expect(await announcement(page).count()).toBe(0);
  });

  test('goes with Delete all data, photo and all', async ({ page }) => {
    await openTab(page, 'Settings');
    await button(page, 'Delete all data').click();
    await page.getByRole('textbox').fill('DELETE');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Delete/ })
      .click();
    await expect(button(page, 'Got it')).toBeVisible();
    await expect.poll(() => storedPhotos(page)).toEqual([]);
  });
});

test('a pet that is assigned while Save is off is linked once Save is on', async ({ page }) => {
  await identifyAs(page, REPLIES.match, { records: { pets: [aPet({ breedId: 'pug' })] } });
  await page.getByRole('switch').click();
  await expect.poll(() => storedRecords(page, 'identifications')).toEqual([]);
  await button(page, /^Assign to pet/).click();
  await button(page, 'Continue').click();
  await button(page, 'Change breed').click();
  await expect(button(page, /Assigned to Rex/)).toBeVisible();

  await page.getByRole('switch').click();
  await expect.poll(() => storedRecords(page, 'identifications')).toMatchObject([{ petId: 'rex' }]);
});

for (const [language, take, choose, retry] of [
  ['en', 'Take photo', 'Choose photo', 'Retry'],
  ['es', 'Tomar foto', 'Elegir foto', 'Reintentar'],
]) {
  test(`the buttons are in view on a small phone with 200% text, in ${language}`, async ({
    page,
  }) => {
    const expectInView = async (...names: string[]) => {
      const tabBar = (await page.getByRole('tablist').boundingBox())!;
      for (const name of names) {
        const { y, height } = (await button(page, name).boundingBox())!;
        expect(y + height, name).toBeLessThanOrEqual(tabBar.y);
      }
    };
    await page.setViewportSize(SMALL_PHONE);
    await interceptUploads(page, (route) => route.abort());
    await openApp(page, '/identify', { textScale: 2, settings: { language } });
    await expectInView(take, choose);

    await pickPhoto(page, await plainJpeg(), choose);
    await expectInView(retry, take, choose);
    await expect(page.getByRole('alert')).toBeInViewport();
  });
}
