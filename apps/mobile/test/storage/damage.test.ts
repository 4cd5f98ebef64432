import { useAppStore } from '@/store/appStore';
import { eraseAllData } from '@/store/eraseAll';
import { loadStore } from '@/store/launch';
import { deletePet, savePet } from '@/store/pets';
import { updateSettings } from '@/store/settings';

import { createDevice, storeRecords } from '../support/device';
import { aMoment, anEntry, aPet, aReminder } from '../support/records';

const PETS = 'petbreed/pets/00000';
const page = (records: unknown[], format = 1) => JSON.stringify({ format, records });
const rex = aPet({ photoUri: 'rex.jpg' });
const household = {
  pets: [rex],
  entries: [anEntry()],
  reminders: [aReminder({ dueAt: Date.now() + 1e9 })],
  moments: [aMoment({ photoUri: 'swim.jpg' })],
};

test('an unreadable record is reported, and outlives changes to its page', async () => {
  const device = await createDevice();
  const damaged = { ...aPet({ id: 'nemo' }), species: 'fish' };
  device.storage.rows.set(PETS, page([damaged, aPet(), null]));
  await device.launch();
  expect(useAppStore.getState()).toMatchObject({ status: 'ready', unreadable: 2, pets: [aPet()] });

  await savePet(aPet({ name: 'Rexy' }));
  await deletePet('rex');
  expect(JSON.parse(device.storage.rows.get(PETS)!).records).toEqual([damaged, null]);
});

test.each([
  ['cut short', page([rex]).slice(0, 40)],
  ['of another shape', '[1, 2]'],
  ['null, as iOS answers after a failed read', null],
])('a page that is %s is never overwritten, and costs nothing else', async (_, text) => {
  const device = await createDevice(household);
  device.storage.rows.set(PETS, text);
  await device.launch();
  expect(useAppStore.getState()).toMatchObject({ status: 'ready', unreadable: 1, pets: [] });

  await savePet(aPet({ id: 'tom' }));
  await device.launch();
  expect(device.storage.rows.get(PETS)).toBe(text);
  expect(storeRecords()).toMatchObject({ ...household, pets: [{ id: 'tom' }] });
  expect(await device.photos.list()).toEqual(['rex.jpg', 'swim.jpg']);
});

test('storage that comes back empty deletes no photo', async () => {
  const device = await createDevice(household);
  device.storage.rows.clear();
  await device.launch();
  await savePet(aPet({ id: 'tom' }));
  await device.launch();
  expect(await device.photos.list()).toEqual(['rex.jpg', 'swim.jpg']);
});

test('a newer format stops the load, and nothing can be written', async () => {
  const device = await createDevice(household);
  device.storage.rows.set('petbreed/walks/00000', page([], 3));
  const before = new Map(device.storage.rows);
  await device.launch();

  expect(useAppStore.getState().status).toBe('newerFormat');
  await expect(updateSettings({ onboarded: true })).rejects.toThrow();
  await expect(eraseAllData()).rejects.toThrow();
  expect(device.storage.rows).toEqual(before);
  expect(await device.photos.list()).toHaveLength(2);
});

test('a failed load changes nothing, notifications included, and can be tried again', async () => {
  const device = await createDevice(household);
  await device.launch();
  const before = new Map(device.storage.rows);
  jest.spyOn(device.storage, 'multiGet').mockRejectedValueOnce(new Error('Disk I/O error'));
  await device.launch();

  expect(useAppStore.getState().status).toBe('failed');
  await expect(savePet(aPet({ id: 'tom' }))).rejects.toThrow();
  expect(device.storage.rows).toEqual(before);
  expect(device.notifier.alerts.size).toBe(1);

  await loadStore();
  expect(useAppStore.getState()).toMatchObject({ status: 'ready', pets: [rex] });
});

test('Delete all data removes damaged items too, and leaves other keys alone', async () => {
  const device = await createDevice(household);
  device.storage.rows.set(PETS, '{').set('other-library', 'kept');
  await device.launch();
  await eraseAllData();
  expect([...device.storage.rows.keys()]).toEqual(['other-library']);
  expect(useAppStore.getState().unreadable).toBe(0);
  expect(await device.photos.list()).toEqual([]);
});
