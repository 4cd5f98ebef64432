/** Y grows downwards. A curve passes smoothly through a point unless it is a corner. */
export interface Point {
  x: number;
  y: number;
  corner?: boolean;
}

/** The points that a curve passes through. */
export type Line = Point[];

export type Warp = (point: Point) => Point;

/** Reads "0 -30, 18 -26, 30 4!": x and y pairs, with "!" after a corner. */
export function line(text: string): Line {
  return text.split(',').map((pair) => {
    const [x = NaN, y = NaN] = pair.replace('!', '').trim().split(' ').map(Number);
    return { x, y, corner: pair.endsWith('!') };
  });
}

export const lines = (...texts: string[]): Line[] => texts.map(line);

export const clamp = (value: number, low = 0, high = 1) => Math.max(low, Math.min(high, value));

export const blend = (from: number, to: number, share: number) => from + (to - from) * share;

/** 0 up to `from`, 1 beyond `to`, and eased in between. */
export function ramp(value: number, from: number, to: number): number {
  const share = clamp((value - from) / (to - from));
  return share * share * (3 - 2 * share);
}

export const between = (a: Point, b: Point, share: number): Point => ({
  x: blend(a.x, b.x, share),
  y: blend(a.y, b.y, share),
});

export const distance = (a: Point, b: Point) => Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);

export const moved = (point: Point, by: Point, times = 1): Point => ({
  x: point.x + by.x * times,
  y: point.y + by.y * times,
  corner: point.corner,
});

export function direction(from: Point, to: Point): Point {
  const length = distance(from, to) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

/** At right angles to the way from one point to the other: outwards, on a clockwise outline. */
export function normal(from: Point, to: Point): Point {
  const { x, y } = direction(from, to);
  return { x: y, y: -x };
}

/** The item at an index that wraps round at both ends. */
export function around<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new Error('A line needs at least one point.');
  return item;
}

export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));

interface Placement {
  x?: number;
  y?: number;
  degrees?: number;
  scale?: number;
  scaleY?: number;
}

/** Scales, then turns clockwise, then moves. */
export function placed({ x = 0, y = 0, degrees = 0, scale = 1, scaleY = scale }: Placement): Warp {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return (point) => ({
    x: x + point.x * scale * cos - point.y * scaleY * sin,
    y: y + point.x * scale * sin + point.y * scaleY * cos,
    corner: point.corner,
  });
}

export const mirrored = (points: Line): Line => points.map((point) => ({ ...point, x: -point.x }));

/** A part on the right of the face, and its twin on the left. */
export const pair = (points: Line): Line[] => [points, mirrored(points)];

/** A whole outline from its right half, given from top to bottom. */
export const whole = (half: Line): Line => [
  ...half,
  ...mirrored(half.filter(({ x }) => x !== 0)).reverse(),
];

export function oval({ x, y }: Point, radius: number, radiusY = radius, degrees = 0): Line {
  const circle = times(8, (index) => ({
    x: Math.cos((index * Math.PI) / 4),
    y: Math.sin((index * Math.PI) / 4),
  }));
  return circle.map(placed({ x, y, degrees, scale: radius, scaleY: radiusY }));
}

export function clockwise(outline: Line): Line {
  const area = outline.reduce((sum, point, index) => {
    const next = around(outline, index + 1);
    return sum + point.x * next.y - next.x * point.y;
  }, 0);
  return area < 0 ? outline.toReversed() : outline;
}

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export function boundsOf(points: Line): Bounds {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}
