/** Android's defaults. The app raises the first, but a full household fits without that. */
export const DATABASE_BYTES = 6 * 1024 * 1024;
export const ROW_BYTES = 2 * 1024 * 1024;

const bytesOf = ([key, value]: [string, string | null]) => Buffer.byteLength(key + value);

/** AsyncStorage with Android's limits. `beforeWrite` may throw, to fail a write. */
export function createAndroidStorage(stored: Record<string, string | null> = {}) {
  const rows = new Map(Object.entries(stored));
  const storage = {
    rows,
    beforeWrite: () => {},
    totalBytes: () => [...rows].reduce((sum, row) => sum + bytesOf(row), 0),
    largestRowBytes: () => Math.max(...[...rows].map(bytesOf)),

    getAllKeys: async () => [...rows.keys()],

    async multiGet(keys: readonly string[]) {
      const found = keys.map((key): [string, string | null] => [key, rows.get(key) ?? null]);
      if (found.some((row) => bytesOf(row) > ROW_BYTES)) throw new Error('Row too big');
      return found;
    },

    async setItem(key: string, value: string) {
      storage.beforeWrite();
      const growth = bytesOf([key, value]) - (rows.has(key) ? bytesOf([key, rows.get(key)!]) : 0);
      if (storage.totalBytes() + growth > DATABASE_BYTES) throw new Error('Database is full');
      rows.set(key, value);
    },

    removeItem: (key: string) => storage.multiRemove([key]),

    async multiRemove(keys: readonly string[]) {
      storage.beforeWrite();
      keys.forEach((key) => rows.delete(key));
    },
  };
  return storage;
}
