import { expect, test, type Page } from '@playwright/test';

import { expectAccessible } from '../../support/access';
import { button, storedPhotos, storedRecords } from '../../support/app';
import { identifyAs, verdict } from '../../support/identify';
import { aPet } from '../../support/records';
import { REPLIES, reply } from '../../support/replies';
import { SMALL_PHONE } from '../../support/settings';

const link = (page: Page, name: RegExp) => page.getByRole('link', { name });
const choice = (page: Page, name: string) =>
  page.getByRole('radio', { name: new RegExp(`^${name}`) });
const breedChoices = (page: Page) =>
  page.getByRole('radiogroup', { name: 'Which breed?' }).getByRole('radio');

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

test('from an unsure result, Assign gives percentages and starts at Mixed/Unknown', async ({
  page,
}) => {
  await identifyAs(page, REPLIES.unsure, { records: { pets: [aPet({ breedId: 'pug' })] } });
  await button(page, 'Assign to pet').click();
  await expect(breedChoices(page)).toHaveText([/34%/, /27%/, /12%/, /Mixed\/Unknown/]);
  await expect(breedChoices(page).last()).toBeChecked();
  await button(page, 'Continue').click();
  await button(page, 'Change breed').click();
  await expect.poll(() => storedRecords(page, 'pets')).toMatchObject([{ breedId: null }]);
});

test('a mix is offered once, as Mixed/Unknown with its percentage', async ({ page }) => {
  await identifyAs(page, REPLIES.mix, { records: { pets: [aPet()] } });
  await button(page, 'Assign to pet').click();
  await expect(breedChoices(page)).toHaveText([/Mixed\/Unknown.*84%/, /31%/, /14%/]);
  await expect(breedChoices(page).first()).toBeChecked();
});

test('a name with no article has no link and cannot be assigned', async ({ page }) => {
  await identifyAs(page, REPLIES.noArticle, { records: { pets: [aPet()] } });
  await expect(verdict(page)).toContainText('Alpine Dachsbracke');
  await expect(link(page, /Alpine/)).toHaveCount(0);
  await button(page, 'Assign to pet').click();
  await expect(breedChoices(page)).toHaveText([/Dachshund/, /Mixed/]);
  await expect(breedChoices(page).last()).toBeChecked();
});

test('a pet’s own breed is assigned with no question, and the link outlasts Save off and on', async ({
  page,
}) => {
  const rex = aPet({ breedId: 'beagle' });
  await identifyAs(page, REPLIES.match, { records: { pets: [rex] } });
  const save = page.getByRole('switch', { name: 'Save to history' });
  await save.click();
  await button(page, 'Assign to pet').click();
  await button(page, 'Continue').click();
  await expect(page.getByText('Rex is already listed as Beagle')).toBeVisible();
  await expect(page.getByText('Assigned to Rex')).toBeVisible();

  await save.click();
  await expect
    .poll(() => storedRecords(page, 'identifications'))
    .toMatchObject([{ petId: rex.id }]);
  await expect(page.getByText('Assigned to Rex')).toBeVisible();
});

test('a 40-letter name at 200% text leaves Assign usable on a small phone', async ({ page }) => {
  const name = 'W'.repeat(40);
  await page.setViewportSize(SMALL_PHONE);
  await identifyAs(page, REPLIES.match, { records: { pets: [aPet({ name })] }, textScale: 2 });
  for (const step of ['Assign to pet', 'Continue']) {
    await button(page, step).click();
    await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
    const box = await page.getByRole('dialog').getByText(name).boundingBox();
    expect(box!.x + box!.width).toBeLessThanOrEqual(SMALL_PHONE.width);
  }
  await button(page, 'Change breed').click();
  await expect.poll(() => storedRecords(page, 'pets')).toMatchObject([{ breedId: 'beagle' }]);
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

for (const [state, answer, breedId] of [
  ['an unsure cat', reply('cat', { 'Norwegian Forest Cat': 0.27, Siberian: 0.2 }), null],
  ['a mix', REPLIES.mix, null],
  ['a house cat', REPLIES.houseCat, 'domestic-shorthair'],
] as const) {
  test(`a pet created from ${state} is no pedigree`, async ({ page }) => {
    await identifyAs(page, answer);
    await button(page, 'Create pet from this').click();
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Misu');
    await button(page, 'Save').click();
    await expect
      .poll(() => storedRecords(page, 'pets'))
      .toMatchObject([{ species: answer.species, breedId }]);
  });
}

test('at 20 pets, Create pet from this says so and opens no form', async ({ page }) => {
  const pets = Array.from({ length: 20 }, (_, index) => aPet({ id: `pet-${index}` }));
  await identifyAs(page, REPLIES.match, { records: { pets } });
  await button(page, 'Create pet from this').click();
  await expect(page.getByRole('alert')).toContainText('already have 20 pets');
  await expect(page).toHaveURL(/result/);
});
