import { aMoment, anEntry, anIdentification, aPet, aReminder, aSettings } from './records';

const DAY_MS = 86_400_000;
const TYPES = ['weight', 'vaccination', 'bath', 'deworming', 'checkup'] as const;
const BREEDS = ['beagle', 'pug', 'border-collie', null];

export const FULL_HOUSEHOLD = {
  pets: 20,
  entries: 5000,
  reminders: 200,
  moments: 1000,
  identifications: 2000,
};

/** Records of ordinary length, shared evenly among the pets. Reminders fall due over 60 days. */
export function household(size: typeof FULL_HOUSEHOLD, now = Date.now()) {
  const id = (kind: string, index: number) => `${kind}-${String(index).padStart(12, '0')}`;
  const daysAgo = (days: number) => new Date(now - (days + 2) * DAY_MS).toISOString().slice(0, 10);
  const make = <T>(kind: keyof typeof size, build: (owned: any, index: number) => T) =>
    Array.from({ length: size[kind] }, (_, index) =>
      build({ id: id(kind, index), petId: id('pets', index % size.pets) }, index),
    );
  const turn = (index: number) => Math.floor(index / size.pets);

  return {
    settings: [aSettings()],
    pets: make('pets', ({ id }, index) =>
      aPet({
        id,
        name: `Pet ${index + 1}`,
        breedId: BREEDS[index % BREEDS.length],
        birthday: daysAgo(400 + 200 * index),
        photoUri: `${id}.jpg`,
        createdAt: index,
      }),
    ),
    entries: make('entries', (owned, index) => {
      const type = TYPES[turn(index) % TYPES.length];
      return anEntry({
        ...owned,
        type,
        date: daysAgo(turn(index)),
        weightKg: type === 'weight' ? 11 + Math.sin(turn(index) / 20) : null,
        notes: 'Seen at the usual practice. Bright and well, with nothing to follow up.',
        createdAt: now - index,
      });
    }),
    reminders: make('reminders', (owned, index) =>
      aReminder({ ...owned, dueAt: now + ((index * 7) % 60) * DAY_MS + DAY_MS / 2 }),
    ),
    moments: make('moments', (owned, index) =>
      aMoment({
        ...owned,
        date: daysAgo(turn(index)),
        caption: 'A long walk by the river, and a longer sleep afterwards.',
        photoUri: `${owned.id}.jpg`,
      }),
    ),
    identifications: make('identifications', ({ id }, index) =>
      anIdentification({ id, photoUri: `${id}.jpg`, createdAt: now - index * DAY_MS }),
    ),
  };
}
