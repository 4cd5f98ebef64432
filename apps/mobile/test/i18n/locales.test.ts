import * as en from '@/locales/en';
import * as es from '@/locales/es';

const texts = (node: any, path = ''): [string, string][] =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => texts(child, `${path}/${key}`));

const placeholders = (language: object) =>
  Object.fromEntries(texts(language).map(([key, text]) => [key, text.match(/{{.+?}}/g)?.sort()]));

test('English and Spanish have the same keys and placeholders', () => {
  expect(placeholders(es)).toStrictEqual(placeholders(en));
});

test('no text is empty', () => {
  expect([...texts(en), ...texts(es)].filter(([, text]) => text.trim() === '')).toEqual([]);
});
