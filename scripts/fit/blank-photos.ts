import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { LabelledPhoto } from '../photos/labelled-photos';
import type { Random } from './random';

const COUNT = 60;
const SIDE = 256;
const LABEL = { split: 'train', set: 'blank', species: 'none', breed: '', source: '' } as const;

/** Walls, pockets and covered lenses: pictures of nothing, which the photo sets lack. */
export async function drawBlankPhotos(folder: string, random: Random): Promise<LabelledPhoto[]> {
  await mkdir(folder, { recursive: true });
  const photos: LabelledPhoto[] = [];
  for (let index = 0; index < COUNT; index++) {
    const cells = random.pick([1, 2, 3, 8, 64]);
    const grey = random.between(0, 255);
    const tint = [0, 1, 2].map(() => random.between(-25, 25));
    const shades = Array.from({ length: cells * cells }, () => grey + random.between(-15, 15));
    const pixels = Uint8ClampedArray.from(
      shades.flatMap((shade) => tint.map((offset) => shade + offset)),
    );
    const file = `blank-${index}.jpg`;
    const path = join(folder, file);
    const picture = sharp(pixels, { raw: { width: cells, height: cells, channels: 3 } });
    await writeFile(path, await picture.resize(SIDE, SIDE).jpeg().toBuffer());
    photos.push({ ...LABEL, folder, file, path });
  }
  return photos;
}
