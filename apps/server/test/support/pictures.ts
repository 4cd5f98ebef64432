import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

export const { PHOTOS_DIR, FORMATS_DIR } = process.env;

export const plain = (width: number, height: number, background = '#d8d2c4') =>
  sharp({ create: { width, height, channels: 3, background } });

/** A drawn scene with no animal in it. */
export const landscape = () =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="768">
      <rect width="1024" height="768" fill="#8ec5f0"/><circle cx="850" cy="130" r="70" fill="#fd4"/>
      <path d="M0 520 260 230 480 470 680 300 1024 560V768H0z" fill="#677"/>
      <rect y="560" width="1024" height="208" fill="#4a8c3c"/>
    </svg>`),
  );

/** The first photo in PHOTOS_DIR that is kept for checking, and is of this set and breed. */
export function checkPhoto(set: string, breed = '') {
  const [file] = readFileSync(join(PHOTOS_DIR!, 'index.tsv'), 'utf8')
    .split(/\r?\n/)
    .map((line) => line.split('\t'))
    .find((row) => row[1] === 'check' && row[2] === set && row[4] === breed)!;
  return readFileSync(join(PHOTOS_DIR!, file!));
}

/** For each EXIF orientation: the clockwise turn, then the mirroring, that a camera would store. */
const STORED_AS = [
  [0, false],
  [0, true],
  [180, false],
  [180, true],
  [90, true],
  [270, false],
  [270, true],
  [90, false],
] as const;

/** The photo with its pixels turned, and the tag (1 to 8) that turns them back. */
export async function withOrientation(photo: Buffer, orientation: number) {
  const [angle, mirrored] = STORED_AS[orientation - 1]!;
  const turned = await sharp(photo).rotate(angle).png().toBuffer();
  return sharp(turned).flop(mirrored).withMetadata({ orientation });
}
