import type { DogLook } from '@petbreed/catalog';
import { around, blend, boundsOf, line, whole } from '../drawing/geometry';
import { EYE_SCALES } from '../parts/eyes';
import { fitting, turning, type Face, type Landmarks } from '../parts/face';
import { isSleek } from '../parts/fur';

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
  narrow: { top: '0 -27, 13 -25.5, 23 -17, 27 -3, 25.5 12', eyeX: 14, jowl: 0.42 },
  wedge: { top: '0 -30, 16 -28.5, 28 -19, 32.5 -3, 31.5 12', eyeX: 15, jowl: 0.5 },
  medium: { top: '0 -32, 17 -30.5, 30 -21, 35 -4, 34 13', eyeX: 16, jowl: 0.58 },
  domed: { top: '0 -36, 14 -33, 26 -21, 31 -4, 30 13', eyeX: 15.5, jowl: 0.55 },
  broad: { top: '0 -33, 19 -32, 33 -22, 38.5 -4, 39 14', eyeX: 17.5, jowl: 0.66 },
  square: { top: '0 -32, 19 -33, 34 -24, 40 -6, 43 14', eyeX: 19.5, jowl: 0.74 },
  round: { top: '0 -36, 19 -33.5, 34 -22, 41 -4, 42 13', eyeX: 19, jowl: 0.78 },
  apple: { top: '0 -38, 17 -35, 31 -22, 36 -4, 33 12', eyeX: 17.5, jowl: 0.5 },
  egg: { top: '0 -29, 14 -27, 26 -17, 31 -1, 31 16', eyeX: 15.5, jowl: 0.72 },
};

interface Muzzle {
  length: number;
  width: number;
  lip: number;
  nose: number;
  lips: 'tight' | 'square' | 'hanging' | 'flat';
}

export const MUZZLES: Record<DogLook['muzzle'], Muzzle> = {
  flat: { length: 10, width: 22, lip: 19, nose: 7.6, lips: 'flat' },
  pushed: { length: 12, width: 29, lip: 27, nose: 10.5, lips: 'flat' },
  blunt: { length: 19, width: 24, lip: 26, nose: 10.5, lips: 'hanging' },
  tiny: { length: 16, width: 13, lip: 11, nose: 6.2, lips: 'tight' },
  short: { length: 20, width: 16.5, lip: 14, nose: 8, lips: 'tight' },
  medium: { length: 26, width: 18, lip: 16, nose: 9.4, lips: 'tight' },
  tapered: { length: 27, width: 15.5, lip: 14, nose: 8.4, lips: 'tight' },
  square: { length: 26, width: 21, lip: 18, nose: 10.6, lips: 'tight' },
  deep: { length: 30, width: 18.5, lip: 20, nose: 10.2, lips: 'square' },
  long: { length: 33, width: 15.5, lip: 15, nose: 9.2, lips: 'tight' },
  needle: { length: 38, width: 12, lip: 12, nose: 7.4, lips: 'tight' },
};

export function dogFace(look: DogLook): Face {
  const skull = SKULLS[look.skull];
  const muzzle = MUZZLES[look.muzzle];
  const top = line(skull.top);
  const size = boundsOf(top);
  const landmarks: Landmarks = {
    crown: -size.top,
    width: size.right,
    eyeX: skull.eyeX * (muzzle.lips === 'flat' ? 1.12 : 1),
    noseY: muzzle.length,
    muzzleWidth: muzzle.width,
    lipY: muzzle.length + muzzle.lip,
  };
  const fit = fitting(STANDARD, landmarks);

  const cheek = around(top, -1);
  const ruff = isSleek(look.coat) || look.coat === 'wiry' || look.coat === 'curly' ? 0 : 3.5;
  const jawY = landmarks.lipY + (muzzle.lips === 'flat' ? 3 : -1);
  const jowl = {
    x: blend(muzzle.width, cheek.x, skull.jowl) + ruff,
    y: blend(cheek.y, jawY, muzzle.lips === 'flat' ? 0.66 : 0.52),
  };
  const jaw = [jowl, { x: muzzle.width * 0.8, y: jawY - 1 }, { x: 0, y: jawY + 2 }];
  const half =
    look.headHair === 'mop'
      ? fit('0 -42, 22 -38, 39 -22, 45 2, 42 26, 27 45, 0 52')
      : [...top.slice(0, -1), { ...cheek, x: cheek.x + ruff }, ...jaw];

  return {
    ...landmarks,
    outline: whole(half),
    chinY: landmarks.lipY + (look.features?.includes('panting') ? 15 : 6),
    noseSize: muzzle.nose,
    eyeSize: 4.8 * EYE_SCALES[look.eyeSize ?? 'medium'],
    fit,
    turn: turning(landmarks, 3.6, muzzle.length ** 2 / 135),
  };
}
