import { basename } from 'node:path';
import { breeds } from '@petbreed/catalog';
import { MIXED_BREED_NAME } from '@petbreed/contract';
import { IMAGENET_BREEDS } from '../baseline/imagenet-breeds';
import { table } from '../command-line';
import { acceptedNames, type LabelledPhoto } from '../photos/labelled-photos';
import {
  calibrationError,
  firstName,
  firstScore,
  groupBy,
  hasBreed,
  isFirstRight,
  isShown,
  isSpeciesRight,
  isCalledMix,
  isGivenOneBreed,
  shareOf,
  type Outcome,
} from './measures';
import { POPULAR_DOGS } from './popular-dogs';

const FEW_TRAINING_PHOTOS = 20;
const IMAGENET_NAMES = new Set(IMAGENET_BREEDS.map(({ name }) => name));

export const percent = (share: number) =>
  Number.isNaN(share) ? '–' : `${(share * 100).toFixed(1)}%`;

function accuracyRow([label, outcomes]: [string, Outcome[]]) {
  const withBreed = outcomes.filter(hasBreed);
  const dogs = outcomes.filter(({ photo }) => photo.species === 'dog');
  return [
    label,
    outcomes.length,
    percent(shareOf(withBreed, isFirstRight)),
    percent(shareOf(withBreed, isShown)),
    percent(shareOf(outcomes, isSpeciesRight)),
    percent(shareOf(dogs, isCalledMix)),
    percent(shareOf(dogs, isGivenOneBreed)),
  ];
}

const accuracyTable = (title: string, subsets: [string, Outcome[]][]) =>
  table(
    [title, 'Count', 'First', 'Shown', 'Species', 'Dogs called a mix', 'Or one breed at 0.80'],
    subsets.map(accuracyRow),
  );

/** ImageNet models were trained on the `stanford` photos, so those flatter the baseline. */
const suitsBaseline = ({ photo }: Outcome) =>
  photo.set !== 'stanford' && acceptedNames(photo).some((name) => IMAGENET_NAMES.has(name));

function folderReport([folder, outcomes]: [string, Outcome[]]): string {
  const withBreed = outcomes.filter(hasBreed);
  const sets = groupBy(outcomes, ({ photo }) => photo.set);
  return [
    accuracyTable(basename(folder), [
      ...sets,
      ['All with a breed', withBreed],
      ['Breeds that the baseline can name, stanford aside', withBreed.filter(suitsBaseline)],
      ['First score 0.90 or more', withBreed.filter((outcome) => firstScore(outcome) >= 0.9)],
      ['First score under 0.50', withBreed.filter((outcome) => firstScore(outcome) < 0.5)],
    ]),
    `Calibration error: ${calibrationError(withBreed).toFixed(3)}\n`,
  ].join('\n');
}

/** A breed is rare when `reference`, the index of one folder, has few training photos of it. */
export function summaryReport(outcomes: Outcome[], reference: LabelledPhoto[]): string {
  const training = groupBy(
    reference.filter(({ split }) => split === 'train'),
    ({ breed }) => breed,
  );
  const isRare = ({ photo }: Outcome) =>
    !['', MIXED_BREED_NAME].includes(photo.breed) &&
    (training.get(photo.breed)?.length ?? 0) < FEW_TRAINING_PHOTOS;
  return [
    ...[...groupBy(outcomes, ({ photo }) => photo.folder)].map(folderReport),
    accuracyTable('All folders', [
      ['All with a breed', outcomes.filter(hasBreed)],
      [`Under ${FEW_TRAINING_PHOTOS} training photos in the first folder`, outcomes.filter(isRare)],
    ]),
  ].join('\n');
}

export function breedReport(outcomes: Outcome[]): string {
  const byBreed = groupBy(
    outcomes.filter(({ photo }) => photo.breed),
    ({ photo }) => photo.breed,
  );
  const row = (name: string) => {
    const photos = byBreed.get(name);
    if (!photos) return [name, 'unmeasured', '', ''];
    const mistakes = photos.filter((outcome) => !isFirstRight(outcome));
    const [commonest] = [...groupBy(mistakes, firstName)].sort((a, b) => b[1].length - a[1].length);
    const shown = photos.filter(isShown).length;
    return [
      name,
      `${photos.length - mistakes.length} of ${photos.length}`,
      shown,
      commonest ? (commonest[0] ?? 'none') : '',
    ];
  };
  const headings = ['Breed', 'First', 'Shown', 'Most often taken for'];
  const weak = [...byBreed].filter(
    ([, photos]) => photos.length >= 4 && shareOf(photos, isFirstRight) <= 0.5,
  );
  const unmeasured = breeds.map(({ name }) => name).filter((name) => !byBreed.has(name));
  return [
    'The most popular dogs\n',
    table(headings, POPULAR_DOGS.map(row)),
    'Weak breeds: first on at most half of 4 photos or more\n',
    table(
      headings,
      weak
        .map(([name]) => name)
        .sort()
        .map(row),
    ),
    `Unmeasured breeds (${unmeasured.length}): ${unmeasured.join(', ')}\n`,
  ].join('\n');
}
