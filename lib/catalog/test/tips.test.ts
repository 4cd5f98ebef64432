import { describe, expect, test } from 'vitest';
import spanishTexts from '../data/tips.es.json' with { type: 'json' };
import {
  ageBandSchema,
  coatSchema,
  sizeClassSchema,
  speciesSchema,
  tipCategorySchema,
  tipSchema,
  type Tip,
} from '../src';
import { tips, tipText } from '../src/tips';
import { DOSE, repeated, SPAIN_ONLY } from './text-checks';

const FIELDS = ['species', 'sizeClass', 'ageBand', 'coat'] as const;
type Profile = Record<(typeof FIELDS)[number], string>;

// "any" in a profile stands for unknown, and so meets only tips tagged "any".
const profiles: Profile[] = speciesSchema.options.flatMap((species) =>
  ['any', ...sizeClassSchema.options].flatMap((sizeClass) =>
    ['any', ...ageBandSchema.options].flatMap((ageBand) =>
      ['any', ...coatSchema.options].map((coat) => ({ species, sizeClass, ageBand, coat })),
    ),
  ),
);
const tipsFor = (profile: Profile) =>
  tips.filter((tip) => FIELDS.every((field) => [profile[field], 'any'].includes(tip[field])));
const idsWhere = (isWrong: (tip: Tip) => boolean) => tips.filter(isWrong).map((tip) => tip.id);

describe('the tips', () => {
  test('number at least 130 and fit the schema', () => {
    expect(tips.length).toBeGreaterThanOrEqual(130);
    expect(tips.map((tip) => tipSchema.parse(tip))).toEqual(tips);
  });

  test('are sorted by id, and repeat no id or text', () => {
    const ids = tips.map((tip) => tip.id);
    expect(ids).toEqual(ids.toSorted());
    expect(repeated(ids)).toEqual([]);
    expect(repeated(tips.map((tip) => tip.text))).toEqual([]);
  });

  test.each(['en', 'es'])('are one or two sentences without doses in %s', (language) => {
    expect(idsWhere((tip) => !/^([^.!?]+[.!?]){1,2}$/.test(tipText(tip, language)))).toEqual([]);
    expect(idsWhere((tip) => DOSE.test(tipText(tip, language)))).toEqual([]);
  });
});

describe('who sees what', () => {
  test.each(tipCategorySchema.options)('every profile has two or more %s tips', (category) => {
    const count = (profile: Profile) =>
      tipsFor(profile).filter((tip) => tip.category === category).length;
    expect(profiles.filter((profile) => count(profile) < 2)).toEqual([]);
  });

  test.each([
    ['dog', 'sizeClass', sizeClassSchema.options],
    ['dog', 'ageBand', ageBandSchema.options],
    ['dog', 'coat', coatSchema.options],
    ['cat', 'ageBand', ageBandSchema.options],
    ['cat', 'coat', coatSchema.options],
  ] as const)('each %s %s has three or more tips of its own', (species, field, values) => {
    const count = (value: string) =>
      tips.filter((tip) => tip.species === species && tip[field] === value).length;
    expect(values.filter((value) => count(value) < 3)).toEqual([]);
  });

  test('a light puppy, which may grow large, gets no tips for small or medium dogs', () => {
    const forLightDogs = (tip: Tip) =>
      tip.species !== 'cat' && ['small', 'medium'].includes(tip.sizeClass);
    expect(
      idsWhere((tip) => forLightDogs(tip) && !['adult', 'senior'].includes(tip.ageBand)),
    ).toEqual([]);
  });

  test('nobody is told to brush or comb a hairless pet', () => {
    expect(
      idsWhere((tip) => ['any', 'hairless'].includes(tip.coat) && /brush|comb/i.test(tip.text)),
    ).toEqual([]);
  });

  test.each([
    [/pupp(y|ies)/i, { species: 'dog', ageBand: 'young' }],
    [/kitten/i, { species: 'cat', ageBand: 'young' }],
    [/\bold(er)? (dog|cat|giant)/i, { ageBand: 'senior' }],
    [/your (\w+ )?dog/i, { species: 'dog' }],
    [/your (\w+ )?cat/i, { species: 'cat' }],
  ])('a tip that says %s is tagged %o', (words, tags) => {
    const matching = tips.filter((tip) => words.test(tip.text));
    expect(matching).not.toEqual([]);
    for (const tip of matching) expect(tip).toMatchObject(tags);
  });
});

describe('languages', () => {
  test('every tip, and nothing else, has a Spanish text of its own', () => {
    expect(Object.keys(spanishTexts)).toEqual(tips.map((tip) => tip.id));
    expect(repeated(Object.values(spanishTexts))).toEqual([]);
    expect(idsWhere((tip) => tipText(tip, 'es') === tip.text)).toEqual([]);
  });

  test('the Spanish suits Latin America too', () => {
    expect(idsWhere((tip) => SPAIN_ONLY.test(tipText(tip, 'es')))).toEqual([]);
  });

  test('a regional tag gets its language, and any other language gets English', () => {
    const tip = tips[0]!;
    expect(tipText(tip, 'es-MX')).toBe(tipText(tip, 'es'));
    expect(tipText(tip, 'en-GB')).toBe(tip.text);
    expect(tipText(tip, 'fr')).toBe(tip.text);
  });
});
