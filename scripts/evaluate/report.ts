import { breeds } from '@petbreed/catalog';
import { IMAGENET_BREEDS } from '@petbreed/server/recognition/imagenet-breeds';
import { table } from '../command-line';
import type { LabelledPhoto } from '../photos/labelled-photos';
import {
  calibrationError,
  firstName,
  firstScore,
  groupBy,
  hasBreed,
  isFirstRight,
  isShown,
  isSpeciesRight,
  meanErrorOverSets,
  shareOf,
  type Outcome,
} from './measures';
import { POPULAR_DOGS } from './popular-dogs';

const FEW_TRAINING_PHOTOS = 20;
const IMAGENET_NAMES = new Set(IMAGENET_BREEDS.map(({ name }) => name));

export const percent = (share: number) =>
  Number.isNaN(share) ? '–' : `${(share * 100).toFixed(1)}%`;

function accuracyRow(label: string, outcomes: Outcome[]) {
  const withBreed = outcomes.filter(hasBreed);
  return [
    label,
    outcomes.length,
    percent(shareOf(withBreed, isFirstRight)),
    percent(shareOf(withBreed, isShown)),
    percent(shareOf(outcomes, isSpeciesRight)),
  ];
}

/** `allPhotos` is the whole index, which tells how many training photos each breed has. */
export function summaryReport(outcomes: Outcome[], allPhotos: LabelledPhoto[]): string {
  const training = groupBy(
    allPhotos.filter(({ split }) => split === 'train'),
    ({ breed }) => breed,
  );
  const withBreed = outcomes.filter(hasBreed);
  const subsets: [string, Outcome[]][] = [
    ...groupBy(outcomes, ({ photo }) => photo.set),
    [
      'All pets outside scenes',
      outcomes.filter(({ photo }) => photo.species !== 'none' && photo.set !== 'scenes'),
    ],
    [
      `Breeds with under ${FEW_TRAINING_PHOTOS} training photos`,
      withBreed.filter(
        ({ photo }) =>
          training.size > 0 && (training.get(photo.breed)?.length ?? 0) < FEW_TRAINING_PHOTOS,
      ),
    ],
    [
      'ImageNet breeds, stanford aside',
      withBreed.filter(({ photo }) => photo.set !== 'stanford' && IMAGENET_NAMES.has(photo.breed)),
    ],
    ['First score 0.90 or more', withBreed.filter((outcome) => firstScore(outcome) >= 0.9)],
    [
      'First score 0.70 to 0.90',
      withBreed.filter((outcome) => firstScore(outcome) >= 0.7 && firstScore(outcome) < 0.9),
    ],
    ['First score under 0.50', withBreed.filter((outcome) => firstScore(outcome) < 0.5)],
  ];
  const rows = subsets.map(([label, subset]) => accuracyRow(label, subset));
  return [
    table(['Photos', 'Count', 'First', 'Shown', 'Species'], rows),
    `Wrong first answers, averaged over the breed sets: ${percent(meanErrorOverSets(withBreed))}`,
    `Calibration error: ${calibrationError(withBreed).toFixed(3)}\n`,
  ].join('\n');
}

export function breedReport(outcomes: Outcome[]): string {
  const byBreed = groupBy(outcomes.filter(hasBreed), ({ photo }) => photo.breed);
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
