import {
  around,
  between,
  direction,
  distance,
  moved,
  normal,
  times,
  type Line,
  type Point,
} from './geometry';

/** A cubic Bézier curve: start, two handles, end. */
export type Segment = [Point, Point, Point, Point];

const HANDLE_LENGTH = 0.36;

/** The closed curve through the points. */
export function segmentsOf(outline: Line): Segment[] {
  const handle = (index: number, reach: number) => {
    const point = around(outline, index);
    if (point.corner) return point;
    return moved(point, direction(around(outline, index - 1), around(outline, index + 1)), reach);
  };
  return outline.map((start, index) => {
    const end = around(outline, index + 1);
    const reach = distance(start, end) * HANDLE_LENGTH;
    return [start, handle(index, reach), handle(index + 1, -reach), end];
  });
}

function pointOn([a, b, c, d]: Segment, share: number): Point {
  const middle = between(b, c, share);
  const first = between(between(a, b, share), middle, share);
  return between(first, between(middle, between(c, d, share), share), share);
}

/** Points about one unit apart, all the way round an outline. */
export function traced(outline: Line): Line {
  return segmentsOf(outline).flatMap((segment) => {
    const count = Math.ceil(distance(segment[0], segment[3]));
    return times(count, (index) => pointOn(segment, index / count));
  });
}

/** `count` points along an open curve, from its first point to its last. */
export function sampled(path: Line, count: number): Line {
  const last = path.length - 1;
  const open = path.map(({ x, y }, index) => ({ x, y, corner: index === 0 || index === last }));
  const segments = segmentsOf(open);
  return times(count, (index) => {
    const position = (index / (count - 1)) * last;
    const segment = Math.min(Math.floor(position), last - 1);
    return pointOn(around(segments, segment), position - segment);
  });
}

/** A stroke's width at even steps along it. */
const PROFILES = {
  leaf: [0, 0.55, 0.9, 1, 0.9, 0.55, 0],
  lock: [0.35, 0.8, 1, 1, 0.82, 0.48, 0],
  cord: [0.6, 0.9, 1, 0.9, 1, 0.9, 1, 0.95, 0.8],
};

/** The outline of a brush stroke along a path. */
export function stroke(path: Line, width: number, profile: keyof typeof PROFILES = 'leaf'): Line {
  const widths = PROFILES[profile];
  const spine = sampled(path, widths.length);
  const edge = (side: number) =>
    spine.map((point, index) => {
      const across = normal(spine[index - 1] ?? point, spine[index + 1] ?? point);
      const share = around(widths, index);
      const { x, y } = moved(point, across, (side * share * width) / 2);
      return { x, y, corner: share === 0 };
    });
  return [...edge(1), ...edge(-1).reverse()];
}
