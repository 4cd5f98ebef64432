import { createStorageRepository } from '@/lib/repository/storageRepository';
import { COLLECTIONS, noRecords, type Records } from '@/lib/storedFormat';
import { inTurn, useAppStore } from '@/store/appStore';
import { loadStore } from '@/store/launch';
import { rescheduleNotifications, useNotificationState } from '@/store/notifications';
import { services } from '@/store/services';

import { createAndroidStorage } from '../doubles/androidStorage';
import { createMemoryNotifier } from '../doubles/memoryNotifier';
import { createMemoryPhotos } from '../doubles/memoryPhotos';

export const photoNames = (records: Partial<Records>): string[] =>
  Object.values(records).flatMap((list) => list.flatMap((record: any) => record.photoUri ?? []));

/** Waits for the tidying and the notifications that actions leave behind them. */
export async function settled() {
  await new Promise(jest.requireActual('timers').setImmediate);
  await inTurn(async () => {});
}

/** Puts the store as it is before the app has loaded anything. */
export function resetStore() {
  useAppStore.setState(useAppStore.getInitialState(), true);
  useNotificationState.setState(useNotificationState.getInitialState(), true);
}

/** A phone that holds these records, with a file for each photo that they name. */
export async function createDevice(records: Partial<Records> = {}) {
  const storage = createAndroidStorage();
  const photos = createMemoryPhotos(photoNames(records));
  const notifier = createMemoryNotifier();

  const repository = createStorageRepository(storage);
  await repository.load();
  for (const collection of COLLECTIONS) await repository.put(collection, records[collection] ?? []);

  return {
    storage,
    photos,
    notifier,
    /** Starts the app afresh, so that only what was written remains. */
    async launch() {
      await settled();
      resetStore();
      Object.assign(services, { repository: createStorageRepository(storage), photos, notifier });
      await loadStore();
      await rescheduleNotifications();
    },
  };
}

export async function launchWith(records: Partial<Records> = {}) {
  const device = await createDevice(records);
  await device.launch();
  return device;
}

/** What the store holds, without its load state. */
export function storeRecords(): Records {
  const state = useAppStore.getState();
  return Object.assign(noRecords(), ...COLLECTIONS.map((name) => ({ [name]: state[name] })));
}
