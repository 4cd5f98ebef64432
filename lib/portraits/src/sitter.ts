import type { Look, Marking } from '@petbreed/catalog';
import type { Canvas } from './drawing/canvas';
import type { Random } from './drawing/random';
import type { Face } from './parts/face';

/** The animal being drawn: all that a part needs to know. */
export interface Sitter<Kind extends Look = Look> {
  look: Kind;
  face: Face;
  /** The main colour of the coat. */
  colour: string;
  markings: Partial<Record<Marking, string>>;
  canvas: Canvas;
  random: Random;
}

export function has({ look }: Sitter, feature: NonNullable<Look['features']>[number]): boolean {
  return look.features?.some((each) => each === feature) ?? false;
}
