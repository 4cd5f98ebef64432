import { isDark, lightOn, shadowOn } from '../drawing/colour';
import { stroke } from '../drawing/curves';
import { oval, pair, placed, whole } from '../drawing/geometry';
import { twinStrokes } from '../parts/face';
import { furry, isSleek } from '../parts/fur';
import { has } from '../sitter';
import { paintMarkings } from './markings';
import type { Dog } from './types';

// On the right of the standard face.
const SOCKET = '7 -3, 11 -8, 19 -7.5, 26 -1!, 21 5, 15 8, 9 7';
const MUZZLE_SIDE = '9 3!, 15 8, 21 17, 25 28, 22 42!, 19.5 28, 14 15';
const CHEEK_HOLLOW = '36 4, 31 17, 23 27';
const SHADED_SIDE = '12 -60, 70 -60!, 70 80!, 14 80!, 22 36, 29 16, 29 -8, 23 -26';
const WRINKLES = ['2 -14, 8 -20, 17 -19, 24 -14', '2 -22, 9 -28, 20 -25', '3 -2, 3.5 -9, 7 -15'];
const FOLDS = ['25 -9, 32 4, 32 22, 26 38', '9 7, 19 11, 26 22, 25 36', '14 -30, 26 -25, 34 -12'];
const DEWLAP = ['22 -14, 28 2, 28 22, 23 42', '10 9, 17 13, 24 8', '12 15, 20 21, 22 34'];

function paintForm({ canvas, random, look, face, markings }: Dog, colour: string): void {
  const [shadow, light] = [shadowOn(colour), lightOn(colour)];
  const depth = isDark(colour) ? 1.8 : 1;

  // An egg-shaped head has neither stop nor hollows, and long hair hides them.
  if (look.skull !== 'egg' && look.headHair !== 'mop') {
    canvas.fill(pair(face.fit(SOCKET)), shadow, 0.13 * depth);
    canvas.fill(pair(face.fit(MUZZLE_SIDE)), shadow, 0.1 * depth);
    canvas.fill(twinStrokes(face, '7 -9, 13 -13, 23 -9', 3.4), light, 0.17);
    if (!markings.blaze) canvas.fill([stroke(face.fit('0 -29, 0 -14, 0 -1'), 2)], shadow, 0.14);
    if (isSleek(look.coat))
      canvas.wash(twinStrokes(face, CHEEK_HOLLOW, 4), shadow, 0.16 * depth, 1.2);
  } else canvas.wash(pair(face.fit(SOCKET)), shadow, 0.2 * depth, 2);

  canvas.wash([face.fit('-26 -16, -17 -27, -5 -28, -5 -19, -16 -16')], light, 0.18, 2);
  const bridge = whole(face.fit('0 0, 3 6, 6 18, 0 22'));
  canvas.wash([bridge], lightOn(markings.mask ?? colour), 0.18, 2);
  if (isDark(colour)) canvas.wash(twinStrokes(face, '19 10, 27 9, 32 2', 5), light, 0.26, 2);
  const side = furry(random, face.fit(SHADED_SIDE), isSleek(look.coat) ? 'smooth' : look.coat);
  canvas.fill([side], shadow, 0.1 * depth);
}

function paintCreases(dog: Dog, colour: string): void {
  const { canvas, face } = dog;
  const creases = (paths: string[], width: number) => {
    const along = (scale: number) => twinStrokes(face, paths, width * scale);
    canvas.warped(placed({ y: -width }), () => canvas.fill(along(1.3), lightOn(colour), 0.18));
    canvas.wash(along(2.2), shadowOn(colour), 0.2, 1);
    canvas.fill(along(0.8), shadowOn(colour), isDark(colour) ? 0.6 : 0.36);
  };
  if (has(dog, 'wrinkles')) creases(WRINKLES, 1.2);
  if (has(dog, 'folds')) creases([...WRINKLES, ...FOLDS], 1.9);
  if (has(dog, 'dewlap')) creases(DEWLAP, 1.6);
}

/** Paints the head's coat without bounds, for the skull, the muzzle and the hair to share. */
export function paintCoat(dog: Dog): void {
  const colour = dog.markings.openFace ?? dog.colour;
  dog.canvas.fill([oval({ x: 0, y: 10 }, 100)], dog.colour);
  paintMarkings(dog);
  paintForm(dog, colour);
  paintCreases(dog, colour);
}
