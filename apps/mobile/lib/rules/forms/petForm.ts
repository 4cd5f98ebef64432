import { getBreed, speciesSchema, type Species } from '@petbreed/catalog';
import { z } from 'zod';

import { addMonths } from '../dates';
import { MAX_AGE_YEARS } from '../limits';
import { NEUTERED_ANSWERS, photoName, SEXES, type Pet } from '../../storedFormat';
import { isDate, optionalText, problem, requiredText } from './fields';

export const earliestBirthday = (today: string) => addMonths(today, -12 * MAX_AGE_YEARS);

/** The breed's id if it is one of this species, and otherwise "", which is Mixed/Unknown. */
const breedWithin = (species: Species, breedId: string) =>
  getBreed(breedId)?.species === species ? breedId : '';

/** `savedBirthday` always stands, so that a pet that has since turned 30 can still be edited. */
export function petForm(today: string, savedBirthday?: string | null) {
  const unchecked = (date: string) => !date || date === savedBirthday;
  return z
    .object({
      name: requiredText('name'),
      species: speciesSchema,
      breedId: z.string(),
      birthday: z
        .string()
        .refine((date) => !date || isDate(date), problem('dateMissing'))
        .refine((date) => unchecked(date) || date <= today, problem('dateInFuture'))
        .refine(
          (date) => unchecked(date) || date >= earliestBirthday(today),
          problem('birthdayTooOld'),
        ),
      sex: z.enum(SEXES),
      neutered: z.enum(NEUTERED_ANSWERS),
      photoUri: z.string().nullable(),
      notes: optionalText('notes'),
    })
    .transform((values) => ({
      ...values,
      breedId: breedWithin(values.species, values.breedId) || null,
      birthday: values.birthday || null,
    }));
}

type PetValues = z.input<ReturnType<typeof petForm>>;
export type PetFields = z.output<ReturnType<typeof petForm>>;

export const petValues = (pet: Partial<Pet> = {}): PetValues => ({
  name: pet.name ?? '',
  species: pet.species ?? 'dog',
  breedId: pet.breedId ?? '',
  birthday: pet.birthday ?? '',
  sex: pet.sex ?? 'unknown',
  neutered: pet.neutered ?? 'unknown',
  photoUri: pet.photoUri ?? null,
  notes: pet.notes ?? '',
});

const optional = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);

/** What "Create pet from this" passes. A link can hold anything, so what is not valid is dropped. */
export const petOriginParams = z
  .object({
    species: speciesSchema.catch('dog'),
    breedId: z.string().catch(''),
    photo: optional(photoName),
    identificationId: optional(z.string()),
  })
  .transform(({ species, breedId, photo, identificationId }) => ({
    species,
    breedId: breedWithin(species, breedId),
    photoUri: photo,
    identificationId,
  }));
