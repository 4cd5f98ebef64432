import { darker, isDark, lighter, mix } from '../drawing/colour';
import { stroke } from '../drawing/curves';
import { boundsOf, line, lines, placed, ramp, type Line, type Warp } from '../drawing/geometry';
import type { Sitter } from '../sitter';
import { furry, isSleek } from './fur';

export const EAR_SCALES = { tiny: 0.64, small: 0.82, medium: 1, large: 1.2, huge: 1.42 };

const DEGREES = { high: 9, medium: 20, wide: 32, low: 47 };

const INNER_HAIRS = lines(
  '-9 -4, -7 -13, -2 -21',
  '-10 0, -6 -10, 1 -16',
  '-10 3, -4 -7, 4 -11',
  '-10 4, -3 -3, 6 -6',
  '-9 6, -1 0, 8 -1',
  '-8 8, 0 4, 9 4',
);

/** Draws a right-hand part, then its mirror image. The far ear is a little narrower. */
export function onBothSides({ canvas }: Sitter, draw: () => void): void {
  canvas.warped(placed({ scale: -0.98, scaleY: 1 }), draw);
  draw();
}

/** Takes an ear drawn upright, with its base on y = 0, to the top corner of the skull. */
export function uprightPlace({ look, face }: Sitter): Warp {
  const degrees = DEGREES[look.earSet ?? 'medium'];
  const size = EAR_SCALES[look.earSize ?? 'medium'];
  return placed({
    x: face.width * (0.6 + degrees * 0.0036),
    y: boundsOf(face.outline).top * (0.82 - degrees * 0.0052),
    degrees,
    scale: size ** (look.species === 'cat' ? 0.72 : 0.55) * Math.min(1, face.width / 34),
    scaleY: size,
  });
}

export function drawUprightEar(sitter: Sitter, outline: Line): void {
  const { canvas, random, look, markings } = sitter;
  const colour = markings.ears ?? markings.points ?? markings.patches ?? sitter.colour;
  const coat = look.earCoat ?? (isSleek(look.coat) ? 'smooth' : 'plush');
  const bare = look.species === 'cat' || look.coat === 'smooth' || look.coat === 'hairless';
  const skin = isDark(colour)
    ? mix(colour, '#A67C78', 0.32)
    : mix(darker(colour, 0.22), '#DC9690', bare ? 0.58 : 0.28);
  const hollow = outline.map(placed({ x: 0.8, y: -1, scale: 0.66, scaleY: 0.8 }));

  canvas.warped(uprightPlace(sitter), () => {
    const edge = furry(random, outline, coat, ({ x }) => 0.25 + 0.6 * ramp(x, 0, 8));
    canvas.fill([edge], darker(colour, 0.07));
    canvas.fill([hollow], skin);
    canvas.inside([hollow], () => {
      canvas.fill([line('-14 12, -12 -20, -2 -34, -3 -16, 3 -2, 4 12')], darker(skin, 0.45), 0.6);
    });
    if (look.coat === 'hairless' || (look.species === 'dog' && look.coat === 'smooth')) return;
    const hairs = INNER_HAIRS.map((hair) => stroke(hair, isSleek(look.coat) ? 1.4 : 2.8, 'lock'));
    canvas.fill(hairs, markings.earFur ?? lighter(colour, isDark(colour) ? 0.2 : 0.45), 0.85);
  });
}
