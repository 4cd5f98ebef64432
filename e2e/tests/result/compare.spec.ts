import { expect, test, type Page } from '@playwright/test';

import { expectAccessible } from '../../support/access';
import { button } from '../../support/app';
import { identifyAs } from '../../support/identify';
import { REPLIES, reply } from '../../support/replies';

const open = (page: Page) => button(page, 'Compare side by side');
const comparison = (page: Page) => page.getByTestId('comparison');
const differences = (page: Page) => page.getByTestId('difference');

test('two breeds are compared however far apart they scored, by what differs', async ({ page }) => {
  await identifyAs(page, reply('dog', { 'Treeing Walker Coonhound': 0.81, Beagle: 0.12 }));
  await open(page).click();
  await expect(comparison(page).locator('img')).toHaveCount(2);
  await expect(differences(page).first()).toHaveAccessibleName(
    /^Weight\. Treeing Walker Coonhound: [\d–]+ kg\. Beagle: [\d–]+ kg$/,
  );
  await expect(comparison(page)).not.toContainText('Coat length');
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('of three breeds, any two can be chosen', async ({ page }) => {
  await identifyAs(page, reply('dog', { Pug: 0.4, Boxer: 0.3, 'French Bulldog': 0.2 }));
  await open(page).click();
  await expect(page.getByRole('radio')).toHaveCount(3);
  await expect(page.getByRole('radio', { name: 'Pug against Boxer' })).toBeChecked();
  await page.getByRole('radio', { name: 'Boxer against French Bulldog' }).click();
  await expect(comparison(page)).toContainText(/^BoxerFrench Bulldog.*Ears.*Upright/);
  await expectAccessible(page);
});

test('a mix compares the breeds that it resembles', async ({ page }) => {
  await identifyAs(page, REPLIES.mix);
  await open(page).click();
  await expect(comparison(page)).toContainText(/^Labrador RetrieverBorder Collie/);
});

test('one breed beside a mix leaves nothing to compare', async ({ page }) => {
  await identifyAs(page, reply('dog', { 'Mixed Breed': 0.8, Beagle: 0.2 }));
  await expect(page.getByTestId('candidates')).toContainText('Beagle');
  await expect(open(page)).toHaveCount(0);
});
