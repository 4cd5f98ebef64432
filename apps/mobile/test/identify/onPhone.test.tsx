import '../support/mockNativePicker';

import { configure } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState, Dimensions } from 'react-native';

import { services } from '@/store/services';

import { localRecognizer } from '../doubles/localRecognizer';
import { cachedFiles, picked, picker, setPermission } from '../doubles/nativePicker';
import { createDevice, settled, storeRecords } from '../support/device';
import { anIdentification, aSettings } from '../support/records';

// What only a phone does: permissions, haptics and screen-reader calls.

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

jest.mock('expo-haptics');

configure({ asyncUtilTimeout: 20_000 });

const identify = jest.fn();
services.recognizer = { identify };
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const comeToForeground = () =>
  act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );

async function open(initialUrl: string, records = {}) {
  const device = await createDevice({ settings: [aSettings()], ...records });
  await device.launch();
  identify.mockImplementation((uri, signal) =>
    localRecognizer.identify(device.photos.files.get(uri.split('/').at(-1)!)!, signal),
  );
  renderRouter('./app', { initialUrl });
  await pass(0);
  return device;
}

beforeEach(() => jest.clearAllMocks());

test('acceptance check 11: with the library denied, Choose photo shows "Open settings"', async () => {
  setPermission(false);
  await open('/identify');
  await screen.findByText('Choose photo');
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();

  await press('Choose photo');
  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await comeToForeground();
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  setPermission(true);
  await comeToForeground();
  expect(screen.queryByText('Photo access is off')).toBeNull();
});

test('a double tap takes one photo, whose result is announced with the disclaimer', async () => {
  const { photos } = await open('/identify');
  const take = await screen.findByRole('button', { name: 'Take photo' });
  fireEvent.press(take);
  fireEvent.press(take);
  await screen.findByText('Looks most like');
  await pass(100);
  await act(settled);

  expect(picker.launchCameraAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    expect.stringMatching(/^Dog.*Beagle.*72%.*Basset Hound, 18%.*For reference only.*see a vet/),
    { queue: true },
  );
  expect(storeRecords().identifications).toHaveLength(1);
  expect(photos.files.size).toBe(1);
  expect(screen.queryByText(/Your result is ready/)).toBeNull();
  expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([['success']]);

  await press('Back');
  await pass(1000);
  expect(cachedFiles()).toEqual([]);
});

test.each([
  ['car', 'No cat or dog found', 0],
  ['offline', 'Identification needs a connection', 1],
])('the %s case says "%s" and saves no record', async (subject, message, pending) => {
  picker.launchCameraAsync.mockImplementation(async () => picked({ subject }));
  await open('/identify');
  await press('Take photo');
  await screen.findByText(message);
  await pass(100);
  await act(settled);
  expect(storeRecords().identifications).toEqual([]);
  expect(storeRecords().pendingPhotos).toHaveLength(pending);
});

test('a reply that comes after Cancel does nothing', async () => {
  await open('/identify');
  let reply!: () => void;
  identify.mockImplementation(
    (uri, signal) =>
      new Promise((resolve) => (reply = () => resolve(localRecognizer.identify(uri, signal)))),
  );
  await press('Take photo');
  await screen.findByText('Analysing the photo…');
  await press('Cancel');
  reply();
  await pass(1000);

  expect(identify.mock.calls[0][1].aborted).toBe(true);
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  expect(screen).toHavePathname('/identify');
  expect(screen.getByText('Identify this photo')).toBeOnTheScreen();
  expect(storeRecords().identifications).toEqual([]);
});

test('a result that cannot be saved is still shown, says so, and keeps its photo', async () => {
  const { storage } = await open('/identify');
  identify.mockImplementation((uri, signal) => {
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    return localRecognizer.identify(uri, signal);
  });
  await press('Take photo');
  await screen.findByText(/could not be saved/);
  expect(await screen.findByRole('switch')).not.toBeChecked();
  expect(storeRecords().pendingPhotos).toHaveLength(1);

  fireEvent.press(screen.getByRole('switch'));
  await waitFor(() => expect(storeRecords().identifications).toHaveLength(1));
});

test('a screen reader can delete from History, and the photo goes when Undo lapses', async () => {
  const { photos } = await open('/identify', { identifications: [anIdentification()] });
  await screen.findByText('Take photo');
  act(() => router.navigate('/history'));
  fireEvent(await screen.findByRole('link', { name: /Beagle/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await screen.findByText('Undo');
  expect(storeRecords().identifications).toEqual([]);
  expect(photos.files.size).toBe(1);

  await pass(9000);
  await act(settled);
  expect(photos.files.size).toBe(0);
});

test('a History row leaves a drag to the right to iOS’s swipe back', async () => {
  await open('/history', { identifications: [anIdentification()] });
  await screen.findByRole('link', { name: /Beagle/ });
  const [pan] = screen.UNSAFE_root.findAll(
    ({ props }) => props.gesture?.config?.activeOffsetXEnd,
  ).map(({ props }) => props.gesture.config);
  expect(pan.activeOffsetXStart).toBe(-10);
  expect(pan.activeOffsetXEnd).toBeGreaterThan(Dimensions.get('window').width);
});

test('Zoom speaks each move of its frame, and its answer is felt and announced', async () => {
  await open('/identify');
  await press('Take photo');
  await press('Zoom in on the animal');
  await press('Move the frame left');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Frame on the left, 36% of the photo',
  );

  identify.mockResolvedValue({
    species: 'cat',
    candidates: [{ name: 'Siamese', confidence: 0.9 }],
  });
  await press('Identify this part');
  await pass(1000);
  expect(screen).toHavePathname('/result');
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(2);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringContaining('Siamese'),
    { queue: true },
  );
});
