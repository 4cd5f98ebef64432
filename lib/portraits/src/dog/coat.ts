import { darker, isDark, lighter, lightness, lightOn, mix, shadowOn } from '../drawing/colour';
import { stroke } from '../drawing/curves';
import { direction, oval, pair, whole, type Line, type Point } from '../drawing/geometry';
import { furry, isSleek, paintGrain } from '../parts/fur';
import { paintOverPatterns, paintUnderPatterns } from '../parts/patterns';
import { has } from '../sitter';
import type { Dog } from './types';

// Right halves, or right-hand twins, on the standard face.
const MUZZLE = '0 7, 7 9, 14 17, 20.5 27, 22.5 42, 20 70, 0 75';
const MASK = '0 2, 5 4, 11 11, 18 19, 22 30, 22.5 45, 20 70, 0 75';
const CAP = '0 -60, 30 -50, 31 -26, 22 -20, 11 -18, 5 -8, 0 10!';
const CHEEKS = '0 17, 8 15, 15 11, 24 9, 33 12, 60 20, 60 80, 0 90';
const OPEN_FACE = '0 12!, 4 -2, 7 -14, 14 -17, 22 -12, 28 -2, 35 6, 60 16, 60 80, 0 90';
const HEAD_PATCH = '6 -4, 7 -20, 11 -36, 16 -60, 70 -50, 70 26, 34 27, 23 20, 12 11';
const EYE_PATCH = '7 -2, 10 -14, 22 -22, 34 -14, 35 6, 25 15, 13 11';
const TAN_LIPS = '10 21, 14 15, 19 16, 24 27, 24 45, 20 70, -1 75!, -1 33!, 9 30';
const TAN_CHEEK = '17 17, 23 12, 30 12, 31 20, 25 31, 19 30';
const TRICOLOUR_CHEEK = '12 14, 21 11, 28 12, 30 22, 26 38, 14 44';
const BLAZES = {
  snip: '0 -14!, 1.6 -4, 3.5 8, 9 18, 18 27, 21 42, 19 70, 0 75',
  narrow: '0 -32!, 1.8 -20, 2.2 -4, 4.5 8, 12 18, 20 28, 22 42, 19 70, 0 75',
  medium: '0 -50, 2.5 -36, 5 -20, 3.8 -3, 7 8, 15 18, 21.5 28, 23 42, 20 70, 0 75',
  wide: '0 -60, 10 -40, 9 -20, 6 -3, 10 8, 19 16, 25 28, 26 44, 22 70, 0 75',
};
const SOCKET = '7 -3, 11 -8, 19 -7.5, 26 -1!, 21 6, 15 10, 9 9';
const MUZZLE_SIDE = '9 3!, 15 8, 21 17, 25 28, 22 42!, 19.5 28, 14 15';
const SHADED_SIDE = '12 -60, 70 -60!, 70 80!, 14 80!, 22 36, 29 16, 29 -8, 23 -26';
const WRINKLES = ['2 -13, 8 -19, 17 -18, 24 -13', '2 -20, 9 -26, 20 -23', '3 -2, 3.5 -9, 7 -14'];
const FOLDS = ['25 -8, 32 4, 31 22, 25 38', '10 8, 19 11, 26 22, 25 36', '14 -29, 26 -24, 33 -12'];
const DEWLAP = ['24 -12, 29 4, 27 24, 23 40', '11 9, 17 13, 23 9', '13 15, 19 20, 25 15'];

const fromTheStop = (point: Point) => direction({ x: 0, y: 2 }, { ...point, y: point.y + 4 });

function paintMarkings(dog: Dog): void {
  const { canvas, random, look, face, markings, colour } = dog;
  const edge = look.coat === 'smooth' || look.coat === 'hairless' ? 'smooth' : 'fine';
  const centred = (half: string) => [whole(face.fit(half))];
  const twins = (text: string) => pair(face.fit(text));
  const patch = (outlines: Line[], paint?: string) => {
    if (!paint) return;
    const edged = outlines.map((outline) => furry(random, outline, edge));
    canvas.fill(edged, paint);
  };
  const shading = (outlines: Line[], paint: string | undefined, opacity: number) => {
    if (!paint) return;
    canvas.softly(3, () => canvas.fill(outlines, paint, opacity));
    const edged = outlines.map((outline) => furry(random, outline, 'fine'));
    canvas.fill(edged, paint, opacity * 0.7);
  };
  const area = { left: -46, right: 46, top: -42, bottom: face.lipY };
  const ground = { area, scale: 0.62, flow: fromTheStop };
  const spectacles = pair(oval({ x: face.eyeX, y: 1.6 }, face.eyeSize + 4.4, face.eyeSize + 4, 20));

  if (lightness(colour) > 0.45) {
    canvas.softly(3, () => canvas.fill(centred(MUZZLE), lighter(colour, 0.35)));
  }
  paintUnderPatterns(dog, ground);
  shading(centred(CAP), markings.cap, 0.45);
  patch(centred(CHEEKS), markings.cheeks);
  patch(centred(OPEN_FACE), markings.openFace);
  patch(twins(HEAD_PATCH), markings.patches);
  patch([face.fit(EYE_PATCH)], markings.eyePatch);
  patch(twins(markings.blaze ? TRICOLOUR_CHEEK : TAN_CHEEK), markings.tanPoints);
  patch(twins(TAN_LIPS), markings.tanPoints);
  patch(twins('8 -11, 11 -14.5, 16 -13, 15 -9.5, 11 -8.5'), markings.pips ?? markings.tanPoints);
  shading(face.noseY < 15 ? spectacles : twins(SOCKET), markings.spectacles, 0.8);
  shading(centred(MASK), markings.mask, 1);
  patch(centred(BLAZES[look.blazeWidth ?? 'medium']), markings.blaze);
  shading(centred(MUZZLE), markings.muzzle, 1);
  paintOverPatterns(dog, {
    ...ground,
    area:
      markings.flecks && markings.patches
        ? { left: -14, right: 14, top: 4, bottom: face.lipY }
        : area,
  });
}

function paintForm(dog: Dog): void {
  const { canvas, random, look, face, markings } = dog;
  const colour = markings.openFace ?? markings.patches ?? dog.colour;
  const [shadow, light] = [shadowOn(colour), lightOn(colour)];
  const strokes = (paths: string[], width: number) =>
    paths.flatMap((path) => pair(stroke(face.fit(path), width)));
  const depth = isDark(colour) ? 2 : 1;

  if (look.skull !== 'egg') {
    canvas.fill(pair(face.fit(SOCKET)), shadow, 0.13 * depth);
    canvas.fill(pair(face.fit(MUZZLE_SIDE)), shadow, 0.11 * depth);
    if (!markings.blaze) canvas.fill([stroke(face.fit('0 -27, 0 -14, 0 -1'), 2)], shadow, 0.14);
    canvas.fill(strokes(['7 -9, 13 -13.5, 23 -9'], 3.6), light, 0.2);
  }
  canvas.softly(2, () => {
    canvas.fill([face.fit('-26 -16, -17 -27, -5 -28, -5 -19, -16 -16')], light, 0.2);
    canvas.fill([whole(face.fit('0 0, 3 6, 6 18, 0 22'))], lightOn(markings.mask ?? colour), 0.16);
    if (isDark(colour)) canvas.fill(strokes(['19 10, 27 9, 32 2'], 5), light, 0.22);
  });
  const side = furry(random, face.fit(SHADED_SIDE), isSleek(look.coat) ? 'smooth' : look.coat);
  canvas.fill([side], shadow, 0.11 * depth);

  const crease = isDark(colour) ? shadow : darker(colour, 0.8);
  const creases = (paths: string[], width: number) => {
    const lit = strokes(paths, width).map((path) => path.map((p) => ({ ...p, y: p.y - width })));
    canvas.fill(lit, light, 0.16);
    canvas.fill(strokes(paths, width), crease, 0.4);
  };
  if (has(dog, 'wrinkles')) creases(WRINKLES, 1.5);
  if (has(dog, 'folds')) creases([...WRINKLES, ...FOLDS], 2.2);
  if (has(dog, 'dewlap')) creases(DEWLAP, 1.6);
}

/** Paints the head's coat without bounds, for the skull, the muzzle and the hair to share. */
export function paintCoat(dog: Dog): void {
  dog.canvas.fill([oval({ x: 0, y: 10 }, 100)], dog.colour);
  paintMarkings(dog);
  paintForm(dog);
}

export function paintHeadGrain(dog: Dog): void {
  const { look, face, colour } = dog;
  const area = { left: -46, right: 46, top: -42, bottom: face.lipY };
  const clipped = look.coat === 'curly' && look.headHair !== 'mop';
  if (clipped) return;
  const scale = look.headHair ? 0.8 : 0.5;
  paintGrain(dog, { area, coat: look.coat, colour, flow: fromTheStop, scale });
}

/** The colour about the lips. */
export function muzzleColour({ markings, colour }: Dog): string {
  const { muzzle, blaze, mask, tanPoints, openFace, cheeks } = markings;
  return (
    muzzle ??
    blaze ??
    mask ??
    tanPoints ??
    openFace ??
    cheeks ??
    mix(colour, lightOn(colour), lightness(colour) > 0.45 ? 0.3 : 0)
  );
}
