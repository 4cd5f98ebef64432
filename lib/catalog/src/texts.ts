import mixedTexts from '../data/mixed-breed.json' with { type: 'json' };
import { isSpanish } from './language';
import { mixedBreed } from './mixed-breed';
import type { Article, BreedText } from './schema';

const spanish: Record<string, BreedText> = { [mixedBreed.id]: mixedTexts.es };

export function breedText(article: Article, language: string): BreedText {
  return isSpanish(language) ? (spanish[article.id] ?? article) : article;
}
