import type { Look } from '@petbreed/catalog';
import { darker, isDark, lighter, lightOn } from '../drawing/colour';
import { line, oval, placed, type Line } from '../drawing/geometry';
import { EYE_COLOURS, INK } from '../palette';
import type { Sitter } from '../sitter';

/** The right eye's opening, about one unit in radius. */
const OPENINGS: Record<NonNullable<Look['eyeShape']>, Line> = {
  almond: line('-1.2 0.42!, -0.72 -0.55, 0.1 -0.86, 0.85 -0.52, 1.25 0.1!, 0.62 0.74, -0.3 0.82'),
  round: line('-1.08 0.25, -0.72 -0.66, 0.08 -0.98, 0.82 -0.62, 1.08 0.1, 0.64 0.8, -0.3 0.94'),
  slanted: line(
    '-1.22 0.58!, -0.68 -0.4, 0.15 -0.76, 0.9 -0.64, 1.34 -0.36!, 0.7 0.54, -0.25 0.76',
  ),
  drooping: line('-1.1 0.1!, -0.45 -0.78, 0.4 -0.58, 1.25 0.3!, 0.6 0.76, -0.3 0.86'),
};

/** The lower lid that shows under a drooping eye. */
const HAW = line('-1.1 0.2!, 0 0, 1.2 0.4!, 0.55 1.08, -0.2 1.36, -0.8 0.95');

export const EYE_SCALES = { tiny: 0.76, small: 0.88, medium: 1, large: 1.14, huge: 1.32 };

const CENTRE = { x: 0, y: 0 };

function drawEye({ canvas, look, colour, markings }: Sitter, side: number): void {
  const shape = look.eyeShape ?? 'almond';
  const cat = look.species === 'cat';
  const tilt = cat && shape === 'almond' ? -11 * side : 0;
  const facing = placed({ scale: side, scaleY: 1, degrees: tilt });
  const opening = OPENINGS[shape].map(facing);
  const iris = EYE_COLOURS[look.eyeColour === 'odd' && side < 0 ? 'blue' : look.eyeColour];
  const surround = markings.spectacles ?? markings.patches ?? markings.openFace ?? colour;

  // Without a paler lid, a dark eye is lost in a dark coat.
  if (isDark(surround)) {
    const lid = opening.map(placed({ scale: 1.4, y: 0.1 }));
    canvas.wash([lid], lightOn(surround), 0.28, 1);
  }
  if (shape === 'drooping') canvas.fill([HAW.map(facing)], '#96504A');
  canvas.fill([opening.map(placed({ scale: cat ? 1.13 : 1.18, y: -0.07 }))], INK);
  canvas.inside([opening], () => {
    const radius = cat ? 1.3 : 0.95;
    canvas.fill([oval(CENTRE, radius)], darker(iris, cat ? 0.12 : 0.28));
    canvas.fill(
      [oval({ x: 0.08, y: 0.36 }, radius * 0.62, radius * 0.45)],
      lighter(iris, cat ? 0.14 : 0.04),
    );
    const pupilWidth = cat && shape !== 'round' ? 0.4 : 0.56;
    canvas.fill([oval({ x: 0, y: -0.06 }, pupilWidth, cat ? 0.66 : 0.54)], '#0C090C');
    canvas.fill([oval({ x: 0, y: -1 }, 1.5, 0.56)], INK, 0.32);
  });
  canvas.fill([oval({ x: -0.3, y: -0.32 }, cat ? 0.16 : 0.21)], '#FFFFFF');
  canvas.fill([oval({ x: 0.34, y: 0.3 }, 0.08)], '#FFFFFF', 0.55);
}

/** Eyes keep their shape as the head turns; the far one is only a little narrower. */
export function drawEyes(sitter: Sitter): void {
  const { eyeX, eyeSize, turn } = sitter.face;
  for (const side of [-1, 1]) {
    const centre = turn({ x: side * eyeX, y: 0 });
    const socket = placed({ ...centre, scale: eyeSize * (side < 0 ? 0.94 : 1), scaleY: eyeSize });
    sitter.canvas.warped(socket, () => drawEye(sitter, side));
  }
}
