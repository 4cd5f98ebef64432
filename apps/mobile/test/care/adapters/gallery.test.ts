import { Platform } from 'react-native';

import { saveToGallery } from '@/lib/gallery';

// Only the native half is replaced, so a call that the library has retired would throw here too.
const native = jest.requireMock(
  '../../../node_modules/expo-media-library/src/ExpoMediaLibraryNext',
);
const { create } = native.Asset;
const request = native.requestPermissionsAsync;

const URI = 'file:///photos/a.jpg';

function onAndroid(version: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.restoreAllMocks();
  create.mockReset();
  request.mockReset().mockResolvedValue({ granted: true });
});

test('iOS is asked only for leave to add photos', async () => {
  expect(await saveToGallery(URI)).toBe('saved');
  expect(request.mock.calls).toEqual([[true]]);
  expect(create.mock.calls).toEqual([[URI]]);
});

test.each([
  [29, [[true, []]]],
  [30, []],
])('Android API %i is asked for no more than it needs', async (version, requests) => {
  onAndroid(version);
  expect(await saveToGallery(URI)).toBe('saved');
  expect(request.mock.calls).toEqual(requests);
});

test('a refusal saves nothing', async () => {
  request.mockResolvedValue({ granted: false });
  expect(await saveToGallery(URI)).toBe('denied');
  expect(create).not.toHaveBeenCalled();
});
