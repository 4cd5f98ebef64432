import { z } from 'zod';

import { dateUpTo, optionalText, problem } from './fields';

export const momentForm = (today: string, savedDate?: string) =>
  z
    .object({
      photoUri: z.string().nullable(),
      caption: optionalText('caption'),
      date: dateUpTo(today, savedDate),
      milestone: z.boolean(),
    })
    .refine(({ photoUri, caption }) => photoUri || caption, problem('momentEmpty', 'caption'));
