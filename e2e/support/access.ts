import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const MIN_TARGET = 44;

/** Fails on anything that axe rates serious or critical, and on any control under 44 points. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    () => (window as any).axe.run() as Promise<axe.AxeResults>,
  );
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, nodes: nodes.map(({ html }) => html.slice(0, 300)) }));
  expect(serious).toEqual([]);

  const small = await page
    .locator('button, [role=link], [role=tab], [role=radio], [role=switch]')
    .evaluateAll(
      (controls, minimum) =>
        (controls as HTMLElement[])
          // WCAG exempts a link within a sentence.
          .filter((control) => getComputedStyle(control).display !== 'inline')
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minimum,
          )
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TARGET,
    );
  expect(small).toEqual([]);
}
