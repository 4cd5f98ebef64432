import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

import { button, openApp, openTab } from '../support/app';
import { verdict } from '../support/identify';
import { pickPhoto } from '../support/photos';
import { aPet, aReminder } from '../support/records';
import { answerWith, REPLIES } from '../support/replies';
import { ROOT } from '../support/settings';

const FOLDER = join(ROOT, 'docs/screenshots');
const NOW = '2026-05-12T08:30';

const records = {
  pets: [aPet({ breedId: 'beagle', birthday: '2023-03-02' })],
  reminders: [
    aReminder({ dueAt: Date.parse('2026-05-12T18:00') }),
    aReminder({
      id: 'booster',
      type: 'vaccination',
      title: 'Yearly booster',
      dueAt: Date.parse('2026-05-15T10:00'),
    }),
  ],
};

async function capture(page: Page, name: string) {
  // Lazy pictures out of view would never load.
  await page.evaluate(() => [...document.images].forEach((image) => (image.loading = 'eager')));
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await sharp(await page.screenshot({ animations: 'disabled' }))
    .png({ palette: true })
    .toFile(join(FOLDER, `${name}.png`));
}

test('the README’s screenshots, with an example answer for a drawn mix', async ({ page }) => {
  const dog = await sharp(join(import.meta.dirname, 'dog.svg'))
    .jpeg()
    .toBuffer();
  await mkdir(FOLDER, { recursive: true });
  await page.clock.setSystemTime(NOW);
  await openApp(page, '/', { records });
  await expect(page.locator('img').first()).toBeVisible();
  await capture(page, 'today');

  await openTab(page, 'Encyclopedia');
  await expect(page.getByRole('link').first()).toBeVisible();
  await capture(page, 'encyclopedia');

  await openTab(page, 'Identify');
  await expect(button(page, 'Take photo')).toBeVisible();
  await capture(page, 'identify');

  await answerWith(page, REPLIES.mix);
  await pickPhoto(page, dog);
  await expect(verdict(page)).toContainText('Probably a mix');
  await expect(page.getByRole('switch', { name: 'Save to history' })).toBeChecked();
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await capture(page, 'result');
});
