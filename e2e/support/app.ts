import { expect, type Page } from '@playwright/test';

export interface Start {
  /** Stored records by collection, such as `{ pets: [...] }`. */
  records?: Record<string, object[]>;
  /** Stored JPEGs by the name that records give as `photoUri`. */
  photos?: Record<string, Buffer>;
  settings?: { units?: 'kg' | 'lb'; language?: string; onboarded?: boolean };
  /** 2 is text at 200%, set through the browser's own font size. */
  textScale?: number;
}

const PAGE_SIZE = 50;

function storedPages(records: Record<string, object[]>) {
  return Object.entries(records).flatMap(([collection, all]) =>
    Array.from({ length: Math.ceil(all.length / PAGE_SIZE) }, (_, page) => [
      `petbreed/${collection}/${String(page).padStart(5, '0')}`,
      JSON.stringify({ format: 1, records: all.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE) }),
    ]),
  );
}

/** Opens the app past its first launch, with this data stored. The data survives `page.reload()`. */
export async function openApp(page: Page, path = '/', start: Start = {}) {
  const settings = {
    id: 'only',
    onboarded: true,
    units: 'kg',
    language: 'system',
    ...start.settings,
  };
  const pages = storedPages({ settings: [settings], ...start.records });
  const photos = Object.entries(start.photos ?? {}).map(([name, jpeg]) => [
    name,
    jpeg.toString('base64'),
  ]);

  if (start.textScale) {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * start.textScale } });
  }
  // Any page of the app's origin will do to reach its storage.
  await page.goto('/metadata.json');
  await page.evaluate(
    async ({ pages, photos }) => {
      localStorage.clear();
      for (const [key, value] of pages) localStorage.setItem(key, value);

      const opening = indexedDB.open('petbreed');
      opening.onupgradeneeded = () => opening.result.createObjectStore('photos');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const writing = opening.result.transaction('photos', 'readwrite');
      for (const [name, base64] of photos) {
        const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        writing.objectStore('photos').put(new Blob([bytes], { type: 'image/jpeg' }), name);
      }
      await new Promise((resolve) => (writing.oncomplete = resolve));
    },
    { pages, photos },
  );
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await tapsResumed(page);
}

/** A new screen or sheet takes no taps at first. Locators wait by themselves; `page.mouse` does not. */
export const tapsResumed = (page: Page) => expect(page.getByTestId('tap-shield')).toHaveCount(0);

export const storedRecords = (page: Page, collection: string): Promise<any[]> =>
  page.evaluate(
    (prefix) =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .sort()
        .flatMap((key) => JSON.parse(localStorage[key]).records),
    `petbreed/${collection}/`,
  );

export const storedPhotos = (page: Page): Promise<string[]> =>
  page.evaluate(async () => {
    const opening = indexedDB.open('petbreed');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const reading = opening.result.transaction('photos').objectStore('photos').getAllKeys();
    await new Promise((resolve) => (reading.onsuccess = resolve));
    return reading.result as string[];
  });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
