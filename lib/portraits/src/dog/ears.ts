import type { CoatTexture } from '@petbreed/catalog';
import { darker, lighter, lightness, lightOn, mix, shadowOn } from '../drawing/colour';
import { stroke, traced } from '../drawing/curves';
import {
  boundsOf,
  distance,
  line,
  lines,
  placed,
  ramp,
  type Line,
  type Warp,
} from '../drawing/geometry';
import { furry, paintGrain } from '../parts/fur';
import { drawHair, tier } from '../parts/hair';
import { paintOverPatterns } from '../parts/patterns';
import { drawUprightEar, EAR_SCALES, onBothSides, uprightPlace } from '../parts/upright-ears';
import type { Dog } from './types';

const PRICK = line('-17 9, -14 -9, -6 -26, 0.5 -35, 3.5 -34, 11 -20, 15.5 -2, 14 18');
const BAT = line('-13 10, -15 -8, -11 -26, 0 -36, 11 -28, 15.5 -11, 12 14');
const TIPPED = line('-17 9, -14 -8, -8 -21, 2 -24, 11 -18, 15.5 -2, 14 18');
const TIP = line('-9.5 -19!, -3 -26, 7 -26, 14 -19, 15 -7!, 6 -12, -2 -17');
const FRINGES = lines('2 -35, 14 -33, 24 -20', '8 -22, 21 -14, 30 2', '10 0, 22 10, 30 24');
const ROSE_HOLLOW = line('-10 0, 4 -8, 16 -2, 12 10, 1 17');

/** Right ears, hung from the top corner of the skull, with the line along which each catches light. */
const FLAPS = {
  rose: lines('-13 -4!, -3 -11, 9 -11, 18 -3, 22 11!, 13 7, 5 1, -4 1', '-8 -6, 6 -9, 17 0'),
  button: lines('-16 -6!, -6 -12, 7 -10, 15 -3, 13 9, 5 23!, -3 12, -8 1', '-11 -7, 1 -9, 12 -3'),
  drop: lines('-11 -6!, 1 -4, 13 4, 20 18, 17 33, 9 45, 4 42, -1 28, -2 11', '-3 -2, 8 5, 14 20'),
  hound: lines(
    '-8 -5!, 3 -1, 13 10, 19.5 31, 19 51, 10 62, 1 56, -3 34, -2 12',
    '-1 1, 8 12, 12 40',
  ),
  spaniel: lines(
    '-9 -6!, 3 -3, 14 9, 21 33, 23 54, 13 66, 1 60, -3 36, -3 12',
    '-3 -4, 9 6, 15 28',
  ),
};

const FEATHERING = {
  drop: lines('-3 0, 0 18, 4 44', '-3 -2, 10 16, 11 48', '-2 -3, 16 11, 22 35'),
  hound: lines('-5 -1, -2 30, 2 62', '-4 -4, 11 26, 12 68', '-3 -5, 19 18, 23 56'),
  spaniel: lines('-3 0, -2 30, -1 68', '-3 -2, 11 28, 13 76', '-2 -4, 19 20, 27 64'),
  button: lines('-8 -4, -3 9, 3 25', '-6 -7, 6 5, 9 25', '-4 -9, 12 -3, 17 14'),
  rose: lines('-8 -4, 6 2, 12 16', '-6 -10, 16 -6, 25 14'),
};

const FEATHERED: CoatTexture[] = ['long', 'silky', 'wavy', 'shaggy', 'corded'];

const HANGS = {
  high: { x: -1, y: -4, degrees: 0 },
  medium: { x: 0, y: 0, degrees: 0 },
  wide: { x: 1, y: -1, degrees: -14 },
  low: { x: 2, y: 9, degrees: 3 },
};

function hangingPlace({ look, face }: Dog): Warp {
  const { x, y, degrees } = HANGS[look.earSet ?? 'medium'];
  const size = EAR_SCALES[look.earSize ?? 'medium'];
  const mop = look.headHair === 'mop' ? 5 : 0;
  return placed({
    x: x + mop + Math.max(face.width * 0.84, face.eyeX + 11),
    y: y - face.crown * 0.68 - mop / 2,
    degrees,
    scale: Math.sqrt(size),
    scaleY: size,
  });
}

function flapColour({ markings, colour }: Dog): string {
  return (
    markings.ears ?? darker(markings.patches ?? colour, lightness(colour) > 0.88 ? 0.07 : 0.18)
  );
}

/** The ears, or the parts of them, that stand behind the skull. */
export function drawEarsBehind(dog: Dog): void {
  const { canvas, look, markings } = dog;
  const colour = flapColour(dog);
  onBothSides(dog, () => {
    if (look.ears === 'butterfly') {
      const pieces = [FRINGES.map((strand) => strand.map(uprightPlace(dog)))];
      drawHair(dog, { pieces, coat: 'silky', colour: markings.earFur ?? colour });
    }
    if (look.ears === 'prick' || look.ears === 'butterfly') drawUprightEar(dog, PRICK);
    if (look.ears === 'bat') drawUprightEar(dog, BAT);
    if (look.ears === 'tipped') {
      drawUprightEar(dog, TIPPED);
      const tip = furry(dog.random, TIP, look.coat === 'smooth' ? 'smooth' : 'plush');
      canvas.warped(uprightPlace(dog), () => {
        canvas.fill([tip], lighter(colour, 0.06));
        canvas.fill([stroke(line('-6 -21, 4 -24, 12 -17'), 2)], lightOn(colour), 0.3);
      });
    }
    if (look.ears === 'rose') {
      canvas.fill([ROSE_HOLLOW.map(hangingPlace(dog))], mix(darker(colour, 0.35), '#C98880', 0.3));
    }
  });
}

/** Moves the ear's first point onto the skull, so that one outline runs on into the other. */
function rooted([root, ...rest]: Line, skull: Line): Line {
  if (!root) return rest;
  const nearest = traced(skull).reduce((best, point) =>
    distance(point, root) < distance(best, root) ? point : best,
  );
  return [{ ...nearest, corner: true }, ...rest];
}

function drawFlap(dog: Dog, kind: keyof typeof FLAPS, head: Line): void {
  const { canvas, random, look, face } = dog;
  const place = hangingPlace(dog);
  const [loose = [], ridge = []] = FLAPS[kind].map((points) => points.map(place));
  const flap = rooted(loose, face.outline);
  const colour = flapColour(dog);
  const coat = look.earCoat ?? (look.coat === 'double' ? 'plush' : look.coat);
  const amount = ({ y }: { y: number }) =>
    coat === 'curly' ? 1 : 0.8 * ramp(y, -face.crown, -face.crown + 26);
  const outline = furry(random, flap, coat, amount);
  const area = boundsOf(outline);

  canvas.inside([head], () => {
    canvas.fill([outline.map(placed({ x: -2.6, y: 2.4 }))], shadowOn(dog.colour), 0.22);
  });
  canvas.fill([outline], colour);
  canvas.inside([outline], () => {
    if (dog.markings.spots && !dog.markings.ears) {
      paintOverPatterns(dog, { area, scale: 0.7, flow: (point) => point });
    }
    canvas.fill([stroke(ridge, 3.4)], lightOn(colour), 0.22);
    const lower = flap.map(placed({ x: -5, y: -3 }));
    canvas.softly(3, () => canvas.fill([stroke(lower.slice(-5), 9)], shadowOn(colour), 0.2));
    paintGrain(dog, { area, coat, colour, flow: () => ({ x: 0.15, y: 1 }) });
  });
  if (FEATHERED.includes(coat)) {
    const piece = FEATHERING[kind].map((strand) => strand.map(place));
    // Straight hair falls in one sheet, and the rest in layers that grow from the coat above.
    const tiers =
      coat === 'silky' || coat === 'corded'
        ? [piece]
        : [tier(piece, 0.5, 1), tier(piece, 0.2, 0.8), tier(piece, 0, 0.5)];
    for (const layer of tiers) drawHair(dog, { pieces: [layer], coat, colour });
  }
}

/** The ears that hang over the sides of the head. */
export function drawEarsInFront(dog: Dog, head: Line): void {
  const { ears } = dog.look;
  if (ears === 'prick' || ears === 'bat' || ears === 'butterfly' || ears === 'tipped') return;
  onBothSides(dog, () => drawFlap(dog, ears, head));
}
