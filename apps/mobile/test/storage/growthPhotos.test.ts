import '../support/mockNativePicker';
import { install, launch, press, wait } from '../care/screens/phone';

import { File } from 'expo-file-system';
import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { saveToGallery } from '@/lib/gallery';
import { photoStore } from '@/lib/photoStore';
import { all } from '@/store/appStore';

import { cachedFiles, picked, picker, resetPicker } from '../doubles/nativePicker';
import { aPet } from '../support/records';

jest.mock('@/lib/gallery', () => ({ saveToGallery: jest.fn(async () => 'saved') }));

function sizeOf(uri: string) {
  const { width, height } = JSON.parse(new File(uri).textSync());
  return [width, height];
}

async function openForm(path: string) {
  jest.useFakeTimers();
  await install({ pets: [aPet()] });
  resetPicker();
  await launch('/pet/rex/growth');
  act(() => router.push(path));
  await wait(500);
}

test.each([
  [
    [4032, 3024],
    [1024, 768],
    [4032, 3024],
  ],
  [
    [6000, 8000],
    [768, 1024],
    [3072, 4096],
  ],
])(
  'a moment’s photo of %j is drawn at %j, and goes to the gallery at %j',
  async (taken, drawn, saved) => {
    await openForm('/pet/rex/moment');
    picker.launchCameraAsync.mockResolvedValue(picked({ width: taken[0], height: taken[1] }));
    await press('Take photo');
    await press('Save');
    await press('Save to gallery');

    expect(sizeOf(await photoStore.uriOf(all('moments')[0].photoUri!))).toEqual(drawn);
    expect(sizeOf(jest.mocked(saveToGallery).mock.lastCall![0])).toEqual(saved);
    expect(cachedFiles()).toEqual([]);
  },
);

test('a pet’s own photo is kept only as it is drawn', async () => {
  await openForm('/pet/edit?recordId=rex');
  await press('Take photo');
  await press('Save');
  expect(await photoStore.list()).toEqual([all('pets')[0].photoUri]);
});

test('a form that is left while its photo is prepared keeps no file', async () => {
  await openForm('/pet/rex/moment');
  const { keep } = photoStore;
  let finishCopy!: () => void;
  const copying = jest.spyOn(photoStore, 'keep').mockImplementationOnce(async (...copy) => {
    await new Promise<void>((resolve) => (finishCopy = resolve));
    await keep(...copy);
  });
  await press('Take photo');

  act(() => router.back());
  await wait(1000);
  finishCopy();
  await wait(1000);

  expect(copying).toHaveBeenCalledTimes(2);
  expect(await photoStore.list()).toEqual([]);
  expect(cachedFiles()).toEqual([]);
});
