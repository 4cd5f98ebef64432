import type { CoatTexture, DogLook } from '@petbreed/catalog';
import { darker, lighter, shadowOn } from '../drawing/colour';
import { boundsOf, line, oval, pair, placed, whole } from '../drawing/geometry';
import { INK } from '../palette';
import { furry, isSleek, paintGrain } from '../parts/fur';
import { bothSides, drawHair } from '../parts/hair';
import { has } from '../sitter';
import { muzzleColour } from './coat';
import type { Dog } from './types';

// Guide strands on the right of the standard face, each from root to tip.
const BEARDS: Record<NonNullable<DogLook['beard']>, { moustache: string[]; chin: string[] }> = {
  short: {
    moustache: [
      '2 13, 12 13, 22 20',
      '3 20, 17 24, 24 36',
      '4 28, 15 35, 18 48',
      '0 35, 6 38, 11 44',
    ],
    chin: ['0 42, 0 48, 0 56', '12 39, 14 46, 11 54'],
  },
  round: {
    moustache: [
      '1 9, 13 8, 26 16',
      '3 18, 21 21, 30 36',
      '4 28, 19 35, 21 51',
      '0 35, 7 38, 12 45',
    ],
    chin: ['0 42, 0 50, 0 59', '15 39, 17 47, 13 57'],
  },
  square: {
    moustache: [
      '1 10, 13 14, 22 30',
      '3 18, 19 29, 23 56',
      '4 28, 14 40, 15 62',
      '0 35, 7 40, 9 54',
    ],
    chin: ['0 42, 0 54, 0 68', '14 39, 16 52, 14 66'],
  },
  long: {
    moustache: [
      '1 8, 20 13, 33 42',
      '3 18, 23 31, 28 66',
      '4 28, 16 42, 17 70',
      '0 35, 8 40, 10 56',
    ],
    chin: ['0 42, 0 58, 0 78', '15 39, 17 56, 14 74'],
  },
};

const HEAD_HAIR = {
  tousled: ['0 -9, 0 -24, 1 -39', '4 -9, 15 -24, 24 -34', '9 -9, 25 -17, 38 -14'],
  fringe: [
    '0 -38, 1 -20, 0 4',
    '3 -38, 14 -24, 15 -1',
    '6 -38, 28 -25, 32 6',
    '9 -37, 36 -24, 42 18',
  ],
  forelock: ['0 -28, 0 -8, 0 16', '5 -27, 9 -10, 8 10', '9 -25, 17 -15, 21 -2'],
  parted: ['0 -9, 18 -13, 32 10', '0 -22, 24 -21, 37 10', '0 -36, 27 -31, 41 4'],
  bow: ['0 -35, 0 -22, 0 -6', '2 -35, 11 -22, 15 -8', '3 -35, 23 -26, 34 -6'],
  crest: [
    '0 -20, 1 -38, 5 -52',
    '0 -20, 14 -42, 30 -40',
    '0 -18, 20 -30, 36 -12',
    '0 -16, 10 -16, 20 -6',
  ],
};
const FOUNTAIN = ['0 -35, 1 -46, 2 -56', '0 -35, 7 -50, 17 -50', '1 -35, 11 -44, 21 -37'];
const CHEEK_HAIR = ['23 3, 33 5, 42 14', '20 10, 32 20, 38 36', '16 18, 24 32, 27 48'];
const BROW = ['5 -11, 5 -7, 5 0', '6 -14, 12 -12, 16 -6', '7 -16, 19 -16, 28 -8'];

/** Furnishings are long even on a dog whose coat is otherwise short. */
function hairCoat({ look }: Dog): CoatTexture {
  return isSleek(look.coat) ? 'silky' : look.coat;
}

function drawPiece(dog: Dog, strands: string[], colour?: string, paintCoat?: () => void): void {
  drawHair(dog, {
    pieces: bothSides(strands.map(dog.face.fit)),
    coat: hairCoat(dog) === 'curly' && dog.look.headHair === 'mop' ? 'wavy' : hairCoat(dog),
    colour: colour ?? dog.colour,
    paint: colour ? undefined : paintCoat,
  });
}

export function drawCheekHair(dog: Dog, paintCoat: () => void): void {
  const { headHair, coat } = dog.look;
  if (coat === 'hairless' || coat === 'curly') return;
  if (headHair && ['tousled', 'fringe', 'parted', 'bow'].includes(headHair) && dog.look.beard) {
    drawPiece(dog, CHEEK_HAIR, undefined, paintCoat);
  }
}

export function drawBeard(dog: Dog): void {
  const { canvas, face, look, markings } = dog;
  if (!look.beard) return;
  const colour = markings.beard ?? muzzleColour(dog);
  const { moustache, chin } = BEARDS[look.beard];
  if (!has(dog, 'panting')) {
    drawPiece(dog, chin, darker(colour, 0.1));
    canvas.fill([whole(face.fit('0 34, 11 38, 7 40.6, 0 40.6'))], INK, 0.72);
  }
  drawPiece(dog, moustache, colour);
}

function drawPompom(dog: Dog): void {
  const { canvas, random, face, look } = dog;
  const colour = dog.markings.headHair ?? lighter(dog.colour, 0.06);
  const coat = look.coat === 'curly' ? 'curly' : 'fluffy';
  const cloud = furry(random, whole(face.fit('0 -56, 22 -52, 38 -37, 39 -18, 22 -11, 0 -9')), coat);
  canvas.fill([cloud.map(placed({ y: 2.2, scale: 0.96, scaleY: 1 }))], shadowOn(colour), 0.2);
  canvas.fill([cloud], colour);
  canvas.inside([cloud], () => {
    const shaded = furry(random, face.fit('22 -60, 60 -50, 60 0, -30 -4, 14 -19, 28 -36'), coat);
    canvas.fill([shaded], shadowOn(colour), 0.1);
    paintGrain(dog, { area: boundsOf(cloud), coat, colour, flow: () => ({ x: 0, y: 1 }) });
  });
}

function drawBow({ canvas, face }: Dog): void {
  canvas.warped(placed({ y: -face.crown - 1 }), () => {
    canvas.fill(pair(line('0 0!, 9 -5, 11.5 0, 9 4.5')), '#C8454E');
    canvas.fill([oval({ x: 0, y: 0 }, 2.8)], '#A5323C');
  });
}

export function drawHeadHair(dog: Dog, paintCoat: () => void): void {
  const { look, markings } = dog;
  const style = look.headHair;
  if (style === 'pompom') drawPompom(dog);
  else if (style && style !== 'mop') drawPiece(dog, HEAD_HAIR[style], markings.headHair, paintCoat);
  if (style === 'bow') {
    drawPiece(dog, FOUNTAIN, markings.headHair ?? markings.blaze ?? dog.colour);
    drawBow(dog);
  }
  if (has(dog, 'brows'))
    drawPiece(dog, BROW, markings.pips ?? markings.beard ?? lighter(dog.colour, 0.15));
}
