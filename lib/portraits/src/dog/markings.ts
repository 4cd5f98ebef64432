import { lighter, lightness } from '../drawing/colour';
import { oval, pair, whole, type Line } from '../drawing/geometry';
import { headGround } from '../parts/face';
import { furry } from '../parts/fur';
import { paintOverPatterns, paintUnderPatterns } from '../parts/patterns';
import type { Dog } from './types';

// Right halves, or right-hand twins, on the standard face.
const MUZZLE = '0 7, 7 9, 14 17, 20.5 27, 22.5 42, 20 70, 0 75';
const MASK = '0 1, 5 3, 12 10, 19 19, 22 30, 22.5 45, 20 70, 0 75';
const SPECTACLE = '5 -3, 10 -8.5, 19 -8, 28 -1!, 23 7, 18 16, 7 16';
const CAP = '0 -60, 30 -50, 31 -26, 22 -20, 11 -18, 5 -8, 0 10!';
const FOREHEAD = '0 -60, 30 -50, 30 -22, 16 -14, 0 -8';
const CHEEKS = '0 22, 8 19, 13 11, 21 8, 28 10, 33 20, 44 34, 44 80, 0 90';
const OPEN_FACE = '0 12!, 4 -2, 7 -14, 14 -17, 22 -12, 28 -2, 35 6, 60 16, 60 80, 0 90';
const HEAD_PATCH = '6 -4, 5 -18, 6 -36, 8 -60, 70 -50, 70 36, 34 34, 23 23, 12 12';
const EYE_PATCH = '7 -2, 9 -14, 18 -30, 44 -36, 46 4, 28 17, 13 11';
const PIP = '8 -11, 11 -14.5, 16 -13, 15 -9.5, 11 -8.5';
const TAN_LIPS = '10 22, 14 16, 19 18, 23 28, 23 45, 20 70, -1 75!, -1 33!, 9 30';
const TAN_CHEEK = '19 17, 24 12, 29 13, 29 20, 24 29, 20 27';
const TRICOLOUR_CHEEK = '12 14, 21 11, 28 12, 30 22, 26 38, 14 44';
const BLAZES = {
  stripe: '0 -30!, 2.4 -16, 2 -3, 3.6 9, 7 19, 8.6 28, 5 36, 6 70, 0 75',
  snip: '0 -14!, 1.6 -4, 3.5 8, 9 18, 18 27, 21 42, 19 70, 0 75',
  narrow: '0 -32!, 1.8 -20, 2.2 -4, 4.5 8, 12 18, 20 28, 22 42, 19 70, 0 75',
  medium: '0 -50, 2 -36, 4.6 -20, 3.4 -3, 7 8, 15 18, 21.5 28, 23 42, 20 70, 0 75',
  wide: '0 -60, 8 -40, 8 -20, 5.5 -3, 10 8, 19 16, 25 28, 26 44, 22 70, 0 75',
};

/** The colour about the lips. */
export function muzzleColour({ markings, colour, look }: Dog): string {
  const { muzzle, mask, tanPoints, openFace, cheeks } = markings;
  const blaze = look.blazeWidth === 'stripe' ? undefined : markings.blaze;
  const plain = lightness(colour) > 0.5 ? lighter(colour, 0.3) : colour;
  return muzzle ?? blaze ?? mask ?? tanPoints ?? openFace ?? cheeks ?? plain;
}

export function paintMarkings(dog: Dog): void {
  const { canvas, random, look, face, markings, colour } = dog;
  const centred = (half: string) => [whole(face.fit(half))];
  const twins = (text: string) => pair(face.fit(text));
  const feathered = (outlines: Line[], amount: number) =>
    outlines.map((outline) => furry(random, outline, 'fine', () => amount));
  const patch = (outlines: Line[], paint?: string) => {
    if (paint) canvas.fill(feathered(outlines, look.coat === 'smooth' ? 0 : 1), paint);
  };
  const shading = (outlines: Line[], paint: string | undefined, opacity: number) => {
    if (!paint) return;
    canvas.wash(outlines, paint, opacity, 3);
    canvas.fill(feathered(outlines, 0.8), paint, opacity * 0.6);
  };
  const ground = headGround(face);
  const eyeRing = oval({ x: face.eyeX, y: 1.6 }, face.eyeSize + 4.4, face.eyeSize + 4, 20);

  if (lightness(colour) > 0.5) canvas.wash(centred(MUZZLE), lighter(colour, 0.35), 1, 3);
  paintUnderPatterns(dog, ground);
  // A patched head is freckled only on its white, and a solid one over a roan body not at all.
  if (!markings.body) paintOverPatterns(dog, ground);
  shading(centred(CAP), markings.cap, 0.5);
  if (look.coat !== 'hairless') shading(centred(FOREHEAD), markings.headHair, 0.9);
  shading(centred(CHEEKS), markings.cheeks, 1);
  patch(centred(OPEN_FACE), markings.openFace);
  patch(twins(HEAD_PATCH), markings.patches);
  patch([face.fit(EYE_PATCH)], markings.eyePatch);
  patch(twins(markings.blaze ? TRICOLOUR_CHEEK : TAN_CHEEK), markings.tanPoints);
  patch(twins(TAN_LIPS), markings.tanPoints);
  shading(face.noseY < 15 ? pair(eyeRing) : twins(SPECTACLE), markings.spectacles, 0.82);
  patch(twins(PIP), markings.pips ?? markings.tanPoints);
  shading(centred(MASK), markings.mask, 1);
  patch(centred(BLAZES[look.blazeWidth ?? 'medium']), markings.blaze);
  shading(centred(MUZZLE), markings.muzzle, 1);
}
