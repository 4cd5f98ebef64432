import type { Collection, RecordOf, Records } from '@/lib/storedFormat';

interface Loaded {
  records: Records;
  /** How many stored items could not be read. They are left exactly as they were found. */
  unreadable: number;
}

/** Calls take effect in the order made. Every write rejects until a load has succeeded. */
export interface Repository {
  load(): Promise<Loaded>;
  /** Adds records, or replaces those with the same id. Rejects a record that could not be loaded. */
  put<C extends Collection>(collection: C, records: readonly RecordOf<C>[]): Promise<void>;
  remove(collection: Collection, ids: readonly string[]): Promise<void>;
  /** Erases everything, unreadable items too, except the records of one collection. */
  clear(except: Collection): Promise<void>;
}

export class NewerFormatError extends Error {
  constructor(format: number) {
    super(`The stored data has format ${format}, which only a newer release can open.`);
  }
}

export class NotLoadedError extends Error {
  constructor() {
    super('Nothing can be written before the stored data has loaded.');
  }
}

/** AsyncStorage gives no code, only the words of SQLite, of iOS (error 640) or of the browser. */
export const isStorageFull = (error: unknown) =>
  /is full|Code=640|No space left|quota/i.test(String(error));
