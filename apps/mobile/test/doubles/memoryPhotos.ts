import type { PhotoStore } from '@/lib/photoStore/types';

const FOLDER = 'memory:///';

/** A file's content is the address that it was first copied from. */
export function createMemoryPhotos(names: string[] = []) {
  const files = new Map(names.map((name) => [name, `original ${name}`]));
  const photos = {
    files,
    beforeWrite: () => {},
    async keep(sourceUri: string, name: string) {
      photos.beforeWrite();
      const content = sourceUri.startsWith(FOLDER)
        ? files.get(sourceUri.slice(FOLDER.length))
        : sourceUri;
      if (!content) throw new Error(`No such file: ${sourceUri}`);
      files.set(name, content);
    },
    uriOf: (name: string) => FOLDER + name,
    async remove(name: string) {
      photos.beforeWrite();
      files.delete(name);
    },
    list: async () => [...files.keys()],
  };
  return photos satisfies PhotoStore;
}
