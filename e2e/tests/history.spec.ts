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
  await expect(rows(page)).toContainText([/Beagle.*Mar 1[56], 2026/s, /Pug/, /Boxer/]);
  await expect(rows(page).locator('img')).toHaveCount(3);
  await expectAccessible(page);

  await rows(page).nth(1).click();
  await expect(verdict(page)).toContainText('Pug');
  await expect(page.getByText(/From History · Mar/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveCount(3);
  expect(await storedRecords(page, 'identifications')).toHaveLength(3);
});

test('a swipe deletes, and Undo brings the last one back with its photo', async ({ page }) => {
  await openApp(page, '/history', await pastResults(3));
  await swipeAway(page, /Beagle/);
  await swipeAway(page, /Pug/);
  await button(page, 'Undo').click();

  await expect(rows(page)).toContainText([/Pug/, /Boxer/]);
  await expect.poll(() => storedPhotos(page)).toEqual(['result-1.jpg', 'result-2.jpg']);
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
