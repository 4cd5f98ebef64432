import { z } from 'zod';

import { MAX_LENGTH } from '../limits';

/** Each problem has a message under `forms.problem`. */
export type Problem =
  | `${keyof typeof MAX_LENGTH}TooLong`
  | 'nameMissing'
  | 'titleMissing'
  | 'dateMissing'
  | 'timeMissing'
  | 'dateInFuture'
  | 'dateBeforeBirth'
  | 'dateBeforeDose'
  | 'birthdayTooOld'
  | 'weightNotNumber'
  | 'weightOutOfRange'
  | 'repeatOutOfRange'
  | 'momentEmpty';

export const problem = (message: Problem, field?: string) => ({
  message,
  path: field ? [field] : [],
});

/** Counts characters rather than UTF-16 units, and an accented letter once however it was typed. */
const lengthOf = (text: string) => [...text.normalize('NFC')].length;

/** Besides spaces and controls: joiners, direction marks, variation selectors and fillers. */
const NOTHING_TO_SEE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

export const optionalText = (field: keyof typeof MAX_LENGTH) =>
  z
    .string()
    .overwrite((text) => (NOTHING_TO_SEE.test(text) ? '' : text.trim()))
    .refine((text) => lengthOf(text) <= MAX_LENGTH[field], problem(`${field}TooLong`));

export const requiredText = (field: 'name' | 'title') =>
  optionalText(field).refine((text) => text !== '', problem(`${field}Missing`));

const isoDate = z.iso.date();

/** A browser's date field lets through half-typed years, such as 0020. */
export const isDate = (text: string) => isoDate.safeParse(text).success && text >= '1900';

export const requiredDate = z.string().refine(isDate, problem('dateMissing'));

/** A `saved` date always stands: travelling west can put it in tomorrow. */
export const dateUpTo = (today: string, saved?: string) =>
  requiredDate.refine((date) => date <= today || date === saved, problem('dateInFuture'));
