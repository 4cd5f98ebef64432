import { createHash } from 'node:crypto';
import { at } from './matrix';

/** The same choices on every run. */
export function seededRandom(seed: string) {
  let draws = 0;
  /** A whole number, with both ends included. */
  const between = (min: number, max: number) =>
    min +
    (createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE() % (max - min + 1));
  return { between, pick: <Item>(items: Item[]) => at(items, between(0, items.length - 1)) };
}

export type Random = ReturnType<typeof seededRandom>;
