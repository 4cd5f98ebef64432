import { saveEntry } from '@/store/entries';
import { assignToPet, removeIdentification, saveIdentification } from '@/store/identifications';
import { keepPendingPhoto } from '@/store/pendingPhoto';
import { deletePet, savePet } from '@/store/pets';
import { borrowPhoto } from '@/store/photos';
import { forgetUnsaved } from '@/store/unsavedResults';

import { launchWith, settled, storeRecords } from '../../support/device';
import { anEntry, anIdentification, aPet } from '../../support/records';

const result = anIdentification();

test('one pending photo survives a restart, until a result takes over its file', async () => {
  const device = await launchWith();
  await keepPendingPhoto('file:///first.jpg');
  const photoUri = await keepPendingPhoto('file:///second.jpg');
  await device.launch();
  expect(storeRecords().pendingPhotos).toMatchObject([{ photoUri }]);

  const record = anIdentification({ photoUri });
  await Promise.all([saveIdentification(record), saveIdentification(record)]);
  await device.launch();
  expect(storeRecords()).toMatchObject({ pendingPhotos: [], identifications: [record] });
  expect([...device.photos.files]).toEqual([[photoUri, 'file:///second.jpg']]);
});

test('"no cat or dog" is never saved', async () => {
  await launchWith();
  await saveIdentification(anIdentification({ species: 'none' }));
  expect(storeRecords().identifications).toEqual([]);
});

test.each([
  ['restored', () => saveIdentification(result), ['result.jpg']],
  ['not restored', async () => {}, []],
])('a removed result that is %s before it is forgotten', async (_, undo, files) => {
  const { photos } = await launchWith({ identifications: [result] });
  await removeIdentification(result.id);
  expect(await photos.list()).toEqual(['result.jpg']);
  await undo();
  await forgetUnsaved(result.id);
  await settled();
  expect(await photos.list()).toEqual(files);
});

test('a photo chosen in a form that is then abandoned is deleted', async () => {
  const { photos } = await launchWith();
  const { name, release } = await borrowPhoto('file:///chosen.jpg');
  await settled();
  expect(await photos.list()).toEqual([name]);
  release();
  await settled();
  expect(await photos.list()).toEqual([]);
});

test('a pet made from a result has its own photo, and deleting it keeps the History row', async () => {
  const { photos } = await launchWith({ identifications: [result] });
  const { photoUri } = result;
  await savePet(aPet({ photoUri }), { identificationId: result.id, photoUri });
  expect(photos.files.get(storeRecords().pets[0].photoUri!)).toBe(photos.files.get(photoUri));
  expect(photos.files.size).toBe(2);
  expect(storeRecords().identifications[0].petId).toBe('rex');

  await deletePet('rex');
  expect(storeRecords().identifications).toEqual([result]);
  expect(await photos.list()).toEqual([photoUri]);
});

test('a breed is assigned only to a pet of its species', async () => {
  await launchWith({ pets: [aPet()], identifications: [result] });
  const assign = (breedId: string) =>
    assignToPet({ identificationId: result.id, petId: 'rex', breedId });
  await expect(assign('bengal')).rejects.toThrow('bengal');
  await assign('beagle');
  expect(storeRecords()).toMatchObject({
    pets: [{ breedId: 'beagle' }],
    identifications: [{ petId: 'rex' }],
  });
});

test('a 21st pet is refused, while the 20 can still be edited', async () => {
  await launchWith({ pets: Array.from({ length: 20 }, (_, index) => aPet({ id: `${index}` })) });
  await expect(savePet(aPet())).rejects.toThrow('20');
  await savePet(aPet({ id: '0', name: 'Edited' }));
  expect(storeRecords().pets[0]).toMatchObject({ name: 'Edited', createdAt: 1 });
});

test('nothing can be saved for a pet that was deleted', async () => {
  await launchWith({ pets: [aPet()] });
  await expect(Promise.all([deletePet('rex'), saveEntry(anEntry())])).rejects.toThrow('no pet');
  expect(storeRecords().entries).toEqual([]);
});
