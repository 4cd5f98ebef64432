import { describe, expect, it } from 'vitest';
import { breeds, getLook, looks, lookSchema, mixedBreed } from '../src';

const articles = [...breeds, mixedBreed];

describe('looks', () => {
  it('exist for every breed and the mixed-breed dog, and for nothing else', () => {
    expect([...looks.keys()].sort()).toEqual(articles.map(({ id }) => id).sort());
  });

  it('follow the schema', () => {
    for (const [id, look] of looks) expect(lookSchema.safeParse(look).error, id).toBeUndefined();
  });

  it("agree with the breed's species and on whether it has hair", () => {
    for (const { id, species, coat } of breeds) {
      const look = getLook(id)!;
      expect([id, look.species, look.coat === 'hairless']).toEqual([
        id,
        species,
        coat === 'hairless',
      ]);
    }
  });

  it('differ in at least three fields besides the backdrop, even between near relatives', () => {
    const all = [...looks].map(([id, { markings, ...fields }]) => ({
      id,
      traits: {
        ...fields,
        ...Object.fromEntries(
          Object.entries(markings ?? {}).map(([name, colour]) => [`marking ${name}`, colour]),
        ),
        backdrop: '',
      } as Record<string, unknown>,
    }));
    const twins = all.flatMap((a, index) =>
      all
        .slice(0, index)
        .filter((b) => {
          const names = Object.keys({ ...a.traits, ...b.traits });
          return (
            names.filter((name) => String(a.traits[name]) !== String(b.traits[name])).length < 3
          );
        })
        .map((b) => `${a.id} and ${b.id}`),
    );
    expect(twins).toEqual([]);
  });
});
