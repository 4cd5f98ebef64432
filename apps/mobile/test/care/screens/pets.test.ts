import {
  install,
  launch,
  press,
  systemNotifications as system,
  temporaryPhoto,
  wait,
} from './phone';

import * as ImagePicker from 'expo-image-picker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { resizePhoto } from '@/lib/photoPicker/resize';
import { photoStore } from '@/lib/photoStore';
import { services } from '@/store/services';

import { aMoment, anEntry, aPet, aReminder } from '../../support/records';

jest.mock('expo-image-picker');
jest.mock('expo-notifications/build/setNotificationChannelAsync');
jest.mock('@/lib/photoPicker/resize');

const stored = async () => (await services.repository.load()).records;

beforeEach(() => jest.useFakeTimers());

test('acceptance check 10: deleting a pet removes its entries, notifications and photo files', async () => {
  const belongings = (petId: string) => ({
    pet: aPet({ id: petId, photoUri: `${petId}.jpg` }),
    entry: anEntry({ id: petId, petId }),
    reminder: aReminder({ id: petId, petId, dueAt: Date.now() + 1e7 }),
    moment: aMoment({ id: petId, petId, photoUri: `${petId}-moment.jpg` }),
  });
  const [rex, tom] = [belongings('rex'), belongings('tom')];
  await install({
    pets: [rex.pet, tom.pet],
    entries: [rex.entry, tom.entry],
    reminders: [rex.reminder, tom.reminder],
    moments: [rex.moment, tom.moment],
  });
  await launch('/pet/rex');
  expect([system.scheduled.size, (await photoStore.list()).length]).toEqual([2, 4]);

  await press('Edit pet');
  await press('Delete pet');
  await press('Delete');

  expect(screen).toHavePathname('/pets');
  expect(await stored()).toMatchObject({
    pets: [tom.pet],
    entries: [tom.entry],
    reminders: [{ id: 'tom' }],
    moments: [tom.moment],
  });
  expect([...system.scheduled.values()]).toMatchObject([{ content: { data: { petId: 'tom' } } }]);
  expect((await photoStore.list()).sort()).toEqual(['tom-moment.jpg', 'tom.jpg']);
});

test('on iOS the breed is chosen on a wheel that the filter shortens', async () => {
  await install({});
  await launch('/pet/edit');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Rex');
  fireEvent.changeText(screen.getByLabelText('Filter the list'), 'basset h');
  await press('Breed');

  const wheel = screen.UNSAFE_getByType('RNCPicker' as any);
  expect(wheel.props.items.map(({ label }: any) => label)).toEqual([
    'Mixed/Unknown',
    'Basset Hound',
  ]);
  fireEvent(wheel, 'change', { nativeEvent: { newValue: 'basset-hound', newIndex: 1 } });
  await press('Save');
  expect((await stored()).pets).toMatchObject([{ name: 'Rex', breedId: 'basset-hound' }]);
});

test('when Android destroys the app behind the camera, the form returns with its text and photo', async () => {
  // The mock file system counts time from zero, and launch sweeps temporaries older than a day.
  jest.setSystemTime(0);
  const android = jest.replaceProperty(Platform, 'OS', 'android');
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

  const { moments, formDrafts, pendingPhotos } = await stored();
  expect(moments).toMatchObject([{ caption: 'First snow' }]);
  expect(await photoStore.list()).toEqual([moments[0].photoUri]);
  expect([formDrafts, pendingPhotos, resized.exists]).toEqual([[], [], false]);
  android.restore();
});
