import { darker, lightOn, shadowOn } from '../drawing/colour';
import { stroke } from '../drawing/curves';
import { line, placed, ramp, type Point } from '../drawing/geometry';
import { COAT_COLOURS } from '../palette';
import { drawEyes } from '../parts/eyes';
import { furry } from '../parts/fur';
import { drawMane } from '../parts/mane';
import { drawUprightEar, onBothSides, uprightPlace } from '../parts/upright-ears';
import { has } from '../sitter';
import { paintCoat } from './coat';
import { drawMuzzle } from './muzzle';
import type { Cat } from './types';

const UPRIGHT_EARS = {
  prick: line('-18 7, -13 -11, -4 -26, 1 -31, 4 -30, 12 -16, 16.5 0, 15 15'),
  bat: line('-18 8, -14 -10, -6 -26, 1.5 -32, 8 -27, 15 -13, 18 3, 15 16'),
  curled: line('-17 7, -11 -8, -8 -18, -12 -24, -9 -28, 1 -27, 11 -18, 16 -3, 15 15'),
};
const FOLDED_EAR = line('-17 -6!, -6 -10, 6 -6, 12 4, 10 14!, 1 6, -8 0');
const LYNX_TIP = line('2.5 -28, 2.5 -33, 2 -39');
const MANE = [
  '0 -30, 34 -22, 50 4, 54 30, 40 56, 20 70, 0 76',
  '0 -30, 34 -20, 47 6, 46 28, 28 44, 0 50',
];

function drawFoldedEar({ canvas, face, colour }: Cat): void {
  canvas.warped(placed({ x: face.width * 0.72, y: -face.crown * 0.76 }), () => {
    canvas.fill([FOLDED_EAR.map(placed({ x: -1.5, y: 2.5, scale: 0.9 }))], shadowOn(colour), 0.3);
    canvas.fill([FOLDED_EAR], darker(colour, 0.12));
    canvas.fill([stroke(line('-11 -6, 1 -6, 9 3'), 2.4)], lightOn(colour), 0.35);
  });
}

export function drawCatHead(cat: Cat): void {
  const { canvas, random, look, face } = cat;
  const { ears } = look;
  const onCheeks = ({ x, y }: Point) => ramp(y, -22, 4) * ramp(Math.abs(x), 10, 26);
  const head = furry(random, face.outline, look.coat, onCheeks);

  if (has(cat, 'mane')) drawMane(cat, MANE);
  if (ears !== 'folded') {
    onBothSides(cat, () => {
      if (has(cat, 'lynxTips')) {
        canvas.fill([stroke(LYNX_TIP.map(uprightPlace(cat)), 2.6, 'lock')], COAT_COLOURS.seal);
      }
      drawUprightEar(cat, UPRIGHT_EARS[ears]);
    });
  }
  canvas.warped(face.turn, () => {
    canvas.fill([head], cat.colour);
    canvas.inside([head], () => paintCoat(cat));
    drawMuzzle(cat);
  });
  if (ears === 'folded') onBothSides(cat, () => drawFoldedEar(cat));
  drawEyes(cat);
}
