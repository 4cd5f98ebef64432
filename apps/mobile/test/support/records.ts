import type {
  GrowthMoment,
  HealthEntry,
  Identification,
  Pet,
  Reminder,
  Settings,
} from '../../lib/storedFormat';

const builder =
  <T>(defaults: T) =>
  (fields: Partial<T> = {}): T => ({ ...defaults, ...fields });

/** A local time, such as "2027-01-31 09:00". */
export const at = (text: string) => new Date(text.replace(' ', 'T')).getTime();

export const aSettings = builder<Settings>({
  id: 'only',
  onboarded: true,
  units: 'kg',
  language: 'system',
});

export const aPet = builder<Pet>({
  id: 'rex',
  name: 'Rex',
  species: 'dog',
  breedId: null,
  birthday: null,
  sex: 'unknown',
  neutered: 'unknown',
  photoUri: null,
  notes: '',
  createdAt: 1,
  updatedAt: 1,
});

export const anEntry = builder<HealthEntry>({
  id: 'entry',
  petId: 'rex',
  type: 'checkup',
  date: '2024-03-01',
  title: 'Yearly check',
  weightKg: null,
  notes: '',
  createdAt: 1,
});

export const aWeighing = (date: string, weightKg: number, fields: Partial<HealthEntry> = {}) =>
  anEntry({ id: `weight-${date}`, type: 'weight', title: 'Weight', date, weightKg, ...fields });

export const aReminder = (fields: Partial<Reminder> & { dueAt: number }): Reminder => ({
  id: 'reminder',
  petId: 'rex',
  type: 'deworming',
  title: 'Worming tablet',
  anchorDay: new Date(fields.dueAt).getDate(),
  anchorTime: new Date(fields.dueAt).toTimeString().slice(0, 5),
  repeatUnit: 'none',
  repeatEvery: 1,
  enabled: true,
  notificationId: null,
  lastDoneAt: null,
  ...fields,
});

export const aMoment = builder<GrowthMoment>({
  id: 'moment',
  petId: 'rex',
  date: '2024-03-01',
  caption: 'First swim',
  photoUri: null,
  milestone: false,
});

export const anIdentification = builder<Identification>({
  id: 'result',
  photoUri: 'result.jpg',
  species: 'dog',
  candidates: [
    { breedId: 'beagle', name: 'Beagle', confidence: 0.7213 },
    { breedId: 'basset-hound', name: 'Basset Hound', confidence: 0.1812 },
    { breedId: 'american-foxhound', name: 'American Foxhound', confidence: 0.1004 },
  ],
  createdAt: 1,
  petId: null,
});
