import { ramp, type Line, type Point } from '../drawing/geometry';
import { drawEyes } from '../parts/eyes';
import { headGround } from '../parts/face';
import { furry } from '../parts/fur';
import { paintGrain } from '../parts/grain';
import { drawMane } from '../parts/mane';
import { has } from '../sitter';
import { paintCoat } from './coat';
import { drawEarsBehind, drawEarsInFront } from './ears';
import { drawBeard, drawCheekHair, drawHeadHair } from './furnishings';
import { drawMuzzle, drawNose } from './muzzle';
import type { Dog } from './types';

/** A fluffy coat stands off all round the head. Any other falls from the ears down. */
const HALO = [
  '0 -42, 30 -37, 50 -12, 55 20, 45 52, 24 70, 0 76',
  '0 -30, 30 -26, 43 -4, 45 22, 32 48, 0 60',
];
const RUFF = [
  '0 -24, 33 -24, 47 0, 55 30, 48 58, 26 78, 0 86',
  '0 -24, 32 -22, 42 -2, 43 18, 30 37, 0 46',
];

/** A curly dog's face is smooth unless it has a mop. */
const faceCoat = ({ look }: Dog) =>
  look.coat === 'curly' && look.headHair !== 'mop' ? 'smooth' : look.coat;

function headOutline(dog: Dog): Line {
  const { random, look, face } = dog;
  // Hair is short on the crown and the muzzle, and long on the cheeks.
  const onCheeks = ({ x, y }: Point) =>
    ramp(y, -22, 4) * ramp(Math.abs(x), face.muzzleWidth * 0.6, face.muzzleWidth + 8);
  return furry(random, face.outline, faceCoat(dog), look.headHair === 'mop' ? undefined : onCheeks);
}

export function drawDogHead(dog: Dog): void {
  const { canvas, face, look, colour } = dog;
  const turned = (draw: () => void) => canvas.warped(face.turn, draw);
  const head = headOutline(dog);
  const coat = canvas.stamp(() => turned(() => paintCoat(dog)));

  if (has(dog, 'mane')) drawMane(dog, look.coat === 'fluffy' ? HALO : RUFF);
  drawEarsBehind(dog);
  turned(() => {
    canvas.inside([head], () => {
      coat();
      const scale = look.headHair ? 0.85 : 0.42;
      paintGrain(dog, { ...headGround(face), coat: faceCoat(dog), colour, scale });
    });
    drawCheekHair(dog, coat);
  });
  drawEarsInFront(dog, head);
  turned(() => {
    drawMuzzle(dog, coat);
    drawBeard(dog, coat);
  });
  drawEyes(dog);
  turned(() => drawHeadHair(dog, coat));
  drawNose(dog);
}
