import { expect, test, type Locator, type Page } from '@playwright/test';

import { button, openApp, storedRecords, tapsResumed } from '../../support/app';
import { aPet, aReminder } from '../../support/records';
import { expectHeading, NOW, setClock, shown, tap, ZONE } from './steps';

test.use({ timezoneId: ZONE });
test.beforeEach(({ page }) => setClock(page));

const HOUR = 3_600_000;
const pets = [aPet()];
const hourly = (count: number) =>
  Array.from({ length: count }, (_, n) =>
    aReminder({ id: `r${n}`, title: `Tablet ${n}`, dueAt: NOW + (n + 1) * HOUR }),
  );
const daily = aReminder({ dueAt: NOW, anchorTime: '12:00', repeatUnit: 'day' });

async function centreOf(target: Locator) {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return [x + width / 2, y + height / 2] as const;
}

/**
 * As a finger does it: the second tap lands on the same spot, whatever has come to lie there. It is
 * timed inside the page, so that a busy machine cannot make it late.
 */
async function doubleTap(page: Page, spot: readonly [number, number], gap: number) {
  const second = await page.evaluateHandle(
    ({ spot, gap }) => ({
      landed: new Promise<void>((resolve) => {
        const tapAgain = () => resolve((document.elementFromPoint(...spot) as HTMLElement).click());
        addEventListener('click', () => setTimeout(tapAgain, gap), { once: true, capture: true });
      }),
    }),
    { spot, gap },
  );
  await page.mouse.click(...spot);
  await second.evaluate(({ landed }) => landed);
  await tapsResumed(page);
}

test('a reminder stays put as it is switched, so a second tap switches the same one', async ({
  page,
}) => {
  await openApp(page, '/pet/rex/reminders', { records: { pets, reminders: hourly(3) } });
  const first = page.getByRole('switch', { name: 'Tablet 0' });
  const spot = await centreOf(first);
  await page.mouse.click(...spot);
  await expect(first).not.toBeChecked();
  await page.mouse.click(...spot);
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(3);

  await first.click();
  await expect(first).not.toBeChecked();
  await page.reload();
  await expect(page.getByRole('switch').last()).toHaveAccessibleName('Tablet 0');
});

for (const gap of [80, 250]) {
  test.describe(`two taps, ${gap} ms apart,`, () => {
    test('on a low row of Today leave the rising sheet unanswered', async ({ page }) => {
      await openApp(page, '/', { records: { pets, reminders: hourly(12) } });
      await tap(page, /Tablet 0/);
      const whereDoneRises = await centreOf(button(page, 'Done'));
      await tap(page, 'Close');
      await expect(page.getByRole('dialog')).toBeHidden();
      await tapsResumed(page);

      await doubleTap(page, whereDoneRises, gap);
      await button(page, 'Done').click({ trial: true });
      expect(await storedRecords(page, 'entries')).toEqual([]);
    });

    test('on Save open nothing beneath the form', async ({ page }) => {
      await openApp(page, '/pet/rex/reminders', { records: { pets, reminders: hourly(12) } });
      await tap(page, /^Tablet 0/);
      await doubleTap(page, await centreOf(button(page, 'Save')), gap);
      await button(page, 'Add reminder').click({ trial: true });
      await expect(page).toHaveURL(/reminders$/);
    });

    test('on a second Done do not answer its question', async ({ page }) => {
      const reminders = [{ ...daily, lastDoneAt: NOW - HOUR }];
      await openApp(page, '/', { records: { pets, reminders } });
      await tap(page, /Worming tablet/);
      await doubleTap(page, await centreOf(button(page, 'Done')), gap);
      await button(page, 'Log it again').click({ trial: true });
      expect(await storedRecords(page, 'entries')).toEqual([]);
    });
  });
}

test('Done can be undone, and on a neutering both reach the profile', async ({ page }) => {
  const reminders = [aReminder({ dueAt: NOW, type: 'neuter', title: 'Surgery' })];
  await openApp(page, '/pet/rex', { records: { pets: [aPet({ neutered: 'no' })], reminders } });
  await tap(page, /^Surgery/);
  await tap(page, 'Done');
  await expect(shown(page, 'Yes')).toBeVisible();

  await tap(page, 'Undo');
  await expect(shown(page, 'No')).toBeVisible();
  await expect.poll(() => storedRecords(page, 'entries')).toEqual([]);
  expect(await storedRecords(page, 'reminders')).toEqual(reminders);
});

test('a second Done on the same day asks first', async ({ page }) => {
  async function done() {
    await tap(page, /Worming tablet/);
    await tap(page, 'Done');
  }
  await openApp(page, '/', { records: { pets, reminders: [daily] } });
  await done();
  await expect(button(page, /Worming tablet\sTomorrow/)).toBeVisible();

  await done();
  await expectHeading(page, 'Log it again today?');
  await tap(page, 'Cancel');
  await done();
  expect(await storedRecords(page, 'entries')).toHaveLength(1);
  await tap(page, 'Log it again');
  await expect(button(page, /Worming tablet\s12 Mar/)).toBeVisible();
  expect(await storedRecords(page, 'entries')).toHaveLength(2);
});
