import type { CoatTexture } from '@petbreed/catalog';
import { lightOn, shadowOn } from '../drawing/colour';
import { stroke, traced } from '../drawing/curves';
import {
  around,
  between,
  clamp,
  clockwise,
  distance,
  moved,
  normal,
  type Bounds,
  type Line,
  type Point,
} from '../drawing/geometry';
import { scatter, type Random } from '../drawing/random';
import type { Sitter } from '../sitter';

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

/** The length, width and spacing of the strokes that suggest each coat. */
const GRAIN: Partial<Record<CoatTexture, [number, number, number]>> = {
  plush: [5, 0.9, 11],
  double: [9, 1.5, 9],
  fluffy: [10, 1.5, 8.5],
  long: [17, 2, 10],
  silky: [28, 1.4, 9],
  wavy: [16, 2.2, 9],
  shaggy: [16, 1.8, 7.5],
  wiry: [7, 1, 6],
  curly: [6, 1.5, 7],
  corded: [34, 1.6, 5],
};

function hairAt(random: Random, root: Point, way: Point, length: number, coat: CoatTexture): Line {
  const across = { x: way.y, y: -way.x };
  const step = (share: number, aside: number) =>
    moved(moved(root, way, length * share), across, length * aside);
  if (coat === 'curly') return [step(0, -0.4), step(0.45, -0.3), step(0.55, 0.2), step(0.15, 0.45)];
  if (coat === 'wavy') return [root, step(0.33, 0.11), step(0.66, -0.11), step(1, 0.05)];
  const stray = coat === 'silky' || coat === 'corded' ? 0.04 : 0.2;
  return [root, step(0.5, Math.sign(root.x) * 0.07), step(1, random(-stray, stray))];
}

interface Grain {
  area: Bounds;
  coat: CoatTexture;
  colour: string;
  /** The way that the hair lies at a point, as a unit vector. */
  flow: (point: Point) => Point;
  scale?: number;
}

/** Light and dark strokes, translucent so that they suit any marking beneath. */
export function paintGrain({ canvas, random }: Sitter, grain: Grain): void {
  const { area, coat, colour, flow, scale = 1 } = grain;
  const sizes = GRAIN[coat];
  if (!sizes) return;
  const [length, width, gap] = sizes;
  const hairs = scatter(random, area, gap).map((root) => {
    const way = flow({ x: root.x + random(-4, 4), y: root.y });
    return stroke(
      hairAt(random, root, way, length * scale * random(0.7, 1.2), coat),
      width * scale,
    );
  });
  const half = Math.floor(hairs.length * 0.55);
  canvas.fill(hairs.slice(0, half), shadowOn(colour), 0.17);
  canvas.fill(hairs.slice(half), lightOn(colour), 0.17);
}
