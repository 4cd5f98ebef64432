import type { Species } from '@petbreed/catalog';

/** By urgency, then heading. Each key and id has its wording in the `vet` texts. */
const SIGNS = {
  now: {
    breathing: ['breathing', 'openMouth', 'gums', 'swollenFace'],
    collapse: ['collapse', 'seizure', 'overheating'],
    swallowed: ['medicine', 'poison', 'object', 'lilies', 'fleaProduct'],
    injury: ['bleeding', 'accident', 'wound', 'eye', 'pain'],
    belly: ['noUrine', 'bloat', 'repeatedVomiting', 'notFeeding', 'labour'],
  },
  today: {
    behaviour: ['listless', 'offFood', 'thirst'],
    body: ['lastingVomiting', 'limp', 'soreEye', 'discharge'],
  },
} as const;

export type Urgency = keyof typeof SIGNS;
type Groups = (typeof SIGNS)['now'] & (typeof SIGNS)['today'];
type SignId = Groups[keyof Groups][number];

const SPECIES_OF: Partial<Record<SignId, 'cat'>> = {
  openMouth: 'cat',
  lilies: 'cat',
  fleaProduct: 'cat',
};

/** With no species given, the signs of both. `only` marks a sign of one species. */
export function vetSigns(urgency: Urgency, species?: Species) {
  const groups = Object.entries(SIGNS[urgency]) as [keyof Groups, readonly SignId[]][];
  return groups.map(([group, ids]) => ({
    group,
    signs: ids
      .map((id) => ({ id, only: SPECIES_OF[id] }))
      .filter(({ only }) => !only || !species || only === species),
  }));
}
