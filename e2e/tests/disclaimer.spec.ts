import { expect, test, type Page } from '@playwright/test';

import { expectAccessible } from '../support/access';
import { button, openApp, tapsResumed } from '../support/app';
import { identifyAs, verdict } from '../support/identify';
import { pickPhoto, plainJpeg } from '../support/photos';
import { aPet } from '../support/records';
import { answerWith, REPLIES } from '../support/replies';
import { PHONE, SMALL_PHONE } from '../support/settings';

const FONT_SIZE = 12;
const WORDS = {
  en: {
    line: /reference only.*breed nor health.*ill or hurt, see a vet/,
    choose: 'Choose photo',
    back: 'Back',
    history: 'History',
  },
  es: {
    line: /orientativo.*raza ni salud.*herido, acude al veterinario/,
    choose: 'Elegir foto',
    back: 'Atrás',
    history: 'Historial',
  },
};

const disclaimer = (page: Page) => page.getByTestId('disclaimer');

/** Every line of it is whole, inside the window, and the topmost thing at its place. */
async function expectInPlainSight(page: Page, line: RegExp, textScale: number) {
  await expect(disclaimer(page)).toBeInViewport({ ratio: 1 });
  await tapsResumed(page);
  const text = disclaimer(page).getByText(line);
  await expect(text).toHaveCSS('font-size', `${FONT_SIZE * textScale}px`);
  const covered = await text.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 8)
      .flatMap(({ left, right, top, height }) =>
        [left + 1, (left + right) / 2, right - 8].map((x) => [x, top + height / 2]),
      )
      .filter(([x, y]) => !element.contains(document.elementFromPoint(x, y)));
  });
  expect(covered).toEqual([]);
}

async function expectUsableResult(page: Page, line: RegExp, textScale: number) {
  await expect(verdict(page).getByRole('heading')).toBeInViewport({ ratio: 1 });
  await expectInPlainSight(page, line, textScale);

  const overflowing = await page
    .locator('[dir=auto]:visible')
    .evaluateAll((texts) =>
      texts
        .filter((text) => text.getBoundingClientRect().right > innerWidth)
        .map((text) => text.textContent),
    );
  expect(overflowing).toEqual([]);

  await page.getByRole('heading').last().scrollIntoViewIfNeeded();
  await expectInPlainSight(page, line, textScale);
}

for (const viewport of [PHONE, SMALL_PHONE]) {
  for (const [language, words] of Object.entries(WORDS)) {
    for (const textScale of [1, 2]) {
      test(`is in sight in every state: ${viewport.width} wide, ${language}, text at ${textScale * 100}%`, async ({
        page,
      }) => {
        await page.setViewportSize(viewport);
        await openApp(page, '/identify', { settings: { language }, textScale });

        for (const [state, reply] of Object.entries(REPLIES)) {
          await test.step(state, async () => {
            await answerWith(page, reply);
            await pickPhoto(page, await plainJpeg(480, 640), words.choose);
            await expectUsableResult(page, words.line, textScale);
            await button(page, words.back).click();
          });
        }

        await test.step('reopened from History', async () => {
          await button(page, words.history).click();
          await page.getByRole('link', { name: /Beagle/ }).click();
          await expectUsableResult(page, words.line, textScale);
        });
      });
    }
  }
}

for (const [state, reply] of Object.entries(REPLIES)) {
  test(`Result is accessible: ${state}`, async ({ page }) => {
    await identifyAs(page, reply);
    await expectAccessible(page);
  });
}

test('opens "When to see a vet" offline, for the species in the photo', async ({
  page,
  context,
}) => {
  await identifyAs(page, REPLIES.close);
  await context.setOffline(true);
  await disclaimer(page).click();

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Go now, day or night',
    'Phone the vet today',
  ]);
  await expect(page.getByText(/lilies/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Poison and swallowed things' })).toBeVisible();
  await expect(page.getByText('This list is not complete')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.getByText(/lilies.*\(cats\)/)).toBeVisible();
  await page.getByRole('radio', { name: 'Dog' }).click();
  await expect(page.getByText(/lilies/)).toHaveCount(0);
});

for (const path of ['/', '/pet/rex/health']) {
  test(`speaks of no photo on ${path}`, async ({ page }) => {
    await openApp(page, path, { records: { pets: [aPet()] } });
    const shown = disclaimer(page).filter({ visible: true });
    await expect(shown).toHaveText(/For reference only.*see a vet/);
    await expect(shown).not.toHaveText(/photo/);
  });
}
