import { segmentsOf } from './curves';
import {
  around,
  boundsOf,
  clockwise,
  type Bounds,
  type Line,
  type Point,
  type Warp,
} from './geometry';

/** The SVG counts in twentieths of a unit, since whole numbers are much quicker to print. */
export const FINENESS = 20;

/** The nudge keeps halves from rounding differently where machines differ in the last bit. */
export const fine = (value: number) => Math.round(value * FINENESS + 1e-4);

const text = ({ x, y }: Point) => `${fine(x)} ${fine(y)}`;

function pathData(outlines: Line[]): string {
  return outlines
    .map((outline) => {
      // Overlapping outlines that wind opposite ways would leave holes.
      const segments = segmentsOf(clockwise(outline));
      const curves = segments.map(([, a, b, end]) => `C${text(a)} ${text(b)} ${text(end)}`);
      return `M${text(around(segments, 0)[0])}${curves.join('')}Z`;
    })
    .join('');
}

/** Collects filled outlines as SVG, back to front. */
export class Canvas {
  private markup = '';
  private definitions: string[] = [];
  private warp: Warp = (point) => point;
  private visible: Line | undefined = [];

  /** The name keeps this canvas's ids apart from another's in the same picture. */
  constructor(private readonly name: string) {}

  fill(outlines: Line[], colour: string, opacity = 1): void {
    if (outlines.length === 0) return;
    this.markup += `<path d="${this.trace(outlines)}" fill="${colour}" opacity="${opacity}"/>`;
  }

  /** Shows only what falls inside the outlines. */
  inside(outlines: Line[], draw: () => void): void {
    const id = this.define('clipPath', '', `<path d="${this.trace(outlines)}"/>`);
    const content = this.capture(draw);
    // The opacity flattens the content first. Clipped layer by layer, lower ones leak at the edge.
    this.markup += `<g clip-path="url(#${id})"><g opacity=".999">${content}</g></g>`;
  }

  /** A fill whose edge is blurred over about `radius`. */
  wash(outlines: Line[], colour: string, opacity: number, radius: number): void {
    const { left, right, top, bottom } = boundsOf(outlines.flat().map(this.warp));
    const reach = radius * 3 + 2;
    const corner = `x="${fine(left - reach)}" y="${fine(top - reach)}"`;
    const size = `width="${fine(right - left + reach * 2)}" height="${fine(bottom - top + reach * 2)}"`;
    const blur = `<feGaussianBlur stdDeviation="${fine(radius)}" color-interpolation-filters="sRGB"/>`;
    const id = this.define('filter', `filterUnits="userSpaceOnUse" ${corner} ${size}`, blur);
    const content = this.capture(() => this.fill(outlines, colour, opacity));
    this.markup += `<g filter="url(#${id})">${content}</g>`;
  }

  warped(warp: Warp, draw: () => void): void {
    const outer = this.warp;
    this.warp = (point) => outer(warp(point));
    draw();
    this.warp = outer;
  }

  /** Draws nothing yet. Each call of the result repeats the very same strokes. */
  stamp(draw: () => void): () => void {
    const id = this.define('g', '', this.capture(draw));
    return () => {
      this.markup += `<use href="#${id}"/>`;
    };
  }

  get bounds(): Bounds {
    return boundsOf(this.visible ?? []);
  }

  get svg(): string {
    return `<defs>${this.definitions.join('')}</defs>${this.markup}`;
  }

  private trace(outlines: Line[]): string {
    const warped = outlines.map((outline) => outline.map(this.warp));
    this.visible?.push(...warped.flat());
    return pathData(warped);
  }

  private define(tag: string, attributes: string, content: string): string {
    const id = `${this.name}${this.definitions.length}`;
    this.definitions.push(`<${tag} id="${id}" ${attributes}>${content}</${tag}>`);
    return id;
  }

  /** What is captured ends up clipped, so it does not count towards the bounds. */
  private capture(draw: () => void): string {
    const { markup, visible } = this;
    this.markup = '';
    this.visible = undefined;
    draw();
    const captured = this.markup;
    this.markup = markup;
    this.visible = visible;
    return captured;
  }
}
