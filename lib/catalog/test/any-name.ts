import fc from 'fast-check';
import { breeds, breedText } from '../src';

fc.configureGlobal({ seed: 265, numRuns: 300 });

export const allNames = breeds.flatMap((breed) =>
  ['en', 'es']
    .map((language) => breedText(breed, language))
    .flatMap(({ name, aliases }) => [name, ...aliases])
    .map((name) => ({ breed, name })),
);
export const anyName = fc.constantFrom(...allNames);

const RESPELLINGS: ((name: string) => string)[] = [
  (name) => name.toUpperCase(),
  (name) => name.toLowerCase(),
  (name) => name.normalize('NFD'),
  (name) => name.normalize('NFD').replace(/\p{M}/gu, ''),
  (name) => name.replaceAll('e', 'é'),
  (name) => name.replaceAll('-', ' '),
  (name) => name.replaceAll('-', ''),
  (name) => name.replaceAll(' ', '-'),
  (name) => name.replaceAll(' ', '  '),
  (name) => name.replaceAll("'", '’'),
  (name) => ` ${name}\u00a0\n`,
];
export const respelledName = fc
  .tuple(anyName, fc.shuffledSubarray(RESPELLINGS))
  .map(([{ breed, name }, changes]) => ({
    breed,
    name: changes.reduce((text, change) => change(text), name),
  }));
