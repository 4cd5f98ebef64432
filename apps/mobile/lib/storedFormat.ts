import { speciesSchema } from '@petbreed/catalog';
import { z } from 'zod';

// These schemas are stored format 2. They check shape only: limits on what may be typed
// live with the forms, so that tightening one can never make a saved record unreadable.

export const REMINDER_TYPES = [
  'vaccination',
  'deworming',
  'checkup',
  'bath',
  'nail_trim',
  'neuter',
  'other',
] as const;
export const ENTRY_TYPES = [
  'vaccination',
  'deworming',
  'checkup',
  'bath',
  'nail_trim',
  'weight',
  'neuter',
  'other',
] as const;
export const REPEAT_UNITS = ['none', 'day', 'week', 'month'] as const;
export const SEXES = ['male', 'female', 'unknown'] as const;
export const NEUTERED_ANSWERS = ['yes', 'no', 'unknown'] as const;
export const UNITS = ['kg', 'lb'] as const;

const id = z.string().min(1);
const timestamp = z.number().min(-8.64e15).max(8.64e15);
const isoDate = z.iso.date();
export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
/** A file name in the photo store, never a path: the iOS document path changes on update. */
export const photoName = z.string().regex(/^[\w-]+\.jpg$/);
/** The file beside a photo that holds it in full detail, for the gallery. No record names it. */
export const fullSizeName = (name: string) => `full-${name}`;

const petSchema = z.object({
  id,
  name: z.string(),
  species: speciesSchema,
  breedId: id.nullable(),
  birthday: isoDate.nullable(),
  sex: z.enum(SEXES),
  neutered: z.enum(NEUTERED_ANSWERS),
  photoUri: photoName.nullable(),
  notes: z.string(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const healthEntrySchema = z.object({
  id,
  petId: id,
  type: z.enum(ENTRY_TYPES),
  date: isoDate,
  title: z.string(),
  weightKg: z.number().positive().nullable(),
  notes: z.string(),
  createdAt: timestamp,
});

const reminderSchema = z.object({
  id,
  petId: id,
  type: z.enum(REMINDER_TYPES),
  title: z.string(),
  dueAt: timestamp,
  /** The date of this turn, which `dueAt` no longer tells in another time zone. Format 1 had none. */
  anchorDate: isoDate.optional(),
  /** The day of the month that was meant, which a short month must not move. */
  anchorDay: z.int().min(1).max(31),
  /** The time of day that was meant, as "09:30", which a clock change must not move. */
  anchorTime: clockTime,
  repeatUnit: z.enum(REPEAT_UNITS),
  repeatEvery: z.int().min(1),
  enabled: z.boolean(),
  notificationId: id.nullable(),
  lastDoneAt: timestamp.nullable(),
});

const growthMomentSchema = z.object({
  id,
  petId: id,
  date: isoDate,
  caption: z.string(),
  photoUri: photoName.nullable(),
  milestone: z.boolean(),
});

const identificationSchema = z.object({
  id,
  photoUri: photoName,
  species: speciesSchema.or(z.literal('none')),
  candidates: z.array(
    z.object({ breedId: id.nullable(), name: z.string(), confidence: z.number().min(0).max(1) }),
  ),
  createdAt: timestamp,
  petId: id.nullable(),
});

/** The id of the record in a collection that holds at most one. */
export const ONLY = 'only';

const settingsSchema = z.object({
  id: z.literal(ONLY),
  onboarded: z.boolean(),
  units: z.enum(UNITS),
  /** A language code, or "system" to follow the phone. */
  language: z.string(),
});

export const collectionSchemas = {
  settings: settingsSchema,
  pets: petSchema,
  entries: healthEntrySchema,
  reminders: reminderSchema,
  moments: growthMomentSchema,
  identifications: identificationSchema,
  /** The photo that waits to be identified. */
  pendingPhotos: z.object({ id: z.literal(ONLY), photoUri: photoName }),
  /** A form that opened the camera or library, behind which Android may destroy the app. */
  formDrafts: z.object({
    id: z.literal(ONLY),
    pathname: z.string(),
    params: z.record(z.string(), z.string()),
    values: z.record(z.string(), z.union([z.string(), z.boolean(), z.null()])),
  }),
  // A deletion is noted before it starts, so that the next launch can finish it.
  petsToDelete: z.object({ id }),
  photosToDelete: z.object({ id: photoName }),
  /** Delete all data. */
  erasures: z.object({ id: z.literal(ONLY) }),
};

export type Collection = keyof typeof collectionSchemas;
export type RecordOf<C extends Collection> = z.infer<(typeof collectionSchemas)[C]>;
export type Records = { [C in Collection]: RecordOf<C>[] };

export type Pet = RecordOf<'pets'>;
export type HealthEntry = RecordOf<'entries'>;
export type Reminder = RecordOf<'reminders'>;
export type GrowthMoment = RecordOf<'moments'>;
export type Identification = RecordOf<'identifications'>;
export type Candidate = Identification['candidates'][number];
export type Settings = RecordOf<'settings'>;
export type FormDraft = RecordOf<'formDrafts'>;
export type EntryType = HealthEntry['type'];
export type Units = Settings['units'];

export const COLLECTIONS = Object.keys(collectionSchemas) as Collection[];

export const noRecords = (): Records => ({
  settings: [],
  pets: [],
  entries: [],
  reminders: [],
  moments: [],
  identifications: [],
  pendingPhotos: [],
  formDrafts: [],
  petsToDelete: [],
  photosToDelete: [],
  erasures: [],
});

/** Replaces the records that share an id with a changed one, and appends the new ones. */
export function upsert<T extends { id: string }>(list: readonly T[], changed: readonly T[]): T[] {
  const waiting = new Map(changed.map((record) => [record.id, record]));
  const kept = list.map((record) => {
    const replacement = waiting.get(record.id);
    if (replacement) waiting.delete(record.id);
    return replacement ?? record;
  });
  return [...kept, ...waiting.values()];
}
