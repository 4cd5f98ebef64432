import { breeds } from '@petbreed/catalog';
import type { BreedNames } from '@petbreed/server/recognition/answer';
import type { LabelledPhoto } from '../photos/labelled-photos';

const breedsOf = (species: 'dog' | 'cat') => breeds.filter((breed) => breed.species === species);

/** In the order of the head's scores. */
export const BREEDS = [...breedsOf('dog'), ...breedsOf('cat')];

export const BREED_NAMES: BreedNames = {
  dog: breedsOf('dog').map(({ name }) => name),
  cat: breedsOf('cat').map(({ name }) => name),
};

/** "None" has two scores after the breeds, since a wolf and a receipt have nothing in common. */
const NONE_CLASSES = [BREEDS.length, BREEDS.length + 1];
export const CLASS_COUNT = BREEDS.length + NONE_CLASSES.length;

export function breedIndex(name: string): number {
  const index = BREEDS.findIndex((breed) => breed.name === name);
  if (index < 0)
    throw new Error(`The photos' index names "${name}", which is not in the catalogue.`);
  return index;
}

/** The classes that a photo's label allows: its breed, or else any of its species. */
export function allowedClasses({
  set,
  species,
  breed,
}: Pick<LabelledPhoto, 'set' | 'species' | 'breed'>): number[] {
  if (species === 'none')
    return set === 'lookalikes' ? NONE_CLASSES.slice(1) : NONE_CLASSES.slice(0, 1);
  return (breed ? [breed] : BREED_NAMES[species]).map(breedIndex);
}
