import { NotLoadedError, type Repository } from '@/lib/repository/types';
import { collectionSchemas, noRecords, upsert, type Records } from '@/lib/storedFormat';

export function createMemoryRepository(initial: Partial<Records> = {}): Repository {
  let records: any = { ...noRecords(), ...initial };
  let loaded = false;

  function write(next: () => object) {
    if (!loaded) throw new NotLoadedError();
    records = { ...records, ...next() };
  }

  return {
    async load() {
      loaded = true;
      return { records: JSON.parse(JSON.stringify(records)), unreadable: 0 };
    },
    put: async (collection, changed) =>
      write(() => ({
        [collection]: upsert(
          records[collection],
          changed.map((record) => collectionSchemas[collection].parse(record)),
        ),
      })),
    remove: async (collection, ids) =>
      write(() => ({
        [collection]: records[collection].filter(({ id }: any) => !ids.includes(id)),
      })),
    clear: async (except) => write(() => ({ ...noRecords(), [except]: records[except] })),
  };
}
