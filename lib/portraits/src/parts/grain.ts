import type { CoatTexture } from '@petbreed/catalog';
import { isDark, lightOn, shadowOn } from '../drawing/colour';
import { stroke } from '../drawing/curves';
import { line, moved, placed, type Bounds, type Line, type Point } from '../drawing/geometry';
import { scatter, type Random } from '../drawing/random';
import type { Sitter } from '../sitter';

/** A stretch of coat to be painted. */
export interface Ground {
  area: Bounds;
  /** Hairs and patterns are finer on the face than on the body. */
  scale: number;
  /** The way that the hair lies at a point, as a unit vector. */
  flow: (point: Point) => Point;
}

export const downwards = (): Point => ({ x: 0, y: 1 });

/** The strokes that suggest each coat. */
const GRAINS: Partial<Record<CoatTexture, { length: number; width: number; gap: number }>> = {
  plush: { length: 5, width: 0.9, gap: 10 },
  double: { length: 10, width: 1.5, gap: 7.5 },
  fluffy: { length: 11, width: 1.5, gap: 7 },
  long: { length: 18, width: 2, gap: 8.5 },
  silky: { length: 28, width: 1.4, gap: 9 },
  wavy: { length: 16, width: 2.2, gap: 7.5 },
  shaggy: { length: 16, width: 1.8, gap: 7 },
  wiry: { length: 8, width: 1.1, gap: 5.5 },
};

const CURL_SHADOW = line('-2.4 -4.4, -3.6 0, -1 3.4, 3.6 2');
const CURL_LIGHT = line('-0.4 -3.6, -1.6 -0.2, 0.2 1.6, 3 0.4');

function hairAt(random: Random, root: Point, way: Point, length: number, coat: CoatTexture): Line {
  const across = { x: way.y, y: -way.x };
  const step = (share: number, aside: number) =>
    moved(moved(root, way, length * share), across, length * aside);
  if (coat === 'wavy') return [root, step(0.33, 0.11), step(0.66, -0.11), step(1, 0.05)];
  const stray = coat === 'silky' ? 0.04 : 0.2;
  return [root, step(0.5, Math.sign(root.x) * 0.07), step(1, random(-stray, stray))];
}

/** Each curl is a hook of shadow with a light one inside it. */
function paintCurls({ canvas, random }: Sitter, { area, scale }: Ground, colour: string): void {
  const places = scatter(random, area, 7 * scale).map((centre) => {
    const size = scale * random(0.75, 1.4);
    const hand = Math.sign(random(-1, 1));
    return placed({ ...centre, degrees: random(-70, 70), scale: size * hand, scaleY: size });
  });
  const hooks = (hook: Line, width: number) =>
    places.map((place) => stroke(hook.map(place), width * scale));
  canvas.fill(hooks(CURL_SHADOW, 1.6), shadowOn(colour), isDark(colour) ? 0.38 : 0.17);
  canvas.fill(hooks(CURL_LIGHT, 1.6), lightOn(colour), 0.2);
}

/** Light and dark strokes, translucent so that they suit any marking beneath. */
export function paintGrain(
  sitter: Sitter,
  grain: Ground & { coat: CoatTexture; colour: string },
): void {
  const { canvas, random } = sitter;
  const { area, coat, colour, flow, scale } = grain;
  if (coat === 'curly') paintCurls(sitter, grain, colour);
  const sizes = GRAINS[coat];
  if (!sizes) return;
  const hairs = scatter(random, area, sizes.gap).map((root) => {
    const length = sizes.length * scale * random(0.7, 1.2);
    return stroke(hairAt(random, root, flow(root), length, coat), sizes.width * scale);
  });
  const half = Math.floor(hairs.length * 0.55);
  canvas.fill(hairs.slice(0, half), shadowOn(colour), isDark(colour) ? 0.26 : 0.17);
  canvas.fill(hairs.slice(half), lightOn(colour), 0.18);
}
