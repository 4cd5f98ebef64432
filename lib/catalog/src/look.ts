import cats from '../data/looks/cats.json' with { type: 'json' };
import companions from '../data/looks/companions.json' with { type: 'json' };
import guardians from '../data/looks/guardians.json' with { type: 'json' };
import gundogs from '../data/looks/gundogs.json' with { type: 'json' };
import herding from '../data/looks/herding.json' with { type: 'json' };
import hounds from '../data/looks/hounds.json' with { type: 'json' };
import spitzes from '../data/looks/spitzes.json' with { type: 'json' };
import terriers from '../data/looks/terriers.json' with { type: 'json' };
import type { Look } from './look-schema';

export * from './look-schema';

const groups = [cats, companions, guardians, gundogs, herding, hounds, spitzes, terriers];

// The tests hold the data to its schema, so the app does not parse it at each launch.
export const looks: ReadonlyMap<string, Look> = new Map(
  groups.flatMap((group) => Object.entries(group as Record<string, Look>)),
);

export function getLook(breedId: string): Look | undefined {
  return looks.get(breedId);
}
