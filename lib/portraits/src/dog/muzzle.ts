import { darker, isDark, lightOn, mix, shadowOn } from '../drawing/colour';
import { stroke } from '../drawing/curves';
import { line, oval, pair, placed, whole } from '../drawing/geometry';
import { INK, NOSE_COLOURS } from '../palette';
import { twinStrokes } from '../parts/face';
import { has } from '../sitter';
import { muzzleOf } from './face';
import { muzzleColour } from './markings';
import type { Dog } from './types';

/** The upper muzzle's right half, and the line of its lip from under the nose to the corner. */
const LIPS = {
  tight: {
    outline: '0 6, 10 12, 17 24, 19.3 33, 16.5 40.5, 9 42.6, 0 38.6!',
    edge: '0 38.4, 8 42.4, 15.5 41, 20 34',
  },
  square: {
    outline: '0 6, 10 11, 17 22, 19.4 33, 18 41.5, 11 43.6, 4.5 40.6, 0 38!',
    edge: '0 37.8, 4.5 40.6, 11.5 43.6, 18 41.4, 20.6 35',
  },
  hanging: {
    outline: '0 6, 11 10, 17.5 22, 20 34, 18.5 43, 12.5 45, 6 40, 0 37!',
    edge: '0 36.8, 6 40, 13 45, 19.5 41',
  },
  flat: {
    outline: '0 2, 9 5, 16 16, 19.5 33, 18 41.5, 13 43, 7 39, 0 36.4!',
    edge: '0 36.2, 7 39, 13.5 43, 19.4 39',
  },
};

const CHIN = '0 30, 15 34, 13 44, 8 48, 0 49.5';
const OPEN_JAW = '0 30, 20 31, 18.5 43, 13.5 53, 7.5 58, 0 59';
const OPEN_MOUTH = '0 30, 17 31, 22 29.5!, 17.5 41, 12 50.5, 6 54.5, 0 55.5';
const TONGUE = '0 42.5, 6.5 42.5, 8.6 47, 8.2 54, 5 59, 0 60.4';
const LOWER_TOOTH = '4 40.8!, 5 38.6!, 6 41.4!';
const NOSE = whole(line('0 -0.7, 0.7 -0.62, 1 -0.14, 0.74 0.44, 0.3 0.7, 0 0.82'));

function drawOpenMouth(dog: Dog, jawColour: string): void {
  const { canvas, face } = dog;
  const flesh = has(dog, 'blueTongue') ? '#6C6690' : '#E8838C';
  const groove = mix(flesh, '#601424', 0.45);
  const tongue = whole(face.fit(TONGUE));
  canvas.fill([whole(face.fit(OPEN_JAW))], jawColour);
  canvas.fill([whole(face.fit(OPEN_MOUTH))], '#33151B');
  canvas.fill([tongue], flesh);
  canvas.inside([tongue], () => {
    canvas.fill([whole(face.fit('0 40, 12 40, 10 47, 0 46'))], groove, 0.6);
    canvas.fill([stroke(face.fit('0 42, 0 49, 0 56'), 1.1)], groove);
  });
}

function drawClosedJaw(dog: Dog, colour: string): void {
  const { canvas, face, look } = dog;
  const centred = (half: string) => [whole(face.fit(half))];
  canvas.fill(centred(CHIN), darker(colour, 0.1));
  canvas.fill(centred('0 34, 14 38, 10 44.5, 0 42.5'), shadowOn(colour), 0.25);
  if (!has(dog, 'underbite')) return;
  canvas.fill(centred('0 36, 10 39, 12.5 45, 8 49.5, 0 50.5'), darker(colour, 0.04));
  canvas.fill(centred('0 35, 6 37.5, 10.5 43!, 5.5 41, 0 40'), '#43292E');
  canvas.fill([stroke(face.fit('-8 47, 0 49.6, 8 47'), 1.2)], shadowOn(colour), 0.3);
  if (look.muzzle === 'pushed') canvas.fill(pair(face.fit(LOWER_TOOTH)), '#FFFBF2');
}

export function drawMuzzle(dog: Dog, paintCoat: () => void): void {
  const { canvas, face, look } = dog;
  const { lips } = muzzleOf(look);
  const colour = muzzleColour(dog);
  const shadow = shadowOn(colour);
  const lineColour = isDark(colour) ? '#09070B' : mix(darker(colour, 0.7), INK, 0.65);
  const muzzle = whole(face.fit(LIPS[lips].outline));

  if (has(dog, 'panting')) drawOpenMouth(dog, darker(colour, 0.1));
  else drawClosedJaw(dog, colour);
  if (look.skull !== 'egg')
    canvas.fill(twinStrokes(face, '15 16, 20 28, 20.5 37, 17 43', 2.6), shadow, 0.2);
  canvas.inside([muzzle], () => {
    paintCoat();
    if (isDark(colour)) {
      canvas.wash(twinStrokes(face, '9 24, 14 31, 12 38', 7), lightOn(colour), 0.24, 2);
    }
    canvas.wash([whole(face.fit('0 30, 4 34, 8 41, 0 42'))], INK, 0.16, 1.6);
  });
  canvas.fill(twinStrokes(face, LIPS[lips].edge, 1.7), lineColour);
  canvas.fill([stroke(face.fit(`0 26, 0 33, 0 ${lips === 'flat' ? 37.5 : 40}`), 1.5)], lineColour);
  if (!look.beard && (lips === 'flat' || look.muzzle === 'blunt')) {
    const roll = face.fit(
      lips === 'flat' ? '-17 22, -10 5, 0 -1, 10 5, 17 22' : '-11 14, 0 8, 11 14',
    );
    canvas.fill([stroke(roll, 1.8)], lineColour, 0.34);
  }

  const pores = face.fit('9 35, 12 33.4, 12.4 36.8, 15 34.8');
  canvas.fill(
    pores.flatMap((pore) => pair(oval(pore, 0.42))),
    lineColour,
    0.4,
  );
}

export function drawNose({ canvas, face, look }: Dog): void {
  const colour = NOSE_COLOURS[look.nose ?? 'black'];
  const tip = face.turn({ x: 0, y: face.noseY + 2 });
  canvas.warped(placed({ x: tip.x - face.noseY / 40, y: face.noseY, scale: face.noseSize }), () => {
    canvas.fill([NOSE], colour);
    canvas.fill([oval({ x: -0.04, y: -0.36 }, 0.7, 0.26)], '#FFFFFF', 0.13);
    canvas.fill(pair(oval({ x: 0.46, y: 0.1 }, 0.25, 0.19, -25)), mix(colour, '#000000', 0.75));
    canvas.fill([oval({ x: -0.24, y: -0.44 }, 0.3, 0.09, -6)], '#FFFFFF', 0.42);
  });
}
