import spanishTexts from '../data/tips.es.json' with { type: 'json' };
import bundled from '../data/tips.json' with { type: 'json' };
import type { Tip } from './schema';

const translations: Record<string, Record<string, string>> = { es: spanishTexts };

/** Sorted by id. The tests hold the file to that order and to its schema. */
export const tips = bundled as readonly Tip[];

/** The tip in a language such as "es" or "es-MX"; in English where there is no translation. */
export function tipText(tip: Tip, language: string): string {
  return translations[language.replace(/-.*/, '')]?.[tip.id] ?? tip.text;
}
