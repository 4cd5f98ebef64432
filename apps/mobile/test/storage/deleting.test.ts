import { deleteWithUndo } from '@/hooks/identify/useHistory';
import { noRecords } from '@/lib/storedFormat';
import { showToast } from '@/lib/toast';
import { useAppStore } from '@/store/appStore';
import { saveEntry } from '@/store/entries';
import { eraseAllData } from '@/store/eraseAll';
import { loadStore } from '@/store/launch';
import { deleteMoment } from '@/store/moments';
import { deletePet } from '@/store/pets';
import { borrowPhoto } from '@/store/photos';

import { DATABASE_BYTES } from '../doubles/androidStorage';
import { launchWith, settled, storeRecords } from '../support/device';
import * as make from '../support/records';

const REX = 'mxk2a1b0-7h3kq9zd';
const tom = make.aPet({ id: 'tom', photoUri: 'tom.jpg' });
const HOUSEHOLD = {
  settings: [make.aSettings()],
  pets: [make.aPet({ id: REX, photoUri: 'rex.jpg' }), tom],
  entries: [make.anEntry({ petId: REX })],
  reminders: [make.aReminder({ petId: REX, dueAt: Date.now() + 1e8 })],
  moments: [make.aMoment({ id: 'swim', petId: REX, photoUri: 'swim.jpg' })],
  identifications: [make.anIdentification({ petId: REX })],
};

async function launchHousehold() {
  const device = await launchWith(HOUSEHOLD);
  device.photos.files.set('full-swim.jpg', 'swim');
  return device;
}
type Device = Awaited<ReturnType<typeof launchHousehold>>;

/** No write at all succeeds, not even a removal, until a photo's file has gone. */
const fillDisk = (error: unknown) => (device: Device) => {
  const files = device.photos.files.size;
  device.storage.beforeWrite = () => {
    if (device.photos.files.size >= files) throw error;
  };
};
const fillDatabase = ({ storage }: Device) =>
  storage.rows.set('filler', 'x'.repeat(DATABASE_BYTES - storage.totalBytes() - 'filler'.length));

beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe.each([
  ['the database at its limit', fillDatabase],
  ['Android’s disk full', fillDisk(new Error('database or disk is full (code 13 SQLITE_FULL)'))],
  [
    'an iPhone’s disk full',
    fillDisk([new Error('Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=640')]),
  ],
])('with %s', (_, fill) => {
  async function launchFull() {
    const device = await launchHousehold();
    fill(device);
    await expect(saveEntry(make.anEntry({ id: 'new', petId: REX }))).rejects.toBeDefined();
    return device;
  }

  test('a pet is deleted with all that it owns', async () => {
    const device = await launchFull();
    await deletePet(REX);
    await device.launch();
    expect(storeRecords()).toEqual({
      ...noRecords(),
      settings: HOUSEHOLD.settings,
      pets: [tom],
      identifications: [make.anIdentification()],
    });
    expect(await device.photos.list()).toEqual(['tom.jpg', 'result.jpg']);
    expect(await device.notifier.list()).toEqual([]);
  });

  test('a moment is deleted', async () => {
    const device = await launchFull();
    await deleteMoment('swim');
    await device.launch();
    expect(storeRecords().moments).toEqual([]);
    expect(await device.photos.list()).toEqual(['rex.jpg', 'tom.jpg', 'result.jpg']);
  });

  test('a History row is deleted', async () => {
    const device = await launchFull();
    expect(await deleteWithUndo(HOUSEHOLD.identifications[0], () => true)).toBe(true);
    showToast('Ends any Undo');
    await settled();
    expect(await device.photos.list()).not.toContain('result.jpg');
    await device.launch();
    expect(storeRecords().identifications).toEqual([]);
  });

  test('all data is deleted', async () => {
    const device = await launchFull();
    await eraseAllData();
    await device.launch();
    expect(storeRecords()).toEqual(noRecords());
    expect(await device.photos.list()).toEqual([]);
  });
});

test('a pet keeps its photos when its deletion fails for any other reason', async () => {
  const device = await launchHousehold();
  fillDisk(new Error('disk I/O error'))(device);
  await expect(deletePet(REX)).rejects.toThrow('I/O');
  expect(await device.photos.list()).toHaveLength(5);
});

/** Stops Delete all data after this many writes. As on iOS, keys are removed one by one. */
async function eraseUntil(lastWrite: number) {
  const device = await launchHousehold();
  const { storage, photos } = device;
  const { multiRemove } = storage;
  storage.multiRemove = async (keys) => {
    for (const key of keys) await multiRemove([key]);
  };
  let writes = 0;
  storage.beforeWrite = photos.beforeWrite = () => {
    if (++writes > lastWrite) throw new Error('Killed');
  };
  await eraseAllData().catch(() => {});
  await settled();
  storage.beforeWrite = photos.beforeWrite = () => {};
  return { device, wasStopped: writes > lastWrite };
}

test('Delete all data, killed after any write, is finished by the next launch', async () => {
  for (let lastWrite = 1, wasStopped = true; wasStopped; lastWrite += 1) {
    const attempt = await eraseUntil(lastWrite);
    const shown = jest.fn();
    const unsubscribe = useAppStore.subscribe(({ status, pets }) => {
      if (status === 'ready' && pets.length > 0) shown();
    });
    await attempt.device.launch();
    unsubscribe();

    expect(shown).not.toHaveBeenCalled();
    expect([...attempt.device.storage.rows.keys()]).toEqual([]);
    expect(await attempt.device.photos.list()).toEqual([]);
    expect(await attempt.device.notifier.list()).toEqual([]);
    ({ wasStopped } = attempt);
  }
});

test('until it has finished, the app is closed to anything that it would then erase', async () => {
  await eraseUntil(8);
  expect(useAppStore.getState().status).toBe('erasing');
  await loadStore();
  expect(useAppStore.getState()).toMatchObject({ ...noRecords(), status: 'ready' });
});

test('it takes even a photo that a form still holds', async () => {
  const { photos } = await launchHousehold();
  const { release } = await borrowPhoto('file:///small.jpg', 'file:///large.jpg');
  await eraseAllData();
  expect(await photos.list()).toEqual([]);
  release();
});
