import { darker, mix } from '../drawing/colour';
import { stroke } from '../drawing/curves';
import { between, moved, oval, type Line, type Point } from '../drawing/geometry';
import { scatter, type Random } from '../drawing/random';
import type { Sitter } from '../sitter';
import { furry } from './fur';
import type { Ground } from './grain';

function blot(random: Random, centre: Point, radius: number, roughness: number): Line {
  const outline = oval(centre, radius, radius * random(0.8, 1.2), random(0, 180));
  return outline.map((point) => between(centre, point, 1 + random(-roughness, roughness)));
}

/** Strokes that follow the lie of the hair. */
function streaks(random: Random, ground: Ground, gap: number, length: number, width: number) {
  const { area, scale, flow } = ground;
  return scatter(random, area, gap * scale).map((root) => {
    const reach = (length / 2) * scale * random(0.6, 1.3);
    const middle = moved(root, flow(root), reach);
    const tip = moved(moved(middle, flow(middle), reach), { x: random(-1, 1), y: 1 }, reach / 5);
    return stroke([root, middle, tip], width * scale * random(0.5, 1.4));
  });
}

/** The patterns that lie under any white markings. */
export function paintUnderPatterns(sitter: Sitter, ground: Ground): void {
  const { canvas, random, markings, colour } = sitter;
  const { area, scale } = ground;
  if (markings.merle) {
    const torn = (gap: number, low: number, high: number) =>
      scatter(random, area, gap * scale).map((point) =>
        furry(random, blot(random, point, random(low, high) * scale, 0.5), 'fine'),
      );
    canvas.fill(torn(17, 3, 8), mix(colour, markings.merle, 0.35));
    canvas.fill([...torn(26, 5, 12), ...torn(15, 1, 3)], markings.merle);
  }
  if (markings.brindle) {
    canvas.wash(streaks(random, ground, 8, 24, 4), markings.brindle, 0.6 * scale, 1);
    canvas.fill(streaks(random, ground, 6, 14, 1.5), markings.brindle, 0.5 * scale);
  }
  const tips = markings.grizzle ?? markings.ticked;
  if (tips) canvas.fill(streaks(random, ground, 4.2, 6, 1), tips, 0.36);
}

/** The patterns that show on white too. */
export function paintOverPatterns(
  { canvas, random, look, markings }: Sitter,
  ground: Ground,
): void {
  const { area, scale } = ground;
  const dots = (gap: number, low: number, high: number) =>
    scatter(random, area, gap * scale).map((point) =>
      blot(random, point, random(low, high) * scale, 0.2),
    );
  if (markings.spots) {
    canvas.fill(look.species === 'cat' ? dots(9, 1.6, 3.2) : dots(13.5, 2.2, 4.8), markings.spots);
  }
  if (markings.flecks) {
    canvas.fill(
      [...streaks(random, ground, 4.6, 4, 1.5), ...dots(11, 0.8, 2)],
      markings.flecks,
      0.6,
    );
  }
}

/** Two-toned spots that grow towards the shoulders. */
export function paintRosettes(
  { canvas, random, markings, colour }: Sitter,
  { area }: Ground,
): void {
  if (!markings.rosettes) return;
  const spots = scatter(random, area, 11).map((at) => ({ at, radius: 2 + Math.abs(at.x) / 12 }));
  const rings = spots.map(({ at, radius }) => blot(random, at, radius, 0.3));
  const hearts = spots
    .filter(({ radius }) => radius > 3.4)
    .map(({ at, radius }) => blot(random, { x: at.x, y: at.y - 1 }, radius * 0.6, 0.3));
  canvas.fill(rings, markings.rosettes);
  canvas.fill(hearts, darker(colour, 0.25));
}
