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
import { furry } from '../parts/fur';
import { downwards, paintGrain } from '../parts/grain';
import { drawHair, tier } from '../parts/hair';

import { drawUprightEar, EAR_SCALES, onBothSides, uprightPlace } from '../parts/upright-ears';
import type { Dog } from './types';

const PRICK = line('-17 9, -14 -9, -6 -26, 0.5 -35, 3.5 -34, 11 -20, 15.5 -2, 14 18');
const BAT = line('-13 10, -15 -8, -11 -26, 0 -36, 11 -28, 15.5 -11, 12 14');
const TIPPED = line('-17 9, -13 -9, -5 -26, 1 -29, 8 -23, 14 -3, 14 18');
const TIP = line('-6.5 -24!, -2 -30, 6 -29, 13 -22, 17 -11!, 8 -16, 0 -21');
const FRINGES = lines('0 -35, 14 -37, 28 -26', '7 -22, 23 -16, 36 0', '10 0, 24 10, 34 28');
const ROSE_HOLLOW = line('-10 0, 4 -10, 16 -4, 11 8, 0 17');

/** Right ears, hung from the top corner of the skull, with the line along which each catches light. */
const FLAPS = {
  rose: lines('-13 -4!, -3 -12, 8 -14, 18 -7, 25 7!, 14 3, 6 -3, -4 -2', '-8 -7, 6 -11, 19 -3'),
  button: lines(
    '-16 -6!, -7 -12, 5 -10.5, 17 -3!, 15 10, 8 26!, -1 14, -8 1',
    '-11 -8, 1 -8.5, 14 -2',
  ),
  drop: lines('-11 -6!, 1 -5, 13 2, 22 15, 20 31, 12 47, 7 46, 1 32, -1 12', '-3 -2, 9 4, 17 18'),
  hound: lines('-8 -5!, 3 -2, 13 8, 21 29, 21 50, 12 65, 4 60, -1 38, -1 13', '-1 1, 8 12, 12 40'),
  spaniel: lines(
    '-9 -6!, 3 -3, 14 9, 21 33, 23 54, 13 66, 1 60, -3 36, -3 12',
    '-3 -4, 9 6, 15 28',
  ),
};

const FEATHERING = {
  drop: lines('-2 1, 2 20, 7 47', '-2 -1, 11 17, 13 50', '-1 -2, 17 10, 24 34'),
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
  const size = EAR_SCALES[look.earSize ?? 'medium'] ** 0.85;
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
    markings.ears ?? darker(markings.patches ?? colour, lightness(colour) > 0.88 ? 0.08 : 0.22)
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
        canvas.fill([tip], lighter(colour, 0.1));
        canvas.fill([stroke(line('-4 -26, 5 -27, 14 -16'), 2)], lightOn(colour), 0.3);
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
  const coat =
    look.earCoat ?? (look.coat === 'double' || look.coat === 'wiry' ? 'plush' : look.coat);
  const amount = ({ y }: { y: number }) =>
    coat === 'curly' ? 1 : 0.8 * ramp(y, -face.crown, -face.crown + 26);
  const outline = furry(random, flap, coat, amount);
  const area = boundsOf(outline);

  canvas.inside([head], () => {
    canvas.fill([outline.map(placed({ x: -2.6, y: 2.4 }))], shadowOn(dog.colour), 0.22);
  });
  canvas.fill([outline], colour);
  canvas.inside([outline], () => {
    if (coat !== 'curly') canvas.fill([stroke(ridge, 3.2)], lightOn(colour), 0.2);
    const lower = flap.map(placed({ x: -5, y: -3 }));
    canvas.wash([stroke(lower.slice(-5), 9)], shadowOn(colour), 0.22, 3);
    paintGrain(dog, { area, coat, colour, flow: downwards, scale: 0.9 });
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
