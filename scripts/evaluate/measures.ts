import { MIXED_BREED_NAME, type IdentifyResponse } from '@petbreed/contract';
import { acceptedNames, type LabelledPhoto } from '../photos/labelled-photos';

export interface Outcome {
  photo: LabelledPhoto;
  answer: IdentifyResponse;
}

/** The app hides candidates under this. */
const SHOWN_FROM = 0.1;
const STRONG_FROM = 0.8;
const CALIBRATION_BINS = 10;

export const hasBreed = ({ photo }: Outcome) => acceptedNames(photo).length > 0;
export const firstName = ({ answer }: Outcome) => answer.candidates[0]?.name;
export const firstScore = ({ answer }: Outcome) => answer.candidates[0]?.confidence ?? 0;

export const isSpeciesRight = ({ photo, answer }: Outcome) => answer.species === photo.species;

export const isFirstRight = (outcome: Outcome) =>
  acceptedNames(outcome.photo).includes(firstName(outcome) ?? '');

export const isShown = ({ photo, answer }: Outcome) =>
  answer.candidates
    .slice(0, 3)
    .some(
      ({ name, confidence }) => confidence >= SHOWN_FROM && acceptedNames(photo).includes(name),
    );

export const isCalledMix = (outcome: Outcome) => firstName(outcome) === MIXED_BREED_NAME;

/** What the app words as a strong resemblance to one breed. */
export const isGivenOneBreed = (outcome: Outcome) =>
  !isCalledMix(outcome) && firstScore(outcome) >= STRONG_FROM;

export const mean = (values: number[]) => values.reduce((sum, v) => sum + v, 0) / values.length;

export const shareOf = <Item>(items: Item[], holds: (item: Item) => boolean) =>
  items.filter(holds).length / items.length;

export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item)) ?? [];
    group.push(item);
    groups.set(keyOf(item), group);
  }
  return groups;
}

/** The gap between the first candidate's score and how often it is right, averaged over bins. */
export function calibrationError(outcomes: Outcome[]): number {
  const bins = groupBy(outcomes, (outcome) =>
    Math.min(CALIBRATION_BINS - 1, Math.floor(firstScore(outcome) * CALIBRATION_BINS)),
  );
  let error = 0;
  for (const bin of bins.values()) {
    error += Math.abs(shareOf(bin, isFirstRight) - mean(bin.map(firstScore))) * bin.length;
  }
  return error / outcomes.length;
}
