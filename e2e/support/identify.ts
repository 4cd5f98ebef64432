import { expect, type Page } from '@playwright/test';

import { openApp, type Start } from './app';
import { pickPhoto, plainJpeg } from './photos';
import { answerWith } from './replies';

export const verdict = (page: Page) => page.getByTestId('verdict');

/** Opens the app, and identifies a photo to which the server gives this reply. */
export async function identifyAs(page: Page, reply: object, start?: Start) {
  await answerWith(page, reply);
  await openApp(page, '/identify', start);
  const spanish = start?.settings?.language === 'es';
  await pickPhoto(page, await plainJpeg(), spanish ? 'Elegir foto' : 'Choose photo');
  await expect(verdict(page)).toBeVisible();
}

/** Stored results, newest first, each with a photo of its own if `photoCount` allows. */
export async function pastResults(count: number, photoCount = count) {
  const jpeg = await plainJpeg(1024, 768);
  const names = ['Beagle', 'Pug', 'Boxer'];
  const identifications = Array.from({ length: count }, (_, index) => {
    const name = names[index % names.length];
    return {
      id: `result-${index}`,
      photoUri: `result-${index}.jpg`,
      species: 'dog',
      candidates: [{ breedId: name.toLowerCase(), name, confidence: 0.9 }],
      createdAt: Date.UTC(2026, 2, 15, 12) - index * 3_600_000,
      petId: null,
    };
  });
  const photos = Object.fromEntries(
    identifications.slice(0, photoCount).map(({ photoUri }) => [photoUri, jpeg]),
  );
  return { records: { identifications }, photos };
}

/** Playwright does not report the files in a request, so this reads each form as it is sent. */
export const recordUploads = (page: Page) =>
  page.addInitScript(() => {
    const send = window.fetch;
    window.fetch = (url, request) => {
      if (request?.body instanceof FormData) (window as any).sent = request.body.get('photo');
      return send(url, request);
    };
  });

export const lastUpload = async (page: Page) =>
  Buffer.from(await page.evaluate(async () => [...(await (window as any).sent.bytes())]));
