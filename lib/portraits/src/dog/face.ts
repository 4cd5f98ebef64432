import type { DogLook } from '@petbreed/catalog';
import { around, blend, boundsOf, line, placed, whole } from '../drawing/geometry';
import { EYE_SCALES } from '../parts/eyes';
import { fitting, turning, type Face, type Landmarks } from '../parts/face';
import { isFull } from '../parts/fur';

/** The face on which every dog's markings, lips and hair are drawn. */
const STANDARD: Landmarks = {
  crown: 34,
  width: 36,
  eyeX: 16,
  noseY: 27,
  muzzleWidth: 19,
  lipY: 43,
};

/** From the crown to the cheek. `jowl` is how full the line is from there to the lips. */
const SKULLS: Record<DogLook['skull'], { top: string; eyeX: number; jowl: number }> = {
  narrow: { top: '0 -25, 13 -23.5, 23 -16, 27 -3, 25.5 12', eyeX: 14, jowl: 0.42 },
  wedge: { top: '0 -27.5, 16 -26, 27.5 -18, 32 -3, 31 12', eyeX: 15, jowl: 0.5 },
  medium: { top: '0 -29.5, 16 -28, 29 -19.5, 34 -4, 33 13', eyeX: 16, jowl: 0.58 },
  domed: { top: '0 -32, 13 -29.5, 25 -19, 29.5 -4, 28.5 13', eyeX: 15, jowl: 0.55 },
  broad: { top: '0 -30, 17 -29, 31 -20, 36.5 -4, 37 13', eyeX: 17, jowl: 0.6 },
  square: { top: '0 -29.5, 18 -30, 33 -21, 39 -5, 41.5 13', eyeX: 19, jowl: 0.68 },
  round: { top: '0 -36, 19 -33.5, 34 -22, 41 -4, 42 13', eyeX: 19, jowl: 0.78 },
  apple: { top: '0 -38, 17 -35, 31 -22, 36 -4, 33 12', eyeX: 17.5, jowl: 0.5 },
  egg: { top: '0 -23, 13 -21, 24 -12, 29.5 4, 29 22', eyeX: 14.5, jowl: 0.66 },
};

/** Hair that stands off all round hides the skull's shape. */
const MOP = '0 -46, 22 -42, 39 -24, 45 2, 42 26, 27 45, 0 52';

interface Muzzle {
  length: number;
  width: number;
  lip: number;
  nose: number;
  lips: 'tight' | 'square' | 'hanging' | 'flat';
}

const MUZZLES: Record<DogLook['muzzle'], Muzzle> = {
  flat: { length: 11, width: 21, lip: 19, nose: 7.6, lips: 'flat' },
  pushed: { length: 12, width: 29, lip: 28, nose: 10.5, lips: 'flat' },
  blunt: { length: 21, width: 23, lip: 25, nose: 10.5, lips: 'hanging' },
  tiny: { length: 16, width: 13, lip: 11, nose: 6.2, lips: 'tight' },
  short: { length: 20, width: 16.5, lip: 14, nose: 8, lips: 'tight' },
  medium: { length: 26, width: 18, lip: 16, nose: 9.4, lips: 'tight' },
  tapered: { length: 27, width: 15.5, lip: 14, nose: 8.4, lips: 'tight' },
  square: { length: 27, width: 20, lip: 18, nose: 10.4, lips: 'tight' },
  deep: { length: 32, width: 18.5, lip: 20, nose: 10.2, lips: 'square' },
  long: { length: 33, width: 15.5, lip: 15, nose: 9.2, lips: 'tight' },
  needle: { length: 39, width: 11, lip: 11.5, nose: 7, lips: 'tight' },
};

/** Loose skin lets the lips hang lower, and an egg-shaped head fills out all the way to the nose. */
export function muzzleOf({ muzzle, skull, features }: DogLook): Muzzle {
  const plain = MUZZLES[muzzle];
  if (skull === 'egg') return { ...plain, length: plain.length + 9, width: plain.width + 2.5 };
  if (!features?.includes('dewlap')) return plain;
  return { ...plain, width: plain.width + 1.5, lip: plain.lip + 7, lips: 'hanging' };
}

export function dogFace(look: DogLook): Face {
  const skull = SKULLS[look.skull];
  const muzzle = muzzleOf(look);
  const slimness = look.muzzle === 'needle' ? 0.88 : 1;
  const top = line(skull.top).map(placed({ scale: slimness }));
  const size = boundsOf(top);
  const landmarks: Landmarks = {
    crown: -size.top,
    width: size.right,
    eyeX: skull.eyeX * (muzzle.lips === 'flat' ? 1.12 : slimness),
    noseY: muzzle.length,
    muzzleWidth: muzzle.width,
    lipY: muzzle.length + muzzle.lip,
  };
  const fit = fitting(STANDARD, landmarks);

  const cheek = around(top, -1);
  const ruff = isFull(look.coat) ? 3.5 : 0;
  const jawY = landmarks.lipY + (muzzle.lips === 'flat' ? 5 : -1);
  const jowl = {
    x: blend(muzzle.width, cheek.x, skull.jowl) + ruff,
    y: blend(cheek.y, jawY, muzzle.lips === 'flat' ? 0.66 : 0.52),
  };
  const jaw = [jowl, { x: muzzle.width * 0.8, y: jawY - 1 }, { x: 0, y: jawY + 2 }];
  const half =
    look.headHair === 'mop'
      ? fit(MOP)
      : [...top.slice(0, -1), { ...cheek, x: cheek.x + ruff }, ...jaw];

  return {
    ...landmarks,
    outline: whole(half),
    chinY: landmarks.lipY + (look.features?.includes('panting') ? 15 : 6),
    noseSize: muzzle.nose,
    eyeSize: 4.6 * slimness * EYE_SCALES[look.eyeSize ?? 'medium'],
    fit,
    turn: turning(landmarks, 3.6, Math.min(12, muzzle.length ** 2 / 135)),
  };
}
