import {
  coatColourSchema,
  coatTextureSchema,
  looks,
  markingSchema,
  type Look,
} from '@petbreed/catalog';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { drawPortrait } from '../src';

const beagle = looks.get('beagle')!;

/** A cross of two breeds' looks, in any coat and markings. */
const anyLook = fc
  .record({
    species: fc.constantFrom('cat', 'dog'),
    parents: fc.tuple(fc.nat(), fc.nat()),
    coat: fc.constantFrom(...coatTextureSchema.options),
    markings: fc.dictionary(
      fc.constantFrom(...markingSchema.options),
      fc.constantFrom(...coatColourSchema.options),
      { maxKeys: 4 },
    ),
  })
  .map(({ species, parents, coat, markings }) => {
    const kin = [...looks.values()].filter((look) => look.species === species);
    const [a, b] = parents.map((index) => kin[index % kin.length]);
    return { ...a, ...b, skull: a.skull, ears: a.ears, coat, markings } as Look;
  });

describe('drawPortrait', () => {
  it('gives the same drawing for the same seed, and another for another', () => {
    expect(drawPortrait(beagle, 'a')).toBe(drawPortrait(beagle, 'a'));
    expect(drawPortrait(beagle, 'a')).not.toBe(drawPortrait(beagle, 'b'));
  });

  it('draws any mixture of parts with real numbers, colours and references', () => {
    const property = fc.property(anyLook, fc.string(), (look, seed) => {
      const svg = drawPortrait(look, seed);
      expect(svg).not.toMatch(/NaN|Infinity|undefined|fill="(?!#[0-9a-fA-F]{6}")/);
      for (const [, id] of svg.matchAll(/(?:url\(|href=")#(\w+)/g))
        expect(svg).toContain(`id="${id}"`);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  }, 30_000);
});
