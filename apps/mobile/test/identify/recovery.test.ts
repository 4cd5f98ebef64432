import '../support/mockNativePicker';
import { install, launch, press, wait } from '../care/screens/phone';

import { File } from 'expo-file-system';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { photoStore } from '@/lib/photoStore';
import { services } from '@/store/services';

import { localRecognizer } from '../doubles/localRecognizer';
import { cachedFiles, leaveCameraFile, loseActivityBehindCamera } from '../doubles/nativePicker';
import { storeRecords } from '../support/device';
import { aPet } from '../support/records';

// Android may kill the app's process behind the camera, or destroy only its activity.

jest.mock('expo-notifications/build/setNotificationChannelAsync');

const identify = jest.fn(localRecognizer.identify);
const reload = jest.fn();
services.recognizer = { identify };
globalThis.expo.reloadAppAsync = reload;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
});

test('a photo taken while the process was killed waits on Identify, unsent', async () => {
  await install({});
  leaveCameraFile({});
  await launch();

  expect(screen).toHavePathname('/identify');
  expect(screen.getByText('Identify this photo')).toBeOnTheScreen();
  expect(identify).not.toHaveBeenCalled();
  expect(reload).not.toHaveBeenCalled();
});

test('a camera that was cancelled meanwhile leaves nothing', async () => {
  await install({});
  leaveCameraFile();
  await launch();

  expect(screen).toHavePathname('/');
  expect([storeRecords().pendingPhotos, cachedFiles()]).toEqual([[], []]);
});

test('the original that is kept for Zoom is not taken for a lost photo', async () => {
  await install({});
  await launch('/identify');
  await press('Take photo');
  expect(screen).toHavePathname('/result');
  const [original] = cachedFiles();
  // A killed app tidies nothing away.
  const content = new File(original).textSync();
  screen.unmount();
  new File(original).write(content);

  await launch();
  expect(screen).toHavePathname('/');
  expect([storeRecords().pendingPhotos, cachedFiles()]).toEqual([[], []]);
});

async function loseActivity() {
  reload.mockImplementation(loseActivityBehindCamera({}));
  await press('Take photo');
  screen.unmount();
  // On a phone the old JavaScript ends with the reload, and so cannot forget a draft.
  const remove = jest.spyOn(services.repository, 'remove').mockResolvedValue();
  await launch();
  expect(reload).toHaveBeenCalledTimes(1);
  screen.unmount();
  remove.mockRestore();
  await launch();
  await wait(100);
}

test('after a destroyed activity the photo is kept, and the picker opens again', async () => {
  await install({});
  await launch('/identify');
  await loseActivity();
  expect(screen.getByText('Identify this photo')).toBeOnTheScreen();

  await press('Choose photo');
  expect(screen).toHavePathname('/result');
});

test('a form that opened the camera returns with its text and photo', async () => {
  await install({ pets: [aPet()] });
  await launch('/pet/rex/moment');
  fireEvent.changeText(screen.getByLabelText('Caption'), 'First snow');
  await loseActivity();
  expect(screen).toHavePathname('/pet/rex/moment');
  await press('Save');

  const { moments, formDrafts, pendingPhotos } = storeRecords();
  expect(moments).toMatchObject([{ caption: 'First snow' }]);
  expect(await photoStore.list()).toContain(moments[0].photoUri);
  expect([formDrafts, pendingPhotos, cachedFiles()]).toEqual([[], [], []]);
});
