import { z } from 'zod';

import { WEIGHT_KG } from '../limits';
import { ENTRY_TYPES, type HealthEntry, type Units } from '../../storedFormat';
import { formatWeightValue, fromKg, parseDecimal, toKg } from '../units';
import { dateUpTo, isDate, optionalText, problem, requiredText } from './fields';

/** Rounded inwards, so that a limit is itself accepted when it is typed. */
export const weightLimits = (units: Units) => ({
  min: Math.ceil(fromKg(WEIGHT_KG.min, units) * 100) / 100,
  max: Math.floor(fromKg(WEIGHT_KG.max, units) * 100) / 100,
});

interface Context {
  today: string;
  units: Units;
  locale: string;
  birthday?: string | null;
  /** The entry that is being edited. */
  saved?: HealthEntry;
}

export function entryForm({ today, units, locale, birthday, saved }: Context) {
  const savedKg = saved?.weightKg;
  function readKg(text: string) {
    // The field shows a rounded figure. Left alone, it must not round what is stored.
    if (savedKg && text === formatWeightValue(savedKg, units, locale)) return savedKg;
    const value = parseDecimal(text);
    return value === null ? null : toKg(value, units);
  }

  return z
    .object({
      type: z.enum(ENTRY_TYPES),
      date: dateUpTo(today, saved?.date).refine(
        (date) => !birthday || !isDate(date) || date >= birthday || date === saved?.date,
        problem('dateBeforeBirth'),
      ),
      title: requiredText('title'),
      weight: z.string(),
      notes: optionalText('notes'),
    })
    .superRefine(({ type, weight }, context) => {
      if (type !== 'weight') return;
      const kg = readKg(weight);
      if (kg !== null && kg >= WEIGHT_KG.min && kg <= WEIGHT_KG.max) return;
      const message = kg === null ? 'weightNotNumber' : 'weightOutOfRange';
      context.addIssue({ code: 'custom', ...problem(message, 'weight') });
    })
    .transform(({ weight, ...fields }) => ({
      ...fields,
      weightKg: fields.type === 'weight' ? readKg(weight) : null,
    }));
}

export type EntryFields = z.output<ReturnType<typeof entryForm>>;
