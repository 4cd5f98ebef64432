import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { currentPictures, FOLDER, INDEX_FILE, indexSource, PIXELS } from './pictures';

describe('the portraits that ship in the app', () => {
  const pictures = currentPictures();
  const files = readdirSync(FOLDER).filter((file) => file.endsWith('.webp'));

  it('are those of the current looks and parts (or run `npm run portraits`)', () => {
    expect(files.toSorted()).toEqual(pictures.map(({ file }) => file).toSorted());
    expect(readFileSync(join(FOLDER, INDEX_FILE), 'utf8')).toBe(indexSource(pictures));
  });

  it('are square, at the full size', async () => {
    for (const file of files) {
      const { width, height } = await sharp(join(FOLDER, file)).metadata();
      expect([file, width, height]).toEqual([file, PIXELS, PIXELS]);
    }
  });

  it('add at most 3 MB', () => {
    const sizes = readdirSync(FOLDER).map((file) => statSync(join(FOLDER, file)).size);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(3_000_000);
  });
});
