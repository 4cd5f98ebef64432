import { darker, isDark, lighter, lightness, mix, shadowOn } from '../drawing/colour';
import { stroke } from '../drawing/curves';
import { line, lines, oval, pair, placed, whole } from '../drawing/geometry';
import { INK, NOSE_COLOURS } from '../palette';
import { twinStrokes } from '../parts/face';
import type { Cat } from './types';

const NOSE = whole(line('0 -0.58, 0.8 -0.6, 1 -0.25, 0.42 0.36, 0 0.72!'));
const WHISKER_PAD = '0 19, 6 17, 12 19.5, 14 24.5, 10 28.5, 4 28, 0 25';
const WHISKERS = lines('0 0, 18 -3, 38 -1', '0 2, 18 2, 37 7', '-1 4, 15 7, 31 15');

export function drawMuzzle({ canvas, face, look, markings, colour: coat }: Cat): void {
  const colour =
    markings.muzzle ??
    markings.blaze ??
    markings.cheeks ??
    markings.points ??
    markings.mask ??
    coat;
  const lineColour = isDark(colour) ? '#09070B' : mix(darker(colour, 0.7), INK, 0.45);
  const flat = look.muzzle === 'flat';

  canvas.fill([whole(face.fit('0 24, 8 27, 7 32, 0 34'))], darker(colour, 0.07));
  canvas.fill(twinStrokes(face, '14 20, 14 27, 7 30, 0 27', 2.2), shadowOn(colour), 0.16);
  canvas.wash(pair(face.fit(WHISKER_PAD)), lighter(colour, 0.1), 1, 1.1);
  if (flat) {
    canvas.wash(twinStrokes(face, '4 4, 15 14, 19 30', 3.4), shadowOn(colour), 0.34, 0.9);
    canvas.wash([stroke(face.fit('-7 4, 0 -3, 7 4'), 3)], shadowOn(colour), 0.3, 0.9);
  }
  canvas.fill(
    twinStrokes(face, flat ? '0 23.5, 4 25, 8 28.5' : '0 24.6, 4 27.6, 9.5 27.6', 1.1),
    lineColour,
  );
  canvas.fill([stroke(face.fit('0 18, 0 22, 0 26'), 1)], lineColour);

  const nose = NOSE_COLOURS[look.nose ?? 'black'];
  canvas.warped(placed({ y: face.noseY, scale: face.noseSize }), () => {
    canvas.fill([NOSE.map(placed({ scale: 1.12, y: 0.04 }))], darker(nose, 0.5));
    canvas.fill([NOSE], nose);
    canvas.fill([oval({ x: -0.2, y: -0.34 }, 0.4, 0.12)], '#FFFFFF', 0.25);
  });

  if (look.coat === 'hairless') return;
  const scale = look.coat === 'curly' || look.coat === 'wavy' ? 0.55 : 1;
  const root = placed({ x: face.muzzleWidth * 0.7, y: face.lipY - 7, scale });
  const whiskers = WHISKERS.flatMap((whisker) => pair(stroke(whisker.map(root), 0.6)));
  canvas.fill(whiskers, lightness(coat) > 0.85 && !markings.points ? '#B5A798' : '#FFFFFF', 0.75);
}
