import { systemNotifications } from '../../doubles/systemNotifications';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { photoStore } from '@/lib/photoStore';
import { COLLECTIONS, type Records } from '@/lib/storedFormat';
import { services } from '@/store/services';

import { photoNames, resetStore } from '../../support/device';
import { aSettings } from '../../support/records';

// The whole app on its native adapters. Only the libraries' native halves are stand-ins.

export { systemNotifications };

export const PATIENCE = { timeout: 20_000 };

export function temporaryPhoto(name: string) {
  const folder = new Directory(Paths.cache, 'ImageManipulator');
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(name);
  return file;
}

/** A fresh phone that holds these records, with a file for each photo that they name. */
export async function install(records: Partial<Records>) {
  systemNotifications.reset();
  await AsyncStorage.clear();
  for (const name of await photoStore.list()) await photoStore.remove(name);
  for (const name of photoNames(records)) await photoStore.keep(temporaryPhoto(name).uri, name);

  const stored = { settings: [aSettings()], ...records };
  await services.repository.load();
  for (const name of COLLECTIONS) await services.repository.put(name, stored[name] ?? []);
}

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function launch(initialUrl = '/') {
  resetStore();
  renderRouter('./app', { initialUrl });
  await screen.findAllByRole('heading', {}, PATIENCE);
  await wait(100);
}

/** Presses the last button of that name, which is the one on top, and lets any sheet slide. */
export async function press(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name }, PATIENCE)).at(-1)!);
  await wait(500);
  await wait(500);
}

export async function returnToApp() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([event, listener]) => event === 'change' && listener('active')));
  await wait(100);
}
