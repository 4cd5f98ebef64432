import { dogSizeClass, getBreed, tipCategorySchema, type Tip } from '@petbreed/catalog';
import { tips } from '@petbreed/catalog/tips';

import { ageBandOn } from './age';
import { dayNumber } from './dates';
import type { Pet } from '../storedFormat';

const PROFILE_FIELDS = ['species', 'sizeClass', 'ageBand', 'coat'] as const;

/** "any" here means unknown, and admits only tips that are tagged "any". */
type CareProfile = Pick<Tip, (typeof PROFILE_FIELDS)[number]>;

export function careProfile(pet: Pet, weightKg: number | undefined, today: string): CareProfile {
  const { species, birthday, breedId } = pet;
  const breed = breedId ? getBreed(breedId) : undefined;
  const sizeByWeight = species === 'dog' && weightKg ? dogSizeClass(weightKg) : 'any';
  const sizeClass = breed?.sizeClass ?? sizeByWeight;
  const ageBand = ageBandOn({ species, sizeClass, birthday }, today);
  return { species, sizeClass, ageBand, coat: breed?.coat ?? 'any' };
}

export const tipsFor = (profile: CareProfile) =>
  tips.filter((tip) =>
    PROFILE_FIELDS.every((field) => tip[field] === 'any' || tip[field] === profile[field]),
  );

const hash = (text: string) =>
  [...text].reduce((sum, character) => (Math.imul(sum, 31) + character.charCodeAt(0)) >>> 0, 0);

/**
 * One tip for each category. The day is added to the hash, not hashed with the id, so that the
 * tips take turns and none shows two days running.
 */
export function dailyTips(pet: Pet, weightKg: number | undefined, today: string): Tip[] {
  const suitable = tipsFor(careProfile(pet, weightKg, today));
  const turn = hash(pet.id) + dayNumber(today);
  return tipCategorySchema.options.flatMap((category) => {
    const choices = suitable.filter((tip) => tip.category === category);
    return choices[turn % choices.length] ?? [];
  });
}
