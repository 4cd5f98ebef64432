import { breeds, type Species } from '@petbreed/catalog';
import { MIXED_BREED_NAME } from '@petbreed/contract';
import type { EmbedTexts } from './embed-texts';
import { meanRow } from './matrix';

/** Something that the head scores, with what the encoder expects it to look like from words alone. */
export interface NamedClass {
  name: string;
  expected: Float32Array;
}

const promptsFor = (name: string, species: Species) => [
  `a photo of a ${name}, a type of ${species}.`,
  name,
  `${name} ${species}`,
  `a ${name} ${species} breed`,
  `this is a photo of a ${name}.`,
  `${name} ${species === 'cat' ? 'kitten' : 'puppy'}`,
];

/** The catalogue's breeds of a species. */
export async function breedClasses(species: Species, embed: EmbedTexts): Promise<NamedClass[]> {
  const classes: NamedClass[] = [];
  for (const { name } of breeds.filter((breed) => breed.species === species)) {
    classes.push({ name, expected: await embed(promptsFor(name, species)) });
  }
  return classes;
}

/** No words describe a mix, so it is expected to look like the average dog. */
export const withMixedBreed = (dogs: NamedClass[]): NamedClass[] => [
  ...dogs,
  { name: MIXED_BREED_NAME, expected: meanRow(dogs.map(({ expected }) => expected)) },
];
