import type { Species } from '@petbreed/catalog';

/** Each id has its wording in the `vet` texts. `only` marks a sign of one species. */
const SIGNS = {
  now: [
    { id: 'breathing' },
    { id: 'openMouth', only: 'cat' },
    { id: 'gums' },
    { id: 'collapse' },
    { id: 'seizure' },
    { id: 'bleeding' },
    { id: 'noUrine' },
    { id: 'bloat', only: 'dog' },
    { id: 'poison' },
    { id: 'lilies', only: 'cat' },
    { id: 'overheating' },
    { id: 'accident' },
    { id: 'pain' },
    { id: 'repeatedVomiting' },
    { id: 'notFeeding' },
  ],
  today: [
    { id: 'thirst' },
    { id: 'offFood', only: 'cat' },
    { id: 'lastingVomiting' },
    { id: 'limp' },
    { id: 'soreEye' },
  ],
} as const;

export type Urgency = keyof typeof SIGNS;

interface VetSign {
  id: (typeof SIGNS)[Urgency][number]['id'];
  only?: Species;
}

/** With no species given, the signs of both. */
export function vetSigns(urgency: Urgency, species?: Species): VetSign[] {
  const signs: readonly VetSign[] = SIGNS[urgency];
  return signs.filter(({ only }) => !only || !species || only === species);
}
