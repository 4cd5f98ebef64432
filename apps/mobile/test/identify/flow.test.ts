import '../support/mockNativePicker';

import { File } from 'expo-file-system';

import { sweepTemporaries } from '@/lib/photoPicker';
import {
  assignToPet,
  findResult,
  removeIdentification,
  saveIdentification,
} from '@/store/identifications';
import {
  closeFreshResult,
  identifyPhoto,
  identifyRegion,
  keepPickedPhoto,
  useIdentifyFlow,
} from '@/store/identifyFlow';
import { services } from '@/store/services';

import { cachedFiles, decodes, picked } from '../doubles/nativePicker';
import { launchWith, settled, storeRecords } from '../support/device';
import { aPet } from '../support/records';

// A photo's path through the store, with no screen.

const DOG = { species: 'dog', candidates: [{ name: 'Beagle', confidence: 0.7 }] };
const CAT = { species: 'cat', candidates: [{ name: 'Siamese', confidence: 0.9 }] };
const NONE = { species: 'none', candidates: [] };
const LEFT_HALF = { x: 0, y: 0, width: 0.5, height: 1 };

const identify = jest.fn();
services.recognizer = { identify };

const fresh = () => useIdentifyFlow.getState().fresh!;
const shown = () => findResult(fresh().id)!;

async function identifyAs(reply: object) {
  const device = await launchWith({ pets: [aPet()] });
  identify.mockResolvedValue(reply);
  await identifyPhoto(await keepPickedPhoto(picked().assets[0].uri), new AbortController());
  return device;
}

function zoom(controller = new AbortController()) {
  return identifyRegion(fresh(), LEFT_HALF, controller);
}

async function leaveResult() {
  closeFreshResult();
  await settled();
  await settled();
}

beforeEach(() => identify.mockReset());
afterEach(leaveResult);

test('an answer is stored when it arrives, and survives a restart', async () => {
  const device = await identifyAs(DOG);
  await device.launch();
  expect(storeRecords()).toMatchObject({
    identifications: [{ candidates: [{ breedId: 'beagle' }] }],
    pendingPhotos: [],
  });
});

test.each([
  ['no animal', NONE],
  ['Save switched off', DOG],
])('a result with %s leaves nothing once its screen closes', async (_, reply) => {
  const { photos } = await identifyAs(reply);
  await removeIdentification(fresh().id);
  await settled();
  expect(await photos.list()).toEqual([shown().photoUri]);

  await leaveResult();
  const { identifications, pendingPhotos } = storeRecords();
  expect([identifications, pendingPhotos, await photos.list(), cachedFiles()].flat()).toEqual([]);
});

test('a pet that is assigned while Save is off is linked once it is on', async () => {
  await identifyAs(DOG);
  await removeIdentification(fresh().id);
  await assignToPet({ identificationId: fresh().id, petId: 'rex', breedId: null });
  await saveIdentification(shown());
  expect(storeRecords()).toMatchObject({
    pets: [{ breedId: null }],
    identifications: [{ petId: 'rex' }],
  });
});

test('Save can be switched faster than it is written', async () => {
  const { photos } = await identifyAs(DOG);
  const record = shown();
  await Promise.all([
    removeIdentification(record.id),
    saveIdentification(record),
    removeIdentification(record.id),
  ]);
  await settled();
  expect([storeRecords().identifications, shown()]).toEqual([[], record]);
  expect(await photos.list()).toEqual([record.photoUri]);
});

describe('Zoom', () => {
  test('replaces the record and its photo, and unlinks the pet', async () => {
    const { photos } = await identifyAs(DOG);
    const before = shown();
    await assignToPet({ identificationId: before.id, petId: 'rex', breedId: 'beagle' });
    identify.mockResolvedValue(CAT);
    await zoom();
    await zoom();
    await leaveResult();

    const { identifications } = storeRecords();
    expect(identifications).toMatchObject([{ id: before.id, species: 'cat', petId: null }]);
    expect(identifications[0].photoUri).not.toBe(before.photoUri);
    expect([await photos.list(), cachedFiles()]).toEqual([[identifications[0].photoUri], []]);
  });

  test('saves an animal that it finds where there was none', async () => {
    await identifyAs(NONE);
    identify.mockResolvedValue(DOG);
    await zoom();
    expect(storeRecords().identifications).toEqual([shown()]);
  });

  test('leaves Save off', async () => {
    await identifyAs(DOG);
    await removeIdentification(fresh().id);
    identify.mockResolvedValue(CAT);
    await zoom();
    expect([storeRecords().identifications, shown().species]).toEqual([[], 'cat']);
  });

  test.each<[string, (device: any, controller: AbortController) => unknown]>([
    ['finds nothing', () => identify.mockResolvedValue(NONE)],
    ['fails', () => identify.mockRejectedValue(new TypeError('Network request failed'))],
    ['is cancelled before the upload', (_, controller) => controller.abort()],
    [
      'cannot be stored',
      ({ storage }) =>
        identify.mockImplementation(async () => {
          const { setItem } = storage;
          storage.setItem = (key: string, value: string) =>
            key.includes('identifications')
              ? Promise.reject(new Error('Disk full'))
              : setItem(key, value);
          return CAT;
        }),
    ],
  ])('changes nothing if it %s', async (_, arrange) => {
    const device = await identifyAs(DOG);
    const before = shown();
    const controller = new AbortController();
    identify.mockResolvedValue(CAT);
    arrange(device, controller);
    await zoom(controller).catch(() => {});
    await leaveResult();

    expect(storeRecords().identifications).toEqual([before]);
    expect(await device.photos.list()).toEqual([before.photoUri]);
  });

  test('crops the original, or the stored copy once the cache has been emptied', async () => {
    const { photos } = await identifyAs(DOG);
    await zoom();
    expect(decodes.at(-1)).toBe((2048 * 1536) / 1e6);

    sweepTemporaries();
    const stored = new File(picked({ width: 1024, height: 768 }).assets[0].uri);
    jest.spyOn(photos, 'uriOf').mockReturnValueOnce(stored.uri);
    await zoom();
    expect(decodes.at(-1)).toBe((1024 * 768) / 1e6);
  });
});
