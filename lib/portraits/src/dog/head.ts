import { ramp, type Point } from '../drawing/geometry';
import { drawEyes } from '../parts/eyes';
import { furry } from '../parts/fur';
import { drawMane } from '../parts/mane';
import { has } from '../sitter';
import { paintCoat, paintHeadGrain } from './coat';
import { drawEarsBehind, drawEarsInFront } from './ears';
import { drawBeard, drawCheekHair, drawHeadHair } from './furnishings';
import { drawMuzzle, drawNose } from './muzzle';
import type { Dog } from './types';

const MANE = [
  '0 -43, 30 -37, 50 -12, 55 20, 45 52, 24 70, 0 76',
  '0 -34, 30 -28, 43 -4, 45 22, 32 48, 0 60',
];

function headOutline({ random, look, face }: Dog) {
  if (look.headHair === 'mop') return furry(random, face.outline, look.coat);
  // Hair is short on the crown and the muzzle, and long on the cheeks.
  const onCheeks = ({ x, y }: Point) =>
    ramp(y, -22, 4) * ramp(Math.abs(x), face.muzzleWidth * 0.6, face.muzzleWidth + 8);
  return furry(random, face.outline, look.coat === 'curly' ? 'smooth' : look.coat, onCheeks);
}

export function drawDogHead(dog: Dog): void {
  const { canvas, face } = dog;
  const turned = (draw: () => void) => canvas.warped(face.turn, draw);
  const head = headOutline(dog);
  const coat = canvas.stamp(() => turned(() => paintCoat(dog)));

  if (has(dog, 'mane')) drawMane(dog, MANE);
  drawEarsBehind(dog);
  turned(() => {
    canvas.inside([head], () => {
      coat();
      paintHeadGrain(dog);
    });
    drawCheekHair(dog, coat);
  });
  drawEarsInFront(dog, head);
  turned(() => {
    drawMuzzle(dog, coat);
    drawBeard(dog);
  });
  drawEyes(dog);
  turned(() => drawHeadHair(dog, coat));
  drawNose(dog);
}
