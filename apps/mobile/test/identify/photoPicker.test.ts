import '../support/mockNativePicker';

import { File, Paths } from 'expo-file-system';

import {
  discardTemporary,
  pickPhoto,
  problemOf,
  setAside,
  sweepTemporaries,
  withResizedPhoto,
} from '@/lib/photoPicker';

import {
  cachedFiles,
  decodes,
  picked,
  picker,
  setPermission,
  unreleased,
} from '../doubles/nativePicker';

const fileOf = (shot: object) => picked(shot).assets[0].uri;
const read = async (uri: string) => JSON.parse(new File(uri).textSync());

test.each([
  ['48-megapixel', { width: 8064, height: 6048 }, 1024, 768],
  ['portrait', { width: 3024, height: 4032 }, 768, 1024],
  ['tiny', { width: 40, height: 30 }, 40, 30],
  ['moving', { width: 2000, height: 1000, isAnimated: true }, 1024, 512],
])(
  'a %s photo is re-encoded as a JPEG at 0.8, and leaves no copy',
  async (_, shot, width, height) => {
    const uri = fileOf(shot);
    const jpeg = await withResizedPhoto(uri, 1024, read);

    expect(jpeg).toMatchObject({ width, height, format: 'jpeg', compress: 0.8 });
    expect(cachedFiles()).toEqual([uri]);
    expect(unreleased.size).toBe(0);
  },
);

test('a 48-megapixel photo is never decoded whole, even for a small part of it', async () => {
  const uri = fileOf({ width: 8064, height: 6048 });
  await withResizedPhoto(uri, 1024, read);
  const corner = await withResizedPhoto(uri, 1024, read, {
    x: 0.9,
    y: 0.9,
    width: 0.1,
    height: 0.1,
  });

  expect(decodes).toEqual([(1024 * 768) / 1e6, (4096 * 3072) / 1e6]);
  expect(corner.crop).toEqual({ originX: 3686, originY: 2765, width: 410, height: 307 });
});

test('an unreadable file is told apart from a copy that cannot be kept', async () => {
  const full = () => Promise.reject(new Error('Disk full'));
  const [damaged, good] = [fileOf({ width: 0 }), fileOf({})];
  expect(await withResizedPhoto(damaged, 1024, read).catch(problemOf)).toBe('unreadable');
  expect(await withResizedPhoto(good, 1024, full).catch(problemOf)).toBe('notKept');
  expect(cachedFiles()).toEqual([damaged, good]);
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

test('a file outside the cache is never moved or discarded', async () => {
  const original = new File(Paths.document, 'original.jpg');
  original.write('photo');
  discardTemporary(await setAside(original.uri));
  expect(original.exists).toBe(true);
});

test('a sweep takes originals that were set aside too', async () => {
  await setAside(fileOf({}));
  fileOf({});
  sweepTemporaries();
  expect(cachedFiles()).toEqual([]);
});
