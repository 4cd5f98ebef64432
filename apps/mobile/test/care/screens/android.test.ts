import { install, launch, press, temporaryPhoto } from './phone';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as ImagePicker from 'expo-image-picker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { resizePhoto } from '@/lib/photoPicker/resize';
import { photoStore } from '@/lib/photoStore';

import { storeRecords } from '../../support/device';
import { aPet, at } from '../../support/records';

// Jest resolves the iOS files, among which this one is a placeholder.
jest.mock('@react-native-picker/picker/dist/commonjs/PickerAndroid', () =>
  jest.requireActual('@react-native-picker/picker/dist/commonjs/PickerAndroid.android'),
);
jest.mock('expo-image-picker');
jest.mock('expo-notifications/build/setNotificationChannelAsync');
jest.mock('@/lib/photoPicker/resize');

beforeEach(() => {
  jest.useFakeTimers({ now: at('2027-03-10 12:00') });
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
});

test('a birthday is chosen in a dialog that is opened once, within the last 30 years', async () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await install({});
  await launch('/pet/edit');
  await press('Birthday (optional)');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Rex');

  const [[dialog], ...reopened] = open.mock.calls;
  expect([dialog.minimumDate, dialog.maximumDate, reopened]).toEqual([
    new Date(at('1997-03-10 00:00')),
    new Date(at('2027-03-10 23:59')),
    [],
  ]);
  await act(async () => dialog.onValueChange!({} as any, new Date(at('2024-02-29 23:30'))));
  await press('Save');
  expect(storeRecords().pets).toMatchObject([{ birthday: '2024-02-29' }]);
});

test('Settings links to the page that allows exact alarms', async () => {
  await install({});
  await launch('/settings');
  expect(screen.getByText('Notifications are on')).toBeOnTheScreen();
  await press(/Alerts on the minute/);
  expect(jest.mocked(Linking.sendIntent).mock.calls[0][0]).toBe(
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
  );
});

test('when the app is destroyed behind the camera, the form returns with its text and photo', async () => {
  // The mock file system counts time from zero, and launch sweeps temporaries older than a day.
  jest.setSystemTime(0);
  const picker = jest.mocked(ImagePicker);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as any);
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await install({ pets: [aPet()] });
  await launch('/pet/rex/moment');
  fireEvent.changeText(screen.getByLabelText('Caption'), 'First snow');
  await press('Take photo');
  screen.unmount();

  const resized = temporaryPhoto('resized.jpg');
  picker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'content://1' }] } as any);
  jest.mocked(resizePhoto).mockResolvedValue(resized.uri);
  await launch();
  expect(screen).toHavePathname('/pet/rex/moment');
  await press('Save');

  const { moments, formDrafts, pendingPhotos } = storeRecords();
  expect(moments).toMatchObject([{ caption: 'First snow' }]);
  expect(await photoStore.list()).toEqual([moments[0].photoUri]);
  expect([formDrafts, pendingPhotos, resized.exists]).toEqual([[], [], false]);
});
