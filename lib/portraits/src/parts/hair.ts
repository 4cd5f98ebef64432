import type { CoatTexture } from '@petbreed/catalog';
import { darker, isDark, lighter, lightness, lightOn, shadowOn } from '../drawing/colour';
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
import { furry } from './fur';
import { downwards, paintGrain } from './grain';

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
  corded: { width: 5, stray: 4, wave: 1.3 },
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

/** Each cord is drawn alone, with its own shadow, so that it stands clear of the next. */
function drawCords({ canvas, random }: Sitter, strands: Line[], colour: string): void {
  const shuffled = strands
    .map((strand) => ({ strand, depth: random(0, 1) }))
    .sort((a, b) => b.depth - a.depth);
  for (const { strand, depth } of shuffled) {
    const cord = furry(random, stroke(strand, random(3.2, 4.6), 'cord'), 'fine', () => 0.45);
    canvas.fill([cord.map(placed({ x: 0.9, y: 1 }))], shadowOn(colour), isDark(colour) ? 0.5 : 0.3);
    canvas.fill([cord], darker(lighter(colour, 0.16), depth * 0.24));
  }
}

export function drawHair(sitter: Sitter, { pieces, coat, colour, paint }: Hair): void {
  const { canvas, random } = sitter;
  const style = LOCK_STYLES[coat] ?? SHAGGY;
  const strands = pieces.flatMap((piece) => strandsOf(random, piece, style));
  const spans = pieces.map((piece) => spanOf(piece, 0.7));
  if (coat === 'corded') {
    canvas.fill(spans, darker(colour, 0.3));
    drawCords(sitter, strands, colour);
    return;
  }

  const outlines = [...spans, ...strands.map((strand) => stroke(strand, style.width, 'lock'))];
  const streaks = (share: number, width: number) =>
    strands
      .filter(() => random(0, 1) < share)
      .map((strand) => stroke(strand.slice(Math.floor(random(0, 3))), width * random(0.6, 1.2)));
  const guide = around(strands, 0);
  const rising = around(guide, -1).y < around(guide, 0).y;
  // The shadow falls beyond the tips, so that the roots show no seam.
  canvas.warped(placed({ x: 0.3, y: rising ? -0.8 : 1.2 }), () =>
    canvas.fill(outlines, shadowOn(colour), 0.22),
  );
  canvas.inside(outlines, () => {
    if (paint) paint();
    else canvas.fill(outlines, colour);
    canvas.fill(streaks(0.34, 2.2), lightOn(colour), lightness(colour) < 0.6 ? 0.19 : 0.3);
    canvas.fill(streaks(0.45, 1.3), shadowOn(colour), isDark(colour) ? 0.4 : 0.2);
  });
}

/** A rounded mass of hair, such as a Poodle's topknot. */
export function drawCloud(sitter: Sitter, outline: Line, coat: CoatTexture, colour: string): void {
  const { canvas, random } = sitter;
  const cloud = furry(random, outline, coat);
  const area = boundsOf(cloud);
  canvas.fill([cloud.map(placed({ y: 2, scale: 0.96, scaleY: 1 }))], shadowOn(colour), 0.2);
  canvas.fill([cloud], darker(colour, 0.12));
  canvas.inside([cloud], () => {
    canvas.fill([furry(random, outline.map(placed({ x: -5, y: -4 })), coat)], colour);
    paintGrain(sitter, { area, coat, colour, flow: downwards, scale: 0.9 });
  });
}
