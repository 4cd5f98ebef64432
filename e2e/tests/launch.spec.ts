import { expect, test } from '@playwright/test';

import { expectAccessible } from '../support/access';
import { button, openApp } from '../support/app';
import { SMALL_PHONE } from '../support/settings';

test('acceptance check 1: the notice card leads to an empty Today, and shows once', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('Your data stays on this device')).toBeVisible();
  await expect(page.getByText(/not a vet’s diagnosis/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Got it').click();
  await expect(button(page, 'Add your first pet')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([
    /Today/,
    /Identify/,
    /Encyclopedia/,
    /Pets/,
    /Settings/,
  ]);
  await page.reload();
  await expect(button(page, 'Add your first pet')).toBeVisible();
});

for (const [language, reference, local, gotIt] of [
  ['en', 'For reference only', 'Your data stays on this device', 'Got it'],
  ['es', 'Solo orientativo', 'Tus datos se quedan en este dispositivo', 'Entendido'],
]) {
  test(`at 200% on a small phone, the card opens on both its points: ${language}`, async ({
    page,
  }) => {
    await page.setViewportSize(SMALL_PHONE);
    await openApp(page, '/', { settings: { language, onboarded: false }, textScale: 2 });
    await expect(page.getByText(reference)).toBeInViewport({ ratio: 1 });
    await expect(page.getByText(local)).toBeInViewport();
    await button(page, gotIt).click();
    await expect(page.getByRole('tablist')).toBeVisible();
  });
}

test('data from a newer version is left as it is, and the app says why it stops', async ({
  page,
}) => {
  await openApp(page);
  const newer = JSON.stringify({ format: 99, records: [] });
  await page.evaluate((value) => localStorage.setItem('petbreed/pets/00000', value), newer);
  await page.reload();
  await expect(page.getByText('Update the app to open your data')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('petbreed/pets/00000'))).toBe(newer);
});

test('an unknown address shows the way back', async ({ page }) => {
  await openApp(page, '/nowhere');
  await button(page, 'Go to Today').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toHaveAttribute('aria-selected', 'true');
});

test.describe('on a Spanish phone', () => {
  test.use({ locale: 'es-MX' });

  test('the app starts in Spanish', async ({ page }) => {
    await page.goto('/');
    await expect(button(page, 'Entendido')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  });
});
