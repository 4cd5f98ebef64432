import { expect, test, type Page } from '@playwright/test';

import { expectAccessible } from '../../support/access';
import { button, openApp, storedPhotos, storedRecords } from '../../support/app';
import { identifyAs, verdict } from '../../support/identify';
import { REPLIES, reply } from '../../support/replies';
import { SMALL_PHONE } from '../../support/settings';

const history = (page: Page) => storedRecords(page, 'identifications');
const link = (page: Page, name: RegExp) => page.getByRole('link', { name });
const headline = (page: Page) => verdict(page).getByRole('heading');
const candidates = (page: Page) => page.getByTestId('candidates').getByRole('link');
const facts = (page: Page) => page.getByTestId('facts');
const photoTips = (page: Page) => page.getByText('For a better photo');

const LINE_HEIGHT = 21;
const THREE = reply('dog', {
  'American Staffordshire Terrier': 0.55,
  'Staffordshire Bull Terrier': 0.27,
  'American Pit Bull Terrier': 0.12,
});

test('a match gives its breeds, then the facts, then the actions', async ({ page }) => {
  await identifyAs(page, REPLIES.match);
  await expect(verdict(page)).toContainText(/Beagle.*72%.*Good resemblance.*not proof of ancestry/);
  await expect(page.getByTestId(/^(candidates|facts|actions)$/)).toHaveText([
    /Also looks like.*Basset Hound.*18%/,
    /Beagle at a glance.*\d+–\d+ years/,
    /Zoom in on the animal.*Assign to pet.*Create pet.*Save to history/,
  ]);
  await expect(photoTips(page)).toHaveCount(0);

  await link(page, /Basset Hound, 18%/).click();
  await expect(page).toHaveURL(/breed\/basset-hound/);
  await button(page, 'Back').click();
  await button(page, 'Identify another').click();
  await expect(button(page, 'Take photo')).toBeVisible();
  expect(await history(page)).toHaveLength(1);
});

for (const [state, three] of Object.entries({ THREE, mix: REPLIES.mix, unsure: REPLIES.unsure })) {
  test(`all three answers are in view with their portraits: ${state}`, async ({ page }) => {
    await identifyAs(page, three);
    await expect(candidates(page).last()).toBeInViewport({ ratio: 1 });
    const portraits = page
      .getByTestId(/^(verdict|candidates)$/)
      .locator('img')
      .evaluateAll((images) => new Set(images.map((image: any) => image.src)).size);
    expect(await portraits).toBe(3);
  });
}

test('"How to read this" is one row that opens', async ({ page }) => {
  await identifyAs(page, REPLIES.close);
  await expect(verdict(page)).toContainText('most cats belong to no breed');
  const point = page.getByText('Resemblance is not ancestry');
  await expect(point).toHaveCount(0);
  await button(page, 'How to read this').click();
  await expect(button(page, 'How to read this')).toHaveAttribute('aria-expanded', 'true');
  await expect(point).toBeInViewport();
  await expectAccessible(page);
});

test('a mix leads to the breeds that it resembles, and to the page on mixes', async ({ page }) => {
  await identifyAs(page, REPLIES.mix);
  await expect(headline(page)).toHaveText('Probably a mix');
  await expect(page.getByTestId('candidates')).toContainText(
    /Breeds that it resembles.*Labrador Retriever.*31%.*Border Collie.*14%/,
  );
  await link(page, /About mixed-breed dogs/).click();
  await expect(page).toHaveURL(/breed\/mixed-breed/);
});

test('a mix that resembles no breed says so', async ({ page }) => {
  await identifyAs(page, reply('dog', { 'Mixed Breed': 0.9, Beagle: 0.08 }));
  await expect(page.getByTestId('candidates')).toHaveCount(0);
  await expect(facts(page)).toContainText('No one breed shows through');
});

test('a mix in second place is a candidate like any other', async ({ page }) => {
  await identifyAs(page, reply('dog', { Beagle: 0.6, 'Mixed Breed': 0.3 }));
  await expect(headline(page)).toHaveText('Beagle');
  await link(page, /Mixed Breed, 30%/).click();
  await expect(page).toHaveURL(/breed\/mixed-breed/);
});

test('a Domestic cat is called the everyday house cat', async ({ page }) => {
  await identifyAs(page, REPLIES.houseCat);
  await expect(verdict(page)).toContainText(
    /Everyday house cat.*96%.*Domestic Shorthair, not a pedigree/,
  );
});

test('a score split between the two house cats is one sure answer', async ({ page }) => {
  await identifyAs(page, reply('cat', { 'Domestic Shorthair': 0.48, 'Domestic Longhair': 0.45 }));
  await expect(verdict(page)).toContainText(/Everyday house cat.*93%/);
  await expect(candidates(page)).toHaveText([/Shorthair.*48%/, /Longhair.*45%/]);
  await expect(photoTips(page)).toHaveCount(0);
});

test('a weak match is headed by its doubt, with photo tips and no facts', async ({ page }) => {
  await identifyAs(page, REPLIES.unsure);
  await expect(headline(page)).toHaveText('Not sure of the breed');
  await expect(candidates(page)).toHaveText([/34%/, /27%/, /12%/]);
  await expect(photoTips(page)).toHaveCount(1);
  await expect(facts(page)).toHaveCount(0);
});

for (const [score, words] of [
  [0.497, /Beagle.*50%.*Good resemblance/],
  [0.797, /Beagle.*80%.*Strong resemblance/],
] as const) {
  test(`words and figure agree at ${score}`, async ({ page }) => {
    await identifyAs(page, reply('dog', { Beagle: score }));
    await expect(verdict(page)).toContainText(words);
  });
}

for (const language of ['en', 'es']) {
  for (const textScale of [1, 2]) {
    test(`the first percentage is in view on a small phone: ${language}, text at ${textScale * 100}%`, async ({
      page,
    }) => {
      await page.setViewportSize(SMALL_PHONE);
      for (const answer of [THREE, REPLIES.mix, REPLIES.houseCat, REPLIES.unsure]) {
        await identifyAs(page, answer, { settings: { language }, textScale });
        const figure = await page
          .getByText(/^\d+\s?%/)
          .first()
          .boundingBox();
        const disclaimer = await page.getByTestId('disclaimer').boundingBox();
        expect(figure!.y + LINE_HEIGHT * textScale).toBeLessThanOrEqual(disclaimer!.y);
      }
    });
  }
}

test('in Spanish, the names, temperament and comparison are Spanish too', async ({ page }) => {
  const answer = reply('dog', { 'Norwegian Elkhound': 0.6, 'German Shepherd': 0.2 });
  await identifyAs(page, answer, { settings: { language: 'es' } });
  await expect(candidates(page)).toHaveText([/Pastor alemán/]);
  await button(page, 'Comparar las razas').click();
  await expect(page.getByTestId('comparison')).toContainText('Altura');
  await expect(page.locator('body')).not.toContainText(/Norwegian|Shepherd|Bold|Friendly/);
});

test('with no clear breed the species is kept, and saved', async ({ page }) => {
  await identifyAs(page, REPLIES.noBreed);
  await expect(verdict(page)).toContainText('Looks like a dog, but no clear breed');
  await expect.poll(() => history(page)).toMatchObject([{ species: 'dog', candidates: [] }]);
});

test('when nothing is found, Zoom comes first, then Retry', async ({ page }) => {
  await identifyAs(page, REPLIES.none);
  await expect(page.getByRole('button', { name: /Zoom|Retry|Share/ })).toHaveText([
    /Zoom in on the animal/,
    /Retry/,
  ]);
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

test('a result that is gone says so, with the disclaimer and a way on', async ({ page }) => {
  await openApp(page, '/result?id=gone');
  await expect(page.getByRole('link', { name: /For reference only/ })).toBeVisible();
  await button(page, 'Identify another').click();
  await expect(button(page, 'Take photo')).toBeVisible();
});
