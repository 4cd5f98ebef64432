import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { currentPictures, FOLDER, INDEX_FILE, indexSource, PIXELS, WEBP } from './pictures';

/** Renders the pictures that have changed, and removes those that they replace. */
export async function renderPictures(): Promise<string> {
  const pictures = currentPictures();
  await mkdir(FOLDER, { recursive: true });
  const present = await readdir(FOLDER);
  const changed = pictures.filter(({ file }) => !present.includes(file));
  for (const { svg, file } of changed) {
    await sharp(Buffer.from(svg))
      .resize(PIXELS)
      .removeAlpha()
      .webp(WEBP)
      .toFile(join(FOLDER, file));
  }
  await writeFile(join(FOLDER, INDEX_FILE), indexSource(pictures));

  const wanted = new Set(pictures.map(({ file }) => file));
  const stale = present.filter((file) => file.endsWith('.webp') && !wanted.has(file));
  await Promise.all(stale.map((file) => rm(join(FOLDER, file))));
  return `Rendered ${changed.length} of ${pictures.length} portraits.`;
}
