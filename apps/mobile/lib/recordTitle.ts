import { LANGUAGES } from '@petbreed/catalog';

import { i18n } from './i18n';
import type { HealthEntry } from './storedFormat';

/** A title that is just its type's name, in any language, reads in the current one. */
export function recordTitle({ type, title }: Pick<HealthEntry, 'type' | 'title'>): string {
  const key = `health.types.${type}` as const;
  const filledIn = LANGUAGES.some((code) => i18n.getResource(code, 'translation', key) === title);
  return filledIn ? i18n.t(key) : title;
}
