import { expect, test, type Page } from '@playwright/test';

import { expectAccessible } from '../support/access';
import { button, openApp } from '../support/app';

const rows = (page: Page) => page.getByRole('link');

test('acceptance check 12: "xyz" with the Cat filter gives "No breeds match"', async ({ page }) => {
  await openApp(page, '/encyclopedia');
  await page.getByRole('radio', { name: 'Cat' }).click();
  await page.getByRole('searchbox').fill('xyz');
  await expect(page.getByText('No breeds match')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
});

test('breeds run A to Z, filter by species, and are found by alias, offline', async ({
  page,
  context,
}) => {
  await openApp(page, '/encyclopedia');
  await context.setOffline(true);
  await expect(rows(page).first()).toContainText(/Abyssinian.*Cat · Medium/);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Dog' }).click();
  await expect(rows(page).first()).toContainText(/Affenpinscher.*Dog · Small/);
  await page.getByRole('searchbox').fill('frenchie');
  await expect(rows(page)).toHaveCount(1);
  await rows(page).click();
  await expect(page.getByRole('heading')).toHaveText([
    'French Bulldog',
    'Traits',
    'Temperament',
    'A typical adult',
    'Care tips',
  ]);
  await expect(page.getByText(/Individuals differ/)).toBeVisible();
  await expectAccessible(page);
});

test('an article uses the chosen unit, and says that it is in English', async ({ page }) => {
  await openApp(page, '/breed/beagle', { settings: { units: 'lb', language: 'es' } });
  await expect(page.getByText(/^\d+–30 lb$/)).toBeVisible();
  await expect(page.getByText(/están en inglés/)).toBeVisible();
});

test('an unknown breed shows a way back', async ({ page }) => {
  await openApp(page, '/breed/constructor');
  await button(page, 'Browse breeds').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});
