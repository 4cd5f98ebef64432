import type { SizeClass } from './schema';

/** 10 kg is medium; 25 and 45 kg are both large. */
export function dogSizeClass(weightKg: number): SizeClass {
  if (weightKg < 10) return 'small';
  if (weightKg < 25) return 'medium';
  return weightKg <= 45 ? 'large' : 'giant';
}
