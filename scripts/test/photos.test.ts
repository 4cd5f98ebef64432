import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { breeds } from '@petbreed/catalog';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { IMAGENET_BREEDS } from '../baseline/imagenet-breeds';
import { POPULAR_DOGS } from '../evaluate/popular-dogs';
import { readLabelledPhotos, spreadSample } from '../photos/labelled-photos';

function folderWith(index: string) {
  const folder = mkdtempSync(join(tmpdir(), 'petbreed-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'index.tsv'), index);
  return folder;
}

test('reads an index as a spreadsheet saves it, with the columns in any order', () => {
  const folder = folderWith(
    '\uFEFFbreed\tfile\tsplit\tset\tspecies\r\nLöwchen\ta.jpg\tcheck\tmine\tdog\r\n\t\t\t\t\r\n',
  );
  expect(readLabelledPhotos(folder)).toEqual([
    {
      breed: 'Löwchen',
      file: 'a.jpg',
      folder,
      path: join(folder, 'a.jpg'),
      split: 'check',
      set: 'mine',
      source: '',
      species: 'dog',
    },
  ]);
});

test('names the line and the column of a bad row', () => {
  const folder = folderWith('file\tsplit\tset\tspecies\na.jpg\tcheck\tmine\thorse\n');
  expect(() => readLabelledPhotos(folder)).toThrow(/line 2:.*species/s);
});

test('a spread sample has the size asked for, or all there is', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.integer({ min: 1, max: 500 }), (length, count) => {
      expect(spreadSample([...Array(length).keys()], count)).toHaveLength(Math.min(length, count));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the breed lists use names from the catalogue', () => {
  const known = breeds.map(({ name }) => name);
  const listed = [...POPULAR_DOGS, ...IMAGENET_BREEDS.map(({ name }) => name)];
  expect(listed.filter((name) => !known.includes(name))).toEqual([]);
  expect(IMAGENET_BREEDS.find(({ classIndex }) => classIndex === 268)?.name).toBe('Xoloitzcuintli');
});
