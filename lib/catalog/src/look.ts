import cats from '../data/looks/cats.json' with { type: 'json' };
import type { Look } from './look-schema';

export * from './look-schema';

/** The look of a dog of no breed. It has no entry among the breeds. */
export const MIXED_DOG_LOOK_ID = 'mixed-breed';

// The tests hold the data to its schema, so the app does not parse it at each launch.
export const looks: ReadonlyMap<string, Look> = new Map(
  Object.entries({ ...cats } as Record<string, Look>),
);

export function getLook(breedId: string): Look | undefined {
  return looks.get(breedId);
}
