import type { AgeBand, SizeClass, Species } from '@petbreed/catalog';

import { addMonths, dateParts, dayNumber } from './dates';

const MONTHS_READ_IN_WEEKS = 3;

function wholeMonths(birthday: string, today: string) {
  const born = dateParts(birthday);
  const now = dateParts(today);
  const months = (now.year - born.year) * 12 + now.month - born.month;
  return addMonths(birthday, months) > today ? months - 1 : months;
}

interface Age {
  unit: 'week' | 'month' | 'year';
  count: number;
}

export function ageOn(birthday: string, today: string): Age {
  const months = wholeMonths(birthday, today);
  if (months >= 12) return { unit: 'year', count: Math.floor(months / 12) };
  if (months >= MONTHS_READ_IN_WEEKS) return { unit: 'month', count: months };
  // Travelling west can put a newborn's birthday in tomorrow.
  const days = Math.max(0, dayNumber(today) - dayNumber(birthday));
  return { unit: 'week', count: Math.floor(days / 7) };
}

function seniorFromYear(species: Species, sizeClass: SizeClass | 'any') {
  if (species === 'cat') return 11;
  return sizeClass === 'large' || sizeClass === 'giant' ? 7 : 8;
}

export function ageBandOn(
  pet: { species: Species; sizeClass: SizeClass | 'any'; birthday: string | null },
  today: string,
): AgeBand | 'any' {
  if (!pet.birthday) return 'any';
  const years = wholeMonths(pet.birthday, today) / 12;
  if (years < 1) return 'young';
  return years >= seniorFromYear(pet.species, pet.sizeClass) ? 'senior' : 'adult';
}
