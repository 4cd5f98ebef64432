import { File, Paths } from 'expo-file-system';

import { photoStore } from '@/lib/photoStore';

test('a photo is copied into the document folder, and outlives the picker’s file', async () => {
  expect(await photoStore.list()).toEqual([]);
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write('pixels');
  await photoStore.keep(picked.uri, 'a.jpg');
  picked.delete();

  const uri = await photoStore.uriOf('a.jpg');
  expect(uri).toBe(`${Paths.document.uri}photos/a.jpg`);
  expect(await new File(uri).text()).toBe('pixels');
  expect(await photoStore.list()).toEqual(['a.jpg']);

  await photoStore.remove('a.jpg');
  await photoStore.remove('a.jpg');
  expect(await photoStore.list()).toEqual([]);
});

test('a photo that cannot be copied is an error', async () => {
  await expect(photoStore.keep(`${Paths.cache.uri}expired.jpg`, 'b.jpg')).rejects.toThrow();
});
