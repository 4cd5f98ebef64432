import { expect, test } from '@playwright/test';

import { expectAccessible } from '../../support/access';
import { openApp } from '../../support/app';
import { SMALL_PHONE } from '../../support/settings';
import { aMoment, aPet, aReminder, aWeighing } from '../../support/records';

const records = {
  pets: [aPet({ name: 'W'.repeat(40), birthday: '2024-03-01' })],
  entries: [aWeighing('2024-03-01', 5), aWeighing('2024-06-01', 7)],
  reminders: [aReminder({ dueAt: 1, title: 'W'.repeat(60), repeatUnit: 'week' })],
  moments: [aMoment({ milestone: true, photoUri: 'lost.jpg' })],
};

const SCREENS = [
  '/',
  '/pets',
  '/settings',
  '/pet/edit?recordId=rex',
  '/pet/rex',
  '/pet/rex/health',
  '/pet/rex/entry?type=weight',
  '/pet/rex/reminders',
  '/pet/rex/reminder?recordId=reminder',
  '/pet/rex/growth',
  '/pet/rex/moment?recordId=moment',
];

test.use({ viewport: SMALL_PHONE });

for (const path of SCREENS) {
  test(`${path} is accessible, and fits a small phone in Spanish at 200%`, async ({ page }) => {
    await openApp(page, path, { records, settings: { language: 'es' }, textScale: 2 });
    await expectAccessible(page);
    const overflowing = await page
      .locator('[dir=auto], input, select')
      .evaluateAll((elements) =>
        elements
          .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
          .map((element) => element.textContent),
      );
    expect(overflowing).toEqual([]);
  });
}
