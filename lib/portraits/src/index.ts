import type { Look } from '@petbreed/catalog';
import { catFace } from './cat/face';
import { drawCatHead } from './cat/head';
import { dogFace } from './dog/face';
import { drawDogHead } from './dog/head';
import { Canvas, fine, FINENESS } from './drawing/canvas';
import { mix } from './drawing/colour';
import { placed, type Bounds } from './drawing/geometry';
import { seededRandom } from './drawing/random';
import { BACKDROPS, COAT_COLOURS } from './palette';
import { drawBody } from './parts/body';
import type { Sitter } from './sitter';

export { BACKDROPS };

const SIZE = 200;
const MARGIN = 11;

/** How much of the picture's height may lie above the chin. A slim neck is a long one. */
const HEAD_ROOM: Record<Look['build'], number> = {
  slim: 128,
  light: 132,
  medium: 135,
  sturdy: 139,
  massive: 142,
};

/** The scale and the position of the eyes that show the whole head, ears and all. */
function framing({ look, face }: Sitter, head: Bounds) {
  const height = face.chinY - head.top;
  // Tall ears take some of the neck's room, or they would shrink the face.
  const ears = (-head.top - face.crown) * (look.build === 'slim' ? 0.55 : 0.8);
  const scale = Math.min(
    1.5,
    (HEAD_ROOM[look.build] + ears) / height,
    (SIZE - MARGIN * 1.4) / (head.right - head.left),
  );
  const top = Math.max(MARGIN, (SIZE * 0.88 - height * scale) / 2);
  return { scale, x: SIZE / 2 - ((head.left + head.right) / 2) * scale, y: top - head.top * scale };
}

/** A square SVG of the look. The seed settles the tilt of the head and where each tuft falls. */
export function drawPortrait(look: Look, seed: string): string {
  const random = seededRandom(seed);
  const markings = Object.entries(look.markings ?? {});
  const sitter: Sitter = {
    look,
    face: look.species === 'dog' ? dogFace(look) : catFace(look),
    colour: COAT_COLOURS[look.colour],
    markings: Object.fromEntries(markings.map(([name, colour]) => [name, COAT_COLOURS[colour]])),
    canvas: new Canvas('head'),
    random,
  };
  const tilt = placed({ degrees: Math.sign(random(-1, 1)) * random(2.5, 6) });
  sitter.canvas.warped(tilt, () => {
    if (look.species === 'dog') drawDogHead({ ...sitter, look });
    else drawCatHead({ ...sitter, look });
  });

  const { scale, x, y } = framing(sitter, sitter.canvas.bounds);
  const body = new Canvas('body');
  drawBody(
    { ...sitter, canvas: body },
    { bottom: (SIZE - y) / scale, halfWidth: Math.min(x, SIZE - x) / scale },
  );

  const backdrop = BACKDROPS[look.backdrop];
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIZE} ${SIZE}">`,
    `<rect width="${SIZE}" height="${SIZE}" fill="${backdrop}"/>`,
    `<circle cx="100" cy="104" r="86" fill="${mix(backdrop, '#FFFFFF', 0.13)}"/>`,
    `<g transform="scale(${1 / FINENESS}) translate(${fine(x)} ${fine(y)}) scale(${scale.toFixed(3)})">`,
    body.svg,
    sitter.canvas.svg,
    '</g></svg>',
  ].join('');
}
