import { expect, test, type Page } from '@playwright/test';

import { expectAccessible } from '../support/access';
import { button, openApp } from '../support/app';

const rows = (page: Page) => page.getByRole('link');
const letters = (page: Page) => page.getByRole('heading', { level: 2, name: /^[A-Z]$/ });
const title = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const IN_SPANISH = { settings: { language: 'es' } };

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
    'A typical adult',
    'Traits',
    'Similar breeds',
    'Temperament',
    'Care tips',
  ]);
  await expect(page.getByText(/Individuals differ/)).toBeVisible();
  await expectAccessible(page);
});

test('letters head the whole list, and give way to the best match in a search', async ({
  page,
}) => {
  await openApp(page, '/encyclopedia');
  await page.getByRole('radio', { name: 'Cat' }).click();
  await expect(letters(page)).toContainText(['A', 'B', 'C']);

  await page.getByRole('radio', { name: 'Dog' }).click();
  await page.getByRole('searchbox').fill('lab');
  await expect(rows(page)).toHaveText([/^Labrador Retriever/, /^Labradoodle/]);
  await expect(letters(page)).toHaveCount(0);
});

test('"mutt" finds a page without figures', async ({ page }) => {
  await openApp(page, '/encyclopedia');
  await page.getByRole('searchbox').fill('mutt');
  await expect(rows(page)).toHaveText([/Mixed Breed.*Dog · Not a breed/]);
  await rows(page).click();
  await expect(page.getByRole('heading')).toHaveText([
    'Mixed Breed',
    'Traits',
    'Temperament',
    'Care tips',
  ]);
});

test('a lookalike opens from its name or its portrait, and Back returns', async ({ page }) => {
  await openApp(page, '/breed/greyhound');
  await page.getByRole('link', { name: 'Whippet', exact: true }).click();
  await expect(title(page, 'Whippet')).toBeInViewport();
  await button(page, 'Back').click();
  await page.getByRole('link', { name: /^Sloughi.*Large/ }).click();
  await expect(title(page, 'Sloughi')).toBeInViewport();
});

test('in Spanish, names, order, aliases, text and links are Spanish', async ({ page }) => {
  await openApp(page, '/encyclopedia', IN_SPANISH);
  await page.getByRole('radio', { name: 'Gato' }).click();
  await expect(rows(page)).toContainText(['Abisinio', 'Angora turco', 'Azul ruso', 'Balinés']);

  await page.getByRole('radio', { name: 'Perro' }).click();
  await page.getByRole('searchbox').fill('greyhound');
  await rows(page).first().click();
  await expect(title(page, 'Galgo inglés')).toBeVisible();
  await expect(page.getByText(/^Otros nombres: .*Lebrel inglés/)).not.toContainText('Racing');
  await page.getByRole('link', { name: 'galgo italiano', exact: true }).click();
  await expect(title(page, 'Galgo italiano')).toBeVisible();
});

test('an article opens with its portrait, marked as a drawing', async ({ page }) => {
  await openApp(page, '/breed/french-bulldog');
  const portrait = page.getByRole('img', { name: 'Drawing: French Bulldog' });
  await expect(portrait).toHaveAttribute('src', /french-bulldog/);
  await expect(page.getByText(/A drawing of the typical look/)).toBeVisible();
  await expectAccessible(page);
});

test('an article uses the chosen unit', async ({ page }) => {
  await openApp(page, '/breed/beagle', { settings: { units: 'lb' } });
  await expect(page.getByText(/^\d+–30 lb$/)).toBeVisible();
});

test('an unknown breed shows a way back', async ({ page }) => {
  await openApp(page, '/breed/constructor');
  await button(page, 'Browse breeds').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('the pet form’s filter searches alike, and finds Mixed/Unknown', async ({ page }) => {
  await openApp(page, '/pet/edit');
  const filter = page.getByRole('searchbox');
  const picker = page.getByLabel('Breed', { exact: true });
  await filter.fill('daschund');
  await expect(picker.locator('option')).toHaveText(['Mixed/Unknown', 'Dachshund']);
  await expect(picker).toHaveValue('');

  await filter.fill('pastor aleman');
  await expect(picker).toHaveValue('german-shepherd');
  await filter.clear();
  await filter.fill('mutt');
  await expect(picker).toHaveValue('');
  await expect(page.getByText('No breeds match.')).toBeHidden();
});
