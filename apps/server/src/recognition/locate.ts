import type { Region } from 'sharp';
import type { Picture } from './decode';
import { PATCH_GRID } from './model/onnx/transformer';

/** The mean chance of "pet" around a patch, from which the patch counts as part of the animal. */
const ANIMAL_FROM = 0.35;
/** In patches. Ears and tails lie outside what is found. */
const MARGIN = 1;
/** An animal that fills more of the frame than this gains nothing from a closer look. */
const MAX_SHARE_OF_FRAME = 0.5;
/** Less than this many pixels a side holds too little detail to tell a breed. */
const MIN_SIDE = 160;

type Span = [start: number, end: number];

/** Lone patches are noise, so each is judged with its neighbours. */
function meanAround(chances: Float32Array, row: number, column: number): number {
  let sum = 0;
  let count = 0;
  for (let y = Math.max(0, row - 1); y <= Math.min(PATCH_GRID - 1, row + 1); y++) {
    for (let x = Math.max(0, column - 1); x <= Math.min(PATCH_GRID - 1, column + 1); x++) {
      sum += chances[y * PATCH_GRID + x] ?? 0;
      count++;
    }
  }
  return sum / count;
}

function pixelSpan(patches: number[], size: number): Span {
  const start = Math.max(0, Math.min(...patches) - MARGIN);
  const end = Math.min(PATCH_GRID, Math.max(...patches) + 1 + MARGIN);
  return [(start * size) / PATCH_GRID, (end * size) / PATCH_GRID];
}

/** Grows a span about its middle to at least `wanted`, staying within the picture. */
function widen([start, end]: Span, wanted: number, size: number) {
  const length = Math.min(size, Math.ceil(Math.max(end - start, wanted)));
  return {
    offset: Math.min(size - length, Math.max(0, Math.round((start + end - length) / 2))),
    length,
  };
}

/** Where to look closer, given each patch's chance of showing a pet; nowhere, if the frame will do. */
export function closerRegion(
  chances: Float32Array,
  picture: Pick<Picture, 'width' | 'height'>,
): Region | undefined {
  const found = Array.from(chances, (_, index) => ({
    row: Math.floor(index / PATCH_GRID),
    column: index % PATCH_GRID,
  })).filter(({ row, column }) => meanAround(chances, row, column) >= ANIMAL_FROM);
  if (found.length === 0) return undefined;

  const across = pixelSpan(
    found.map(({ column }) => column),
    picture.width,
  );
  const down = pixelSpan(
    found.map(({ row }) => row),
    picture.height,
  );
  // No narrower than 3:4, so that squeezing it into a square keeps the animal's build.
  const shortSide = Math.max(MIN_SIDE, 0.75 * Math.max(across[1] - across[0], down[1] - down[0]));
  const x = widen(across, shortSide, picture.width);
  const y = widen(down, shortSide, picture.height);
  if (x.length * y.length > MAX_SHARE_OF_FRAME * picture.width * picture.height) return undefined;
  return { left: x.offset, top: y.offset, width: x.length, height: y.length };
}
