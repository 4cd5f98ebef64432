import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from './types';

const folder = () => new Directory(Paths.document, 'photos');

export const photoStore: PhotoStore = {
  async keep(sourceUri, name) {
    folder().create({ idempotent: true });
    await new File(sourceUri).copy(new File(folder(), name));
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
