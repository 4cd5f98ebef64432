import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { button, openApp, storedRecords } from '../support/app';
import { verdict } from '../support/identify';
import { PHOTOS_DIR, photosOf, pickPhoto } from '../support/photos';
import { skips } from '../support/settings';

const SIDE = 800;

test.skip(!PHOTOS_DIR, 'Set PHOTOS_DIR to the labelled photos.');
test.skip(skips('server'), 'E2E_SKIP leaves out the server.');

async function sideBySide(...breeds: string[]) {
  const halves = breeds.map((breed) => sharp(photosOf(breed)[0]).resize(SIDE, SIDE).toBuffer());
  return sharp(await Promise.all(halves), { join: { across: 2 } })
    .jpeg()
    .toBuffer();
}

test('Zoom asks the real model about each animal in a photo of two', async ({ page }) => {
  await openApp(page, '/identify');
  await pickPhoto(page, await sideBySide('Beagle', 'Siamese'));

  for (const [side, species, breed] of [
    ['left', 'dog', 'Beagle'],
    ['right', 'cat', 'Siamese'],
  ]) {
    await button(page, /^Zoom in on the animal/).click();
    await button(page, 'Make the frame smaller').click();
    await button(page, `Move the frame ${side}`).click({ clickCount: 3 });
    await button(page, 'Identify this part').click();

    await expect(button(page, /^Zoom in on the animal/)).toBeVisible();
    await expect(verdict(page)).toContainText(breed);
    expect(await storedRecords(page, 'identifications')).toMatchObject([{ species }]);
  }
});
