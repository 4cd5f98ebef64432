import { install, launch, press } from './phone';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { storeRecords } from '../../support/device';
import { at } from '../../support/records';

// Jest resolves the iOS files, among which this one is a placeholder.
jest.mock('@react-native-picker/picker/dist/commonjs/PickerAndroid', () =>
  jest.requireActual('@react-native-picker/picker/dist/commonjs/PickerAndroid.android'),
);
jest.mock('expo-notifications/build/setNotificationChannelAsync');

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
