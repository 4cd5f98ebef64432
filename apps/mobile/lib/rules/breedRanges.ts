import type { Range } from '@petbreed/catalog';

import type { Units } from '../storedFormat';
import { formatNumber, fromKg } from './units';

const CM_PER_INCH = 2.54;

/** A breed's figures are rough, so only small ones keep a decimal, and only to the half. */
const roughly = (value: number) => (value < 10 ? Math.round(value * 2) / 2 : Math.round(value));

export function formatRange({ min, max }: Range, locale: string, convert = (n: number) => n) {
  const [low, high] = [min, max].map((end) => formatNumber(roughly(convert(end)), locale, 1));
  return low === high ? `${low}` : `${low}–${high}`;
}

export const formatWeightRange = (kg: Range, units: Units, locale: string) =>
  `${formatRange(kg, locale, (value) => fromKg(value, units))} ${units}`;

/** Whoever weighs in pounds measures in inches. */
export const formatHeightRange = (cm: Range, units: Units, locale: string) =>
  units === 'kg'
    ? `${formatRange(cm, locale)} cm`
    : `${formatRange(cm, locale, (value) => value / CM_PER_INCH)} in`;
