import { breedText, type Article, type BreedText } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';

/** Gives a breed's name, aliases and article in the user's language. */
export function useBreedText(): (breed: Article) => BreedText {
  const { i18n } = useTranslation();
  return (breed) => breedText(breed, i18n.language);
}
