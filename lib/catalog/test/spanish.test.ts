import { expect, test } from 'vitest';
import {
  breeds,
  breedText,
  breedTextSchema,
  getBreed,
  linkedTraits,
  mixedBreed,
  nameKey,
} from '../src';
import { spanish } from '../src/spanish';
import { DOSE, repeated, SPAIN_ONLY } from './text-checks';

const articles = [...breeds, mixedBreed];
const idsWhere = (isWrong) =>
  articles.filter((english) => isWrong(spanish[english.id], english)).map(({ id }) => id);
const prose = ({ traits, temperament, careTips }) => [traits, ...temperament, ...careTips];

test('every article, and nothing else, has a Spanish text', () => {
  expect(Object.keys(spanish).sort()).toEqual(articles.map(({ id }) => id).sort());
  for (const { id } of breeds) expect(breedTextSchema.parse(spanish[id])).toEqual(spanish[id]);
});

test('it has as many tags and care tips as the English', () => {
  expect(idsWhere((es, en) => es.temperament.length !== en.temperament.length)).toEqual([]);
  expect(idsWhere((es, en) => es.careTips.length !== en.careTips.length)).toEqual([]);
});

test('no English is left in its prose, outside the names of breeds', () => {
  const ENGLISH = /(?<!\p{L})(the|and|with|your|its|is|are|coat|dog|cat|breed)(?!\p{L})/iu;
  const unlinked = (article) =>
    linkedTraits(article, 'es').flatMap(({ text, breed }) => (breed ? [] : text));
  expect(
    idsWhere((es, en) => [...unlinked(en), ...es.careTips].some((text) => ENGLISH.test(text))),
  ).toEqual([]);
});

test('a temperament tag is the English one only where the word is Spanish too', () => {
  const english = new Set(breeds.flatMap((breed) => breed.temperament));
  const tags = new Set(breeds.flatMap(({ id }) => spanish[id].temperament));
  expect([...tags].filter((tag) => english.has(tag)).sort()).toEqual([
    'Adaptable',
    'Noble',
    'Sociable',
    'Territorial',
  ]);
});

test('its tags are distinct and fit a pill', () => {
  expect(idsWhere((es) => repeated(es.temperament).length > 0)).toEqual([]);
  expect(idsWhere((es) => es.temperament.some((tag) => tag.length > 26))).toEqual([]);
});

test('it gives no doses, and suits Latin America too', () => {
  expect(idsWhere((es) => prose(es).some((text) => DOSE.test(text)))).toEqual([]);
  expect(idsWhere((es) => prose(es).some((text) => SPAIN_ONLY.test(text)))).toEqual([]);
});

test('no two articles share a name, and no alias repeats its own name', () => {
  expect(repeated(articles.map(({ id }) => nameKey(spanish[id].name)))).toEqual([]);
  expect(idsWhere((es) => repeated([es.name, ...es.aliases].map(nameKey)).length > 0)).toEqual([]);
});

test('each language shows only its own aliases', () => {
  const aliases = (language) => breedText(getBreed('german-shepherd'), language).aliases;
  expect(aliases('en')).toContain('Alsatian');
  expect(aliases('es')).toContain('Ovejero alemán');
  expect(aliases('es').filter((alias) => aliases('en').includes(alias))).toEqual([]);
  const SPANISH = /\b(gato|pastor|boyero|lebrel|braco|pelo)\b|alemán|inglés/i;
  expect(idsWhere((_, en) => en.aliases.some((alias) => SPANISH.test(alias)))).toEqual([]);
});

test('a regional tag gets its language, and any other language gets English', () => {
  const nameIn = (language) => breedText(getBreed('norwegian-elkhound'), language).name;
  expect(['es', 'es-MX', 'en-GB', 'et'].map(nameIn)).toEqual([
    'Cazador de alces noruego',
    'Cazador de alces noruego',
    'Norwegian Elkhound',
    'Norwegian Elkhound',
  ]);
});
