import { Platform } from 'react-native';

import { saveToGallery } from '@/lib/gallery';

import { mediaLibrary } from '../../doubles/mediaLibrary';

const URI = 'file:///photos/a.jpg';

beforeEach(() => {
  jest.restoreAllMocks();
  Object.assign(mediaLibrary, { allows: true, requests: [], saved: [] });
});

test('iOS is asked only for leave to add photos', async () => {
  expect(await saveToGallery(URI)).toBe('saved');
  expect(mediaLibrary).toMatchObject({ requests: [[true]], saved: [URI] });
});

test.each([
  [32, [[true, []]]],
  [33, []],
])('Android API %i is asked for no more than it needs', async (version, requests) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  expect(await saveToGallery(URI)).toBe('saved');
  expect(mediaLibrary).toMatchObject({ requests, saved: [URI] });
});

test('a refusal saves nothing', async () => {
  mediaLibrary.allows = false;
  expect(await saveToGallery(URI)).toBe('denied');
  expect(mediaLibrary.saved).toEqual([]);
});
