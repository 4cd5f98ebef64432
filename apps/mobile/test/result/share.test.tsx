import { install, launch, press } from '../care/screens/phone';

import { Directory, File, Paths } from 'expo-file-system';
import { screen } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';

import { sweepTemporaries } from '@/lib/photoPicker';

import { anIdentification } from '../support/records';

// Only the native ends are stand-ins: both libraries' own JavaScript runs.
const capture = jest.spyOn(NativeModules.RNViewShot, 'captureRef');
const mockShare = jest.fn();
jest.mock('../../node_modules/expo-sharing/build/SharingNativeModule', () => ({
  shareAsync: (...call: unknown[]) => mockShare(...call),
}));
// The preset's views have no native tag.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: (view: any) => (view?.props?.collapsable === false ? 7 : null),
}));

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);

async function openShare() {
  const record = anIdentification();
  await install({ identifications: [record] });
  await launch(`/result?id=${record.id}&from=history`);
  await press('Share');
}

beforeEach(() => {
  capture.mockReset().mockResolvedValue(JPEG.toString('base64'));
  mockShare.mockReset();
});

test('only the second tap makes a file, which outlasts the share sheet until the next sweep', async () => {
  await openShare();
  expect(capture).not.toHaveBeenCalled();

  await press('Share picture');
  expect(mockShare).toHaveBeenCalledTimes(1);
  expect(capture).toHaveBeenCalledWith(
    7,
    expect.objectContaining({ format: 'jpg', result: 'base64' }),
  );
  const [uri, options] = mockShare.mock.calls[0];
  expect(options).toMatchObject({ mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  expect([...(await new File(uri).bytes())]).toEqual([...JPEG]);

  sweepTemporaries();
  expect(new Directory(Paths.cache, 'Shared').list()).toEqual([]);
});

test('a failure is shown in the sheet, and trying again works', async () => {
  await openShare();
  mockShare.mockRejectedValueOnce(new Error('No activity'));
  await press('Share picture');
  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();

  await press('Share picture');
  expect(mockShare).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/could not be shared/)).toBeNull();
});
