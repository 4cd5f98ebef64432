import type { Region } from 'sharp';
import type { Picture } from './decode';
import { PATCH_COUNT, PATCH_GRID } from './model/onnx/transformer';

type Size = Pick<Picture, 'width' | 'height'>;
type Span = [start: number, end: number];

/** The mean chance of "pet" around the likeliest patch, below which there is nothing to look at. */
const ANIMAL_FROM = 0.3;
/** Of that peak: the chance from which a patch counts as part of the animal. */
const EDGE_OF_ANIMAL = 0.4;
/** In patches. Ears and tails lie outside what is found. */
const MARGIN = 1;
/** Less than this many pixels a side holds too little detail to tell a breed. */
const MIN_SIDE = 160;
/** Of the short side. */
const MIDDLE_SHARE = 0.7;

const rowOf = (patch: number) => Math.floor(patch / PATCH_GRID);
const columnOf = (patch: number) => patch % PATCH_GRID;

/** A patch and the eight around it, as far as the grid goes. */
const around = (patch: number) =>
  [-1, 0, 1]
    .filter((across) => rowOf(patch + across) === rowOf(patch))
    .flatMap((across) => [-1, 0, 1].map((down) => patch + across + down * PATCH_GRID))
    .filter((neighbour) => neighbour >= 0 && neighbour < PATCH_COUNT);

/** The patches of one animal: the likeliest, and all that join up with it. */
function animalPatches(chances: Float32Array): number[] {
  // Lone patches are noise, so each is judged with its neighbours.
  const smooth = Array.from(
    chances,
    (_, patch) => around(patch).reduce((total, each) => total + (chances[each] ?? 0), 0) / 9,
  );
  const peak = Math.max(...smooth);
  if (peak < ANIMAL_FROM) return [];

  const found = new Set([smooth.indexOf(peak)]);
  for (const patch of found) {
    for (const neighbour of around(patch)) {
      if ((smooth[neighbour] ?? 0) >= EDGE_OF_ANIMAL * peak) found.add(neighbour);
    }
  }
  return [...found];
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

export const shareOfFrame = (region: Size, picture: Size) =>
  (region.width * region.height) / (picture.width * picture.height);

/** Where the animal is, given each patch's chance of showing a pet; nowhere, if none stands out. */
export function animalRegion(chances: Float32Array, picture: Size): Region | undefined {
  const found = animalPatches(chances);
  if (found.length === 0) return undefined;

  const across = pixelSpan(found.map(columnOf), picture.width);
  const down = pixelSpan(found.map(rowOf), picture.height);
  // No narrower than 3:4, so that squeezing it into a square keeps the animal's build.
  const shortSide = Math.max(MIN_SIDE, 0.75 * Math.max(across[1] - across[0], down[1] - down[0]));
  const x = widen(across, shortSide, picture.width);
  const y = widen(down, shortSide, picture.height);
  return { left: x.offset, top: y.offset, width: x.length, height: y.length };
}

/** Where people put what they photograph, for an animal that the patches do not pick out. */
export function middleRegion({ width, height }: Size): Region {
  const side = Math.ceil(MIDDLE_SHARE * Math.min(width, height));
  const [left, top] = [Math.floor((width - side) / 2), Math.floor((height - side) / 2)];
  return { left, top, width: side, height: side };
}
