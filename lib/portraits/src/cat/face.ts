import type { CatLook } from '@petbreed/catalog';
import { boundsOf, line, whole } from '../drawing/geometry';
import { EYE_SCALES } from '../parts/eyes';
import { fitting, turning, type Face, type Landmarks } from '../parts/face';

/** The face on which every cat's markings and whisker pads are drawn. */
const STANDARD: Landmarks = {
  crown: 33,
  width: 41,
  eyeX: 18,
  noseY: 18,
  muzzleWidth: 13,
  lipY: 28,
};

/** From the crown to the jaw. */
const SKULLS: Record<CatLook['skull'], { top: string; eyeX: number }> = {
  narrow: { top: '0 -30, 17 -28, 31 -19, 35 -4, 30 11, 21 24', eyeX: 16.5 },
  wedge: { top: '0 -31, 18 -29, 33 -19, 38.5 -2, 35 13, 24 25', eyeX: 17.5 },
  medium: { top: '0 -33, 19 -31, 34 -20, 40.5 -2, 39 14, 28 27', eyeX: 18 },
  square: { top: '0 -33, 20 -32, 35 -21, 42 -2, 42 16, 31 30', eyeX: 18.5 },
  round: { top: '0 -34, 20 -31.5, 36 -20, 45 -1, 47 16, 35 31', eyeX: 19.5 },
};

const MUZZLES: Record<CatLook['muzzle'], { length: number; width: number; lip: number }> = {
  flat: { length: 5, width: 16, lip: 14 },
  short: { length: 15, width: 13.5, lip: 10.5 },
  medium: { length: 18, width: 13, lip: 10 },
  square: { length: 21, width: 15.5, lip: 11.5 },
  long: { length: 23, width: 11.5, lip: 9.5 },
};

export function catFace(look: CatLook): Face {
  const skull = SKULLS[look.skull];
  const muzzle = MUZZLES[look.muzzle];
  const top = line(skull.top);
  const size = boundsOf(top);
  const landmarks: Landmarks = {
    crown: -size.top,
    width: size.right,
    eyeX: skull.eyeX,
    noseY: muzzle.length,
    muzzleWidth: muzzle.width,
    lipY: muzzle.length + muzzle.lip,
  };
  const chinY = Math.max(landmarks.lipY + 6.5, size.bottom + 5);
  return {
    ...landmarks,
    outline: whole([...top, { x: muzzle.width * 0.85, y: chinY - 2.5 }, { x: 0, y: chinY }]),
    chinY,
    noseSize: 4.6,
    eyeSize: 6.7 * EYE_SCALES[look.eyeSize ?? 'medium'],
    fit: fitting(STANDARD, landmarks),
    turn: turning(landmarks, 2.4, muzzle.length / 16),
  };
}
