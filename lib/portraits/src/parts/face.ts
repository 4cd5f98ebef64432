import { stroke } from '../drawing/curves';
import {
  around,
  blend,
  direction,
  line,
  pair,
  ramp,
  type Line,
  type Warp,
} from '../drawing/geometry';
import type { Ground } from './grain';

/** Distances from the point between the eyes. Widths are half widths. */
export interface Landmarks {
  crown: number;
  width: number;
  eyeX: number;
  noseY: number;
  muzzleWidth: number;
  lipY: number;
}

export interface Face extends Landmarks {
  /** The head without its ears. */
  outline: Line;
  chinY: number;
  noseSize: number;
  eyeSize: number;
  /** Reads a line drawn on the species' standard face, and stretches it to this one. */
  fit: (text: string) => Line;
  /** Turns the face a little to one side, which shows the muzzle's length. */
  turn: Warp;
}

/** A brush stroke along each line on the right of the standard face, and its twin on the left. */
export const twinStrokes = (face: Face, paths: string | string[], width: number): Line[] =>
  [paths].flat().flatMap((path) => pair(stroke(face.fit(path), width)));

/** The head's hair lies away from the point between the eyes. */
export const headGround = ({ width, crown, lipY }: Face): Ground => ({
  area: { left: -width - 9, right: width + 9, top: -crown - 8, bottom: lipY + 4 },
  scale: 0.62,
  flow: (point) => direction({ x: 0, y: -1 }, point),
});

/** Straight lines between the stops, and a plain shift beyond them. */
function stretch(value: number, from: number[], to: number[]): number {
  const next = from.findIndex((stop) => stop >= value);
  if (next <= 0) return value + around(to, next) - around(from, next);
  const start = around(from, next - 1);
  const share = (value - start) / (around(from, next) - start);
  return blend(around(to, next - 1), around(to, next), share);
}

export function fitting(standard: Landmarks, actual: Landmarks): Face['fit'] {
  const along = (value: number, stops: (face: Landmarks) => number[]) =>
    stretch(value, stops(standard), stops(actual));
  const warp: Warp = (point) => {
    const side = Math.abs(point.x);
    const atEyes = along(side, (face) => [0, face.eyeX, face.width]);
    const atMuzzle = along(side, (face) => [0, face.muzzleWidth, face.width]);
    const atNose = along(point.y, (face) => [-face.crown, 0, face.noseY, face.lipY]);
    const atCheek = along(point.y, (face) => [-face.crown, 0, face.lipY]);
    return {
      ...point,
      x: Math.sign(point.x) * blend(atEyes, atMuzzle, ramp(point.y, 2, standard.noseY)),
      y: blend(atNose, atCheek, ramp(side, standard.muzzleWidth * 0.4, standard.width * 0.7)),
    };
  };
  return (text) => line(text).map(warp);
}

/** Each point slides sideways by how far it stands out from the skull. */
export function turning(face: Landmarks, browSlide: number, noseSlide: number): Warp {
  return (point) => {
    const side = Math.abs(point.x);
    const brow = Math.max(0, 1 - (side / face.width) ** 2) * ramp(point.y, -face.crown - 8, -8);
    // The far side of the muzzle covers the cheek, while the near side comes into view.
    const [from, to] = point.x < 0 ? [24, -2] : [12, -10];
    const muzzle = ramp(point.y, -6, face.noseY + 4) * ramp(side - face.muzzleWidth, from, to);
    return { ...point, x: point.x - brow * browSlide - muzzle * noseSlide };
  };
}
