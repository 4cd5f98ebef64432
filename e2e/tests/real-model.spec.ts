import { join } from 'node:path';
import { expect, test } from '@playwright/test';

import { button, openApp, storedPhotos, storedRecords } from '../support/app';
import { verdict } from '../support/identify';
import { PHOTOS_DIR, pickPhoto } from '../support/photos';
import { skips } from '../support/settings';

// From the `check` photos, which the recognizer was not fitted on.
const BEAGLE = 'check/oxford/33422cb1bdeb.webp';
const CAR = 'check/not-pets/a289c4c7f9ef.webp';

test.skip(!PHOTOS_DIR, 'Set PHOTOS_DIR to the labelled photos.');
test.skip(skips('server'), 'E2E_SKIP leaves out the server.');
test.beforeEach(({ page }) => openApp(page, '/identify'));

test('acceptance check 4: a photographed dog gives up to 3 breeds and the disclaimer', async ({
  page,
}) => {
  await pickPhoto(page, join(PHOTOS_DIR!, BEAGLE), 'Take photo');

  await expect(verdict(page)).toContainText(/Dog.*Looks most like.*Beagle.*\d\d%/);
  expect(await page.getByTestId('candidates').getByRole('link').count()).toBeLessThanOrEqual(2);
  await expect(page.getByTestId('disclaimer')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => storedRecords(page, 'identifications')).toHaveLength(1);

  await page.getByRole('link', { name: 'Beagle at a glance' }).click();
  await expect(page.getByRole('heading', { name: 'Care tips' })).toBeVisible();
});

test('acceptance check 5: in airplane mode the photo waits, and no record is made', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await pickPhoto(page, join(PHOTOS_DIR!, BEAGLE));
  await expect(page.getByRole('alert')).toContainText('Identification needs a connection');
  expect(await storedRecords(page, 'identifications')).toEqual([]);

  await context.setOffline(false);
  await button(page, 'Retry').click();
  await expect(verdict(page)).toContainText('Beagle');
});

test('acceptance check 6: a car gives "No cat or dog found"', async ({ page }) => {
  await pickPhoto(page, join(PHOTOS_DIR!, CAR));
  await expect(verdict(page)).toContainText('No cat or dog found');

  await button(page, 'Retry').click();
  await expect(page.getByText('Which breed is that?')).toBeVisible();
  await expect.poll(() => storedPhotos(page)).toEqual([]);
  expect(await storedRecords(page, 'identifications')).toEqual([]);
});
