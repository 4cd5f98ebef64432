import { expect, test, type Page } from '@playwright/test';

import { expectAccessible } from '../support/access';
import { button, openApp, storedPhotos, storedRecords } from '../support/app';
import { identifyAs, verdict } from '../support/identify';
import { aPet } from '../support/records';
import { REPLIES } from '../support/replies';
import { SMALL_PHONE } from '../support/settings';

const history = (page: Page) => storedRecords(page, 'identifications');
const link = (page: Page, name: RegExp) => page.getByRole('link', { name });
const choice = (page: Page, name: string) => page.getByRole('radio', { name });

test('a match leads with its breed at a glance, and each candidate opens its article', async ({
  page,
}) => {
  await identifyAs(page, REPLIES.match);
  await expect(verdict(page)).toContainText(/Beagle.*72%.*Good resemblance.*not proof of ancestry/);
  await expect(page.getByText(/^\d+–\d+ years$/)).toBeInViewport();
  await expect(page.getByText('Resemblance is not ancestry')).toBeVisible();
  await expect(page.getByText('Many dogs are mixes')).toBeVisible();
  await expect(page.getByTestId('comparison')).toHaveCount(0);

  await link(page, /Basset Hound, 18%/).click();
  await expect(page).toHaveURL(/breed\/basset-hound/);
  await button(page, 'Back').click();
  await button(page, 'Identify another').click();
  await expect(page.getByText('Which breed is that?')).toBeVisible();
  expect(await history(page)).toHaveLength(1);
});

test('a close pair is compared, and a cat comes with the word that most have no breed', async ({
  page,
}) => {
  await identifyAs(page, REPLIES.close);
  await expect(verdict(page)).toContainText('most cats have no breed');
  await expect(page.getByText('Most cats belong to no breed')).toBeVisible();
  await expect(page.getByTestId('comparison')).toContainText(
    /Birman.*Ragdoll.*Size.*Coat.*Traits/s,
  );
});

test('a weak match is headed by its doubt, and offers photo tips', async ({ page }) => {
  await identifyAs(page, REPLIES.unsure);
  await expect(verdict(page).getByRole('heading')).toHaveText('Not sure, perhaps a mix');
  await expect(link(page, /\d+%/)).toHaveText([/34%/, /27%/, /12%/]);
  await expect(page.getByText('For a better photo')).toBeVisible();
});

test('on a small phone, a weak match shows its best breed without scrolling', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await identifyAs(page, REPLIES.unsure);
  await expect(link(page, /34%/)).toBeInViewport({ ratio: 1 });
});

test('with no clear breed the species is kept, and saved', async ({ page }) => {
  await identifyAs(page, REPLIES.noBreed);
  await expect(verdict(page)).toContainText('Looks like a dog, but no clear breed');
  await expect(button(page, 'Assign to pet')).toHaveCount(0);
  await expect.poll(() => history(page)).toMatchObject([{ species: 'dog', candidates: [] }]);
});

test('a name with no article has no link and cannot be assigned', async ({ page }) => {
  await identifyAs(page, REPLIES.noArticle, { records: { pets: [aPet()] } });
  await expect(verdict(page)).toContainText('Alpine Dachsbracke');
  await expect(link(page, /Alpine/)).toHaveCount(0);
  await button(page, 'Assign to pet').click();
  await expect(page.getByRole('radio')).toHaveText([/Dachshund/, /Rex/]);
});

test('Save to history is on; off removes the record, and on restores it', async ({ page }) => {
  await identifyAs(page, REPLIES.match);
  const toggle = page.getByRole('switch', { name: 'Save to history' });
  await expect(toggle).toBeChecked();
  await expect.poll(() => history(page)).toHaveLength(1);
  const saved = await history(page);

  await toggle.click();
  await expect.poll(() => history(page)).toEqual([]);
  await toggle.click();
  await expect.poll(() => history(page)).toEqual(saved);
  await page.reload();
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();

  await toggle.click();
  await button(page, 'Back').click();
  await expect.poll(() => storedPhotos(page)).toEqual([]);
});

test('Assign to pet shows the old and the new breed, and Cancel changes nothing', async ({
  page,
}) => {
  const pets = [
    aPet({ breedId: 'pug' }),
    aPet({ id: 'b', name: 'Bella' }),
    aPet({ id: 'c', name: 'Tom', species: 'cat' }),
  ];
  await identifyAs(page, REPLIES.match, { records: { pets } });
  const chooseBassetForRex = async () => {
    await button(page, 'Assign to pet').click();
    await expect(choice(page, 'Beagle')).toBeChecked();
    await expect(choice(page, 'Tom')).toHaveCount(0);
    await choice(page, 'Basset Hound').click();
    await choice(page, 'Rex').click();
    await expectAccessible(page);
    await button(page, 'Continue').click();
    await expect(page.getByRole('dialog')).toContainText(/Now.*Pug.*New breed.*Basset Hound/);
  };

  await chooseBassetForRex();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await storedRecords(page, 'pets')).toEqual(pets);

  await chooseBassetForRex();
  await button(page, 'Change breed').click();
  await expect(page.getByText('Rex is now listed as Basset Hound')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Assigned to Rex')).toBeVisible();
  expect((await storedRecords(page, 'pets'))[0].breedId).toBe('basset-hound');
});

test('Create pet from this brings the species, the breed and a copy of the photo', async ({
  page,
}) => {
  await identifyAs(page, REPLIES.close);
  await button(page, 'Assign to pet').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Create pet from this' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Misu');
  await button(page, 'Save').click();

  await expect
    .poll(() => storedRecords(page, 'pets'))
    .toMatchObject([{ name: 'Misu', species: 'cat', breedId: 'birman' }]);
  expect(await storedPhotos(page)).toHaveLength(2);
});

test('at 20 pets, Create pet from this says so and opens no form', async ({ page }) => {
  const pets = Array.from({ length: 20 }, (_, index) => aPet({ id: `pet-${index}` }));
  await identifyAs(page, REPLIES.match, { records: { pets } });
  await button(page, 'Create pet from this').click();
  await expect(page.getByRole('alert')).toContainText('already have 20 pets');
  await expect(page).toHaveURL(/result/);
});

test('a result that is gone says so, with the disclaimer and a way on', async ({ page }) => {
  await openApp(page, '/result?id=gone');
  await expect(page.getByRole('link', { name: /For reference only/ })).toBeVisible();
  await button(page, 'Identify another').click();
  await expect(button(page, 'Take photo')).toBeVisible();
});
