import { create } from 'zustand';

import { createQueue } from '@/lib/queue';
import { isStorageFull } from '@/lib/repository/types';
import {
  noRecords,
  upsert,
  type Collection,
  type RecordOf,
  type Records,
} from '@/lib/storedFormat';

import { services } from './services';

export interface AppState extends Records {
  /** `erasing`: Delete all data stopped partway, and must be finished before anything else. */
  status: 'loading' | 'ready' | 'failed' | 'newerFormat' | 'erasing';
  /** How many stored items could not be read. */
  unreadable: number;
}

/** Mirrors what is stored: a change shows here only once it has been written. */
export const useAppStore = create<AppState>()(() => ({
  ...noRecords(),
  status: 'loading',
  unreadable: 0,
}));

/** Actions run one at a time, so each one sees what the one before it did. */
export const inTurn = createQueue();

export const all = <C extends Collection>(collection: C) =>
  useAppStore.getState()[collection] as RecordOf<C>[];

export const find = <C extends Collection>(collection: C, id: string | null | undefined) =>
  all(collection).find((record) => record.id === id);

export async function put<C extends Collection>(collection: C, records: RecordOf<C>[]) {
  if (records.length === 0) return;
  await services.repository.put(collection, records);
  useAppStore.setState({ [collection]: upsert(all(collection), records) });
}

export async function remove(collection: Collection, ids: string[]) {
  const doomed = new Set(ids);
  const kept = all(collection).filter(({ id }) => !doomed.has(id));
  if (kept.length === all(collection).length) return;
  await services.repository.remove(collection, ids);
  useAppStore.setState({ [collection]: kept });
}

/** For `catch`: runs `instead` if the write failed for want of room. */
export const ifStorageFull = (instead: () => Promise<void>) => (error: unknown) =>
  isStorageFull(error) ? instead() : Promise.reject(error);

/** For tidying that follows a saved change: its failure loses nothing, and launch tries again. */
export const bestEffort = (work: Promise<unknown>) =>
  work.then(
    () => undefined,
    (error: unknown) => console.warn('Left for the next launch:', error),
  );
