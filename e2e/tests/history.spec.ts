import { expect, test, type Page } from '@playwright/test';

import { expectAccessible } from '../support/access';
import { button, openApp, storedPhotos, storedRecords } from '../support/app';
import { pastResults, verdict } from '../support/identify';

const rows = (page: Page) => page.getByRole('link', { name: /resemblance/ });

async function swipeAway(page: Page, name: RegExp) {
  const row = page.getByRole('link', { name });
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 80, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(row).toHaveCount(0);
}

test('an empty History leads back to Identify', async ({ page }) => {
  await openApp(page, '/identify');
  await button(page, 'History').click();
  await expect(page.getByText('Nothing identified yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Identify a photo').click();
  await expect(button(page, 'Take photo')).toBeVisible();
});

test('rows show photo, breed and date, and reopening makes no duplicate', async ({ page }) => {
  await openApp(page, '/history', await pastResults(3));
  await expect(rows(page)).toContainText([/Beagle.*1[56] Mar 2026/s, /Pug/, /Boxer/]);
  await expect(rows(page).locator('img')).toHaveCount(3);
  await expectAccessible(page);

  await rows(page).nth(1).click();
  await expect(verdict(page)).toContainText('Pug');
  await expect(page.getByText(/Identified on 1[56] Mar/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveCount(3);
  expect(await storedRecords(page, 'identifications')).toHaveLength(3);
});

test('Undo brings back every row that was swiped while it showed, with its photo', async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, '/history', await pastResults(3));
  await swipeAway(page, /Beagle/);
  await expect(page.getByText('Deleted from History')).toBeVisible();
  await page.clock.fastForward(9000);
  await expect(button(page, 'Undo')).toHaveCount(0);

  await swipeAway(page, /Pug/);
  await swipeAway(page, /Boxer/);
  await expect(page.getByText('2 results deleted')).toBeVisible();
  await button(page, 'Undo').click();

  await expect(rows(page)).toContainText([/Pug/, /Boxer/]);
  await expect.poll(() => storedPhotos(page)).toEqual(['result-1.jpg', 'result-2.jpg']);
});

test('only a match is titled with a breed, which is named in the user’s language', async ({
  page,
}) => {
  const start = await pastResults(3);
  const [match, mix, unsure] = start.records.identifications;
  match.candidates = [{ breedId: 'german-shepherd', name: 'German Shepherd', confidence: 0.9 }];
  mix.candidates = [{ breedId: null, name: 'Mixed Breed', confidence: 0.7 }, ...mix.candidates];
  unsure.candidates[0].confidence = 0.27;

  await openApp(page, '/history', start);
  await expect(page.getByRole('link')).toHaveText([
    /^German Shepherd/,
    /^Probably a mix/,
    /^Not sure.*Boxer, 27%/,
  ]);
  await openApp(page, '/history', { ...start, settings: { language: 'es' } });
  await expect(page.getByRole('link').first()).toHaveText(/^Pastor alemán/);
});

test('Undo does not follow to Result, where it would cover the disclaimer', async ({ page }) => {
  await openApp(page, '/history', await pastResults(2));
  await swipeAway(page, /Beagle/);
  await rows(page).click();
  await expect(verdict(page)).toBeVisible();
  expect(await button(page, 'Undo').count()).toBe(0);
  await expect.poll(() => storedPhotos(page)).toEqual(['result-1.jpg']);
});

test('of 2,000 records only those near the screen are drawn, and a lost photo still opens', async ({
  page,
}) => {
  await openApp(page, '/history', await pastResults(2000, 0));
  await expect.poll(() => rows(page).count()).toBeGreaterThan(10);
  expect(await rows(page).count()).toBeLessThan(60);
  await rows(page).first().click();
  await expect(verdict(page)).toContainText('Beagle');
});
