import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { button } from './app';

export const { PHOTOS_DIR, FORMATS_DIR } = process.env;

/** A generated JPEG, for tests in which the picture does not matter. */
export const plainJpeg = (width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background: '#8a6d4b' } })
    .jpeg()
    .toBuffer();

/** The paths of a breed's photos that the recognizer was not fitted on. */
export function photosOf(breed: string): string[] {
  return readFileSync(join(PHOTOS_DIR!, 'index.tsv'), 'utf8')
    .split('\n')
    .map((line) => line.split('\t'))
    .filter((row) => row[1] === 'check' && row[2] === 'oxford' && row[4] === breed)
    .map(([file]) => join(PHOTOS_DIR!, file));
}

/** Taps a picker button and answers the browser's file chooser with a path or JPEG bytes. */
export async function pickPhoto(page: Page, photo: string | Buffer, buttonName = 'Choose photo') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (
    await chooser
  ).setFiles(
    typeof photo === 'string'
      ? photo
      : { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo },
  );
}
