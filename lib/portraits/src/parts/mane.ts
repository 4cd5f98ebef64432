import { darker, lighter, lightness } from '../drawing/colour';
import { boundsOf, direction, whole, type Point } from '../drawing/geometry';
import type { Sitter } from '../sitter';
import { furry } from './fur';
import { paintGrain } from './grain';

const outwards = (point: Point) => direction({ x: 0, y: -6 }, point);

/** Rings of long fur behind the head, given as right halves from the outermost in. */
export function drawMane(sitter: Sitter, rings: string[]): void {
  const { canvas, random, look, face, markings } = sitter;
  const coat = markings.mane ?? sitter.colour;
  rings.forEach((ring, depth) => {
    const outline = furry(random, whole(face.fit(ring)), look.coat);
    const pale = lightness(coat) > 0.85 ? darker(coat, 0.03) : lighter(coat, 0.14);
    // A dog's white collar starts behind a frame of the head's own colour.
    const inner = markings.mane && look.species === 'dog' ? sitter.colour : coat;
    const colour = depth === 0 ? pale : darker(inner, 0.14);
    canvas.fill([outline.map((point) => ({ ...point, y: point.y + 3 }))], darker(coat, 0.7), 0.16);
    canvas.fill([outline], colour);
    canvas.inside([outline], () => {
      paintGrain(sitter, {
        area: boundsOf(outline),
        coat: look.coat,
        colour,
        flow: outwards,
        scale: 1,
      });
    });
  });
}
