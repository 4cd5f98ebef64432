import { z } from 'zod';

import { COLLECTIONS, collectionSchemas, type Collection } from '@/lib/storedFormat';

import { NewerFormatError } from './types';

/** Format 2 only adds to format 1, whose pages are read as they are. */
const FORMAT = 2;
export const KEY_PREFIX = 'petbreed/';
/** Keeps a save's cost flat as the log grows, and the largest page far below Android's 2 MB row. */
export const PAGE_SIZE = 50;

/** One storage key: up to PAGE_SIZE records of one collection. */
export interface Page {
  key: string;
  collection: Collection;
  records: { id: string }[];
  /** Items that failed validation. Each rewrite of the page carries them along untouched. */
  unreadable: unknown[];
}

const versioned = z.object({ format: z.number() });
const envelope = z.object({ format: z.literal([1, FORMAT]), records: z.array(z.unknown()) });

export const pageKey = (collection: Collection, index: number) =>
  `${KEY_PREFIX}${collection}/${String(index).padStart(5, '0')}`;

export const encodePage = ({ records, unreadable }: Page) =>
  JSON.stringify({ format: FORMAT, records: [...records, ...unreadable] });

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** Returns null for a value that is not a page at all. */
export function decodePage(key: string, text: string | null): Page | null {
  const json = parseJson(text);
  const format = versioned.safeParse(json).data?.format ?? FORMAT;
  if (format > FORMAT) throw new NewerFormatError(format);

  const collection = COLLECTIONS.find((name) => key.startsWith(`${KEY_PREFIX}${name}/`));
  const items = envelope.safeParse(json).data?.records;
  if (!collection || !items) return null;

  const page: Page = { key, collection, records: [], unreadable: [] };
  for (const item of items) {
    const record = collectionSchemas[collection].safeParse(item).data;
    if (record) page.records.push(record);
    else page.unreadable.push(item);
  }
  return page;
}
