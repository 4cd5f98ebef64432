import {
  install,
  launch,
  press,
  systemNotifications as system,
  temporaryPhoto,
  wait,
} from './phone';

import * as ImagePicker from 'expo-image-picker';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { resizePhoto } from '@/lib/photoPicker/resize';
import { photoStore } from '@/lib/photoStore';
import { dailyTips } from '@/lib/rules/dailyTips';
import { saveEntry } from '@/store/entries';
import { services } from '@/store/services';

import { aMoment, anEntry, aPet, aReminder, at, aWeighing } from '../../support/records';

jest.mock('expo-image-picker');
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
  fireEvent(wheel, 'change', { nativeEvent: { newValue: '', newIndex: 0 } });
  expect(screen.getByText('1 breed matches. Choose it in the list.')).toBeOnTheScreen();
  fireEvent(wheel, 'change', { nativeEvent: { newValue: 'basset-hound', newIndex: 1 } });
  await press('Save');
  expect((await stored()).pets).toMatchObject([{ name: 'Rex', breedId: 'basset-hound' }]);
});

test.each([
  [['beag'], 'beagle'],
  [['beag', ''], 'beagle'],
  [['beag', 'beaglier'], 'pug'],
  [['terrier'], 'pug'],
])('typing %j in the filter of a Pug saves it as a %s', async (texts, breedId) => {
  await install({ pets: [aPet({ breedId: 'pug' })] });
  await launch('/pet/edit?recordId=rex');
  for (const text of texts) fireEvent.changeText(screen.getByLabelText('Filter the list'), text);
  await press('Save');
  expect((await stored()).pets).toMatchObject([{ breedId }]);
});

test('a double tap opens one editor', async () => {
  await install({ pets: [aPet()] });
  await launch('/pet/rex');
  const edit = screen.getByRole('button', { name: 'Edit pet' });
  fireEvent.press(edit);
  fireEvent.press(edit);
  await press('Save');
  expect(screen).toHavePathname('/pet/rex');
});

test('Save waits for a photo that is still being prepared', async () => {
  const picker = jest.mocked(ImagePicker);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as any);
  picker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'content://1' }] } as any);
  let finishResizing!: (uri: string) => void;
  jest.mocked(resizePhoto).mockReturnValue(new Promise((resolve) => (finishResizing = resolve)));
  await install({ pets: [aPet()] });
  await launch('/pet/edit?recordId=rex');
  await press('Take photo');
  await press('Save');
  expect(screen).toHavePathname('/pet/edit');

  finishResizing(temporaryPhoto('resized.jpg').uri);
  await wait(100);
  await press('Save');
  expect(await photoStore.list()).toEqual([(await stored()).pets[0].photoUri]);
});

test('a mixed dog’s tips on Today follow its latest weight', async () => {
  jest.setSystemTime(at('2027-03-10 12:00'));
  const pet = aPet({ birthday: '2024-01-01' });
  const tipsAt = (kg?: number) => dailyTips(pet, kg, '2027-03-10').map(({ text }) => text);
  const shown = () => screen.getAllByTestId('tip').map(({ props }) => props.children);
  await install({ pets: [pet] });
  await launch();
  expect(shown()).toEqual(tipsAt());

  await act(() => saveEntry(aWeighing('2027-03-01', 60)));
  expect(shown()).toEqual(tipsAt(60));
  expect(tipsAt(60)).not.toEqual(tipsAt());
});
