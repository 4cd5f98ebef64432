import type { Look } from '@petbreed/catalog';
import { darker, isDark, lightOn, shadowOn } from '../drawing/colour';
import { stroke } from '../drawing/curves';
import {
  blend,
  boundsOf,
  direction,
  line,
  lines,
  pair,
  placed,
  ramp,
  whole,
  type Bounds,
  type Line,
  type Point,
} from '../drawing/geometry';
import { COAT_COLOURS } from '../palette';
import { has, type Sitter } from '../sitter';
import { furry, isFull, isSleek } from './fur';
import { downwards, paintGrain } from './grain';
import { bothSides, drawHair, tier } from './hair';
import { paintOverPatterns, paintRosettes, paintUnderPatterns } from './patterns';

/** Half widths of the neck and the shoulders, as shares of the head's. */
const BUILDS: Record<Look['build'], [number, number]> = {
  slim: [0.58, 1.04],
  light: [0.69, 1.26],
  medium: [0.78, 1.44],
  sturdy: [0.86, 1.62],
  massive: [0.95, 1.8],
};

// The standard body has a neck 30 wide and shoulders 60 wide, and leaves the picture at y = 100.
const OUTLINE = '0 -8, 27 -4, 30 22, 32 46, 40 66, 54 83, 61 106, 61 130!, 0 130';
const FULL_OUTLINE = '0 -8, 30 -6, 39 18, 45 42, 51 66, 57 86, 61 108, 61 130!, 0 130';
const SADDLE = '44 44, 90 30!, 90 130!, 36 130!, 36 96, 32 68';
const CHEST_SPOT = '4 99!, 11 88, 22 85, 32 84!, 26 96, 15 104';
const PATCHES = lines(
  '30 66, 44 56, 80 70, 80 116, 44 108, 36 88',
  '-44 84, -70 70, -80 120, -42 112',
);
const BIBS = {
  narrow: '0 58!, 4 70, 7 82, 13 93, 9 108, 0 120',
  medium: '0 10, 17 20, 19 52, 25 78, 22 100, 0 124',
  wide: '0 10, 30 16, 34 46, 42 74, 38 104, 0 130',
};
const SHADED_SIDE = '22 0, 100 0!, 100 130!, 34 130!, 34 92, 25 60';
const SHOULDER = '39 76, 38 92, 32 110';
const RUFFS = ['0 20, 36 30, 33 66, 18 88, 0 99', '0 20, 33 26, 26 56, 13 72, 0 80'];
const THROAT_FOLDS = lines(
  '-27 44, -16 68, 2 77, 20 68, 29 46',
  '-30 58, -16 82, 3 91, 22 81, 33 60',
);

const NECKLACES = lines(
  '38 34, 26 52, 10 60',
  '44 50, 28 68, 3 77',
  '50 64, 40 80, 26 90',
  '28 84, 16 92, 2 94',
  '58 78, 50 94, 38 106',
);
const CORDS = lines('0 20, 0 70, 0 125', '16 10, 26 60, 30 125', '30 0, 48 50, 56 120');

interface Body {
  fit: (points: Line) => Line;
  area: Bounds;
  colour: string;
}

const roundTheChest = ({ x }: Point) => direction({ x, y: 0 }, { x: 0, y: 34 });

/** A tabby's necklaces, broken as real ones are. */
function paintStripes({ canvas, random, markings }: Sitter, { fit }: Body): void {
  if (!markings.tabby || markings.spots || markings.rosettes) return;
  const stripes = NECKLACES.flatMap((necklace) => pair(fit(necklace))).map((path) => {
    const uneven = path.map(({ x, y }) => ({ x, y: y + random(-1.6, 1.6) }));
    return furry(random, stroke(uneven, random(3, 5)), 'fine', () => 0.6);
  });
  canvas.fill(stripes, markings.tabby, 0.7);
}

function paintMarkings(sitter: Sitter, body: Body): void {
  const { canvas, random, look, markings } = sitter;
  const edge = isSleek(look.coat) ? 'fine' : look.coat;
  const amount = () => (look.coat === 'smooth' ? 0.5 : 1);
  const patch = (outlines: Line[], colour?: string) => {
    if (!colour) return;
    const edged = outlines.map((outline) => furry(random, body.fit(outline), edge, amount));
    canvas.fill(edged, colour);
  };
  const ground = { area: body.area, scale: 1, flow: roundTheChest };

  patch(pair(line(SADDLE)), markings.saddle);
  paintUnderPatterns(sitter, ground);
  paintStripes(sitter, body);
  paintRosettes(sitter, ground);
  if (!markings.bib && !markings.body) patch(pair(line(CHEST_SPOT)), markings.tanPoints);
  patch([whole(line(BIBS[look.bibWidth ?? 'medium']))], markings.bib);
  paintOverPatterns(sitter, ground);
  patch(PATCHES, markings.bodyPatches);
}

function paintForm(sitter: Sitter, { fit, area, colour }: Body): void {
  const { canvas, random, look, face, markings } = sitter;
  const shadow = shadowOn(isDark(colour) ? COAT_COLOURS.steel : (markings.bib ?? colour));
  const shade = (outline: Line, opacity: number) =>
    canvas.fill([furry(random, outline, look.coat)], shadow, opacity);

  if (isSleek(look.coat)) {
    const shoulders = pair(fit(line(SHOULDER))).map((path) => stroke(path, 2.6));
    canvas.fill(shoulders, shadow, 0.16);
    const sheen = stroke(fit(line('-29 48, -38 70, -48 88, -52 106')), 7);
    canvas.fill([sheen], lightOn(colour), isDark(colour) ? 0.16 : 0.12);
  } else if (isFull(look.coat)) {
    for (const ruff of RUFFS) shade(fit(whole(line(ruff))), 0.06);
  }
  const loose = has(sitter, 'folds') || has(sitter, 'dewlap') || look.coat === 'hairless';
  if (loose && isSleek(look.coat)) {
    const folds = THROAT_FOLDS.map((fold) => stroke(fit(fold), look.coat === 'hairless' ? 1.3 : 3));
    canvas.fill(folds, shadow, 0.26);
  }
  paintGrain(sitter, {
    area,
    coat: look.coat,
    colour: markings.bib ?? colour,
    flow: downwards,
    scale: 1,
  });
  shade(fit(line(SHADED_SIDE)), 0.12);
  shade(
    face.outline.map(face.turn).map(placed({ x: 3, y: 9, scale: 1.04, scaleY: 1.08 })),
    isDark(colour) ? 0.3 : 0.24,
  );
}

/** The neck and shoulders, down to where the picture ends and clear of its sides. */
export function drawBody(
  sitter: Sitter,
  { bottom, halfWidth }: { bottom: number; halfWidth: number },
): void {
  const { canvas, random, look, face, markings } = sitter;
  const [neck, shoulders] = BUILDS[look.build];
  const margin = isFull(look.coat) ? 13 : 6;
  const shoulderWidth = Math.min(blend(face.width, 36, 0.6) * shoulders, halfWidth - margin);
  const fit = (points: Line) =>
    points.map((point) => {
      const width = blend((face.width * neck) / 30, shoulderWidth / 60, ramp(point.y, 30, 110));
      // The shoulders trail behind the turn of the head.
      const trail = 4 * ramp(point.y, 10, 100) * ramp(Math.abs(point.x), 0, 50);
      return { ...point, x: point.x * width + trail, y: (point.y * bottom) / 100 };
    });

  const outline = furry(
    random,
    fit(whole(line(isFull(look.coat) ? FULL_OUTLINE : OUTLINE))),
    look.coat,
  );
  const colour = markings.body ?? sitter.colour;
  const body = { fit, colour, area: { ...boundsOf(outline), top: 10, bottom } };

  canvas.fill([outline], darker(colour, 0.07));
  canvas.inside([outline], () => {
    paintMarkings(sitter, body);
    paintForm(sitter, body);
  });
  if (look.coat !== 'corded') return;
  for (const start of [0.5, 0.3, 0]) {
    const pieces = bothSides(tier(CORDS.map(fit), start, start + 0.5));
    drawHair(sitter, { pieces, coat: look.coat, colour: darker(colour, 0.06) });
  }
}
