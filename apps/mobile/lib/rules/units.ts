import type { Units } from '../storedFormat';

const KG_PER_LB = 0.45359237;

export const fromKg = (kg: number, units: Units) => (units === 'kg' ? kg : kg / KG_PER_LB);
export const toKg = (value: number, units: Units) => (units === 'kg' ? value : value * KG_PER_LB);

/** Reads "4.5" and "4,5" alike. Anything else, such as "4.5kg" or "1e2", gives null. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed) ? Number(trimmed.replace(',', '.')) : null;
}

// Building a formatter is slow on phones, and lists format a number in every row.
const formatters = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, locale: string, maximumFractionDigits: number) {
  const key = `${locale} ${maximumFractionDigits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, { maximumFractionDigits, useGrouping: false });
  formatters.set(key, formatter);
  return formatter.format(value);
}

/**
 * A weight without its unit, to three decimals: a kitten's gain is counted in grams. A larger one
 * that was typed in the other unit gets two, since its third would be noise.
 */
export function formatWeightValue(kg: number, units: Units, locale: string) {
  const value = fromKg(kg, units);
  const asTyped = Math.abs(value - Number(value.toFixed(3))) < 1e-9;
  return formatNumber(value, locale, asTyped || value < 2 ? 3 : 2);
}

export const formatWeight = (kg: number, units: Units, locale: string) =>
  `${formatWeightValue(kg, units, locale)} ${units}`;
