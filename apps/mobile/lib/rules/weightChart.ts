import { dayNumber } from './dates';
import type { Weighing } from './log';
import type { Units } from '../storedFormat';
import { fromKg } from './units';

const MAX_INTERVALS = 3;

/** Round values that enclose the data, with some room around a steady weight. */
function axisTicks(lightest: number, heaviest: number): number[] {
  const margin = Math.max(0, heaviest * 0.1 - (heaviest - lightest)) / 2;
  const low = lightest - margin;
  const high = heaviest + margin;
  const rough = (high - low) / MAX_INTERVALS;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const first = Math.floor(low / step);
  const count = Math.ceil(high / step) - first + 1;
  return Array.from({ length: count }, (_, index) => (first + index) * step);
}

/** Places weighings, oldest first, in a unit square: x by date and y by weight, both from 0 to 1. */
export function plotWeights(weighings: readonly Weighing[], units: Units) {
  const days = weighings.map(({ date }) => dayNumber(date));
  const values = weighings.map(({ weightKg }) => fromKg(weightKg, units));
  const ticks = axisTicks(Math.min(...values), Math.max(...values));

  const scale =
    (from = 0, to = 0) =>
    (value = 0) =>
      to > from ? (value - from) / (to - from) : 0.5;
  const toX = scale(days[0], days.at(-1));
  const toY = scale(ticks[0], ticks.at(-1));
  return {
    ticks: ticks.map((value) => ({ value, y: toY(value) })),
    points: weighings.map(({ id }, index) => ({ id, x: toX(days[index]), y: toY(values[index]) })),
  };
}
