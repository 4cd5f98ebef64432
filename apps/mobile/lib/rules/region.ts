import type { Size } from './photoSize';

// Everything here is in fractions of the photo's width and height, so it holds at any resolution.

export interface Point {
  x: number;
  y: number;
}

export interface Region extends Point, Size {}

export const WHOLE: Region = { x: 0, y: 0, width: 1, height: 1 };
/** Any less of a photo has too few pixels to show a breed. */
export const SMALLEST_SIDE = 0.1;

const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

const centreOf = ({ x, y, width, height }: Region): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});

/** The region nearest to this centre and size that fits inside the photo. */
export function regionAround(centre: Point, size: Size): Region {
  const width = clamp(size.width, SMALLEST_SIDE, 1);
  const height = clamp(size.height, SMALLEST_SIDE, 1);
  return {
    x: clamp(centre.x - width / 2, 0, 1 - width),
    y: clamp(centre.y - height / 2, 0, 1 - height),
    width,
    height,
  };
}

export function moved(region: Region, by: Point): Region {
  const { x, y } = centreOf(region);
  return regionAround({ x: x + by.x, y: y + by.y }, region);
}

export const scaled = (region: Region, factor: number) =>
  regionAround(centreOf(region), { width: region.width * factor, height: region.height * factor });

/** The region from a corner that stays put to one that is dragged, in any direction. */
function regionBetween(fixed: Point, held: Point): Region {
  const reach = (axis: keyof Point) => {
    const distance = clamp(held[axis], 0, 1) - clamp(fixed[axis], 0, 1);
    const length = Math.max(SMALLEST_SIDE, Math.abs(distance));
    return { length, middle: clamp(fixed[axis], 0, 1) + (distance < 0 ? -length : length) / 2 };
  };
  const [across, down] = [reach('x'), reach('y')];
  return regionAround(
    { x: across.middle, y: down.middle },
    { width: across.length, height: down.length },
  );
}

/**
 * What a drag from `start` to `end` does: near a corner it resizes, inside it moves, and elsewhere it draws
 * a new region. `reach` is how near a fingertip counts as on a corner.
 */
export function dragged(region: Region, start: Point, end: Point, reach: Size): Region {
  const by = { x: end.x - start.x, y: end.y - start.y };
  const centre = centreOf(region);
  const distanceTo = ({ x, y }: Point) =>
    Math.hypot((start.x - x) / reach.width, (start.y - y) / reach.height);
  const corner = {
    x: start.x < centre.x ? region.x : region.x + region.width,
    y: start.y < centre.y ? region.y : region.y + region.height,
  };

  // A small region lies wholly within reach of its corners, and must still be movable.
  if (distanceTo(corner) <= Math.min(1, distanceTo(centre))) {
    const opposite = { x: 2 * centre.x - corner.x, y: 2 * centre.y - corner.y };
    return regionBetween(opposite, { x: corner.x + by.x, y: corner.y + by.y });
  }
  const inside =
    Math.abs(start.x - centre.x) <= (region.width + reach.width) / 2 &&
    Math.abs(start.y - centre.y) <= (region.height + reach.height) / 2;
  return inside ? moved(region, by) : regionBetween(start, end);
}

/** Whole pixels, at least one each way, and never past the picture's edge. */
export function pixelsOf(region: Region, { width, height }: Size) {
  const originX = Math.min(width - 1, Math.round(region.x * width));
  const originY = Math.min(height - 1, Math.round(region.y * height));
  return {
    originX,
    originY,
    width: clamp(Math.round(region.width * width), 1, width - originX),
    height: clamp(Math.round(region.height * height), 1, height - originY),
  };
}

/** Where the region lies, in words for someone who cannot see it. */
export function placeOf({ x, y, width, height }: Region) {
  const side = <Name>(before: number, after: number, names: [Name, Name, Name]) =>
    names[Math.abs(before - after) < SMALLEST_SIDE ? 1 : before < after ? 0 : 2];
  return {
    row: side(y, 1 - y - height, ['top', 'middle', 'bottom'] as const),
    column: side(x, 1 - x - width, ['left', 'centre', 'right'] as const),
  };
}
