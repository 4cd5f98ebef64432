import type { GrowthMoment, HealthEntry } from '../storedFormat';

export type Weighing = HealthEntry & { weightKg: number };

const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

export const newestEntryFirst = (a: HealthEntry, b: HealthEntry) =>
  compareText(b.date, a.date) || b.createdAt - a.createdAt;

/** Ids sort by creation, which settles moments of the same day. */
export const newestMomentFirst = (a: GrowthMoment, b: GrowthMoment) =>
  compareText(b.date, a.date) || compareText(b.id, a.id);

export const isWeighing = (entry: HealthEntry): entry is Weighing => entry.weightKg !== null;

/** Each pet's latest weighing, in one pass over the whole household's log. */
export function latestWeighings(entries: readonly HealthEntry[]): Map<string, Weighing> {
  const latest = new Map<string, Weighing>();
  for (const entry of entries) {
    if (!isWeighing(entry)) continue;
    const known = latest.get(entry.petId);
    if (!known || newestEntryFirst(entry, known) < 0) latest.set(entry.petId, entry);
  }
  return latest;
}
