import type { CoatTexture } from '@petbreed/catalog';
import { isDark, lightness, lightOn, shadowOn } from '../drawing/colour';
import { sampled, stroke } from '../drawing/curves';
import {
  around,
  between,
  boundsOf,
  distance,
  mirrored,
  moved,
  normal,
  placed,
  times,
  type Line,
} from '../drawing/geometry';
import type { Random } from '../drawing/random';
import type { Sitter } from '../sitter';
import { furry, paintGrain } from './fur';

/** A piece of long hair, as a few guide strands from root to tip. Locks fill the gaps between. */
export type Piece = Line[];

export const bothSides = (piece: Piece): Piece[] => [piece, piece.map(mirrored)];

interface LockStyle {
  width: number;
  /** How far a tip strays from its guide. */
  stray: number;
  wave: number;
}

const SHAGGY: LockStyle = { width: 5.4, stray: 2.6, wave: 0.5 };
const LOCK_STYLES: Partial<Record<CoatTexture, LockStyle>> = {
  silky: { width: 5, stray: 0.8, wave: 0 },
  long: { width: 6, stray: 1.6, wave: 0.3 },
  wavy: { width: 6.4, stray: 2.4, wave: 1.9 },
  wiry: { width: 3.8, stray: 2.2, wave: 0 },
  corded: { width: 4.6, stray: 1.4, wave: 0.6 },
};
const STEPS = 7;

/** The part of a piece between two shares of its length. */
export const tier = (piece: Piece, from: number, to: number): Piece =>
  piece.map((guide) => sampled(guide, 11).slice(Math.round(from * 10), Math.round(to * 10) + 1));

function strandsOf(random: Random, piece: Piece, { width, stray, wave }: LockStyle): Line[] {
  const guides = piece.map((guide) => sampled(guide, STEPS));
  return guides.slice(1).flatMap((next, index) => {
    const guide = around(guides, index);
    const gap = Math.max(...guide.map((point, step) => distance(point, around(next, step))));
    const count = Math.ceil(gap / (width * 0.6));
    return times(count + (index === guides.length - 2 ? 1 : 0), (lock) => {
      const path = guide.map((point, step) => between(point, around(next, step), lock / count));
      const root = around(path, 0);
      const across = normal(root, around(path, -1));
      const [aside, length, phase] = [random(-stray, stray), random(0.84, 1.08), random(0, 2)];
      return path.map((point, step) => {
        const share = step / (STEPS - 1);
        const sway = aside * share ** 2 + wave * Math.sin(step * 1.5 + phase) * Math.sqrt(share);
        return moved(between(root, point, 1 + (length - 1) * share), across, sway);
      });
    });
  });
}

/** The area that the guides span, out to a share of their length. */
function spanOf(piece: Piece, reach: number): Line {
  const guides = tier(piece, 0, reach);
  const inner = guides.slice(1, -1);
  return [
    ...around(guides, 0),
    ...inner.map((guide) => around(guide, -1)),
    ...around(guides, -1).toReversed(),
    ...inner.map((guide) => around(guide, 0)).reverse(),
  ];
}

interface Hair {
  pieces: Piece[];
  coat: CoatTexture;
  colour: string;
  /** Paints the hair in place of its plain colour, so that markings run on into it. */
  paint?: () => void;
}

export function drawHair(sitter: Sitter, { pieces, coat, colour, paint }: Hair): void {
  const { canvas, random } = sitter;
  const style = LOCK_STYLES[coat] ?? SHAGGY;
  const shadow = shadowOn(colour);
  const lay = (outlines: Line[], shadowOpacity: number, detail?: () => void) => {
    canvas.warped(placed({ x: 0.4, y: 1.2 }), () => canvas.fill(outlines, shadow, shadowOpacity));
    canvas.inside(outlines, () => {
      if (paint) paint();
      else canvas.fill(outlines, colour);
      detail?.();
    });
  };

  if (coat === 'curly') {
    const clouds = pieces.map((piece) => furry(random, spanOf(piece, 0.9), coat));
    const area = boundsOf(clouds.flat());
    lay(clouds, 0.2, () =>
      paintGrain(sitter, { area, coat, colour, flow: () => ({ x: 0, y: 1 }) }),
    );
    return;
  }

  const strands = pieces.flatMap((piece) => strandsOf(random, piece, style));
  const profile = coat === 'corded' ? 'cord' : 'lock';
  const locks = strands.map((strand) => stroke(strand, style.width, profile));
  const spans = pieces.map((piece) => spanOf(piece, 0.7));
  lay([...spans, ...locks], 0.22, () => {
    const streaks = (share: number, width: number) =>
      strands
        .filter(() => random(0, 1) < share)
        .map((strand) => stroke(strand.slice(Math.floor(random(0, 3))), width * random(0.6, 1.2)));
    const corded = coat === 'corded';
    canvas.fill(streaks(0.34, 2.2), lightOn(colour), lightness(colour) < 0.6 ? 0.17 : 0.3);
    canvas.fill(streaks(corded ? 0.8 : 0.45, 1.3), shadow, corded || isDark(colour) ? 0.4 : 0.2);
  });
}
