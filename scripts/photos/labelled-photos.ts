import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';

const rowSchema = z.object({
  file: z.string().min(1),
  split: z.string(),
  set: z.string(),
  species: z.enum(['cat', 'dog', 'none']),
  /** Empty when only the species is known. */
  breed: z.string().default(''),
  /** The home, breeder or collection that the photo came from, if known. */
  source: z.string().default(''),
});

export type LabelledPhoto = z.infer<typeof rowSchema> & { folder: string; path: string };

/** Cats of no breed. Their coat length is hard to label, so either name counts for either. */
export const ORDINARY_CATS = ['Domestic Shorthair', 'Domestic Longhair'];
const ORDINARY_CAT_SETS = ['ordinary-cats', 'house-cats'];

/** The names that are right for a photo: none, if only its species is known. */
export function acceptedNames({ set, breed }: Pick<LabelledPhoto, 'set' | 'breed'>): string[] {
  if (ORDINARY_CAT_SETS.includes(set)) return ORDINARY_CATS;
  return breed ? [breed] : [];
}

export const foldersInEnvironment = () =>
  [process.env.PHOTOS_DIR, process.env.EVERYDAY_PHOTOS_DIR].flatMap((folder) => folder || []);

/** Reads a photo folder's index.tsv, whose first line names the columns. */
export function readLabelledPhotos(folder: string): LabelledPhoto[] {
  const index = resolve(folder, 'index.tsv');
  if (!existsSync(index)) throw new Error(`${index} is missing: this is not a photo folder.`);
  const [columns = [], ...rows] = new TextDecoder()
    .decode(readFileSync(index))
    .split(/\r?\n/)
    .map((line) => line.split('\t'));

  return rows.flatMap((cells, row) => {
    if (cells.join('').trim() === '') return [];
    const parsed = rowSchema.safeParse(
      Object.fromEntries(columns.map((name, i) => [name, cells[i]])),
    );
    if (!parsed.success) {
      throw new Error(`${index}, line ${row + 2}:\n${z.prettifyError(parsed.error)}`);
    }
    return [{ ...parsed.data, folder, path: join(folder, parsed.data.file) }];
  });
}

/** The same evenly spread items every time. */
export function spreadSample<Item>(items: Item[], count: number): Item[] {
  const step = Math.max(1, items.length / count);
  return items.filter((_, index) => Math.floor(index / step) !== Math.floor((index - 1) / step));
}
