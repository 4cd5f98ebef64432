import { mix } from '../drawing/colour';
import { stroke } from '../drawing/curves';
import { between, moved, oval, type Bounds, type Line, type Point } from '../drawing/geometry';
import { scatter, type Random } from '../drawing/random';
import type { Sitter } from '../sitter';
import { furry } from './fur';

export function blot(random: Random, centre: Point, radius: number, roughness: number): Line {
  const outline = oval(centre, radius, radius * random(0.8, 1.2), random(0, 180));
  return outline.map((point) => between(centre, point, 1 + random(-roughness, roughness)));
}

interface Ground {
  area: Bounds;
  /** Patterns are finer on the face than on the body. */
  scale: number;
  /** The way that stripes run at a point, as a unit vector. */
  flow: (point: Point) => Point;
}

/** The patterns that lie under any white markings. */
export function paintUnderPatterns(sitter: Sitter, { area, scale, flow }: Ground): void {
  const { canvas, random, markings, colour } = sitter;
  if (markings.merle) {
    const torn = (gap: number, low: number, high: number) =>
      scatter(random, area, gap * scale).map((point) =>
        furry(random, blot(random, point, random(low, high) * scale, 0.5), 'fine'),
      );
    canvas.fill(torn(17, 3, 8), mix(colour, markings.merle, 0.35));
    canvas.fill([...torn(28, 5, 11), ...torn(15, 1, 3)], markings.merle);
  }
  if (markings.brindle) {
    const stripes = scatter(random, area, 5 * scale).map((root) => {
      const reach = random(7, 14) * scale;
      const middle = moved(root, flow(root), reach);
      const tip = moved(middle, flow(middle), reach);
      return stroke([root, middle, { x: tip.x, y: tip.y + 2 }], random(0.8, 2.6) * scale);
    });
    canvas.fill(stripes, markings.brindle, 0.55 * scale);
  }
}

/** The patterns that show on white too. */
export function paintOverPatterns({ canvas, random, markings }: Sitter, ground: Ground): void {
  const { area, scale } = ground;
  const dots = (gap: number, low: number, high: number) =>
    scatter(random, area, gap * scale).map((point) =>
      blot(random, point, random(low, high) * scale, 0.18),
    );
  if (markings.spots) canvas.fill(dots(13.5, 2.2, 4.8), markings.spots);
  if (markings.flecks) canvas.fill(dots(4.2, 0.4, 1.5), markings.flecks, 0.62);
}
