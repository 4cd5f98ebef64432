import { distance, type Bounds, type Line, type Point } from './geometry';

/** A number between two limits. */
export type Random = (low: number, high: number) => number;

const MODULUS = 2147483647;

/** The same seed gives the same numbers on every machine, and so the same picture. */
export function seededRandom(seed: string): Random {
  let state = [...seed].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % MODULUS, 7);
  return (low, high) => {
    state = (state * 16807) % MODULUS;
    return low + ((high - low) * state) / MODULUS;
  };
}

/** Points strewn over an area, no two closer than `gap`. */
export function scatter(random: Random, area: Bounds, gap: number): Line {
  const tries = (3 * (area.right - area.left) * (area.bottom - area.top)) / gap ** 2;
  const points: Point[] = [];
  for (let attempt = 0; attempt < tries; attempt++) {
    const point = { x: random(area.left, area.right), y: random(area.top, area.bottom) };
    if (points.every((other) => distance(point, other) > gap)) points.push(point);
  }
  return points;
}
