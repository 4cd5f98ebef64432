import spanishTexts from '../data/tips.es.json' with { type: 'json' };
import bundled from '../data/tips.json' with { type: 'json' };
import { languageOf } from './language';
import type { Tip } from './schema';

/** Sorted by id. The tests hold the file to that order and to its schema. */
export const tips = bundled as readonly Tip[];

export function tipText(tip: Tip, language: string): string {
  return languageOf(language) === 'es'
    ? spanishTexts[tip.id as keyof typeof spanishTexts]
    : tip.text;
}
