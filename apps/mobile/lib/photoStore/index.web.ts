import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoStore } from './types';

const database = createStore('petbreed', 'photos');
const objectUrls = new Map<string, string>();

function remember(name: string, photo: Blob) {
  const url = objectUrls.get(name) ?? URL.createObjectURL(photo);
  objectUrls.set(name, url);
  return url;
}

async function read(name: string) {
  const photo = await get<Blob>(name, database);
  if (!photo) throw new Error(`No stored photo is named ${name}.`);
  return remember(name, photo);
}

export const photoStore: PhotoStore = {
  async keep(sourceUri, name) {
    const photo = await (await fetch(sourceUri)).blob();
    await set(name, photo, database);
    remember(name, photo);
  },

  uriOf: (name) => objectUrls.get(name) ?? read(name),

  async remove(name) {
    await del(name, database);
    URL.revokeObjectURL(objectUrls.get(name) ?? '');
    objectUrls.delete(name);
  },

  list: () => keys<string>(database),
};
