import { create } from 'zustand';

import type { Identification } from '@/lib/storedFormat';

import { inTurn } from './appStore';
import { holdPhoto } from './photos';

// A result is either in History or here: while Result shows it, or while Undo can bring it back.

interface Unsaved {
  record: Identification;
  releasePhoto: () => void;
}

export const useUnsavedResults = create<Partial<Record<string, Unsaved>>>()(() => ({}));

export const findUnsaved = (id: string) => useUnsavedResults.getState()[id]?.record;

/** Adds the result, or replaces the one with its id. Its photo stays for as long as it does. */
export function keepUnsaved(record: Identification) {
  const replaced = useUnsavedResults.getState()[record.id];
  useUnsavedResults.setState({ [record.id]: { record, releasePhoto: holdPhoto(record.photoUri) } });
  replaced?.releasePhoto();
}

export function dropUnsaved(id: string) {
  const { [id]: dropped, ...others } = useUnsavedResults.getState();
  useUnsavedResults.setState(others, true);
  dropped?.releasePhoto();
}

/** Lets a result go for good, unless a change that is under way puts it in History. */
export const forgetUnsaved = (id: string) => inTurn(async () => dropUnsaved(id));
