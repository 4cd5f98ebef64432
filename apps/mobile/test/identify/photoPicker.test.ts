import '../support/mockNativePicker';

import { File, Paths } from 'expo-file-system';

import { discardTemporary, pickPhoto, recoverPhoto, sweepTemporaries } from '@/lib/photoPicker';

import { cachedFiles, picked, picker, setPermission, unreleased } from '../doubles/nativePicker';

const saved = (uri?: string) => JSON.parse(new File(uri!).textSync());

test.each([
  ['48-megapixel', 8064, 6048, 1024, 768],
  ['portrait', 3024, 4032, 768, 1024],
  ['tiny', 40, 30, 40, 30],
])('a %s photo is re-encoded as a JPEG at 0.8', async (_, width, height, newWidth, newHeight) => {
  picker.launchImageLibraryAsync.mockResolvedValue(picked({ width, height }));
  const { uri } = await pickPhoto('library');

  expect(saved(uri)).toMatchObject({
    width: newWidth,
    height: newHeight,
    format: 'jpeg',
    compress: 0.8,
  });
  expect(cachedFiles()).toEqual([uri]);
  expect(unreleased.size).toBe(0);
});

test('an unreadable file is named as such, and leaves nothing behind', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(picked({ width: 0 }));
  expect(await pickPhoto('library')).toEqual({ problem: 'unreadable' });
  expect(cachedFiles()).toEqual([]);
  expect(unreleased.size).toBe(0);
});

test('cancelling is no problem, and a missing camera is', async () => {
  picker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickPhoto('camera')).toEqual({});
  picker.launchCameraAsync.mockRejectedValueOnce(new Error('Camera not available on simulator'));
  expect(await pickPhoto('camera')).toEqual({ problem: 'cameraUnavailable' });
});

test('without permission nothing opens', async () => {
  setPermission(false);
  expect(await pickPhoto('camera')).toEqual({ problem: 'cameraDenied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a photo taken while the app was destroyed is resized like any other', async () => {
  picker.getPendingResultAsync.mockResolvedValueOnce(picked());
  expect(saved((await recoverPhoto()).uri)).toMatchObject({ width: 1024, format: 'jpeg' });
  expect(await recoverPhoto()).toEqual({});
});

test('a file outside the cache is never discarded', () => {
  const original = new File(Paths.document, 'original.jpg');
  original.write('photo');
  discardTemporary(original.uri);
  expect(original.exists).toBe(true);
});

test('a sweep spares copies that are too new', () => {
  const [{ uri }] = picked().assets;
  const now = jest.spyOn(Date, 'now').mockReturnValue(new File(uri).info().modificationTime! + 500);
  sweepTemporaries(1000);
  expect(cachedFiles()).toEqual([uri]);
  sweepTemporaries();
  expect(cachedFiles()).toEqual([]);
  now.mockRestore();
});
