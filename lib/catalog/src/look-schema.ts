import { z } from 'zod';

export const coatColourSchema = z.enum([
  'white',
  'ivory',
  'cream',
  'yellow',
  'wheaten',
  'fawn',
  'sand',
  'apricot',
  'gold',
  'orange',
  'tan',
  'red',
  'rust',
  'chestnut',
  'mahogany',
  'liver',
  'chocolate',
  'seal',
  'brown',
  'taupe',
  'mouse',
  'silver',
  'ash',
  'grey',
  'blue',
  'steel',
  'charcoal',
  'black',
  'pink',
]);

/** A marking is a place or a pattern. The look gives each one that it has a colour. */
export const markingSchema = z.enum([
  'mask',
  'spectacles',
  'cap',
  'tanPoints',
  'pips',
  'blaze',
  'cheeks',
  'openFace',
  'patches',
  'eyePatch',
  'muzzle',
  'beard',
  'headHair',
  'ears',
  'earFur',
  'mane',
  'bib',
  'saddle',
  'body',
  'bodyPatches',
  'spots',
  'flecks',
  'merle',
  'brindle',
  'grizzle',
  'tabby',
  'rosettes',
  'ticked',
  'points',
]);

export const coatTextureSchema = z.enum([
  'hairless',
  'smooth',
  'plush',
  'double',
  'fluffy',
  'long',
  'silky',
  'wavy',
  'shaggy',
  'wiry',
  'curly',
  'corded',
]);

const size = z.enum(['tiny', 'small', 'medium', 'large', 'huge']);

/** A field that may be left out is then medium, plain or absent. */
const shared = {
  earSize: size.optional(),
  earSet: z.enum(['high', 'medium', 'wide', 'low']).optional(),
  coat: coatTextureSchema,
  earCoat: coatTextureSchema.optional(),
  build: z.enum(['slim', 'light', 'medium', 'sturdy', 'massive']),
  colour: coatColourSchema,
  markings: z.partialRecord(markingSchema, coatColourSchema).optional(),
  blazeWidth: z.enum(['stripe', 'snip', 'narrow', 'medium', 'wide']).optional(),
  bibWidth: z.enum(['narrow', 'medium', 'wide']).optional(),
  eyeColour: z.enum(['dark', 'brown', 'amber', 'gold', 'copper', 'green', 'aqua', 'blue', 'odd']),
  eyeShape: z.enum(['almond', 'round', 'slanted', 'drooping']).optional(),
  eyeSize: size.optional(),
  nose: z.enum(['black', 'slate', 'brown', 'flesh', 'brick', 'pink']).optional(),
  backdrop: z.enum(['teal', 'sky', 'sage', 'sand', 'plum', 'rose']),
};

const dogLookSchema = z.strictObject({
  species: z.literal('dog'),
  skull: z.enum(['narrow', 'wedge', 'medium', 'domed', 'broad', 'square', 'round', 'apple', 'egg']),
  muzzle: z.enum([
    'flat',
    'pushed',
    'blunt',
    'tiny',
    'short',
    'medium',
    'tapered',
    'square',
    'deep',
    'long',
    'needle',
  ]),
  ears: z.enum([
    'prick',
    'bat',
    'butterfly',
    'tipped',
    'rose',
    'button',
    'drop',
    'hound',
    'spaniel',
  ]),
  beard: z.enum(['short', 'round', 'square', 'long']).optional(),
  headHair: z
    .enum(['tousled', 'mop', 'fringe', 'forelock', 'parted', 'bow', 'pompom', 'crest', 'tuft'])
    .optional(),
  features: z
    .array(
      z.enum([
        'panting',
        'blueTongue',
        'wrinkles',
        'folds',
        'dewlap',
        'underbite',
        'brows',
        'mane',
      ]),
    )
    .optional(),
  ...shared,
});

const catLookSchema = z.strictObject({
  species: z.literal('cat'),
  skull: z.enum(['narrow', 'wedge', 'medium', 'square', 'round']),
  muzzle: z.enum(['flat', 'short', 'medium', 'square', 'long']),
  ears: z.enum(['prick', 'bat', 'folded', 'curled']),
  features: z.array(z.enum(['wrinkles', 'mane', 'lynxTips'])).optional(),
  ...shared,
});

/** What a typical animal of a breed looks like, from the shoulders up. */
export const lookSchema = z.discriminatedUnion('species', [dogLookSchema, catLookSchema]);

export type Look = z.infer<typeof lookSchema>;
export type DogLook = z.infer<typeof dogLookSchema>;
export type CatLook = z.infer<typeof catLookSchema>;
export type CoatColour = z.infer<typeof coatColourSchema>;
export type CoatTexture = z.infer<typeof coatTextureSchema>;
export type Marking = z.infer<typeof markingSchema>;
