import { expect, type Page } from '@playwright/test';

import { button } from '../../support/app';

/** The tests run in Los Angeles, where it is then noon on 10 March 2027. */
export const ZONE = 'America/Los_Angeles';
export const NOW = Date.parse('2027-03-10T12:00-08:00');

export const setClock = (page: Page, now = NOW) => page.clock.setSystemTime(now);

/** Screens further down the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const tap = (page: Page, name: string | RegExp) => button(page, name).click();

export const choose = (page: Page, group: string, name: string) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true }).click();

export const expectHeading = (page: Page, name: string) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
