import { isDark, lighter, lightOn, shadowOn } from '../drawing/colour';
import { mirrored, oval, pair, whole, type Line } from '../drawing/geometry';
import { headGround, twinStrokes } from '../parts/face';
import { furry, isSleek } from '../parts/fur';
import { paintGrain } from '../parts/grain';
import { paintUnderPatterns } from '../parts/patterns';
import { has } from '../sitter';
import type { Cat } from './types';

// Right halves, or right-hand twins, on the standard face.
const POINTS = '0 -20, 10 -15, 24 -11, 30 2, 25 18, 15 32, 0 38';
const CROWN = '0 -45, 50 -40, 44 -10, 24 -8, 0 -6';
const CAP = '0 -45, 30 -40, 28 -20, 14 -13, 5 -8, 0 6!';
const HEAD_PATCH = '8 -22, 7 -42, 60 -45, 52 -8, 36 -11, 26 -16, 16 -14';
const EYE_PATCH = '6 -4, 2 -20, 5 -45, 60 -45, 54 8, 38 6, 28 13, 14 10';
const CHEEKS = '0 16, 10 15, 22 20, 34 28, 40 50, 0 60';
const BLAZES = {
  stripe: '0 -18!, 2 -4, 3.5 12, 7 22, 6 50, 0 55',
  snip: '0 4!, 4 13, 12 19, 17 28, 14 50, 0 55',
  narrow: '0 -16!, 2 -2, 5 10, 13 18, 19 29, 16 50, 0 55',
  medium: '0 -16!, 4 -2, 10 10, 22 19, 32 32, 28 55, 0 60',
  wide: '0 -30!, 6 -10, 12 7, 26 13, 50 20, 50 55, 0 60',
};
const BROW_STRIPES = [
  '2 -8, 4.5 -19, 3.5 -35',
  '10 -9, 10.5 -19, 9.5 -27, 11 -35',
  '17 -14, 18 -23, 18 -34',
];
const CHEEK_STRIPES = [
  '25 -1, 34 1, 46 9',
  '19 12, 30 16, 46 16',
  '27 -13, 35 -14, 44 -8',
  '24 -19, 27 -25, 28 -32',
];
const WRINKLES = [
  '1 -13, 7 -17, 16 -15',
  '0 -19, 8 -22, 19 -19',
  '0 -25, 8 -27, 17 -25',
  '3 -2, 4 -8, 7 -12',
  '29 8, 23 14, 16 18',
];
const SHADED_SIDE = '16 -50, 70 -50!, 70 60!, 0 60!, 16 32, 32 18, 35 -4, 28 -24';

function paintMarkings(cat: Cat): void {
  const { canvas, random, look, face, markings, colour } = cat;
  const patch = (outlines: Line[], paint?: string, opacity = 1) => {
    if (!paint) return;
    const edged = outlines.map((outline) =>
      furry(random, outline, 'fine', () => (isSleek(look.coat) ? 0.4 : 1)),
    );
    canvas.fill(edged, paint, opacity);
  };
  const shading = (outline: Line, paint: string | undefined, opacity: number) => {
    if (paint) canvas.wash([outline], paint, opacity, 4.5);
  };
  const points = whole(face.fit(POINTS));

  shading(whole(face.fit(CAP)), markings.cap ?? markings.ticked, 0.4);
  paintUnderPatterns(cat, headGround(face));
  shading(whole(face.fit(CROWN)), markings.points, 0.26);
  shading(points, markings.points ?? markings.mask, 1);
  shading(whole(face.fit('0 2, 10 10, 15 26, 0 36')), markings.points, 1);
  if (markings.tabby ?? markings.ticked) {
    const rings = pair(oval({ x: face.eyeX, y: 0.6 }, face.eyeSize + 3.4, face.eyeSize + 2, -18));
    canvas.wash(rings, lighter(colour, 0.65), 0.85, 0.8);
  }
  if (markings.tabby) canvas.wash(twinStrokes(face, BROW_STRIPES, 6), markings.tabby, 0.25, 2);
  patch(
    twinStrokes(face, [...BROW_STRIPES, ...CHEEK_STRIPES], 2.6),
    markings.tabby,
    isSleek(look.coat) ? 0.85 : 0.68,
  );
  if (markings.ticked) {
    canvas.fill(
      twinStrokes(face, [...BROW_STRIPES.slice(0, 2), '25 -2, 32 -3, 39 1'], 1.6),
      markings.ticked,
      0.6,
    );
  }
  if (markings.muzzle) {
    canvas.wash([whole(face.fit('0 17, 9 16, 16 23, 13 34, 0 42'))], markings.muzzle, 1, 2);
  }
  patch(pair(face.fit(HEAD_PATCH)), markings.patches);
  patch([face.fit(EYE_PATCH)], markings.eyePatch);
  // A calico has one colour over each ear.
  if (markings.bodyPatches && markings.eyePatch) {
    patch([mirrored(face.fit(HEAD_PATCH))], markings.bodyPatches);
  }
  patch([whole(face.fit(CHEEKS))], markings.cheeks);
  patch([whole(face.fit(BLAZES[look.blazeWidth ?? 'medium']))], markings.blaze);
}

function paintForm(cat: Cat): void {
  const { canvas, random, look, face, colour } = cat;
  const [shadow, light] = [shadowOn(colour), lightOn(colour)];

  canvas.wash([face.fit('-30 -15, -18 -27, -4 -28, -5 -16, -18 -13')], light, 0.14, 2.2);
  canvas.wash(twinStrokes(face, '15 12, 26 12, 35 6', 6), light, isDark(colour) ? 0.2 : 0.12, 2.2);
  canvas.fill(twinStrokes(face, '11 1, 7 8, 5.5 17', 3.4), shadow, 0.16);
  const side = furry(random, face.fit(SHADED_SIDE), isSleek(look.coat) ? 'smooth' : look.coat);
  canvas.fill([side], shadow, isDark(colour) ? 0.22 : 0.1);
  if (has(cat, 'wrinkles')) canvas.fill(twinStrokes(face, WRINKLES, 1.3), shadow, 0.34);
  const coat = look.coat === 'curly' ? 'wavy' : look.coat;
  paintGrain(cat, { ...headGround(face), coat, colour, scale: 0.5 });
}

export function paintCoat(cat: Cat): void {
  paintMarkings(cat);
  paintForm(cat);
}
