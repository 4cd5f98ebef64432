import type { CoatTexture, DogLook } from '@petbreed/catalog';
import { darker, lighter } from '../drawing/colour';
import { stroke } from '../drawing/curves';
import { line, oval, pair, placed, whole } from '../drawing/geometry';
import { INK } from '../palette';
import { isSleek } from '../parts/fur';
import { bothSides, drawCloud, drawHair } from '../parts/hair';
import { has } from '../sitter';
import { muzzleColour } from './markings';
import type { Dog } from './types';

/** Guide strands on the right of the standard face, from root to tip, with ";" between them. */
type Strands = string;

const BEARDS: Record<NonNullable<DogLook['beard']>, { moustache: Strands; chin: Strands }> = {
  short: {
    moustache: '3 14, 11 15, 19 21; 5 22, 15 26, 22 36; 5 29, 14 35, 18 46; 1 35, 6 38, 11 43',
    chin: '0 42, 0 47, 0 54; 11 40, 12 46, 10 52',
  },
  round: {
    moustache: '1 9, 12 9, 23 17; 3 18, 20 22, 28 37; 4 28, 18 35, 21 51; 1 35, 7 38, 12 46',
    chin: '0 42, 0 50, 0 58; 15 39, 17 47, 13 56',
  },
  square: {
    moustache: '1 8, 13 14, 22 30; 3 18, 19 29, 23 54; 4 28, 15 40, 17 59; 1 35, 7 40, 10 52',
    chin: '0 42, 0 53, 0 65; 14 39, 16 52, 14 63',
  },
  long: {
    moustache: '1 8, 20 14, 32 44; 3 18, 23 31, 28 66; 4 28, 16 42, 18 70; 1 35, 8 40, 11 56',
    chin: '0 42, 0 58, 0 77; 15 39, 17 56, 14 74',
  },
};
const BEARD_AREA = '0 13, 14 15, 36 24, 50 95, 0 100';

const HEAD_HAIR = {
  tousled: '0 -7, 0 -22, 1 -39; 4 -8, 14 -23, 24 -35; 9 -9, 25 -17, 38 -15',
  fringe: '0 -40, 1 -20, 0 10; 3 -40, 14 -22, 15 8; 6 -39, 28 -24, 31 10; 9 -38, 36 -24, 42 20',
  forelock: '0 -30, 0 -8, 0 17; 3 -29, 6 -10, 6 12; 6 -29, 12 -19, 12 -6; 10 -28, 21 -20, 25 -7',
  parted: '0 -7, 18 -12, 32 12; 0 -22, 24 -21, 37 12; 0 -37, 27 -32, 41 6',
  bow: '0 -4, 0 -20, 0 -38; 13 -8, 10 -23, 2 -38; 33 -6, 24 -27, 4 -38',
  tuft: '0 -18, 0 -32, 1 -47; 2 -18, 6 -32, 11 -42',
  crest: '0 -22, 1 -40, 6 -54; 0 -22, 14 -44, 32 -40; 0 -21, 26 -32, 44 4; 0 -19, 22 -18, 35 18',
};
const POMPOM = '0 -60, 22 -55, 38 -39, 39 -19, 22 -12, 0 -10';
const FOUNTAIN = '0 -35, 1 -46, 2 -56; 0 -35, 7 -50, 17 -50; 1 -35, 11 -44, 21 -37';
const CHEEK_HAIR = '23 3, 33 5, 41 15; 20 10, 31 20, 37 37; 16 18, 24 32, 27 48';
const BROW = '5 -11, 5 -7, 5 -1; 6 -15, 12 -13, 16 -7; 7 -17, 19 -17, 28 -9';

/** A short-coated dog's furnishings are silky, and a curly one's only wave. */
function hairCoat({ look }: Dog): CoatTexture {
  if (isSleek(look.coat)) return 'silky';
  return look.coat === 'curly' ? 'wavy' : look.coat;
}

function drawPiece(dog: Dog, strands: Strands, colour: string, paint?: () => void): void {
  const pieces = bothSides(strands.split(';').map(dog.face.fit));
  drawHair(dog, { pieces, coat: hairCoat(dog), colour, paint });
}

export function drawCheekHair(dog: Dog, paintCoat: () => void): void {
  const { headHair, beard, coat } = dog.look;
  if (headHair && headHair !== 'forelock' && beard && coat !== 'curly') {
    drawPiece(dog, CHEEK_HAIR, dog.colour, paintCoat);
  }
}

export function drawBeard(dog: Dog, paintCoat: () => void): void {
  const { canvas, face, look, markings } = dog;
  if (!look.beard) return;
  const colour = markings.beard ?? muzzleColour(dog);
  const { moustache, chin } = BEARDS[look.beard];
  if (!has(dog, 'panting')) {
    drawPiece(dog, chin, darker(colour, 0.1));
    canvas.fill([stroke(face.fit('-12 38, 0 41, 12 38'), 2)], INK, 0.7);
  }
  drawPiece(dog, moustache, colour, () => {
    paintCoat();
    canvas.wash([whole(face.fit(BEARD_AREA))], colour, 1, 3.5);
  });
  canvas.wash([stroke(face.fit('0 28, 0 35, 0 41'), 3)], INK, 0.4, 1);
}

function drawBow({ canvas, face }: Dog): void {
  canvas.warped(placed({ y: -face.crown - 1 }), () => {
    canvas.fill(pair(line('0 0!, 9 -5, 11.5 0, 9 4.5')), '#C8454E');
    canvas.fill([oval({ x: 0, y: 0 }, 2.8)], '#A5323C');
  });
}

export function drawHeadHair(dog: Dog, paintCoat: () => void): void {
  const { look, face, markings } = dog;
  const style = look.headHair;
  const colour = markings.headHair ?? dog.colour;
  if (style === 'pompom') drawCloud(dog, whole(face.fit(POMPOM)), look.coat, lighter(colour, 0.06));
  else if (style === 'crest' || style === 'tuft') drawPiece(dog, HEAD_HAIR[style], colour);
  else if (style && style !== 'mop') drawPiece(dog, HEAD_HAIR[style], colour, paintCoat);
  else if (style && look.coat !== 'curly') drawPiece(dog, HEAD_HAIR.tousled, colour, paintCoat);

  if (style === 'bow') {
    drawPiece(dog, FOUNTAIN, markings.blaze ?? colour);
    drawBow(dog);
  }
  if (has(dog, 'brows')) drawPiece(dog, BROW, markings.beard ?? lighter(dog.colour, 0.15));
}
