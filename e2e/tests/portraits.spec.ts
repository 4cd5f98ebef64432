import { expect, test, type Page } from '@playwright/test';

import { openApp } from '../support/app';
import { plainJpeg } from '../support/photos';
import { aPet } from '../support/records';

/** The ids of the portraits that have loaded, from their files' names. */
const portraits = (page: Page) =>
  page
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) =>
      images
        .filter((image) => image.naturalWidth > 0)
        .flatMap((image) => image.src.match(/portraits\/([a-z-]+)-[0-9a-f]{8}\./)?.[1] ?? []),
    );

test("a pet without a photo shows its breed's portrait, or that of a pet of no breed", async ({
  page,
}) => {
  const pets = [
    aPet({ id: 'a', name: 'Alba', species: 'dog', breedId: 'beagle' }),
    aPet({ id: 'b', name: 'Bruno', species: 'dog', breedId: null }),
    aPet({ id: 'c', name: 'Cleo', species: 'cat', breedId: null }),
    aPet({ id: 'd', name: 'Dot', species: 'cat', breedId: 'no-longer-listed' }),
  ];
  await openApp(page, '/pets', { records: { pets } });

  await expect
    .poll(() => portraits(page))
    .toEqual(['beagle', 'mixed-breed', 'domestic-shorthair', 'domestic-shorthair']);
});

test('a pet with a photo shows the photo alone', async ({ page }) => {
  const pets = [aPet({ breedId: 'beagle', photoUri: 'alba.jpg' })];
  await openApp(page, '/pets', { records: { pets }, photos: { 'alba.jpg': await plainJpeg() } });

  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
  expect(await portraits(page)).toEqual([]);
});
