import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '@/lib/ids';

import type { PhotoStore } from './types';

const folder = () => new Directory(Paths.document, 'photos');

export const photoStore: PhotoStore = {
  async keep(sourceUri) {
    const name = `${newId()}.jpg`;
    folder().create({ idempotent: true });
    await new File(sourceUri).copy(new File(folder(), name));
    return name;
  },

  uriOf: (name) => new File(folder(), name).uri,

  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },

  async list() {
    const photos = folder();
    return photos.exists ? photos.list().map(({ name }) => name) : [];
  },
};
