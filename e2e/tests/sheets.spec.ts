import { expect, test, type Locator, type Page } from '@playwright/test';

import { expectAccessible } from '../support/access';
import { button, openApp, storedRecords, tapsResumed, type Start } from '../support/app';
import { identifyAs, pastResults } from '../support/identify';
import { aPet } from '../support/records';
import { reply } from '../support/replies';
import { SMALL_PHONE } from '../support/settings';

const sheet = (page: Page) => page.getByRole('dialog');

async function centreOf(target: Locator) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function askToDelete(page: Page, start: Start = {}) {
  await openApp(page, '/pet/edit?recordId=rex', { records: { pets: [aPet()] }, ...start });
  await button(page, /^(Delete|Eliminar)/).click();
  await tapsResumed(page);
}

async function dragDown(page: Page, distance: number) {
  const { x, y } = await centreOf(sheet(page).getByRole('heading'));
  await page.mouse.down();
  await page.mouse.move(x, y + distance, { steps: 10 });
  // Held still, so that it is no flick.
  await page.waitForTimeout(200);
  await page.mouse.move(x, y + distance + 1);
  return y;
}

test('a sheet follows its handle, returns from a short drag, and closes on a long one', async ({
  page,
}) => {
  await askToDelete(page);
  const top = async () => (await button(page, 'Close').boundingBox())!.y;
  const resting = await top();

  await dragDown(page, 50);
  expect(await top()).toBeGreaterThan(resting + 20);
  await page.mouse.up();
  await expect.poll(top).toBe(resting);

  await dragDown(page, 150);
  await page.mouse.up();
  await expect(sheet(page)).toHaveCount(0);

  await button(page, /^Delete/).click();
  await expect.poll(top).toBe(resting);
});

test('a sheet closes on a tap outside it and on Escape, but not on a tap inside', async ({
  page,
}) => {
  await askToDelete(page);
  await sheet(page).getByRole('heading').click();
  await page.mouse.click(200, 100);
  await expect(sheet(page)).toHaveCount(0);

  await button(page, /^Delete/).click();
  await expect(sheet(page)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toHaveCount(0);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test.describe(`a double tap (reduced motion: ${reducedMotion})`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test('neither answers nor closes the sheet that it opens', async ({ page }) => {
      await openApp(page, '/pet/edit?recordId=rex', { records: { pets: [aPet()] } });
      await button(page, /^Delete/).dblclick({ delay: 30 });
      await tapsResumed(page);
      await expect(button(page, 'Cancel')).toBeInViewport();
      expect(await storedRecords(page, 'pets')).toHaveLength(1);
    });

    test('on Save presses nothing on the screen beneath', async ({ page }) => {
      await openApp(page, '/pets', { records: { pets: [aPet()] } });
      await page.goto('/pet/edit?recordId=rex');
      // Save lies over the tab bar.
      const { x, y } = await centreOf(button(page, 'Save'));
      await page.mouse.click(x, y);
      // From inside the page, so that a busy machine cannot make it late.
      await page.waitForFunction(
        ({ x, y }) => {
          if (!document.querySelector('[role=tab]')?.checkVisibility()) return false;
          (document.elementFromPoint(x, y) as HTMLElement).click();
          return true;
        },
        { x, y },
      );
      await tapsResumed(page);
      await expect(page.getByRole('tab', { selected: true })).toHaveText(/Today/);
    });
  });
}

test.describe('on a small phone, in Spanish at 200%', () => {
  test.use({ viewport: SMALL_PHONE });
  const large = { settings: { language: 'es' }, textScale: 2 };

  test('Close stays in view under the longest name, however far the sheet scrolls', async ({
    page,
  }) => {
    await askToDelete(page, { ...large, records: { pets: [aPet({ name: 'W'.repeat(40) })] } });
    await button(page, 'Cancelar').scrollIntoViewIfNeeded();
    await expect(button(page, 'Cancelar')).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Cerrar')).toBeInViewport({ ratio: 1 });
  });

  test('Result’s sheets keep their control in view under the longest breed names', async ({
    page,
  }) => {
    const longest = reply('dog', {
      'Great Pyrenees': 0.55,
      'American Staffordshire Terrier': 0.25,
      'Petit Basset Griffon Vendeen': 0.15,
    });
    await identifyAs(page, longest, { ...large, records: { pets: [aPet()] } });
    for (const [opener, control] of [
      ['Compartir', button(page, /^Descargar/)],
      ['Asignar a una mascota', button(page, 'Continuar')],
      ['Comparar las razas', page.getByRole('radio').last()],
    ] as const) {
      await button(page, opener).click();
      await expect(control).toBeInViewport({ ratio: 1 });
      await tapsResumed(page);
      await expectAccessible(page);
      await button(page, 'Cerrar').click();
    }
  });

  test('a toast shows its action whole', async ({ page }) => {
    await openApp(page, '/history', { ...large, ...(await pastResults(1)) });
    const { y } = await centreOf(page.getByRole('link', { name: /Beagle/ }));
    await page.mouse.move(280, y);
    await page.mouse.down();
    await page.mouse.move(40, y, { steps: 10 });
    await page.mouse.up();
    await expect(button(page, 'Deshacer').getByText('Deshacer')).toBeInViewport({ ratio: 1 });
  });
});
