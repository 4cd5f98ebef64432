import fc from 'fast-check';

import { PAGE_SIZE } from '@/lib/repository/pages';
import { createStorageRepository } from '@/lib/repository/storageRepository';
import { NotLoadedError } from '@/lib/repository/types';
import { noRecords } from '@/lib/storedFormat';

import { createAndroidStorage } from '../doubles/androidStorage';
import { createMemoryRepository } from '../doubles/memoryRepository';
import { anEntry, aPet } from '../support/records';

describe.each([
  ['over AsyncStorage', () => createStorageRepository(createAndroidStorage())],
  ['in memory', () => createMemoryRepository()],
])('the repository %s', (_, create) => {
  async function loaded() {
    const repository = create();
    await repository.load();
    return repository;
  }

  test('starts empty', async () => {
    expect(await create().load()).toEqual({ records: noRecords(), unreadable: 0 });
  });

  test('refuses every write before a load', async () => {
    const repository = create();
    await expect(repository.put('pets', [aPet()])).rejects.toThrow(NotLoadedError);
    await expect(repository.remove('pets', ['rex'])).rejects.toThrow(NotLoadedError);
    await expect(repository.clear('photosToDelete')).rejects.toThrow(NotLoadedError);
  });

  test('keeps any text exactly', async () => {
    const repository = await loaded();
    const pet = aPet({ name: 'Señor <b>"🐕"</b>', notes: 'a\nb\u0000\ud83d {{x}}' });
    await repository.put('pets', [pet]);
    expect((await repository.load()).records.pets).toEqual([pet]);
  });

  test('refuses a record that it could not load again, and the rest of that write', async () => {
    const repository = await loaded();
    const escaping = aPet({ id: 'bad', photoUri: '../secret.jpg' });
    await expect(repository.put('pets', [aPet(), escaping])).rejects.toThrow();
    expect((await repository.load()).records.pets).toEqual([]);
  });

  test('applies overlapping calls in the order made', async () => {
    const repository = await loaded();
    await Promise.all([
      repository.put('pets', [aPet({ name: 'First' })]),
      repository.put('pets', [aPet({ id: 'tom' })]),
      repository.put('pets', [aPet({ name: 'Last' })]),
      repository.remove('pets', ['tom']),
    ]);
    expect((await repository.load()).records.pets).toEqual([aPet({ name: 'Last' })]);
  });

  test('clears all but one collection, and can be written afterwards', async () => {
    const repository = await loaded();
    await repository.put('pets', [aPet()]);
    await repository.put('photosToDelete', [{ id: 'rex.jpg' }]);
    await repository.clear('photosToDelete');
    await repository.put('pets', [aPet({ id: 'tom' })]);
    expect((await repository.load()).records).toEqual({
      ...noRecords(),
      pets: [aPet({ id: 'tom' })],
      photosToDelete: [{ id: 'rex.jpg' }],
    });
  });

  test('behaves as a map of ids through any run of puts, removes and loads', async () => {
    const ids = fc.array(fc.nat(3 * PAGE_SIZE).map(String), { maxLength: 120, size: 'max' });
    const steps = fc.array(fc.tuple(fc.constantFrom('put', 'put', 'remove', 'load'), ids));
    const property = fc.asyncProperty(steps, async (run) => {
      const repository = await loaded();
      const model = new Map();
      for (const [createdAt, [action, chosen]] of run.entries()) {
        const entries = chosen.map((id) => anEntry({ id, createdAt }));
        if (action === 'load') await repository.load();
        if (action === 'put') await repository.put('entries', entries);
        if (action === 'put') entries.forEach((entry) => model.set(entry.id, entry));
        if (action === 'remove') await repository.remove('entries', chosen);
        if (action === 'remove') chosen.forEach((id) => model.delete(id));
      }
      const byId = (a: any, b: any) => a.id - b.id;
      const { entries } = (await repository.load()).records;
      expect(entries.sort(byId)).toEqual([...model.values()].sort(byId));
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
