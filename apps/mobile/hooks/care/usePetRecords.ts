import { useMemo } from 'react';

import { latestWeighings, newestEntryFirst, newestMomentFirst } from '@/lib/rules/log';
import { soonestFirst } from '@/lib/rules/reminders';
import { useAppStore } from '@/store/appStore';

function useOwned<T extends { petId: string }>(
  records: T[],
  petId: string,
  order: (a: T, b: T) => number,
) {
  return useMemo(
    () => records.filter((record) => record.petId === petId).sort(order),
    [records, petId, order],
  );
}

const useAll = <C extends 'entries' | 'reminders' | 'moments'>(collection: C) =>
  useAppStore((state) => state[collection]);

export const useEntries = (petId: string) => useOwned(useAll('entries'), petId, newestEntryFirst);

export const useReminders = (petId: string) => useOwned(useAll('reminders'), petId, soonestFirst);

export const useMoments = (petId: string) => useOwned(useAll('moments'), petId, newestMomentFirst);

const weighingsByLog = new WeakMap<object, ReturnType<typeof latestWeighings>>();

/** All pets share one pass over the log, and a new entry redraws only the pet that it weighs. */
export const useLatestWeightKg = (petId: string) =>
  useAppStore(({ entries }) => {
    const latest = weighingsByLog.get(entries) ?? latestWeighings(entries);
    weighingsByLog.set(entries, latest);
    return latest.get(petId)?.weightKg;
  });

/** In the order in which they were added. */
export function usePets() {
  const pets = useAppStore((state) => state.pets);
  return useMemo(() => [...pets].sort((a, b) => a.createdAt - b.createdAt), [pets]);
}
