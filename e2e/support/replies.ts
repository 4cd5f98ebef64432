import type { Page, Route } from '@playwright/test';

import { SERVER_URL } from './settings';

export const reply = (species: string, scores: Record<string, number> = {}) => ({
  species,
  candidates: Object.entries(scores).map(([name, confidence]) => ({ name, confidence })),
});

/** One reply for each state of Result. */
export const REPLIES = {
  match: reply('dog', { Beagle: 0.72, 'Basset Hound': 0.18 }),
  close: reply('cat', { Birman: 0.52, Ragdoll: 0.41 }),
  unsure: reply('dog', {
    'American Staffordshire Terrier': 0.34,
    'Staffordshire Bull Terrier': 0.27,
    Boxer: 0.12,
  }),
  mix: reply('dog', { 'Mixed Breed': 0.84, 'Labrador Retriever': 0.31, 'Border Collie': 0.14 }),
  houseCat: reply('cat', { 'Domestic Shorthair': 0.96 }),
  noBreed: reply('dog', { Beagle: 0.09 }),
  noArticle: reply('dog', { 'Alpine Dachsbracke': 0.83, Dachshund: 0.1 }),
  none: reply('none'),
};

/** Stands in for the server, for states that the real model cannot be made to give. */
export async function interceptUploads(page: Page, handle: (route: Route) => unknown) {
  await page.unroute(`${SERVER_URL}/identify`);
  await page.route(`${SERVER_URL}/identify`, handle);
}

export const answerWith = (page: Page, json: object) =>
  interceptUploads(page, (route) => route.fulfill({ json }));
