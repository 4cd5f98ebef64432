import { z } from 'zod';

export const speciesSchema = z.enum(['cat', 'dog']);
export const sizeClassSchema = z.enum(['small', 'medium', 'large', 'giant']);
export const coatSchema = z.enum(['short', 'medium', 'long', 'hairless']);
export const ageBandSchema = z.enum(['young', 'adult', 'senior']);
export const tipCategorySchema = z.enum(['feeding', 'grooming', 'exercise', 'coat']);

const text = z.string().min(1);
const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const wildcard = z.literal('any');
const range = z
  .strictObject({ min: z.number().positive(), max: z.number().positive() })
  .refine(({ min, max }) => min < max, 'min must be below max');

/** The words of an article, in one language. */
export const breedTextSchema = z.strictObject({
  name: text,
  aliases: z.array(text),
  traits: text,
  temperament: z.array(text).min(3).max(4),
  careTips: z.array(text).min(3).max(4),
});

export const breedSchema = breedTextSchema.extend({
  id: slug,
  species: speciesSchema,
  sizeClass: sizeClassSchema,
  weightKg: range,
  heightCm: range,
  lifespanYears: range,
  exercise: z.enum(['low', 'moderate', 'high']),
  coat: coatSchema,
});

export const tipSchema = z.strictObject({
  id: slug,
  category: tipCategorySchema,
  species: speciesSchema.or(wildcard),
  sizeClass: sizeClassSchema.or(wildcard),
  ageBand: ageBandSchema.or(wildcard),
  coat: coatSchema.or(wildcard),
  text,
});

export type Species = z.infer<typeof speciesSchema>;
export type SizeClass = z.infer<typeof sizeClassSchema>;
export type Coat = z.infer<typeof coatSchema>;
export type AgeBand = z.infer<typeof ageBandSchema>;
export type TipCategory = z.infer<typeof tipCategorySchema>;
export type Range = z.infer<typeof range>;
export type Breed = z.infer<typeof breedSchema>;
export type BreedText = z.infer<typeof breedTextSchema>;
/** A page of the encyclopedia: a breed's, or the one on mixed-breed dogs, which has no figures. */
export type Article = BreedText & Pick<Breed, 'id' | 'species'>;
export type Tip = z.infer<typeof tipSchema>;

export const isBreed = (article: Article): article is Breed => 'sizeClass' in article;

/** The look-ups that search and lookalikes are built on. */
export interface Catalogue {
  /** Every breed, A to Z in English. */
  breeds: readonly Breed[];
  getBreed: (id: string) => Breed | undefined;
  breedText: (article: Article, language: string) => BreedText;
  /** The breed of this species that has exactly this name or alias, in either language. */
  matchBreed: (species: Species, name: string) => Breed | undefined;
}
