import type { StoredHead } from '@petbreed/server/recognition/head';
import { storeLinear } from '@petbreed/server/recognition/linear';
import { dot, scale } from '@petbreed/server/recognition/vectors';
import type { NamedClass } from './classes';
import type { EmbeddedPhoto } from './embed-photos';
import type { EmbedTexts } from './embed-texts';
import { meanRow, plus, type Matrix } from './matrix';
import { refine, uncentred } from './softmax-regression';

const list = (text: string) => text.split(/,\s/);

/** What the photo sets have few or none of is described in words. */
const SUBJECTS = {
  dog: list('dog, newborn puppy, baby puppy, two-week-old puppy, tiny puppy on a blanket'),
  cat: list('cat, newborn kitten, baby kitten, two-week-old kitten, tiny kitten on a blanket'),
  none: list(`mop, string mop head, fur rug, shaggy carpet, sheepskin, fur coat, fluffy blanket, wig,
ball of wool, feather duster, pompom, fluffy slippers, furry cushion, towel, hay bale, bread roll,
muffin, fried chicken, plush toy, teddy bear, statue, person, baby, car, room, landscape, plant,
document, screenshot, wolf, fox, coyote, hyena, lion, tiger, leopard, lynx, cougar, bear, rabbit,
hamster, guinea pig, rat, ferret, raccoon, squirrel, sheep, goat, alpaca, pig, cow, horse, deer,
monkey, seal, bird`),
};
const SPECIES = ['dog', 'cat', 'none'] as const;

const NAME_WEIGHT = 130;
const PULL = 0.01;
/** Taken off the first logits of "none": a tiny, blind thing is far likelier a kitten than a ferret. */
const NONE_HANDICAP = 3;

/**
 * Fits the chance of a dog, a cat or neither, each as the sum over its subjects. Every breed is a
 * subject, so that a mop is weighed against a Komondor and not just against the average dog.
 */
export async function fitSpecies(
  breeds: Record<'dog' | 'cat', NamedClass[]>,
  photos: EmbeddedPhoto[],
  embed: EmbedTexts,
): Promise<StoredHead['species']> {
  const described: Record<(typeof SPECIES)[number], Matrix> = {
    dog: breeds.dog.map(({ expected }) => expected),
    cat: breeds.cat.map(({ expected }) => expected),
    none: [],
  };
  for (const species of SPECIES) {
    for (const subject of SUBJECTS[species]) {
      described[species].push(await embed([`a photo of a ${subject}.`, subject]));
    }
  }
  const subjects = SPECIES.flatMap((species) =>
    described[species].map((expected) => ({ species, row: scale(expected, NAME_WEIGHT) })),
  );

  const centre = meanRow(photos.map(({ embedding }) => embedding));
  const start = {
    rows: subjects.map(({ row }) => row),
    // Dogs have five times the cats' subjects, which must not make a dog five times as likely.
    bias: Float32Array.from(
      subjects,
      ({ species, row }) =>
        dot(row, centre) -
        Math.log(described[species].length) -
        (species === 'none' ? NONE_HANDICAP : 0),
    ),
  };
  const examples = photos.map((photo) => ({
    features: plus(photo.embedding, centre, -1),
    classes: subjects.flatMap(({ species }, index) => (species === photo.species ? [index] : [])),
  }));
  return {
    counts: { dog: described.dog.length, cat: described.cat.length },
    layer: storeLinear(uncentred(await refine(start, examples, PULL), centre)),
  };
}
