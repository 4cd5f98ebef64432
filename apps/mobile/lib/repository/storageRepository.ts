import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { createQueue } from '@/lib/queue';
import { collectionSchemas, noRecords, upsert, type Collection } from '@/lib/storedFormat';

import { decodePage, encodePage, KEY_PREFIX, PAGE_SIZE, pageKey, type Page } from './pages';
import { NotLoadedError, type Repository } from './types';

type Storage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'setItem' | 'removeItem' | 'multiRemove'
>;

/** What storage holds, by key. A null page could not be read, so its key is never written. */
type Shelf = Map<string, Page | null>;

const pagesOf = (shelf: Shelf, collection: Collection) =>
  [...shelf.values()].filter((page): page is Page => page?.collection === collection);

function blankPage(shelf: Shelf, collection: Collection): Page {
  let index = 0;
  while (shelf.has(pageKey(collection, index))) index += 1;
  return { key: pageKey(collection, index), collection, records: [], unreadable: [] };
}

export function createStorageRepository(storage: Storage): Repository {
  const inTurn = createQueue();
  let loaded: Shelf | undefined;

  const write = (task: (shelf: Shelf) => Promise<void>) =>
    inTurn(() => (loaded ? task(loaded) : Promise.reject(new NotLoadedError())));

  const ownKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX)).sort();

  // One key at a time, because iOS has no transactions: the shelf always matches what was written.
  async function savePage(shelf: Shelf, page: Page) {
    if (page.records.length + page.unreadable.length === 0) {
      await storage.removeItem(page.key);
      shelf.delete(page.key);
    } else {
      await storage.setItem(page.key, encodePage(page));
      shelf.set(page.key, page);
    }
  }

  async function readShelf(): Promise<Shelf> {
    const keys = await ownKeys();
    const stored = keys.length > 0 ? await storage.multiGet(keys) : [];
    return new Map(stored.map(([key, text]) => [key, decodePage(key, text)]));
  }

  return {
    load: () =>
      inTurn(async () => {
        loaded = undefined;
        loaded = await readShelf();
        const records = noRecords();
        let unreadable = 0;
        for (const page of loaded.values()) {
          unreadable += page ? page.unreadable.length : 1;
          if (page) (records[page.collection] as Page['records']).push(...page.records);
        }
        return { records, unreadable };
      }),

    put: (collection, records) =>
      write(async (shelf) => {
        const checked = records.map((record) => collectionSchemas[collection].parse(record));
        const waiting = new Map(checked.map((record) => [record.id, record]));

        for (const page of pagesOf(shelf, collection)) {
          const changed = page.records.flatMap(({ id }) => waiting.get(id) ?? []);
          if (changed.length === 0) continue;
          await savePage(shelf, { ...page, records: upsert(page.records, changed) });
          changed.forEach(({ id }) => waiting.delete(id));
        }

        const added = [...waiting.values()];
        while (added.length > 0) {
          const page =
            pagesOf(shelf, collection).find(({ records }) => records.length < PAGE_SIZE) ??
            blankPage(shelf, collection);
          const fitting = added.splice(0, PAGE_SIZE - page.records.length);
          await savePage(shelf, { ...page, records: [...page.records, ...fitting] });
        }
      }),

    remove: (collection, ids) =>
      write(async (shelf) => {
        const doomed = new Set(ids);
        for (const page of pagesOf(shelf, collection)) {
          const records = page.records.filter(({ id }) => !doomed.has(id));
          if (records.length < page.records.length) await savePage(shelf, { ...page, records });
        }
      }),

    clear: (except) =>
      write(async (shelf) => {
        const keys = (await ownKeys()).filter((key) => shelf.get(key)?.collection !== except);
        if (keys.length > 0) await storage.multiRemove(keys);
        keys.forEach((key) => shelf.delete(key));
      }),
  };
}
