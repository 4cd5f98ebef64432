import { getLook, type Breed, type Look, type Range } from '@petbreed/catalog';

/**
 * Each look's place on a line, where 100 points is a difference that nobody could miss.
 * Neighbouring looks are closer than `NOTICEABLE`, since single animals vary by that much.
 */
const LOOK_SCALES = {
  ears: {
    prick: 0,
    bat: 20,
    butterfly: 30,
    tipped: 45,
    rose: 60,
    button: 70,
    curled: 90,
    drop: 90,
    hound: 110,
    folded: 120,
    spaniel: 130,
  } satisfies Record<Look['ears'], number>,
  muzzle: {
    flat: 0,
    pushed: 15,
    blunt: 35,
    tiny: 40,
    short: 45,
    medium: 65,
    square: 65,
    tapered: 70,
    deep: 80,
    long: 90,
    needle: 110,
  } satisfies Record<Look['muzzle'], number>,
  skull: {
    narrow: 0,
    wedge: 10,
    medium: 25,
    domed: 30,
    apple: 45,
    round: 45,
    broad: 45,
    square: 50,
    egg: 110,
  } satisfies Record<Look['skull'], number>,
  build: { slim: 0, light: 15, medium: 30, sturdy: 45, massive: 65 },
  texture: {
    smooth: 0,
    plush: 15,
    double: 25,
    fluffy: 35,
    long: 40,
    silky: 45,
    wavy: 55,
    shaggy: 65,
    wiry: 80,
    curly: 100,
    corded: 130,
  },
  length: { hairless: -80, short: 0, medium: 35, long: 70 },
  beard: { none: 0, bearded: 70 },
  pattern: { other: 0, ticked: 30, points: 55, spotted: 80 },
};
const NOTICEABLE = 20;

/** What twice the figure is worth. Height varies less than weight, so it counts for more. */
const DOUBLING = { weight: 100, height: 150 };

type Figure = keyof typeof DOUBLING;
type LookAspect = keyof typeof LOOK_SCALES;

/** A look and its value, such as `ears.drop`. */
type Trait = {
  [Aspect in LookAspect]: `${Aspect}.${keyof (typeof LOOK_SCALES)[Aspect] & string}`;
}[LookAspect];

export type Pair<Item = Breed> = readonly [Item, Item];

export type Difference =
  { aspect: Figure; points: number } | { aspect: LookAspect; points: number; traits: Pair<Trait> };

function figureDifference(aspect: Figure, a: Range, b: Range): Difference[] {
  const middle = ({ min, max }: Range) => (min + max) / 2;
  const overlap = Math.min(a.max, b.max) - Math.max(a.min, b.min);
  // A figure tells nothing if most animals of one breed would also pass for the other.
  if (overlap > Math.min(a.max - a.min, b.max - b.min) / 2) return [];
  return [{ aspect, points: DOUBLING[aspect] * Math.abs(Math.log2(middle(a) / middle(b))) }];
}

/** Colours vary within a breed, so only the few patterns that mark one out are compared. */
function patternOf({ markings = {} }: Look) {
  if (markings.rosettes ?? markings.spots) return 'spotted';
  if (markings.points) return 'points';
  return markings.ticked ? 'ticked' : 'other';
}

type Looks = { [Aspect in LookAspect]?: keyof (typeof LOOK_SCALES)[Aspect] };

function looksOf(breed: Breed): Looks {
  const look = getLook(breed.id);
  if (!look) return { length: breed.coat };
  return {
    ears: look.ears,
    muzzle: look.muzzle,
    skull: look.skull,
    build: look.build,
    texture: look.coat === 'hairless' ? undefined : look.coat,
    length: breed.coat,
    beard: 'beard' in look && look.beard ? 'bearded' : 'none',
    pattern: patternOf(look),
  };
}

function lookDifference(aspect: LookAspect, a: Looks, b: Looks): Difference[] {
  const scale: Record<string, number> = LOOK_SCALES[aspect];
  const [first, second] = [a[aspect], b[aspect]];
  if (!first || !second) return [];
  const points = Math.abs((scale[first] ?? 0) - (scale[second] ?? 0));
  const traits = [`${aspect}.${first}`, `${aspect}.${second}`] as [Trait, Trait];
  return points >= NOTICEABLE ? [{ aspect, points, traits }] : [];
}

/** What tells two breeds apart, the largest difference first. What they share is left out. */
export function differencesOf([a, b]: Pair): Difference[] {
  const [looksOfA, looksOfB] = [looksOf(a), looksOf(b)];
  return [
    ...figureDifference('weight', a.weightKg, b.weightKg),
    ...figureDifference('height', a.heightCm, b.heightCm),
    ...(Object.keys(LOOK_SCALES) as LookAspect[]).flatMap((aspect) =>
      lookDifference(aspect, looksOfA, looksOfB),
    ),
  ].sort((first, second) => second.points - first.points);
}

/** Every two of the breeds, keeping their order. */
export const pairsOf = (breeds: Breed[]): Pair[] =>
  breeds.flatMap((first, index) => breeds.slice(index + 1).map((second): Pair => [first, second]));
