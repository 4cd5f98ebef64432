import type { CoatTexture } from '@petbreed/catalog';

import { traced } from '../drawing/curves';
import {
  around,
  between,
  clamp,
  clockwise,
  distance,
  moved,
  normal,
  type Line,
  type Point,
} from '../drawing/geometry';
import type { Random } from '../drawing/random';

interface Tufts {
  spacing: number;
  height: number;
  /** How far the tips hang down. */
  droop: number;
  rounded?: boolean;
}

/** Besides the coats: the fine edge of a marking. */
export type Edge = CoatTexture | 'fine';

const TUFTS: Partial<Record<Edge, Tufts>> = {
  fine: { spacing: 3.4, height: 1, droop: 0.8 },
  plush: { spacing: 6, height: 1.1, droop: 1 },
  double: { spacing: 8, height: 2.6, droop: 2 },
  fluffy: { spacing: 7.5, height: 3.4, droop: 0.8 },
  long: { spacing: 11, height: 3.6, droop: 5 },
  silky: { spacing: 9, height: 1.6, droop: 7 },
  wavy: { spacing: 10, height: 3, droop: 4.5 },
  shaggy: { spacing: 8, height: 3.2, droop: 4.5 },
  wiry: { spacing: 5, height: 2, droop: 1.8 },
  curly: { spacing: 7, height: 2.2, droop: 0, rounded: true },
  corded: { spacing: 6, height: 2.4, droop: 5, rounded: true },
};

export const isSleek = (coat: CoatTexture) => ['hairless', 'smooth', 'plush'].includes(coat);

/** Whether the coat fills out the cheeks and the neck. */
export const isFull = (coat: CoatTexture) => !isSleek(coat) && coat !== 'wiry' && coat !== 'curly';

function tuft(from: Point, to: Point, tufts: Tufts, size: number): Line {
  const out = normal(from, to);
  const height = tufts.height * size;
  const root = { ...from, corner: true };
  if (tufts.rounded) {
    return [root, ...[0.22, 0.78].map((share) => moved(between(from, to, share), out, height))];
  }
  // Hair lies downwards, so on a steep edge the tip is at the lower end.
  const falling = to.y > from.y;
  const lean = (falling ? 0.5 : -0.5) * clamp(Math.abs(out.x) * 1.6);
  const tip = moved(between(from, to, 0.5 + lean), out, height);
  tip.y += tufts.droop * size * clamp(out.y + 0.7);
  const bulge = moved(between(falling ? from : to, tip, 0.5), out, height * 0.2);
  const point = { ...tip, corner: true };
  return falling ? [root, bulge, point] : [root, point, bulge];
}

/** Any outline, in any coat. `amount` says how furry it is at a point, from 0 to 1. */
export function furry(
  random: Random,
  outline: Line,
  edge: Edge,
  amount: (point: Point) => number = () => 1,
): Line {
  const tufts = TUFTS[edge];
  if (!tufts) return outline;
  const trace = traced(clockwise(outline));
  const result: Line = [];
  for (let start = 0; start < trace.length;) {
    const end = Math.min(trace.length, start + Math.round(tufts.spacing * random(0.65, 1.35)));
    const from = around(trace, start);
    const to = around(trace, end);
    const size = amount(from) * random(0.6, 1.3) * clamp(distance(from, to) / tufts.spacing);
    result.push(...(size < 0.12 ? [from] : tuft(from, to, tufts, size)));
    start = end;
  }
  return result;
}
