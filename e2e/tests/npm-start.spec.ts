import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, type Page } from '@playwright/test';

import { button, openApp, openTab, tapsResumed } from '../support/app';
import { pastResults, verdict } from '../support/identify';
import { npmStart, START_URL } from '../support/npmStart';
import { pickPhoto, plainJpeg } from '../support/photos';
import { aMoment, aPet, aReminder, aWeighing } from '../support/records';
import { REPLIES } from '../support/replies';
import { ROOT, STARTUP_MS } from '../support/settings';

// React and the libraries complain only in development, which the other tests' export is not.

/** Each route file's address, with the ids of the records below. */
const ADDRESSES = readdirSync(join(ROOT, 'apps/mobile/app'), { recursive: true, encoding: 'utf8' })
  .map((file) => `/${file.replaceAll('\\', '/')}`)
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replace(/\/\(tabs\)|(index)?\.tsx$/g, ''))
  .map((path) => path.replace('/pet/[id]', '/pet/rex').replace('/breed/[id]', '/breed/beagle'));

async function household() {
  const { records, photos } = await pastResults(2);
  return {
    photos: { ...photos, 'moment.jpg': await plainJpeg() },
    records: {
      ...records,
      pets: [aPet({ breedId: 'beagle', birthday: '2024-01-01' })],
      entries: [aWeighing('2024-03-01', 5), aWeighing('2024-06-01', 7)],
      reminders: [aReminder({ dueAt: Date.now() - 60_000, repeatUnit: 'day' })],
      moments: [aMoment({ photoUri: 'moment.jpg' })],
    },
  };
}

const tap = (page: Page, name: string | RegExp) => button(page, name).last().click();

async function openAndClose(page: Page, opener: string | RegExp) {
  await tap(page, opener);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

let started: ReturnType<typeof npmStart>;
let complaints: string[];

test.use({ baseURL: START_URL, navigationTimeout: STARTUP_MS, actionTimeout: 60_000 });
test.describe.configure({ timeout: STARTUP_MS });

test.beforeAll(async () => {
  test.setTimeout(STARTUP_MS);
  started = npmStart();
  await started.ready();
});
test.afterAll(() => started.stop());

test.beforeEach(async ({ page }) => {
  complaints = [];
  page.on('pageerror', (error) => complaints.push(`${page.url()}: ${error.stack}`));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()))
      complaints.push(`${page.url()}: ${message.text()}`);
  });
  // `openApp` stores its data from here. The dev server would answer with the app itself.
  await page.route('/metadata.json', (route) => route.fulfill({ json: {} }));
});

test.afterEach(() => {
  expect.soft(complaints).toEqual([]);
  const printed = started.output().match(/^.*\b(error|warn(ing)?)\b.*$/gim) ?? [];
  // Expo cannot fetch its debugger on a machine that has no internet.
  expect(printed.filter((line) => !line.includes('React Native DevTools'))).toEqual([]);
});

test('a newcomer gets a result from the real server, with nothing over it', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'Got it');
  await openTab(page, 'Identify');
  await pickPhoto(page, await plainJpeg());
  await expect(verdict(page)).toContainText('No cat or dog found');
  await page.getByTestId('disclaimer').click();
  await expect(page.getByText('Go now, day or night')).toBeVisible();
});

test('every screen opens without a complaint', async ({ page }) => {
  await openApp(page, '/', await household());
  for (const address of [...ADDRESSES, '/breed/mixed-breed']) {
    await page.goto(address);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await tapsResumed(page);
  }
});

test('so does every kind of result, and all that a result leads to', async ({ page }) => {
  let reply: object;
  await page.route(
    (url) => url.pathname === '/identify' && url.origin !== START_URL,
    (route) => route.fulfill({ json: reply }),
  );
  await openApp(page, '/identify', await household());
  for (reply of Object.values(REPLIES)) {
    await pickPhoto(page, await plainJpeg());
    await expect(verdict(page)).toBeVisible();
    await tap(page, 'Back');
  }

  reply = REPLIES.match;
  await pickPhoto(page, await plainJpeg());
  await tap(page, 'Zoom in on the animal');
  await tap(page, 'Identify this part');
  await tap(page, 'How to read this');
  await openAndClose(page, 'Compare side by side');
  await tap(page, 'Share');
  await Promise.all([page.waitForEvent('download'), tap(page, 'Download picture')]);
  await tap(page, 'Close');
  await openAndClose(page, 'Assign to pet');
  await tap(page, 'Create pet from this');
  await page.getByLabel('Name', { exact: true }).fill('Pip');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Pip' })).toBeVisible();
});

test('so do the care log’s sheets, and a toast', async ({ page }) => {
  await openApp(page, '/', await household());
  await tap(page, /Worming tablet/);
  await tap(page, 'Done');
  await tap(page, 'Undo');

  await page.goto('/pet/rex');
  await openAndClose(page, /^(?!Reminders).*Worming tablet/);

  // A second Done on one day asks first.
  await page.goto('/');
  for (let turn = 0; turn < 2; turn++) {
    await tap(page, /Worming tablet/);
    await tap(page, 'Done');
  }
  await tap(page, 'Cancel');

  await page.goto('/pet/edit?recordId=rex');
  await openAndClose(page, /^Delete/);
  await page.getByLabel('Name', { exact: true }).fill('Max');
  await openAndClose(page, 'Back');

  await page.goto('/pet/rex/entry?type=vaccination');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toBeVisible();
  await tap(page, 'Close');

  await page.goto('/settings');
  await openAndClose(page, 'Delete all data');
});
