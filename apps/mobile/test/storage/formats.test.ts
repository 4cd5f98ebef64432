import { getBreed } from '@petbreed/catalog';

import { createStorageRepository } from '@/lib/repository/storageRepository';
import { useAppStore } from '@/store/appStore';
import { savePet } from '@/store/pets';
import { fullSizeUriOf } from '@/store/photos';

import { createAndroidStorage } from '../doubles/androidStorage';
import format1 from '../fixtures/format-1.json';
import format2 from '../fixtures/format-2.json';
import { createDevice, photoNames, storeRecords } from '../support/device';
import { aPet } from '../support/records';

// A sample is what a phone holds under a released format, by storage key. Never edit one: if this
// test fails, the change needs a migration, and a new format gets a sample of its own.

describe.each([
  [1, format1, (name: string) => name],
  [2, format2, (name: string) => `full-${name}`],
])('format %i', (_format, sample, galleryFileOf) => {
  const rows = Object.entries(sample).map(([key, page]) => [key, JSON.stringify(page)] as const);
  const expected: Record<string, any[]> = {};
  for (const [key, { records }] of Object.entries(sample)) {
    (expected[key.split('/')[1]] ??= []).push(...records);
  }

  test('loads whole: every record, with every field', async () => {
    const repository = createStorageRepository(createAndroidStorage(Object.fromEntries(rows)));
    expect(await repository.load()).toMatchObject({ records: expected, unreadable: 0 });
  });

  test('opens, finishes its deletions, and keeps the rest through a save', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 1, 1));
    const device = await createDevice();
    const growthPhoto = expected.moments[0].photoUri;
    const photos = [...new Set([...photoNames(expected), galleryFileOf(growthPhoto)])];
    rows.forEach(([key, text]) => device.storage.rows.set(key, text));
    [...photos, expected.photosToDelete[0].id].forEach((name) =>
      device.photos.files.set(name, name),
    );

    await device.launch();
    await savePet(aPet());
    await device.launch();

    expect(useAppStore.getState()).toMatchObject({ status: 'ready', unreadable: 0 });
    expect(storeRecords()).toMatchObject({
      ...expected,
      pets: [...expected.pets, { id: 'rex' }],
      petsToDelete: [],
      photosToDelete: [],
    });
    expect(JSON.parse(device.storage.rows.get('petbreed/pets/00000')!).format).toBe(2);
    expect(await device.photos.list()).toEqual(photos);
    expect(await fullSizeUriOf(growthPhoto)).toBe(device.photos.uriOf(galleryFileOf(growthPhoto)));
  });

  test('names breeds that are still in the catalogue', () => {
    const named = [...expected.pets, ...expected.identifications.flatMap((one) => one.candidates)];
    const ids = named.flatMap(({ breedId }) => breedId ?? []);
    expect(ids.map((id) => getBreed(id)?.id)).toEqual(['beagle', 'maine-coon', 'beagle']);
  });
});
